import { computeEasterDate } from './easter';

it.each([
  [1900, '1900-04-22'],
  [2025, '2025-04-20'],
  [2026, '2026-04-12'],
  [2027, '2027-05-02'],
  [2028, '2028-04-16'],
  [2029, '2029-04-08'],
  [2030, '2030-04-28'],
  [2099, '2099-04-12'],
])('puts Easter of %i on %s', (year, expected) => {
  expect(computeEasterDate(year)).toBe(expected);
});

it.each([1899, 2100, 2027.5, NaN])('rejects the year %d', (year) => {
  expect(() => computeEasterDate(year)).toThrow(`between 1900 and 2099, received ${year}`);
});
