import { formatCount } from './plural';

const dayForms = { one: 'يوم واحد', two: 'يومان', few: 'أيام', many: 'يومًا', other: 'يوم' };

it.each([
  [0, '٠ يوم'],
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '٣ أيام'],
  [10, '١٠ أيام'],
  [11, '١١ يومًا'],
  [100, '١٠٠ يوم'],
  [103, '١٠٣ أيام'],
  [1084, '١٬٠٨٤ يومًا'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, dayForms)).toBe(expected);
});
