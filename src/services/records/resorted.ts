const FEW = 50;

/** Adds items to a sorted list. A few are slotted in, so that one save never sorts a whole journal. */
export function resorted<T>(sorted: T[], arrivals: T[], compare: (a: T, b: T) => number): T[] {
  if (arrivals.length > FEW) return sorted.concat(arrivals).sort(compare);
  for (const arrival of arrivals) {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(sorted[middle] as T, arrival) < 0) low = middle + 1;
      else high = middle;
    }
    sorted.splice(low, 0, arrival);
  }
  return sorted;
}
