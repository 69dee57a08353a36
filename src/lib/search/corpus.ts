import { normalizeSearchText } from './normalization';
import { containsTerm, type ParsedQuery, type SearchTerm } from './query';

/**
 * The normalized text of many documents in one string, built once by the pack builder.
 * A search is a native substring scan, so there is no index to load and no word form is missed.
 */
export type SearchCorpus = {
  /** Each document as a space, its encoded text and a line feed. */
  text: string;
  /** The start of each document in `text`, followed by the length of `text`. */
  offsets: number[];
};

const ARABIC_LETTERS = 'ءؤئابتثجحخدذرزسشصضطظعغفقكلمنهويچڤپگ';

/** Characters that normalized text never contains and that JSON does not escape. */
const ASCII_CODES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ!#$%&()*+';

const ARABIC_LETTER_PATTERN = new RegExp(`[${ARABIC_LETTERS}]`, 'g');

/** Maps Arabic letters to ASCII, which halves the file and the heap and lets engines scan single bytes. */
function encodeText(normalizedText: string): string {
  return normalizedText.replace(
    ARABIC_LETTER_PATTERN,
    (letter) => ASCII_CODES[ARABIC_LETTERS.indexOf(letter)],
  );
}

export function buildSearchCorpus(documents: string[]): SearchCorpus {
  const lines = documents.map((document) => ` ${encodeText(normalizeSearchText(document))}\n`);
  const offsets = [0];
  lines.forEach((line, index) => offsets.push(offsets[index] + line.length));
  return { text: lines.join(''), offsets };
}

/**
 * Returns the indexes of the documents that contain every query word.
 * Documents with the whole phrase come first, and each group is in document order.
 */
export function searchCorpus(
  corpus: SearchCorpus,
  query: ParsedQuery,
  { exactPhrase = false } = {},
): number[] {
  const phrase = query.phrase.map(encodeText);
  if (exactPhrase) return findDocuments(corpus, phrase);

  // The longest word is the likeliest to be rare, which leaves the fewest candidates to check.
  const terms = query.terms.map((term) => term.map(encodeText));
  const [longestTerm, ...otherTerms] = terms.sort((first, second) => second[0].length - first[0].length);
  const candidateIndexes = findDocuments(corpus, longestTerm);
  if (otherTerms.length === 0) return candidateIndexes;

  const phraseMatches: number[] = [];
  const wordMatches: number[] = [];
  for (const index of candidateIndexes) {
    const documentText = corpus.text.slice(corpus.offsets[index], corpus.offsets[index + 1]);
    if (!otherTerms.every((term) => containsTerm(documentText, term))) continue;
    const matches = containsTerm(documentText, phrase) ? phraseMatches : wordMatches;
    matches.push(index);
  }
  return phraseMatches.concat(wordMatches);
}

function findDocuments(corpus: SearchCorpus, encodedTerm: SearchTerm): number[] {
  const indexes = encodedTerm.flatMap((spelling) => scanCorpus(corpus, spelling));
  if (encodedTerm.length === 1) return indexes;
  return [...new Set(indexes)].sort((first, second) => first - second);
}

function scanCorpus({ text, offsets }: SearchCorpus, spelling: string): number[] {
  const documentIndexes: number[] = [];
  let position = text.indexOf(spelling);
  while (position !== -1) {
    const documentIndex = findSegmentIndex(offsets, position);
    documentIndexes.push(documentIndex);
    position = text.indexOf(spelling, offsets[documentIndex + 1]);
  }
  return documentIndexes;
}

/** Binary search: returns the index of the last of the ascending `offsets` that is at most `position`. */
export function findSegmentIndex(offsets: number[], position: number): number {
  let lowIndex = 0;
  let highIndex = offsets.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (offsets[middleIndex] <= position) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
