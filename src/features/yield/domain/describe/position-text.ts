import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import { holds } from '../run-extent';
import { type Position } from '../runs';

/** A station, with its run's name where more than one run has that station. */
export function positionText(
  { run, stationFt }: Position,
  { runs }: Analysis
): string {
  const station = format.station(stationFt);
  const elsewhere = runs.some(
    (other) =>
      other !== run &&
      !(other.continues && other.index === run.index + 1) &&
      holds(other, stationFt)
  );
  return elsewhere ? words.checks.stationIn(station, run.name) : station;
}

/** Where a quantity ends, which with no position is beyond the section. */
export function reachText(
  position: Position | null,
  analysis: Analysis
): string {
  if (position) return positionText(position, analysis);
  const last = analysis.runs
    .filter(({ extent }) => extent !== 'unreached')
    .at(-1);
  // Only 0+00 stops an open run.
  return words.finish.past(
    format.station(last && last.extent !== 'open' ? last.endStaFt : 0)
  );
}
