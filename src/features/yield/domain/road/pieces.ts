import { grouped } from '@/core/helpers/lists';
import { distanceBetween, stationAtArea } from '@/roadway/sections';

import { type Place, type Planned, widthAt } from './plan';

/** Road between two stations of one segment, in the order that it is paved. */
export interface Piece {
  readonly segment: Planned;
  readonly fromFt: number;
  readonly toFt: number;
  readonly lengthFt: number;
  readonly areaSf: number;
}

/** It must not span a taper's planned end, where the width stops changing. */
export function pieceOf(segment: Planned, fromFt: number, toFt: number): Piece {
  const lengthFt = distanceBetween(fromFt, toFt);
  const widthFt = (widthAt(segment, fromFt) + widthAt(segment, toFt)) / 2;
  return { segment, fromFt, toFt, lengthFt, areaSf: lengthFt * widthFt };
}

export function endOf({ segment, toFt }: Piece): Place {
  return { segment, stationFt: toFt };
}

/** Whether a station is on a piece, after its first station. */
export function reaches({ fromFt, toFt }: Piece, stationFt: number): boolean {
  return stationFt === toFt || (stationFt - fromFt) * (toFt - stationFt) > 0;
}

/** Whether a station is on a piece, before its last station. */
export function goesOnFrom(piece: Piece, stationFt: number): boolean {
  return (
    stationFt !== piece.toFt &&
    (stationFt === piece.fromFt || reaches(piece, stationFt))
  );
}

/** Where a piece has covered an area. */
export function placeAtArea(piece: Piece, areaSf: number): Place {
  const { segment, fromFt, toFt } = piece;
  const shape = {
    startStaFt: fromFt,
    endStaFt: toFt,
    widthFt: widthAt(segment, fromFt),
    endWidthFt: widthAt(segment, toFt),
  };
  return { segment, stationFt: stationAtArea(shape, areaSf) };
}

/** Joins each piece to the one before, where it carries straight on in one shape. */
export function joined(pieces: readonly Piece[]): Piece[] {
  const result: Piece[] = [];
  for (const piece of pieces) {
    const last = result.at(-1);
    const { segment, fromFt, toFt } = piece;
    const bends = segment.endWidthFt !== null && fromFt === segment.endStaFt;
    if (last?.segment === segment && last.toFt === fromFt && !bends)
      result[result.length - 1] = pieceOf(segment, last.fromFt, toFt);
    else result.push(piece);
  }
  return result;
}

/** What is left of a piece without the road that others in its segment cover. */
export function uncovered(piece: Piece, others: readonly Piece[]): Piece[] {
  const { segment } = piece;
  const sign = Math.sign(piece.toFt - piece.fromFt);
  const between = (from: number, to: number): Piece[] =>
    to > from ? [pieceOf(segment, from * sign, to * sign)] : [];
  return others
    .filter((other) => other.segment === segment)
    .reduce(
      (parts, other) => {
        const ends = [other.fromFt * sign, other.toFt * sign];
        return parts.flatMap(({ fromFt, toFt }) => [
          ...between(fromFt * sign, Math.min(toFt * sign, ...ends)),
          ...between(Math.max(fromFt * sign, ...ends), toFt * sign),
        ]);
      },
      [piece]
    );
}

/** Each segment's road once, in as few pieces as it takes. */
export function distinct(pieces: readonly Piece[]): Piece[] {
  return [...grouped(pieces, ({ segment }) => segment).values()].flatMap(
    (own) =>
      joined(
        own
          .flatMap((piece, index) => uncovered(piece, own.slice(0, index)))
          .sort((a, b) => (a.fromFt - b.fromFt) * (a.toFt - a.fromFt))
      )
  );
}
