import type { ReminderServices } from '@/services/reminders';
import { createFakeNotifications } from './fakeNotifications';
import { FakeTimePicker } from './FakeTimePicker';

export function createFakeReminderServices(): ReminderServices {
  return { notifications: createFakeNotifications(), TimePicker: FakeTimePicker };
}
