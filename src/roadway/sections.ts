import type { Lift } from './materials';
import { exactSum } from './rounding';

/** A stretch of road. With an end width, it tapers in a straight line. */
export interface RunGeometry extends Lift {
  readonly startStaFt: number;
  readonly endStaFt: number;
  readonly widthFt: number;
  readonly endWidthFt: number | null;
}

/** 1 up-station, −1 down-station. */
export type Sign = 1 | -1;

export function signOf(direction: 'up' | 'down'): Sign {
  return direction === 'up' ? 1 : -1;
}

/** The station that lies a length further along the road. */
export function stationAlong(
  fromFt: number,
  sign: Sign,
  lengthFt: number
): number {
  return fromFt + sign * lengthFt;
}

export function distanceBetween(fromFt: number, toFt: number): number {
  return Math.abs(exactSum([toFt, -fromFt]));
}

function lengthOf(run: RunGeometry): number {
  return distanceBetween(run.startStaFt, run.endStaFt);
}

function isBackward(run: RunGeometry): boolean {
  return run.endStaFt < run.startStaFt;
}

type Stations = Pick<RunGeometry, 'startStaFt' | 'endStaFt'>;

export function lowEnd(run: Stations): number {
  return Math.min(run.startStaFt, run.endStaFt);
}

export function highEnd(run: Stations): number {
  return Math.max(run.startStaFt, run.endStaFt);
}

/** Feet of width gained for each foot along the run. */
function flareOf(run: RunGeometry): number {
  return run.endWidthFt === null
    ? 0
    : (run.endWidthFt - run.widthFt) / lengthOf(run);
}

export function widthAlong(run: RunGeometry, alongFt: number): number {
  return run.widthFt + flareOf(run) * alongFt;
}

/** Square feet from the run's start to a distance along it. */
export function areaAlong(run: RunGeometry, alongFt: number): number {
  return alongFt * (run.widthFt + (flareOf(run) * alongFt) / 2);
}

/** The station at which the run has covered an area: undoes `areaAlong`. */
export function stationAtArea(run: RunGeometry, areaSf: number): number {
  if (areaSf <= 0) return run.startStaFt;
  const widthThere = Math.sqrt(
    Math.max(0, run.widthFt ** 2 + 2 * flareOf(run) * areaSf)
  );
  const alongFt = (2 * areaSf) / (run.widthFt + widthThere);
  return stationAlong(run.startStaFt, isBackward(run) ? -1 : 1, alongFt);
}
