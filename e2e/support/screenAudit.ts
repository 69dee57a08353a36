import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { findClippedTexts, findControlsWithoutArabicLabel, scaleText } from './pageScripts';

const LAYOUT_DELAY_MS = 400;

/**
 * Declares one test for each screen. `screens` maps a name to a function that opens the screen and waits for
 * its content. With `SCREENSHOT_DIRECTORY` set, each state is also saved there as an image.
 */
export function auditScreens(screens) {
  for (const [name, openScreen] of Object.entries(screens)) {
    test(`screen ${name} is accessible and fits a small phone with large text`, async ({ page }) => {
      const pageErrors = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.setViewportSize({ width: 430, height: 900 });
      await openScreen(page);
      await expect(page.getByRole('progressbar', { name: 'جارٍ التحميل' })).toHaveCount(0);
      await checkLayout(page, `${name}-1-light`);
      await checkAccessibility(page);

      await page.emulateMedia({ colorScheme: 'dark' });
      await page.setViewportSize({ width: 320, height: 700 });
      await checkLayout(page, `${name}-2-dark`);

      await page.evaluate(scaleText, 2);
      await checkLayout(page, `${name}-3-large-text`);
      expect(pageErrors).toEqual([]);
    });
  }
}

async function checkLayout(page, stateName) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await page.screenshot({ path: `${directory}/${stateName}.png` });
  expect.soft(await page.evaluate(findClippedTexts), `clipped text in ${stateName}`).toEqual([]);
}

async function checkAccessibility(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect.soft(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
  expect.soft(await page.evaluate(findControlsWithoutArabicLabel)).toEqual([]);
}
