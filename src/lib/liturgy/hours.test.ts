import { getCurrentHourId } from './hours';

it.each([
  ['00:00', 'midnight'],
  ['03:59', 'midnight'],
  ['04:00', 'prime'],
  ['08:59', 'prime'],
  ['09:00', 'terce'],
  ['12:00', 'sext'],
  ['16:59', 'none'],
  ['17:00', 'vespers'],
  ['18:00', 'compline'],
  ['23:59', 'compline'],
])('at %s the current hour is %s', (time, expected) => {
  expect(getCurrentHourId(new Date(`2027-01-07T${time}`))).toBe(expected);
});
