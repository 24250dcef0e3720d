import { takesRate } from '@/calculation/domain/material/lift';
import { readDepth, readRate } from '@/calculation/domain/material/read';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';

import { moved, rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import { readStations } from '../../../domain/section';

export const SEGMENT_FORM: RowForm = {
  skipped: () => ['segment-endWidth', 'segment-rate'],

  prefill({ inputs: { rows }, runs, lastPaved }, { id, preset }) {
    const row = rowWithId(rows.segment, id);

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
    const midShift = preset?.['segment-after'] ? lastPaved : null;
    const last = midShift?.run ?? runs.at(-1);
    return {
      'segment-start': midShift
        ? midShift.stationFt
        : (last?.segment.endStaFt ?? last?.checkedFt),
      'segment-width':
        midShift?.widthFt ??
        (last?.segment.endWidthFt || last?.segment.widthFt),
      'segment-depth': last?.segment.depthIn,
    };
  },

  firstField: ({ inputs }, { id, preset }) =>
    !id && !preset && inputs.rows.segment.at(-1)?.endStaFt != null
      ? 'segment-end'
      : 'segment-start',

  read(parser, { inputs: { rows, values } }, rowId) {
    const old = rowWithId(rows.segment, rowId);
    const stations = readStations(parser, 'segment-start', 'segment-end', {
      end: parser.isBlank('segment-endWidth'),
    });
    const widthFt = parser.number('segment-width', {
      limit:
        LIMITS[parser.isBlank('segment-endWidth') ? 'width' : 'taperWidth'],
    });
    const optional = takesRate(values) && !parser.isBlank('segment-rate');
    // The field that the method hides keeps the value it had.
    const depthIn =
      readDepth(parser, 'segment-depth', { optional }) ?? old?.depthIn ?? null;
    const spreadRateLbSy = takesRate(values)
      ? readRate(parser, 'segment-rate', { optional: true })
      : (old?.spreadRateLbSy ?? null);
    const endWidthFt = parser.number('segment-endWidth', { optional: true });
    if (widthFt === 0 && endWidthFt === 0) {
      parser.rejectOnLeaving('segment-endWidth', words.misread.noWidth);
    }
    if (stations === null || widthFt === null) return null;

    return ({ id }) => {
      const segment = upsert(rows.segment, {
        id: old?.id ?? id,
        ...stations,
        ...{ widthFt, endWidthFt, depthIn, spreadRateLbSy },
        label: parser.values['segment-label'].trim(),
      });
      const after = segment.findIndex(
        (one) => one.id === parser.values['segment-after']
      );
      return {
        rows: {
          segment:
            after < 0 ? segment : moved(segment, segment.length - 1, after + 1),
        },
      };
    };
  },
};
