import type { KeyValueStorage } from '@/services/keyValueStorage';

export type FakeKeyValueStorage = KeyValueStorage & { rows: Map<string, string> };

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (newRows) => newRows.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
