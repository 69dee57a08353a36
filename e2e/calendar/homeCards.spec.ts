import { expect, test } from '@playwright/test';
import { getButton, getVisibleText } from '../support/app';
import { openAppAt } from './clock';

for (const [timezoneId, instant] of [
  ['Africa/Cairo', '2027-01-05T00:30:00+02:00'],
  ['America/Los_Angeles', '2027-01-05T23:30:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('Home takes the Coptic date from the local day', async ({ page }) => {
      await openAppAt(page, instant, '/');

      await expect(getVisibleText(page, '٢٧ كيهك ١٧٤٣')).toBeVisible();
    });
  });
}

test('Home moves to the new day when it stays open past midnight', async ({ page }) => {
  await openAppAt(page, '2027-01-05T23:58:00+02:00', '/');
  await expect(getButton(page, 'العيد القادم، عيد الميلاد المجيد، بعد يومين')).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(getVisibleText(page, '٢٨ كيهك ١٧٤٣')).toBeVisible();
  await expect(getButton(page, 'العيد القادم، عيد الميلاد المجيد، غدًا')).toBeVisible();
});

test("Home opens today's readings in one tap", async ({ page }) => {
  await openAppAt(page, '2027-01-07T09:00:00+02:00', '/');

  await getButton(page, 'قراءات اليوم').click();

  await expect(page.getByRole('heading', { name: 'البولس' })).toBeVisible();
});
