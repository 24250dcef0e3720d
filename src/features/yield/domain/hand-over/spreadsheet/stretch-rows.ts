import { format } from '@/calculation/domain/format';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../analysis';
import type { LaidArea } from '../../analysis/areas';
import { type Comparison, UNKNOWN } from '../../analysis/comparison';
import { type Stretch, stretchesOf } from '../../analysis/stretches';
import { sumBetween } from '../../analysis/theory';
import type { Piece } from '../../road/pieces';
import { laneName } from '../../wording/places';

const text = words.spreadsheet;

/** A stretch of road or an extra area. Null is a blank cell. */
export interface StretchRow {
  /** Counts stretches. An extra area has that of the stretch it is in. */
  readonly number: number | null;
  readonly lane: string;
  readonly fromFt: number | null;
  readonly toFt: number | null;
  readonly loads: number | null;
  readonly lengthFt: number | null;
  readonly widthFt: number | null;
  /** The row's own area and theoretical, so that the columns add up. */
  readonly own: Comparison;
  /** All that its net was laid on, extra areas included. */
  readonly placed: Comparison;
  readonly remarks: readonly string[];
}

const BLANK: StretchRow = {
  number: null,
  lane: '',
  fromFt: null,
  toFt: null,
  loads: null,
  lengthFt: null,
  widthFt: null,
  own: UNKNOWN,
  placed: UNKNOWN,
  remarks: [],
};

function areaRow(laid: LaidArea, { areas, theory }: Analysis): StretchRow {
  const { name, areaSf, area } = laid;
  const index = areas.indexOf(laid);
  const theoretical = theory && sumBetween(theory.onAreas, index, index + 1);
  return {
    ...BLANK,
    lane: name,
    lengthFt: area.lengthFt,
    widthFt: area.widthFt,
    own: { areaSf, theoretical, net: null },
    remarks: [text.extraArea],
  };
}

/** Across several pieces of road, the width is their average. */
function roadRow(pieces: readonly Piece[], analysis: Analysis): StretchRow {
  const { theory } = analysis;
  const [first] = pieces;
  if (!first) return { ...BLANK, lane: text.extraAreas };
  const lengthFt = total(pieces.map((piece) => piece.lengthFt));
  const areaSf = total(pieces.map((piece) => piece.areaSf));
  const quantityOn = (piece: Piece): number =>
    piece.areaSf * (theory?.perSquareFoot[piece.segment.index] ?? 0);
  const pieceText = ({ segment, fromFt, toFt }: Piece): string =>
    present([
      laneName(segment, analysis),
      words.common.span(format.station(fromFt), format.station(toFt)),
    ]).join(' ');
  const lanes = new Set(
    pieces.map(({ segment }) => laneName(segment, analysis))
  );
  const uneven = pieces.some(
    ({ segment }) =>
      segment.endWidthFt !== null || segment.widthFt !== first.segment.widthFt
  );
  return {
    ...BLANK,
    lane: [...lanes].join(', '),
    fromFt: first.fromFt,
    toFt: pieces.at(-1)?.toFt ?? null,
    lengthFt,
    widthFt: areaSf / lengthFt,
    own: {
      areaSf,
      theoretical: theory && total(pieces.map(quantityOn)),
      net: null,
    },
    remarks: present([
      pieces.length > 1 && `${pieces.map(pieceText).join('; ')}.`,
      uneven && text.averageWidth,
    ]),
  };
}

/** Trucks are not weighed apart for a driveway, so a stretch has one net. */
function rowsOf(stretch: Stretch, analysis: Analysis): StretchRow[] {
  const { pieces, areas, tickets } = stretch;
  const extras = areas.map((area) => areaRow(area, analysis));
  const weighed = { loads: tickets.length || null, placed: stretch };
  const [only, ...others] = extras;
  if (pieces.length === 0 && only && others.length === 0)
    return [{ ...only, ...weighed }];
  if (pieces.length > 1 && analysis.inputs.rows.check.length === 0) {
    return [
      ...pieces.map((piece) => roadRow([piece], analysis)),
      ...extras,
      {
        ...BLANK,
        ...weighed,
        lane: words.yield.titles.whole,
        remarks: [text.undivided],
      },
    ];
  }
  const road = roadRow(pieces, analysis);
  const shared = extras.length > 0 && text.sharedWith(extras.length);
  return [
    { ...road, ...weighed, remarks: present([...road.remarks, shared]) },
    ...extras,
  ];
}

/** What counts of a day, in rows that add up to it. */
export function stretchRowsOf(analysis: Analysis): StretchRow[] {
  return stretchesOf(analysis).flatMap((stretch, index) =>
    rowsOf(stretch, analysis).map((row) => ({ ...row, number: index + 1 }))
  );
}
