import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

type SummaryCardProps = { title: string; summary: string; onPress(): void };

/** A list item that shows the title and the opening words of a text. */
export function SummaryCard({ title, summary, onPress }: SummaryCardProps): ReactElement {
  return (
    <Touchable label={`${title}، ${summary}`} onPress={() => onPress()} style={{ marginBottom: 10 }}>
      <Card paddingVertical={10} gap={0}>
        <AppText variant="strong" color="primary">
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          {summary}
        </AppText>
      </Card>
    </Touchable>
  );
}
