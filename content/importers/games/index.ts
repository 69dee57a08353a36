import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { BLANK, type GameItem, type GameLevels, type GameMode } from '@/lib/games/game';
import { normalizeSearchText } from '@/lib/search/normalization';
import { readPassageText } from '@/repository/verses';
import missingWords from '../../data/games/missingWords.json';
import pairs from '../../data/games/pairs.json';
import questions from '../../data/games/questions.json';
import scrambledVerses from '../../data/games/scrambledVerses.json';
import type { PackImporter } from '../../packImporter';
import { findDistractors, readVocabulary, splitWords, type Vocabulary, WORD_PATTERN } from './vocabulary';

type ItemContent = Omit<GameItem, 'passageId'>;

/** `fields` are the columns of a table row after its passage id. */
type ItemFactory = (passageText: string, fields: string[]) => ItemContent;

/** Each table is a list of levels, and each row is a passage id and its fields, separated by `|`. */
export const importer: PackImporter = {
  sourceIds: [],
  packDependencies: ['bible'],
  async buildPack({ packReader }) {
    function buildLevels(table: string[][], createItem: ItemFactory): Promise<GameLevels> {
      async function buildItem(row: string): Promise<GameItem> {
        const [passageId, ...fields] = row.split('|');
        return {
          passageId,
          ...createItem(await readPassageText(packReader, parsePassageIdOrThrow(passageId)), fields),
        };
      }
      return Promise.all(table.map((rows) => Promise.all(rows.map(buildItem))));
    }

    const vocabulary = await readVocabulary(packReader);
    const files: Record<GameMode, GameLevels> = {
      mcq: await buildLevels(questions, (_, [prompt, ...options]) => ({
        prompt,
        answer: options[0],
        options,
      })),
      fill: await buildLevels(missingWords, (text, [word]) => createMissingWordItem(text, word, vocabulary)),
      match: await buildLevels(pairs, (text, fields) =>
        createPair(fields.length > 0 ? fields : splitVerse(text)),
      ),
      scramble: await buildLevels(scrambledVerses, (text) => ({
        prompt: '',
        answer: text,
        options: splitWords(text),
      })),
    };
    return { recordCount: Object.values(files).flat(2).length, files };
  },
};

function createMissingWordItem(text: string, plainWord: string, vocabulary: Vocabulary): ItemContent {
  const matches = splitWords(text).filter(
    (word) => normalizeSearchText(word) === normalizeSearchText(plainWord),
  );
  if (matches.length !== 1)
    throw new Error(`word "${plainWord}" must occur once in "${text}", found ${matches.length}`);

  const [answer] = matches;
  const prompt = text.replace(WORD_PATTERN, (word) => (word === answer ? BLANK : word));
  return { prompt, answer, options: [answer, ...findDistractors(answer, text, vocabulary)] };
}

function createPair([prompt, answer]: string[]): ItemContent {
  return { prompt, answer, options: [answer] };
}

/** Splits at the punctuation mark nearest the middle, or at the middle word when there is none. */
function splitVerse(text: string): string[] {
  const words = text.replace(/[«»]/g, '').split(' ');
  const middleIndex = words.length / 2;
  const clauseStarts = [...words.keys()].filter((index) => /[،.:]$/.test(words[index - 1] ?? ''));
  const [splitIndex = Math.floor(middleIndex)] = clauseStarts.sort(
    (first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex),
  );
  return [words.slice(0, splitIndex).join(' '), words.slice(splitIndex).join(' ')];
}
