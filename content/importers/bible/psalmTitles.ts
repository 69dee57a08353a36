import type { BibleChapter } from '@/lib/bible/biblePack';

/** For the psalms whose title has no `;` after it: the number of words in verse 1 that follow the title. */
const VERSE_WORD_COUNTS: Record<number, number> = { 18: 4, 52: 10, 54: 6, 56: 10, 57: 15, 59: 8, 60: 6 };

/** The source puts a psalm's title inside its first verse. */
export function separatePsalmTitle(chapter: BibleChapter, psalmNumber: number): BibleChapter {
  const [firstVerse, ...otherVerses] = chapter.verses;
  if (firstVerse.includes(';')) {
    const [title, text] = firstVerse.split(';').map((part) => part.trim());
    return { title, verses: [text, ...otherVerses] };
  }

  const wordCount = VERSE_WORD_COUNTS[psalmNumber];
  if (!wordCount) return chapter;

  const words = firstVerse.split(' ');
  return {
    title: words.slice(0, -wordCount).join(' '),
    verses: [words.slice(-wordCount).join(' '), ...otherVerses],
  };
}
