import { XStack } from '@tamagui/stacks';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { ListenButton } from '@/components/audio/ListenButton';
import { FontSettingsButton } from '@/components/settings/FontSettingsButton';
import { IconButton } from '@/components/ui/IconButton';
import { bibleStrings } from '@/constants/strings/bible';
import { useFollowPlayback } from '@/hooks/audio/useFollowPlayback';
import { type ChapterLocation, CHAPTERS } from '@/lib/bible/books';

type ReaderToolbarProps = { chapterIndex: number; onOpenChapter(location: ChapterLocation): void };

export function ReaderToolbar({ chapterIndex, onOpenChapter }: ReaderToolbarProps): ReactElement {
  useFollowPlayback(chapterIndex, onOpenChapter);
  return (
    <XStack paddingHorizontal={8} justifyContent="space-between" borderTopWidth={1} borderColor="border">
      <IconButton
        icon={ArrowRight}
        label={bibleStrings.previousChapter}
        disabled={chapterIndex === 0}
        onPress={() => onOpenChapter(CHAPTERS[chapterIndex - 1])}
      />
      <ListenButton location={CHAPTERS[chapterIndex]} />
      <FontSettingsButton />
      <IconButton
        icon={ArrowLeft}
        label={bibleStrings.nextChapter}
        disabled={chapterIndex === CHAPTERS.length - 1}
        onPress={() => onOpenChapter(CHAPTERS[chapterIndex + 1])}
      />
    </XStack>
  );
}
