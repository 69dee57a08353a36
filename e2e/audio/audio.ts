import { expect } from '@playwright/test';
import { getButton } from '../support/app';

export async function downloadChapter(page, reference) {
  await getButton(page, `تنزيل ${reference}`).click();
  await expect(getButton(page, `حذف ${reference}`)).toBeVisible();
}

export function getSeekBar(page) {
  return page.getByRole('slider', { name: 'موضع التشغيل' });
}

export async function openPlayer(page) {
  await getButton(page, /فتح المشغّل/).click();
  await expect(getSeekBar(page)).toBeVisible();
}
