import { findSegmentIndex } from '../search/corpus';
import { CHAPTERS, getChapterCount, getChapterIndex, getVerseCount } from './books';
import type { VerseLocation } from './passage';

/** The index of each chapter's first verse among all verses in reading order, followed by the total. */
const CHAPTER_OFFSETS = [0];
CHAPTERS.forEach(({ book, chapter }, index) => {
  CHAPTER_OFFSETS.push(CHAPTER_OFFSETS[index] + getVerseCount(book, chapter));
});

export function getVerseLocation(verseIndex: number): VerseLocation {
  const chapterIndex = findSegmentIndex(CHAPTER_OFFSETS, verseIndex);
  return { ...CHAPTERS[chapterIndex], verse: verseIndex - CHAPTER_OFFSETS[chapterIndex] + 1 };
}

/** `endIndex` is exclusive. */
export function getBookIndexRange(book: number): { startIndex: number; endIndex: number } {
  const chapterIndex = getChapterIndex({ book, chapter: 1 });
  return {
    startIndex: CHAPTER_OFFSETS[chapterIndex],
    endIndex: CHAPTER_OFFSETS[chapterIndex + getChapterCount(book)],
  };
}
