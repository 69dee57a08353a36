import { YStack } from '@tamagui/stacks';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement, ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useItemPlayback } from '@/hooks/audio/useItemPlayback';
import type { PlaybackTarget } from '@/lib/audio/playback';

type PlayableRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> & {
  itemId: string;
  target: PlaybackTarget;
  /** Shown under the row. */
  children?: ReactNode;
};

export function PlayableRow({ itemId, target, children, ...rowProps }: PlayableRowProps): ReactElement {
  const { isCurrent, isPlaying, togglePlayback } = useItemPlayback(itemId, target);
  return (
    <YStack
      borderBottomWidth={1}
      borderColor="border"
      backgroundColor={isCurrent ? 'journal' : 'transparent'}
    >
      {isCurrent && <YStack position="absolute" width={3} height="100%" backgroundColor="primary" />}
      <ListRow {...rowProps} icon={isPlaying ? CirclePause : CirclePlay} onPress={togglePlayback} />
      {children}
    </YStack>
  );
}
