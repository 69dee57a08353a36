import { normalizeSearchText } from '@/lib/search/normalization';
import { getBlockText } from '@/lib/text/blocks';
import { readDictionaryEntry } from '@/repository/dictionary';
import { readLibraryArticle } from '@/repository/library';
import { ARTICLE_SOURCE_IDS, EXCLUSIONS } from '../importers/aquifer/exclusions';
import { parseParagraphs } from '../importers/aquifer/html';
import { readSourceArticles } from '../importers/aquifer/sourceFiles';
import { getSourceDirectory } from '../sourceDirectory';
import { packReader } from './builtPacks';

function normalizeBlocks(blocks) {
  return normalizeSearchText(blocks.map(getBlockText).join(' '));
}

it.each(ARTICLE_SOURCE_IDS)('excludes only articles and paragraphs that %s has', (sourceId) => {
  const htmlById = new Map(
    readSourceArticles(getSourceDirectory(sourceId)).map(({ id, html }) => [id, html]),
  );

  const staleExclusions = Object.entries(EXCLUSIONS[sourceId]).filter(
    ([id, { paragraphIndexes = [0] }]) =>
      Math.max(...paragraphIndexes) >= parseParagraphs(htmlById.get(id) ?? '').length,
  );

  expect(staleExclusions).toEqual([]);
});

it("keeps St Mary's profile without the paragraph that gives her other children", async () => {
  const text = normalizeBlocks((await readLibraryArticle(packReader, 'profiles', '726116')).blocks);

  expect(text).toContain('كانت مريم العذراء ام يسوع');
  expect(text).not.toContain('ابناء وبنات اخرين');
});

it("answers a search for Christology with the church's teaching alone", async () => {
  const { definitions } = await readDictionaryEntry(packReader, 'عقيدة المسيح');

  expect(definitions.map(({ source, title }) => [source, title])).toEqual([['churchTerms', 'طبيعة المسيح']]);
});
