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
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.floor((sorted.length - 1) / 2)] ?? null;
}

/** 0, 1, 2 and so on, `count` of them. */
export function indexesTo(count: number): number[] {
  return [...Array(count).keys()];
}
