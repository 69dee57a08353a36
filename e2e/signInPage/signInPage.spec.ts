import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { SIGN_IN_FUNCTION_NAME, SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';
import { readMails } from '../../dev/backend/mailbox';
import { getFunctionUrl } from '../../dev/backend/project';
import { E2E_ADDRESS } from '../../dev/environment';

const query = new URLSearchParams({
  redirect_uri: SIGN_IN_REDIRECT_URI,
  state: 'state',
  code_challenge: 'c'.repeat(43),
  code_challenge_method: 'S256',
});

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(({ page }) => page.goto(`${getFunctionUrl(E2E_ADDRESS, SIGN_IN_FUNCTION_NAME)}?${query}`));

async function requestCode(page: Page) {
  const email = `${randomUUID()}@mangaleya.test`;
  await page.getByLabel('البريد الإلكتروني').fill(email);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  await expect(page.getByLabel('رمز الدخول')).toBeVisible();
  return email;
}

async function auditPage(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`both steps are accessible and fit a small phone in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await auditPage(page);
    await requestCode(page);
    await auditPage(page);
  });
}

test('mails a new code on request', async ({ page }) => {
  const email = await requestCode(page);
  await page.getByRole('button', { name: 'أرسل رمزًا جديدًا' }).click();

  await expect.poll(() => readMails(E2E_ADDRESS, email)).toHaveLength(2);
});

test('goes back to correct the address', async ({ page }) => {
  await requestCode(page);
  await page.getByRole('link', { name: 'غيّر البريد' }).click();

  await expect(page.getByLabel('البريد الإلكتروني')).toBeEditable();
});
