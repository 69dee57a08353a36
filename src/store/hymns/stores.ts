import type { PersistedStore } from '../persistence/database';

export const HYMNS_STORES: PersistedStore[] = [];
