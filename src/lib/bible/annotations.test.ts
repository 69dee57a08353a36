import { randomUUID } from 'node:crypto';
import { EMPTY_ANNOTATIONS, getMarksByVerse, saveNote, setHighlight, toggleBookmark } from './annotations';

const context = { createId: randomUUID, timestamp: '2027-01-07T08:00:00.000Z' };
const range = { book: 43, chapter: 3, verse: 16, endVerse: 18 };
const middleVerse = { book: 43, chapter: 3, verse: 17 };

it('marks every verse of a bookmarked range', () => {
  const chapter = toggleBookmark(EMPTY_ANNOTATIONS, range, context);

  expect([...getMarksByVerse(chapter).keys()]).toEqual([16, 17, 18]);
});

it('removes a bookmark from any of its verses', () => {
  const chapter = toggleBookmark(EMPTY_ANNOTATIONS, range, context);

  expect(toggleBookmark(chapter, middleVerse, context).bookmarks).toEqual([]);
});

it('recolours one verse of a highlighted range', () => {
  const chapter = setHighlight(EMPTY_ANNOTATIONS, range, 'yellow', context);

  const marks = getMarksByVerse(setHighlight(chapter, middleVerse, 'blue', context));

  expect([16, 17, 18].map((verse) => marks.get(verse).color)).toEqual(['yellow', 'blue', 'yellow']);
});

it('removes the highlight of the selected verses only', () => {
  const chapter = setHighlight(EMPTY_ANNOTATIONS, range, 'yellow', context);

  const { highlights } = setHighlight(chapter, middleVerse, null, context);

  expect(highlights.map(({ ref }) => ref)).toEqual(['43.3.16', '43.3.18']);
});

it('keeps the creation time of an edited note', () => {
  const chapter = saveNote(EMPTY_ANNOTATIONS, range, 'أولى', context);

  const { notes } = saveNote(chapter, range, 'ثانية', { ...context, timestamp: '2027-02-01T08:00:00.000Z' });

  expect(notes).toMatchObject([
    { body: 'ثانية', createdAt: '2027-01-07T08:00:00.000Z', updatedAt: '2027-02-01T08:00:00.000Z' },
  ]);
});

it('keeps separate notes on overlapping ranges', () => {
  const chapter = saveNote(EMPTY_ANNOTATIONS, range, 'أولى', context);

  expect(saveNote(chapter, middleVerse, 'ثانية', context).notes).toHaveLength(2);
});
