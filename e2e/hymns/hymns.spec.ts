import { expect, test } from '@playwright/test';
import { getButton, openApp, setAirplaneMode } from '../support/app';
import { auditScreens } from '../support/screenAudit';

async function searchHymns(page, query) {
  await openApp(page, '/hymns');
  await page.getByRole('textbox').fill(query);
  await expect(page.getByTestId('search-hit').first()).toBeVisible();
}

async function openHymn(page, query) {
  await searchHymns(page, query);
  await page.getByTestId('hymn-row').first().click();
  await expect(page.getByTestId('document')).toBeVisible();
}

test('keeps a favourite hymn after a restart, offline', async ({ page }) => {
  await setAirplaneMode(page);
  await openHymn(page, 'واحبيبي');
  await getButton(page, 'إضافة إلى المفضلة').click();

  await page.goto('/hymns');
  await page.getByRole('checkbox', { name: 'المفضلة' }).click();

  await expect(page.getByTestId('hymn-row')).toHaveText([/^وا حبيبي/]);
});

auditScreens({
  hymns: (page) => openApp(page, '/hymns'),
  hymnSearch: (page) => searchHymns(page, 'يسوع جانا'),
  hymn: (page) => openHymn(page, 'يسوع جانا وعزانا'),
});
