import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { bibleStrings } from '@/constants/strings/bible';
import { type ChapterLocation, CHAPTERS, getChapterIndex } from '@/lib/bible/books';
import type { Passage, VerseLocation } from '@/lib/bible/passage';
import { useServices } from '@/providers/ServicesProvider';
import { ChapterPage } from './ChapterPage';
import { ChapterPicker } from './ChapterPicker';
import { ReaderToolbar } from './ReaderToolbar';
import { VerseSheet } from './VerseSheet';

type ChapterReaderProps = {
  position: VerseLocation;
  onPositionChange(position: VerseLocation): void;
  markedPassage?: Passage;
};

export function ChapterReader({
  position,
  onPositionChange,
  markedPassage,
}: ChapterReaderProps): ReactElement {
  const navigation = useNavigation();
  const { ChapterPager } = useServices();
  const [selection, setSelection] = useState<Passage | null>(null);
  const chapterIndex = getChapterIndex(position);

  function openChapter(location: ChapterLocation): void {
    onPositionChange({ ...location, verse: 1 });
  }

  return (
    <Screen
      title={<ChapterPicker location={CHAPTERS[chapterIndex]} onSelect={openChapter} />}
      actions={
        <>
          <IconButton
            icon={Bookmark}
            label={bibleStrings.annotations.title}
            onPress={() => navigation.navigate('Annotations')}
          />
          <IconButton
            icon={Search}
            label={bibleStrings.search.title}
            onPress={() => navigation.navigate('BibleSearch')}
          />
        </>
      }
    >
      <ChapterPager
        pageIndex={chapterIndex}
        pageCount={CHAPTERS.length}
        onPageChange={(index) => openChapter(CHAPTERS[index])}
        renderPage={(index) => (
          <ChapterPage
            {...CHAPTERS[index]}
            initialVerse={index === chapterIndex ? position.verse : 1}
            markedPassage={selection ?? markedPassage ?? null}
            onSelectVerse={setSelection}
            onScrollToVerse={index === chapterIndex ? onPositionChange : undefined}
          />
        )}
      />
      <ReaderToolbar chapterIndex={chapterIndex} onOpenChapter={openChapter} />
      {selection && (
        <VerseSheet passage={selection} onChange={setSelection} onClose={() => setSelection(null)} />
      )}
    </Screen>
  );
}
