import { parsePassageIdOrThrow } from '../bible/passage';
import { selectNotes } from './noteSelection';

const NOTES = [
  '43.3.22-4.3',
  '43.4.4-6',
  '43.4.5',
  '43.4.1-42',
  '43.4.6',
  '43.4.1',
  '43.4.46-5.2',
  '43.5.3',
].map((passageId) => ({ passageId, blocks: [] }));

function selectPassageIds(passageId) {
  const { ownNotes, contextNotes } = selectNotes(NOTES, parsePassageIdOrThrow(passageId));
  return { own: ownNotes.map((note) => note.passageId), context: contextNotes.map((note) => note.passageId) };
}

it("separates a verse's own note from its passage's notes, narrowest first", () => {
  expect(selectPassageIds('43.4.5')).toEqual({ own: ['43.4.5'], context: ['43.4.4-6', '43.4.1-42'] });
});

it('returns every note inside a range of verses as its own', () => {
  expect(selectPassageIds('43.4.4-6').own).toEqual(['43.4.4-6', '43.4.5', '43.4.6']);
});

it("orders a chapter's notes for reading, each passage before its verses", () => {
  expect(selectPassageIds('43.4').own).toEqual([
    '43.4.1-42',
    '43.4.1',
    '43.4.4-6',
    '43.4.5',
    '43.4.6',
    '43.4.46-5.2',
  ]);
});

it('returns a note that starts in an earlier chapter as context', () => {
  expect(selectPassageIds('43.5')).toEqual({ own: ['43.5.3'], context: ['43.4.46-5.2'] });
});

it('returns nothing for a verse that no note touches', () => {
  expect(selectPassageIds('43.4.44')).toEqual({ own: [], context: [] });
});
