import type { ReminderServices } from '../../reminders';

export function createNativeReminderServices(): ReminderServices {
  return {};
}
