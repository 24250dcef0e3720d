import { Result } from 'neverthrow';

import { format } from '@/calculation/domain/format';
import {
  lacksDepth,
  liftText,
  liftWarning,
  needsDepth,
} from '@/calculation/domain/material/lift';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { distanceBetween } from '@/roadway/sections';
import { parseStation, type StationStyle } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import { quantityOf } from '../../../domain/plan';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import type { Run } from '../../../domain/runs';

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
    stations:
      segment.endStaFt === null
        ? words.rows.openFrom(format.station(segment.startStaFt))
        : common.span(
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
    paved:
      run.extent === 'unreached'
        ? words.runEnd.unreached
        : run.endStaFt === segment.endStaFt || !run.lengthFt
          ? ''
          : words.rows.pavedTo(format.station(run.endStaFt)),
    warning: liftWarning(segment, inputs.values) ?? '',
  };
}

export const SEGMENT_TEXTS: RowTexts = {
  places: ({ runs }) => runs.map(({ index }) => index),

  listText(analysis, index) {
    const run = analysis.runs[index];
    if (!run) return undefined;
    const { label, stations, width, lift, area, quantity, paved, warning } =
      partsOf(run, analysis);
    return {
      id: run.segment.id,
      mark: index + 1,
      tint: 'blue',
      title: label || stations,
      detail: present([
        label && stations,
        dotted([width, lift]),
        dotted([area, quantity]),
        paved,
      ]).join('\n'),
      warning,
      error: lacksDepth(run.segment, analysis.inputs.values)
        ? words.yield.noDepth
        : null,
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
        columns.paved,
        columns.remark,
      ],
      (values.section === 'segments' ? analysis.runs : []).map((run) =>
        Object.values(partsOf(run, analysis))
      )
    );
  },
};
