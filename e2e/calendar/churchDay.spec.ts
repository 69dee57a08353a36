import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, setAirplaneMode } from '../support/app';
import { openAppAt } from './clock';

test('acceptance 5: the calendar shows 1 Thout 1742 on 11 September 2025', async ({ page }) => {
  await openAppAt(page, '2025-09-11T09:00:00+03:00', '/calendar');

  await expect(getVisibleText(page, '١ توت ١٧٤٢')).toBeVisible();
  await expect(getButton(page, 'الخميس ١١ سبتمبر ٢٠٢٥، ١ توت ١٧٤٢، عيد النيروز')).toBeVisible();
});

test('the calendar jumps to a month of another year and back to today', async ({ page }) => {
  await openAppAt(page, '2025-09-11T09:00:00+03:00', '/calendar');

  await getButton(page, 'اذهب إلى تاريخ').click();
  await getButton(page, 'السنة التالية').click();
  await page.getByRole('radio', { name: 'أبريل' }).click();
  await expect(getButton(page, /^الأحد ١٢ أبريل ٢٠٢٦.*عيد القيامة/)).toBeVisible();

  await getButton(page, 'العودة إلى اليوم').click();
  await expect(getButton(page, /^الخميس ١١ سبتمبر ٢٠٢٥/)).toBeVisible();
});

test('a swipe to the right shows the next month', async ({ page }) => {
  await openAppAt(page, '2025-09-11T09:00:00+03:00', '/calendar');

  await getButton(page, /^الجمعة ١٩ سبتمبر/).dragTo(getButton(page, /^الاثنين ١٥ سبتمبر/), { steps: 10 });

  await expect(getButton(page, /^اختر الشهر والسنة، أكتوبر ٢٠٢٥/)).toBeVisible();
});

test('a day of the grid opens the text of its readings offline', async ({ page }) => {
  await setAirplaneMode(page);
  await openAppAt(page, '2026-03-01T09:00:00+02:00', '/calendar');

  await getButton(page, /^الأربعاء ٤ مارس/).click();
  await getButton(page, /^باكر/).click();

  await expect(page.getByRole('heading', { name: 'النبوة من الخروج' })).toBeVisible();
  await expect(page.getByTestId('document')).toContainText('مِدْيَانَ');
});

test("the evening offers the next day's Vespers", async ({ page }) => {
  await openAppAt(page, '2027-01-09T19:00:00+02:00', '/readings');

  await getButton(page, 'اقرأها').click();

  await expect(getVisibleText(page, 'الأحد ١٠ يناير ٢٠٢٧')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'عشية' })).toBeChecked();
});

test('a search of the Synaxarium opens a life', async ({ page }) => {
  await openAppAt(page, '2027-01-09T09:00:00+02:00', '/synaxarium');

  await page.getByRole('textbox').fill('يوحنا القصير');
  await getButton(page, 'نياحة القديس يوحنا القصير، ٢٠ بابه').click();

  await expect(page.getByTestId('document')).toContainText('تنيح القديس العظيم أنبا يحنس القصير');
});

test('a link to a day that does not exist shows the not-found screen', async ({ page }) => {
  await openAppAt(page, '2027-01-09T09:00:00+02:00', '/calendar/2027-02-30');

  await expect(getVisibleText(page, 'لم نجد ما تبحث عنه')).toBeVisible();
});
