import { err, ok, type Result } from 'neverthrow';

import type { Ticket } from '@/calculation/domain/rows';
import { words } from '@/core/words';
import {
  FULL_TRUCK,
  isWithin,
  LIMITS,
  MOST_CHARACTERS,
} from '@/roadway/limits';
import { LB_PER_TON, type QuantityUnit } from '@/roadway/materials';
import { exactProduct, exactSum } from '@/roadway/rounding';

import { amountIn, isNumeric, unitOnLine } from './cells';
import {
  type Column,
  guessColumn,
  hasNumber,
  isHeading,
  type ListShape,
  looksLikePounds,
  ticketColumn,
  TOTAL,
  VOID,
} from './list-shape';
import { type ListLine, mostly } from './split-lines';

export type PasteUnit = QuantityUnit | 'lb';
type Pasted = Pick<Ticket, 'ticketNo' | 'quantity' | 'note'>;

/** A line that gave no ticket. `expected` ones, such as titles, never would. */
export interface LeftOut {
  readonly line: ListLine;
  readonly why: string;
  readonly expected: boolean;
}

/** What the user has picked, where the list left doubt or was misjudged. */
export interface Picks {
  readonly column?: number;
  readonly unit?: PasteUnit;
}

export interface Preview {
  readonly column: Column | null;
  readonly unit: PasteUnit | null;
  readonly question: keyof typeof words.paste.questions | null;
  readonly tickets: readonly Pasted[];
  readonly sum: number;
  readonly leftOut: readonly LeftOut[];
}

const { why } = words.paste;
const LIGHTEST_LOAD_LB = 100;

export function unitsFor(unit: QuantityUnit): readonly PasteUnit[] {
  return unit === 'tons' ? ['tons', 'lb'] : ['cy'];
}

export function poundsAsTons(pounds: number): number {
  return exactProduct(pounds, 1 / LB_PER_TON);
}

function guessUnit(
  column: Column,
  unit: QuantityUnit
): Result<PasteUnit, 'unit' | 'otherUnit'> {
  const stated = unitsFor(unit).find((one) => one === (column.unit ?? unit));
  if (stated === undefined) return err('otherUnit');
  return looksLikePounds(column.median ?? 0) === (stated === 'lb')
    ? ok(stated)
    : err('unit');
}

