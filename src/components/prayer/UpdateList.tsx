import { YStack } from '@tamagui/stacks';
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
        <YStack key={id} paddingStart={12} borderStartWidth={3} borderColor="primary">
          <AppText selectable>{body}</AppText>
          <ElapsedTime since={createdAt} />
        </YStack>
      ))}
    </YStack>
  );
}
