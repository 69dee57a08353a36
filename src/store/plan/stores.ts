import type { PersistedStore } from '../persistence/database';

export const PLAN_STORES: PersistedStore[] = [];
