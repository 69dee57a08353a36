import { createStore, type StoreApi, useStore } from 'zustand';
import { type Entries, scheduleWrite } from './database';
import type { StoreDefinition } from './storedValue';

/** Each entry is one storage row, which Android limits to 2 MB. */
export type CollectionStore<T> = {
  definition: StoreDefinition<T>;
  state: StoreApi<Entries<T>>;
  getEntry(key: string): T | undefined;
  /** Throws when `value` does not match the schema, so that nothing unreadable is written. */
  setEntry(key: string, value: T): void;
  removeEntry(key: string): void;
};

export type ValueStore<T> = CollectionStore<T> & {
  defaultValue: T;
  getValue(): T;
  setValue(value: T): void;
};

const VALUE_ENTRY_KEY = 'value';

/** The store must also be listed in `PERSISTED_STORES`, which loads it at launch. */
export function createCollectionStore<T>(definition: StoreDefinition<T>): CollectionStore<T> {
  const state = createStore<Entries<T>>(() => ({}));
  const store: CollectionStore<T> = {
    definition,
    state,
    getEntry: (key) => state.getState()[key],
    setEntry(key, value) {
      scheduleWrite(store, key, definition.schema.parse(value));
      state.setState({ [key]: value });
    },
    removeEntry(key) {
      const entries = { ...state.getState() };
      delete entries[key];
      scheduleWrite(store, key, undefined);
      state.setState(entries, true);
    },
  };
  return store;
}

export function createValueStore<T>(definition: StoreDefinition<T>, defaultValue: NoInfer<T>): ValueStore<T> {
  const collection = createCollectionStore(definition);
  return {
    ...collection,
    defaultValue,
    getValue: () => collection.getEntry(VALUE_ENTRY_KEY) ?? defaultValue,
    setValue: (value) => collection.setEntry(VALUE_ENTRY_KEY, value),
  };
}

export function useStoredEntries<T>(store: CollectionStore<T>): Entries<T> {
  return useStore(store.state);
}

export function useStoredEntry<T>(store: CollectionStore<T>, key: string): T | undefined {
  return useStore(store.state, (entries) => entries[key]);
}

export function useStoredValue<T>(store: ValueStore<T>): T {
  return useStoredEntry(store, VALUE_ENTRY_KEY) ?? store.defaultValue;
}
