import { createReminder } from '../../../dev/testing/reminderFixtures';
import { formatClockTime, formatNextAlert, formatWeekdays } from './reminderFormat';

const THURSDAY_NOON = new Date(2027, 0, 7, 12);

it.each([
  ['00:00', '١٢:٠٠ ص'],
  ['06:05', '٦:٠٥ ص'],
  ['12:00', '١٢:٠٠ م'],
  ['23:59', '١١:٥٩ م'],
])('formats %s as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

it.each([
  [[5, 3], 'الأربعاء والجمعة'],
  [[1, 2, 3, 4, 5, 6], 'كل يوم عدا الأحد'],
  [[0, 1, 2, 3, 4, 5, 6], 'كل يوم'],
])('formats the weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(createReminder({ repeat: 'weekly', weekdays }))).toBe(expected);
});

it.each([
  [{ time: '12:01' }, 'اليوم'],
  [{ time: '12:00' }, 'غدًا'],
  [{ repeat: 'weekly', weekdays: [0, 3] }, 'الأحد ١٠ يناير'],
  [{ repeat: 'weekly', weekdays: [4], time: '06:00' }, 'الخميس ١٤ يناير'],
])('on Thursday at noon, the next alert of %j is %s', (overrides, expectedDate) => {
  expect(formatNextAlert(createReminder(overrides), THURSDAY_NOON)).toBe(`التنبيه القادم ${expectedDate}`);
});
