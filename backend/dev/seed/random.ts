import { createHash } from 'node:crypto';

export interface Random {
  getNumber(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty.');
  return item;
}

/** A Park–Miller generator: equal `seed` values give equal sequences. */
export function createRandom(seed: string): Random {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function getNumber(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  }

  return {
    getNumber,
    pickItem: (items) => getCyclicItem(items, Math.floor(getNumber(0, items.length))),
  };
}
