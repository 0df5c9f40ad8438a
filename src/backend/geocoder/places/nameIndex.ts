/** A myeon keeps its ris and their lots when it is promoted to an eup. */
export const townKey = (name: string): string =>
  name.endsWith('읍') ? `${name.slice(0, -1)}면` : name;

/** Files spell the dot in 상계3·4동 and 4·19로 in several ways. */
const nameKey = (name: string): string =>
  townKey(name.replace(/[ ·.,ㆍ]/g, ''));

/** Things by name, where several districts can use one name. */
export class NameIndex<Item> {
  private readonly items = new Map<string, Item[]>();

  get isEmpty(): boolean {
    return this.items.size === 0;
  }

  add(name: string, item: Item): Item {
    const key = nameKey(name);
    const items = this.items.get(key);
    if (!items) this.items.set(key, [item]);
    else if (!items.includes(item)) items.push(item);
    return item;
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const items of this.items.values()) yield* items;
  }

  get(name: string): Item[] {
    return this.items.get(name) ?? this.items.get(nameKey(name)) ?? [];
  }
}
