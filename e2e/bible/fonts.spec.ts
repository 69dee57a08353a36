import { expect, test } from '@playwright/test';
import { readPassageText } from '@/repository/verses';
import { packReader } from '../../content/tests/builtPacks';
import { openApp } from '../support/app';

/** Runs in the page. Returns how many pixels the ink of any word extends past its line and the text's padding. */
function measureInkOverflow(element, text) {
  const { fontSize, fontFamily, lineHeight, paddingRight } = getComputedStyle(element);
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  Object.assign(context, { font: `${fontSize} ${fontFamily}`, direction: 'rtl', textAlign: 'right' });
  const metrics = [...new Set(text.split(' '))].map((word) => context.measureText(word));
  const findMaximum = (name) => Math.max(...metrics.map((entry) => entry[name]));

  const { fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = metrics[0];
  const halfLeading = (parseFloat(lineHeight) - ascent - descent) / 2;
  return {
    top: Math.max(0, Math.floor(findMaximum('actualBoundingBoxAscent') - ascent - halfLeading)),
    bottom: Math.max(0, Math.floor(findMaximum('actualBoundingBoxDescent') - descent - halfLeading)),
    start: Math.max(0, Math.floor(findMaximum('actualBoundingBoxRight') - parseFloat(paddingRight))),
  };
}

test.use({ viewport: { width: 320, height: 700 } });

for (const fontId of [1, 2, 3, 4, 5, 6, 7, 8]) {
  test(`font ${fontId} at size 36 keeps every mark of Esther 8:9 and Psalm 119 inside its line`, async ({
    page,
  }) => {
    const esther = await readPassageText(packReader, { book: 17, chapter: 8, verse: 9 });
    const psalm = await readPassageText(packReader, { book: 19, chapter: 119 });
    await openApp(page, '/passage/17.8.9', { fontId, fontSize: 36 });

    const overflow = await page
      .getByTestId('verse-9')
      .locator('[dir="auto"]')
      .evaluate(measureInkOverflow, `${esther} ${psalm}`);

    expect(overflow).toEqual({ top: 0, bottom: 0, start: 0 });
  });
}
