import { Result } from 'neverthrow';

import { format } from '@/calculation/domain/format';
import {
  liftText,
  liftWarning,
  needsDepth,
} from '@/calculation/domain/material/lift';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { distanceBetween } from '@/roadway/sections';
import { parseStation, type StationStyle } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import { quantityOf, type Run } from '../../../domain/section';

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

function partsOf(run: Run, { inputs, plan, unit }: Analysis) {
  const { segment } = run;
  const { widthFt, endWidthFt } = segment;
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
    lift: liftText(segment, inputs.values),
    area: format.squareYards(run.areaSf),
    quantity: plan ? format.quantity(quantityOf(plan, run), unit) : '',
    warning: liftWarning(segment, inputs.values) ?? '',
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
      run.segment.depthIn === null && needsDepth(analysis.inputs.values);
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
    const lift = needsDepth(values) ? columns.depth : columns.rate;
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
