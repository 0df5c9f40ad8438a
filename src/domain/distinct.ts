type Distinct<Item> = {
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
  const values: Item[] = [];
  const numbers = new Array<number>(keys.length);
  let number: number | undefined;
  for (let at = 0, count = keys.length, last: unknown; at < count; at++) {
    const key = keys[at];
    // Equal keys often come in a row, and a lookup is dear in Hermes.
    if (at === 0 || key !== last) number = numberOf.get((last = key));
    if (number === undefined) {
      number = values.push(items[at]!) - 1;
      numberOf.set(key, number);
    }
    numbers[at] = number;
  }
  return {values, numbers};
}
