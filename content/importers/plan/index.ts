import { BOOK_ORDER, getChapterCount, getTestament, getVerseCount, type Testament } from '@/lib/bible/books';
import { formatPassageId } from '@/lib/bible/passage';
import { PLAN_DAY_COUNT } from '@/lib/plan/progress';
import { removeDiacritics } from '@/lib/search/normalization';
import { PLAN_FILE_NAME, type PlanDays } from '@/repository/plan';
import { readPassageVerses, type Verse } from '@/repository/verses';
import type { PackReader } from '@/services/packReader';
import type { PackImporter } from '../../packImporter';

/** How many characters a day's end may move to reach the end of a chapter, or else of a sentence. */
const CHAPTER_END_BONUS = 1200;
const SENTENCE_END_BONUS = 300;
const MAX_LENGTH_RATIO = 1.6;

export const importer: PackImporter = {
  sourceIds: [],
  packDependencies: ['bible'],
  async buildPack({ packReader }) {
    const newTestamentDays = divideVerses(
      await readTestament(packReader, 'new'),
      Array(PLAN_DAY_COUNT).fill(0),
    );
    const oldTestamentDays = divideVerses(
      await readTestament(packReader, 'old'),
      newTestamentDays.map(measureLength),
    );
    const days: PlanDays = oldTestamentDays.map((verses, index) =>
      listPassageIds([...verses, ...newTestamentDays[index]]),
    );
    return { recordCount: days.length, files: { [PLAN_FILE_NAME]: days } };
  },
};

/** Removes diacritics, so that the lengths of vocalized and unvocalized books compare. */
async function readTestament(packReader: PackReader, testament: Testament): Promise<Verse[]> {
  const books = BOOK_ORDER.filter((book) => getTestament(book) === testament);
  const bookVerses = await Promise.all(
    books.map((book) =>
      readPassageVerses(packReader, { book, chapter: 1, endChapter: getChapterCount(book) }),
    ),
  );
  return bookVerses.flat().map((verse) => ({ ...verse, text: removeDiacritics(verse.text) }));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureLength(verses: Verse[]): number {
  return sumValues(verses.map(({ text }) => text.length));
}

/** Divides `verses` among the days so that each day, with its entry of `reservedLengths`, has a similar length. */
function divideVerses(verses: Verse[], reservedLengths: number[]): Verse[][] {
  const remainingVerses = [...verses];
  return reservedLengths.map((reservedLength, dayIndex) => {
    const remainingLength = measureLength(remainingVerses) + sumValues(reservedLengths.slice(dayIndex));
    const targetLength = remainingLength / (PLAN_DAY_COUNT - dayIndex) - reservedLength;
    return remainingVerses.splice(0, chooseVerseCount(remainingVerses, targetLength));
  });
}

function chooseVerseCount(verses: Verse[], targetLength: number): number {
  const costs: number[] = [];
  let length = 0;
  for (const verse of verses) {
    if (length > targetLength * MAX_LENGTH_RATIO) break;
    length += verse.text.length;
    costs.push(Math.abs(length - targetLength) - getEndingBonus(verse));
  }
  return costs.indexOf(Math.min(...costs)) + 1;
}

function getEndingBonus(verse: Verse): number {
  if (isChapterEnd(verse)) return CHAPTER_END_BONUS;
  return /[.!؟]»?$/.test(verse.text) ? SENTENCE_END_BONUS : 0;
}

function isChapterEnd({ book, chapter, verse }: Verse): boolean {
  return verse === getVerseCount(book, chapter);
}

/** Returns one passage for each book among consecutive `verses`. */
function listPassageIds(verses: Verse[]): string[] {
  return [...new Set(verses.map(({ book }) => book))].map((book) => {
    const bookVerses = verses.filter((verse) => verse.book === book);
    const [first, last] = [bookVerses[0], bookVerses[bookVerses.length - 1]];
    const chapters = { book, chapter: first.chapter, endChapter: last.chapter };
    const hasWholeChapters = first.verse === 1 && isChapterEnd(last);
    return formatPassageId(
      hasWholeChapters ? chapters : { ...chapters, verse: first.verse, endVerse: last.verse },
    );
  });
}
