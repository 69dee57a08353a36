import { type ReactElement, useState } from 'react';
import { calendarStrings } from '@/constants/strings/calendar';
import { convertToCopticDate } from '@/lib/calendar/copticDate';
import { formatCopticDate, formatFullDate } from '@/lib/calendar/dateFormat';
import { isSupportedDate } from '@/lib/calendar/dateRange';
import { addDaysToIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { DatePickerSheet } from './DatePickerSheet';
import { Stepper } from './Stepper';

type DayStepperProps = { date: IsoDate; onChange(date: IsoDate): void };

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const previousDate = addDaysToIsoDate(date, -1);
  const nextDate = addDaysToIsoDate(date, 1);
  return (
    <>
      <Stepper
        title={formatCopticDate(convertToCopticDate(date))}
        subtitle={formatFullDate(date)}
        previous={{
          label: calendarStrings.previousDay,
          onPress: () => onChange(previousDate),
          disabled: !isSupportedDate(previousDate),
        }}
        next={{
          label: calendarStrings.nextDay,
          onPress: () => onChange(nextDate),
          disabled: !isSupportedDate(nextDate),
        }}
        choose={{ label: calendarStrings.chooseDay, onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <DatePickerSheet date={date} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
