import { test as baseTest, expect } from '@playwright/test';
import { readSignInCode } from '../../dev/backend/mailbox';
import { E2E_ADDRESS } from '../../dev/environment';
import { getButton, openApp, seedStorage } from '../support/app';
import { createAuthRow } from './backend';

/** `createDevice` returns a page with its own storage, for a second or third person. */
export const test = baseTest.extend({
  async createDevice({ browser }, provide) {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Starts on the Sign-in screen, and goes through the hosted page with the mailed code. */
export async function signInByMail(page, email) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'المتابعة بالبريد الإلكتروني').click();
  const popup = await popupPromise;
  await popup.getByLabel('البريد الإلكتروني').fill(email);
  await getButton(popup, 'أرسل الرمز').click();
  await expect(popup.getByLabel('رمز الدخول')).toBeVisible();
  await popup.getByLabel('رمز الدخول').fill(await readSignInCode(E2E_ADDRESS, email));
  await getButton(popup, 'دخول').click();
  await expect(page.getByRole('heading', { name: 'تسجيل الدخول' })).toHaveCount(0);
}

/** Opens a deep link on a device where `account` signed in earlier. */
export async function openAppAs(page, account, path) {
  await seedStorage(page, { 'session/value': { uid: account.uid } });
  await page.addInitScript(
    ([key, value]) => {
      if (localStorage.getItem('seeded/auth')) return;
      localStorage.setItem('seeded/auth', 'true');
      localStorage.setItem(key, value);
    },
    await createAuthRow(account),
  );
  await openApp(page, path);
}

export async function fillRequest(page, title) {
  await getField(page, 'العنوان').fill(title);
  await getField(page, 'نص الطلب').fill('اذكروني في صلواتكم');
}

export async function clickButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}
