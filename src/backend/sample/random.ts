import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

export type Random = {
  /** Both ends included. */
  int(min: number, max: number): number;
  between(min: number, max: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
};

const STEPS = 2 ** 30;

export function makeRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Close seeds give close first values.
  generator.unsafeJump?.();
  const int = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  const between = (min: number, max: number) =>
    min + ((max - min) * int(0, STEPS - 1)) / STEPS;
  return {
    int,
    between,
    chance: share => between(0, 1) < share,
    pick: items => items[int(0, items.length - 1)]!,
  };
}

/** Goes round `items`, so that even a small sample has each of them. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}
