import { format } from '@/calculation/domain/format';
import { liftText, liftWarning } from '@/calculation/domain/material/lift';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';

import type { Analysis } from '../../../domain/analysis';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import type { PlacedArea } from './layout';

const { columns } = words.rows;

function partsOf(
  { area, name, areaSf, lift }: PlacedArea,
  index: number,
  { plan, unit, inputs }: Analysis
) {
  const { lengthFt, widthFt } = area;
  return {
    name,
    sides:
      lengthFt && widthFt
        ? words.rows.sides(
            inFull(lengthFt),
            format.input(widthFt, words.units.ft)
          )
        : '',
    lift: liftText(lift, inputs.values),
    size: format.squareYards(areaSf),
    quantity: plan ? format.quantity(plan.areas[index] ?? null, unit) : '',
    warning: liftWarning(area, inputs.values) ?? '',
  };
}

export const AREA_TEXTS: RowTexts = {
  places: ({ areas }) => areas.map(({ order }) => order),

  listText(analysis, index) {
    const placed = analysis.areas[index];
    if (!placed) return undefined;
    const { name, sides, lift, size, quantity, warning } = partsOf(
      placed,
      index,
      analysis
    );
    return {
      id: placed.area.id,
      mark: 'area',
      tint: 'blue',
      title: name,
      detail: dotted([size, sides, lift, quantity]),
      warning,
    };
  },

  table: (analysis) =>
    numberedTable(
      'area',
      [
        columns.label,
        columns.size,
        columns.lift,
        columns.area,
        columns.theoretical,
        columns.remark,
      ],
      analysis.areas.map((placed, index) =>
        Object.values(partsOf(placed, index, analysis))
      )
    ),
};
