import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { getReminderTitle } from '@/lib/reminders/notificationContent';
import { convertToFormValues } from '@/lib/reminders/reminderForm';
import { getReminders } from '@/store/reminders/reminders';

export function EditReminderScreen({ route }: StaticScreenProps<{ reminderId: string }>): ReactElement {
  return <SavedReminderEditor key={route.params.reminderId} reminderId={route.params.reminderId} />;
}

function SavedReminderEditor({ reminderId }: { reminderId: string }): ReactElement {
  // Read once, so that the editor stays on screen while it closes after a deletion.
  const [reminder] = useState(() => getReminders().find(({ id }) => id === reminderId));
  if (!reminder) return <NotFoundScreen />;

  return (
    <ReminderEditor
      title={getReminderTitle(reminder)}
      defaultValues={convertToFormValues(reminder)}
      savedReminder={reminder}
    />
  );
}
