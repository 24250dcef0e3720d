import { present } from '@/core/helpers/lists';

import { leftOutKey } from '../../domain/record/ticket-numbers';
import type { Cell, Known, Line } from './list';

/** What the record has left out or removed, and has not taken in since. */
export function leftOutOf(
  stored: string,
  known: readonly Known[]
): Set<string> {
  const here = new Set(known.flatMap(leftOutKey));
  return new Set(stored.split('\n').filter((key) => key && !here.has(key)));
}

/** Whether an earlier list left out this load's ticket, or its mix or job. */
export function wasLeftOut(
  cell: Cell,
  { text }: Line,
  leftOut: ReadonlySet<string>
): boolean {
  return [leftOutKey(cell), text.split(' · ')]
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
    ...known.flatMap(leftOutKey),
    ...lines
      .filter(({ cells }) => cells.some(counts))
      .flatMap((line) => [
        ...kindsOf(line),
        ...line.text.split(' · '),
        ...line.cells.filter(counts).flatMap(leftOutKey),
      ]),
  ]);
  const left = lines.flatMap((line) => [
    ...(line.excluded ? kindsOf(line) : []),
    ...line.cells.filter(({ role }) => role === 'off').flatMap(leftOutKey),
  ]);
  return present([...new Set([...leftOut, ...left])])
    .filter((key) => !counted.has(key))
    .join('\n');
}
