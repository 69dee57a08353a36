import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp } from '../support/app';
import { database, insertAccount, insertCircle, insertRequest } from './backend';
import { clickButtons, getField, openAppAs, signInByMail, test } from './pages';

function readQueryCache(page) {
  return page.evaluate(() => localStorage.getItem('queryCache'));
}

test('a new account sees neither the feed nor the draft of the last one', async ({ page }) => {
  const account = await insertAccount('مينا');
  const { title } = await insertRequest(account, { circle: await insertCircle([account]) });
  await openAppAs(page, account, '/prayer');
  await page.getByRole('radio', { name: 'مجموعاتي' }).click();
  await expect.poll(() => readQueryCache(page)).toContain(title);
  await getButton(page, 'اطلب صلاة').click();
  await getField(page, 'العنوان').fill('مسودة خاصة');

  await page.goto('/account');
  await getButton(page, 'تسجيل الخروج').click();
  await page.getByRole('tab', { name: 'الصلاة' }).click();
  await page.getByRole('radio', { name: 'مجموعاتي' }).click();
  await getButton(page, 'تسجيل الدخول').click();
  await signInByMail(page, `${randomUUID()}@mangaleya.test`);
  await getField(page, 'الاسم الظاهر').fill('مريم');
  await getButton(page, 'حفظ').click();

  await expect(getVisibleText(page, 'لا توجد طلبات في مجموعاتك')).toBeVisible();
  expect(await readQueryCache(page)).not.toContain(account.uid);
  await getButton(page, 'اطلب صلاة').click();
  await expect(getField(page, 'العنوان')).toHaveValue('');
  await page.goto('/account');
  await expect(getVisibleText(page, 'مريم')).toBeVisible();
});

test('a comment typed as a guest survives sign-in and a restart', async ({ page }) => {
  await openApp(page, '/request/seed-exams');
  await getField(page, 'اكتب كلمة تشجيع').fill('ربنا معك');
  await getButton(page, 'إرسال').click();

  await signInByMail(page, (await insertAccount('مينا')).email);
  await page.reload();

  await expect(getField(page, 'اكتب كلمة تشجيع')).toHaveValue('ربنا معك');
});

test('deleting the account returns to the tabs as a guest', async ({ page }) => {
  const account = await insertAccount('مينا');
  await openAppAs(page, account, '/account');

  await clickButtons(page, 'حذف الحساب', 'نعم، احذف حسابي');

  await page.getByRole('tab', { name: 'الصلاة' }).click();
  await getButton(page, 'اطلب صلاة').click();
  await expect(getButton(page, 'المتابعة بالبريد الإلكتروني')).toBeVisible();
  expect((await database.doc(`users/${account.uid}`).get()).exists).toBe(false);
});
