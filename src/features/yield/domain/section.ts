import memoizeOne from 'memoize-one';

import { readDepth } from '@/calculation/domain/mix-reading';
import type { Reader } from '@/calculation/domain/reader';
import type { Segment } from '@/calculation/domain/rows';
import { words } from '@/core/words';
import { methodOf, type Mix, quantityPerSquareFoot } from '@/roadway/materials';
import {
  areaAlong,
  distanceBetween,
  holds,
  lengthOf,
} from '@/roadway/sections';

/** The Constant run's id. The segment made from it keeps it, and its checks. */
const CONSTANT_RUN = '00000000-0000-0000-0000-000000000000';

/** A segment in its place: after the ones before it in the list. */
export interface Piece {
  readonly segment: Segment;
  readonly index: number;
  readonly name: string;
  readonly lengthFt: number;
  readonly areaSf: number;
  readonly beforeFt: number;
  readonly beforeSf: number;
}

/** A station within a piece, and how much of the section lies behind it. */
export interface Spot {
  readonly piece: Piece;
  readonly stationFt: number;
  readonly progressFt: number;
  readonly areaSf: number;
}

/** Theoretical quantities along a section. */
export interface Theory {
  readonly total: number;
  readonly perSquareFoot: readonly number[];
  readonly before: readonly number[];
}

function segmentName({ label }: Segment, index: number): string {
  return label || words.rows.numbered(words.rows.name.segment, index + 1);
}

const layOut = memoizeOne((segments: readonly Segment[]): readonly Piece[] => {
  let beforeFt = 0;
  let beforeSf = 0;
  return segments.map((segment, index) => {
    const lengthFt = lengthOf(segment);
    const areaSf = areaAlong(segment, lengthFt);
    const name = segmentName(segment, index);
    const piece = {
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
    return piece;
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
export function readStations(
  reader: Reader,
  prefix: '' | 'segment-'
): readonly [number, number] | null {
  const start = reader.station(`${prefix}start`);
  const end = reader.station(`${prefix}end`);
  if (start === null || end === null) return null;
  if (start !== end) return [start, end];
  reader.rejectOnLeaving(`${prefix}end`, words.misread.zeroLength);
  return null;
}

function readSegments(reader: Reader): readonly Piece[] {
  const { rows, typed } = reader.work;
  const pieces = layOut(rows.segment);
  const lacking =
    methodOf(typed) !== 'spreadRate' &&
    pieces.find(({ segment }) => segment.depthIn === null);

  if (pieces.length === 0) {
    reader.report({
      kind: 'needed',
      label: words.yield.aSegment,
      message: words.rows.noneYet,
      row: { kind: 'segment', id: null },
    });
  } else if (lacking) {
    reader.report({
      kind: 'invalid',
      label: lacking.name,
      message: words.yield.noDepth,
      row: { kind: 'segment', id: lacking.segment.id },
    });
  }
  return pieces;
}

/** The section's pieces in list order. Empty until its plan is complete. */
export function readSection(reader: Reader): readonly Piece[] {
  if (reader.work.typed.section === 'segments') return readSegments(reader);
  const stations = readStations(reader, '');
  const width = reader.number('width');
  const depth = readDepth(reader);
  return stations && width !== null
    ? layOut(constantRun(...stations, width, depth))
    : [];
}

export function areaOf(pieces: readonly Piece[]): number | null {
  const last = pieces.at(-1);
  return last ? last.beforeSf + last.areaSf : null;
}

/** Null unless every piece can be worked out: none is ever left out. */
export function theoryOf(
  pieces: readonly Piece[],
  mix: Mix | null,
  extraDepthIn = 0
): Theory | null {
  if (mix === null || pieces.length === 0) return null;
  const perSquareFoot: number[] = [];
  const before: number[] = [];
  let total = 0;
  for (const { segment, areaSf } of pieces) {
    const { depthIn, spreadRateLbSy } = segment;
    const each = quantityPerSquareFoot(mix, {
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

export function quantityOf(theory: Theory, piece: Piece): number {
  return piece.areaSf * (theory.perSquareFoot[piece.index] ?? 0);
}

/** The theoretical quantity from the section's start to a spot. */
export function quantityTo(theory: Theory, { piece, areaSf }: Spot): number {
  const each = theory.perSquareFoot[piece.index] ?? 0;
  return (theory.before[piece.index] ?? 0) + (areaSf - piece.beforeSf) * each;
}

export function spotIn(piece: Piece, stationFt: number): Spot {
  const alongFt = distanceBetween(piece.segment.startStaFt, stationFt);
  return {
    piece,
    stationFt,
    progressFt: piece.beforeFt + alongFt,
    areaSf: piece.beforeSf + areaAlong(piece.segment, alongFt),
  };
}

/** Every place in the section that has this station: one for each lane. */
export function spotsAt(pieces: readonly Piece[], stationFt: number): Spot[] {
  return pieces
    .filter(({ segment }) => holds(segment, stationFt))
    .map((piece) => spotIn(piece, stationFt));
}

export function isBehind(spot: Spot, other: Spot | null): boolean {
  return other !== null && spot.progressFt < other.progressFt;
}

/** The chosen segment's spot, or else the first that is not behind `last`. */
export function chooseSpot(
  spots: readonly Spot[],
  chosenId: string,
  last: Spot | null
): Spot | null {
  return (
    spots.find(({ piece }) => piece.segment.id === chosenId) ??
    spots.find((spot) => !isBehind(spot, last)) ??
    spots.at(-1) ??
    null
  );
}
