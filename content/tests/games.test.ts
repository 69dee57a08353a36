import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { GAME_MODES, isCorrectResponse } from '@/lib/games/game';
import { normalizeSearchText } from '@/lib/search/normalization';
import { readGameLevels } from '@/repository/games';
import { readPassageText } from '@/repository/verses';
import { packReader } from './builtPacks';

async function readItems(mode) {
  return (await readGameLevels(packReader, mode)).flat();
}

function countDistinctTexts(texts) {
  return new Set(texts.map(normalizeSearchText)).size;
}

it.each(GAME_MODES)('has at least 10 levels of 10 items in mode %s', async (mode) => {
  const levelSizes = (await readGameLevels(packReader, mode)).map((items) => items.length);

  expect(levelSizes).toEqual(Array(Math.max(10, levelSizes.length)).fill(10));
});

it('has at least 200 distinct multiple-choice questions', async () => {
  expect(countDistinctTexts((await readItems('mcq')).map(({ prompt }) => prompt))).toBeGreaterThanOrEqual(
    200,
  );
});

it.each([
  ['mcq', 'answer'],
  ['fill', 'answer'],
  ['match', 'prompt'],
  ['scramble', 'answer'],
])('finds every %s %s in the verses that its reference names', async (mode, field) => {
  const unprovenItems = [];
  for (const item of await readItems(mode)) {
    const text = await readPassageText(packReader, parsePassageIdOrThrow(item.passageId));
    if (!normalizeSearchText(text).includes(normalizeSearchText(item[field]))) unprovenItems.push(item);
  }

  expect(unprovenItems).toEqual([]);
});

it.each(['mcq', 'fill'])('has four distinct options in every %s item', async (mode) => {
  expect((await readItems(mode)).filter(({ options }) => countDistinctTexts(options) !== 4)).toEqual([]);
});

it.each(['mcq', 'fill'])('has exactly one correct option in every %s item', async (mode) => {
  const countCorrectOptions = (item) =>
    item.options.filter((option) => isCorrectResponse(item, option)).length;

  expect((await readItems(mode)).filter((item) => countCorrectOptions(item) !== 1)).toEqual([]);
});

it.each(['prompt', 'answer'])('repeats no %s within a matching level', async (field) => {
  const levels = await readGameLevels(packReader, 'match');

  expect(levels.filter((items) => countDistinctTexts(items.map((item) => item[field])) !== 10)).toEqual([]);
});

it('can solve every scrambled verse with its words', async () => {
  expect(
    (await readItems('scramble')).filter((item) => !isCorrectResponse(item, item.options.join(' '))),
  ).toEqual([]);
});
