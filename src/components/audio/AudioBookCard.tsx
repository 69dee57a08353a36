import { XStack } from '@tamagui/stacks';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { audioStrings } from '@/constants/strings/audio';
import { type AudioChapter, filterByState, isDownloadable, sumSizeBytes } from '@/lib/audio/downloads';
import { useMedia } from '@/providers/MediaProvider';
import { AudioBookPicker } from './AudioBookPicker';

type AudioBookCardProps = {
  book: number;
  chapters: AudioChapter[];
  canStream: boolean;
  onSelectBook(book: number): void;
  onDelete(): void;
};

export function AudioBookCard({
  book,
  chapters,
  canStream,
  onSelectBook,
  onDelete,
}: AudioBookCardProps): ReactElement {
  const { downloadQueue } = useMedia();
  const readyChapters = filterByState(chapters, 'ready');
  const queuedIds = filterByState(chapters, 'downloading').map(({ id }) => id);
  const failure = filterByState(chapters, 'failed').at(0)?.download?.failure;
  const remainingBytes = sumSizeBytes(chapters.filter(isDownloadable));
  const hasReadyChapters = readyChapters.length > 0;
  const hasStarted = hasReadyChapters || queuedIds.length > 0;
  const canDownload = canStream && remainingBytes > 0;
  const summary = audioStrings.formatDownloadedCount(
    readyChapters.length,
    chapters.length,
    sumSizeBytes(readyChapters),
  );
  const formatDownloadLabel = hasStarted ? audioStrings.formatDownloadRest : audioStrings.formatDownloadBook;

  return (
    <Card paddingTop={8} gap={10}>
      <XStack alignItems="center" marginEnd={-10}>
        <AudioBookPicker book={book} onSelect={onSelectBook} />
        {hasReadyChapters && <IconButton icon={Trash} label={audioStrings.deleteBook} onPress={onDelete} />}
      </XStack>
      {(hasStarted || canDownload) && (
        <>
          <ProgressBar label={summary} fraction={readyChapters.length / chapters.length} />
          <AppText variant="small" color="secondaryText">
            {hasReadyChapters ? summary : audioStrings.nothingDownloaded}
          </AppText>
        </>
      )}
      {failure && <Banner tone="error" message={audioStrings.transferFailures[failure]} />}
      {canDownload && (
        <Button
          icon={Download}
          label={formatDownloadLabel(remainingBytes)}
          onPress={() => downloadQueue.enqueueChapters(chapters)}
        />
      )}
      {queuedIds.length > 1 && (
        <Button
          variant="secondary"
          label={audioStrings.cancelDownload}
          onPress={() => downloadQueue.removeChapters(queuedIds)}
        />
      )}
    </Card>
  );
}
