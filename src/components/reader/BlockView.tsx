import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { VerseText } from '@/components/bible/VerseText';
import { AppText } from '@/components/ui/AppText';
import { ReadingText } from '@/components/ui/ReadingText';
import { TextSpan } from '@/components/ui/TextSpan';
import type { ColorToken } from '@/constants/palettes';
import { parsePassageId } from '@/lib/bible/passage';
import type { Block, Inline, SpeakerRole } from '@/lib/text/blocks';
import { previewPassage } from '@/store/passagePreview';
import { ChoiceButton } from './ChoiceButton';

const SPEAKER_FILLS: Record<SpeakerRole, ColorToken> = {
  priest: 'roseFill',
  deacon: 'indigoFill',
  people: 'mintFill',
  reader: 'sandFill',
};

type BlockViewProps = {
  block: Block;
  showsTransliteration?: boolean;
  onChoicePress?(choiceId: string): void;
};

export function BlockView({ block, showsTransliteration, onChoicePress }: BlockViewProps): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <AppText
          role="heading"
          variant={block.isSubheading ? 'strong' : 'heading'}
          color={block.isSubheading ? 'secondaryText' : 'primary'}
          style={{ paddingTop: 18, paddingBottom: 6 }}
        >
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return (
        <YStack paddingBottom={10}>
          <ReadingText>{block.content.map(renderInline)}</ReadingText>
          {showsTransliteration && block.transliteration !== undefined && (
            <ReadingText scale={0.85} color="mutedText">
              {block.transliteration}
            </ReadingText>
          )}
        </YStack>
      );
    case 'rubric':
      return (
        <ReadingText scale={0.8} color="rubric" style={{ paddingBottom: 8 }}>
          {block.text}
        </ReadingText>
      );
    case 'speaker':
      return (
        <XStack
          alignSelf="flex-start"
          maxWidth="100%"
          marginTop={6}
          paddingHorizontal={12}
          borderRadius="medium"
          backgroundColor={SPEAKER_FILLS[block.role]}
        >
          <AppText variant="label">{block.text}</AppText>
        </XStack>
      );
    case 'choice':
      return <ChoiceButton title={block.text} onPress={() => onChoicePress?.(block.choiceId)} />;
    case 'verse':
      return <VerseText verse={block.verse} text={block.text} />;
    case 'chorus':
      return (
        <YStack marginBottom={12} padding={12} borderRadius="large" backgroundColor="selected">
          <ReadingText>{block.text}</ReadingText>
        </YStack>
      );
  }
}

function renderInline(inline: Inline, index: number): ReactNode {
  if (typeof inline === 'string') return inline;
  return (
    <TextSpan
      key={index}
      role="link"
      color="primary"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => previewPassage(parsePassageId(inline.passageId))}
    >
      {inline.text}
    </TextSpan>
  );
}
