import { normalizeSearchText } from './normalization';

const MIN_QUERY_LETTER_COUNT = 2;
const MAX_QUERY_LENGTH = 1000;

export type QueryRejection = 'tooShort' | 'tooLong';

/** The normalized spellings of one query word or phrase. Text matches when it contains any of them. */
export type SearchTerm = string[];

export type ParsedQuery = { terms: SearchTerm[]; phrase: SearchTerm };

export class InvalidQueryError extends Error {
  constructor(
    readonly reason: QueryRejection,
    query: string,
  ) {
    super(
      `query must have at least ${MIN_QUERY_LETTER_COUNT} letters and at most ${MAX_QUERY_LENGTH} characters, received "${query.slice(0, 20)}"`,
    );
  }
}

/**
 * Common spellings mapped to those of the Van Dyck text, both normalized.
 * Each pattern is limited to a whole word with its prefixes where the letters also occur inside other words.
 */
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/سمو(ات|ي)/, 'سماو$1'],
  [/داوود/, 'داود'],
  [/^([وفبلك]*(?:ال)?)شئ$/, '$1شيء'],
  [/^([وف]?لا)([تي]..+)/, '$1 $2'],
  [/ءو(?!ا)/, 'ؤو'],
  [/^([وفبل]*)هرون$/, '$1هارون'],
  [/اسحق$/, 'اسحاق'],
  [/ابرهيم/, 'ابراهيم'],
  [/اسمعيل/, 'اسماعيل'],
  [/^([وفبل]*(?:ال)?|ثلاث|اربع|خمس|ست|سبع|تسع)مائ([هت])/, '$1مئ$2'],
];

export function findQueryRejection(query: string): QueryRejection | null {
  if (query.length > MAX_QUERY_LENGTH) return 'tooLong';
  const letterCount = normalizeSearchText(query).replaceAll(' ', '').length;
  return letterCount < MIN_QUERY_LETTER_COUNT ? 'tooShort' : null;
}

export function parseSearchQuery(query: string): ParsedQuery {
  const rejection = findQueryRejection(query);
  if (rejection) throw new InvalidQueryError(rejection, query);

  const normalizedQuery = normalizeSearchText(query);
  const words = [...new Set(normalizedQuery.split(' '))];
  return { terms: words.map(listSpellings), phrase: listSpellings(normalizedQuery) };
}

export function containsTerm(normalizedText: string, term: SearchTerm): boolean {
  return term.some((spelling) => normalizedText.includes(spelling));
}

function listSpellings(normalizedText: string): SearchTerm {
  const standardText = normalizedText.split(' ').map(standardizeSpelling).join(' ');
  // A variant spelling matches only at a word start: «هرون» also occurs inside «يظهرون».
  const typedText = standardText === normalizedText ? normalizedText : ` ${normalizedText}`;
  const spellings = [typedText, standardText]
    .flatMap((text) => [text, contractDefiniteArticle(text)])
    .flatMap((text) => [text, joinVocativeParticles(text), splitVocativeParticles(text)]);
  const distinctSpellings = [...new Set(spellings)];

  // A spelling that contains another one adds no match: «لله» already finds «الله».
  return distinctSpellings.filter(
    (spelling) => !distinctSpellings.some((other) => other !== spelling && spelling.includes(other)),
  );
}

function standardizeSpelling(word: string): string {
  return SPELLING_VARIANTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

/** After the preposition ل the article loses its alef («للرب»), and before ل also its lam («لله»). */
function contractDefiniteArticle(text: string): string {
  return text.replace(/^الل?(?=\S)/, 'لل');
}

function joinVocativeParticles(text: string): string {
  return text.replace(/(^| )(يا|وا) /g, '$1$2');
}

/** The leading space keeps the particle from matching the end of another word, as in «قالوا». */
function splitVocativeParticles(text: string): string {
  return text.replace(/(?:^| )(يا|وا)(?=\S\S)/g, ' $1 ');
}
