import { needsDepth, takesRate } from '@/calculation/domain/material/lift';
import { readDepth, readRate } from '@/calculation/domain/material/read';
import { words } from '@/core/words';

import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';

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

  read(parser, { inputs: { rows, values } }, rowId) {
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
    const depth = readDepth(parser, 'area-depth', { optional: true });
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
