export type JsonCache = {
  /** Returns the cached value of `key`, or parses the result of `readText`. A failure is not cached. */
  readJson(key: string, readText: () => Promise<string>): Promise<unknown>;
};

type CacheEntry = { value: Promise<unknown>; characterCount: number };

/** A least-recently-used cache, bounded by the total length of the parsed texts. */
export function createJsonCache(maxCharacterCount: number): JsonCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, CacheEntry>();

  function evictExcessEntries(): void {
    let characterCount = [...entries.values()].reduce((sum, entry) => sum + entry.characterCount, 0);
    for (const [key, entry] of entries) {
      if (characterCount <= maxCharacterCount || entries.size === 1) return;
      entries.delete(key);
      characterCount -= entry.characterCount;
    }
  }

  function createEntry(key: string, readText: () => Promise<string>): CacheEntry {
    const value = readText()
      .then((text): unknown => {
        entry.characterCount = text.length;
        evictExcessEntries();
        return JSON.parse(text);
      })
      .catch((error: unknown) => {
        entries.delete(key);
        throw error;
      });
    const entry: CacheEntry = { value, characterCount: 0 };
    return entry;
  }

  return {
    readJson(key, readText) {
      const entry = entries.get(key) ?? createEntry(key, readText);
      entries.delete(key);
      entries.set(key, entry);
      return entry.value;
    },
  };
}
