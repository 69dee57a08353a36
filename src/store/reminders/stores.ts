import type { PersistedStore } from '../persistence/database';

export const REMINDERS_STORES: PersistedStore[] = [];
