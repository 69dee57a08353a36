import { type BibleChapter, type BibleFile, getBibleFileName } from '@/lib/bible/biblePack';
import { assertChapterExists, type ChapterLocation, CHAPTERS } from '@/lib/bible/books';
import {
  formatPassageId,
  isValidPassage,
  listVerseLocations,
  type Passage,
  type VerseLocation,
} from '@/lib/bible/passage';
import type { PackReader } from '@/services/packReader';

export type ChapterVerses = { title?: string; verses: { verse: number; text: string }[] };

export type Verse = VerseLocation & { text: string };

/** Returns the chapter of each location, and reads each file once. */
export async function readChapters(
  packReader: PackReader,
  locations: ChapterLocation[],
): Promise<BibleChapter[]> {
  const fileNames = locations.map(getBibleFileName);
  const files: Record<string, BibleFile> = {};
  await Promise.all(
    [...new Set(fileNames)].map(async (fileName) => {
      files[fileName] = await packReader.readJson('bible', fileName);
    }),
  );
  return locations.map(({ chapter }, index) => files[fileNames[index]][chapter]);
}

export function readBookChapters(packReader: PackReader, book: number): Promise<BibleChapter[]> {
  const locations = CHAPTERS.filter((location) => location.book === book);
  return readChapters(packReader, locations);
}

export async function readChapterVerses(
  packReader: PackReader,
  book: number,
  chapter: number,
): Promise<ChapterVerses> {
  assertChapterExists(book, chapter);
  const [chapterData] = await readChapters(packReader, [{ book, chapter }]);
  return { ...chapterData, verses: chapterData.verses.map((text, index) => ({ verse: index + 1, text })) };
}

/** Psalm titles are left out. */
export async function readPassageVerses(packReader: PackReader, passage: Passage): Promise<Verse[]> {
  if (!isValidPassage(passage)) {
    throw new RangeError(`passage must contain only existing verses, received ${formatPassageId(passage)}`);
  }
  const locations = listVerseLocations(passage);
  const chapters = await readChapters(packReader, locations);
  return locations.map((location, index) => ({
    ...location,
    text: chapters[index].verses[location.verse - 1],
  }));
}

export async function readPassageText(packReader: PackReader, passage: Passage): Promise<string> {
  const verses = await readPassageVerses(packReader, passage);
  return verses.map(({ text }) => text).join(' ');
}
