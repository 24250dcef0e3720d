import memoizeOne from 'memoize-one';

import type { FieldParser, NameIn } from '@/calculation/domain/field-parser';
import { lacksDepth } from '@/calculation/domain/material/lift';
import { readDepth } from '@/calculation/domain/material/read';
import { words } from '@/core/words';

import type { Segment } from '../rows/segment/domain/schema';
import type { YieldValues } from './fields';
import { usesTickets } from './placed';
import type { YieldRows } from './rows';

/** The Constant run's id. The segment made from it keeps it, and its checks. */
export const CONSTANT_RUN = '00000000-0000-0000-0000-000000000000';

const NO_SEGMENTS: readonly Segment[] = [];

/** The section as planned, before any check says what was paved. */
export interface Section {
  /** Empty until the Constant fields are complete. */
  readonly segments: readonly Segment[];
  /** The Constant depth, which extra areas take even with no run. */
  readonly depthIn: number | null;
  /** There is no run, and none is missing: extra areas are the whole of it. */
  readonly areasOnly: boolean;
}

export function segmentName({ label }: Segment, index: number): string {
  return label || words.rows.numbered(words.rows.name.segment, index + 1);
}

const constantRun = memoizeOne(
  (
    startStaFt: number,
    endStaFt: number | null,
    widthFt: number,
    depthIn: number | null
  ): readonly Segment[] => [
    {
      ...{ id: CONSTANT_RUN, startStaFt, endStaFt, widthFt, depthIn },
      ...{ endWidthFt: null, spreadRateLbSy: null, label: '' },
    },
  ]
);

/** A start station, and an end that differs from it or is blank. */
export function readStations<Values>(
  parser: FieldParser<Values>,
  start: NameIn<Values>,
  end: NameIn<Values>,
  optional: { readonly start?: boolean; readonly end: boolean }
): Pick<Segment, 'startStaFt' | 'endStaFt'> | null {
  const startStaFt = parser.number(start, { optional: optional.start });
  const endStaFt = parser.number(end, { optional: optional.end });
  if (startStaFt === null || (endStaFt === null && !parser.isBlank(end)))
    return null;
  if (startStaFt !== endStaFt) return { startStaFt, endStaFt };
  parser.rejectOnLeaving(end, words.misread.zeroLength);
  return null;
}

function readSegments(
  parser: FieldParser<YieldValues>,
  rows: YieldRows,
  mayBeOpen: boolean
): Section {
  const segments = rows.segment;
  const areasOnly = segments.length === 0 && rows.area.length > 0;
  const flag = (
    kind: 'needed' | 'invalid',
    field: string,
    message: string,
    lacks: (segment: Segment) => boolean
  ): void => {
    const segment = segments.find(lacks);
    if (!segment) return;
    const label = segmentName(segment, segments.indexOf(segment));
    const row = { kind: 'segment', id: segment.id };
    parser.report({ kind, field, label, message, row, filled: true });
  };

  if (segments.length === 0 && !areasOnly) {
    parser.report({
      kind: 'needed',
      label: words.yield.aSegment,
      message: words.rows.noneYet,
      row: { kind: 'segment', id: null },
    });
  }
  flag('invalid', 'segment-depth', words.yield.noDepth, (segment) =>
    lacksDepth(segment, parser.values)
  );
  if (!mayBeOpen) {
    flag(
      'needed',
      'segment-end',
      words.yield.noEnd,
      ({ endStaFt }) => endStaFt === null
    );
  }
  return { segments, depthIn: null, areasOnly };
}

export function readSection(
  parser: FieldParser<YieldValues>,
  rows: YieldRows
): Section {
  const mayBeOpen =
    usesTickets(parser.values) || rows.check.length + rows.runEnd.length > 0;
  if (parser.value('section') === 'segments')
    return readSegments(parser, rows, mayBeOpen);

  const areasOnly =
    rows.area.length > 0 &&
    (['start', 'end', 'width'] as const).every(parser.isBlank);
  const stations = readStations(parser, 'start', 'end', {
    start: areasOnly,
    end: areasOnly || mayBeOpen,
  });
  const widthFt = parser.number('width', { optional: areasOnly });
  const depthIn = readDepth(parser, 'depth', {
    optional:
      areasOnly && rows.area.every((area) => !lacksDepth(area, parser.values)),
  });
  const segments =
    stations && widthFt !== null
      ? constantRun(stations.startStaFt, stations.endStaFt, widthFt, depthIn)
      : NO_SEGMENTS;
  return { segments, depthIn, areasOnly };
}
