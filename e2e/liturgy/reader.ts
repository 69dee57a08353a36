import { expect } from '@playwright/test';
import { getButton } from '../support/app';

export function getSectionHeading(page, name) {
  return page.getByTestId('document').getByRole('heading', { name, exact: true });
}

export async function jumpToSection(page, name) {
  await getButton(page, 'الفهرس').click();
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectSectionAtTop(page, name);
}

export async function expectSectionAtTop(page, name) {
  await expect
    .poll(async () => {
      const heading = await getSectionHeading(page, name).boundingBox();
      const list = await page.getByTestId('document').boundingBox();
      return Math.abs(heading.y - list.y);
    })
    .toBeLessThan(24);
}
