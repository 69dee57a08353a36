import { addDaysToIsoDate } from '@/lib/dates/isoDate';
import { InvalidQueryError } from '@/lib/search/query';
import { getBlockText } from '@/lib/text/blocks';
import { loadSaintLife, loadSaints, searchSaints } from '@/repository/synaxarium';
import { packReader } from './builtPacks';

const LEAP_YEAR_DATES = Array.from({ length: 366 }, (_, index) => addDaysToIsoDate('2026-09-11', index));

function loadSaintsByDay() {
  return Promise.all(LEAP_YEAR_DATES.map((date) => loadSaints(packReader, date)));
}

async function loadAllLives() {
  const saints = (await loadSaintsByDay()).flat();
  return Promise.all(saints.map(({ id }) => loadSaintLife(packReader, id)));
}

async function searchSaintIds(query: string) {
  const { matches } = await searchSaints(packReader, query);
  return matches.map(({ saint }) => saint.id);
}

it('has a commemoration on each of the 366 days', async () => {
  expect((await loadSaintsByDay()).filter((saints) => saints.length > 0)).toHaveLength(366);
});

it('reaches 867 lives with text by their days', async () => {
  const lives = (await loadAllLives()).filter(({ blocks }) => blocks.length > 0);

  expect(new Set(lives.map(({ id }) => id)).size).toBe(867);
});

it('has no markup, ASCII digit or empty paragraph in any life', async () => {
  const texts = (await loadAllLives()).flatMap(({ title, blocks }) => [title, ...blocks.map(getBlockText)]);

  expect(texts.filter((text) => /[<>&\\\d]/.test(text) || !/[ء-ي]/.test(text))).toEqual([]);
});

it('lists matches in titles before matches in lives', async () => {
  const { matches } = await searchSaints(packReader, 'أنطونيوس');

  expect(matches.map(({ isTitleMatch }) => (isTitleMatch ? 'T' : 'L')).join('')).toMatch(/^T+L+$/);
});

it.each(['يوحنا القصير', ' يُوحَنَّا  القصـــير ', 'القصير يوحنا', 'یوحنا القصیر'])(
  'finds St John the Short by "%s"',
  async (query) => {
    expect((await searchSaintIds(query)).slice(0, 2)).toContain('2-20-1');
  },
);

it('rejects a query of one letter', async () => {
  await expect(searchSaints(packReader, 'ا')).rejects.toThrow(InvalidQueryError);
});

it('returns null for an unknown id', async () => {
  expect(await loadSaintLife(packReader, '2-20-9')).toBeNull();
});
