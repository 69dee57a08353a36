import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, TouchableOpacity } from 'react-native';
import { PALETTES } from '@/constants/palettes';
import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import { formatClockTime } from '@/lib/reminders/reminderFormat';
import type { TimePickerProps } from '../../reminders/timePicker';

export function TimePicker({ label, time, colorScheme, onChange, children }: TimePickerProps): ReactElement {
  // The library exchanges instants. In UTC every time of day exists, whatever daylight saving does.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, instant: Date) => onChange(instant.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale="ar-EG"
        themeVariant={colorScheme}
        accentColor={PALETTES[colorScheme].primary}
        accessibilityLabel={label}
      />
    );
  }

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: false,
      positiveButton: { label: reminderStrings.confirmTime },
      negativeButton: { label: commonStrings.cancel },
    });
  }

  return (
    <TouchableOpacity
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: formatClockTime(time) }}
      onPress={openDialog}
    >
      {children}
    </TouchableOpacity>
  );
}
