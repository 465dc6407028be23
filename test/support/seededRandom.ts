import { createHash } from 'node:crypto';

/** A deterministic random number generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed) {
  let block = Buffer.from(String(seed));
  let offset = Infinity;

  function nextFloat() {
    if (offset >= block.length) {
      block = createHash('sha512').update(block).digest();
      offset = 0;
    }
    const value = block.readUInt32LE(offset);
    offset += 4;
    return value / 2 ** 32;
  }

  /** An integer from 0 to `limit - 1`. */
  const nextInt = (limit) => Math.floor(nextFloat() * limit);
  const nextHex = () =>
    nextInt(2 ** 32)
      .toString(16)
      .padStart(8, '0');

  return {
    nextFloat,
    nextInt,
    nextUuid: () => `${nextHex()}-0000-4000-8000-0000${nextHex()}`,
    pickItem: (items) => items[nextInt(items.length)],
    /** A key of `weights`, with a probability proportional to its value. */
    pickWeightedKey(weights) {
      let remainder = nextInt(Object.values(weights).reduce((sum, weight) => sum + weight));
      return Object.keys(weights).find((key) => (remainder -= weights[key]) < 0);
    },
  };
}
