import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCommentary } from '@/repository/commentary';
import { createFakePackReader } from '../../../dev/fakes/fakePackSource';
import { createCommentaryImporter } from './commentaryImporter';

const WORK = { name: 'تفسير مرخّص', notice: 'يُنشر بإذن صاحبه.' };
const JOHN_4_5 = { book: 43, chapter: 4, verse: 5 };

let notesDirectory;

beforeEach(() => {
  notesDirectory = mkdtempSync(path.join(tmpdir(), 'commentary-'));
});

afterEach(() => rmSync(notesDirectory, { recursive: true }));

function createNote(passageId, text = 'شرح') {
  return { passageId, blocks: [{ type: 'paragraph', content: [text] }] };
}

async function buildOperatorPack(notes, encode = (text) => text) {
  writeFileSync(path.join(notesDirectory, 'john.json'), encode(JSON.stringify(notes)));
  const { files } = await createCommentaryImporter({ ...WORK, notesDirectory }).buildPack({});
  return createFakePackReader({ commentary: files });
}

it("gives the app the operator's work, notice and notes", async () => {
  const packReader = await buildOperatorPack([createNote('43.4.5')]);

  expect(await readCommentary(packReader, JOHN_4_5)).toEqual({
    work: WORK,
    ownNotes: [createNote('43.4.5')],
    contextNotes: [],
  });
});

it('returns no notes for a book that the work does not cover', async () => {
  const packReader = await buildOperatorPack([createNote('43.4.5')]);

  expect(await readCommentary(packReader, { book: 68, chapter: 1 })).toEqual({
    work: WORK,
    ownNotes: [],
    contextNotes: [],
  });
});

it('joins two notes on one passage', async () => {
  const packReader = await buildOperatorPack([createNote('43.4.5', 'أولًا'), createNote('43.4.5-5', 'ثانيًا')]);

  const { ownNotes } = await readCommentary(packReader, JOHN_4_5);
  expect(ownNotes.map(({ blocks }) => blocks.flatMap((block) => block.content))).toEqual([['أولًا', 'ثانيًا']]);
});

it('returns a note that spans several files once', async () => {
  const packReader = await buildOperatorPack([createNote('43.3-5', 'شرح '.repeat(30_000))]);

  const { ownNotes } = await readCommentary(packReader, { book: 43, chapter: 3, endChapter: 5 });
  expect(ownNotes).toHaveLength(1);
});

it('accepts a file that starts with a byte order mark', async () => {
  const packReader = await buildOperatorPack([createNote('43.4.5')], (text) => `\uFEFF${text}`);

  expect((await readCommentary(packReader, JOHN_4_5)).ownNotes).toHaveLength(1);
});

it('names the file and the note of a passage that does not exist', async () => {
  await expect(buildOperatorPack([createNote('43.4.5'), createNote('43.22.1')])).rejects.toThrow(
    /john\.json.*\[1\]\.passageId/s,
  );
});
