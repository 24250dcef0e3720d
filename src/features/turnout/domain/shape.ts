import type { TurnoutValues } from './fields';

/**
 * A turnout in plan. Each side spreads `offsetFt` along the road edge and runs
 * `setbackFt` back from it: both R for a return, F and Lf for a flare, 0 for
 * a rectangle.
 */
export interface Shape {
  readonly geometry: TurnoutValues['geometry'];
  readonly widthFt: number;
  readonly lengthFt: number;
  readonly offsetFt: number;
  readonly setbackFt: number;
}

/** The share of its offset × setback box that one side fills. */
const SIDE_SHARE = { radius: 1 - Math.PI / 4, flare: 1 / 2, rect: 0 };

export function areaOf(shape: Shape): number {
  const { geometry, widthFt, lengthFt, offsetFt, setbackFt } = shape;
  return widthFt * lengthFt + 2 * SIDE_SHARE[geometry] * offsetFt * setbackFt;
}

export function openingOf({ widthFt, offsetFt }: Shape): number {
  return widthFt + 2 * offsetFt;
}

export interface Placement {
  /** Where the turnout's centre line meets the road edge. */
  readonly x: number;
  readonly y: number;
  readonly perFoot: number;
}

/** The outline as an SVG path, with the road edge at the bottom. */
export function outlineOf(shape: Shape, { x, y, perFoot }: Placement): string {
  const throat = shape.widthFt / 2;
  const mouth = openingOf(shape) / 2;
  const point = (acrossFt: number, backFt: number): string =>
    `${x + acrossFt * perFoot} ${y - backFt * perFoot}`;
  // Sweeping anticlockwise on both sides curves each return inward, tangent
  // to the road edge and to the throat.
  const radius = shape.offsetFt * perFoot;
  const side =
    shape.geometry === 'radius' ? `A${radius} ${radius} 0 0 0 ` : 'L';
  return [
    `M${point(-mouth, 0)}`,
    side + point(-throat, shape.setbackFt),
    `L${point(-throat, shape.lengthFt)}`,
    `L${point(throat, shape.lengthFt)}`,
    `L${point(throat, shape.setbackFt)}`,
    side + point(mouth, 0),
    'Z',
  ].join('');
}
