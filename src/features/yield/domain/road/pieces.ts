import { grouped } from '@/core/helpers/lists';
import { distanceBetween, stationAtArea } from '@/roadway/sections';

import { type Place, type Planned, widthAt } from './plan';

export interface Span {
  readonly fromFt: number;
  readonly toFt: number;
}

/** Road between two stations of one segment, in the order that it is paved. */
export interface Piece extends Span {
  readonly segment: Planned;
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

/** Whether two spans share some road, whichever way each goes. */
export function overlaps(one: Span, other: Span): boolean {
  return (
    Math.min(one.fromFt, one.toFt) < Math.max(other.fromFt, other.toFt) &&
    Math.min(other.fromFt, other.toFt) < Math.max(one.fromFt, one.toFt)
  );
}

/** What is left of a piece without these spans. */
export function outside(piece: Piece, spans: readonly Span[]): Piece[] {
  const sign = Math.sign(piece.toFt - piece.fromFt);
  const between = (from: number, to: number): Piece[] =>
    to > from ? [pieceOf(piece.segment, from * sign, to * sign)] : [];
  return spans.reduce(
    (parts, span) => {
      const ends = [span.fromFt * sign, span.toFt * sign];
      return parts.flatMap(({ fromFt, toFt }) => [
        ...between(fromFt * sign, Math.min(toFt * sign, ...ends)),
        ...between(Math.max(fromFt * sign, ...ends), toFt * sign),
      ]);
    },
    [piece]
  );
}

/** What is left of a piece without the road that others in its segment cover. */
export function uncovered(piece: Piece, others: readonly Piece[]): Piece[] {
  return outside(
    piece,
    others.filter(({ segment }) => segment === piece.segment)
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
