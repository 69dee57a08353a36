import { annotationsStore, noteDraftsStore } from './annotations';
import { biblePositionStore } from './biblePosition';
import type { PersistedStore } from './persistence/database';
import { gameProgressStore } from './games/progress';
import { hymnFavoritesStore } from './hymns/favorites';
import { LITURGY_STORES } from './liturgy/stores';
import { MEDIA_STORES } from './media/stores';
import { NETWORK_STORES } from './network/stores';
import { planProgressStore } from './plan/progress';
import { REMINDERS_STORES } from './reminders/stores';
import { settingsStore } from './settings';

/** Every store that is loaded at launch. Those with `isBackedUp` make up the backup. */
export const PERSISTED_STORES: PersistedStore[] = [
  annotationsStore,
  biblePositionStore,
  noteDraftsStore,
  settingsStore,
  gameProgressStore,
  hymnFavoritesStore,
  ...LITURGY_STORES,
  ...MEDIA_STORES,
  ...NETWORK_STORES,
  planProgressStore,
  ...REMINDERS_STORES,
];
