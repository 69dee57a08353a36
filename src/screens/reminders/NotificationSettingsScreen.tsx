import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DailyVerseGroup } from '@/components/reminders/DailyVerseGroup';
import { ExactAlarmGroup } from '@/components/reminders/ExactAlarmGroup';
import { NotificationStatusBanner } from '@/components/reminders/NotificationStatusBanner';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { notificationStrings as strings } from '@/constants/strings/notifications';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import { NOTIFICATION_KINDS } from '@/lib/reminders/preferences';
import { setKindEnabled, useNotificationPreferences } from '@/store/reminders/preferences';

const KIND_ICONS = { hour: Church, prayer: HandHeart, verse: BookOpen, message: Mail };

export function NotificationSettingsScreen(): ReactElement {
  const { disabledKinds } = useNotificationPreferences();
  const { sendTestNotification, openSettings } = useNotificationActions();
  return (
    <ScrollScreen title={strings.title}>
      <NotificationStatusBanner />
      <DailyVerseGroup />
      <ListGroup title={strings.kindsTitle}>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={strings.kinds[kind]}
            value={!disabledKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ListGroup>
      <ListGroup title={strings.deliveryTitle}>
        <ListRow icon={BellRing} title={strings.sendTest} onPress={sendTestNotification} />
        <ListRow icon={Smartphone} title={strings.systemSettings} onPress={openSettings} />
      </ListGroup>
      <ExactAlarmGroup />
      <AppText variant="small" color="mutedText">
        {strings.churchModeHint}
      </AppText>
    </ScrollScreen>
  );
}
