import { format } from '@/calculation/domain/format';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { type Comparison, UNKNOWN } from '../../domain/comparison';
import {
  type Stretch,
  stretchesOf,
  type StretchPart,
} from '../../domain/stretches';
import type { PlacedArea } from '../../rows/area/domain/layout';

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
  ...{ number: null, lane: '', fromFt: null, toFt: null, loads: null },
  ...{ lengthFt: null, widthFt: null, own: UNKNOWN, placed: UNKNOWN },
  remarks: [],
};

function areaRow(placed: PlacedArea, { areas, plan }: Analysis): StretchRow {
  const { name, areaSf, area } = placed;
  const theoretical = plan?.areas[areas.indexOf(placed)] ?? null;
  return {
    ...BLANK,
    lane: name,
    lengthFt: area.lengthFt,
    widthFt: area.widthFt,
    own: { areaSf, theoretical, net: null },
    remarks: [text.extraArea],
  };
}

function partText({ from, to }: StretchPart): string {
  const span = words.common.span(
    format.station(from.stationFt),
    format.station(to.stationFt)
  );
  return words.common.named(from.run.name, span);
}

/** The road in a stretch. Across several runs, its width is their average. */
function roadOf(
  { parts, check, theoretical }: Stretch,
  extras: readonly StretchRow[],
  { inputs }: Analysis
): StretchRow {
  const [first] = parts;
  if (!first) {
    const stationFt = check?.position.stationFt ?? null;
    const lane = check
      ? words.checks.noAdvance
      : extras.length > 0
        ? text.extraAreas
        : text.afterLastCheck;
    return { ...BLANK, lane, fromFt: stationFt, toFt: stationFt };
  }
  const lengthFt = total(parts.map((part) => part.lengthFt));
  const areaSf = total(parts.map((part) => part.areaSf));
  const onExtras = total(extras.map(({ own }) => own.theoretical ?? 0));
  const lanes = new Set(parts.map(({ from }) => from.run.name));
  const uneven = parts.some(
    ({ from: { run } }) =>
      run.segment.endWidthFt !== null ||
      run.segment.widthFt !== first.from.run.segment.widthFt
  );
  return {
    ...BLANK,
    lane: inputs.values.section === 'segments' ? [...lanes].join(', ') : '',
    fromFt: first.from.stationFt,
    toFt: parts.at(-1)?.to.stationFt ?? null,
    lengthFt,
    widthFt: areaSf / lengthFt,
    own: {
      areaSf,
      theoretical: theoretical && theoretical - onExtras,
      net: null,
    },
    remarks: present([
      parts.length > 1 && `${parts.map(partText).join('; ')}.`,
      uneven && text.averageWidth,
    ]),
  };
}

/** Trucks are not weighed apart for a driveway, so a stretch has one net. */
function rowsOf(stretch: Stretch, analysis: Analysis): StretchRow[] {
  const { parts, areas, tickets, net } = stretch;
  const extras = areas.map((area) => areaRow(area, analysis));
  const noRoad = parts.length === 0 && extras.length > 0;
  if (noRoad && net === null) return extras;
  const weighed = { loads: tickets.length || null, placed: stretch };
  const [only] = extras;
  if (noRoad && only && extras.length === 1) return [{ ...only, ...weighed }];

  const road = roadOf(stretch, extras, analysis);
  const shared =
    net !== null && extras.length > 0 && text.sharedWith(extras.length);
  return [
    { ...road, ...weighed, remarks: present([...road.remarks, shared]) },
    ...extras,
  ];
}

/** What counts of a day, in rows that add up to it. */
export function stretchRowsOf(analysis: Analysis): StretchRow[] {
  const { unfinished, whole, placed } = analysis;
  const stretches = stretchesOf(analysis).filter(
    ({ check }) => check !== null || !unfinished
  );
  const rows = stretches.flatMap((stretch, index) =>
    rowsOf(stretch, analysis).map((row) => ({ ...row, number: index + 1 }))
  );
  const undivided =
    !unfinished &&
    whole.net !== null &&
    stretches.every(({ net }) => net === null);
  if (!undivided) return rows;
  return [
    ...rows,
    {
      ...BLANK,
      lane: words.yield.whole,
      loads: placed.totals.tickets.length || null,
      placed: whole,
      remarks: [text.undivided],
    },
  ];
}
