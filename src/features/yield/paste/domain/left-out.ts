import { present } from '@/core/helpers/lists';

import { numberKey } from '../../domain/record/ticket-numbers';
import type { Cell, Known, Line } from './list';

/** Shorter numbers are trucks', which come round again. */
const LEAST_DIGITS = 3;

function keyOf({ ticketNo }: Pick<Cell, 'ticketNo'>): string | [] {
  return ticketNo.length < LEAST_DIGITS ? [] : numberKey(ticketNo);
}

/** Whether an earlier list left out this load's ticket, or its mix or job. */
export function wasLeftOut(
  cell: Cell,
  { text }: Line,
  leftOut: ReadonlySet<string>
): boolean {
  return [keyOf(cell), text.split(' · ')]
    .flat()
    .some((key) => leftOut.has(key));
}

/** The ticket numbers and kinds of row that stand left out once these lines are added, one to a line. */
export function leftOutAfter(
  lines: readonly Line[],
  known: readonly Known[],
  leftOut: ReadonlySet<string>
): string {
  const counts = ({ role }: Cell): boolean => role === 'load';
  const kindsOf = ({ kind = '' }: Line): string[] => kind.split(' · ');
  const counted = new Set([
    ...known.flatMap(keyOf),
    ...lines
      .filter(({ cells }) => cells.some(counts))
      .flatMap((line) => [
        ...kindsOf(line),
        ...line.text.split(' · '),
        ...line.cells.filter(counts).flatMap(keyOf),
      ]),
  ]);
  const left = lines.flatMap((line) =>
    line.excluded
      ? kindsOf(line)
      : line.cells.filter(({ role }) => role === 'off').flatMap(keyOf)
  );
  return present([...new Set([...leftOut, ...left])])
    .filter((key) => !counted.has(key))
    .join('\n');
}
