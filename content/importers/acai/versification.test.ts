import { formatPassageId } from '@/lib/bible/passage';
import { createVerseConverter } from './versification';

const convertVerse = createVerseConverter({ 'MAL 4:1-6': 'MAL 3:19-24', 'PSA 3:0-8': 'PSA 3:1-9' });

it.each([
  ['a verse that moves to another chapter', '39003023', '39.4.5'],
  ['a verse that keeps its number', '39003018', '39.3.18'],
  ["a psalm's title", '19003001', '19.3.1'],
  ['the last verse of a psalm with a title', '19003009', '19.3.8'],
])('converts %s', (_name, reference, expectedId) => {
  expect(formatPassageId(convertVerse(reference))).toBe(expectedId);
});

it('rejects a verse that neither exists nor is mapped', () => {
  expect(() => convertVerse('39003025')).toThrow('received "39003025"');
});
