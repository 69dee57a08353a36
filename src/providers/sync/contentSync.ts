import { getTransferFailure } from '@/lib/media/transferError';
import type { ContentVersions } from '@/lib/sync/contentVersion';
import { isSyncDue } from '@/lib/sync/schedule';
import type { ContentServices } from '@/services/media/contentServices';
import { updatePacks } from '@/services/media/packUpdates';
import {
  appliedVersionsStore,
  isSyncRunning,
  setSyncStatus,
  syncCheckedAtStore,
  useSyncStatusStore,
} from '@/store/media/contentSync';

/** Neither function rejects: the outcome is in the sync status store. */
export type ContentSync = { syncNow(): Promise<void>; syncIfDue(): Promise<void> };

type SyncDependencies = {
  services: ContentServices;
  readPublishedVersions(): Promise<ContentVersions>;
  /** Makes open screens read their packs again. */
  reloadContent(): void;
};

async function syncContent({
  services,
  readPublishedVersions,
  reloadContent,
}: SyncDependencies): Promise<void> {
  if (isSyncRunning(useSyncStatusStore.getState())) return;
  setSyncStatus({ phase: 'checking' });

  let hasUpdated = false;
  try {
    await updatePacks(services, await readPublishedVersions(), {
      onProgress: (packName, fraction) =>
        setSyncStatus({ phase: 'downloading', packName, percentage: Math.floor(fraction * 100) }),
      onPackUpdated(packName, version) {
        hasUpdated = true;
        appliedVersionsStore.setEntry(packName, { version, appliedAt: new Date().toISOString() });
        reloadContent();
      },
    });
    syncCheckedAtStore.setValue(new Date().toISOString());
    setSyncStatus({ phase: hasUpdated ? 'updated' : 'upToDate' });
  } catch (error) {
    console.warn('content sync failed', error);
    setSyncStatus({ phase: 'failed', failure: getTransferFailure(error) });
  }
}

export function createContentSync(dependencies: SyncDependencies): ContentSync {
  return {
    syncNow: () => syncContent(dependencies),
    async syncIfDue() {
      if (isSyncDue(syncCheckedAtStore.getValue(), new Date())) await syncContent(dependencies);
    },
  };
}
