import { findPartitionIndex } from '@/domain/binarySearch';

const MAX_SINGLE_INSERTIONS = 50;

/** Adds `newItems` to `sorted`, which it may mutate. Only a large batch sorts the whole list again. */
export function insertSorted<T>(sorted: T[], newItems: T[], compare: (a: T, b: T) => number): T[] {
  if (newItems.length > MAX_SINGLE_INSERTIONS) return sorted.concat(newItems).sort(compare);
  for (const newItem of newItems) {
    const index = findPartitionIndex(sorted, (item) => compare(item, newItem) >= 0);
    sorted.splice(index, 0, newItem);
  }
  return sorted;
}
