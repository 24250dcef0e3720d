import memoizeOne from 'memoize-one';

import type { Move } from '../record/move';
import type { Path } from './path';
import { laneLabel, type Planned } from './plan';

/** A move that went straight on, in a segment that it made: a change of width, depth or rate. */
export interface Change {
  readonly move: Move;
  readonly from: Planned;
  readonly to: Planned;
}

/** Whether a move made a segment that goes the same way as the one it left, under that label or none. */
export function carriesOn(move: Move, from: Planned, to: Planned): boolean {
  return (
    to.id === move.id &&
    from.sign === to.sign &&
    ['', laneLabel(from)].includes(to.label)
  );
}

export const changesIn = memoizeOne(({ points }: Path): Change[] =>
  points.flatMap(({ kind, row, at, onward }) =>
    kind === 'move' &&
    at &&
    at.stationFt === onward?.stationFt &&
    carriesOn(row, at.segment, onward.segment)
      ? { move: row, from: at.segment, to: onward.segment }
      : []
  )
);

/** The segments that such changes join to one, itself among them. */
export function joinedByChanges(id: string, path: Path): Planned[] {
  const chains: Planned[][] = [];
  for (const { from, to } of changesIn(path)) {
    const chain = chains.find((one) => one.includes(from));
    if (chain) chain.push(to);
    else chains.push([from, to]);
  }
  return chains.find((chain) => chain.some((one) => one.id === id)) ?? [];
}

/** The crew's rate, where it was changed mid-shift and so has replaced the record's. */
export function changedRateOf(path: Path): number | null {
  const rate = path.crew?.segment.spreadRateLbSy ?? null;
  return changesIn(path).some(({ to }) => to.spreadRateLbSy === rate)
    ? rate
    : null;
}
