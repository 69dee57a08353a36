import { z } from 'zod';
import { BackupError } from '@/lib/backup/backupError';
import { parseOrThrowCorrupt } from '@/lib/backup/backupFile';
import { BROADCAST_RECIPIENT } from '@/lib/inbox/documents';
import { savedMessagesStore } from '../network/messages';
import { sessionStore } from '../network/session';
import { PERSISTED_STORES } from '../persistedStores';
import type { Entries, PersistedStore } from '../persistence/database';
import {
  createStoredValue,
  parseStoredValue,
  type StoredValue,
  storedValueSchema,
} from '../persistence/storedValue';

/** The entries of every backed-up store at one moment. */
export type Snapshot = { createdAt: Date; entriesByStore: Map<PersistedStore, Entries> };

/** The plaintext of a backup. `stores` is keyed by store name and then by entry key. */
const serializedSnapshotSchema = z.object({
  createdAt: z.iso.datetime(),
  stores: z.record(z.string(), z.record(z.string(), storedValueSchema)),
});

const BACKED_UP_STORES = PERSISTED_STORES.filter(({ definition }) => definition.isBackedUp);

function mapEntries<T, U>(entries: Entries<T>, convert: (value: T) => U): Entries<U> {
  return Object.fromEntries(Object.entries(entries).map(([key, value]) => [key, convert(value)]));
}

/** Whoever makes a backup can decrypt it, so it leaves out personal messages to other accounts. */
function getVisibleMessages(): Entries {
  const recipientUids = [BROADCAST_RECIPIENT, sessionStore.getValue().uid];
  const entries = Object.entries(savedMessagesStore.state.getState());
  return Object.fromEntries(entries.filter(([, { recipientUid }]) => recipientUids.includes(recipientUid)));
}

export function createSnapshot(createdAt: Date): Snapshot {
  const entriesByStore = new Map(BACKED_UP_STORES.map((store) => [store, store.state.getState()]));
  entriesByStore.set(savedMessagesStore, getVisibleMessages());
  return { createdAt, entriesByStore };
}

export function serializeSnapshot({ createdAt, entriesByStore }: Snapshot): string {
  const stores = [...entriesByStore].map(([{ definition }, entries]) => [
    definition.name,
    mapEntries(entries, (data) => createStoredValue(definition, data)),
  ]);
  return JSON.stringify({ createdAt, stores: Object.fromEntries(stores) });
}

/** Validates every entry. A store that `text` does not have is empty in the result. */
export function parseSnapshot(text: string): Snapshot {
  const { createdAt, stores } = parseOrThrowCorrupt(() => serializedSnapshotSchema.parse(JSON.parse(text)));
  for (const [storeName, storedValues] of Object.entries(stores)) assertKnownStore(storeName, storedValues);

  const entriesByStore: Snapshot['entriesByStore'] = new Map();
  for (const store of BACKED_UP_STORES) {
    const entries = mapEntries(stores[store.definition.name] ?? {}, (storedValue) =>
      parseOrThrowCorrupt(() => parseStoredValue(store.definition, storedValue)),
    );
    entriesByStore.set(store, entries);
  }
  return { createdAt: new Date(createdAt), entriesByStore };
}

/** Restoring without the entries that only a newer app understands would lose them. */
function assertKnownStore(storeName: string, storedValues: Entries<StoredValue>): void {
  const knownVersion =
    PERSISTED_STORES.find(({ definition }) => definition.name === storeName)?.definition.version ?? 0;
  const newerValue = Object.values(storedValues).find(({ version }) => version > knownVersion);
  if (newerValue) {
    const message = `version of store "${storeName}" must be at most ${knownVersion}, received ${newerValue.version}`;
    throw new BackupError('newerVersion', message);
  }
}
