import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createUniqueText, database, insertAccount, insertCircle } from './backend';
import { clickButtons, fillRequest, getField, openAppAs, signInByMail, test } from './pages';
import { recordFirestorePayloads } from './traffic';

test('acceptance 7: another member sees an anonymous request without its author', async ({
  page,
  createDevice,
}) => {
  const [author, reader] = [await insertAccount('AuthorName'), await insertAccount('مريم')];
  const title = createUniqueText('سلام بيتنا');
  const readerPage = await createDevice();
  const readPayloads = await recordFirestorePayloads(readerPage);

  await openApp(page, '/requests/new');
  await fillRequest(page, title);
  await page.getByRole('switch', { name: 'انشر دون اسمي' }).click();
  await getButton(page, 'نشر الطلب').click();
  await signInByMail(page, author.email);
  await openAppAs(readerPage, reader, '/prayer');
  await getButton(page, 'نشر الطلب').click();

  await expect(getButton(readerPage, `${title}، مجهول`)).toBeInViewport();
  await getButton(readerPage, `${title}، مجهول`).click();
  await expect(getVisibleText(readerPage, 'تظهر هنا كلمات التشجيع')).toBeVisible();
  const payloads = await readPayloads();
  expect(payloads).toContain(title.slice(-8));
  expect(payloads).not.toContain(author.uid);
  expect(payloads).not.toContain(author.displayName);
});

test('acceptance 8: an invite code admits a member until the owner regenerates it', async ({
  page,
  createDevice,
}) => {
  test.slow();
  await openAppAs(page, await insertAccount('مينا'), '/circles/new');
  await getField(page, 'اسم المجموعة').fill('أسرة مارمرقس');
  await getButton(page, 'إنشاء المجموعة').click();
  const inviteCode = await page.getByTestId('invite-code').innerText();
  const invitePath = `/circles/join?code=${inviteCode}`;

  const memberPage = await createDevice();
  await openApp(memberPage, invitePath);
  await getButton(memberPage, 'انضمام').click();
  await signInByMail(memberPage, (await insertAccount('مريم')).email);
  await getButton(memberPage, 'انضمام').click();
  await expect(getVisibleText(memberPage, 'خاصة، عضوان')).toBeVisible();

  await clickButtons(page, 'تغيير الرمز', 'نعم، غيّر الرمز');
  await expect(page.getByTestId('invite-code')).not.toHaveText(inviteCode);
  const latePage = await createDevice();
  await openAppAs(latePage, await insertAccount('سامح'), invitePath);
  await getButton(latePage, 'انضمام').click();
  await expect(getVisibleText(latePage, 'هذا الرمز غير صحيح أو تغيّر')).toBeVisible();
});

test('acceptance 9: a member joins a public circle from Discover without a code', async ({ page }) => {
  const circle = await insertCircle([await insertAccount('مينا')], 'public');
  const account = await insertAccount('مريم');
  await openApp(page, '/circles');
  const card = page.getByTestId('circle-card').filter({ hasText: circle.name });
  await getButton(card, 'انضمام').click();
  await signInByMail(page, account.email);

  await getButton(card, 'انضمام').click();

  await expect(card).toContainText('أنت عضو');
  expect((await database.doc(`circles/${circle.id}/members/${account.uid}`).get()).exists).toBe(true);
});
