import { reminderStrings } from '@/constants/strings/reminders';
import { formatGregorianMonthDay, formatWeekday, WEEKDAY_NAMES } from '../calendar/dateFormat';
import { addDaysToIsoDate, getLocalIsoDate } from '../dates/isoDate';
import { formatDigits } from '../text/digits';
import { type ClockTime, parseClockTime } from './clockTime';
import { getNextOccurrence, listActiveWeekdays, type Recurrence } from './reminder';

/** «٦:٠٥ ص» */
export function formatClockTime(time: ClockTime): string {
  const { hour } = parseClockTime(time);
  const period = hour < 12 ? reminderStrings.beforeNoon : reminderStrings.afterNoon;
  return `${formatDigits(`${hour % 12 || 12}:${time.slice(3)}`)} ${period}`;
}

/** «كل يوم», «كل يوم عدا الأحد», or «الأربعاء والجمعة» */
export function formatWeekdays(recurrence: Recurrence): string {
  const activeNames = listActiveWeekdays(recurrence).map((weekday) => WEEKDAY_NAMES[weekday]);
  const inactiveNames = WEEKDAY_NAMES.filter((name) => !activeNames.includes(name));
  if (inactiveNames.length === 0) return reminderStrings.repeats.daily;
  if (inactiveNames.length === 1) return reminderStrings.formatEveryDayExcept(inactiveNames[0]);
  return reminderStrings.formatList(activeNames);
}

/** «التنبيه القادم غدًا», or «التنبيه القادم الأحد ١٠ يناير» */
export function formatNextAlert(recurrence: Recurrence, now: Date): string {
  return `${reminderStrings.nextAlert} ${formatNextDate(recurrence, now)}`;
}

function formatNextDate(recurrence: Recurrence, now: Date): string {
  const currentDate = getLocalIsoDate(now);
  const nextDate = getLocalIsoDate(getNextOccurrence(recurrence, now));
  if (nextDate === currentDate) return reminderStrings.today;
  if (nextDate === addDaysToIsoDate(currentDate, 1)) return reminderStrings.tomorrow;
  return `${formatWeekday(nextDate)} ${formatGregorianMonthDay(nextDate)}`;
}
