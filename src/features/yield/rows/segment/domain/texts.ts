import { Result } from 'neverthrow';

import { format } from '@/calculation/domain/format';
import { isSuspectDepth } from '@/calculation/domain/material/read';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { isSuspect, LIMITS } from '@/roadway/limits';
import { methodOf } from '@/roadway/materials';
import { inFull } from '@/roadway/rounding';
import { distanceBetween } from '@/roadway/sections';
import { parseStation, type StationStyle } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import type { YieldValues } from '../../../domain/fields';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import { quantityOf, type Run } from '../../../domain/section';
import type { Segment } from './schema';

const { units, common } = words;
const { columns } = words.rows;

export function segmentWarning(
  segment: Segment,
  values: YieldValues
): string | null {
  if (methodOf(values) === 'spreadRate') {
    const low = isSuspect(segment.spreadRateLbSy ?? 0, LIMITS.rate);
    return low ? words.suspect.rate : null;
  }
  const thin = isSuspectDepth(segment.depthIn ?? 0, values.material);
  return thin ? words.suspect.depth : null;
}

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

function partsOf(run: Run, { inputs, plan, unit }: Analysis) {
  const { segment } = run;
  const { widthFt, endWidthFt, depthIn, spreadRateLbSy } = segment;
  const byRate = methodOf(inputs.values) === 'spreadRate';
  const lift = byRate ? spreadRateLbSy : depthIn;
  return {
    label: segment.label,
    stations: common.span(
      format.station(segment.startStaFt),
      format.station(segment.endStaFt)
    ),
    width:
      endWidthFt === null
        ? format.input(widthFt, units.ft)
        : common.span(inFull(widthFt), format.input(endWidthFt, units.ft)),
    lift:
      lift === null ? '' : format.input(lift, byRate ? units.lbSy : units.in),
    area: format.squareYards(run.areaSf),
    quantity: plan ? format.quantity(quantityOf(plan, run), unit) : '',
    warning: segmentWarning(segment, inputs.values) ?? '',
  };
}

export const SEGMENT_TEXTS: RowTexts = {
  count: ({ runs }) => runs.length,

  listText(analysis, index) {
    const run = analysis.runs[index];
    if (!run) return undefined;
    const { label, stations, width, lift, area, quantity, warning } = partsOf(
      run,
      analysis
    );
    const lacksDepth =
      !lift && methodOf(analysis.inputs.values) !== 'spreadRate';
    return {
      id: run.segment.id,
      mark: index + 1,
      tint: 'blue',
      title: stations,
      detail: `${dotted([label, width, lift])}\n${dotted([area, quantity])}`,
      warning,
      error: lacksDepth ? words.yield.noDepth : null,
    };
  },

  table(analysis) {
    const { values } = analysis.inputs;
    const lift =
      methodOf(values) === 'spreadRate' ? columns.rate : columns.depth;
    return numberedTable(
      'segment',
      [
        columns.label,
        columns.stations,
        columns.width,
        lift,
        columns.area,
        columns.theoretical,
        columns.remark,
      ],
      (values.section === 'segments' ? analysis.runs : []).map((run) =>
        Object.values(partsOf(run, analysis))
      )
    );
  },
};
