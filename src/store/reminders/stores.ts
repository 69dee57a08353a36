import type { PersistedStore } from '../persistence/database';
import { notificationPreferencesStore } from './preferences';

export const REMINDERS_STORES: PersistedStore[] = [notificationPreferencesStore];
