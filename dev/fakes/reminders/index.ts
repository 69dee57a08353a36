import type { ReminderServices } from '@/services/reminders';

export function createFakeReminderServices(): ReminderServices {
  return {};
}
