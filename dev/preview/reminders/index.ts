import type { ReminderServices } from '@/services/reminders';

export function createPreviewReminderServices(): ReminderServices {
  return {};
}
