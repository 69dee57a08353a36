import { expect, test } from '@playwright/test';
import { getButton, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';

test("a launch to Home reads less than 1 MB of packs, with the widgets' data", async ({ page }) => {
  let byteCount = 0;
  page.on('response', (response) => {
    if (response.url().endsWith('.pack')) byteCount += Number(response.headers()['content-length']);
  });

  const widgetDataResponse = page.waitForResponse('**/daily_verses.pack');
  await openApp(page, '/');
  await widgetDataResponse;
  await page.waitForTimeout(1000);

  expect(byteCount).toBeLessThan(1_000_000);
});

test('copies the verse of the day with its reference', async ({ page }) => {
  await openApp(page, '/');
  const verseText = await page.getByTestId('verse-card-text').textContent();

  await getButton(page, 'نسخ').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${verseText}\n\u200F(`);
});

auditScreens({
  home: (page) => openApp(page, '/'),
  church: (page) => openApp(page, '/church'),
  more: (page) => openApp(page, '/more'),
  settings: (page) => openApp(page, '/settings'),
  appearance: (page) => openApp(page, '/settings/appearance'),
  privacy: (page) => openApp(page, '/privacy'),
  about: (page) => openApp(page, '/about'),
});
