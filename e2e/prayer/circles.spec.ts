import { expect } from '@playwright/test';
import { getButton, getVisibleText } from '../support/app';
import { insertAccount, insertCircle, insertRequest } from './backend';
import { clickButtons, openAppAs, test } from './pages';

test('an owner removes a member, transfers the circle and leaves nothing of it cached', async ({ page }) => {
  const members = await Promise.all(['مينا', 'مريم', 'سامح'].map(insertAccount));
  const circle = await insertCircle(members);
  const { title } = await insertRequest(members[1], { circle });
  const readQueryCache = () => page.evaluate(() => localStorage.queryCache);
  await openAppAs(page, members[0], '/circles');
  await getButton(page, `${circle.name}، طلبات جديدة`).click();
  await expect.poll(readQueryCache).toContain(title);

  await clickButtons(page, 'الأعضاء', 'خيارات سامح', 'إزالة من المجموعة', 'نعم، أزِل العضو');
  await clickButtons(page, 'خيارات مريم', 'نقل المسؤولية', 'نعم، انقلها', 'رجوع');
  await expect(getVisibleText(page, 'خاصة، عضوان')).toBeVisible();
  await clickButtons(page, 'خيارات المجموعة', 'مغادرة المجموعة', 'نعم، غادر');

  await expect(getVisibleText(page, 'لست في أي مجموعة بعد')).toBeVisible();
  await expect.poll(readQueryCache).not.toContain(title);
});

test('a feed loads its second page at the end of the first', async ({ page }) => {
  const account = await insertAccount('مينا');
  const circle = await insertCircle([account]);
  const requests = await Promise.all(
    Array.from({ length: 53 }, (_, index) => insertRequest(account, { circle, ageHours: index })),
  );
  await openAppAs(page, account, `/circle/${circle.id}`);
  await getVisibleText(page, requests[0].title).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(getVisibleText(page, requests[52].title)).toBeVisible({ timeout: 300 });
  }).toPass();
});
