import { err, ok, type Result } from 'neverthrow';

import { middleOf } from '@/core/helpers/lists';

import { TICKETS } from '../../rows/ticket/domain/schema';
import { amountIn, isNumeric, unitOnLine } from './cells';
import {
  isNamed,
  type ListUnit,
  type Role,
  roleOf,
  TOTAL,
  unitNamedIn,
} from './names';
import { asRunOfLoads } from './run-of-loads';
import {
  type ListLine,
  type Refusal,
  splitLines,
  type SplitList,
} from './split-lines';

const MOST_CHARACTERS = 1_000_000;
/** Far more lines than 500 tickets with their titles and blank rows. */
const MOST_LINES = TICKETS.most * 8;
const MOST_COLUMNS = 100;
/** What a chat app puts before a copied message: `[1/6/27, 9:15 PM] Joe: `. */
const CHAT_PREFIX = /^\[[^\]]{0,30}\d:\d\d[^\]]{0,20}\] [^:]{1,40}: /;

export interface Column {
  readonly index: number;
  readonly name: string;
  readonly role: Role | null;
  readonly unit: ListUnit | null;
  readonly cells: readonly string[];
  readonly values: readonly number[];
  /** The middle value, or null where the column does not hold numbers. */
  readonly median: number | null;
}

/** A pasted list, taken apart but not yet read as tickets. */
export interface ListShape extends SplitList {
  readonly header: ListLine | null;
  readonly columns: readonly Column[];
}

function hasNumber({ cells }: ListLine): boolean {
  return cells.some(isNumeric);
}

export function isHeading(line: ListLine): boolean {
  return !hasNumber(line) && line.cells.some(isNamed);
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
        .map((cell) => amountIn(cell, notation).unwrapOr(0));
      const median =
        values.length >= cells.length / 2 ? middleOf(values) : null;
      return { index, name, role: roleOf(name), unit, cells, values, median };
    }
  );
}

export function shapeOf(text: string): Result<ListShape, Refusal> {
  if (text.length > MOST_CHARACTERS) return err('tooLarge');
  if (text.trim() === '') return err('empty');
  if ((text.match(/\d[^\r\n]{0,2000}/g)?.length ?? 0) > MOST_LINES)
    return err('tooMany');

  const rawLines = text
    .split(/\r\n|[\r\n\u2028]/)
    .map((line) => line.replace(CHAT_PREFIX, ''));
  const run = asRunOfLoads(rawLines);
  return (run ? ok(run) : splitLines(rawLines)).andThen((list) => {
    if (list.lines.length > MOST_LINES) return err<never, Refusal>('tooMany');
    const header = findHeader(list);
    const columns = columnsOf(list, header);
    return columns.some(({ median }) => median !== null)
      ? ok({ ...list, header, columns })
      : err<never, Refusal>('noQuantities');
  });
}
