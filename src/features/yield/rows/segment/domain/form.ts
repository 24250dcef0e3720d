import { takesRate } from '@/calculation/domain/material/lift';
import { readDepth, readRate } from '@/calculation/domain/material/read';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';

import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import { readStations } from '../../../domain/section';

export const SEGMENT_FORM: RowForm = {
  skipped: ['segment-endWidth', 'segment-rate'],

  prefill({ inputs: { rows } }, { id }) {
    const row = rowWithId(rows.segment, id);
    const last = rows.segment.at(-1);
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
    return {
      'segment-start': last?.endStaFt,
      'segment-width': last?.endWidthFt || last?.widthFt,
      'segment-depth': last?.depthIn,
    };
  },

  firstField: ({ inputs }, { id }) =>
    !id && inputs.rows.segment.length > 0 ? 'segment-end' : 'segment-start',

  read(parser, { inputs: { rows, values } }, rowId) {
    const old = rowWithId(rows.segment, rowId);
    const stations = readStations(parser, 'segment-start', 'segment-end');
    const widthFt = parser.number('segment-width', {
      limit:
        LIMITS[parser.isBlank('segment-endWidth') ? 'width' : 'taperWidth'],
    });
    // The field that the method hides keeps the value it had.
    const depthIn = readDepth(parser, 'segment-depth') ?? old?.depthIn ?? null;
    const spreadRateLbSy = takesRate(values)
      ? readRate(parser, 'segment-rate', { optional: true })
      : (old?.spreadRateLbSy ?? null);
    const endWidthFt = parser.number('segment-endWidth', { optional: true });
    if (widthFt === 0 && endWidthFt === 0) {
      parser.rejectOnLeaving('segment-endWidth', words.misread.noWidth);
    }
    if (stations === null || widthFt === null) return null;

    return ({ id }) => ({
      rows: {
        segment: upsert(rows.segment, {
          id: old?.id ?? id,
          ...stations,
          ...{ widthFt, endWidthFt, depthIn, spreadRateLbSy },
          label: parser.values['segment-label'].trim(),
        }),
      },
    });
  },
};
