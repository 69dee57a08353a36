import { HYMN_CATEGORIES } from '@/lib/hymns/categories';
import { formatLyrics } from '@/lib/hymns/hymn';
import { readHymnByIndex, readHymnCatalog, searchHymns } from '@/repository/hymns';
import { packReader } from './builtPacks';

let catalog;
let lyrics;

beforeAll(async () => {
  catalog = await readHymnCatalog(packReader);
  const hymns = await Promise.all(catalog.ids.map((_, index) => readHymnByIndex(packReader, index)));
  lyrics = hymns.map(formatLyrics);
});

it('has more than 10,000 distinct hymns', () => {
  expect(new Set(lyrics).size).toBeGreaterThan(10_000);
});

it('has no duplicate lyrics', () => {
  expect(new Set(lyrics).size).toBe(lyrics.length);
});

it('has no markup and no empty title or lyrics', () => {
  expect([...catalog.titles, ...lyrics].filter((text) => /^$|<\/?\w|&#?\w+;/.test(text))).toEqual([]);
});

it.each(HYMN_CATEGORIES)('has at least 50 hymns in category %s', (category) => {
  expect(catalog.indexesByCategory[category].length).toBeGreaterThanOrEqual(50);
});

it.each(['واحبيبي', 'وا حبيبى'])('finds the title «وا حبيبي» first for %s', async (query) => {
  const [firstIndex] = await searchHymns(packReader, { query });

  expect(catalog.titles[firstIndex]).toBe('وا حبيبي');
});
