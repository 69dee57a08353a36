import { XStack, YStack } from '@tamagui/stacks';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SCREEN_MARGIN } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import type { AudioChapter } from '@/lib/audio/downloads';
import { formatFileSize } from '@/lib/audio/quantityFormat';
import { formatReference } from '@/lib/bible/referenceFormat';
import { useMedia } from '@/providers/MediaProvider';
import { useDownloadProgressStore } from '@/store/media/audioDownloads';
import { PlayableRow } from './PlayableRow';

type AudioChapterRowProps = {
  chapter: AudioChapter;
  /** False while the media host cannot be reached. */
  canStream: boolean;
  onDelete(): void;
};

function formatChapterStatus(
  { recording, download }: AudioChapter,
  canStream: boolean,
  percentage?: number,
): string {
  if (download?.failure) return audioStrings.transferFailures[download.failure];
  if (download?.state === 'ready') return audioStrings.formatDownloaded(download.recording.sizeBytes);
  if (download && percentage !== undefined)
    return audioStrings.formatProgress(percentage, download.recording.sizeBytes);
  if (download) return audioStrings.waiting;
  if (!canStream) return audioStrings.downloadNeeded;
  return recording ? formatFileSize(recording.sizeBytes) : audioStrings.notRecorded;
}

export function AudioChapterRow(props: AudioChapterRowProps): ReactElement {
  const { chapter, canStream } = props;
  const reference = formatReference(chapter.location);
  const percentage = useDownloadProgressStore((progress) =>
    progress.chapterId === chapter.id ? progress.percentage : undefined,
  );

  return (
    <PlayableRow
      itemId={chapter.id}
      target={{ kind: 'chapter', location: chapter.location }}
      title={reference}
      subtitle={formatChapterStatus(chapter, canStream, percentage)}
      trailing={<DownloadControls {...props} />}
    >
      {percentage !== undefined && (
        <YStack paddingHorizontal={SCREEN_MARGIN} paddingBottom={10}>
          <ProgressBar label={audioStrings.formatDownloadLabel(reference)} fraction={percentage / 100} />
        </YStack>
      )}
    </PlayableRow>
  );
}

function DownloadControls({ chapter, canStream, onDelete }: AudioChapterRowProps): ReactNode {
  const { downloadQueue } = useMedia();
  const reference = formatReference(chapter.location);
  const state = chapter.download?.state;
  const startDownload = (): void => void downloadQueue.enqueueChapters([chapter]);

  if (!chapter.recording) return null;
  if (state === 'ready') {
    return <IconButton icon={Trash} label={audioStrings.formatDeleteLabel(reference)} onPress={onDelete} />;
  }
  if (!state && !canStream) return null;
  if (!state) {
    const label = audioStrings.formatDownloadLabel(reference);
    return (
      <IconButton
        icon={Download}
        color="primary"
        label={label}

        onPress={startDownload}
      />
    );
  }
  return (
    <XStack>
      {state === 'failed' && (
        <IconButton
          icon={RefreshCw}
          color="error"
          label={audioStrings.formatRetryLabel(reference)}
          onPress={startDownload}
        />
      )}
      <IconButton
        icon={X}
        label={audioStrings.formatCancelLabel(reference)}
        onPress={() => downloadQueue.removeChapters([chapter.id])}
      />
    </XStack>
  );
}
