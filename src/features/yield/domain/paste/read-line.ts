import { err, ok, type Result } from 'neverthrow';

import { words } from '@/core/words';
import { isWithin, LIMITS, MOST_CHARACTERS } from '@/roadway/limits';
import type { QuantityUnit } from '@/roadway/materials';
import { poundsAsTons } from '@/roadway/typos';

import type { Ticket } from '../../rows/ticket/domain/schema';
import { amountIn, hasDecimals, isNumeric, unitOnLine } from './cells';
import { ticketColumn } from './guess-columns';
import { type Column, isHeading, type ListShape } from './list-shape';
import { COUNT_OF_LOADS, GROSS_OR_TARE, TOTAL, VOID } from './names';
import { type ListLine, mostly } from './split-lines';

export type PasteUnit = QuantityUnit | 'lb';
export type Pasted = Pick<Ticket, 'ticketNo' | 'quantity' | 'note'>;

/** A line that gave no ticket. `expected` ones, such as titles, never would. */
export interface LeftOut {
  readonly line: ListLine;
  readonly why: string;
  readonly expected: boolean;
}

/** How one list is being read. */
interface Layout {
  readonly shape: ListShape;
  readonly quantity: Column;
  readonly numbers: Column | undefined;
  readonly notes: Column | undefined;
  readonly unit: PasteUnit;
  readonly mostHaveDecimals: boolean;
}

const { why } = words.paste;
const LIGHTEST_LOAD_LB = 100;
const FRACTION = /^(\d\/\d{1,2}|[¼-¾⅛-⅞])$/;

function cellOf({ cells }: ListLine, column: Column | undefined): string {
  return cells[column?.index ?? -1] ?? '';
}

function isNumbered(line: ListLine, { numbers }: Layout): boolean {
  return /^\S*\d\S*$/.test(cellOf(line, numbers));
}

/** "SR 99 resurfacing" has a number where the quantities stand. */
function isProse(line: ListLine, layout: Layout): boolean {
  return (
    layout.shape.header === null &&
    !line.cells.some(hasDecimals) &&
    line.cells.some((cell) => /^[a-z]+\W?$| /i.test(cell)) &&
    !isNumbered(line, layout) &&
    (layout.numbers !== undefined ||
      layout.mostHaveDecimals ||
      !isNumeric(cellOf(line, layout.quantity)))
  );
}

/** Why a line is no ticket at all: it is a title, a header or a total. */
function furniture(
  line: ListLine,
  layout: Layout,
  first: boolean
): string | null {
  const { header } = layout.shape;
  const labels = line.cells.filter(
    (_cell, index) => index !== layout.notes?.index
  );
  const text = labels.join(' ');

  if (header && line.number < header.number) return why.title;
  if (
    header &&
    isHeading(line) &&
    mostly(line.cells, (cell) => header.cells.includes(cell))
  ) {
    return why.header;
  }
  if (
    COUNT_OF_LOADS.test(text) ||
    (TOTAL.test(text) && !isNumbered(line, layout))
  ) {
    return why.total;
  }
  return first && isProse(line, layout) && !VOID.test(text) ? why.title : null;
}

function isVoided({ cells }: ListLine, { shape }: Layout): boolean {
  return cells.some(
    (cell, index) =>
      VOID.test(cell) ||
      (VOID.test(shape.header?.cells[index] ?? '') &&
        /^(y|yes|true|x|1)$/i.test(cell))
  );
}

/** Why a line that should be a ticket cannot be trusted as one. */
function defect(line: ListLine, layout: Layout): string | null {
  const { shape, quantity, unit } = layout;
  const { header, separator } = shape;
  const { cells } = line;
  const own = unitOnLine(line, quantity.index);

  if (isVoided(line, layout)) return why.voided;
  if (cellOf(line, quantity) === '') return why.noQuantity;
  if (isProse(line, layout)) return why.notATicket;
  if (!header && cells.some((cell) => GROSS_OR_TARE.test(cell)))
    return why.notNet;
  if (separator === ' ' && FRACTION.test(cells[quantity.index + 1] ?? '')) {
    return words.misread.fraction;
  }
  // An unquoted 21,62 or 43,240 has been cut in two.
  if (
    header &&
    separator === ',' &&
    cells.slice(header.cells.length).some(isNumeric)
  ) {
    return why.extraCells;
  }
  return own !== null && own !== unit && own !== quantity.unit
    ? why.otherUnit
    : null;
}

function noteOf(
  line: ListLine,
  { shape, quantity, numbers, notes }: Layout
): string {
  if (shape.header && (shape.separator !== ' ' || !notes))
    return cellOf(line, notes);
  const from =
    notes?.index ?? Math.max(quantity.index, numbers?.index ?? 0) + 1;
  const rest = line.cells.slice(from).join(' ').trim();
  return /[a-z]{3}/i.test(rest) ? rest : '';
}

function ticketOn(line: ListLine, layout: Layout): Result<Pasted, string> {
  const { shape, unit } = layout;
  const cell = cellOf(line, layout.quantity);
  const amount = amountIn(cell, {
    decimalComma: shape.separator !== ',',
    unit,
  }).unwrapOr(0);
  const quantity = unit === 'lb' ? poundsAsTons(amount) : amount;
  const ticketNo = cellOf(line, layout.numbers);
  const note = noteOf(line, layout);

  if (!isWithin(quantity, LIMITS.quantity)) return err(why.notNumber(cell));
  if (unit === 'lb' && amount < LIGHTEST_LOAD_LB) return err(why.tooLight);
  return ticketNo.length > MOST_CHARACTERS.ticketNumber ||
    note.length > MOST_CHARACTERS.rowNote
    ? err(why.tooLong)
    : ok({ ticketNo, quantity, note });
}

/** Each line as a ticket, or why it is not one. */
export function readLines(
  shape: ListShape,
  quantity: Column,
  unit: PasteUnit
): Result<Pasted, LeftOut>[] {
  const layout: Layout = {
    ...{ shape, quantity, unit },
    numbers: ticketColumn(shape, quantity),
    notes: shape.columns.find(({ role }) => role === 'note'),
    mostHaveDecimals: mostly(quantity.cells, hasDecimals),
  };
  let first = true;
  return shape.lines.map((line) => {
    const expected = furniture(line, layout, first);
    if (expected) return err({ line, why: expected, expected: true });
    first = false;
    const reason = defect(line, layout);
    return (reason ? err(reason) : ticketOn(line, layout)).mapErr((why) => ({
      line,
      why,
      expected: false,
    }));
  });
}
