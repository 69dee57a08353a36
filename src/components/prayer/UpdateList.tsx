import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ElapsedTime } from '@/components/network/ElapsedTime';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { prayerStrings } from '@/constants/strings/prayer';
import { useUpdates } from '@/hooks/prayer/useRequest';

export function UpdateList({ requestId }: { requestId: string }): ReactElement | null {
  const updates = useUpdates(requestId);
  if (updates.length === 0) return null;

  return (
    <YStack gap={8}>
      <SectionTitle>{prayerStrings.updates.title}</SectionTitle>
      {updates.map(({ id, body, createdAt }) => (
        <XStack key={id} gap={10}>
          <YStack width={3} borderRadius="pill" backgroundColor="primary" />
          <YStack flex={1}>
            <AppText selectable>{body}</AppText>
            <ElapsedTime since={createdAt} />
          </YStack>
        </XStack>
      ))}
    </YStack>
  );
}
