import { expect } from '@playwright/test';
import { FIXTURE_BYTES, FIXTURE_PASSPHRASE } from '../fixtures/backupFixture';
import { getButton, getVisibleText, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { pickBackup, unlockBackup } from './backup';

async function openFixture(page, passphrase) {
  await pickBackup(page, FIXTURE_BYTES);
  await unlockBackup(page, passphrase);
}

auditScreens({
  async backupCreation(page) {
    await openApp(page, '/backup');
    await getButton(page, 'إنشاء النسخة وحفظها').click();
    await expect(getVisibleText(page, 'اكتب ٨ أحرف على الأقل')).toBeVisible();
  },
  async onboardingRestore(page) {
    await page.goto('/');
    await getButton(page, 'لديّ نسخة احتياطية').click();
    await openFixture(page, 'عبارة خاطئة');
    await expect(getVisibleText(page, 'تعذّر فك تشفير')).toBeVisible();
  },
  async backupRestoreSheet(page) {
    await openApp(page, '/backup?mode=restore');
    await openFixture(page, FIXTURE_PASSPHRASE);
    await expect(getVisibleText(page, 'نسخة الجمعة ٨ يناير ٢٠٢٧')).toBeVisible();
  },
});
