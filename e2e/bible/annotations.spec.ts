import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, seedStorage } from '../support/app';
import { longPressElement } from '../support/gestures';

async function openHighlightList(page) {
  const createdAt = '2027-01-07T08:00:00.000Z';
  const highlights = [
    { id: 'a', ref: '43.3.16', color: 'yellow', createdAt },
    { id: 'b', ref: '43.3.1', color: 'blue', createdAt },
  ];
  await seedStorage(page, { 'annotations/43.3': { bookmarks: [], highlights, notes: [] } });
  await openApp(page, '/annotations');
  await page.getByRole('radio', { name: 'التظليل' }).click();
  return getButton(page, /^يوحنا/);
}

test('acceptance 3: a note and a yellow highlight survive a restart', async ({ page }) => {
  await openApp(page, '/passage/43.3');
  await longPressElement(page.getByTestId('verse-3'));
  await page.getByRole('checkbox', { name: 'تظليل أصفر' }).click();
  await getButton(page, 'ملاحظة').click();
  await page.getByLabel('ملاحظتك').fill('الولادة من فوق');
  await getButton(page, 'حفظ').click();

  await page.goto('/passage/43.3');

  await expect(page.getByTestId('verse-3')).toHaveAccessibleName(/تظليل أصفر/);
  await longPressElement(page.getByTestId('verse-3'));
  await expect(getVisibleText(page, 'الولادة من فوق')).toBeVisible();
});

test('keeps an unsaved note as a draft', async ({ page }) => {
  await openApp(page, '/note/43.3.16');
  await page.getByLabel('ملاحظتك').fill('لم أكمل بعد');

  await page.reload();

  await expect(page.getByLabel('ملاحظتك')).toHaveValue('لم أكمل بعد');
});

test('opens a copied range of verses when it is pasted into search', async ({ page }) => {
  await openApp(page, '/passage/43.3.16');
  await longPressElement(page.getByTestId('verse-16'));
  await getButton(page, 'ضم الآية التالية').click();
  await getButton(page, 'ضم الآية التالية').click();
  await getButton(page, 'نسخ').click();
  await getButton(page, 'البحث في الكتاب').click();

  await page.getByRole('textbox').press('Control+V');

  await expect(getButton(page, /^افتح يوحنا ٣.:١٦.-١٨$/)).toBeVisible();
});

test('shares a verse as an image', async ({ page }) => {
  await openApp(page, '/verse-image/43.3.16');
  const download = page.waitForEvent('download');

  await getButton(page, 'مشاركة الصورة').click();

  expect((await download).url()).toMatch(/^data:image\/png/);
});

test('filters highlights by colour', async ({ page }) => {
  const cards = await openHighlightList(page);

  await page.getByRole('checkbox', { name: 'تظليل أزرق' }).click();

  await expect(cards).toHaveText([/نِيقُودِيمُوسُ/]);
});

test('searches annotations by the text of their verses', async ({ page }) => {
  const cards = await openHighlightList(page);

  await page.getByRole('textbox').fill('نيقوديموس');

  await expect(cards).toHaveText([/نِيقُودِيمُوسُ/]);
});

test('restores a deleted annotation on Undo', async ({ page }) => {
  const cards = await openHighlightList(page);
  await getButton(page, /^حذف/).first().click();
  await expect(cards).toHaveCount(1);

  await getButton(page, 'تراجع').click();

  await expect(cards).toHaveCount(2);
});
