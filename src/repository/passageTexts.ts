import { DAILY_VERSES_FILE_NAME } from '@/lib/bible/biblePack';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import type { PackReader } from '@/services/packReader';
import { readPassageText } from './verses';

/** Returns each passage's text by id. Daily verses come from one small file, not from their books. */
export async function readPassageTexts(
  packReader: PackReader,
  passageIds: string[],
): Promise<Record<string, string>> {
  const dailyVerseTexts = await packReader.readJson<Record<string, string>>('bible', DAILY_VERSES_FILE_NAME);
  const textsById: Record<string, string> = {};
  for (const id of passageIds) {
    textsById[id] = dailyVerseTexts[id] ?? (await readPassageText(packReader, parsePassageIdOrThrow(id)));
  }
  return textsById;
}
