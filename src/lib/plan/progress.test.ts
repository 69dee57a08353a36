import { getPlanDayNumber, getPlanStatus } from './progress';

function getStatusOnDayFive(doneDays) {
  return getPlanStatus({ startDate: '2027-01-01', doneDays }, '2027-01-05');
}

it.each([
  ['the start date', '2027-04-29', 1],
  ['the day after the clocks change in Cairo', '2027-05-01', 3],
  ['a date before the start', '2027-04-01', 1],
  ['a date after the end', '2030-01-01', 365],
])('numbers %s', (_, currentDate, expectedDay) => {
  expect(getPlanDayNumber('2027-04-29', currentDate)).toBe(expectedDay);
});

it.each([
  ['ends today', [1, 3, 4, 5], 3],
  ['ends yesterday', [3, 4], 2],
  ['ended before yesterday', [1, 2, 3], 0],
  ['ignores days read ahead', [5, 6, 7], 1],
])('counts a streak that %s', (_, doneDays, expectedCount) => {
  expect(getStatusOnDayFive(doneDays).streakDayCount).toBe(expectedCount);
});

it('lists missed days without today', () => {
  expect(getStatusOnDayFive([1, 3]).missedDays).toEqual([2, 4]);
});

it('stays below 100% while a day is unread', () => {
  expect(getStatusOnDayFive(Array.from({ length: 364 }, (_, index) => index + 1)).percentage).toBe(99);
});

it('ends the streak after the last day has passed', () => {
  expect(getPlanStatus({ startDate: '2025-01-01', doneDays: [364, 365] }, '2027-01-01').streakDayCount).toBe(
    0,
  );
});
