import { containsVerse, formatPassageId, listVerseLocations, parsePassageId } from './passage';

const crossChapterPassage = { book: 2, chapter: 4, verse: 19, endChapter: 6, endVerse: 13 };

const passagesById = [
  ['43.3', { book: 43, chapter: 3 }],
  ['43.3-4', { book: 43, chapter: 3, endChapter: 4 }],
  ['43.3.16', { book: 43, chapter: 3, verse: 16 }],
  ['43.3.16-18', { book: 43, chapter: 3, verse: 16, endVerse: 18 }],
  ['2.4.19-6.13', crossChapterPassage],
];

it.each(passagesById)('parses the id %s', (passageId, passage) => {
  expect(parsePassageId(passageId)).toStrictEqual(passage);
});

it.each(passagesById)('formats the id %s', (passageId, passage) => {
  expect(formatPassageId(passage)).toBe(passageId);
});

it.each(['43.22', '43.3.99', '43.3.18-16', '75.1', '43.0', 'john'])('rejects the id %s', (passageId) => {
  expect(parsePassageId(passageId)).toBeNull();
});

it('lists every verse of a middle chapter', () => {
  const middleVerses = listVerseLocations(crossChapterPassage).filter(({ chapter }) => chapter === 5);

  expect(middleVerses).toHaveLength(23);
});

it.each([
  [4, 18, false],
  [4, 19, true],
  [5, 1, true],
  [6, 13, true],
  [6, 14, false],
])('tests whether Exodus 4:19-6:13 contains %i:%i', (chapter, verse, expected) => {
  expect(containsVerse(crossChapterPassage, { book: 2, chapter, verse })).toBe(expected);
});
