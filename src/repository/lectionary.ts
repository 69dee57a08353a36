import { getChurchDay } from '@/lib/calendar/churchDay';
import { isInHolyWeek } from '@/lib/calendar/seasons';
import { addDaysToIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import {
  getRowFileName,
  getRowKey,
  type LectionaryFile,
  OCCASION_NOTES_FILE_NAME,
  type OccasionNotes,
} from '@/lib/lectionary/lectionaryPack';
import type { Reading, ServiceId } from '@/lib/lectionary/readings';
import { selectLectionaryRow } from '@/lib/lectionary/rowSelection';
import type { PackReader } from '@/services/packReader';

export type DatedService = { date: IsoDate; service: ServiceId };

/** Returns the references of the day's readings in service order. */
export async function loadReadings(packReader: PackReader, isoDate: IsoDate): Promise<Reading[]> {
  const rowId = selectLectionaryRow(getChurchDay(isoDate));
  const file = await packReader.readJson<LectionaryFile>('lectionary', getRowFileName(rowId));
  return file[getRowKey(rowId)];
}

/** Returns what the church reads on the evening of `isoDate`, or null before a day that has no Vespers. */
export async function findEveningService(
  packReader: PackReader,
  isoDate: IsoDate,
): Promise<DatedService | null> {
  const readings = await loadReadings(packReader, isoDate);
  if (readings.some(({ service }) => service === 'eveHour1')) return { date: isoDate, service: 'eveHour1' };

  const nextDate = addDaysToIsoDate(isoDate, 1);
  const [{ service }] = await loadReadings(packReader, nextDate);
  // Bright Saturday and Easter have no Vespers: their vigils begin with Matins.
  const isVigil = isInHolyWeek(getChurchDay(isoDate));
  return service === 'vespers' || isVigil ? { date: nextDate, service } : null;
}

export function loadOccasionNotes(packReader: PackReader): Promise<OccasionNotes> {
  return packReader.readJson('lectionary', OCCASION_NOTES_FILE_NAME);
}
