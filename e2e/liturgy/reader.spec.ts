import { expect, test } from '@playwright/test';
import { getButton, openApp } from '../support/app';
import { expectSectionAtTop, getSectionHeading, jumpToSection } from './reader';

test('an interrupted hour resumes at its position after a restart', async ({ page }) => {
  await openApp(page, '/agpeya/prime');
  await jumpToSection(page, 'إنجيل صلاة باكر');

  await page.reload();

  await expectSectionAtTop(page, 'إنجيل صلاة باكر');
});

test('an hour that was prayed to its end starts again at the top', async ({ page }) => {
  await openApp(page, '/agpeya/terce');
  await expect(async () => {
    await page.getByTestId('document').hover();
    await page.mouse.wheel(0, 5000);
    await expect(getSectionHeading(page, 'طلبة تصلى آخر كل ساعة')).toBeAttached({ timeout: 200 });
    expect(await page.evaluate(() => localStorage.getItem('g1/readingPositions/value'))).not.toContain(
      'terce',
    );
  }).toPass({ intervals: [100] });

  await page.reload();

  await expectSectionAtTop(page, 'مقدمة كل ساعة');
});

test('church mode blackens the page and keeps the position', async ({ page }) => {
  await openApp(page, '/agpeya/sext');
  await jumpToSection(page, 'القطع');

  await page.getByRole('switch', { name: 'وضع الكنيسة' }).click();

  await expect(page.locator('[style*="rgb(0, 0, 0), rgb(0, 0, 0)"]')).toBeVisible();
  await expectSectionAtTop(page, 'القطع');
});

test('showing the Coptic keeps the position', async ({ page }) => {
  await openApp(page, '/liturgy/basil?date=2026-10-18');
  await jumpToSection(page, 'أوشية الاجتماعات');

  await page.getByRole('switch', { name: 'قبطي معرّب' }).click();

  await expect(page.getByText(/^كيري[يى] ليسون/).first()).toBeAttached();
  await expectSectionAtTop(page, 'أوشية الاجتماعات');
});

test('the Liturgy renders only the text near the screen', async ({ page }) => {
  await openApp(page, '/liturgy/gregory?date=2026-10-18');
  await jumpToSection(page, 'صلاة القسمة');

  await expect(getSectionHeading(page, 'قانون الإيمان')).toHaveCount(0);
  expect(await page.getByTestId('document').locator('[dir="auto"]').count()).toBeLessThan(80);
});

test('a selected fraction stays in the page after a restart', async ({ page }) => {
  await openApp(page, '/liturgy/basil?date=2026-10-18');
  await jumpToSection(page, 'صلاة القسمة');
  await getButton(page, 'تغيير: قسمة القداس الباسيلي').click();
  await page.getByRole('radio', { name: 'القسمة الوجيزة' }).click();
  await expect(getButton(page, 'تغيير: القسمة الوجيزة')).toBeInViewport();

  await page.reload();

  await expect(page.getByTestId('document').getByText(/^يا الله الذى أنعم علينا/)).toBeInViewport();
  await expectSectionAtTop(page, 'صلاة القسمة');
});

test('the table of contents opens at the current section', async ({ page }) => {
  await openApp(page, '/agpeya/prime');
  await jumpToSection(page, 'تسبحة الملائكة');

  await getButton(page, 'الفهرس').click();

  await expect(page.getByRole('radio', { name: 'تسبحة الملائكة', checked: true })).toBeInViewport();
});

test('the Holy Week book opens at the eve that is prayed this evening', async ({ page }) => {
  await page.clock.setFixedTime('2027-04-27T17:00:00Z');
  await openApp(page, '/holy-week');

  await getButton(page, 'الساعة الأولى').click();

  await expect(page.getByRole('heading', { name: 'ليلة الأربعاء: الساعة الأولى' })).toBeVisible();
});
