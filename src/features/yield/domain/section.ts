import memoizeOne from 'memoize-one';

import type { FieldParser, NameIn } from '@/calculation/domain/field-parser';
import { needsDepth } from '@/calculation/domain/material/lift';
import { readDepth } from '@/calculation/domain/material/read';
import { words } from '@/core/words';
import {
  type MaterialParams,
  quantityPerSquareFoot,
} from '@/roadway/materials';
import {
  areaAlong,
  distanceBetween,
  holds,
  lengthOf,
} from '@/roadway/sections';

import type { Segment } from '../rows/segment/domain/schema';
import type { YieldValues } from './fields';

/** The Constant run's id. The segment made from it keeps it, and its checks. */
const CONSTANT_RUN = '00000000-0000-0000-0000-000000000000';

/** A segment in its place: after the ones before it in the list. */
export interface Run {
  readonly segment: Segment;
  readonly index: number;
  readonly name: string;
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

/** Theoretical quantities along a section. */
export interface PlanQuantities {
  readonly total: number;
  readonly perSquareFoot: readonly number[];
  readonly before: readonly number[];
}

function segmentName({ label }: Segment, index: number): string {
  return label || words.rows.numbered(words.rows.name.segment, index + 1);
}

const layOut = memoizeOne((segments: readonly Segment[]): readonly Run[] => {
  let beforeFt = 0;
  let beforeSf = 0;
  return segments.map((segment, index) => {
    const lengthFt = lengthOf(segment);
    const areaSf = areaAlong(segment, lengthFt);
    const name = segmentName(segment, index);
    const run = {
      segment,
      index,
      name,
      lengthFt,
      areaSf,
      beforeFt,
      beforeSf,
    };
    beforeFt += lengthFt;
    beforeSf += areaSf;
    return run;
  });
});

const constantRun = memoizeOne(
  (
    startStaFt: number,
    endStaFt: number,
    widthFt: number,
    depthIn: number | null
  ): readonly Segment[] => [
    {
      ...{ id: CONSTANT_RUN, startStaFt, endStaFt, widthFt, depthIn },
      ...{ endWidthFt: null, spreadRateLbSy: null, label: '' },
    },
  ]
);

/** A start and an end station that differ. */
export function readStations<Values>(
  parser: FieldParser<Values>,
  start: NameIn<Values>,
  end: NameIn<Values>
): Pick<Segment, 'startStaFt' | 'endStaFt'> | null {
  const startStaFt = parser.number(start);
  const endStaFt = parser.number(end);
  if (startStaFt === null || endStaFt === null) return null;
  if (startStaFt !== endStaFt) return { startStaFt, endStaFt };
  parser.rejectOnLeaving(end, words.misread.zeroLength);
  return null;
}

function readSegments(
  parser: FieldParser<YieldValues>,
  segments: readonly Segment[]
): readonly Run[] {
  const { values } = parser;
  const runs = layOut(segments);
  const lacking =
    needsDepth(values) && runs.find(({ segment }) => segment.depthIn === null);

  if (runs.length === 0) {
    parser.report({
      kind: 'needed',
      label: words.yield.aSegment,
      message: words.rows.noneYet,
      row: { kind: 'segment', id: null },
    });
  } else if (lacking) {
    parser.report({
      kind: 'invalid',
      label: lacking.name,
      message: words.yield.noDepth,
      field: 'segment-depth',
      row: { kind: 'segment', id: lacking.segment.id },
    });
  }
  return runs;
}

/** The section's runs in list order. Empty until its plan is complete. */
export function readSection(
  parser: FieldParser<YieldValues>,
  segments: readonly Segment[]
): readonly Run[] {
  if (parser.value('section') === 'segments')
    return readSegments(parser, segments);
  const stations = readStations(parser, 'start', 'end');
  const width = parser.number('width');
  const depth = readDepth(parser, 'depth');
  return stations && width !== null
    ? layOut(constantRun(stations.startStaFt, stations.endStaFt, width, depth))
    : [];
}

export function areaOf(runs: readonly Run[]): number | null {
  const last = runs.at(-1);
  return last ? last.beforeSf + last.areaSf : null;
}

/** Null unless every run can be worked out: none is ever left out. */
export function planOf(
  runs: readonly Run[],
  params: MaterialParams | null,
  extraDepthIn = 0
): PlanQuantities | null {
  if (params === null || runs.length === 0) return null;
  const perSquareFoot: number[] = [];
  const before: number[] = [];
  let total = 0;
  for (const { segment, areaSf } of runs) {
    const { depthIn, spreadRateLbSy } = segment;
    const each = quantityPerSquareFoot(params, {
      depthIn: depthIn && depthIn + extraDepthIn,
      spreadRateLbSy,
    });
    if (each === null) return null;
    perSquareFoot.push(each);
    before.push(total);
    total += each * areaSf;
  }
  return { total, perSquareFoot, before };
}

export function quantityOf(plan: PlanQuantities, run: Run): number {
  return run.areaSf * (plan.perSquareFoot[run.index] ?? 0);
}

/** The theoretical quantity from the section's start to a position. */
export function quantityTo(
  plan: PlanQuantities,
  { run, areaSf }: Position
): number {
  const each = plan.perSquareFoot[run.index] ?? 0;
  return (plan.before[run.index] ?? 0) + (areaSf - run.beforeSf) * each;
}

export function positionIn(run: Run, stationFt: number): Position {
  const alongFt = distanceBetween(run.segment.startStaFt, stationFt);
  return {
    run,
    stationFt,
    progressFt: run.beforeFt + alongFt,
    areaSf: run.beforeSf + areaAlong(run.segment, alongFt),
  };
}

/** Every place in the section that has this station: one for each lane. */
export function positionsAt(
  runs: readonly Run[],
  stationFt: number
): Position[] {
  return runs
    .filter(({ segment }) => holds(segment, stationFt))
    .map((run) => positionIn(run, stationFt));
}

export function isBehind(position: Position, other: Position | null): boolean {
  return other !== null && position.progressFt < other.progressFt;
}

/** The chosen segment's position, or else the first that is not behind `last`. */
export function choosePosition(
  positions: readonly Position[],
  chosenId: string,
  last: Position | null
): Position | null {
  return (
    positions.find(({ run }) => run.segment.id === chosenId) ??
    positions.find((position) => !isBehind(position, last)) ??
    positions.at(-1) ??
    null
  );
}
