import type { ComponentType } from 'react';
import type { Notifications } from './notifications';
import type { TimePickerProps } from './timePicker';

export type ReminderServices = { notifications: Notifications; TimePicker: ComponentType<TimePickerProps> };
