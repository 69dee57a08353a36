import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '@/lib/serialQueue';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { type GenerationStorage, openGenerationStorage, type Row } from './generationStorage';
import { createStoredValue, parseStoredValue, type StoreDefinition } from './storedValue';

export type Entries<T = unknown> = Record<string, T>;

export type PersistedStore = {
  definition: StoreDefinition<unknown>;
  state: Pick<StoreApi<Entries>, 'getState' | 'setState'>;
};

export const storageStatusStore = createStore(() => ({ hasFailedWrite: false, unreadableCount: 0 }));

let storage: GenerationStorage;
let loadedStores: PersistedStore[] = [];

/** Unreadable rows that are still under their own keys. Nothing is written until they are moved. */
let rowsToQuarantine: Row[] = [];

/** The latest unwritten text of each row. Null stands for a removal. */
const pendingWrites = new Map<string, string | null>();

/** Runs storage tasks one at a time, so that a write never overtakes an earlier one or a restore. */
const enqueueTask = createSerialQueue();

function createRow({ definition }: PersistedStore, entryKey: string, data: unknown): Row {
  return [`${definition.name}/${entryKey}`, JSON.stringify(createStoredValue(definition, data))];
}

function isRowOfStore(rowKey: string, store: PersistedStore): boolean {
  return rowKey.startsWith(`${store.definition.name}/`);
}

/** Fills the store from its rows and returns those that cannot be read. */
function loadStore(store: PersistedStore, rows: Row[]): Row[] {
  const entries: Entries = {};
  const unreadableRows: Row[] = [];
  for (const [key, text] of rows.filter(([rowKey]) => isRowOfStore(rowKey, store))) {
    try {
      entries[key.slice(store.definition.name.length + 1)] = parseStoredValue(
        store.definition,
        JSON.parse(text),
      );
    } catch (error) {
      console.warn(`row "${key}" cannot be read`, error);
      unreadableRows.push([key, text]);
    }
  }
  store.state.setState(entries, true);
  return unreadableRows;
}

export function loadStores(keyValueStorage: KeyValueStorage, stores: PersistedStore[]): Promise<void> {
  return enqueueTask(async () => {
    storage = await openGenerationStorage(keyValueStorage);
    loadedStores = stores;
    pendingWrites.clear();

    const rows = await storage.readRows();
    rowsToQuarantine = stores.flatMap((store) => loadStore(store, rows));
    storageStatusStore.setState({ hasFailedWrite: false, unreadableCount: rowsToQuarantine.length });
    void flushWrites();
  });
}

async function quarantineUnreadableRows(): Promise<void> {
  await storage.quarantineRows(rowsToQuarantine);
  rowsToQuarantine = [];
}

/** An undefined `data` removes the entry. */
export function scheduleWrite(store: PersistedStore, entryKey: string, data: unknown): void {
  const [key, text] = createRow(store, entryKey, data);
  pendingWrites.set(key, data === undefined ? null : text);
  void flushWrites();
}

/** Never rejects: a failed write stays pending and sets `hasFailedWrite`. */
export function flushWrites(): Promise<void> {
  return enqueueTask(async () => {
    try {
      await quarantineUnreadableRows();
      for (const [key, text] of [...pendingWrites]) {
        await storage.writeRow(key, text);
        if (pendingWrites.get(key) === text) pendingWrites.delete(key);
      }
      storageStatusStore.setState({ hasFailedWrite: false });
    } catch (error) {
      console.warn('storage write failed', error);
      storageStatusStore.setState({ hasFailedWrite: true });
    }
  });
}

/** Replaces the entries of all the given stores or of none. Other stores keep theirs. */
export function replaceStoreEntries(replacements: Map<PersistedStore, Entries>): Promise<void> {
  return enqueueTask(async () => {
    const rows = loadedStores.flatMap((store) => {
      const entries = replacements.get(store) ?? store.state.getState();
      return Object.entries(entries).map(([entryKey, data]) => createRow(store, entryKey, data));
    });
    await quarantineUnreadableRows();
    await storage.replaceRows(rows);

    for (const [store, entries] of replacements) {
      const staleKeys = [...pendingWrites.keys()].filter((key) => isRowOfStore(key, store));
      staleKeys.forEach((key) => pendingWrites.delete(key));
      store.state.setState(entries, true);
    }
  });
}
