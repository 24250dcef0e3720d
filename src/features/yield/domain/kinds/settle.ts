import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import { placedBefore, type Stamp } from '../record/log';
import { placeText } from '../wording/places';
import type { RowQuestion } from './kind';

const text = words.more.settle;

/** Asks whether the loads before the last move were all down by then. Either answer logs a check. */
export function settling(analysis: Analysis, stamp: Stamp): RowQuestion | null {
  const { forecast, path, inputs, unit } = analysis;
  const point = path.points.at(-1);
  if (!forecast?.unsettled || !point?.at) return null;
  const fresh = stamp();
  const check = {
    ...fresh,
    entered: fresh.order,
    stationFt: point.at.stationFt,
    standing: point.row.standing,
    unlaid: null,
    runningTotal: null,
    totalBefore: null,
    loggedAt: new Date().toISOString(),
  };
  const rows = { ...inputs.rows, check: [...inputs.rows.check, check] };
  return {
    title: text.title(placeText(point.at, analysis, shortStation)),
    message: text.why(
      format.quantity(forecast.unsettled.net, unit),
      format.quantity(forecast.unsettled.theoretical, unit)
    ),
    answers: [
      {
        id: 'move-settle',
        label: text.yes,
        change: { rows: placedBefore(rows, [check.id], point.order) },
      },
      { id: 'move-unsettled', label: text.no, opens: { kind: 'check' } },
    ],
    cancel: words.common.cancel,
  };
}
