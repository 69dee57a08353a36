import { type GameItem, type GameMode, isCorrectResponse } from './game';

export const MATCH_BOARD_SIZE = 5;

/** One play of a level. `currentIndex` is null once the last feedback is dismissed. */
export type Round = { items: GameItem[]; responses: (string | undefined)[]; currentIndex: number | null };

export type RoundAction =
  { type: 'respond'; response: string } | { type: 'select'; itemIndex: number } | { type: 'advance' };

type RandomSource = () => number;

function shuffleValues<T>(values: T[], getRandom: RandomSource): T[] {
  return values
    .map((value) => ({ value, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
}

export function createRound(
  mode: GameMode,
  levelItems: GameItem[],
  getRandom: RandomSource = Math.random,
): Round {
  const shuffledItems = shuffleValues(levelItems, getRandom);
  const items =
    mode === 'match'
      ? addBoardOptions(shuffledItems, getRandom)
      : shuffledItems.map((item) => shuffleOptions(item, getRandom));
  return { items, responses: items.map(() => undefined), currentIndex: 0 };
}

function shuffleOptions(item: GameItem, getRandom: RandomSource): GameItem {
  const options = shuffleValues(item.options, getRandom);
  const isAlreadySolved = isCorrectResponse(item, options.join(' '));
  return { ...item, options: isAlreadySolved ? [...options.slice(1), options[0]] : options };
}

/** Each board has one answer from another board, so that its last pair is still a choice. */
function addBoardOptions(items: GameItem[], getRandom: RandomSource): GameItem[] {
  const itemsWithOptions: GameItem[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += MATCH_BOARD_SIZE) {
    const boardItems = items.slice(startIndex, startIndex + MATCH_BOARD_SIZE);
    const distractor = items[(startIndex + MATCH_BOARD_SIZE + 1) % items.length];
    const options = shuffleValues([...boardItems, distractor], getRandom).map(({ answer }) => answer);
    itemsWithOptions.push(...boardItems.map((item) => ({ ...item, options })));
  }
  return itemsWithOptions;
}

/** Every action is idempotent, so a double tap counts once. */
export function reduceRound(round: Round, action: RoundAction): Round {
  const { responses, currentIndex } = round;
  if (currentIndex === null) return round;

  if (responses[currentIndex] !== undefined) {
    if (action.type !== 'advance') return round;
    const nextIndex = responses.indexOf(undefined);
    return { ...round, currentIndex: nextIndex === -1 ? null : nextIndex };
  }
  if (action.type === 'respond') {
    return {
      ...round,
      responses: responses.map((response, index) => (index === currentIndex ? action.response : response)),
    };
  }
  if (action.type === 'select' && responses[action.itemIndex] === undefined)
    return { ...round, currentIndex: action.itemIndex };
  return round;
}

export function countResponses({ responses }: Round): number {
  return responses.filter((response) => response !== undefined).length;
}

export function listMissedItems({ items, responses }: Round): GameItem[] {
  return items.filter((item, index) => !isCorrectResponse(item, responses[index]));
}

export function countCorrectResponses(round: Round): number {
  return round.items.length - listMissedItems(round).length;
}
