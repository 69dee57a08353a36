import type { PersistedStore } from '../persistence/database';

export const NETWORK_STORES: PersistedStore[] = [];
