import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp } from '../support/app';

const THURSDAY_MORNING = new Date('2027-01-07T09:00+02:00');

function listScheduled(page) {
  return page.evaluate(() => [...window.previewNotifications.scheduledById.values()]);
}

test.beforeEach(({ page }) => page.clock.install({ time: THURSDAY_MORNING }));

test("acceptance 4: the daily verse arrives two minutes later and is Home's verse", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('switch', { name: 'إشعار آية اليوم' }).click();
  await page.getByLabel('موعد الآية').fill('09:02');
  await getButton(page, 'ابدأ').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  const homeVerse = await page.getByTestId('verse-card-text').textContent();
  await expect.poll(() => listScheduled(page)).not.toEqual([]);
  await expect(page.getByTestId('notification')).toHaveCount(0);

  await page.clock.fastForward('02:00');

  await expect(page.getByTestId('notification')).toContainText(homeVerse);
});

test('acceptance 12: a weekly Sunday reminder is scheduled only on Sundays, with the bells', async ({
  page,
}) => {
  await openApp(page, '/reminders');
  await getButton(page, 'تذكير جديد').click();
  await page.getByLabel('الموعد', { exact: true }).fill('07:30');
  await page.getByRole('radio', { name: 'أيام محددة' }).click();
  await page.getByRole('checkbox', { name: 'الأحد' }).click();
  await page.getByRole('radio', { name: 'أجراس الكنيسة' }).click();
  await getButton(page, 'حفظ').click();

  await expect(getVisibleText(page, 'الأحد، التنبيه القادم الأحد ١٠ يناير')).toBeVisible();
  await expect
    .poll(() => listScheduled(page))
    .toMatchObject([{ channel: 'bells', trigger: { type: 'weekly', weekday: 0, time: '07:30' } }]);
});

test("a tap on an hour's notification opens that hour in the Agpeya", async ({ page }) => {
  await openApp(page, '/reminders');
  await page.getByRole('switch', { name: 'صلاة الساعة السادسة' }).click();
  await expect.poll(() => listScheduled(page)).toHaveLength(1);
  await page.clock.fastForward('03:00:00');

  await page.getByTestId('notification').click();

  await expect(page).toHaveURL('/agpeya/sext');
});

test('a row says that notifications are off after a refusal, and recovers once they are allowed', async ({
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('preview/notificationPermission', 'undetermined'));
  await page.goto('/reminders');
  page.once('dialog', (dialog) => dialog.dismiss());
  await getButton(page, 'ابدأ').click();
  await page.getByRole('switch', { name: 'صلاة باكر' }).click();
  // The first link is the screen's banner.
  const rowLink = getButton(page, 'الإشعارات متوقفة، فتح الإعدادات').nth(1);

  page.once('dialog', (dialog) => dialog.accept());
  await rowLink.click();

  await expect(getVisibleText(page, 'كل يوم، التنبيه القادم غدًا')).toBeVisible();
  await expect(getVisibleText(page, 'الإشعارات متوقفة')).toHaveCount(0);
});
