import { Result } from 'neverthrow';

import { format } from '@/calculation/domain/format';
import {
  lacksDepth,
  liftText,
  liftWarning,
  needsDepth,
} from '@/calculation/domain/material/lift';
import { dotted, present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import { inFull } from '@/roadway/rounding';
import { directionOf, distanceBetween } from '@/roadway/sections';
import { parseStation, type StationStyle } from '@/roadway/stations';

import { type Analysis, isFinished } from '../analysis';
import { readStations } from '../analysis/section';
import { except, rowWithId } from '../record/rows';
import { withSegments } from '../road/moves';
import { pieceOf } from '../road/pieces';
import type { Planned } from '../road/plan';
import { alongALane } from './gate/along-a-lane';
import { type Kind, numberedTable } from './kind';
import { readLift } from './own-lift';
import { correcting } from './segment-correction';

const { units, common } = words;
const { columns } = words.rows;

/** The length between two typed stations, so that a slipped digit shows. */
export function lengthText(
  startKeys: string,
  endKeys: string,
  style: StationStyle
): string | null {
  return Result.combine([
    parseStation(startKeys, style),
    parseStation(endKeys, style),
  ])
    .map(([start, end]) =>
      dotted([
        words.yield.length(format.feet(distanceBetween(start, end))),
        end < start && words.yield.backward,
      ])
    )
    .unwrapOr(null);
}

/** A segment's area and quantity as planned or, once the log traces it, as placed. */
function sizeText(segment: Planned, analysis: Analysis): string[] {
  const { path, theory, unit } = analysis;
  const { startStaFt, endStaFt, index } = segment;
  const own = path.pieces.filter((piece) => piece.segment === segment);
  const traced = path.pieces.length > 0 && isFinished(analysis);
  if (traced && own.length === 0) return [words.road.unreached];
  const placed = traced || endStaFt === null;
  const areaSf = placed
    ? total(own.map((piece) => piece.areaSf))
    : pieceOf(segment, startStaFt, endStaFt).areaSf;
  const each = theory?.perSquareFoot[index];
  const size = format.squareYards(areaSf);
  return present([
    areaSf > 0 &&
      (placed
        ? words.road.placedArea(
            size,
            format.feet(
              total(
                own.map(({ fromFt, toFt }) => distanceBetween(fromFt, toFt))
              )
            )
          )
        : size),
    areaSf > 0 && each !== undefined && format.quantity(areaSf * each, unit),
  ]);
}

function partsOf(segment: Planned, analysis: Analysis) {
  const { values } = analysis.inputs;
  const { startStaFt, widthFt, endWidthFt } = segment;
  const reached =
    isFinished(analysis) &&
    analysis.path.pieces.findLast((piece) => piece.segment === segment);
  const endStaFt = segment.endStaFt ?? (reached ? reached.toFt : null);
  const start = format.station(startStaFt);
  const [area = '', quantity = ''] = sizeText(segment, analysis);
  return {
    label: segment.label,
    stations:
      endStaFt === null
        ? words.rows.openFrom(start)
        : common.span(start, format.station(endStaFt)),
    width:
      endWidthFt === null
        ? format.input(widthFt, units.ft)
        : common.span(inFull(widthFt), format.input(endWidthFt, units.ft)),
    lift: liftText(segment, values),
    area,
    quantity,
    warning: liftWarning(segment, values) ?? '',
  };
}

export const SEGMENT: Kind = {
  quiet: true,

  skipped: () => ['segment-endWidth', 'segment-rate'],

  prefill({ plan, path }, { id }) {
    const row = rowWithId(plan, id);
    if (row) {
      return {
        'segment-start': row.startStaFt,
        'segment-end': row.endStaFt,
        'segment-width': row.widthFt,
        'segment-depth': row.depthIn,
        'segment-endWidth': row.endWidthFt,
        'segment-rate': row.spreadRateLbSy,
        'segment-label': row.label,
      };
    }
    // An own rate is that segment's alone, so the next does not take it.
    const last = plan.at(-1);
    return {
      'segment-start':
        last?.endStaFt ??
        path.pieces.findLast(({ segment }) => segment === last)?.toFt,
      'segment-width': last?.endWidthFt || last?.widthFt,
      'segment-depth': last?.depthIn,
    };
  },

  firstField: ({ plan }, { id }) =>
    !id && plan.at(-1)?.endStaFt != null ? 'segment-end' : 'segment-start',

  barTitle: ({ plan }, id) =>
    id &&
    words.rows.numbered(
      words.rows.name.segment,
      (rowWithId(plan, id)?.index ?? 0) + 1
    ),

  barDetail: ({ inputs }, _id, values) =>
    lengthText(
      values['segment-start'],
      values['segment-end'],
      inputs.stationStyle
    ),

  read(parser, analysis, rowId) {
    const {
      inputs: { rows },
      plan,
    } = analysis;
    const old = rowWithId(plan, rowId);
    const tapers = !parser.isBlank('segment-endWidth');
    const stations = readStations(parser, 'segment-start', 'segment-end', {
      end: !tapers,
    });
    const widthFt = parser.number('segment-width', {
      limit: LIMITS[tapers ? 'taperWidth' : 'width'],
    });
    const lift = readLift(parser, 'segment', old);
    const endWidthFt = parser.number('segment-endWidth', { optional: true });
    if (widthFt === 0 && endWidthFt === 0) {
      parser.rejectOnLeaving('segment-endWidth', words.misread.noWidth);
    }
    if (stations === null || widthFt === null) return null;

    const like = rowWithId(plan, rowId) ?? plan.at(-1);
    return (stamp) => {
      const segment = {
        id: old?.id ?? stamp().id,
        ...stations,
        direction: directionOf(like?.sign ?? 1),
        widthFt,
        endWidthFt,
        ...lift,
        label: parser.values['segment-label'].trim(),
      };
      if (old) return correcting(analysis, old, segment, stamp);
      // Whether a new segment was placed too is for the user to say.
      const whole = rows.finish.some(({ stationFt }) => stationFt === null);
      return alongALane(analysis, segment, stamp, (segments) =>
        whole
          ? {
              rows: { segment: segments, finish: [] },
              remark: words.road.finishWent,
            }
          : { rows: { segment: segments } }
      );
    };
  },

  /** An extra area that had its depth keeps it. */
  remove({ inputs: { rows } }, rowId, stamp) {
    const depth = rowWithId(rows.segment, rowId)?.depthIn ?? null;
    const area = rows.area.map((one) =>
      one.segmentId === rowId ? { ...one, depthIn: one.depthIn ?? depth } : one
    );
    return {
      rows: withSegments({ ...rows, area }, except(rows.segment, rowId), stamp),
    };
  },

  listText(analysis, index) {
    const segment = analysis.plan[index];
    if (!segment) return undefined;
    const { label, stations, width, lift, area, quantity, warning } = partsOf(
      segment,
      analysis
    );
    return {
      id: segment.id,
      mark: index + 1,
      tint: 'blue',
      title: label || stations,
      detail: present([
        label && stations,
        dotted([width, lift]),
        dotted([area, quantity]),
      ]).join('\n'),
      warning,
      error: lacksDepth(segment, analysis.inputs.values)
        ? words.yield.noDepth
        : null,
    };
  },

  table(analysis) {
    const { values } = analysis.inputs;
    return numberedTable(
      'segment',
      [
        columns.label,
        columns.stations,
        columns.width,
        needsDepth(values) ? columns.depth : columns.rate,
        columns.area,
        columns.theoretical,
        columns.remark,
      ],
      (values.section === 'segments' ? analysis.plan : []).map((segment) =>
        Object.values(partsOf(segment, analysis))
      )
    );
  },
};
