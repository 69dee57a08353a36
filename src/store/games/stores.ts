import type { PersistedStore } from '../persistence/database';

export const GAMES_STORES: PersistedStore[] = [];
