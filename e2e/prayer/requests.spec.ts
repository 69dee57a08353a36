import { expect } from '@playwright/test';
import { getButton, getVisibleText } from '../support/app';
import { createUniqueText, database, insertAccount, insertRequest } from './backend';
import { clickButtons, fillRequest, getField, openAppAs, test } from './pages';

async function openOthersRequest(page) {
  const request = await insertRequest(await insertAccount('مريم'));
  await openAppAs(page, await insertAccount('مينا'), `/request/${request.id}`);
  await expect(getVisibleText(page, 'تظهر هنا كلمات التشجيع')).toBeVisible();
  return request;
}

test('the feed shows a request right after it is posted', async ({ page }) => {
  const title = createUniqueText('طلب');
  await openAppAs(page, await insertAccount('مينا'), '/prayer');
  await expect(getButton(page, /عملية والدتي/)).toBeVisible();
  await getButton(page, 'اطلب صلاة').click();
  await fillRequest(page, title);

  await getButton(page, 'نشر الطلب').click();

  await expect(getButton(page, `${title}، مينا`)).toBeInViewport();
});

test('an anonymous author edits, updates, answers and deletes a request', async ({ page }) => {
  const author = await insertAccount('مينا');
  await insertRequest(author, { anonymous: true });
  await openAppAs(page, author, '/requests/mine');

  await clickButtons(page, /مجهول/, 'إضافة تحديث');
  await getField(page, 'ما الجديد؟').fill('تحسنت الحالة');
  await clickButtons(page, 'نشر التحديث', 'استُجيبت صلاتي', 'خيارات الطلب', 'تعديل');
  await getField(page, 'العنوان').fill('عنوان جديد');
  await getButton(page, 'حفظ').click();

  await expect(page.getByRole('heading', { name: 'عنوان جديد' })).toBeVisible();
  await expect(getVisibleText(page, 'تحسنت الحالة')).toBeVisible();
  await expect(getButton(page, 'إعادة فتح الطلب')).toBeVisible();
  await clickButtons(page, 'خيارات الطلب', 'حذف الطلب', 'نعم، احذف الطلب');
  await expect(getVisibleText(page, 'لم تنشر طلبًا بعد')).toBeVisible();
});

test('another emoji replaces the first reaction', async ({ page }) => {
  const { id } = await openOthersRequest(page);
  const readCounts = async () => (await database.doc(`prayerRequests/${id}`).get()).get('reactionCounts');
  await page.getByRole('checkbox', { name: 'أصلّي' }).click();
  await expect.poll(readCounts).toMatchObject({ '🙏': 1 });

  await page.getByRole('checkbox', { name: 'محبة' }).click();

  await expect.poll(readCounts).toMatchObject({ '🙏': 0, '❤️': 1 });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('محبة، ١');
});

test('a reaction shows at once and rolls back when its write fails', async ({ page }) => {
  await openOthersRequest(page);
  const routes = [];
  await page.route('**/documents:commit*', (route) => routes.push(route));

  await page.getByRole('checkbox', { name: 'أصلّي' }).click();
  await expect(page.getByRole('checkbox', { name: 'أصلّي، ١' })).toBeChecked();

  await expect.poll(() => routes.length).toBe(1);
  await routes[0].abort();
  await expect(page.getByRole('checkbox', { name: 'أصلّي، ٠' })).not.toBeChecked();
});

test('a followed request is marked until its update is opened', async ({ page }) => {
  const { id, title } = await openOthersRequest(page);
  await getButton(page, 'متابعة').click();
  await expect(getButton(page, 'إلغاء المتابعة')).toBeVisible();
  await page.goto('/prayer');
  await page.getByRole('radio', { name: 'أتابعها' }).click();

  await database.doc(`prayerRequests/${id}`).update({ lastUpdateAt: new Date() });
  await getButton(page, /تحديث جديد/).click();
  await expect(getButton(page, 'إلغاء المتابعة')).toBeVisible();
  await getButton(page, 'رجوع').click();

  await expect(getButton(page, `${title}، مريم`)).toBeVisible();
});

test('a block hides the comments of a member until it is lifted', async ({ page }) => {
  const [account, commenter] = [await insertAccount('مينا'), await insertAccount('سامح')];
  const { id } = await insertRequest(account, { comments: [[commenter, 'تعليق مزعج']] });
  await openAppAs(page, account, `/request/${id}`);

  await clickButtons(page, 'خيارات التعليق', 'حظر سامح', 'نعم، احظره');
  await expect(page.getByText('تعليق مزعج')).toHaveCount(0);

  await page.goto('/account/blocked');
  await getButton(page, 'إلغاء الحظر').click();
  await expect(getVisibleText(page, 'لم تحظر أحدًا')).toBeVisible();
});

test('a third report hides a request, and an editor restores it', async ({ page }) => {
  const editor = await insertAccount('مينا');
  await database.doc(`editors/${editor.uid}`).set({});
  const reporters = [await insertAccount('مريم'), await insertAccount('كيرلس')];
  const { id, title } = await insertRequest(await insertAccount('سامح'), { reporters });
  await openAppAs(page, editor, `/request/${id}`);

  await clickButtons(page, 'خيارات الطلب', 'إبلاغ');
  await page.getByRole('radio', { name: 'سبب آخر' }).click();
  await getButton(page, 'إرسال البلاغ').click();
  await expect(getVisibleText(page, 'هذا الطلب غير متاح')).toBeVisible();

  await page.goto('/reports');
  await getButton(page.getByTestId('report-card').filter({ hasText: title }), 'إبقاء المحتوى').click();
  await expect
    .poll(async () => (await database.doc(`prayerRequests/${id}`).get()).get('status'))
    .toBe('open');
});
