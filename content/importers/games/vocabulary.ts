import { CHAPTERS } from '@/lib/bible/books';
import { normalizeSearchText } from '@/lib/search/normalization';
import { readChapters } from '@/repository/verses';
import type { PackReader } from '@/services/packReader';
import unsuitableDistractors from '../../data/games/unsuitableDistractors.json';

export const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

const DISTRACTOR_COUNT = 3;

/** A word that contains this many of the answer's first letters is another form of the answer. */
const MAX_STEM_LENGTH = 6;

/** The Bible's distinct vocalized words, the most frequent first. */
export type Vocabulary = string[];

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export async function readVocabulary(packReader: PackReader): Promise<Vocabulary> {
  const verses = (await readChapters(packReader, CHAPTERS)).flatMap((chapter) => chapter.verses);
  const counts = new Map<string, number>();
  for (const word of verses.flatMap(splitWords)) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]).map(([word]) => word);
}

/** Replaces the consonants, which leaves the vowel pattern that carries a word's grammatical form and case. */
function getWordPattern(word: string): string {
  return word.replace(/[^\p{M}اٱويةى]/gu, 'C');
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

function countCommonAffixes(first: string, second: string, maxLength: number): number {
  const prefixLength = countCommonPrefix([...first], [...second]);
  const suffixLength = countCommonPrefix([...first].reverse(), [...second].reverse());
  return Math.min(prefixLength, maxLength) + Math.min(suffixLength, maxLength);
}

/** Returns Bible words that are not in the verse and that fit the answer's grammatical position. */
export function findDistractors(answer: string, verseText: string, vocabulary: Vocabulary): string[] {
  const answerPattern = getWordPattern(answer);
  const article = /^\S{0,4}ٱل/.exec(answer)?.[0] ?? '';
  const candidates = vocabulary
    .filter(
      (word) =>
        Math.abs(word.length - answer.length) <= 2 &&
        word.startsWith(article) &&
        word.at(-1) === answer.at(-1),
    )
    .map((word) => ({
      word,
      similarity:
        countCommonAffixes(getWordPattern(word), answerPattern, Infinity) +
        countCommonAffixes(word, answer, 2),
    }))
    .sort((first, second) => second.similarity - first.similarity);

  const excludedWords = new Set(
    [...splitWords(verseText), ...unsuitableDistractors].map(normalizeSearchText),
  );
  const answerStem = normalizeSearchText(answer).slice(0, MAX_STEM_LENGTH);
  const distractors: string[] = [];
  for (const { word } of candidates) {
    const normalizedWord = normalizeSearchText(word);
    if (!excludedWords.has(normalizedWord) && !normalizedWord.includes(answerStem)) distractors.push(word);
    if (distractors.length === DISTRACTOR_COUNT) break;
    excludedWords.add(normalizedWord);
  }
  return distractors;
}
