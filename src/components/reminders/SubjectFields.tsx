import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { VerseCard } from '@/components/bible/VerseCard';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { reminderStrings } from '@/constants/strings/reminders';
import type { ReminderFormControl } from '@/hooks/reminders/useReminderEditor';
import { parseReference } from '@/lib/bible/reference';
import { HOUR_IDS, HOURS } from '@/lib/liturgy/hours';
import { MAX_TITLE_LENGTH } from '@/lib/reminders/reminder';

const strings = reminderStrings.editor;

/** The kind of a reminder, and its name, hour or verse. */
export function SubjectFields({ control }: { control: ReminderFormControl }): ReactElement {
  const kind = useController({ control, name: 'kind' }).field;
  const hourId = useController({ control, name: 'hourId' }).field;
  const title = useController({ control, name: 'title' });
  const reference = useController({ control, name: 'reference' });
  const passage = parseReference(reference.field.value);

  return (
    <>
      <SegmentedControl labels={reminderStrings.kinds} value={kind.value} onChange={kind.onChange} />
      {kind.value === 'prayer' && (
        <TextField
          label={strings.name}
          placeholder={strings.namePlaceholder}
          value={title.field.value}
          onChangeText={title.field.onChange}
          error={title.fieldState.error?.message}
          lengthLimit={MAX_TITLE_LENGTH}
        />
      )}
      {kind.value === 'hour' && (
        <ChipRow>
          {HOUR_IDS.map((id) => (
            <Chip
              key={id}
              label={HOURS[id].name}
              isSelected={id === hourId.value}
              onPress={() => hourId.onChange(id)}
            />
          ))}
        </ChipRow>
      )}
      {kind.value === 'verse' && (
        <TextField
          label={strings.reference}
          placeholder={strings.referencePlaceholder}
          value={reference.field.value}
          onChangeText={reference.field.onChange}
          error={reference.fieldState.error?.message}
          autoCorrect={false}
        />
      )}
      {kind.value === 'verse' && passage && <VerseCard passage={passage} maxLineCount={4} />}
    </>
  );
}
