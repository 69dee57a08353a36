import type { ReminderServices } from '../../reminders';
import { createNotifications } from './notifications';

export function createNativeReminderServices(): ReminderServices {
  return { notifications: createNotifications() };
}
