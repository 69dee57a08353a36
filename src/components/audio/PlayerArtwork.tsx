import { YStack } from '@tamagui/stacks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import type { PlaybackItem } from '@/lib/audio/playback';

const ARTWORK = {
  chapter: { icon: BookOpen, tone: 'sand' },
  track: { icon: Music, tone: 'orchid' },
} as const;

/** The height that the header and the controls need, so that they fit on a small phone without scrolling. */
const CONTROLS_HEIGHT = 520;

export function PlayerArtwork({ item }: { item: PlaybackItem }): ReactElement {
  const { height } = useWindowDimensions();
  const { icon, tone } = ARTWORK[item.target.kind];
  const minHeight = Math.max(height - CONTROLS_HEIGHT, 160);
  return (
    <Card
      minHeight={minHeight}
      gap={0}
      alignItems="center"
      justifyContent="center"
      borderRadius="sheet"
      borderColor={`${tone}Border`}
      backgroundColor={`${tone}Fill`}
    >
      <YStack
        padding={minHeight / 12}
        marginBottom={minHeight / 24}
        borderRadius="pill"
        backgroundColor="card"
      >
        <Icon icon={icon} size={minHeight / 6} color="primary" />
      </YStack>
      <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {item.title}
      </AppText>
      <AppText variant="small" color="secondaryText" isCentered>
        {item.subtitle}
      </AppText>
    </Card>
  );
}
