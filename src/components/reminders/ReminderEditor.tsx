import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import { useReminderEditor } from '@/hooks/reminders/useReminderEditor';
import { isPresetReminder, type Reminder } from '@/lib/reminders/reminder';
import type { ReminderFormValues } from '@/lib/reminders/reminderForm';
import { ScheduleFields } from './ScheduleFields';
import { SoundField } from './SoundField';
import { SubjectFields } from './SubjectFields';

const strings = reminderStrings.editor;

type ReminderEditorProps = { title: string; defaultValues: ReminderFormValues; savedReminder?: Reminder };

/** One of the seven hours keeps its subject and cannot be deleted. */
export function ReminderEditor({ title, defaultValues, savedReminder }: ReminderEditorProps): ReactElement {
  const editor = useReminderEditor(defaultValues, savedReminder?.id);
  const isPreset = savedReminder !== undefined && isPresetReminder(savedReminder);
  const deleteButton = savedReminder && !isPreset && (
    <IconButton icon={Trash} color="error" label={commonStrings.delete} onPress={editor.deleteReminder} />
  );
  const footer = (
    <>
      {editor.refusal !== undefined && <Banner tone="error" message={editor.refusal} />}
      <Button label={commonStrings.save} onPress={editor.submitForm} />
    </>
  );

  return (
    <ScrollScreen title={title} actions={deleteButton} footer={footer}>
      {!isPreset && <SubjectFields control={editor.control} />}
      <ScheduleFields control={editor.control} />
      <SoundField control={editor.control} />
      {editor.discardPrompt && (
        <ConfirmSheet
          title={strings.discardTitle}
          message={strings.discardMessage}
          confirmLabel={strings.discard}
          {...editor.discardPrompt}
        />
      )}
    </ScrollScreen>
  );
}
