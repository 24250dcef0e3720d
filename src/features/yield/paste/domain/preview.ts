import { indexesTo, present } from '@/core/helpers/lists';
import { exactSum } from '@/roadway/rounding';

import { numberKey, ticketKey } from '../../domain/record/ticket-numbers';
import { readLines } from './lines';
import { type Cell, type Choice, type Context, type Line, SIGN } from './list';
import { mismatchOf, olderText } from './mismatch';
import { type Entry, type Known, type Repeat, repeatsIn } from './repeats';
import type { List } from './split';
import { quantityOf, unitChoice } from './units';
import { says } from './vocabulary';

export interface ShownCell extends Cell {
  /** Add adds it. */
  readonly ticked: boolean;
  readonly repeat?: Repeat;
}

export interface ShownLine extends Line {
  readonly cells: readonly ShownCell[];
  /** It is shown before Add is. */
  readonly doubted: boolean;
}

export interface Changes {
  readonly added: readonly Entry[];
  /** New quantities. Zero removes the row. */
  readonly changed: readonly { row: Known; quantity: number }[];
  /** Each entry that the calculation or the list already has. */
  readonly repeats: ReadonlyMap<Entry, Repeat>;
}

export interface Preview extends Changes {
  readonly net: number;
  readonly lines: readonly ShownLine[];
  /** What Add waits for. */
  readonly step: Choice | 'review' | undefined;
  /** Rows that stay in the calculation, though left out here. */
  readonly dropped: readonly Known[];
  /** Why the list, or some of it, may not belong in this record. */
  readonly mismatch: string;
}

function changesOf(entries: Entry[], known: readonly Known[]): Changes {
  const repeats = repeatsIn(entries, known);
  const changed = [...repeats].flatMap(([{ cell, quantity }, { why, row }]) =>
    row && why === 'changed' && cell.anyway ? { row, quantity } : []
  );
  const added = entries.flatMap((entry) => {
    const { line, cell, quantity } = entry;
    const why = repeats.get(entry)?.why;
    if (quantity === 0 || why === 'changed' || (why && !cell.anyway)) return [];
    const count = Math.min(line.cells[cell.times ?? -1]?.value ?? 1, 99);
    return indexesTo(Math.floor(count)).map(() => entry);
  });
  return { added, changed, repeats };
}

function numbersOf(cells: readonly Pick<Cell, 'ticketNo'>[]): Set<string> {
  return new Set(cells.flatMap(({ ticketNo }) => numberKey(ticketNo) || []));
}

/** Rows of the calculation that the list leaves out, remarks on, or lacks among others that it has. */
function droppedFrom(
  known: readonly Known[],
  lines: readonly Line[],
  counting: readonly Cell[],
  { repeats }: Changes,
  { table }: List
): Known[] {
  const counted = numbersOf(counting);
  const left = numbersOf(lines.flatMap(({ cells }) => cells));
  for (const { form, text } of lines)
    for (const number of form === 'odd' ? (text.match(/\d{3,}/g) ?? []) : [])
      left.add(numberKey(number));
  const remarked = new Set(
    lines.flatMap(({ form, cells }) =>
      form === 'odd'
        ? cells
            .filter(({ whole, role }) => !whole && role === 'off')
            .map(({ value }) => value)
        : []
    )
  );
  const matched = new Set(present([...repeats.values()].map(({ row }) => row)));
  const inTurn = lines.flatMap(({ form, cells }) =>
    form === 'odd' ? [] : cells
  );
  const serials = [...numbersOf(inTurn)]
    .filter((key) => counted.has(key))
    .map(Number);
  const [least, most] = [Math.min(...serials), Math.max(...serials)];
  const deducts =
    counting.some(({ role }) => role === 'deduction') ||
    (table?.header?.fields ?? []).some(
      (name) => says(name, 'minus') && !says(name, 'other', 'word')
    );
  const tickets = known.filter(({ quantity }) => quantity > 0);
  // Only a table claims to hold every load.
  const complete = Boolean(table);
  const overMost =
    matched.size >= tickets.length / 2 && counting.length >= tickets.length;
  return known.filter((one) => {
    const key = numberKey(one.ticketNo);
    if (matched.has(one) || one.net === 0) return false;
    if (one.quantity < 0) return deducts && counted.has(key);
    const passed = matched.size > 0 && +key > least && +key < most;
    return (
      !counted.has(key) &&
      (left.has(key) ||
        remarked.has(one.quantity) ||
        (complete && (passed || overMost)))
    );
  });
}

/** What the list would change, and what must be answered first. */
export function previewOf(
  list: List,
  known: readonly Known[],
  context: Context
): Preview {
  const read = readLines(list, context);
  const entries = read.lines.flatMap((line) =>
    line.cells
      .filter(({ role }) => role !== 'off')
      .map((cell) => {
        return {
          line,
          cell,
          quantity: quantityOf(cell, context) * SIGN[cell.role],
        };
      })
  );
  const counting = entries.map(({ cell }) => cell);
  const counted = numbersOf(counting);
  const listed = numbersOf(read.lines.flatMap(({ cells }) => cells));
  // A ticket that the list leaves out is not its reissue under another number.
  const standing = known.filter((one) => {
    const key = ticketKey(one);
    return counted.has(key) || !listed.has(key);
  });
  const own = changesOf(entries, standing);
  const left = droppedFrom(known, read.lines, counting, own, list);
  const [removed, dropped] = context.answers.drop ? [left, []] : [[], left];
  const changes = {
    ...own,
    changed: [...own.changed, ...removed.map((row) => ({ row, quantity: 0 }))],
  };
  const { added } = changes;
  // A rejected truck stays rejected, whatever it weighed.
  const changed = changes.changed.filter(({ row }) => row.net !== 0);
  const net = exactSum([
    ...[...added, ...changed].map(({ quantity }) => quantity),
    ...changed.map(({ row, quantity }) => -(quantity ? row.quantity : row.net)),
  ]);

  const repeats = new Map(
    [...changes.repeats].map(([{ cell }, one]) => [cell, one])
  );
  const adding = new Set(added.map(({ cell }) => cell));
  const lines = read.lines.map((line): ShownLine => {
    const cells = line.cells.map((cell) => {
      const repeat = repeats.get(cell);
      return {
        ...cell,
        repeat,
        ticked:
          adding.has(cell) || !!(repeat?.why === 'changed' && cell.anyway),
      };
    });
    const asks = cells.some(
      ({ doubt, repeat }) => doubt ?? (repeat && repeat.why !== 'already')
    );
    return {
      ...line,
      cells,
      doubted: line.form === 'odd' || (asks && !line.excluded),
    };
  });

  const unseen = !context.answers.seen && lines.some(({ doubted }) => doubted);
  const choice = read.choice ?? unitChoice(counting, context);
  const step = choice ?? (unseen ? 'review' : undefined);
  const mismatch = present([
    mismatchOf(list, lines, context),
    olderText(lines, added, changes.repeats),
  ]).join(' ');
  return { ...changes, net, lines, step, dropped, mismatch };
}
