import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { pageLinkStrings } from '@/constants/strings/pageLinks';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

export type PageLink = { title: string; onPress(): void };

/** Links to the neighbouring pages, at the end of a text that is one of a sequence. */
export function PageLinks({ previous, next }: { previous?: PageLink; next?: PageLink }): ReactElement {
  return (
    <XStack gap={12}>
      {previous && <PageLinkCard caption={pageLinkStrings.previous} {...previous} />}
      {next && <PageLinkCard caption={pageLinkStrings.next} {...next} />}
    </XStack>
  );
}

function PageLinkCard({ caption, title, onPress }: PageLink & { caption: string }): ReactElement {
  return (
    <Touchable label={`${caption}، ${title}`} onPress={() => onPress()} style={{ flex: 1 }}>
      <Card flexGrow={1} padding={10} gap={0}>
        <AppText variant="caption" color="mutedText" isCentered>
          {caption}
        </AppText>
        <AppText variant="label" color="primary" isCentered>
          {title}
        </AppText>
      </Card>
    </Touchable>
  );
}
