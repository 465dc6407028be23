/** Binary search for the first item that satisfies `predicate`, which all later items must too. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}
