import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';

test('a saved message opens offline after a restart', async ({ page }) => {
  await openApp(page, '/inbox');
  await getButton(page, 'خمس دقائق هدوء، جديدة').click();
  await getButton(page.getByRole('dialog'), 'حفظ الرسالة').click();

  await setAirplaneMode(page);
  await page.reload();
  await page.getByRole('radio', { name: 'المحفوظة' }).click();

  await expect(getButton(page, 'خمس دقائق هدوء')).toBeVisible();
  await expect(getVisibleText(page, 'أهلًا بك في منجلية')).toHaveCount(0);
});

test('Home shows the feast news of the coming week', async ({ page }) => {
  await openApp(page, '/');

  await expect(getVisibleText(page, 'سهرة تسبحة')).toBeVisible();
});
