export type Distinct<Item> = {
  /** One item for each key, in the order in which the keys first come. */
  values: Item[];
  /** For each item, where in `values` its key is. */
  numbers: number[];
};

/** Numbers the different items, so that work on each is done only once. */
export function distinct<Item>(
  items: Item[],
  keys: unknown[] = items,
): Distinct<Item> {
  const numberOf = new Map<unknown, number>();
  new Set(keys).forEach(key => numberOf.set(key, numberOf.size));
  // With a built-in as its callback, the engine maps natively.
  const numbers = keys.map(numberOf.get, numberOf) as number[];
  if (keys === items) return {values: [...numberOf.keys()] as Item[], numbers};

  const values: Item[] = [];
  numbers.forEach((number, at) => (values[number] = items[at]!));
  return {values, numbers};
}
