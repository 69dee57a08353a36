import type { ReactNode } from 'react';
import type { ClockTime } from '@/lib/reminders/clockTime';

/** A control that shows a time and opens the platform's picker when pressed. */
export type TimePickerProps = {
  label: string;
  time: ClockTime;
  colorScheme: 'light' | 'dark';
  onChange(time: ClockTime): void;
  /** The face of the control, on a platform that has none of its own. */
  children: ReactNode;
};
