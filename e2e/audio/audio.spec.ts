import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';
import { downloadChapter, getSeekBar, openPlayer } from './audio';

async function readPositionSec(page) {
  return Number(await getSeekBar(page).getAttribute('aria-valuenow'));
}

test('acceptance 6: a downloaded chapter plays offline, and another needs a download', async ({ page }) => {
  await openApp(page, '/audio?book=43');
  await downloadChapter(page, 'يوحنا ٣');
  await setAirplaneMode(page);
  await page.reload();

  await expect(getButton(page, 'يوحنا ٤، يلزم التنزيل')).toBeVisible();
  await getButton(page, /^يوحنا ٣، على هاتفك/).click();
  await openPlayer(page);

  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(0);
});

test('downloads a book, shows its space and deletes it', async ({ page }) => {
  await openApp(page, '/audio?book=32');
  await getButton(page, 'تنزيل السفر (٥٫٩ ميجابايت)').click();
  await getButton(page, 'التنزيلات').click();
  await expect(getButton(page, 'يونان، على هاتفك ٤ من ٤ (٥٫٩ ميجابايت)')).toBeVisible();

  await getButton(page, 'حذف يونان').click();
  await getButton(page, 'حذف').click();

  await expect(getVisibleText(page, 'لم تنزّل أي أصحاح بعد')).toBeVisible();
});

test('offers Retry when there is not enough storage', async ({ page }) => {
  await openApp(page, '/audio?book=43');
  await page.evaluate(() => Object.assign(navigator.storage, { estimate: async () => ({ quota: 50e6 }) }));
  await getButton(page, 'تنزيل يوحنا ١').click();
  await expect(getButton(page, 'يوحنا ١، المساحة غير كافية')).toBeVisible();

  await page.evaluate(() => delete navigator.storage.estimate);
  await getButton(page, 'إعادة المحاولة: يوحنا ١').click();

  await expect(getButton(page, /^يوحنا ١، على هاتفك/)).toBeVisible();
});

test('starts from the reader, which follows playback into the next chapter', async ({ page }) => {
  await openApp(page, '/bible');
  await getButton(page, 'استمع إلى الأصحاح').click();
  await openPlayer(page);

  await getButton(page, 'تقديم ١٥ ثانية').click({ clickCount: 2 });

  await expect(page.getByRole('heading', { name: 'متى ٢' })).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(getButton(page, /^متى ٢، اختيار السفر/)).toBeVisible();
});

test('continues at the remembered position after a restart', async ({ page }) => {
  await openApp(page, '/audio?book=43');
  await getButton(page, /^يوحنا ٢،/).click();
  await getButton(page, 'إيقاف مؤقت').click();
  await openPlayer(page);
  await getSeekBar(page).click();

  await page.goto('/audio');

  await expect(getButton(page, 'تابع الاستماع، يوحنا ٢، من الدقيقة ٠:١٧')).toBeVisible();
});

test('streams music, and needs a connection for it', async ({ page }) => {
  await openApp(page, '/music');
  await getButton(page, /^عيّنة ثانية/).click();
  await expect(getButton(page, 'إيقاف مؤقت')).toBeVisible();

  await setAirplaneMode(page);

  await expect(getVisibleText(page, 'يلزم الاتصال بالإنترنت').first()).toBeVisible();
});

for (const path of ['/audio', '/music']) {
  test(`${path} says that no recordings are published`, async ({ page }) => {
    await page.route('**/media/catalogs/*', (route) => route.fulfill({ status: 404 }));

    await openApp(page, path);

    await expect(getVisibleText(page, 'لم تُنشر تسجيلات بعد')).toBeVisible();
  });
}
