import { buildSearchCorpus } from '../search/corpus';
import { type ChapterLocation, CHAPTERS } from './books';
import dailyVerseIds from './dailyVerseIds.json';
import { listVerseLocations, parsePassageIdOrThrow } from './passage';

/** `verses[0]` is verse 1. `title` is a psalm's heading. */
export type BibleChapter = { title?: string; verses: string[] };

/** Consecutive chapters of one book, by chapter number. */
export type BibleFile = Record<number, BibleChapter>;

export const BIBLE_CORPUS_FILE_NAME = 'search';
export const DAILY_VERSES_FILE_NAME = 'daily_verses';

/** Keeps each file small, because a list of search results or cross-references reads many of them. */
const CHAPTERS_PER_FILE = 10;

export function getBibleFileName({ book, chapter }: ChapterLocation): string {
  return `book_${book}_${Math.floor((chapter - 1) / CHAPTERS_PER_FILE)}`;
}

/** Returns the files of the `bible` pack. The corpus has one document per verse, in reading order. */
export function buildBiblePackFiles(
  getChapter: (location: ChapterLocation) => BibleChapter,
): Record<string, unknown> {
  const files: Record<string, BibleFile> = {};
  const searchDocuments: string[] = [];
  for (const location of CHAPTERS) {
    const chapter = getChapter(location);
    const fileName = getBibleFileName(location);
    files[fileName] = { ...files[fileName], [location.chapter]: chapter };

    const [firstVerse, ...otherVerses] = chapter.verses;
    searchDocuments.push(`${chapter.title ?? ''} ${firstVerse}`, ...otherVerses);
  }

  const dailyVerseTexts = dailyVerseIds.map((passageId) => {
    const locations = listVerseLocations(parsePassageIdOrThrow(passageId));
    return [
      passageId,
      locations.map((location) => getChapter(location).verses[location.verse - 1]).join(' '),
    ];
  });
  return {
    ...files,
    [DAILY_VERSES_FILE_NAME]: Object.fromEntries(dailyVerseTexts),
    [BIBLE_CORPUS_FILE_NAME]: buildSearchCorpus(searchDocuments),
  };
}
