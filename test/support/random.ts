export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  isTrue(probability: number): boolean;
  pick<const Item>(items: readonly Item[]): Item;
  repeat<Item>(minCount: number, maxCount: number, createItem: () => Item): Item[];
  /** Has the shape of a UUID. */
  createId(): string;
}

// The Park–Miller "minimal standard" generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns the same sequence for the same non-negative integer `seed`. */
export function createRandom(seed: number): Random {
  let state = seed + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function getHexDigits(): string {
    return getInteger(0, 0xffff).toString(16).padStart(4, '0');
  }

  return {
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    pick(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items is empty');
      return item;
    },
    repeat: (minCount, maxCount, createItem) =>
      Array.from({ length: getInteger(minCount, maxCount) }, createItem),
    createId: () => 'xx-x-x-x-xxx'.replace(/x/g, getHexDigits),
  };
}
