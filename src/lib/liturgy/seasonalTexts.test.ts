import { getChurchDay } from '../calendar/churchDay';
import { selectSeasonalOptions } from './seasonalTexts';

it.each([
  ['9 Baba', '2026-10-19', 'waters'],
  ['10 Baba', '2026-10-20', 'crops'],
  ['10 Toba', '2027-01-18', 'crops'],
  ['11 Toba', '2027-01-19', 'fruits'],
  ['11 Baouna', '2027-06-18', 'fruits'],
  ['12 Baouna', '2027-06-19', 'waters'],
  ['6 Nasie', '2027-09-11', 'waters'],
])('the litany of %s (%s) is %s', (_, date, expected) => {
  expect(selectSeasonalOptions(getChurchDay(date)).litany).toBe(expected);
});

it.each([
  ['an ordinary Sunday', '2026-10-18', 'annual'],
  ['the Nativity Fast', '2026-12-15', 'fraction-nativity-fast-feast'],
  ['Nativity', '2027-01-07', 'fraction-nativity-fast-feast'],
  ['Theophany', '2027-01-19', 'fraction-epiphany-father'],
  ['a weekday of Lent', '2027-03-17', 'fraction-great-lent-father'],
  ['the Annunciation in Lent', '2027-04-07', 'fraction-lordly-feasts-son'],
  ['Covenant Thursday', '2027-04-29', 'fraction-isaac-sacrifice'],
  ['Easter', '2027-05-02', 'fraction-resurrection-pentecost-father'],
  ['the Assumption', '2027-08-22', 'fraction-angels-virgin'],
])('the fraction of %s (%s) is %s', (_, date, expected) => {
  expect(selectSeasonalOptions(getChurchDay(date)).fraction).toBe(expected);
});
