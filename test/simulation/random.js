import { createHash } from 'node:crypto';

/** @typedef {ReturnType<typeof createRandom>} Random */

/**
 * Creates a generator whose sequence depends only on `seed`.
 * @param {string | number} seed
 */
export const createRandom = (seed) => {
  let counter = 0;
  const nextInteger = (limit) => {
    counter += 1;
    return createHash('sha256').update(`${seed}/${counter}`).digest().readUInt32BE() % limit;
  };
  return {
    nextInteger,
    isChosen: (percent) => nextInteger(100) < percent,
    pickItem: (items) => items[nextInteger(items.length)],
  };
};
