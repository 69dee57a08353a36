import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Touchable } from '@/components/ui/Touchable';
import { reminderStrings } from '@/constants/strings/reminders';
import { useClock } from '@/hooks/useClock';
import { getReminderTitle } from '@/lib/reminders/notificationContent';
import type { Reminder } from '@/lib/reminders/reminder';
import { formatClockTime, formatNextAlert, formatWeekdays } from '@/lib/reminders/reminderFormat';
import { useAreNotificationsOff } from '@/store/reminders/notificationStatus';
import { useNotificationPreferences } from '@/store/reminders/preferences';
import { NotificationsOffLink } from './NotificationsOffLink';

type ReminderRowProps = {
  reminder: Reminder;
  /** True when the reminder is switched on and the phone has no room for it. */
  isExcess: boolean;
  onPress(): void;
  onEnabledChange(isEnabled: boolean): void;
};

export function ReminderRow({
  reminder,
  isExcess,
  onPress,
  onEnabledChange,
}: ReminderRowProps): ReactElement {
  const { enabled } = reminder;
  const areNotificationsOff = useAreNotificationsOff();
  const isKindDisabled = useNotificationPreferences().disabledKinds.includes(reminder.kind);
  const willFire = enabled && !isExcess && !isKindDisabled && !areNotificationsOff;
  const nextAlert = useClock((now) => (willFire ? formatNextAlert(reminder, now) : ''));

  const title = getReminderTitle(reminder);
  const time = formatClockTime(reminder.time);
  const details = joinPhrases([formatWeekdays(reminder), nextAlert]);
  const warning = joinPhrases([
    isExcess && reminderStrings.excess,
    enabled && isKindDisabled && reminderStrings.kindDisabled,
  ]);

  return (
    <YStack>
      <XStack paddingEnd={12} alignItems="center">
        <Touchable
          label={joinPhrases([title, time, details, warning])}
          onPress={() => onPress()}
          style={{ flex: 1, paddingStart: 16, paddingEnd: 8, paddingVertical: 10 }}
        >
          <XStack flexWrap="wrap" columnGap={12} justifyContent="space-between">
            <AppText variant="strong" color={enabled ? 'text' : 'secondaryText'} style={{ flexShrink: 1 }}>
              {title}
            </AppText>
            <AppText variant="strong" color={enabled ? 'primary' : 'mutedText'}>
              {time}
            </AppText>
          </XStack>
          <AppText variant="small" color="mutedText">
            {details}
          </AppText>
          {warning !== '' && (
            <AppText variant="small" color="warning">
              {warning}
            </AppText>
          )}
        </Touchable>
        <PillSwitch label={title} value={enabled} onChange={onEnabledChange} />
      </XStack>
      {enabled && areNotificationsOff && <NotificationsOffLink />}
    </YStack>
  );
}

function joinPhrases(phrases: (string | false)[]): string {
  return phrases.filter(Boolean).join('، ');
}
