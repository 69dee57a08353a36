import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { commonStrings } from '@/constants/strings/common';
import { notificationStrings } from '@/constants/strings/notifications';
import {
  invalidateSchedule,
  useAreNotificationsOff,
  useNotificationStatusStore,
} from '@/store/reminders/notificationStatus';
import { NotificationsOffLink } from './NotificationsOffLink';

/** Reports a missing permission or a failure to schedule. */
export function NotificationStatusBanner(): ReactElement | null {
  const areNotificationsOff = useAreNotificationsOff();
  const hasSchedulingFailed = useNotificationStatusStore((status) => status.hasSchedulingFailed);

  if (areNotificationsOff) {
    return (
      <YStack borderWidth={1} borderRadius="medium" borderColor="warning" backgroundColor="warningFill">
        <NotificationsOffLink />
      </YStack>
    );
  }
  if (!hasSchedulingFailed) return null;

  const retryAction = { label: commonStrings.retry, onPress: invalidateSchedule };
  return <Banner tone="error" message={notificationStrings.schedulingFailed} action={retryAction} />;
}
