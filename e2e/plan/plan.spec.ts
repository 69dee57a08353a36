import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, seedStorage } from '../support/app';
import { auditScreens } from '../support/screenAudit';

async function openPlanOnDayThree(page, path = '/plan') {
  await page.clock.install({ time: new Date('2027-05-01T00:30:00+03:00') });
  await seedStorage(page, { 'planProgress/value': { startDate: '2027-04-29', doneDays: [2] } });
  await openApp(page, path);
}

test('reading the day from Home extends the streak', async ({ page }) => {
  await openPlanOnDayThree(page, '/');
  await getButton(page, /^الكتاب في سنة:/).click();
  await expect(page.getByRole('heading', { name: 'اليوم ٣' })).toBeVisible();

  await getButton(page, 'أتممت القراءة').click();

  await getButton(page, /أتممت قراءة اليوم/).click();
  await expect(getVisibleText(page, 'أيام متتالية: ٢')).toBeVisible();
});

test('opens the first missed day', async ({ page }) => {
  await openPlanOnDayThree(page);

  await getButton(page, 'عوّض').click();

  await expect(page.getByRole('heading', { name: 'اليوم ١' })).toBeVisible();
});

test('restarts from a new date after confirmation', async ({ page }) => {
  await openPlanOnDayThree(page);

  await getButton(page, 'البدء من جديد').click();
  await page
    .getByRole('dialog')
    .getByLabel(/١٥ مايو/)
    .click();
  await getButton(page, 'امسح تقدمي وابدأ').click();

  await expect(getButton(page, /^اليوم ١ \(١٥ مايو/)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

auditScreens({
  planInvitation: (page) => openApp(page, '/plan'),
  plan: (page) => openPlanOnDayThree(page),
  planDay: (page) => openPlanOnDayThree(page, '/plan/3'),
});
