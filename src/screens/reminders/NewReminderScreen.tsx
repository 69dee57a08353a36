import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { reminderStrings } from '@/constants/strings/reminders';
import { parsePassageId } from '@/lib/bible/passage';
import { createFormValues } from '@/lib/reminders/reminderForm';

/** With `passageId` the editor starts as a reminder of that passage. */
export function NewReminderScreen({
  route,
}: StaticScreenProps<{ passageId?: string } | undefined>): ReactElement {
  const passageId = route.params?.passageId;
  const passage = passageId === undefined ? undefined : parsePassageId(passageId);
  if (passage === null) return <NotFoundScreen />;

  return (
    <ReminderEditor key={passageId} title={reminderStrings.add} defaultValues={createFormValues(passage)} />
  );
}
