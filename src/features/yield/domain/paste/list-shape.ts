import { err, ok, type Result } from 'neverthrow';

import { FULL_TRUCK, MOST_ROWS } from '@/roadway/limits';
import type { QuantityUnit } from '@/roadway/materials';

import { amountIn, isNumeric, unitOnLine } from './cells';
import {
  isNamed,
  type ListUnit,
  type Role,
  roleOf,
  unitNamedIn,
} from './names';
import {
  type ListLine,
  mostly,
  type Refusal,
  splitLines,
  type SplitList,
} from './split-lines';

const MOST_CHARACTERS = 1_000_000;
/** Far more lines than 500 tickets with their titles and blank rows. */
const MOST_LINES = MOST_ROWS.ticket * 8;
const MOST_COLUMNS = 100;
/** A truckload in pounds. */
const POUNDS = { from: 2000, to: 100_000 };

export const TOTAL =
  /^(grand |sub[- ]?|daily |day )?totals?\b|^(sum|average|avg|count)\b/i;
export const VOID = /^(void(ed)?|cancell?ed|deleted)$/i;

export interface Column {
  readonly index: number;
  readonly name: string;
  readonly role: Role | null;
  readonly unit: ListUnit | null;
  readonly cells: readonly string[];
  /** The middle value, or null where the column does not hold numbers. */
  readonly median: number | null;
}

/** A pasted list, taken apart but not yet read as tickets. */
export interface ListShape extends SplitList {
  readonly header: ListLine | null;
  readonly columns: readonly Column[];
}

export function looksLikePounds(quantity: number): boolean {
  return quantity >= POUNDS.from;
}

export function hasNumber({ cells }: ListLine): boolean {
  return cells.some(isNumeric);
}

export function isHeading(line: ListLine): boolean {
  return (
    !hasNumber(line) &&
    line.cells.some(isNamed) &&
    !line.cells.some((cell) => VOID.test(cell))
  );
}

/** The line with the most column names that stands above most of the figures. */
function findHeader({ lines, separator }: SplitList): ListLine | null {
  const figures = lines.filter(hasNumber);
  const middle = figures[Math.floor(figures.length / 2)]?.number ?? 0;
  const score = ({ cells }: ListLine): number => cells.filter(isNamed).length;
  const candidates = lines.filter(
    (line) =>
      line.number < middle &&
      isHeading(line) &&
      (separator !== ' ' || line.cells.every(isNamed))
  );
  return candidates.sort((a, b) => score(b) - score(a))[0] ?? null;
}

function columnsOf(list: SplitList, header: ListLine | null): Column[] {
  const body = list.lines.filter(
    (line) =>
      line.number > (header?.number ?? 0) &&
      hasNumber(line) &&
      !line.cells.some((cell) => TOTAL.test(cell))
  );
  const width = Math.max(0, ...body.map(({ cells }) => cells.length));

  return Array.from(
    { length: Math.min(width, MOST_COLUMNS) },
    (_none, index) => {
      const name = header?.cells[index] ?? '';
      const cells = body.map((line) => line.cells[index] ?? '');
      const unit =
        unitNamedIn(name) ??
        body.map((line) => unitOnLine(line, index)).find(Boolean) ??
        null;
      const notation = { decimalComma: list.separator !== ',', unit };
      const values = cells
        .filter(isNumeric)
        .map((cell) => amountIn(cell, notation).unwrapOr(0))
        .sort((a, b) => a - b);
      const numeric = values.length >= cells.length / 2;
      const median = numeric
        ? (values[Math.floor((values.length - 1) / 2)] ?? null)
        : null;
      return { index, name, role: roleOf(name), unit, cells, median };
    }
  );
}

/** `21.62, 21.18, 21.81` on one line is three loads, not three columns. */
function unfold(list: SplitList): SplitList {
  const [line, ...others] = list.lines.filter(hasNumber);
  const cells = line?.cells.filter(Boolean) ?? [];
  const notation = { decimalComma: true, unit: null };
  const loads = cells.every(
    (cell) => amountIn(cell, notation).unwrapOr(Infinity) <= FULL_TRUCK.tons
  );
  return line &&
    others.length === 0 &&
    cells.length > 2 &&
    loads &&
    !findHeader(list)
    ? { ...list, lines: cells.map((cell) => ({ ...line, cells: [cell] })) }
    : list;
}

export function shapeOf(text: string): Result<ListShape, Refusal> {
  if (text.length > MOST_CHARACTERS) return err('tooLarge');
  if (text.trim() === '') return err('empty');
  if ((text.match(/\d[^\r\n]*/g)?.length ?? 0) > MOST_LINES)
    return err('tooMany');

  return splitLines(text)
    .map(unfold)
    .andThen((list) => {
      if (list.lines.length > MOST_LINES) return err<never, Refusal>('tooMany');
      const header = findHeader(list);
      const columns = columnsOf(list, header);
      return columns.some(({ median }) => median !== null)
        ? ok({ ...list, header, columns })
        : err<never, Refusal>('noQuantities');
    });
}

function countsUp({ cells }: Column): boolean {
  const whole = cells.filter((cell) => /^\d+$/.test(cell)).map(Number);
  return (
    whole.length > cells.length / 2 &&
    whole.every((value, index) => value > (whole[index - 1] ?? -1))
  );
}

function only<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

/** The column of net quantities, or null where there is doubt. */
export function guessColumn(
  { columns }: ListShape,
  unit: QuantityUnit
): Column | null {
  const numeric = columns.filter(({ median }) => median !== null);
  const named = numeric.filter(
    ({ role }) => role === 'net' || role === 'quantity'
  );
  if (named.length > 0) {
    const net = named.filter(({ role }) => role === 'net');
    const best = net.length > 0 ? net : named;
    return only(best) ?? only(best.filter((column) => column.unit === unit));
  }

  const unnamed = numeric.filter(({ role }) => role === null);
  const loads = unnamed.filter((column) => {
    const median = column.median ?? 0;
    const plausible =
      median <= FULL_TRUCK.tons ||
      (looksLikePounds(median) && median <= POUNDS.to);
    return plausible && !countsUp(column);
  });
  const decimal = unnamed.filter(({ cells }) =>
    mostly(cells, (cell) => /[.,]\d/.test(cell))
  );
  return only(unnamed) ?? only(loads) ?? only(decimal);
}

/** Ticket numbers: the column so named, or the first that could hold them. */
export function ticketColumn(
  { columns }: ListShape,
  quantity: Column
): Column | undefined {
  const others = columns.filter((column) => column !== quantity);
  return (
    others.find(({ role }) => role === 'ticket') ??
    others.find(({ role }) => role === 'numbering') ??
    others.find(
      ({ name, cells }) =>
        name === '' &&
        mostly(cells, (cell) => /^[a-z]*-?\d+(-\d+)?[a-z]?$/i.test(cell))
    )
  );
}
