import { getChurchDay } from './churchDay';
import { findNextFeast, getOccasionName, listOccasions } from './occasions';

function listRanges(occasionId: string, startDate: string, dayCount?: number) {
  return listOccasions(startDate, dayCount)
    .filter(({ id }) => id === occasionId)
    .map(({ firstDay, lastDay }) => [firstDay.date, lastDay.date]);
}

it.each([
  ['nativityFast', '2026-11-25', '2027-01-06'],
  ['nativityFast', '2027-11-26', '2028-01-06'],
  ['nativityParamoun', '2029-01-05', '2029-01-06'],
  ['nativityParamoun', '2030-01-04', '2030-01-06'],
  ['theophanyParamoun', '2026-01-16', '2026-01-18'],
  ['jonahFast', '2027-02-22', '2027-02-24'],
  ['greatFast', '2027-03-08', '2027-05-01'],
  ['apostlesFast', '2027-06-21', '2027-07-11'],
  ['virginFast', '2027-08-07', '2027-08-21'],
  ['cross', '2026-09-27', '2026-09-29'],
])('runs %s from %s to %s', (occasionId, firstDate, lastDate) => {
  expect(listRanges(occasionId, lastDate, 30)).toEqual([[firstDate, lastDate]]);
});

it.each([
  ['2025-12-15', 'nativity', '2026-01-07'],
  ['2028-01-07', 'circumcision', '2028-01-15'],
  ['2027-04-29', 'easter', '2027-05-02'],
])('finds the next feast after %s', (isoDate, id, date) => {
  expect(findNextFeast(isoDate)).toMatchObject({ id, firstDay: { date } });
});

it.each([
  ['2027-04-07', 'عيد البشارة'],
  ['2027-04-27', 'أسبوع الآلام'],
  ['2025-12-15', 'صوم الميلاد'],
  ['2027-10-07', undefined],
])('names the occasion of %s', (isoDate, expected) => {
  expect(getOccasionName(getChurchDay(isoDate))).toBe(expected);
});

it('names a running fast once among the occasions of the coming year', () => {
  expect(listRanges('nativityFast', '2025-12-15')).toEqual([['2025-11-25', '2026-01-06']]);
});

it('lists both feasts of the Cross in the coming year', () => {
  expect(listRanges('cross', '2025-12-15')).toEqual([
    ['2026-03-19', '2026-03-19'],
    ['2026-09-27', '2026-09-29'],
  ]);
});
