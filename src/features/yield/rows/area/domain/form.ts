import { needsDepth, takesRate } from '@/calculation/domain/material/lift';
import { readDepth, readRate } from '@/calculation/domain/material/read';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';

/** With several depths and no check to say which run it is by, an area must be told. */
export function depthInDoubt({ runs, checks, inputs }: Analysis): boolean {
  const depths = new Set(runs.map(({ segment }) => segment.depthIn));
  return needsDepth(inputs.values) && checks.length === 0 && depths.size > 1;
}

export const AREA_FORM: RowForm = {
  prefill({ inputs: { rows } }, { id }) {
    const row = rowWithId(rows.area, id);
    return {
      'area-label': row?.label,
      'area-size': row?.areaSy,
      'area-length': row?.lengthFt,
      'area-width': row?.widthFt,
      'area-depth': row?.depthIn,
      'area-rate': row?.spreadRateLbSy,
    };
  },

  firstField: ({ inputs }, { id }) =>
    rowWithId(inputs.rows.area, id)?.lengthFt ? 'area-length' : 'area-size',

  skipped: (values) => [
    'area-depth',
    'area-rate',
    ...(values['area-size'] ? (['area-length', 'area-width'] as const) : []),
  ],

  read(parser, analysis, rowId) {
    const { rows, values } = analysis.inputs;
    const old = rowWithId(rows.area, rowId);
    const bySides =
      !parser.isBlank('area-length') || !parser.isBlank('area-width');
    const areaSy = parser.number('area-size', { optional: bySides });
    const optional = !bySides || areaSy !== null;
    const lengthFt = parser.number('area-length', { optional });
    const widthFt = parser.number('area-width', { optional });
    if (areaSy !== null && bySides)
      parser.reject('area-size', words.rows.sizeTwice);

    // A field that the method hides keeps the value it had.
    const depth = readDepth(parser, 'area-depth', {
      optional: !depthInDoubt(analysis) || !parser.isBlank('area-rate'),
    });
    const depthIn = needsDepth(values) ? depth : (old?.depthIn ?? null);
    const spreadRateLbSy = takesRate(values)
      ? readRate(parser, 'area-rate', { optional: true })
      : (old?.spreadRateLbSy ?? null);
    const label = parser.values['area-label'].trim();
    return ({ id, order }) => ({
      rows: {
        area: upsert(rows.area, {
          id,
          order,
          ...old,
          label,
          areaSy,
          lengthFt,
          widthFt,
          depthIn,
          spreadRateLbSy,
        }),
      },
    });
  },
};
