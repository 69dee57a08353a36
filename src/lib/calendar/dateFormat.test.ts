import { formatCopticDate, formatFullDate } from './dateFormat';

it('formats a Gregorian date with its weekday', () => {
  expect(formatFullDate('2027-01-07')).toBe('الخميس ٧ يناير ٢٠٢٧');
});

it('formats a Coptic date', () => {
  expect(formatCopticDate({ year: 1743, month: 13, day: 6 })).toBe('٦ النسيء ١٧٤٣');
});
