import { AUDIO_DIRECTORY, type ChapterRecording } from '@/lib/audio/catalogs';
import { type AudioChapter, type AudioDownload, isDownloadable } from '@/lib/audio/downloads';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { getTransferFailure } from '@/lib/media/transferError';
import type { MediaServices } from '@/services/media';
import { getPartialPath } from '@/services/media/fileDownload';
import { removeFilesExcept } from '@/services/media/fileStorage';
import { audioDownloadsStore, useDownloadProgressStore } from '@/store/media/audioDownloads';

/** Downloads one chapter at a time. Each promise resolves when the queue is empty, and never rejects. */
export type DownloadQueue = {
  enqueueChapters(chapters: AudioChapter[]): Promise<void>;
  /** Cancels or deletes the downloads. */
  removeChapters(chapterIds: string[]): Promise<void>;
  /** Enqueues the downloads that a restart or a lost connection interrupted. */
  resumeDownloads(): Promise<void>;
  /** Drops entries without a file and files without an entry, which a kill or a system restore can leave. */
  reconcileFiles(): Promise<void>;
};

function compareChapterIds(firstId: string, secondId: string): number {
  const [first, second] = [firstId, secondId].map(parsePassageIdOrThrow);
  return first.book - second.book || first.chapter - second.chapter;
}

function listFilePaths({ key }: ChapterRecording): string[] {
  return [key, getPartialPath(key)];
}

export function createDownloadQueue({
  mediaStore,
  fileStorage,
}: Pick<MediaServices, 'mediaStore' | 'fileStorage'>): DownloadQueue {
  const controllersByChapterId = new Map<string, AbortController>();
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task).catch(console.warn);
    return lastTask;
  }

  async function removeFiles(recording: ChapterRecording): Promise<void> {
    await Promise.all(listFilePaths(recording).map((path) => fileStorage.removeFile(path)));
  }

  async function downloadChapter(
    chapterId: string,
    recording: ChapterRecording,
    signal: AbortSignal,
  ): Promise<void> {
    function reportProgress(receivedBytes: number): void {
      const percentage = Math.floor((100 * receivedBytes) / recording.sizeBytes);
      useDownloadProgressStore.setState({ chapterId, percentage });
    }

    reportProgress(0);
    let outcome: AudioDownload = { state: 'ready', recording };
    try {
      await mediaStore.download(recording.key, recording.key, reportProgress, { ...recording, signal });
    } catch (error) {
      if (!signal.aborted) console.warn(`download of chapter ${chapterId} failed`, error);
      outcome = { state: 'failed', failure: getTransferFailure(error), recording };
    }
    useDownloadProgressStore.setState({ chapterId: null });

    // The transfer may have written to the file after the cancellation removed it.
    if (signal.aborted) return removeFiles(recording);
    controllersByChapterId.delete(chapterId);
    audioDownloadsStore.setEntry(chapterId, outcome);
  }

  function enqueueChapter(chapterId: string, recording: ChapterRecording): void {
    if (controllersByChapterId.has(chapterId)) return;
    const controller = new AbortController();
    controllersByChapterId.set(chapterId, controller);
    audioDownloadsStore.setEntry(chapterId, { state: 'downloading', recording });
    void enqueueTask(async () => {
      if (!controller.signal.aborted) await downloadChapter(chapterId, recording, controller.signal);
    });
  }

  async function removeChapter(chapterId: string): Promise<void> {
    const download = audioDownloadsStore.getEntry(chapterId);
    if (!download) return;
    controllersByChapterId.get(chapterId)?.abort();
    controllersByChapterId.delete(chapterId);
    audioDownloadsStore.removeEntry(chapterId);
    await removeFiles(download.recording).catch(console.warn);
  }

  return {
    enqueueChapters(chapters) {
      for (const { id, recording } of chapters.filter(isDownloadable)) enqueueChapter(id, recording);
      return lastTask;
    },
    async removeChapters(chapterIds) {
      await Promise.all(chapterIds.map(removeChapter));
      return lastTask;
    },
    resumeDownloads() {
      const interruptedDownloads = Object.entries(audioDownloadsStore.state.getState())
        .filter(([, { state, failure }]) => state === 'downloading' || failure === 'network')
        .sort(([firstId], [secondId]) => compareChapterIds(firstId, secondId));
      for (const [chapterId, { recording }] of interruptedDownloads) enqueueChapter(chapterId, recording);
      return lastTask;
    },
    reconcileFiles: () =>
      enqueueTask(async () => {
        const storedPaths = new Set(await fileStorage.listPaths(AUDIO_DIRECTORY));
        const downloads = audioDownloadsStore.state.getState();
        for (const [chapterId, { state, recording }] of Object.entries(downloads)) {
          if (state === 'ready' && !storedPaths.has(recording.key))
            audioDownloadsStore.removeEntry(chapterId);
        }
        const knownPaths = Object.values(downloads).flatMap(({ recording }) => listFilePaths(recording));
        await removeFilesExcept(fileStorage, AUDIO_DIRECTORY, new Set(knownPaths));
      }),
  };
}
