import { createHash } from 'node:crypto';

/** Chance that follows from a seed alone. */
export function diceFor(seed) {
  let block = Buffer.from(String(seed));
  let used = Infinity;
  function fraction() {
    if (used >= block.length) [block, used] = [createHash('sha512').update(block).digest(), 0];
    return block.readUInt32LE((used += 4) - 4) / 2 ** 32;
  }
  const below = (count) => Math.floor(fraction() * count);
  const pick = (items) => items[below(items.length)];
  return {
    fraction,
    below,
    pick,
    /** One of the keys, as often as its value says. */
    weighted(weights) {
      let rest = below(Object.values(weights).reduce((sum, weight) => sum + weight));
      return Object.keys(weights).find((key) => (rest -= weights[key]) < 0);
    },
    uuid() {
      const [head, tail] = [0, 1].map(() =>
        below(2 ** 32)
          .toString(16)
          .padStart(8, '0'),
      );
      return `${head}-0000-4000-8000-0000${tail}`;
    },
  };
}
