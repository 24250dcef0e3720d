type Absent = null | undefined | false | '';

/** Keeps the items that are there, for lists built with `condition && item`. */
export function present<Item>(items: readonly (Item | Absent)[]): Item[] {
  return items.filter(
    (item): item is Item =>
      item !== null && item !== undefined && item !== false && item !== ''
  );
}

/** Joins the parts that are there with a small dot. */
export function dotted(parts: readonly (string | Absent)[]): string {
  return present(parts).join(' · ');
}

/** Floats, added in order. */
export function total(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The median, or the lower of the two middle values. Null for none. */
export function middleOf(values: readonly number[]): number | null {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.floor((sorted.length - 1) / 2)] ?? null;
}

/** 0, 1, 2 and so on, `count` of them. */
export function indexesTo(count: number): number[] {
  return [...Array(count).keys()];
}

/** How many items two lists have in common from their start. */
export function sharedLength(
  one: readonly unknown[],
  other: readonly unknown[]
): number {
  let count = one === other ? one.length : 0;
  while (count < one.length && one[count] === other[count]) count++;
  return count;
}

/** Whether more than half of the items pass. */
export function mostly<Item>(
  items: readonly Item[],
  test: (item: Item) => unknown
): boolean {
  return items.filter(test).length > items.length / 2;
}

/** The items under each key, in order. Hermes has no `Map.groupBy`. */
export function grouped<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
