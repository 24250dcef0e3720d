import { err, ok, type Result } from 'neverthrow';

import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { type QuantityUnit } from '@/roadway/materials';
import { exactSum } from '@/roadway/rounding';
import { looksLikePounds } from '@/roadway/typos';

import { guessColumn } from './guess-columns';
import type { Column, ListShape } from './list-shape';
import {
  type LeftOut,
  type Pasted,
  type PasteUnit,
  readLines,
} from './read-line';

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

export function unitsFor(unit: QuantityUnit): readonly PasteUnit[] {
  return unit === 'tons' ? ['tons', 'lb'] : ['cy'];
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

function sumOf(tickets: readonly Pasted[]): number {
  return exactSum(tickets.map(({ quantity }) => quantity));
}

/** A last line, whatever its label, that adds up the ones above it. */
function endsInBareTotal(
  tickets: readonly Pasted[],
  unit: QuantityUnit
): boolean {
  const ticket = tickets.at(-1);
  const above = tickets.slice(0, -1);
  if (ticket === undefined) return false;
  const unlike =
    ticket.quantity > FULL_TRUCK[unit] ||
    (ticket.ticketNo === '' && above.every(({ ticketNo }) => ticketNo));
  return (
    above.length > 1 &&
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

  const results = readLines(shape, column, unit.value);
  const tickets = results.flatMap((result) =>
    result.isOk() ? result.value : []
  );
  const leftOut = results.flatMap((result) =>
    result.isErr() ? result.error : []
  );
  const line =
    shape.lines[results.map((result) => result.isOk()).lastIndexOf(true)];
  if (line && endsInBareTotal(tickets, target)) {
    tickets.pop();
    leftOut.push({ line, why: why.total, expected: true });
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
