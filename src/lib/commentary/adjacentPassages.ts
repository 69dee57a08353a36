import { CHAPTERS, getChapterIndex, getVerseCount } from '../bible/books';
import { getPassageBounds, type Passage } from '../bible/passage';

export type AdjacentPassages = { previous?: Passage; next?: Passage };

/** Steps by a chapter from whole chapters and by a verse from verses. The ends of the Bible stop. */
export function getAdjacentPassages(passage: Passage): AdjacentPassages {
  const { book, chapter, verse, endChapter, endVerse } = getPassageBounds(passage);
  const previousChapter: Passage | undefined = CHAPTERS[getChapterIndex({ book, chapter }) - 1];
  const nextChapter: Passage | undefined = CHAPTERS[getChapterIndex({ book, chapter: endChapter }) + 1];
  if (passage.verse === undefined) return { previous: previousChapter, next: nextChapter };

  const verseBeforeChapter = previousChapter && {
    ...previousChapter,
    verse: getVerseCount(previousChapter.book, previousChapter.chapter),
  };
  const verseAfterChapter = nextChapter && { ...nextChapter, verse: 1 };
  const endsChapter = endVerse === getVerseCount(book, endChapter);
  return {
    previous: verse === 1 ? verseBeforeChapter : { book, chapter, verse: verse - 1 },
    next: endsChapter ? verseAfterChapter : { book, chapter: endChapter, verse: endVerse + 1 },
  };
}
