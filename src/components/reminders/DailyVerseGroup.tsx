import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { notificationStrings } from '@/constants/strings/notifications';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import { useClock } from '@/hooks/useClock';
import { DEFAULT_VERSE_TIME } from '@/lib/reminders/preferences';
import { formatNextAlert } from '@/lib/reminders/reminderFormat';
import { useAreNotificationsOff } from '@/store/reminders/notificationStatus';
import { setVerseTime, useNotificationPreferences } from '@/store/reminders/preferences';
import { NotificationsOffLink } from './NotificationsOffLink';
import { TimeRow } from './TimeRow';

export function DailyVerseGroup(): ReactElement {
  const { verseTime } = useNotificationPreferences();
  const { requestPermission } = useNotificationActions();
  const areNotificationsOff = useAreNotificationsOff();
  const isEnabled = verseTime !== null;
  const subtitle = useClock((now) =>
    isEnabled && !areNotificationsOff
      ? formatNextAlert({ time: verseTime, repeat: 'daily', weekdays: [] }, now)
      : notificationStrings.dailyVerseHint,
  );

  function setEnabled(shouldEnable: boolean): void {
    setVerseTime(shouldEnable ? DEFAULT_VERSE_TIME : null);
    if (shouldEnable) requestPermission();
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={Sunrise}
        title={notificationStrings.dailyVerse}
        subtitle={subtitle}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <TimeRow label={notificationStrings.dailyVerseTime} time={verseTime} onChange={setVerseTime} />
      )}
      {isEnabled && areNotificationsOff && <NotificationsOffLink />}
    </ListGroup>
  );
}
