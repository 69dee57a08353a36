import { annotationsStore } from '../annotations';
import type { CollectionStore } from '../persistence';
import type { Snapshot } from './snapshot';

export type SnapshotCounts = Record<'notes' | 'bookmarks' | 'highlights', number>;

/** What the user sees of a backup before restoring it. */
export function countSnapshotItems({ entriesByStore }: Snapshot): SnapshotCounts {
  function sumEntries<T>(store: CollectionStore<T>, countItems: (entry: T) => number): number {
    const entries = Object.values(entriesByStore.get(store) ?? {}) as T[];
    return entries.reduce((sum, entry) => sum + countItems(entry), 0);
  }

  return {
    notes: sumEntries(annotationsStore, ({ notes }) => notes.length),
    bookmarks: sumEntries(annotationsStore, ({ bookmarks }) => bookmarks.length),
    highlights: sumEntries(annotationsStore, ({ highlights }) => highlights.length),
  };
}
