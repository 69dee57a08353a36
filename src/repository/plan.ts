import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Block } from '@/lib/text/blocks';
import type { PackReader } from '@/services/packReader';
import { readPassageVerses } from './verses';

export const PLAN_FILE_NAME = 'days';

/** The passage ids of each day. Index 0 is day 1. */
export type PlanDays = string[][];

export function readPlanDays(packReader: PackReader): Promise<PlanDays> {
  return packReader.readJson('plan', PLAN_FILE_NAME);
}

/** Returns the day's text with a heading at each chapter, or null for a day that does not exist. */
export async function loadPlanDayBlocks(packReader: PackReader, day: number): Promise<Block[] | null> {
  const passageIds = (await readPlanDays(packReader))[day - 1];
  if (!passageIds) return null;

  const passages = await Promise.all(
    passageIds.map((passageId) => readPassageVerses(packReader, parsePassageIdOrThrow(passageId))),
  );
  return passages.flatMap((verses) =>
    verses.flatMap(({ book, chapter, verse, text }, index): Block[] => {
      const verseBlock: Block = { type: 'verse', verse, text };
      const startsChapter = index === 0 || verse === 1;
      return startsChapter
        ? [{ type: 'heading', text: formatReference({ book, chapter }) }, verseBlock]
        : [verseBlock];
    }),
  );
}
