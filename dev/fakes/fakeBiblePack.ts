import { buildBiblePackFiles } from '@/lib/bible/biblePack';
import { getVerseCount } from '@/lib/bible/books';

/** Builds a `bible` pack in which each verse reads «نص» and its id, unless `textsById` has its text. */
export function createFakeBibleFiles(textsById: Record<string, string> = {}): Record<string, unknown> {
  return buildBiblePackFiles(({ book, chapter }) => ({
    verses: Array.from({ length: getVerseCount(book, chapter) }, (_, verseIndex) => {
      const verseId = `${book}.${chapter}.${verseIndex + 1}`;
      return textsById[verseId] ?? `نص ${verseId}`;
    }),
  }));
}
