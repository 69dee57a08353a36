import { formatPassageId } from '@/lib/bible/passage';
import { splitTextByHits } from '@/lib/search/hits';
import { parseSearchQuery } from '@/lib/search/query';
import { readPassageText } from '@/repository/verses';
import { searchVerses } from '@/repository/verseSearch';
import { packReader } from './builtPacks';

function searchNewTestament(query, options = {}) {
  return searchVerses(packReader, { query, testament: 'new', ...options });
}

it.each([
  ['محبة', 90],
  ['محبه', 90],
  ['مَحَبَّة', 90],
  ['محـــبة', 90],
  [' \u200Fمحبة\u200F ', 90],
  ['\uFEE3\uFEA4\uFE92\uFE94', 90],
  ['الله', 1084],
  ['\uFDF2', 1084],
  ['المسيح', 523],
  ['المسیح', 523],
  ['الرب', 433],
  ['الله محبة', 29],
  ['سموات', 87],
  ['داوود', 54],
  ['رءوف', 1],
  ['اسحق', 18],
])('finds %s in %i verses of the New Testament', async (query, expectedCount) => {
  expect((await searchNewTestament(query)).totalCount).toBe(expectedCount);
});

it.each([
  ['هرون', 'هارون'],
  ['مائة', 'مئة'],
])('finds the same verses for %s as for %s', async (query, standardSpelling) => {
  expect(await searchNewTestament(query)).toEqual(await searchNewTestament(standardSpelling));
});

it.each([
  [0, 50],
  [1, 40],
])('has a page %i of %i verses for «محبة»', async (pageIndex, expectedCount) => {
  expect((await searchNewTestament('محبة', { pageIndex })).verses).toHaveLength(expectedCount);
});

it('lists verses with the whole phrase first', async () => {
  const { verses } = await searchNewTestament('الله محبة');

  expect(verses.slice(0, 2).map(formatPassageId)).toEqual(['62.4.8', '62.4.16']);
});

it('lists only verses with the whole phrase when exactPhrase is set', async () => {
  const { verses } = await searchNewTestament('الله محبة', { exactPhrase: true });

  expect(verses.map(formatPassageId)).toEqual(['62.4.8', '62.4.16']);
});

it('finds Psalm 18:1 for the exact phrase «يا رب»', async () => {
  const { verses } = await searchVerses(packReader, { query: 'يا رب', book: 19, exactPhrase: true });

  expect(verses.map(formatPassageId)).toContain('19.18.1');
});

it('finds a psalm by a word of its title', async () => {
  const { verses } = await searchVerses(packReader, { query: 'بثشبع', book: 19 });

  expect(verses.map(formatPassageId)).toEqual(['19.51.1']);
});

it('marks three whole words in 1 Corinthians 13:4', async () => {
  const text = await readPassageText(packReader, { book: 46, chapter: 13, verse: 4 });
  const hits = splitTextByHits(text, parseSearchQuery('محبة')).filter(({ isHit }) => isHit);

  expect(hits.map((hit) => text.split(' ').includes(hit.text))).toEqual([true, true, true]);
});

it.each([
  ['شئ', '43.1.3'],
  ['لاتخافوا', '43.6.20'],
])('finds the standard spelling of %s', async (query, expectedId) => {
  const { verses } = await searchVerses(packReader, { query, book: 43 });

  expect(verses.map(formatPassageId)).toContain(expectedId);
});
