import { XStack } from '@tamagui/stacks';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { notificationStrings } from '@/constants/strings/notifications';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';

/** Says that the app has no permission to notify, and leads to where it is granted. */
export function NotificationsOffLink(): ReactElement {
  const { enableAction } = useNotificationActions();
  return (
    <Touchable
      label={`${notificationStrings.off}، ${enableAction.label}`}
      onPress={() => enableAction.onPress()}
    >
      <XStack minHeight={MIN_TOUCH_SIZE} paddingHorizontal={16} gap={8} alignItems="center">
        <Icon icon={BellOff} size={18} color="warning" />
        <XStack flex={1} flexWrap="wrap" columnGap={12} justifyContent="space-between">
          <AppText variant="small" color="warning">
            {notificationStrings.off}
          </AppText>
          <AppText variant="label" color="primary">
            {enableAction.label}
          </AppText>
        </XStack>
      </XStack>
    </Touchable>
  );
}
