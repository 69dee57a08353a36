import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { reminderStrings } from '@/constants/strings/reminders';
import type { ReminderFormControl } from '@/hooks/reminders/useReminderEditor';
import { WEEKDAY_NAMES } from '@/lib/calendar/dateFormat';
import { TimeRow } from './TimeRow';

/** The time of a reminder and its days. */
export function ScheduleFields({ control }: { control: ReminderFormControl }): ReactElement {
  const time = useController({ control, name: 'time' }).field;
  const repeat = useController({ control, name: 'repeat' }).field;
  return (
    <>
      <ListGroup>
        <TimeRow label={reminderStrings.editor.time} time={time.value} onChange={time.onChange} />
      </ListGroup>
      <SectionTitle>{reminderStrings.editor.repeat}</SectionTitle>
      <SegmentedControl labels={reminderStrings.repeats} value={repeat.value} onChange={repeat.onChange} />
      {repeat.value === 'weekly' && <WeekdaysField control={control} />}
    </>
  );
}

function WeekdaysField({ control }: { control: ReminderFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = field.value.filter((selectedWeekday) => selectedWeekday !== weekday);
    field.onChange(field.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <>
      <ChipRow>
        {WEEKDAY_NAMES.map((name, weekday) => (
          <Chip
            key={name}
            label={name}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipRow>
      {fieldState.error && (
        <AppText variant="small" color="error" aria-live="polite">
          {fieldState.error.message}
        </AppText>
      )}
    </>
  );
}
