import type { PersistedStore } from '../persistence/database';
import { notificationPreferencesStore } from './preferences';
import { remindersStore } from './reminders';

export const REMINDERS_STORES: PersistedStore[] = [notificationPreferencesStore, remindersStore];
