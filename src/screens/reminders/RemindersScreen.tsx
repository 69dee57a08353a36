import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { DailyVerseGroup } from '@/components/reminders/DailyVerseGroup';
import { ExactAlarmGroup } from '@/components/reminders/ExactAlarmGroup';
import { NotificationStatusBanner } from '@/components/reminders/NotificationStatusBanner';
import { ReminderList } from '@/components/reminders/ReminderList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { reminderStrings } from '@/constants/strings/reminders';
import { useExcessReminderIds } from '@/hooks/reminders/useExcessReminders';

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const excessIds = useExcessReminderIds();
  const header = (
    <YStack paddingTop={4} gap={12}>
      <NotificationStatusBanner />
      {excessIds.size > 0 && (
        <Banner
          tone="warning"
          message={`${reminderStrings.formatExcessCount(excessIds.size)} ${reminderStrings.excessHint}`}
        />
      )}
      <DailyVerseGroup />
      <ExactAlarmGroup />
    </YStack>
  );

  return (
    <Screen
      title={reminderStrings.title}
      actions={
        <IconButton
          icon={Settings}
          label={reminderStrings.notificationSettings}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      footer={
        <Button icon={Plus} label={reminderStrings.add} onPress={() => navigation.navigate('NewReminder')} />
      }
    >
      <ReminderList header={header} excessIds={excessIds} />
    </Screen>
  );
}
