import type { PavingPoint } from '@/calculation/domain/outcome';
import { fixed, shownSign } from '@/roadway/rounding';
import { directionOf } from '@/roadway/sections';

import { type Analysis, countedOf, ranOnTo } from '../analysis';
import { UNKNOWN, yieldOf } from '../analysis/comparison';
import { straightOn } from '../road/ahead';
import { headingOf } from '../road/path';
import { endOf, type Piece } from '../road/pieces';
import { goingOn, laneLabel, type Place, widthAt } from '../road/plan';

const MAT = ['widthFt', 'depthIn', 'spreadRateLbSy'] as const;

export function hundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Where the work ended or, mid-shift, where the log last has the crew. */
export function lastPlaceOf({
  stage,
  whole,
  road,
  path,
}: Analysis): Place | null {
  const ended = stage === 'whole' && whole?.net != null;
  const last = ended ? road.pieces[whole.pieces - 1] : undefined;
  return last ? endOf(last) : path.crew;
}

export function isAllPaved({ stage, whole, road }: Analysis): boolean {
  return (
    stage === 'whole' &&
    whole?.net != null &&
    whole.pieces === road.pieces.length
  );
}

export function roadLeft(place: Place, analysis: Analysis): Piece[] {
  const { path, road } = analysis;
  return isAllPaved(analysis) ? [] : straightOn(place, path, road);
}

export function pavingPointOf(
  { segment, stationFt }: Place,
  { path: { crew } }: Analysis
): PavingPoint {
  const { depthIn, spreadRateLbSy, label, sign } = segment;
  return {
    stationFt: hundredths(stationFt),
    direction: directionOf(crew?.segment === segment ? headingOf(crew) : sign),
    // Where a taper has run out, the next piece of work is as wide as its start.
    widthFt: hundredths(widthAt(segment, stationFt)) || segment.widthFt,
    depthIn,
    spreadRateLbSy,
    label: label || laneLabel(segment),
  };
}

/** Where the loads so far end, for an estimate to carry on from. */
export function stoppedAt(analysis: Analysis): PavingPoint | null {
  const { forecast, stage, road } = analysis;
  const last = road.pieces.at(-1);
  const laying =
    stage !== 'whole' && forecast && shownSign(forecast.sinceCheck) > 0;
  const reached =
    ranOnTo(analysis) ??
    (laying
      ? (forecast.shouldReach ?? (last && endOf(last)))
      : lastPlaceOf(analysis));
  if (!reached) return null;
  const place = isAllPaved(analysis) ? reached : goingOn(reached);
  const point = pavingPointOf(place, analysis);
  const left = roadLeft(place, analysis);
  const stations = [place.stationFt, ...left.map(({ toFt }) => toFt)];
  const change = left.findIndex(
    ({ segment, fromFt }, index) =>
      fromFt !== stations[index] ||
      segment.endWidthFt !== null ||
      MAT.some((name) => segment[name] !== point[name])
  );
  const end = left.map(endOf).at(-1) ?? place;
  const movesOn = !isAllPaved(analysis) && last?.segment !== end.segment;
  const changeFt = stations[change] ?? (movesOn ? end.stationFt : undefined);
  const over = stage !== 'whole' && forecast?.leading.basis === 'atActual';
  const percent = (over && yieldOf(countedOf(analysis) ?? UNKNOWN)) || 100;
  return {
    ...point,
    changeFt: changeFt && hundredths(changeFt),
    overPct: Number(fixed(percent - 100, 1)) || undefined,
  };
}
