import { CHAPTERS } from '@/lib/bible/books';
import { formatPassageId, listVerseLocations, parsePassageIdOrThrow } from '@/lib/bible/passage';
import { readCommentary } from '@/repository/commentary';
import { readPassageVerses } from '@/repository/verses';
import {
  countReadBytes,
  listMalformedTexts,
  listUnresolvedPassageIds,
  MAX_SCREEN_READ_BYTES,
  readPackFiles,
} from './articleChecks';
import { packReader } from './builtPacks';

let notes;

beforeAll(async () => {
  notes = (await readPackFiles('commentary', 'notes_')).flat();
});

it('resolves every reference', () => {
  expect(listUnresolvedPassageIds(notes.flatMap((note) => note.blocks))).toEqual([]);
});

it('has no markup and no empty block', () => {
  expect(listMalformedTexts(notes.flatMap((note) => note.blocks))).toEqual([]);
});

it('reads under 2 MB for a chapter of any note file', async () => {
  const { firstChaptersByBook } = await packReader.readJson('commentary', 'index');
  const chapters = CHAPTERS.filter(({ book, chapter }) => firstChaptersByBook[book]?.includes(chapter));

  const byteCounts = await Promise.all(
    chapters.map((chapter) =>
      countReadBytes((reader) =>
        Promise.all([readCommentary(reader, chapter), readPassageVerses(reader, chapter)]),
      ),
    ),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(MAX_SCREEN_READ_BYTES);
});

describe('the Tyndale notes', () => {
  it('cover 97% of the verses of their 66 books', () => {
    const verseIds = new Set(
      notes.flatMap((note) => listVerseLocations(parsePassageIdOrThrow(note.passageId)).map(formatPassageId)),
    );

    expect(verseIds.size / 31_104).toBeCloseTo(0.97, 2);
  });

  it.each([
    ['40.24.15', '70.1.54-64'],
    ['40.3.4', '73.48.10-11'],
    ['18.2.7', '3.13.18-20'],
  ])('link the note on %s to %s, which the source writes as `verse:chapter`', (passageId, citedPassageId) => {
    const { blocks } = notes.find((note) => note.passageId === passageId);

    expect(blocks.flatMap((block) => block.content)).toContainEqual(
      expect.objectContaining({ passageId: citedPassageId }),
    );
  });

  it('are named as a work that is not Coptic', async () => {
    const { work } = await readCommentary(packReader, { book: 43, chapter: 4 });

    expect(work).toEqual({
      name: expect.stringContaining('تيندل'),
      notice: expect.stringContaining('ليس قبطيًّا'),
    });
  });

  it.each(['40.1.25', '41.3.31-35'])(
    "leave out the note on %s, which denies St Mary's perpetual virginity",
    (passageId) => {
      expect(notes.map((note) => note.passageId)).not.toContain(passageId);
    },
  );
});
