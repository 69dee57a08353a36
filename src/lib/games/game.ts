import { normalizeSearchText } from '../search/normalization';

export const GAME_MODES = ['mcq', 'fill', 'match', 'scramble'] as const;

export type GameMode = (typeof GAME_MODES)[number];

export const ITEMS_PER_LEVEL = 10;

/** Stands for the missing word in a `fill` prompt. */
export const BLANK = '\u2026\u2026';

export type GameItem = {
  /** The verses that prove the answer. */
  passageId: string;
  /** Empty in `scramble`. */
  prompt: string;
  answer: string;
  /** The choices, answer included. In `scramble` they are the answer's words. */
  options: string[];
};

/** The pack has one file of levels for each mode, named after the mode. */
export type GameLevels = GameItem[][];

/** Compares text, so that identical words of a scrambled verse are interchangeable. */
export function isCorrectResponse(item: GameItem, response: string | undefined): boolean {
  return response !== undefined && normalizeSearchText(response) === normalizeSearchText(item.answer);
}
