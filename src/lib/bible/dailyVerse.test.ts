import { addDaysToIsoDate } from '../dates/isoDate';
import { getDailyVerse } from './dailyVerse';
import dailyVerseIds from './dailyVerseIds.json';
import { formatPassageId } from './passage';

it('indexes the list by the days since the epoch', () => {
  expect(formatPassageId(getDailyVerse('2027-01-07'))).toBe(dailyVerseIds[20825 % dailyVerseIds.length]);
});

it('wraps to the end of the list before the epoch', () => {
  expect(formatPassageId(getDailyVerse('1969-12-31'))).toBe(dailyVerseIds.at(-1));
});

it('repeats no verse in a leap year', () => {
  const dates = Array.from({ length: 366 }, (_, offset) => addDaysToIsoDate('2028-01-01', offset));

  expect(new Set(dates.map(getDailyVerse).map(formatPassageId)).size).toBe(366);
});
