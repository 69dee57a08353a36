import { z } from 'zod';
import { create } from 'zustand';
import type { TransferFailure } from '@/lib/media/transferError';
import type { PackName } from '@/lib/packs/manifest';
import { createCollectionStore, createValueStore } from '../persistence';

/** The time of the last sync that left every pack up to date. */
export const syncCheckedAtStore = createValueStore(
  { name: 'syncCheckedAt', version: 1, schema: z.iso.datetime().nullable(), isBackedUp: false },
  null,
);

/** The latest update of each pack, keyed by pack name. */
export const appliedVersionsStore = createCollectionStore({
  name: 'appliedVersions',
  version: 1,
  schema: z.object({ version: z.int(), appliedAt: z.iso.datetime() }),
  isBackedUp: false,
});

export type SyncStatus =
  | { phase: 'idle' | 'checking' | 'upToDate' | 'updated' }
  | { phase: 'downloading'; packName: PackName; percentage: number }
  | { phase: 'failed'; failure: TransferFailure };

export const useSyncStatusStore = create<SyncStatus>(() => ({ phase: 'idle' }));

export function setSyncStatus(status: SyncStatus): void {
  useSyncStatusStore.setState(status, true);
}

export function isSyncRunning({ phase }: SyncStatus): boolean {
  return phase === 'checking' || phase === 'downloading';
}
