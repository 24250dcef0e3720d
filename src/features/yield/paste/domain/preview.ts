import { indexesTo } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';
import { agree } from '@/roadway/weights';

import { ticketKey } from '../../domain/record/ticket-numbers';
import { readLines } from './lines';
import type { Cell, Choice, Context, Entry, Known, Line, Repeat } from './list';
import { cellsOf, SIGN, withCells } from './list';
import { repeatsIn } from './repeats';
import type { List } from './split';
import { quantityOf, unitChoice } from './units';
import { cautionOf, droppedBy } from './warnings';

export interface Preview {
  readonly lines: readonly Line[];
  readonly added: readonly Entry[];
  /** New quantities. Zero removes the row. */
  readonly changed: readonly { row: Known; quantity: number }[];
  /** The entries that are not added, as repeats. */
  readonly repeats: readonly Entry[];
  readonly net: number;
  /** What Add waits for. */
  readonly step: Choice | 'review' | undefined;
  /** Rows that stay in the calculation, though left out here. */
  readonly dropped: readonly Known[];
  /** Why the list, or some of it, may not belong in this record. */
  readonly mismatch: string;
}

/** Whether a line is shown before Add is. */
export function isDoubted({ form, cells, excluded }: Line): boolean {
  const asks = cells.some(
    ({ doubt, repeat }) => doubt ?? (repeat && repeat.why !== 'already')
  );
  return form === 'odd' || (asks && !excluded);
}

export function summaryOf({ added, changed }: Preview): string {
  const tickets = added.filter(({ quantity }) => quantity > 0).length;
  return words.paste.summary(tickets, added.length - tickets, changed.length);
}

function entriesIn(lines: Line[], context: Context): Entry[] {
  return lines.flatMap((line) =>
    line.cells.flatMap((cell) => {
      const sign = SIGN[cell.role];
      return sign
        ? { line, cell, quantity: sign * quantityOf(cell, context) }
        : [];
    })
  );
}

/** Ticks what counts, unless the calculation or the list already has it. */
function compared(lines: Line[], known: Known[], context: Context): Line[] {
  const entries = entriesIn(lines, context);
  // A ticket that the list leaves out is not its reissue under another number.
  const left = new Set(cellsOf(lines).map(ticketKey).filter(Boolean));
  for (const { cell } of entries) left.delete(ticketKey(cell));
  const standing = known.filter((one) => !left.has(ticketKey(one)));
  const repeats = repeatsIn(entries, standing);
  /** A load that was typed net of its row's waste has that off already. */
  const netted = (waste: Cell, [load]: readonly Cell[]): Repeat | undefined => {
    const row = load && waste.name && !load.anyway && repeats.get(load)?.row;
    const net = load && quantityOf(load, context) - quantityOf(waste, context);
    return row && agree(row.quantity, net ?? NaN)
      ? { why: 'already' }
      : undefined;
  };
  return withCells(lines, (cell, { cells }) => {
    const repeat = cell.another
      ? undefined
      : (repeats.get(cell) ?? netted(cell, cells));
    const counts = cell.role !== 'off' && quantityOf(cell, context) > 0;
    return { repeat, ticked: repeat ? cell.anyway === true : counts };
  });
}

/** What the list would change, and what must be answered first. */
export function previewOf(
  list: List,
  known: Known[],
  context: Context
): Preview {
  const { drop, seen } = context.answers;
  const read = readLines(list, context);
  const lines = compared(read.lines, known, context);
  const entries = entriesIn(lines, context);
  const left = droppedBy(lines, known, list);
  const [added, repeats]: [Entry[], Entry[]] = [[], []];
  const changed = drop ? left.map((row) => ({ row, quantity: 0 })) : [];
  for (const entry of entries) {
    const { ticked, repeat, times = -1 } = entry.cell;
    const row = repeat?.why === 'changed' && repeat.row;
    const count = Math.min(entry.line.cells[times]?.value ?? 1, 99);
    if (ticked && row) changed.push({ row, quantity: entry.quantity });
    if (ticked && !row)
      added.push(...indexesTo(Math.floor(count)).map(() => entry));
    else if (repeat) repeats.push(entry);
  }
  // A rejected truck stays rejected, whatever it weighed.
  const laid = changed.filter(({ row }) => row.net !== 0);
  const net = exactSum([
    ...[...added, ...laid].map(({ quantity }) => quantity),
    ...laid.map(({ row, quantity }) => -(quantity ? row.quantity : row.net)),
  ]);
  const counting = entries.map(({ cell }) => cell);
  const review = !seen && lines.some(isDoubted) ? 'review' : undefined;
  const step = read.choice ?? unitChoice(counting, context) ?? review;
  const mismatch = cautionOf(lines, known, context, list);
  const dropped = drop ? [] : left;
  return { lines, added, changed, repeats, net, step, dropped, mismatch };
}
