/** Counts the items before the first one in `knownIds`. A list with no known item was replaced and counts 0. */
export function countPrependedItems(items: { id: string }[], knownIds: Set<string>): number {
  const firstKnownIndex = items.findIndex(({ id }) => knownIds.has(id));
  return Math.max(firstKnownIndex, 0);
}
