import { joined, type Piece } from '../road/pieces';
import type { Analysis } from '.';
import type { LaidArea } from './areas';
import type { Comparison } from './comparison';
import { loadsLaid } from './placed';
import { between, type Tally } from './tallies';

/** The work between two checks, extra areas included. */
export interface Stretch extends Comparison {
  readonly pieces: readonly Piece[];
  readonly areas: readonly LaidArea[];
  readonly loads: number;
  /** At its end. */
  readonly tally: Tally;
}

export function stretchBetween(
  from: Tally | null,
  to: Tally,
  { road, areas, placed, theory }: Analysis
): Stretch {
  return {
    ...between(from, to, theory),
    pieces: joined(road.pieces.slice(from?.pieces, to.pieces)),
    areas: areas.slice(from?.areas, to.areas),
    loads: loadsLaid(placed.totals, from?.loads ?? 0, to.loads),
    tally: to,
  };
}

/** What counts, in stretches that add up to it. */
export function stretchesOf(analysis: Analysis): Stretch[] {
  const stretches: Stretch[] = [];
  for (let to = analysis.counted; to; to = to.from)
    stretches.unshift(stretchBetween(to.from, to, analysis));
  return stretches;
}
