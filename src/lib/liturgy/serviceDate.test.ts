import { getCurrentPeriod, getDefaultServiceDate } from './serviceDate';

it("opens Saturday's Vespers with the readings of Sunday", () => {
  expect(getDefaultServiceDate('vespers', new Date('2026-10-17T18:30'))).toBe('2026-10-18');
});

it("opens an ordinary evening's Liturgy with the readings of that day", () => {
  expect(getDefaultServiceDate('basil', new Date('2027-03-17T17:30'))).toBe('2027-03-17');
});

it.each([
  ['2027-01-06T21:00', '2027-01-07'],
  ['2027-01-07T00:20', '2027-01-07'],
  ['2027-01-18T21:00', '2027-01-19'],
  ['2027-05-01T21:00', '2027-05-02'],
])('opens the night Liturgy at %s with the readings of the feast on %s', (time, expected) => {
  expect(getDefaultServiceDate('gregory', new Date(time))).toBe(expected);
});

it('opens the daytime Liturgy of the Paramoun with its own readings', () => {
  expect(getDefaultServiceDate('basil', new Date('2027-01-06T11:00'))).toBe('2027-01-06');
});

it.each([
  ['2027-04-29T19:00', 'eve'],
  ['2027-04-30T00:30', 'eve'],
  ['2027-04-30T12:00', 'daytime'],
])('opens the Holy Week book at %s in the %s', (time, expected) => {
  expect(getCurrentPeriod(new Date(time))).toBe(expected);
});
