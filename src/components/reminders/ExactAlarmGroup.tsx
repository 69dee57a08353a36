import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { notificationStrings } from '@/constants/strings/notifications';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';

/** Links to Android's exact alarm setting. It is always shown there, because the app cannot read the setting. */
export function ExactAlarmGroup(): ReactElement | null {
  const { openExactAlarmSettings } = useNotificationActions();
  if (!openExactAlarmSettings) return null;

  return (
    <ListGroup>
      <ListRow
        icon={AlarmClock}
        title={notificationStrings.exactAlarms}
        subtitle={notificationStrings.exactAlarmsHint}
        onPress={openExactAlarmSettings}
      />
    </ListGroup>
  );
}
