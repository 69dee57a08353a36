import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type BibleChapter, buildBiblePackFiles } from '@/lib/bible/biblePack';
import { BOOK_ORDER, PSALMS_BOOK } from '@/lib/bible/books';
import verseCounts from '@/lib/bible/verseCounts.json';
import type { PackImporter } from '../../packImporter';
import { readDeuterocanonVerses } from './deuterocanon';
import { separatePsalmTitle } from './psalmTitles';
import { parseUsfmBook } from './usfm';

export const importer: PackImporter = {
  sourceIds: ['vanDyck', 'katameros'],
  async buildPack(context) {
    const chaptersByBook: Record<number, BibleChapter[]> = {};
    const usfmDirectory = path.join(context.getSourceDirectory('vanDyck'), 'arb', 'usfm');
    for (const fileName of readdirSync(usfmDirectory)) {
      const { book, chapters } = parseUsfmBook(readFileSync(path.join(usfmDirectory, fileName), 'utf8'));
      chaptersByBook[book] = chapters;
    }
    chaptersByBook[PSALMS_BOOK] = chaptersByBook[PSALMS_BOOK].map((chapter, index) =>
      separatePsalmTitle(chapter, index + 1),
    );

    for (const { book, chapter, verse, text } of await readDeuterocanonVerses(context)) {
      chaptersByBook[book] ??= [];
      chaptersByBook[book][chapter - 1] ??= { verses: [] };
      chaptersByBook[book][chapter - 1].verses[verse - 1] = text;
    }

    BOOK_ORDER.forEach((book) => assertVerseCounts(book, chaptersByBook[book]));
    return {
      recordCount: verseCounts.flat().reduce((sum, count) => sum + count),
      files: buildBiblePackFiles(({ book, chapter }) => chaptersByBook[book][chapter - 1]),
    };
  },
};

/** The app maps search results to verses through `verseCounts.json`, so the pack must agree with it. */
function assertVerseCounts(book: number, chapters: BibleChapter[]): void {
  const actualCounts = chapters.map((chapter) => chapter.verses.filter(Boolean).length).join();
  const expectedCounts = verseCounts[book - 1].join();
  if (actualCounts !== expectedCounts) {
    throw new Error(`verse counts of book ${book} must be ${expectedCounts}, received ${actualCounts}`);
  }
}
