import type { Reading, ServiceId } from '@/lib/lectionary/readings';
import holyWeekReadings from '../../data/holyWeekReadings.json';
import { parseReadings } from './references';

/** Lists the days of Jonah's fast and of Holy Week, with their readings in service order. */
export function listHolyWeekTableDays(): { easterOffset: number; readings: Reading[] }[] {
  return Object.entries(holyWeekReadings.servicesByEasterOffset).map(([easterOffset, services]) => ({
    easterOffset: Number(easterOffset),
    readings: Object.entries(services).flatMap(([service, references]) =>
      references.flatMap((reference) => parseReadings(service as ServiceId, reference)),
    ),
  }));
}
