import { BOOK_ORDER } from '@/lib/bible/books';
import { formatPassageId, parsePassageId } from '@/lib/bible/passage';
import { getCrossReferenceFileName } from '@/lib/crossReferences/crossReferencePack';
import { readCrossReferences } from '@/repository/crossReferences';
import { packReader } from './builtPacks';

async function readTargetIds(passageId) {
  const verses = await readCrossReferences(packReader, parsePassageId(passageId));
  return Object.fromEntries(
    verses.map(({ source, targets }) => [formatPassageId(source), targets.map(formatPassageId)]),
  );
}

it('has over 340,000 cross-references, all to existing verses', async () => {
  const files = await Promise.all(
    BOOK_ORDER.map((book) => packReader.readJson('crossReferences', getCrossReferenceFileName(book))),
  );
  const passageIds = files.flat(3);

  expect(passageIds.length).toBeGreaterThan(340_000);
  expect([...new Set(passageIds)].filter((passageId) => !parsePassageId(passageId))).toEqual([]);
});

it('lists the best voted first', async () => {
  expect(await readTargetIds('43.4.5')).toEqual({ '43.4.5': ['6.24.32', '1.33.19', '1.48.22', '43.4.12'] });
});

it('groups the references of a range by verse', async () => {
  expect(Object.keys(await readTargetIds('43.3.36-4.2'))).toEqual(['43.3.36', '43.4.1', '43.4.2']);
});

it('has none for the deuterocanon', async () => {
  expect(await readTargetIds('68.1.1')).toEqual({});
});
