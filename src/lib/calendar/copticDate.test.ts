import { convertEpochDayToIsoDate, getEpochDay } from '../dates/isoDate';
import { convertToCopticDate } from './copticDate';

it.each([
  ['2025-09-11', { year: 1742, month: 1, day: 1 }],
  ['2027-09-11', { year: 1743, month: 13, day: 6 }],
  ['2027-09-12', { year: 1744, month: 1, day: 1 }],
])('converts %s to %j', (isoDate, expected) => {
  expect(convertToCopticDate(isoDate)).toEqual(expected);
});

it('agrees with the Coptic calendar of ICU on every day of 1900 to 2099', () => {
  const icuFormat = new Intl.DateTimeFormat('en-US-u-ca-coptic', { timeZone: 'UTC' });
  const isoDates = Array.from({ length: 73_049 }, (_, index) =>
    convertEpochDayToIsoDate(getEpochDay('1900-01-01') + index),
  );

  const mismatchedDates = isoDates.filter((isoDate) => {
    const { year, month, day } = convertToCopticDate(isoDate);
    return !icuFormat.format(new Date(isoDate)).startsWith(`${month}/${day}/${year}`);
  });

  expect(isoDates.at(-1)).toBe('2099-12-31');
  expect(mismatchedDates).toEqual([]);
});

it('rejects a day that does not exist', () => {
  expect(() => convertToCopticDate('2027-02-29')).toThrow('received "2027-02-29"');
});
