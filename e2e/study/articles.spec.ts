import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';

test.beforeEach(({ page }) => setAirplaneMode(page));

test("a verse's commentary names its work and shows the verse's own note before its passage's", async ({
  page,
}) => {
  await openApp(page, '/commentary/43.4.9');

  await expect(page.getByTestId('document').getByRole('heading')).toContainText([
    /تيندل/,
    /^يوحنا ٤.:٩$/,
    /^في سياق يوحنا ٤/,
  ]);
});

test("a verse's commentary leads to its whole chapter", async ({ page }) => {
  await openApp(page, '/commentary/19.117.1');

  await getButton(page, 'تفسير الأصحاح كله').click();

  await expect(getButton(page, 'التالي، مزمور ١١٨')).toBeAttached();
});

test('a hard word is found by its first letters and previews its verse', async ({ page }) => {
  await openApp(page, '/dictionary');

  await page.getByRole('textbox').fill('المَناخ');
  await getButton(page, /^مَنَاخِس/).click();
  await page.getByRole('link', { name: /أعمال/ }).click();

  await expect(getVisibleText(page, /تَرْفُسَ/)).toHaveCount(2);
});

test('a redirect opens its target', async ({ page }) => {
  await openApp(page, '/dictionary?query=مطانيه');

  await getButton(page, 'مطانية، انظر: ميطانية').click();

  await expect(getVisibleText(page, /سجدة إلى الأرض/)).toBeVisible();
});

test('a story is found on its shelf and leads to the next one', async ({ page }) => {
  await openApp(page, '/library');

  await getButton(page, /^قصص الكتاب المقدس/).click();
  await page.getByRole('textbox').fill('طوفان');
  await getButton(page, /^٣\. الطوفان/).click();
  await getButton(page, /^التالي/).click();

  await expect(page.getByRole('heading', { name: '٤. عهد الله مع إبراهيم' })).toBeVisible();
});
