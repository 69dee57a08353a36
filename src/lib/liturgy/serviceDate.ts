import { EASTER_OFFSETS, getChurchDay, isNativity } from '../calendar/churchDay';
import { isTheophany } from '../calendar/feasts';
import { addDaysToIsoDate, getLocalIsoDate, type IsoDate } from '../dates/isoDate';
import type { Period } from './holyWeek';
import { getCurrentHourId } from './hours';
import type { ServiceId } from './liturgyPack';

/** The church's day begins at sunset, so from the hour of Vespers this is tomorrow's date. */
export function getLiturgicalDate(instant: Date): IsoDate {
  const isEvening = ['vespers', 'compline'].includes(getCurrentHourId(instant));
  return addDaysToIsoDate(getLocalIsoDate(instant), isEvening ? 1 : 0);
}

/** An eve lasts from the hour of Vespers until Prime. */
export function getCurrentPeriod(instant: Date): Period {
  return ['vespers', 'compline', 'midnight'].includes(getCurrentHourId(instant)) ? 'eve' : 'daytime';
}

/**
 * Returns the date whose readings a service opened at `instant` needs. Vespers belongs to the next day, and
 * the Matins and Liturgy of three feasts are prayed on the night before them.
 */
export function getDefaultServiceDate(serviceId: ServiceId, instant: Date): IsoDate {
  const currentDate = getLocalIsoDate(instant);
  if (serviceId === 'vespers') return addDaysToIsoDate(currentDate, 1);

  const day = getChurchDay(getLiturgicalDate(instant));
  const isNightFeast = isNativity(day) || isTheophany(day) || day.easterOffset === EASTER_OFFSETS.easter;
  return isNightFeast ? day.date : currentDate;
}
