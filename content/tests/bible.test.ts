import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { removeDiacritics } from '@/lib/search/normalization';
import { readBookChapters, readChapterVerses } from '@/repository/verses';
import { getSourceDirectory } from '../sourceDirectory';
import { packReader } from './builtPacks';

function readSourceVerses() {
  const directory = path.join(getSourceDirectory('vanDyck'), 'arb', 'usfm');
  const sourceVerses = [];
  for (const fileName of readdirSync(directory)) {
    let chapter;
    for (const line of readFileSync(path.join(directory, fileName), 'utf8').split(/\r?\n/)) {
      const [marker, number, ...words] = line.split(' ');
      if (marker === '\\c') chapter = Number(number);
      if (marker === '\\v') {
        sourceVerses.push({
          book: Number(fileName.slice(0, 2)),
          chapter,
          verse: Number(number),
          text: words.join(' '),
        });
      }
    }
  }
  return sourceVerses;
}

it('has each of the 31,104 verses exactly as in its source', async () => {
  let equalCount = 0;
  for (const { book, chapter, verse, text } of readSourceVerses()) {
    const { title, verses } = (await readBookChapters(packReader, book))[chapter - 1];
    const packText = title && verse === 1 ? `${title} ${verses[0]}` : verses[verse - 1];
    if (packText === text.replace(';', '')) equalCount++;
  }

  expect(equalCount).toBe(31104);
});

it('separates the titles of 116 psalms', async () => {
  const psalms = await readBookChapters(packReader, 19);

  expect(psalms.filter(({ title }) => title)).toHaveLength(116);
});

it.each([
  [3, 'يارب، ما أكثر'],
  [18, 'أحبك يارب'],
  [52, 'لماذا تفتخر'],
  [54, 'اللهم، باسمك'],
  [56, 'ارحمني يا الله'],
  [57, 'ارحمني يا الله'],
  [59, 'أنقذني من'],
  [60, 'يا الله رفضتنا'],
])('starts verse 1 of Psalm %i after the title', async (psalmNumber, expectedStart) => {
  const { verses } = await readChapterVerses(packReader, 19, psalmNumber);

  expect(removeDiacritics(verses[0].text).slice(0, expectedStart.length)).toBe(expectedStart);
});

it.each([
  ['Esther 16', 17, 16, 24],
  ['Psalm 151', 19, 151, 7],
  ['the Song of the Three Children', 74, 1, 67],
])('includes %s', async (_name, book, chapter, verseCount) => {
  expect((await readChapterVerses(packReader, book, chapter)).verses).toHaveLength(verseCount);
});
