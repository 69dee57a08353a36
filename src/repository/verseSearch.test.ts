import { createFakeBibleFiles } from '../../dev/fakes/fakeBiblePack';
import { createFakePackReader } from '../../dev/fakes/fakePackSource';
import { InvalidQueryError } from '@/lib/search/query';
import { searchVerses } from './verseSearch';

const packReader = createFakePackReader({
  bible: createFakeBibleFiles({ '1.1.1': 'عَلَّمَ', '43.3.16': 'عِلْم', '66.22.21': 'عَلَم' }),
});

async function findBooks(request) {
  const { verses } = await searchVerses(packReader, request);
  return verses.map(({ book }) => book);
}

it('returns the location and the vocalized text of a match', async () => {
  expect(await searchVerses(packReader, { query: 'علم', book: 43 })).toEqual({
    totalCount: 1,
    verses: [{ book: 43, chapter: 3, verse: 16, text: 'عِلْم' }],
  });
});

it.each([
  ['old', [1]],
  ['new', [43, 66]],
])('filters by the %s testament', async (testament, expected) => {
  expect(await findBooks({ query: 'علم', testament })).toEqual(expected);
});

it('finds nothing in a book outside the chosen testament', async () => {
  expect(await findBooks({ query: 'علم', testament: 'old', book: 43 })).toEqual([]);
});

it('requires the typed marks when diacritics are not ignored', async () => {
  expect(await findBooks({ query: 'عِلم', ignoreDiacritics: false })).toEqual([43]);
});

it.each(['عل\u0651\u064Eم', 'عل\u064E\u0651م'])(
  'accepts shadda on either side of its vowel',
  async (query) => {
    expect(await findBooks({ query, ignoreDiacritics: false })).toEqual([1]);
  },
);

it('returns the remainder on the last page', async () => {
  const page = await searchVerses(packReader, { query: 'نص', book: 8, pageIndex: 1 });

  expect([page.totalCount, page.verses.length]).toEqual([85, 35]);
});

it('rejects a query of one letter', async () => {
  await expect(searchVerses(packReader, { query: 'ا' })).rejects.toThrow(InvalidQueryError);
});
