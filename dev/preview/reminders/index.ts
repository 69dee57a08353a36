import type { ReminderServices } from '@/services/reminders';
import { createFakeNotifications } from '../../fakes/reminders/fakeNotifications';

export function createPreviewReminderServices(): ReminderServices {
  return { notifications: createFakeNotifications() };
}
