import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';
import { swipeElement } from '../support/gestures';

function getChapterPicker(page) {
  return getButton(page, /اختيار السفر/);
}

test('acceptance 1: a fresh install in airplane mode shows John 3 with diacritics and numbers', async ({
  page,
}) => {
  await setAirplaneMode(page);
  await page.goto('/');
  await getButton(page, 'ابدأ').click();
  await page.getByRole('tab', { name: 'الكتاب' }).click();

  await getChapterPicker(page).click();
  await page.getByRole('radio', { name: 'يوحنا', exact: true }).click();
  await page.getByRole('radio', { name: 'الأصحاح ٣', exact: true }).click();

  await expect(page.getByTestId('verse-1')).toHaveText(/^١\s+كَانَ إِنْسَانٌ/);
});

test('hides diacritics and verse numbers when they are switched off', async ({ page }) => {
  await openApp(page, '/passage/43.3');

  await getButton(page, 'إعدادات الخط').click();
  await page.getByRole('switch', { name: 'إظهار التشكيل' }).click();
  await page.getByRole('switch', { name: 'إظهار أرقام الآيات' }).click();

  await expect(page.getByTestId('verse-1')).toHaveText(/^كان إنسان من الفريسيين/);
});

for (const [description, passageId, distanceX, expectedChapter] of [
  ['crosses from Malachi 4 to 1 Maccabees 1', '39.4', 150, 'المكابيين الأول ١'],
  ['crosses from 2 Maccabees 15 to Matthew 1', '71.15', 150, 'متى ١'],
  ['returns from Exodus 1 to Genesis 50', '2.1', -150, 'التكوين ٥٠'],
  ['stops at Genesis 1', '1.1', -150, 'التكوين ١'],
  ['stops at Revelation 22', '66.22', 150, /رؤيا.* ٢٢/],
]) {
  test(`a swipe ${description}`, async ({ page }) => {
    await openApp(page, `/passage/${passageId}`);

    await swipeElement(page.getByTestId('chapter-pager'), distanceX);

    await expect(getChapterPicker(page)).toHaveText(expectedChapter);
  });
}

test('reopens at the last verse read', async ({ page }) => {
  await openApp(page, '/bible');
  await getButton(page, 'الأصحاح التالي').click();
  await page.getByTestId('verse-6').evaluate((element) => element.scrollIntoView());
  await page.getByRole('tab', { name: 'اليوم' }).click();
  await expect(getButton(page, /تابع القراءة، متى ٢.:٦/)).toBeVisible();

  await page.reload();
  await getButton(page, /تابع القراءة/).click();

  await expect(page.getByTestId('verse-6')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByTestId('verse-4')).not.toBeInViewport();
});

test('a jump scrolls to its verse and marks it', async ({ page }) => {
  await openApp(page, '/passage/19.119.150');

  await expect(page.getByTestId('verse-150').getByTestId('marked-verse')).toBeInViewport({ ratio: 0.9 });
});

test('opening a chapter reads one book file', async ({ page }) => {
  const bookPaths = [];
  page.on('request', (request) => bookPaths.push(...(request.url().match(/bible\/\w+\.pack/) ?? [])));

  await openApp(page, '/bible');
  await expect(page.getByTestId('verse-1')).toBeVisible();

  expect(bookPaths).toEqual(['bible/book_40_0.pack']);
});

test('says so when the Bible pack is missing', async ({ page }) => {
  await page.route('**/packs/manifest.json', (route) => route.fulfill({ json: { packs: {} } }));

  await openApp(page, '/settings/appearance');

  await expect(getVisibleText(page, 'هذا المحتوى غير موجود في نسختك')).toBeVisible();
});

test('a reference reads right to left as book, chapter, first verse, last verse', async ({ page }) => {
  await openApp(page, '/note/43.3.16-18');

  const positions = await page.getByRole('heading', { name: /يوحنا/ }).evaluate(({ firstChild }) =>
    ['يوحنا', '٣', '١٦', '١٨'].map((part) => {
      const range = new Range();
      range.setStart(firstChild, firstChild.data.indexOf(part));
      range.setEnd(firstChild, firstChild.data.indexOf(part) + part.length);
      return range.getBoundingClientRect().x;
    }),
  );

  expect(positions).toEqual(positions.toSorted((first, second) => second - first));
});
