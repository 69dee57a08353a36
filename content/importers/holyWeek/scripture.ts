import { CHAPTERS } from '@/lib/bible/books';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Reading } from '@/lib/lectionary/readings';
import type { Period } from '@/lib/liturgy/holyWeek';
import type { Block } from '@/lib/text/blocks';
import { loadReadingBlocks } from '@/repository/readingBlocks';
import { readChapterVerses } from '@/repository/verses';
import type { PackReader } from '@/services/packReader';
import { listHolyWeekTableDays } from '../lectionary/holyWeekTable';

const REVELATION_BOOK = 66;

const TRANSLATION_LABEL: Block = { type: 'rubric', text: 'النص التالي من ترجمة فان دايك:' };

/** Returns no blocks for a service that is not an hour. The book prints the psalms of those in full. */
export async function loadPsalmBlocks(
  packReader: PackReader,
  easterOffset: number,
  period: Period,
  serviceId: string,
): Promise<Block[]> {
  // The lectionary lists an eve under the day on whose evening it is prayed.
  const readings = listReadings(period === 'eve' ? easterOffset - 1 : easterOffset);
  const hourPrefix = period === 'eve' ? 'eveHour' : 'dayHour';
  const lectionaryServiceId = serviceId === 'funeral' ? 'generalFuneral' : hourPrefix + serviceId;
  const psalm = readings.find(({ service, kind }) => service === lectionaryServiceId && kind === 'psalm');
  return psalm ? [TRANSLATION_LABEL, ...(await loadReadingBlocks(packReader, psalm))] : [];
}

export async function loadRevelationBlocks(packReader: PackReader): Promise<Block[]> {
  const blocks = [TRANSLATION_LABEL];
  for (const location of CHAPTERS.filter(({ book }) => book === REVELATION_BOOK)) {
    const { verses } = await readChapterVerses(packReader, location.book, location.chapter);
    blocks.push({ type: 'heading', text: formatReference(location) });
    blocks.push(...verses.map((verse): Block => ({ type: 'verse', ...verse })));
  }
  return blocks;
}

function listReadings(easterOffset: number): Reading[] {
  return listHolyWeekTableDays().find((day) => day.easterOffset === easterOffset)?.readings ?? [];
}