function lineReader(
  shape: ListShape,
  column: Column,
  unit: PasteUnit
): (line: ListLine) => Result<Pasted, LeftOut> {
  const { header, separator, columns } = shape;
  const numbers = ticketColumn(shape, column);
  const notes = columns.find(({ role }) => role === 'note');
  const notation = { decimalComma: separator !== ',', unit };
  const hasDecimals = (cell: string): boolean => /[.,]\d/.test(cell);
  const mostHaveDecimals = mostly(column.cells, hasDecimals);

  const noteOf = ({ cells }: ListLine): string => {
    if (notes)
      return separator === ' '
        ? cells.slice(notes.index).join(' ')
        : (cells[notes.index] ?? '');
    const after = cells.slice(Math.max(column.index, numbers?.index ?? 0) + 1);
    return header || !after.some((cell) => /[a-z]{3}/i.test(cell))
      ? ''
      : after.join(' ').trim();
  };

  /** "SR 99 resurfacing" has a number where the quantities stand. */
  const isProse = (line: ListLine, cell: string, ticketNo: string): boolean =>
    header === null &&
    line.cells.some((one) => /^[a-z]+\W?$/i.test(one) || / /.test(one)) &&
    (numbers ? !/^\S*\d\S*$/.test(ticketNo) : mostHaveDecimals) &&
    !hasDecimals(cell);

  let started = false;
  return (line) => {
    const leave = (reason: string, expected = false): Result<never, LeftOut> =>
      err({ line, why: reason, expected });
    const { cells } = line;
    const cell = cells[column.index] ?? '';
    const ticketNo = (numbers && cells[numbers.index]) ?? '';
    const labels = cells.filter((_cell, index) => index !== notes?.index);
    const numbered = /^\S*\d\S*$/.test(ticketNo) && !TOTAL.test(ticketNo);

    if (header && line.number < header.number) return leave(why.title, true);
    if (
      line === header ||
      (header &&
        isHeading(line) &&
        mostly(cells, (one) => header.cells.includes(one)))
    ) {
      return leave(why.header, true);
    }
    if (!numbered && labels.some((one) => TOTAL.test(one)))
      return leave(why.total, true);
    if (
      !started &&
      !numbered &&
      !header &&
      ((!isNumeric(cell) && cells.join(' ').includes(' ')) ||
        isProse(line, cell, ticketNo))
    ) {
      return leave(why.title, true);
    }
    if (
      !started &&
      !hasNumber(line) &&
      !numbered &&
      !cells.some((one) => /\d/.test(one) || VOID.test(one))
    ) {
      return leave(why.title, true);
    }
    started = true;

    if (cells.some((one) => VOID.test(one))) return leave(why.voided);
    if (cell === '') return leave(why.noQuantity);
    if (isProse(line, cell, ticketNo)) return leave(why.notATicket);
    // An unquoted 21,62 or 43,240 has been cut in two.
    if (
      header &&
      separator === ',' &&
      cells.slice(header.cells.length).some(isNumeric)
    ) {
      return leave(why.extraCells);
    }
    const own = unitOnLine(line, column.index);
    if (own !== null && own !== unit && own !== column.unit)
      return leave(why.otherUnit);

    const amount = amountIn(cell, notation).unwrapOr(0);
    const quantity = unit === 'lb' ? poundsAsTons(amount) : amount;
    const note = noteOf(line);
    if (!isWithin(quantity, LIMITS.quantity)) return leave(why.notNumber(cell));
    if (unit === 'lb' && amount < LIGHTEST_LOAD_LB) return leave(why.tooLight);
    if (
      ticketNo.length > MOST_CHARACTERS.ticketNumber ||
      note.length > MOST_CHARACTERS.rowNote
    ) {
      return leave(why.tooLong);
    }
    return ok({ ticketNo, quantity, note });
  };
}

function sumOf(tickets: readonly Pasted[]): number {
  return exactSum(tickets.map(({ quantity }) => quantity));
}

/** A last line with no label or number that adds up the ones above it. */
function isBareTotal(
  ticket: Pasted,
  above: readonly Pasted[],
  unit: QuantityUnit
): boolean {
  const unlike =
    ticket.quantity > FULL_TRUCK[unit] ||
    above.every(({ ticketNo }) => ticketNo);
  return (
    above.length > 1 &&
    ticket.ticketNo === '' &&
    unlike &&
    Math.abs(sumOf(above) - ticket.quantity) < 0.005 * above.length
  );
}

/** Reads the list as tickets. Where it leaves doubt, it asks and reads none. */
export function previewOf(
  shape: ListShape,
  target: QuantityUnit,
  picks: Picks = {}
): Preview {
  const nothing = { tickets: [], sum: 0, leftOut: [] };
  const column =
    shape.columns[picks.column ?? -1] ?? guessColumn(shape, target);
  if (column === null)
    return { ...nothing, column, unit: null, question: 'column' };
  const unit = picks.unit ? ok(picks.unit) : guessUnit(column, target);
  if (unit.isErr())
    return { ...nothing, column, unit: null, question: unit.error };

  const read = lineReader(shape, column, unit.value);
  const tickets: Pasted[] = [];
  const leftOut: LeftOut[] = [];
  const lastFigures = shape.lines
    .filter(({ cells }) => isNumeric(cells[column.index]))
    .at(-1);
  for (const line of shape.lines) {
    const result = read(line);
    if (result.isErr()) leftOut.push(result.error);
    else if (
      line === lastFigures &&
      isBareTotal(result.value, tickets, target)
    ) {
      leftOut.push({ line, why: why.total, expected: true });
    } else tickets.push(result.value);
  }
  return {
    column,
    unit: unit.value,
    question: null,
    tickets,
    sum: sumOf(tickets),
    leftOut,
  };
}
