import { calculateCoins, calculateTotalCoins, isLevelUnlocked, recordScore } from './score';

it.each([
  [{ level: 1, correctCount: 8, bestScore: 0 }, 8],
  [{ level: 3, correctCount: 9, bestScore: 7 }, 6],
  [{ level: 3, correctCount: 7, bestScore: 7 }, 0],
  [{ level: 3, correctCount: 5, bestScore: 7 }, 0],
])('awards %j with %i coins', (result, expectedCoins) => {
  expect(calculateCoins(result)).toBe(expectedCoins);
});

it('keeps the best score after a worse replay', () => {
  expect(recordScore({ 1: 9 }, 1, 4)).toEqual({ 1: 9 });
});

it('totals the coins of every level', () => {
  expect(calculateTotalCoins({ 1: 8, 2: 5 })).toBe(18);
});

it('unlocks nothing for 6 of 10', () => {
  expect(isLevelUnlocked({ 1: 6 }, 2)).toBe(false);
});

it('unlocks only the next level for 7 of 10', () => {
  expect([2, 3].map((level) => isLevelUnlocked({ 1: 7 }, level))).toEqual([true, false]);
});
