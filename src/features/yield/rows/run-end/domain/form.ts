import { words } from '@/core/words';

import type { RowForm } from '../../../domain/row-kind';
import { runWithId } from '../../../domain/runs';
import { endsStoppingAt } from './answers';

/** The bar takes the one answer that needs typing: another station. */
export const RUN_END_FORM: RowForm = {
  prefill: (analysis, { id }) => ({
    'run-end-station': runWithId(analysis, id)?.end?.stationFt,
  }),

  firstField: () => 'run-end-station',

  read(parser, analysis, rowId) {
    const run = runWithId(analysis, rowId);
    const stationFt = parser.number('run-end-station');
    if (stationFt === null) return null;
    const runEnd = run && endsStoppingAt(run, stationFt, analysis);
    if (runEnd) return () => ({ rows: { runEnd } });
    parser.rejectOnLeaving('run-end-station', words.runEnd.impossible);
    return null;
  },
};
