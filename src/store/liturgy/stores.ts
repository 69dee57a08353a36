import type { PersistedStore } from '../persistence/database';
import { readerPreferencesStore } from './readerPreferences';
import { readingPositionsStore } from './readingPositions';

export const LITURGY_STORES: PersistedStore[] = [readerPreferencesStore, readingPositionsStore];
