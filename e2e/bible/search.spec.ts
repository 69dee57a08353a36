import { expect, test } from '@playwright/test';
import { normalizeSearchText } from '@/lib/search/normalization';
import { getButton, getVisibleText, openApp } from '../support/app';

async function searchBible(page, query) {
  await openApp(page, '/search');
  await page.getByRole('textbox').fill(query);
}

test('acceptance 2: a search that ignores diacritics marks its hits', async ({ page }) => {
  await searchBible(page, 'محبة');

  await page.getByRole('radio', { name: 'العهد الجديد' }).click();

  await expect(getVisibleText(page, '٩٠ آية')).toBeVisible();
  expect(normalizeSearchText(await page.getByTestId('search-hit').first().textContent())).toContain('محبه');
});

test('loads the second page at the end of the first', async ({ page }) => {
  await searchBible(page, 'محبة');
  await page.getByRole('radio', { name: 'العهد الجديد' }).click();
  await page.mouse.move(200, 600);

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, /^يهوذا/).first()).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('limits a search to one book', async ({ page }) => {
  await searchBible(page, 'الله محبة');
  await page.getByRole('checkbox', { name: 'عبارة مطابقة' }).click();
  await expect(getVisibleText(page, 'آيتان')).toBeVisible();

  await getButton(page, 'كل الأسفار').click();
  await page.getByRole('radio', { name: 'التكوين' }).click();

  await expect(getVisibleText(page, 'لا توجد آيات مطابقة')).toBeVisible();
});

test('returns from a result to the same search', async ({ page }) => {
  await searchBible(page, 'الله محبة');
  await getButton(page, /^يوحنا الأولى ٤.:٨/).click();
  await expect(page.getByTestId('verse-8').getByTestId('marked-verse')).toBeInViewport();

  await getButton(page, 'رجوع').click();

  await expect(page.getByRole('textbox')).toHaveValue('الله محبة');
});

test('opens a typed reference on Enter', async ({ page }) => {
  await searchBible(page, 'يو ٣:١٦');

  await page.getByRole('textbox').press('Enter');

  await expect(page.getByTestId('verse-16').getByTestId('marked-verse')).toBeInViewport();
});

test('says how many chapters John has for «يو 22»', async ({ page }) => {
  await searchBible(page, 'يو 22');

  await expect(getVisibleText(page, 'في يوحنا ٢١ أصحاحًا فقط')).toBeVisible();
});

test('refuses a query of one letter', async ({ page }) => {
  await searchBible(page, 'اَ');

  await expect(getVisibleText(page, 'اكتب حرفين على الأقل')).toBeVisible();
});
