import { expect } from '@playwright/test';
import { SEED_ACCOUNTS } from '../../dev/backend/seed/accounts';
import { getVisibleText, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { database, insertAccount } from './backend';
import { clickButtons, openAppAs } from './pages';

const { mina, editor } = SEED_ACCOUNTS;

/** Opens `path`, taps `buttonNames` in order, and waits for `text`. */
function createOpener(path, text, buttonNames = [], account = mina) {
  return async (page) => {
    await openAppAs(page, account, path);
    await clickButtons(page, ...buttonNames);
    await expect(getVisibleText(page, text).first()).toBeVisible();
  };
}

// My requests has the layout of `prayerFeed`, and each edit form has that of the form that creates.
auditScreens({
  guestPrompt: (page) => openApp(page, '/account'),
  signIn: (page) => openApp(page, '/sign-in'),
  account: createOpener('/account', 'مراجعة البلاغات', [], editor),
  accountDeletion: createOpener('/account', 'نعم، احذف حسابي', ['حذف الحساب']),
  accountName: createOpener('/account/name', 'الاسم الظاهر'),
  async blockedUsers(page) {
    const account = await insertAccount('مينا');
    await database.doc(`users/${account.uid}/blockedUsers/other`).set({ displayName: 'سامح عبد المسيح' });
    await createOpener('/account/blocked', 'إلغاء الحظر', [], account)(page);
  },
  prayerFeed: createOpener('/prayer', 'عملية والدتي'),
  composeRequest: createOpener('/requests/new', 'املأ هذا الحقل', ['نشر الطلب']),
  audienceSheet: createOpener('/requests/new', 'عائلتنا', [/مكان النشر/]),
  request: createOpener('/request/seed-home', 'صلواتكم تسندني'),
  ownRequest: createOpener('/request/seed-job', 'قُبلت في الوظيفة'),
  requestUpdate: createOpener('/request/seed-job/update', 'ما الجديد؟'),
  requestOptions: createOpener('/request/seed-surgery', 'حظر مريم', ['خيارات الطلب']),
  reportSheet: createOpener('/request/seed-surgery', 'سبب آخر', ['خيارات الطلب', 'إبلاغ']),
  reportQueue: createOpener('/reports', 'عروض على الهواتف', [], editor),
  joinedCircles: createOpener('/circles', 'عائلتنا'),
  async discoverCircles(page) {
    await openApp(page, '/circles');
    await expect(getVisibleText(page, 'اجتماع الشباب')).toBeVisible();
  },
  createCircle: (page) => openApp(page, '/circles/new'),
  joinCircle: (page) => openApp(page, '/circles/join?code=FAM234'),
  circle: createOpener('/circle/seed-family', 'FAM234'),
  circleOptions: createOpener('/circle/seed-family', 'حذف المجموعة', ['خيارات المجموعة']),
  memberOptions: createOpener('/circle/seed-family/members', 'نقل المسؤولية', ['خيارات مريم']),
  inbox: createOpener('/inbox', 'مبارك العمل الجديد'),
  messageSheet: createOpener('/inbox', 'مشاركة', [/خمس دقائق هدوء/]),
});
