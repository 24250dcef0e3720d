import memoizeOne from 'memoize-one';

import {
  areaAlong,
  distanceBetween,
  type RunGeometry,
  type Sign,
  stationAlong,
} from '@/roadway/sections';

import type { Check } from '../rows/check/domain/schema';
import type { RunEnd } from '../rows/run-end/domain/schema';
import type { Segment } from '../rows/segment/domain/schema';
import { segmentName } from './section';

/** A segment with its direction, and what the checks say about it. */
interface CheckedSegment {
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
type Extent = 'whole' | 'stopped' | 'open' | 'unreached' | 'unknown';

/** A segment as far as it counts, after the ones before it in paving order. */
export interface Run extends CheckedSegment {
  readonly extent: Extent;
  /** It carries straight on from the run before it. */
  readonly continues: boolean;
  readonly geometry: RunGeometry;
  readonly endStaFt: number;
  readonly lengthFt: number;
  readonly areaSf: number;
  readonly beforeFt: number;
  readonly beforeSf: number;
}

/** A station within a run, and how much of the section lies behind it. */
export interface Position {
  readonly run: Run;
  readonly stationFt: number;
  readonly progressFt: number;
  readonly areaSf: number;
}

export type Misplacement = 'noSegment' | 'outside' | 'outOfOrder';

export interface Layout {
  readonly runs: readonly Run[];
  /** For each check, where it stands or why it cannot. */
  readonly positions: readonly (Position | Misplacement)[];
}

/** Feet from a run's start to a station. Negative is behind the start. */
export function alongRun(
  { segment, sign }: Pick<Run, 'segment' | 'sign'>,
  stationFt: number
): number {
  return sign * (stationFt - segment.startStaFt);
}

/** Whether a station is within a run's plan. An open run has no far limit. */
export function holds(
  run: Pick<Run, 'segment' | 'sign'>,
  stationFt: number
): boolean {
  const { endStaFt } = run.segment;
  return (
    alongRun(run, stationFt) >= 0 &&
    (endStaFt === null || (endStaFt - stationFt) * run.sign >= 0)
  );
}

export function positionIn(run: Run, stationFt: number): Position {
  const alongFt = distanceBetween(run.segment.startStaFt, stationFt);
  return {
    run,
    stationFt,
    progressFt: run.beforeFt + alongFt,
    areaSf: run.beforeSf + areaAlong(run.geometry, alongFt),
  };
}

/** An open run takes its direction from its first check, or else `guess`. */
function signOfRun(
  { id, startStaFt, endStaFt }: Segment,
  checks: readonly Check[],
  end: RunEnd | undefined,
  guess: Sign
): Sign {
  const toward =
    endStaFt ??
    checks.find((one) => one.segmentId === id && one.stationFt !== startStaFt)
      ?.stationFt ??
    end?.stationFt ??
    null;
  if (toward === null) return guess;
  return toward < startStaFt ? -1 : 1;
}

function carriesOn(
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
function answeredFt(run: CheckedSegment): number | null {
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
  readonly previous: Run | undefined;
  readonly continues: boolean;
  /** It runs straight on into road that is known to be paved. */
  readonly leadsOn: boolean;
  /** The run of the latest check, or −1. */
  readonly current: number;
  readonly finished: boolean;
}

function extentOf(run: CheckedSegment, around: Surroundings): Extent {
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

function checkedSegments(
  segments: readonly Segment[],
  checks: readonly Check[],
  ends: readonly RunEnd[],
  firstSign: Sign
) {
  const endOf = new Map(ends.map((end) => [end.id, end]));
  let sign = firstSign;
  const list = segments.map((segment, index) => {
    const end = endOf.get(segment.id);
    sign = signOfRun(segment, checks, end, sign);
    const checked: { checkedFt: number | null } = { checkedFt: null };
    return {
      segment,
      index,
      name: segmentName(segment, index),
      sign,
      end,
      ...checked,
    };
  });

  const byId = new Map(list.map((run) => [run.segment.id, run]));
  let current = -1;
  const located = checks.map(
    ({ segmentId, stationFt }): number | Misplacement => {
      const run = byId.get(segmentId);
      if (!run) return 'noSegment';
      if (!holds(run, stationFt)) return 'outside';
      const behind = (stationFt - (run.checkedFt ?? stationFt)) * run.sign < 0;
      if (run.index < current || behind) return 'outOfOrder';
      run.checkedFt = stationFt;
      return (current = run.index);
    }
  );
  return { list, located, current };
}

/** Lays the segments out as far as each counts, and finds the checks in them. */
export const layOut = memoizeOne(
  (
    segments: readonly Segment[],
    checks: readonly Check[],
    ends: readonly RunEnd[],
    finished: boolean,
    firstSign: Sign
  ): Layout => {
    const { list, located, current } = checkedSegments(
      segments,
      checks,
      ends,
      firstSign
    );
    const leadsOn: boolean[] = [];
    for (let index = list.length - 2; index >= 0; index--) {
      const next = list[index + 1];
      const paved =
        next &&
        (next.checkedFt !== null || (next.end && next.end.at !== 'none'));
      leadsOn[index] =
        carriesOn(list[index], next) && Boolean(paved || leadsOn[index + 1]);
    }

    const runs: Run[] = [];
    for (const run of list) {
      const { segment, index, sign, checkedFt } = run;
      const { startStaFt } = segment;
      const previous = runs.at(-1);
      const continues = carriesOn(previous, run);
      const extent = extentOf(run, {
        previous,
        continues,
        current,
        finished,
        leadsOn: leadsOn[index] ?? false,
      });
      const endStaFt =
        (extent === 'whole' ? segment.endStaFt : answeredFt(run)) ??
        checkedFt ??
        startStaFt;
      const geometry = {
        ...segment,
        endStaFt: segment.endStaFt ?? stationAlong(startStaFt, sign, 1),
      };
      const lengthFt = distanceBetween(startStaFt, endStaFt);
      runs.push({
        ...run,
        ...{ extent, continues, geometry, endStaFt, lengthFt },
        areaSf: areaAlong(geometry, lengthFt),
        beforeFt: previous ? previous.beforeFt + previous.lengthFt : 0,
        beforeSf: previous ? previous.beforeSf + previous.areaSf : 0,
      });
    }

    const positions = located.map((place, index) => {
      if (typeof place === 'string') return place;
      const run = runs[place];
      return run ? positionIn(run, checks[index]?.stationFt ?? 0) : 'noSegment';
    });
    return { runs, positions };
  }
);

/** A run and those that carry straight on from it: one lane, as planned. */
export function laneFrom(runs: readonly Run[], first: Run): Run[] {
  const after = runs.slice(first.index + 1);
  const length = after.findIndex(({ continues }) => !continues);
  return [first, ...(length < 0 ? after : after.slice(0, length))];
}
