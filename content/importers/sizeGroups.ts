/**
 * Splits `items` into consecutive groups whose JSON is at most `maxSizeBytes` long.
 * A larger item has a group of its own.
 */
export function groupBySize<T>(items: T[], maxSizeBytes: number): T[][] {
  const groups: T[][] = [];
  let groupSizeBytes = Infinity;
  for (const item of items) {
    const itemSizeBytes = Buffer.byteLength(JSON.stringify(item));
    if (groupSizeBytes + itemSizeBytes > maxSizeBytes) {
      groups.push([]);
      groupSizeBytes = 0;
    }
    groups[groups.length - 1].push(item);
    groupSizeBytes += itemSizeBytes;
  }
  return groups;
}
