import { YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { VirtualList } from '@/components/ui/VirtualList';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AudioCatalog } from '@/lib/audio/catalogs';
import { listAudioChapters } from '@/lib/audio/downloads';
import { getBookName } from '@/lib/bible/books';
import { formatReference } from '@/lib/bible/referenceFormat';
import { audioDownloadsStore } from '@/store/media/audioDownloads';
import { useStoredEntries } from '@/store/persistence';
import { AudioBookCard } from './AudioBookCard';
import { AudioChapterRow } from './AudioChapterRow';
import { DeleteDownloadsSheet, type Deletion } from './DeleteDownloadsSheet';
import { UnrecordedBookState } from './UnrecordedBookState';

type AudioChapterListProps = {
  book: number;
  /** Without it, only downloaded chapters can play. */
  catalog?: AudioCatalog;
  onSelectBook(book: number): void;
  /** Shown above the book. */
  children: ReactNode;
};

export function AudioChapterList({
  book,
  catalog,
  onSelectBook,
  children,
}: AudioChapterListProps): ReactElement {
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const chapters = listAudioChapters(book, useStoredEntries(audioDownloadsStore), catalog);
  const canStream = useIsOnline() && catalog !== undefined;
  const isUnrecorded = catalog !== undefined && chapters.every(({ recording }) => !recording);

  return (
    <>
      <VirtualList
        key={book}
        isFullWidth
        data={isUnrecorded ? [] : chapters}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AudioChapterRow
            chapter={item}
            canStream={canStream}
            onDelete={() => setDeletion({ name: formatReference(item.location), chapters: [item] })}
          />
        )}
        ListHeaderComponent={
          <YStack paddingHorizontal={SCREEN_MARGIN} paddingTop={4} paddingBottom={8} gap={12}>
            {children}
            <AudioBookCard
              book={book}
              chapters={chapters}
              canStream={canStream}
              onSelectBook={onSelectBook}
              onDelete={() => setDeletion({ name: getBookName(book), chapters })}
            />
          </YStack>
        }
        ListEmptyComponent={catalog && <UnrecordedBookState catalog={catalog} onSelectBook={onSelectBook} />}
      />
      {deletion && <DeleteDownloadsSheet {...deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
