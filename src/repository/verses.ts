import { type BibleBookFile, getBookFileName } from '@/lib/bible/biblePack';
import { assertChapterExists } from '@/lib/bible/books';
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

export function readBookFile(packReader: PackReader, book: number): Promise<BibleBookFile> {
  return packReader.readJson('bible', getBookFileName(book));
}

export async function readChapterVerses(
  packReader: PackReader,
  book: number,
  chapter: number,
): Promise<ChapterVerses> {
  assertChapterExists(book, chapter);
  const chapterData = (await readBookFile(packReader, book))[chapter - 1];
  return { ...chapterData, verses: chapterData.verses.map((text, index) => ({ verse: index + 1, text })) };
}

/** Psalm titles are left out. */
export async function readPassageVerses(packReader: PackReader, passage: Passage): Promise<Verse[]> {
  if (!isValidPassage(passage)) {
    throw new RangeError(`passage must contain only existing verses, received ${formatPassageId(passage)}`);
  }
  const chapters = await readBookFile(packReader, passage.book);
  return listVerseLocations(passage).map((location) => ({
    ...location,
    text: chapters[location.chapter - 1].verses[location.verse - 1],
  }));
}

export async function readPassageText(packReader: PackReader, passage: Passage): Promise<string> {
  const verses = await readPassageVerses(packReader, passage);
  return verses.map(({ text }) => text).join(' ');
}
