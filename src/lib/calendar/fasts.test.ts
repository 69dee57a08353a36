import { getChurchDay } from './churchDay';
import { findFast, isFishAllowed } from './fasts';

it.each([
  ['2025-12-15', 'nativityFast'],
  ['2027-01-06', 'nativityParamoun'],
  ['2027-01-18', 'theophanyParamoun'],
  ['2027-02-22', 'jonahFast'],
  ['2027-05-01', 'greatFast'],
  ['2027-06-21', 'apostlesFast'],
  ['2027-08-07', 'virginFast'],
  ['2027-10-06', 'wednesday'],
  ['2027-10-08', 'friday'],
])('puts %s in the fast %s', (isoDate, expected) => {
  expect(findFast(getChurchDay(isoDate))?.id).toBe(expected);
});

it.each([
  ['a Wednesday of the Holy Fifty', '2027-05-05'],
  ['Nativity on a Wednesday', '2026-01-07'],
  ['Nativity on Friday 28 Kiahk', '2028-01-07'],
  ['Theophany on a Friday', '2029-01-19'],
  ['an ordinary Thursday', '2027-10-07'],
])('has no fast on %s', (_, isoDate) => {
  expect(findFast(getChurchDay(isoDate))).toBeUndefined();
});

it.each([
  ['a Monday of the Nativity Fast', '2025-12-15', true],
  ['a Wednesday of the Nativity Fast', '2025-12-17', false],
  ['a Paramoun on a Tuesday', '2026-01-06', false],
  ['a Sunday of Lent', '2027-03-14', false],
])('decides on fish for %s', (_, isoDate, expected) => {
  expect(isFishAllowed(getChurchDay(isoDate))).toBe(expected);
});
