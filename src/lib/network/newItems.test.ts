import { countPrependedItems } from './newItems';

const knownIds = new Set(['a', 'b']);

it.each([
  ['two items are prepended', ['y', 'x', 'a', 'b'], 2],
  ['a page is appended', ['a', 'b', 'c'], 0],
  ['an item is prepended and the first known one is deleted', ['x', 'b'], 1],
  ['every item is replaced', ['y', 'x'], 0],
])('counts the new leading items when %s', (_, ids, expectedCount) => {
  const items = ids.map((id) => ({ id }));

  expect(countPrependedItems(items, knownIds)).toBe(expectedCount);
});
