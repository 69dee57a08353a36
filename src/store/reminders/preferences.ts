import type { ClockTime } from '@/lib/reminders/clockTime';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationKind,
  type NotificationPreferences,
  notificationPreferencesSchema,
} from '@/lib/reminders/preferences';
import { createValueStore, useStoredValue } from '../persistence';

export const notificationPreferencesStore = createValueStore(
  { name: 'notificationPreferences', version: 1, schema: notificationPreferencesSchema, isBackedUp: true },
  DEFAULT_NOTIFICATION_PREFERENCES,
);

export function useNotificationPreferences(): NotificationPreferences {
  return useStoredValue(notificationPreferencesStore);
}

export function setVerseTime(verseTime: ClockTime | null): void {
  notificationPreferencesStore.setValue({ ...notificationPreferencesStore.getValue(), verseTime });
}

export function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
  const preferences = notificationPreferencesStore.getValue();
  const otherKinds = preferences.disabledKinds.filter((disabledKind) => disabledKind !== kind);
  notificationPreferencesStore.setValue({
    ...preferences,
    disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind],
  });
}
