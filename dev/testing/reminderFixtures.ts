import { DEFAULT_NOTIFICATION_PREFERENCES } from '@/lib/reminders/preferences';

export const SIX_WEEKDAYS = { repeat: 'weekly', weekdays: [1, 2, 3, 4, 5, 6] };

/** An enabled daily prayer reminder, unless `overrides` says otherwise. */
export function createReminder(overrides = {}) {
  return {
    id: 'a',
    kind: 'prayer',
    title: '',
    time: '21:00',
    repeat: 'daily',
    weekdays: [],
    sound: 'bells',
    enabled: true,
    ...overrides,
  };
}

/** Reminders that take six slots each. Eight of them fit on iOS and leave one slot. */
export function createSixDayReminders(count) {
  return Array.from({ length: count }, (_, index) => createReminder({ id: `r${index}`, ...SIX_WEEKDAYS }));
}

/** Converts reminders to the stored entries that `renderApp` and `seedStorage` take. */
export function createReminderEntries(reminders) {
  return Object.fromEntries(reminders.map(({ id, ...settings }) => [`reminders/${id}`, settings]));
}

export function createPreferenceEntries(overrides) {
  return { 'notificationPreferences/value': { ...DEFAULT_NOTIFICATION_PREFERENCES, ...overrides } };
}
