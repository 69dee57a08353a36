import { getChurchDay } from '../calendar/churchDay';
import { getRowKey } from './lectionaryPack';
import { selectLectionaryRow } from './rowSelection';

it.each([
  ['Nativity', '2027-01-07', '1743/4/29', 'annual/4/29'],
  ['an early Paramoun', '2028-01-06', '1744/4/27', 'annual/4/28'],
  ['the first day of a two-day Nativity', '2028-01-07', '1744/4/28', 'annual/4/29'],
  ['the second day of a two-day Nativity', '2028-01-08', '1744/4/29', 'annual/4/29'],
  ['Sunday 30 Kiahk', '2028-01-09', '1744/4/30', 'annual/4/30'],
  ['Theophany on 20 January', '2028-01-20', '1744/5/11', 'annual/5/11'],
  ['Nayrouz on a Sunday', '2027-09-12', '1744/1/1', 'annual/1/1'],
  ['the Sunday after a Sunday Nayrouz', '2027-09-19', '1744/1/8', 'sunday/1/1'],
  ['Sunday 29 Thout', '2027-10-10', '1744/1/29', 'sunday/1/4'],
  ['a Sunday borrowed from Hatour', '2029-12-09', '1746/3/30', 'sunday/4/1'],
  ['the last Sunday before a Sunday Paramoun', '2029-12-30', '1746/4/21', 'sunday/4/4'],
  ['a borrowed Sunday before an early Nativity', '2023-12-10', '1740/3/30', 'sunday/4/1'],
  ['the last Sunday before an early Nativity', '2023-12-31', '1740/4/21', 'sunday/4/4'],
  ['the Friday of a three-day Paramoun', '2030-01-04', '1746/4/26', 'annual/4/28'],
  ['the Saturday of a three-day Paramoun', '2030-01-05', '1746/4/27', 'annual/4/28'],
  ['the Sunday of a three-day Paramoun', '2030-01-06', '1746/4/28', 'annual/4/28'],
  ['the Annunciation in Holy Week', '2026-04-07', '1742/7/29', 'pascha/-5'],
  ['the Annunciation in Lent', '2027-04-07', '1743/7/29', 'annual/7/29'],
  ['the Annunciation on the last Friday of Lent', '2028-04-07', '1744/7/29', 'lent/7/5'],
  ['the Presentation in Lent', '2029-02-15', '1745/6/8', 'annual/6/8'],
  ["the first day of Jonah's fast", '2027-02-22', '1743/6/15', 'jonah/-69'],
  ['the Sunday before Lent', '2027-03-07', '1743/6/28', 'lent/0/0'],
  ['the first Sunday of Lent', '2027-03-14', '1743/7/5', 'lent/1/0'],
  ['Lazarus Saturday', '2027-04-24', '1743/8/16', 'lent/7/6'],
  ['Easter', '2027-05-02', '1743/8/24', 'pentecost/0/0'],
  ['Pentecost', '2027-06-20', '1743/10/13', 'pentecost/7/0'],
  ['a Sunday on the 29th', '2026-11-08', '1743/2/29', 'annual/7/29'],
  ['a weekday on the 29th', '2026-12-08', '1743/3/29', 'annual/3/29'],
])('selects the readings of %s', (_, isoDate, copticDate, expectedRowKey) => {
  const day = getChurchDay(isoDate);

  expect(Object.values(day.coptic).join('/')).toBe(copticDate);
  expect(getRowKey(selectLectionaryRow(day))).toBe(expectedRowKey);
});
