import type { ReminderServices } from '@/services/reminders';
import { createFakeNotifications } from './fakeNotifications';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeWidgets } from './fakeWidgets';

export function createFakeReminderServices(): ReminderServices {
  return {
    notifications: createFakeNotifications(),
    widgets: createFakeWidgets(),
    TimePicker: FakeTimePicker,
  };
}
