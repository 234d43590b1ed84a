export interface Random {
  /** Includes both bounds. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded Lehmer generator, so that generated data is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  function nextInteger(min: number, max: number): number {
    state = (state * 48271) % modulus;
    return min + (state % (max - min + 1));
  }
  return { nextInteger, pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item };
}
