import { getChurchDay } from '@/lib/calendar/churchDay';
import { formatCopticDate } from '@/lib/calendar/dateFormat';
import { getOccasionName } from '@/lib/calendar/occasions';
import type { IsoDate } from '@/lib/dates/isoDate';
import { findGospel, formatReadingReference } from '@/lib/lectionary/readings';
import type { PackReader } from '@/services/packReader';
import { loadReadings } from './lectionary';
import { loadSaints } from './synaxarium';

/** A day of the church as text that is ready to show. */
export type DaySummary = {
  copticDateText: string;
  /** The feast, season or fast. Absent on an ordinary day. */
  occasionName?: string;
  saintTitle: string;
  /** Absent on the days of Holy Week that have no Liturgy. */
  gospelReference?: string;
};

/** Reads two small files and no Bible text. */
export async function loadDaySummary(packReader: PackReader, isoDate: IsoDate): Promise<DaySummary> {
  const day = getChurchDay(isoDate);
  const [readings, saints] = await Promise.all([
    loadReadings(packReader, isoDate),
    loadSaints(packReader, isoDate),
  ]);
  const gospel = findGospel(readings, 'liturgy');
  return {
    copticDateText: formatCopticDate(day.coptic),
    occasionName: getOccasionName(day),
    saintTitle: saints[0].title,
    gospelReference: gospel && formatReadingReference(gospel),
  };
}
