import { exactDifference } from './rounding';

/** Road whose width changes in a straight line from one station to another. */
interface Shape {
  readonly startStaFt: number;
  readonly endStaFt: number;
  readonly widthFt: number;
  readonly endWidthFt: number;
}

/** 1 up-station, −1 down-station. */
export type Sign = 1 | -1;

export function signOf(direction: 'up' | 'down'): Sign {
  return direction === 'up' ? 1 : -1;
}

export function directionOf(sign: Sign): 'up' | 'down' {
  return sign > 0 ? 'up' : 'down';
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
  return Math.abs(exactDifference(toFt, fromFt));
}

/** The station at which a shape has covered an area. */
export function stationAtArea(shape: Shape, areaSf: number): number {
  const { startStaFt, endStaFt, widthFt, endWidthFt } = shape;
  if (areaSf <= 0) return startStaFt;
  const flare = (endWidthFt - widthFt) / distanceBetween(startStaFt, endStaFt);
  const widthThere = Math.sqrt(Math.max(0, widthFt ** 2 + 2 * flare * areaSf));
  const alongFt = (2 * areaSf) / (widthFt + widthThere);
  return stationAlong(startStaFt, endStaFt < startStaFt ? -1 : 1, alongFt);
}
