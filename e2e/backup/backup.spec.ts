import { expect, test } from '@playwright/test';
import { FIXTURE_BYTES } from '../fixtures/backupFixture';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createBackup, pickBackup, unlockBackup } from './backup';

const PASSPHRASE = 'أبانا الذي في السماوات';

test('acceptance 11: a backup restores after a reinstall, but not with a wrong passphrase', async ({
  page,
  browser,
}) => {
  await openApp(page, '/passage/40.1');
  await page.getByTestId('verse-2').click();
  await getButton(page, 'علامة').click();
  await page.goto('/note/40.1.2');
  await page.getByLabel('ملاحظتك').fill('نسب المسيح');
  await getButton(page, 'حفظ').click();
  await page.goto('/backup');
  const backup = await createBackup(page, { passphrase: PASSPHRASE, hint: 'الصلاة الربانية' });

  const newPhone = await browser.newPage();
  await newPhone.goto('/');
  await getButton(newPhone, 'لديّ نسخة احتياطية').click();
  await pickBackup(newPhone, backup);
  await expect(getVisibleText(newPhone, 'تلميحك: الصلاة الربانية')).toBeVisible();
  await unlockBackup(newPhone, 'عبارة خاطئة');
  await expect(getVisibleText(newPhone, 'تعذّر فك تشفير النسخة الاحتياطية')).toBeVisible();
  await unlockBackup(newPhone, PASSPHRASE);
  await getButton(newPhone, 'استبدال بياناتي').click();

  await newPhone.getByRole('tab', { name: 'الكتاب' }).click();
  await expect(newPhone.getByTestId('verse-2')).toHaveAccessibleName(/عليها علامة/);
  await newPhone.getByTestId('verse-2').click();
  await expect(getVisibleText(newPhone, 'نسب المسيح')).toBeVisible();
  await newPhone.close();
});

test('remembers the hint and never stores the passphrase', async ({ page }) => {
  await openApp(page, '/backup');
  await createBackup(page, { passphrase: PASSPHRASE, hint: 'الصلاة الربانية' });

  await page.reload();

  await expect(page.getByLabel(/^تلميح/)).toHaveValue('الصلاة الربانية');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(PASSPHRASE);
});

test('names the cause when the file is truncated', async ({ page }) => {
  await openApp(page, '/backup?mode=restore');

  await pickBackup(page, FIXTURE_BYTES.subarray(0, 1000));

  await expect(getVisibleText(page, 'ملف النسخة ناقص أو تالف')).toBeVisible();
});
