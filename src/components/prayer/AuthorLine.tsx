import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/components/network/Avatar';
import { ElapsedTime } from '@/components/network/ElapsedTime';
import { AppText } from '@/components/ui/AppText';
import { prayerStrings } from '@/constants/strings/prayer';
import type { AuthorIdentity } from '@/lib/prayer/documents';

type AuthorLineProps = {
  content: AuthorIdentity & { createdAt: number };
  /** Badges that follow the time. */
  children?: ReactNode;
};

export function AuthorLine({ content, children }: AuthorLineProps): ReactElement {
  return (
    <XStack gap={10}>
      <YStack paddingTop={2}>
        <Avatar name={content.authorDisplayName} />
      </YStack>
      <YStack flex={1}>
        <AppText variant="label">{content.authorDisplayName ?? prayerStrings.anonymous}</AppText>
        <XStack flexWrap="wrap" columnGap={8} rowGap={4} alignItems="center">
          <ElapsedTime since={content.createdAt} />
          {children}
        </XStack>
      </YStack>
    </XStack>
  );
}
