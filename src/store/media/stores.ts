import type { PersistedStore } from '../persistence/database';

export const MEDIA_STORES: PersistedStore[] = [];
