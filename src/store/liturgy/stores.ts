import type { PersistedStore } from '../persistence/database';

export const LITURGY_STORES: PersistedStore[] = [];
