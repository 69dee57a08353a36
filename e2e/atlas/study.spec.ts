import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, setAirplaneMode } from '../support/app';
import { getMap, openPlace, waitForBaseMap } from './map';

async function openStudyTool(page, name) {
  await getButton(page, /^٥، /).click();
  await getButton(page.getByRole('dialog'), name).click();
}

function goBack(page) {
  return getButton(page, 'رجوع').click();
}

function findOverlappingLabels(elements) {
  const boxes = elements.map((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  });
  const overlaps = (first, second) =>
    first !== second &&
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  return elements
    .filter((_, index) => boxes.some((box) => overlaps(box, boxes[index])))
    .map((element) => element.textContent);
}

test('goes offline from John 4:5 to its commentary, a cross-reference, Jacob, Sychar and back', async ({
  page,
}) => {
  await setAirplaneMode(page);
  await openApp(page, '/passage/43.4.5');

  await openStudyTool(page, 'التفسير');
  await expect(getVisibleText(page, /سوخار|سُوخَار/).first()).toBeVisible();
  await expect(page).toHaveURL(/commentary\/43\.4\.5$/);
  await goBack(page);

  await openStudyTool(page, 'الشواهد');
  await getButton(page, /^يشوع ٢٤/).click();
  await expect(getButton(page, /^٣٢، /).getByTestId('marked-verse')).toBeInViewport();
  await goBack(page);
  await expect(page).toHaveURL(/cross-references/);
  await goBack(page);

  await openStudyTool(page, 'أشخاص وأماكن');
  await getButton(page, /^يعقوب، أبو الآباء/).click();
  await expect(getButton(page, 'إسحاق')).toBeVisible();
  await goBack(page);

  await getButton(page, /^سوخار/).click();
  await waitForBaseMap(page, 'holy_land');
  await expect(page.getByTestId('map-pin')).toHaveText('سوخار');
  await expect(getButton(getMap(page), 'أورشليم')).toBeInViewport();
  await goBack(page);
  await expect(page).toHaveURL(/people-and-places/);
  await goBack(page);

  await expect(page).toHaveURL(/passage\/43\.4\.5$/);
  await expect(getButton(page, /^٥، /).getByTestId('marked-verse')).toBeInViewport();
});

test('a reference in a description previews its text and opens the reader', async ({ page }) => {
  await openApp(page, '/people/Israel', { showsDiacritics: false });

  await page
    .getByRole('link', { name: /^التكوين ٣٢/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('لا يدعى اسمك في ما بعد يعقوب');
  await getButton(page, 'افتح في الكتاب').click();

  await expect(page).toHaveURL(/passage\/1\.32\.28$/);
});

test('map labels stay apart at each zoom level', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPlace(page, 'Bethlehem');
  const labels = page.getByTestId(/^map-(label|pin)$/);

  for (const buttonName of ['تكبير', 'تصغير', 'تصغير', 'تصغير', 'تصغير', 'تصغير']) {
    await getButton(page, buttonName).click();
    await expect.poll(() => labels.evaluateAll(findOverlappingLabels)).toEqual([]);
    expect(await labels.count()).toBeGreaterThan(5);
  }
  await expect(getButton(getMap(page), 'مصر')).toBeInViewport();
});

test('dragging moves the map with the pointer', async ({ page }) => {
  await openPlace(page, 'Sychar');
  const pin = page.getByTestId('map-pin');
  const { x, y } = await pin.boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 60);
});
