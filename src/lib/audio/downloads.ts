import { z } from 'zod';
import { getChapterKey } from '../bible/annotations';
import { BOOK_ORDER, type ChapterLocation, getChapterCount } from '../bible/books';
import { TRANSFER_FAILURES } from '../media/transferError';
import { type AudioCatalog, type ChapterRecording, chapterRecordingSchema } from './catalogs';

/** `downloading` includes waiting in the queue. A chapter that was never requested has no entry. */
export const audioDownloadSchema = z.object({
  state: z.enum(['downloading', 'ready', 'failed']),
  failure: z.enum(TRANSFER_FAILURES).optional(),
  recording: chapterRecordingSchema,
});

export type AudioDownload = z.infer<typeof audioDownloadSchema>;

export type AudioChapter = {
  id: string;
  location: ChapterLocation;
  /** Absent when the chapter is not published, or when the catalog is not loaded. */
  recording?: ChapterRecording;
  download?: AudioDownload;
};

export type BookUsage = { book: number; chapterCount: number; sizeBytes: number };

type Downloads = Partial<Record<string, AudioDownload>>;

export function listAudioChapters(
  book: number,
  downloads: Downloads,
  catalog?: AudioCatalog,
): AudioChapter[] {
  return Array.from({ length: getChapterCount(book) }, (_, index) => {
    const location = { book, chapter: index + 1 };
    const id = getChapterKey(location);
    const download = downloads[id];
    const publishedRecording = catalog?.chapters[id];

    // A retry takes the published recording, which may have replaced the one that failed.
    const recording =
      download?.state === 'failed'
        ? (publishedRecording ?? download.recording)
        : (download?.recording ?? publishedRecording);
    return { id, location, recording, download };
  });
}

export function filterByState(chapters: AudioChapter[], state: AudioDownload['state']): AudioChapter[] {
  return chapters.filter(({ download }) => download?.state === state);
}

export function isDownloadable(
  chapter: AudioChapter,
): chapter is AudioChapter & { recording: ChapterRecording } {
  const { recording, download } = chapter;
  return recording !== undefined && (!download || download.state === 'failed');
}

export function sumSizeBytes(chapters: AudioChapter[]): number {
  return chapters.reduce((sum, { recording }) => sum + (recording?.sizeBytes ?? 0), 0);
}

/** Lists the books that have a published chapter, in reading order. */
export function listRecordedBooks(catalog: AudioCatalog): number[] {
  return BOOK_ORDER.filter((book) => listAudioChapters(book, {}, catalog).some(({ recording }) => recording));
}

/** Lists the books that have a downloaded chapter, in reading order. */
export function listBookUsages(downloads: Downloads): BookUsage[] {
  return BOOK_ORDER.map((book) => {
    const readyChapters = filterByState(listAudioChapters(book, downloads), 'ready');
    return { book, chapterCount: readyChapters.length, sizeBytes: sumSizeBytes(readyChapters) };
  }).filter(({ chapterCount }) => chapterCount > 0);
}
