import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { DeleteDownloadsSheet, type Deletion } from '@/components/audio/DeleteDownloadsSheet';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { audioStrings } from '@/constants/strings/audio';
import { listAudioChapters, listBookUsages } from '@/lib/audio/downloads';
import { formatFileSize } from '@/lib/audio/quantityFormat';
import { BOOK_ORDER, getBookName, getChapterCount } from '@/lib/bible/books';
import { audioDownloadsStore } from '@/store/media/audioDownloads';
import { useStoredEntries } from '@/store/persistence';

const strings = audioStrings.storage;

export function AudioDownloadsScreen(): ReactElement {
  const navigation = useNavigation();
  const downloads = useStoredEntries(audioDownloadsStore);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const usages = listBookUsages(downloads);

  function requestDeletion(name: string, books: number[]): void {
    setDeletion({ name, chapters: books.flatMap((book) => listAudioChapters(book, downloads)) });
  }

  if (usages.length === 0) {
    return (
      <ScrollScreen title={strings.title}>
        <MessageState icon={HardDrive} title={strings.empty} hint={strings.emptyHint} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen title={strings.title}>
      <Card gap={0}>
        <AppText color="secondaryText">{strings.spaceUsed}</AppText>
        <AppText variant="title" color="primary">
          {formatFileSize(usages.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0))}
        </AppText>
      </Card>
      <ListGroup>
        {usages.map(({ book, chapterCount, sizeBytes }) => (
          <ListRow
            key={book}
            title={getBookName(book)}
            subtitle={audioStrings.formatDownloadedCount(chapterCount, getChapterCount(book), sizeBytes)}
            onPress={() => navigation.navigate('AudioBible', { book: String(book) })}
            trailing={
              <IconButton
                icon={Trash}
                label={audioStrings.formatDeleteLabel(getBookName(book))}
                onPress={() => requestDeletion(getBookName(book), [book])}
              />
            }
          />
        ))}
      </ListGroup>
      <Button
        variant="danger"
        label={audioStrings.formatDeleteLabel(strings.allDownloads)}
        onPress={() => requestDeletion(strings.allDownloads, BOOK_ORDER)}
      />
      {deletion && <DeleteDownloadsSheet {...deletion} onClose={() => setDeletion(null)} />}
    </ScrollScreen>
  );
}
