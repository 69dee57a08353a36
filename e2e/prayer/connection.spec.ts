import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';
import { countRequests, database, insertAccount, insertRequest } from './backend';
import { fillRequest, getField, openAppAs, test } from './pages';
import { recordListeners } from './traffic';

async function openOwnFeed(page) {
  const account = await insertAccount('مينا');
  const request = await insertRequest(account);
  await openAppAs(page, account, '/requests/mine');
  await expect(getVisibleText(page, request.title)).toBeVisible();
  return request;
}

test('a feed subscribes again when the connection returns', async ({ page }) => {
  const { author } = await openOwnFeed(page);
  await setAirplaneMode(page);
  await expect(getVisibleText(page, 'يلزم الاتصال بالإنترنت')).toBeVisible();
  const { title } = await insertRequest(author);

  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, title)).toBeVisible();
});

test('a stored feed shows while the server is unreachable, and Retry reconnects', async ({ page }) => {
  const { id, title, author } = await openOwnFeed(page);
  const readQueryCache = () => page.evaluate(() => localStorage.queryCache);
  await expect.poll(readQueryCache).toContain(id);
  await expect.poll(readQueryCache).toContain('blockedUsers');

  await page.route('**/Listen/channel*', (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, title)).toBeVisible();
  await expect(getVisibleText(page, 'يلزم الاتصال بالإنترنت')).toBeVisible();

  const laterRequest = await insertRequest(author);
  await page.unroute('**/Listen/channel*');
  // The button is already gone if the SDK's own retry came first.
  await getButton(page, 'إعادة المحاولة').evaluateAll((buttons) => buttons[0]?.click());
  await expect(getVisibleText(page, laterRequest.title)).toBeVisible();
});

test('offline writes are refused, keep their text and never land later', async ({ page }) => {
  const { id } = await insertRequest(await insertAccount('مريم'));
  await openAppAs(page, await insertAccount('مينا'), `/request/${id}`);
  await getField(page, 'اكتب كلمة تشجيع').fill('ربنا معك');

  await setAirplaneMode(page);
  await getButton(page, 'إرسال').click();
  await page.getByRole('checkbox', { name: 'أصلّي' }).click();
  await setAirplaneMode(page, false);

  // A queued write would reach the server before this later one.
  await getButton(page, 'متابعة').click();
  await expect(getButton(page, 'إلغاء المتابعة')).toBeVisible();
  expect(await database.doc(`prayerRequests/${id}`).listCollections()).toHaveLength(0);
  await expect(getField(page, 'اكتب كلمة تشجيع')).toHaveValue('ربنا معك');
  await expect(getButton(page, 'إعادة المحاولة').first()).toBeVisible();
});

test('a retry after a lost response and a restart creates one request', async ({ page }) => {
  const account = await insertAccount('مينا');
  await page.route('**/createPrayerRequest', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await openAppAs(page, account, '/requests/new');
  await fillRequest(page, 'طلب واحد');
  await getButton(page, 'نشر الطلب').click();
  await expect(getButton(page, 'إعادة المحاولة')).toBeVisible();
  expect(await countRequests(account)).toBe(1);

  await page.reload();
  await getButton(page, 'نشر الطلب').click();

  await expect(getVisibleText(page, 'نُشر طلبك')).toBeVisible();
  expect(await countRequests(account)).toBe(1);
});

test('a double tap creates one comment', async ({ page }) => {
  const account = await insertAccount('مينا');
  const { id } = await insertRequest(account);
  await openAppAs(page, account, `/request/${id}`);
  await getField(page, 'اكتب كلمة تشجيع').fill('ربنا معك');

  await getButton(page, 'إرسال').evaluate((button) => [button.click(), button.click()]);

  await expect(getField(page, 'اكتب كلمة تشجيع')).toHaveValue('');
  expect((await database.collection(`prayerRequests/${id}/comments`).get()).size).toBe(1);
});

test('only the screen on top has listeners', async ({ page }) => {
  const countListeners = recordListeners(page);
  await openApp(page, '/prayer');

  await getButton(page, /عملية والدتي/).click();
  await expect.poll(() => [countListeners('isPublic'), countListeners('seed-surgery')]).toEqual([0, 3]);

  await getButton(page, 'رجوع').click();
  await expect.poll(() => [countListeners('isPublic'), countListeners('seed-surgery')]).toEqual([1, 0]);
});
