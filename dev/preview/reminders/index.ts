import type { ReminderServices } from '@/services/reminders';
import { createFakeReminderServices } from '../../fakes/reminders';
import { createPreviewNotifications } from './notifications';
import { TimePicker } from './TimePicker';

export function createPreviewReminderServices(): ReminderServices {
  return { ...createFakeReminderServices(), notifications: createPreviewNotifications(), TimePicker };
}
