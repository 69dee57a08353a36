import type { ComponentType } from 'react';
import type { Notifications } from './notifications';
import type { TimePickerProps } from './timePicker';
import type { Widgets } from './widgets';

export type ReminderServices = {
  notifications: Notifications;
  widgets: Widgets;
  TimePicker: ComponentType<TimePickerProps>;
};
