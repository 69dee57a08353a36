import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { TimePickerProps } from '@/services/reminders/timePicker';

/** A test picks a time by typing it as `HH:mm`. */
export function FakeTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}
