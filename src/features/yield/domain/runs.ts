import memoizeOne from 'memoize-one';

import { words } from '@/core/words';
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
import type { YieldValues } from './fields';
import {
  answeredFt,
  carriesOn,
  type CheckedSegment,
  type Extent,
  extentOf,
  holds,
} from './run-extent';
import { segmentName } from './section';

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

export function runWithId(
  { runs }: Pick<Layout, 'runs'>,
  id: string | null | undefined
): Run | undefined {
  return runs.find(({ segment }) => segment.id === id);
}

/** The Constant run is no segment to the user, so it has no segment's name. */
export function runName(run: Run, { section }: YieldValues): string {
  return section === 'constant' ? words.runEnd.theRun : run.name;
}

/** The answers for every run but these. The same list where none is theirs. */
export function endsExcept(
  ends: readonly RunEnd[],
  runs: readonly Run[]
): readonly RunEnd[] {
  const ids = new Set(runs.map(({ segment }) => segment.id));
  const kept = ends.filter(({ id }) => !ids.has(id));
  return kept.length < ends.length ? kept : ends;
}
