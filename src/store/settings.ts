import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/settings/settings';
import { createValueStore, useStoredValue } from './persistence';

export const settingsStore = createValueStore(
  { name: 'settings', version: 1, schema: settingsSchema, isBackedUp: true },
  DEFAULT_SETTINGS,
);

export function useSettings(): Settings {
  return useStoredValue(settingsStore);
}

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.setValue({ ...settingsStore.getValue(), ...changes });
}
