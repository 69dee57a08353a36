import { addDaysToIsoDate, getEpochDay, getLocalIsoDate, getWeekday } from './isoDate';

it.each([
  [new Date(2027, 0, 7, 0, 30), '2027-01-07'],
  [new Date(2027, 0, 7, 23, 30), '2027-01-07'],
])('takes the calendar day of %s from the local clock', (instant, expected) => {
  expect(getLocalIsoDate(instant)).toBe(expected);
});

it('counts days from the Unix epoch', () => {
  expect(getEpochDay('2027-01-07')).toBe(20825);
});

it('adds days across a leap day', () => {
  expect(addDaysToIsoDate('2028-02-28', 2)).toBe('2028-03-01');
});

it('returns the weekday of a date before the epoch', () => {
  expect(getWeekday('1900-01-07')).toBe(0);
});

it.each(['2027-02-30', '2027-13-01', '2027-1-7', ''])('rejects the invalid date "%s"', (text) => {
  expect(() => getEpochDay(text)).toThrow(RangeError);
});
