import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import type { ReminderSettings } from '@/lib/reminders/reminder';
import { reminderFormSchema, type ReminderFormValues } from '@/lib/reminders/reminderForm';
import { remindersStore } from '@/store/reminders/reminders';
import { showToast } from '@/store/toast';
import { createFormResolver } from '../createFormResolver';
import { type LeavePrompt, useLeavePrompt } from '../useLeavePrompt';
import { useSaveReminder } from './useSaveReminder';

export type ReminderFormControl = Control<ReminderFormValues, unknown, ReminderSettings>;

type ReminderEditor = {
  control: ReminderFormControl;
  /** Why the last save was refused, if the phone has no room for the reminder. */
  refusal?: string;
  /** Present while the user is asked about leaving with unsaved changes. */
  discardPrompt?: LeavePrompt;
  submitForm(): void;
  deleteReminder(): void;
};

/** Without `reminderId` the editor creates a reminder. */
export function useReminderEditor(defaultValues: ReminderFormValues, reminderId?: string): ReminderEditor {
  const navigation = useNavigation();
  const saveReminder = useSaveReminder();
  // The id is fixed before the first save, so that a double tap stores one reminder.
  const [id] = useState(() => reminderId ?? randomUUID());
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createFormResolver(reminderFormSchema),
    defaultValues,
  });

  const discardPrompt = useLeavePrompt(formState.isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveSettings(settings: ReminderSettings): void {
    const { refusal } = saveReminder({ ...settings, id });
    if (refusal) return setError('root', { message: refusal });
    showToast(reminderStrings.saved);
    setIsFinished(true);
  }

  return {
    control,
    refusal: formState.errors.root?.message,
    discardPrompt,
    submitForm: handleSubmit(saveSettings, reportFirstError),
    deleteReminder() {
      const settings = remindersStore.getEntry(id);
      if (!settings) return;
      remindersStore.removeEntry(id);
      showToast(reminderStrings.deleted, {
        label: commonStrings.undo,
        onPress: () => showToast(saveReminder({ ...settings, id }).refusal ?? reminderStrings.restored),
      });
      setIsFinished(true);
    },
  };
}

/** The field also shows its error, but it can be scrolled out of view. */
function reportFirstError(errors: FieldErrors<ReminderFormValues>): void {
  const [{ message }] = Object.values(errors);
  if (message) showToast(message);
}
