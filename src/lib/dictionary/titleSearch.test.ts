import { buildTitleCorpus, createEntryKey, findTitleIndex, searchTitles } from './titleSearch';

const TITLES = ['الله', 'أَلِيشَع', 'ذبيحة السلامة', 'السلام', 'سلامة', 'عبد الرب', 'مسلام', 'هارون', 'يِشْعِي'];
const corpus = buildTitleCorpus(TITLES.map(createEntryKey));

function findTitles(query) {
  return searchTitles(corpus, query).map((index) => TITLES[index]);
}

it.each(['سلام', 'السلام', 'ٱلسَّلَامُ', ' ســلام\u200F', 'ﺍﻟﺴﻼﻡ', 'سلا'])(
  'ranks titles that start with «%s» before later words',
  (query) => {
    expect(findTitles(query)).toEqual(['السلام', 'سلامة', 'ذبيحة السلامة']);
  },
);

it('matches the words of a phrase in any order', () => {
  expect(findTitles('الرب عبد')).toEqual(['عبد الرب']);
});

it('finds a name that starts with «أل» when it is typed without its hamza', () => {
  expect(findTitles('اليشع')[0]).toBe('أَلِيشَع');
});

it('does not take «أل» for the article', () => {
  expect(findTitles('أليشع')).toEqual(['أَلِيشَع']);
});

it('keeps the article of «الله» in a key', () => {
  expect(createEntryKey('كلمة ٱللهِ')).toBe('كلمه الله');
});

it('finds a name by its other customary spelling', () => {
  expect(findTitles('هرون')).toEqual(['هارون']);
});

it('matches a single letter only at the start of a title', () => {
  expect(findTitles('س')).toEqual(['السلام', 'سلامة']);
});

it('finds no index for the beginning of a title', () => {
  expect(findTitleIndex(corpus, 'ذبيحة')).toBeUndefined();
});
