import { annotationsStore, noteDraftsStore } from './annotations';
import { biblePositionStore } from './biblePosition';
import type { PersistedStore } from './persistence/database';
import { settingsStore } from './settings';

/** Every store that is loaded at launch. Those with `isBackedUp` make up the backup. */
export const PERSISTED_STORES: PersistedStore[] = [
  // Alphabetical order.
  annotationsStore,
  biblePositionStore,
  noteDraftsStore,
  settingsStore,
];
