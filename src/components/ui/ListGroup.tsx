import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

type ListGroupProps = { title?: string; children: ReactNode };

/** A card of `ListRow` and `SwitchRow` elements. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <YStack gap={8}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card paddingHorizontal={0} paddingVertical={4} gap={0} borderRadius="medium">
        {children}
      </Card>
    </YStack>
  );
}
