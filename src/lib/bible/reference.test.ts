import { BOOK_NAMES } from './bookNames';
import { BOOK_ORDER } from './books';
import { analyzeReference, parseReference } from './reference';
import { formatQuotation, formatReference } from './referenceFormat';

it.each([
  'يو ٣:١٦',
  'يو 3 16',
  'يوحنا ٣ : ١٦',
  'يو3:16',
  'یو ۳:۱۶',
  '(يُوحَنَّا 3، 16).',
  'إنجيل يوحنا الأصحاح 3 الآية 16',
])('parses %s as John 3:16', (text) => {
  expect(parseReference(text)).toEqual({ book: 43, chapter: 3, verse: 16 });
});

it.each([
  ['١كو ١٣', { book: 46, chapter: 13 }],
  ['1 كو 13: 4-7', { book: 46, chapter: 13, verse: 4, endVerse: 7 }],
  ['١كو ١٣: ٤ ـ ٧', { book: 46, chapter: 13, verse: 4, endVerse: 7 }],
  ['كورنثوس الاولى 13', { book: 46, chapter: 13 }],
  ['رسالة بولس الرسول الأولى إلى أهل كورنثوس 13', { book: 46, chapter: 13 }],
  ['اشعياء 53', { book: 23, chapter: 53 }],
  ['اشعيا 53', { book: 23, chapter: 53 }],
  ['إش 53: 5', { book: 23, chapter: 53, verse: 5 }],
  ['تكوين 1:1', { book: 1, chapter: 1, verse: 1 }],
  ['يه 3', { book: 65, chapter: 1, verse: 3 }],
  ['خر 4:19–6:13', { book: 2, chapter: 4, verse: 19, endChapter: 6, endVerse: 13 }],
  ['مت 5-7', { book: 40, chapter: 5, endChapter: 7 }],
])('parses %s', (text, expected) => {
  expect(parseReference(text)).toStrictEqual(expected);
});

it('resolves every name and alias to its own book', () => {
  const mismatches = BOOK_NAMES.flatMap(({ book, name, aliases }) =>
    [name, ...aliases].filter((text) => parseReference(`${text} 1:1`)?.book !== book),
  );

  expect(mismatches).toEqual([]);
});

it('parses the formatted references of every book back', () => {
  const passages = BOOK_ORDER.flatMap((book) => [
    { book, chapter: 1 },
    { book, chapter: 1, verse: 2, endVerse: 4 },
  ]);

  expect(passages.map(formatReference).map(parseReference)).toEqual(passages);
});

it('parses the reference of a copied quotation', () => {
  const passage = { book: 43, chapter: 11, verse: 35 };

  expect(parseReference(formatQuotation('بَكَى يَسُوعُ.', passage))).toEqual(passage);
});

it('puts a right-to-left mark before each separator', () => {
  expect(formatReference({ book: 43, chapter: 3, verse: 16, endVerse: 18 })).toBe(
    'يوحنا ٣\u200F:١٦\u200F-١٨',
  );
});

it.each([
  ['يو 22', { status: 'chapterOutOfRange', book: 43 }],
  ['يو 3:37', { status: 'verseOutOfRange', book: 43, chapter: 3 }],
  ['يو 3:18-16', { status: 'reversedRange' }],
  ['كورنثوس 13', { status: 'ambiguousBook', books: [46, 47] }],
  ['محبة 3', { status: 'notReference' }],
  ['يوحنا', { status: 'notReference' }],
])('names the reason why %s is no passage', (text, expected) => {
  expect(analyzeReference(text)).toEqual(expected);
});

it.each(['يو 3: 16، 17', 'يو 3:16,17', 'يو ٣: ١٦ و ١٧', 'يو ٣٫١٦-١٧'])('reads %s as two verses', (text) => {
  expect(parseReference(text)).toEqual({ book: 43, chapter: 3, verse: 16, endVerse: 17 });
});

it('ignores a separator at the end of a half-typed reference', () => {
  expect(parseReference('يو 3:')).toEqual({ book: 43, chapter: 3 });
});

it('does not read an epistle of John as his Gospel', () => {
  expect(analyzeReference('رسالة يوحنا 4:8')).toEqual({ status: 'ambiguousBook', books: [62, 63, 64] });
});
