import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { commonStrings } from '@/constants/strings/common';
import { notificationStrings } from '@/constants/strings/notifications';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import {
  invalidateSchedule,
  useAreNotificationsOff,
  useNotificationStatusStore,
} from '@/store/reminders/notificationStatus';

/** Reports a missing permission or a failure to schedule. */
export function NotificationStatusBanner(): ReactElement | null {
  const { enableAction } = useNotificationActions();
  const areNotificationsOff = useAreNotificationsOff();
  const hasSchedulingFailed = useNotificationStatusStore((status) => status.hasSchedulingFailed);

  if (areNotificationsOff) {
    return (
      <Banner tone="warning" icon={BellOff} message={notificationStrings.offHint} action={enableAction} />
    );
  }
  if (!hasSchedulingFailed) return null;

  const retryAction = { label: commonStrings.retry, onPress: invalidateSchedule };
  return <Banner tone="error" message={notificationStrings.schedulingFailed} action={retryAction} />;
}
