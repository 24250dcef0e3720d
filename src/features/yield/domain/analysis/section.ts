import memoizeOne from 'memoize-one';

import type { FieldParser, NameIn } from '@/calculation/domain/field-parser';
import { lacksDepth } from '@/calculation/domain/material/lift';
import { readDepth } from '@/calculation/domain/material/read';
import { words } from '@/core/words';

import { usesTickets, type YieldValues } from '../record/fields';
import type { YieldRows } from '../record/rows';
import { CONSTANT_SEGMENT, type Segment } from '../record/segment';
import { type Plan, type Planned, planOf } from '../road/plan';

const NO_PLAN: Plan = [];

/** The section as planned, before the log says what was paved. */
export interface Section {
  /** Empty until the Constant fields are complete. */
  readonly plan: Plan;
  /** The Constant depth, which extra areas take even with no stations. */
  readonly depthIn: number | null;
  /** The Constant fields are left blank: extra areas are the whole of it. */
  readonly areasOnly: boolean;
}

const constantSegments = memoizeOne(
  (
    startStaFt: number,
    endStaFt: number | null,
    direction: Segment['direction'],
    widthFt: number,
    depthIn: number | null,
    label: string
  ): readonly Segment[] => [
    {
      id: CONSTANT_SEGMENT,
      startStaFt,
      endStaFt,
      direction,
      widthFt,
      endWidthFt: null,
      depthIn,
      spreadRateLbSy: null,
      label,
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
  plan: Plan,
  mayBeOpen: boolean
): Section {
  const flag = (
    kind: 'needed' | 'invalid',
    field: string,
    message: string,
    lacks: (segment: Planned) => boolean
  ): void => {
    const segment = plan.find(lacks);
    if (!segment) return;
    const row = { kind: 'segment', id: segment.id };
    const label = segment.name;
    parser.report({ kind, field, label, message, row, filled: true });
  };

  if (plan.length === 0) {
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
  return { plan, depthIn: null, areasOnly: false };
}

export function readSection(
  parser: FieldParser<YieldValues>,
  rows: YieldRows
): Section {
  const { values } = parser;
  const traced =
    rows.check.length + rows.move.length > 0 ||
    rows.finish.some(({ stationFt }) => stationFt !== null);
  const going = usesTickets(values) || parser.isBlank('total');
  const mayBeOpen = traced || (going && rows.finish.length === 0);
  if (parser.value('section') === 'segments')
    return readSegments(parser, planOf(rows.segment), mayBeOpen);

  const areasOnly =
    rows.area.length > 0 &&
    !traced &&
    (['start', 'end', 'width'] as const).every(parser.isBlank);
  const stations = readStations(parser, 'start', 'end', {
    start: areasOnly,
    end: true,
  });
  if (!areasOnly && !mayBeOpen && parser.isBlank('end')) {
    const { end: label } = words.fields;
    const message = words.yield.noEnd;
    parser.report({
      kind: 'needed',
      filled: true,
      field: 'end',
      label,
      message,
    });
  }
  const widthFt = parser.number('width', { optional: areasOnly });
  const depthIn = readDepth(parser, 'depth', {
    optional: areasOnly && rows.area.every((area) => !lacksDepth(area, values)),
  });
  if (!stations || widthFt === null)
    return { plan: NO_PLAN, depthIn, areasOnly };
  const { startStaFt, endStaFt } = stations;
  const plan = planOf(
    constantSegments(
      startStaFt,
      endStaFt,
      values.direction,
      widthFt,
      depthIn,
      values.lane.trim()
    )
  );
  return { plan, depthIn, areasOnly };
}
