import { type Cell, type Line } from '../domain/list';
import type { List } from '../domain/split';

/** A line of hundreds of numbers is cut up, so that the list can recycle it. */
const CELLS_PER_ITEM = 12;

export interface Item {
  readonly line: Line;
  readonly cells: readonly Cell[];
  /** The part of the line's text that it shows. */
  readonly from: number;
  readonly to: number;
}

/** Every line that has text, with the headers that the reader passed over. */
export function linesShown(
  { texts, table }: List,
  read: readonly Line[]
): Line[] {
  const numbers = new Set(read.map(({ number }) => number));
  const passed = [...(table?.explained ?? [])]
    .filter((number) => !numbers.has(number) && texts[number - 1]?.trim())
    .map((number) => ({
      number,
      text: texts[number - 1] ?? '',
      cells: [],
      kinds: [],
    }));
  return [...read, ...passed].sort((a, b) => a.number - b.number);
}

export function itemsOf(line: Line): Item[] {
  const length = Math.max(1, Math.ceil(line.cells.length / CELLS_PER_ITEM));
  return Array.from({ length }, (_item, index) => {
    const [first, next] = [
      index * CELLS_PER_ITEM,
      (index + 1) * CELLS_PER_ITEM,
    ];
    return {
      line,
      cells: line.cells.slice(first, next),
      from: index === 0 ? 0 : (line.cells[first]?.at ?? 0),
      to: line.cells[next]?.at ?? line.text.length,
    };
  });
}
