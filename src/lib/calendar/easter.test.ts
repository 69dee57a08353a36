import { getChurchDay } from './churchDay';

it.each([
  '1900-04-22',
  '2025-04-20',
  '2026-04-12',
  '2027-05-02',
  '2028-04-16',
  '2029-04-08',
  '2030-04-28',
  '2099-04-12',
])('puts Easter on %s', (date) => {
  expect(getChurchDay(date).easterOffset).toBe(0);
});
