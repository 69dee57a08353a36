import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { SECTION_ICONS } from '@/constants/sections';
import { homeStrings, sectionStrings } from '@/constants/strings/home';
import { useUnreadMessageCount } from '@/hooks/inbox/useUnreadMessageCount';

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();
  const label = unreadCount > 0 ? homeStrings.formatUnreadCount(unreadCount) : sectionStrings.Inbox.title;
  return (
    <YStack position="relative">
      <IconButton icon={SECTION_ICONS.Inbox} label={label} onPress={() => navigation.navigate('Inbox')} />
      {unreadCount > 0 && (
        <YStack
          position="absolute"
          margin={10}
          width={10}
          height={10}
          borderRadius="pill"
          backgroundColor="primary"
          pointerEvents="none"
        />
      )}
    </YStack>
  );
}
