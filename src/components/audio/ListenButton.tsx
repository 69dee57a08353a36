import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import { commonStrings } from '@/constants/strings/common';
import { useItemPlayback } from '@/hooks/audio/useItemPlayback';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getChapterKey } from '@/lib/bible/annotations';
import type { ChapterLocation } from '@/lib/bible/books';

export function ListenButton({ location }: { location: ChapterLocation }): ReactElement {
  const colors = useThemeColors();
  const { isPlaying, isLoading, togglePlayback } = useItemPlayback(getChapterKey(location), {
    kind: 'chapter',
    location,
  });

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={commonStrings.loading}
        color={colors.primary}
        style={{ width: MIN_TOUCH_SIZE }}
      />
    );
  }
  return (
    <IconButton
      icon={isPlaying ? Pause : Headphones}
      label={isPlaying ? audioStrings.pauseListening : audioStrings.listenToChapter}
      onPress={togglePlayback}
    />
  );
}
