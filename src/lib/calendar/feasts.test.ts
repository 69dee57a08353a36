import { getChurchDay } from './churchDay';
import { listFeasts } from './feasts';

function listFeastIds(isoDate: string) {
  return listFeasts(getChurchDay(isoDate)).map(({ id }) => id);
}

it.each([
  ['2027-01-07', 'nativity'],
  ['2028-01-07', 'nativity'],
  ['2028-01-08', 'nativity'],
  ['2027-01-19', 'theophany'],
  ['2028-01-20', 'theophany'],
  ['2027-04-07', 'annunciation'],
  ['2027-05-02', 'easter'],
  ['2027-06-20', 'pentecost'],
  ['2027-01-29', 'dormition'],
  ['2027-01-20', 'monthlyMichael'],
  ['2026-12-08', 'monthlyLord'],
])('gives %s the single feast %s', (isoDate, expected) => {
  expect(listFeastIds(isoDate)).toEqual([expected]);
});

it('omits the Annunciation in Holy Week', () => {
  expect(listFeastIds('2026-04-07')).toEqual([]);
});

it.each(['2027-02-06', '2027-03-08'])('has no monthly feast on %s, the 29th of Toba or Amshir', (isoDate) => {
  expect(listFeastIds(isoDate)).toEqual([]);
});

it('lists the higher rank first when feasts coincide', () => {
  expect(listFeastIds('2027-05-09')).toEqual(['thomasSunday', 'virginNativity']);
});
