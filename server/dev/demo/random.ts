import {createHash} from 'node:crypto';

export interface Random {
  /** `minimum` and `maximum` are both included. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => getItem(items, getInteger(0, items.length - 1)),
    createUuid: () =>
      createHash('sha256')
        .update(`${seed}:${getFraction()}`)
        .digest('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside ${items.length} items.`);
  }
  return item;
}
