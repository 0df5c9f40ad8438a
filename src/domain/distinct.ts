export type Distinct<Item> = {
  /** The first item with each key. */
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
  const values: Item[] = [];
  const numbers = keys.map((key, at) => {
    let number = numberOf.get(key);
    if (number === undefined) {
      number = values.push(items[at]!) - 1;
      numberOf.set(key, number);
    }
    return number;
  });
  return {values, numbers};
}
