import type { PavingPoint } from '@/calculation/domain/outcome';
import { distanceBetween, widthAlong } from '@/roadway/sections';

import type { SoundCheck } from './running-checks';
import type { Run } from './runs';

/** Where paving stands, or stopped: what the next piece of work starts from. */
export interface LastPaved {
  readonly run: Run;
  /** Null mid-shift, until there is a check. */
  readonly stationFt: number | null;
  readonly direction: 'up' | 'down';
  /** At that station or, where a taper has run out there, at its start. */
  readonly widthFt: number;
}

export function lastPavedOf({
  runs,
  latest,
  unfinished,
}: {
  readonly runs: readonly Run[];
  readonly latest: SoundCheck | null;
  readonly unfinished: boolean;
}): LastPaved | null {
  const paved = unfinished
    ? latest?.position.run
    : runs.filter(({ lengthFt }) => lengthFt > 0).at(-1);
  const run = paved ?? runs[0];
  if (!run) return null;
  const stationFt =
    (unfinished ? latest?.position.stationFt : paved?.endStaFt) ?? null;
  const { startStaFt, widthFt } = run.segment;
  const widthThere = widthAlong(
    run.geometry,
    distanceBetween(startStaFt, stationFt ?? startStaFt)
  );
  return {
    run,
    stationFt,
    direction: run.sign > 0 ? 'up' : 'down',
    widthFt:
      run.segment.endWidthFt === null
        ? widthFt
        : Math.round(widthThere * 100) / 100 || widthFt,
  };
}

/** Until a check says otherwise, the latest known station is the run's start. */
export function stoppedAt(last: LastPaved | null): PavingPoint | null {
  if (last === null) return null;
  const { run, direction, widthFt } = last;
  const { startStaFt, depthIn, spreadRateLbSy, label } = run.segment;
  const stationFt = last.stationFt ?? startStaFt;
  return { stationFt, direction, widthFt, depthIn, spreadRateLbSy, label };
}
