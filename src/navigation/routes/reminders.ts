import { EditReminderScreen } from '@/screens/reminders/EditReminderScreen';
import { NewReminderScreen } from '@/screens/reminders/NewReminderScreen';
import { NotificationSettingsScreen } from '@/screens/reminders/NotificationSettingsScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { WidgetsScreen } from '@/screens/widgets/WidgetsScreen';

export const remindersRoutes = {
  Reminders: { screen: RemindersScreen, linking: 'reminders' },
  NewReminder: { screen: NewReminderScreen, linking: 'reminders/new' },
  EditReminder: { screen: EditReminderScreen, linking: 'reminders/:reminderId' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
  Widgets: { screen: WidgetsScreen, linking: 'widgets' },
};
