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

/** The numbers whose ticket, or whose line's mix or job, an earlier list left out. */
export function leftOutIn(
  lines: readonly Line[],
  leftOut: ReadonlySet<string>
): Set<Cell> {
  const isLeft = (key: string): boolean => leftOut.has(key);
  return new Set(
    lines.flatMap(({ text, cells }) =>
      text.split(' · ').some(isLeft)
        ? cells
        : cells.filter((cell) => [leftOutKey(cell)].flat().some(isLeft))
    )
  );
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
