import { createFakeBibleFiles } from '../../dev/fakes/fakeBiblePack';
import { createFakePackSource } from '../../dev/fakes/fakePackSource';
import { createPackReader } from '@/services/packReader';
import { readChapterVerses, readPassageText } from './verses';

const source = createFakePackSource({ bible: createFakeBibleFiles({ '43.3.36': 'آخر', '43.4.1': 'أول' }) });

it('reads one file to open a chapter', async () => {
  const readText = jest.fn(source.readText);

  await readChapterVerses(createPackReader([{ ...source, readText }]), 43, 3);

  expect(readText.mock.calls).toEqual([['bible/book_43_0.pack']]);
});

it('names the valid range when the chapter does not exist', async () => {
  await expect(readChapterVerses(createPackReader([source]), 43, 22)).rejects.toThrow(
    'chapter must be between 1 and 21 for book 43, received 22',
  );
});

it('joins the verses of a passage that crosses chapters', async () => {
  const passage = { book: 43, chapter: 3, verse: 36, endChapter: 4, endVerse: 1 };

  expect(await readPassageText(createPackReader([source]), passage)).toBe('آخر أول');
});
