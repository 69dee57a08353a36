import type { PersistedStore } from '../persistence/database';
import { readerPreferencesStore } from './readerPreferences';
import { readingPositionsStore } from './readingPositions';
import { serviceChoicesStore } from './serviceChoices';

export const LITURGY_STORES: PersistedStore[] = [
  readerPreferencesStore,
  readingPositionsStore,
  serviceChoicesStore,
];
