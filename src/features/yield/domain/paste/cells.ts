import type { Result } from 'neverthrow';

import { type Misread, parseNumber } from '@/roadway/numbers';
import { fixed } from '@/roadway/rounding';

import { type ListUnit, UNIT_WORDS, unitNamedIn } from './names';
import type { ListLine } from './split-lines';

const SUFFIX = new RegExp(`^(.*?\\d\\.?)\\s*(${UNIT_WORDS})\\.?$`, 'i');
const UNIT_CELL = /^(tons?|lbs?|cy|kg|tonnes?)$/i;
const NUMERAL = /^[-−+]?[\d.,' \u00a0\u202f]*\d[.,]?$/;

function numeralOf(cell: string): string {
  return SUFFIX.exec(cell)?.[1] ?? cell;
}

export function isNumeric(cell: string | undefined): boolean {
  return NUMERAL.test(numeralOf(cell ?? ''));
}

/** The unit written after a line's quantity, or in a cell of its own. */
export function unitOnLine(
  { cells }: ListLine,
  column: number
): ListUnit | null {
  const word =
    SUFFIX.exec(cells[column] ?? '')?.[2] ??
    cells.find((cell) => UNIT_CELL.test(cell));
  return word === undefined ? null : unitNamedIn(word);
}

export interface Notation {
  /** `21,62` is 21.62 only where commas do not split the columns. */
  readonly decimalComma: boolean;
  /** `21,620` is 21.62 when it is known to be tons or yards. */
  readonly unit: ListUnit | null;
}

export function amountIn(
  cell: string,
  notation: Notation
): Result<number, Misread> {
  let text = numeralOf(cell);
  const decimals = /^\d+,(\d+)$/.exec(text)?.[1];
  const small = notation.unit === 'tons' || notation.unit === 'cy';
  if (notation.decimalComma && decimals && (decimals.length !== 3 || small)) {
    text = text.replace(',', '.');
  }
  // A spreadsheet can export 21.62 as 21.620000000000001.
  return parseNumber(
    /^\d{1,9}\.\d{10,}$/.test(text) ? fixed(Number(text), 6) : text
  );
}

export function hasDecimals(cell: string): boolean {
  return /\d[.,]\d/.test(cell);
}
