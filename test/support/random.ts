import { createHash } from 'node:crypto';

/** A repeatable random sequence. */
export function createRandom(seed) {
  let drawCount = 0;
  const nextFraction = () =>
    createHash('sha1')
      .update(`${seed}:${(drawCount += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const nextInteger = (limit) => Math.floor(nextFraction() * limit);
  return { nextFraction, nextInteger, pickItem: (items) => items[nextInteger(items.length)] };
}
