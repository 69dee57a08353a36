import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Avatar } from './Avatar';

type PersonCardProps = { name: string; subtitle?: string; children?: ReactNode };

/** A member in a list, with one control at the end. */
export function PersonCard({ name, subtitle, children }: PersonCardProps): ReactElement {
  return (
    <Card padding={12}>
      <XStack flexWrap="wrap" gap={12} alignItems="center">
        <Avatar name={name} />
        <YStack flex={1} minWidth={120}>
          <AppText variant="strong">{name}</AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="mutedText">
              {subtitle}
            </AppText>
          )}
        </YStack>
        {children}
      </XStack>
    </Card>
  );
}
