import type { ReactElement } from 'react';
import type { TimePickerProps } from '@/services/reminders/timePicker';

/** An invisible time input lies over the control's face and opens the browser's picker. */
export function TimePicker({ label, time, onChange, children }: TimePickerProps): ReactElement {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type="time"
        aria-label={label}
        value={time}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', boxSizing: 'border-box', opacity: 0 }}
      />
    </div>
  );
}
