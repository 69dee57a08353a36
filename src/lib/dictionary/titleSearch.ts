import { buildSearchCorpus, type SearchCorpus, searchCorpus } from '../search/corpus';
import { cleanArabicText, normalizeSearchText, removeDiacritics } from '../search/normalization';
import { findQueryRejection, parseSearchQuery } from '../search/query';

/** Opens every document and ends no word of a title, so it anchors a phrase to the start of a title. */
const TITLE_START = 'z';

/** «الله» keeps its article. A word that is written with a hamza, such as «أليشع», has none. */
const DEFINITE_ARTICLE_PATTERN = /(^|[^\p{L}])ال(?!له(?:$|[^\p{L}]))(?=\p{L})/gu;

/** Titles with the same key are one entry. */
export function createEntryKey(title: string): string {
  return normalizeSearchText(
    removeDiacritics(cleanArabicText(title)).replace(DEFINITE_ARTICLE_PATTERN, '$1'),
  );
}

export function buildTitleCorpus(keys: string[]): SearchCorpus {
  return buildSearchCorpus(keys.map((key) => `${TITLE_START} ${key}`));
}

export function findTitleIndex(corpus: SearchCorpus, title: string): number | undefined {
  return listKeySpellings(title).flatMap((key) => findTitlesByPrefix(corpus, [`${key}\n`]))[0];
}

/** Returns the exact title, then titles that start with `query`, then titles with words that start with its words. */
export function searchTitles(corpus: SearchCorpus, query: string): number[] {
  const spellings = listKeySpellings(query);
  const exactIndex = findTitleIndex(corpus, query);
  const exactIndexes = exactIndex === undefined ? [] : [exactIndex];
  const wordIndexes = findQueryRejection(createEntryKey(query)) ? [] : findTitlesByWords(corpus, query);
  return [...new Set([...exactIndexes, ...findTitlesByPrefix(corpus, spellings), ...wordIndexes])];
}

function findTitlesByPrefix(corpus: SearchCorpus, prefixes: string[]): number[] {
  const phrase = prefixes.map((prefix) => `${TITLE_START} ${prefix}`);
  return searchCorpus(corpus, { terms: [phrase], phrase }, { exactPhrase: true });
}

function findTitlesByWords(corpus: SearchCorpus, query: string): number[] {
  const words = [...new Set(cleanArabicText(query).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu))];
  const terms = words.map((word) => listKeySpellings(word).map((spelling) => ` ${spelling}`));
  return searchCorpus(corpus, { terms, phrase: [createEntryKey(query)] });
}

/** A typed «ال» is either the article or a name's first letters without their hamza, as in «اليشع». */
function listKeySpellings(text: string): string[] {
  const key = createEntryKey(text);
  const variants = findQueryRejection(key) ? [] : parseSearchQuery(key).phrase;
  return [...new Set([key, normalizeSearchText(text), ...variants.map((variant) => variant.trim())])];
}
