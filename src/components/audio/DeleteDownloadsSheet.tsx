import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { audioStrings } from '@/constants/strings/audio';
import { commonStrings } from '@/constants/strings/common';
import { type AudioChapter, filterByState, sumSizeBytes } from '@/lib/audio/downloads';
import { useMedia } from '@/providers/MediaProvider';
import { usePlaybackStore } from '@/store/media/playback';

export type Deletion = { name: string; chapters: AudioChapter[] };

export function DeleteDownloadsSheet({
  name,
  chapters,
  onClose,
}: Deletion & { onClose(): void }): ReactElement {
  const { downloadQueue, playback } = useMedia();
  const currentItemId = usePlaybackStore(({ item }) => item?.id);
  const readyChapters = filterByState(chapters, 'ready');

  function deleteChapters(): void {
    if (readyChapters.some(({ id }) => id === currentItemId)) playback.stopPlayback();
    void downloadQueue.removeChapters(chapters.map(({ id }) => id));
    onClose();
  }

  return (
    <ConfirmSheet
      title={audioStrings.formatDeleteLabel(name)}
      message={audioStrings.formatDeleteMessage(sumSizeBytes(readyChapters))}
      confirmLabel={commonStrings.delete}
      onConfirm={deleteChapters}
      onClose={onClose}
    />
  );
}
