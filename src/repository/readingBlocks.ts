import { lectionaryStrings } from '@/constants/strings/lectionary';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { formatPassageId, type Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { isSynaxariumRead } from '@/lib/calendar/seasons';
import type { IsoDate } from '@/lib/dates/isoDate';
import {
  listServiceIds,
  listServiceReadings,
  type Reading,
  selectServiceId,
  type ServiceId,
} from '@/lib/lectionary/readings';
import type { Block } from '@/lib/text/blocks';
import type { PackReader } from '@/services/packReader';
import { loadReadings } from './lectionary';
import { loadSynaxariumBlocks } from './synaxarium';
import { readPassageVerses } from './verses';

/** `serviceIds` are all the services of the day, and `blocks` are the text of `serviceId`. */
export type ServiceText = { date: IsoDate; serviceIds: ServiceId[]; serviceId: ServiceId; blocks: Block[] };

/** Returns a line of references and then the verses, with a rubric at each new chapter and no heading. */
export async function loadReadingBlocks(packReader: PackReader, { passages }: Reading): Promise<Block[]> {
  const passageVerses = await Promise.all(passages.map((passage) => readPassageVerses(packReader, passage)));
  const blocks = [createReferenceBlock(passages)];
  let previousChapter = passages[0].chapter;
  for (const { book, chapter, verse, text } of passageVerses.flat()) {
    if (chapter !== previousChapter)
      blocks.push({ type: 'rubric', text: formatReference({ book, chapter }) });
    blocks.push({ type: 'verse', verse, text });
    previousChapter = chapter;
  }
  return blocks;
}

/** Returns the full text of one service, each reading under a heading. The Synaxarium follows the Acts. */
export async function loadServiceText(
  packReader: PackReader,
  isoDate: IsoDate,
  requestedServiceId?: string,
): Promise<ServiceText> {
  const readings = await loadReadings(packReader, isoDate);
  const serviceIds = listServiceIds(readings);
  const serviceId = selectServiceId(serviceIds, requestedServiceId);
  const hasSynaxarium = serviceId === 'liturgy' && isSynaxariumRead(getChurchDay(isoDate));

  async function loadSection(reading: Reading): Promise<Block[]> {
    const heading: Block = { type: 'heading', text: lectionaryStrings.formatReadingTitle(reading) };
    const blocks = [heading, ...(await loadReadingBlocks(packReader, reading))];
    if (hasSynaxarium && reading.kind === 'acts') {
      blocks.push({ type: 'heading', text: synaxariumStrings.title });
      blocks.push(...(await loadSynaxariumBlocks(packReader, isoDate)));
    }
    return blocks;
  }

  const sections = await Promise.all(listServiceReadings(readings, serviceId).map(loadSection));
  return { date: isoDate, serviceIds, serviceId, blocks: sections.flat() };
}

function createReferenceBlock(passages: Passage[]): Block {
  const links = passages.map((passage) => ({
    text: formatReference(passage),
    passageId: formatPassageId(passage),
  }));
  return { type: 'paragraph', content: links.flatMap((link) => ['، ', link]).slice(1) };
}
