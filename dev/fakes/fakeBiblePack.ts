import { buildBiblePackFiles } from '@/lib/bible/biblePack';
import verseCounts from '@/lib/bible/verseCounts.json';

/** Builds a `bible` pack in which each verse reads «نص» and its id, unless `textsById` has its text. */
export function createFakeBibleFiles(textsById: Record<string, string> = {}): Record<string, unknown> {
  return buildBiblePackFiles((book) =>
    verseCounts[book - 1].map((verseCount, chapterIndex) => ({
      verses: Array.from({ length: verseCount }, (_, verseIndex) => {
        const verseId = `${book}.${chapterIndex + 1}.${verseIndex + 1}`;
        return textsById[verseId] ?? `نص ${verseId}`;
      }),
    })),
  );
}
