import { formatPassageId } from '@/lib/bible/passage';
import { parseOsisRange } from './osis';

it.each([
  ['John.4.5', ['43.4.5']],
  ['Gen.1.1-Gen.1.3', ['1.1.1-3']],
  ['Gen.1.1-Gen.2.3', ['1.1.1-2.3']],
  ['2Chr.36.22-Ezra.1.3', ['14.36.22-23', '15.1.1-3']],
])('parses %s', (osisRange, expectedIds) => {
  expect(parseOsisRange(osisRange).map(formatPassageId)).toEqual(expectedIds);
});

it.each(['John.22.1', 'Enoch.1.1', 'John.4'])('rejects %s', (osisRange) => {
  expect(() => parseOsisRange(osisRange)).toThrow(`received "${osisRange}"`);
});
