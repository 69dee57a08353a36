import { annotationsStore } from '../annotations';
import { gameProgressStore } from '../games/progress';
import { hymnFavoritesStore } from '../hymns/favorites';
import { savedMessagesStore } from '../network/messages';
import type { CollectionStore } from '../persistence';
import { planProgressStore } from '../plan/progress';
import { remindersStore } from '../reminders/reminders';
import type { Snapshot } from './snapshot';

export type SnapshotCounts = Record<
  | 'notes'
  | 'bookmarks'
  | 'highlights'
  | 'planDays'
  | 'reminders'
  | 'favoriteHymns'
  | 'savedMessages'
  | 'gameLevels',
  number
>;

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
    planDays: sumEntries(planProgressStore, (progress) => progress?.doneDays.length ?? 0),
    reminders: sumEntries(remindersStore, () => 1),
    favoriteHymns: sumEntries(hymnFavoritesStore, (hymnIds) => hymnIds.length),
    savedMessages: sumEntries(savedMessagesStore, () => 1),
    gameLevels: sumEntries(gameProgressStore, ({ bestScores }) => Object.keys(bestScores).length),
  };
}
