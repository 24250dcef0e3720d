import type { Sign } from '@/roadway/sections';

import type { RunEnd } from '../rows/run-end/domain/schema';
import type { Segment } from '../rows/segment/domain/schema';

/** A segment with its direction, and what the checks say about it. */
export interface CheckedSegment {
  readonly segment: Segment;
  readonly index: number;
  readonly name: string;
  readonly sign: Sign;
  /** Its latest check's station. */
  readonly checkedFt: number | null;
  readonly end: RunEnd | undefined;
}

/**
 * How much of a run counts.
 * - `whole`: to its planned end.
 * - `stopped`: to where the user said that it stopped.
 * - `open`: it has no planned end, so to its latest check.
 * - `unreached`: nothing.
 * - `unknown`: the crew has left it, and only the user can say where.
 */
export type Extent = 'whole' | 'stopped' | 'open' | 'unreached' | 'unknown';

/** Feet from a run's start to a station. Negative is behind the start. */
export function alongRun(
  { segment, sign }: Pick<CheckedSegment, 'segment' | 'sign'>,
  stationFt: number
): number {
  return sign * (stationFt - segment.startStaFt);
}

/** Whether a station is within a run's plan. An open run has no far limit. */
export function holds(
  run: Pick<CheckedSegment, 'segment' | 'sign'>,
  stationFt: number
): boolean {
  const { endStaFt } = run.segment;
  return (
    alongRun(run, stationFt) >= 0 &&
    (endStaFt === null || (endStaFt - stationFt) * run.sign >= 0)
  );
}

export function carriesOn(
  before: CheckedSegment | undefined,
  run: CheckedSegment | undefined
): boolean {
  if (!before || !run || before.sign !== run.sign) return false;
  const { endStaFt, label } = before.segment;
  const { startStaFt } = run.segment;
  return endStaFt === null
    ? startStaFt === before.checkedFt && label === run.segment.label
    : startStaFt === endStaFt;
}

/** The station that the user's answer stands for, if it still makes sense. */
export function answeredFt(run: CheckedSegment): number | null {
  const { end, segment, checkedFt } = run;
  if (!end) return null;
  const stationFt = {
    planned: segment.endStaFt,
    // The answer was about one check, and does not pass to another.
    check: (end.stationFt ?? checkedFt) === checkedFt ? checkedFt : null,
    station: end.stationFt,
    none: segment.startStaFt,
  }[end.at];
  const sound =
    stationFt !== null &&
    alongRun(run, stationFt) >= alongRun(run, checkedFt ?? segment.startStaFt);
  return sound ? stationFt : null;
}

interface Surroundings {
  readonly previous:
    | (CheckedSegment & { readonly extent: Extent; readonly endStaFt: number })
    | undefined;
  readonly continues: boolean;
  /** It runs straight on into road that is known to be paved. */
  readonly leadsOn: boolean;
  /** The run of the latest check, or −1. */
  readonly current: number;
  readonly finished: boolean;
}

export function extentOf(run: CheckedSegment, around: Surroundings): Extent {
  const { segment, index, checkedFt } = run;
  const { previous, continues, leadsOn, current, finished } = around;
  const planned = segment.endStaFt;
  const answer = answeredFt(run);
  if (answer !== null) {
    return answer === planned
      ? 'whole'
      : answer === segment.startStaFt
        ? 'unreached'
        : 'stopped';
  }
  if (run.end) return 'unknown';
  if (planned !== null && (leadsOn || checkedFt === planned)) return 'whole';

  const left = index < current || (finished && current >= 0);
  if (checkedFt !== null)
    return planned === null ? 'open' : left ? 'unknown' : 'whole';

  const cutOff = previous && previous.extent !== 'whole';
  const gap =
    previous &&
    alongRun(previous, previous.endStaFt) <
      alongRun(previous, segment.startStaFt);
  if (continues && gap) return 'unreached';
  // With no check to go by, what came after a run that stopped short is anyone's guess.
  if (finished && current < 0 && cutOff) return 'unknown';
  if (left) return continues || index < current ? 'unknown' : 'unreached';
  if (planned === null) return finished ? 'unknown' : 'open';
  return 'whole';
}
