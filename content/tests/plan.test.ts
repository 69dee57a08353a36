import { CHAPTERS, getTestament } from '@/lib/bible/books';
import { formatPassageId, listVerseLocations, parsePassageIdOrThrow } from '@/lib/bible/passage';
import { removeDiacritics } from '@/lib/search/normalization';
import { getBlockText } from '@/lib/text/blocks';
import { loadPlanDayBlocks, readPlanDays } from '@/repository/plan';
import { packReader } from './builtPacks';

let days;

beforeAll(async () => {
  days = (await readPlanDays(packReader)).map((passageIds) => passageIds.map(parsePassageIdOrThrow));
});

function listVerseIds(passages) {
  return passages.flatMap(listVerseLocations).map(formatPassageId).sort();
}

it('covers each verse exactly once', () => {
  expect(listVerseIds(days.flat())).toEqual(listVerseIds(CHAPTERS));
});

it('has both testaments on each of 365 days', () => {
  const testaments = days.map((passages) => [...new Set(passages.map(({ book }) => getTestament(book)))]);

  expect(testaments).toEqual(Array(365).fill(['old', 'new']));
});

it('keeps every day within 20% of the mean length', async () => {
  const dayBlocks = await Promise.all(days.map((_, index) => loadPlanDayBlocks(packReader, index + 1)));
  const lengths = dayBlocks.map((blocks) => removeDiacritics(blocks.map(getBlockText).join('')).length);
  const meanLength = lengths.reduce((sum, length) => sum + length) / lengths.length;

  expect(lengths.filter((length) => Math.abs(length / meanLength - 1) > 0.2)).toEqual([]);
});
