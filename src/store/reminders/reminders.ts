import { listReminders, type Reminder, reminderSettingsSchema } from '@/lib/reminders/reminder';
import { createCollectionStore, useStoredEntries } from '../persistence';

/** One entry for each reminder, by id. */
export const remindersStore = createCollectionStore({
  name: 'reminders',
  version: 1,
  schema: reminderSettingsSchema,
  isBackedUp: true,
});

export function getReminders(): Reminder[] {
  return listReminders(remindersStore.state.getState());
}

export function useReminders(): Reminder[] {
  return listReminders(useStoredEntries(remindersStore));
}
