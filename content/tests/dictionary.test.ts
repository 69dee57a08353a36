import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { normalizeSearchText } from '@/lib/search/normalization';
import { getBlockText } from '@/lib/text/blocks';
import { readDictionaryEntry, searchDictionary } from '@/repository/dictionary';
import { readPassageText } from '@/repository/verses';
import churchTerms from '../data/glossary/churchTerms.json';
import vanDyckWords from '../data/glossary/vanDyckWords.json';
import {
  countReadBytes,
  listMalformedTexts,
  listUnresolvedPassageIds,
  MAX_SCREEN_READ_BYTES,
  readPackFiles,
} from './articleChecks';
import { packReader } from './builtPacks';

let entries;

beforeAll(async () => {
  entries = (await readPackFiles('dictionary', 'records_')).flat().filter((record) => record.definitions);
});

function listBlocks(source) {
  return entries
    .flatMap((entry) => entry.definitions)
    .flatMap((definition) => (!source || definition.source === source ? definition.blocks : []));
}

it('defines more than 10,100 distinct normalized titles', () => {
  const definedEntries = entries.filter(({ definitions }) =>
    definitions[0].blocks.some((block) => block.type === 'paragraph'),
  );

  expect(new Set(definedEntries.map((entry) => normalizeSearchText(entry.title))).size).toBeGreaterThan(
    10_100,
  );
});

it('opens every listed and every related title', async () => {
  const headwords = (await readPackFiles('dictionary', 'headwords_')).flat();
  const titles = new Set([
    ...headwords.map(({ title }) => title),
    ...entries.flatMap((entry) => entry.relatedTitles),
  ]);

  const unknownTitles = [];
  for (const title of titles) if (!(await readDictionaryEntry(packReader, title))) unknownTitles.push(title);

  expect(unknownTitles).toEqual([]);
}, 60_000);

it('resolves every reference', () => {
  expect(listUnresolvedPassageIds(listBlocks())).toEqual([]);
});

it('has no markup and no empty block', () => {
  expect(listMalformedTexts(listBlocks())).toEqual([]);
});

it('has no advice to translators', () => {
  const texts = listBlocks('translationWords').map((block) => normalizeSearchText(getBlockText(block)));

  expect(texts.filter((text) => /ترجم|سترونج|\b[hg]\d{3}/.test(text))).toEqual([]);
});

it("opens a redirect's target", async () => {
  expect((await readDictionaryEntry(packReader, 'مطانية')).title).toBe('ميطانية');
});

it("puts the church's definition of baptism first", async () => {
  const { definitions } = await readDictionaryEntry(packReader, 'معموديه');

  expect(definitions.map(({ source }) => source)).toEqual(['churchTerms', 'bibleDictionary']);
});

it.each(['سنكس', 'السنكسار', 'ٱلسِّنْكِسَار'])('finds «السنكسار» first for «%s»', async (query) => {
  expect((await searchDictionary(packReader, { query })).headwords[0].title).toBe('السنكسار');
});

it('reads under 2 MB for the longest entry', async () => {
  const lengths = entries.map((entry) => JSON.stringify(entry).length);
  const { title } = entries[lengths.indexOf(Math.max(...lengths))];

  expect(await countReadBytes((reader) => readDictionaryEntry(reader, title))).toBeLessThan(
    MAX_SCREEN_READ_BYTES,
  );
});

describe('glossary', () => {
  it('quotes, for each Van Dyck word, a verse that contains it', async () => {
    const absentTitles = [];
    for (const { title, passageId } of vanDyckWords.entries) {
      const verseText = await readPassageText(packReader, parsePassageIdOrThrow(passageId));
      const wordPattern = new RegExp(`(^| )[وفبكل]*(ال)?${normalizeSearchText(title)}`);
      if (!wordPattern.test(normalizeSearchText(verseText))) absentTitles.push(title);
    }

    expect(absentTitles).toEqual([]);
  });

  it('links every reference in a church term', () => {
    const inlines = listBlocks('churchTerms').flatMap((block) => block.content);

    expect(inlines.filter((inline) => typeof inline === 'string' && inline.includes('\u200F:'))).toEqual([]);
  });

  it.each(Object.entries({ churchTerms, vanDyckWords }))(
    'lists each of %s as an entry of its own',
    async (glossaryId, glossary) => {
      expect((await searchDictionary(packReader, { query: '', glossaryId })).totalCount).toBe(
        glossary.entries.length,
      );
    },
  );
});
