import type { ReminderServices } from '@/services/reminders';
import { createFakeNotifications } from './fakeNotifications';

export function createFakeReminderServices(): ReminderServices {
  return { notifications: createFakeNotifications() };
}
