import { reminderStrings } from '@/constants/strings/reminders';
import { findSlotShortage } from '@/lib/reminders/capacity';
import type { Reminder } from '@/lib/reminders/reminder';
import { useServices } from '@/providers/ServicesProvider';
import { getReminders, remindersStore } from '@/store/reminders/reminders';
import { useNotificationActions } from './useNotificationActions';

/** Returns a function that saves a reminder, or gives the user's reason if the phone has no room for it. */
export function useSaveReminder(): (reminder: Reminder) => { refusal?: string } {
  const { notifications } = useServices();
  const { requestPermission } = useNotificationActions();

  return (reminder) => {
    const shortage = findSlotShortage(reminder, getReminders(), notifications.maxScheduledCount);
    if (shortage) return { refusal: reminderStrings.formatSlotShortage(shortage) };

    const { id, ...settings } = reminder;
    remindersStore.setEntry(id, settings);
    if (settings.enabled) requestPermission();
    return {};
  };
}
