import { widgets } from '@/widgets';
import type { ReminderServices } from '../../reminders';
import { createNotifications } from './notifications';
import { TimePicker } from './TimePicker';

export function createNativeReminderServices(): ReminderServices {
  return { notifications: createNotifications(), widgets, TimePicker };
}
