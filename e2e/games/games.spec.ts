import { expect, test } from '@playwright/test';
import { parsePassageId } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { readGameLevels } from '@/repository/games';
import { packReader } from '../../content/tests/builtPacks';
import { getButton, getVisibleText, openApp, seedStorage } from '../support/app';
import { auditScreens } from '../support/screenAudit';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function selectItem(page, mode) {
  const [items] = await readGameLevels(packReader, mode);
  const prompt =
    mode === 'match'
      ? page.getByTestId('match-prompts').getByRole('button', { disabled: false }).last()
      : page.getByTestId('game-prompt');
  if (mode === 'match') await prompt.click();
  const promptText = await prompt.textContent();
  return items.find(
    (item) => (item.prompt || formatReference(parsePassageId(item.passageId))) === promptText,
  );
}

async function answerItem(page, mode, isCorrect = true) {
  const item = await selectItem(page, mode);
  if (mode !== 'scramble') return getButton(page, item.options[isCorrect ? 0 : 1]).click();

  for (const name of item.options)
    await page.getByRole('button', { name, exact: true, disabled: false }).last().click();
  await getButton(page, 'تحقق').click();
}

async function playFirstLevel(page, mode, correctCount) {
  for (let index = 0; index < 10; index++) {
    await answerItem(page, mode, index < correctCount);
    await getButton(page, 'التالي').click();
  }
}

test('acceptance 10: 8 of 10 in the first quiz level unlocks level 2 and earns 8 coins', async ({ page }) => {
  await openApp(page, '/games');
  await getButton(page, /^اختر الإجابة/).click();
  await getButton(page, /^المستوى ١،/).click();

  await playFirstLevel(page, 'mcq', 8);

  await getButton(page, 'رجوع').click();
  await expect(getButton(page, /^المستوى ٢،/)).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(page.getByTestId('coin-balance')).toHaveText('٨ عملات');
});

for (const mode of ['fill', 'match', 'scramble']) {
  test(`plays mode ${mode} to its results`, async ({ page }) => {
    await openApp(page, `/games/${mode}/1`);

    await playFirstLevel(page, mode, 10);

    await expect(page.getByTestId('game-score')).toHaveText('١٠ من ١٠');
  });
}

test('leaves a game in progress only after confirmation', async ({ page }) => {
  await openApp(page, '/games/mcq/1');
  await answerItem(page, 'mcq');

  await getButton(page, 'رجوع').click();
  await getButton(page, 'اترك اللعبة').click();

  await expect(page.getByRole('tab', { name: 'اليوم' })).toBeVisible();
});

test('refuses a link to a locked level', async ({ page }) => {
  await openApp(page, '/games/mcq/2');

  await expect(getVisibleText(page, 'هذا المستوى مغلق')).toBeVisible();
});

auditScreens({
  games: (page) => openApp(page, '/games'),
  gameLevels: (page) => openApp(page, '/games/mcq'),
  async gameFeedback(page) {
    await openApp(page, '/games/fill/1');
    await answerItem(page, 'fill', false);
  },
  async gameMatch(page) {
    await seedStorage(page, { 'gameProgress/match': { bestScores: { 1: 9, 2: 7 } } });
    await openApp(page, '/games/match/3');
  },
  gameScramble: (page) => openApp(page, '/games/scramble/1'),
  async gameResults(page) {
    await openApp(page, '/games/mcq/1');
    await playFirstLevel(page, 'mcq', 8);
  },
});
