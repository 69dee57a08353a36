import { expect } from '@playwright/test';
import { openApp } from '../support/app';

export function getMap(page) {
  return page.getByRole('group', { name: /^خريطة/ });
}

export async function waitForBaseMap(page, baseMapId) {
  const image = getMap(page).getByTestId(`base-map-${baseMapId}`).locator('img').last();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(1000);
}

export async function openPlace(page, placeId, baseMapId = 'holy_land') {
  await openApp(page, `/places/${placeId}`);
  await waitForBaseMap(page, baseMapId);
}
