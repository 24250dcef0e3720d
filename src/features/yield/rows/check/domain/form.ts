import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';

import type { Analysis } from '../../../domain/analysis';
import { usesTickets } from '../../../domain/placed';
import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import { isSound } from '../../../domain/running-checks';
import {
  choosePosition,
  isBehind,
  type Position,
  positionsAt,
} from '../../../domain/section';

/** Where the last sound check before the bar's own check stands. */
export function positionBefore(
  { checks, inputs }: Analysis,
  rowId: string | null
): Position | null {
  const order = rowWithId(inputs.rows.check, rowId)?.order ?? Infinity;
  const earlier = checks
    .filter(isSound)
    .filter(({ check }) => check.order < order);
  return earlier.at(-1)?.position ?? null;
}

export const CHECK_FORM: RowForm = {
  prefill({ inputs: { rows, values } }, { id }) {
    const row = rowWithId(rows.check, id);
    const total = parseNumber(values.total).unwrapOr(0);
    const grown = total > (rows.check.at(-1)?.runningTotal ?? 0);
    return {
      'check-station': row?.stationFt,
      'check-total': row ? row.runningTotal : grown ? total : null,
      'check-segment': row?.segmentId,
    };
  },

  firstField: () => 'check-station',

  read(parser, analysis, rowId) {
    const { values, rows } = analysis.inputs;
    const old = rowWithId(rows.check, rowId);
    const stationFt = parser.number('check-station');
    const entered = usesTickets(values) ? null : parser.number('check-total');
    if (stationFt === null) return null;

    const last = positionBefore(analysis, rowId);
    const positions = positionsAt(analysis.runs, stationFt);
    const position = choosePosition(
      positions,
      parser.values['check-segment'],
      last
    );
    if (position === null) {
      parser.rejectOnLeaving('check-station', words.checks.nowhere);
      return null;
    }
    if (last && isBehind(position, last)) {
      parser.warn(
        'check-station',
        words.checks.behind(format.station(last.stationFt))
      );
    }

    // The total follows the running total up, and follows its correction.
    const total = parseNumber(values.total).unwrapOr(0);
    const follows =
      entered !== null && (entered > total || old?.runningTotal === total);
    return ({ id, order, now }) => ({
      values: {
        ...(follows && { total: inFull(entered) }),
        ...(!old && { finished: false }),
      },
      rows: {
        check: upsert(rows.check, {
          ...{ id, order, loggedAt: now, ...old, stationFt },
          segmentId: position.run.segment.id,
          runningTotal: entered ?? old?.runningTotal ?? null,
        }),
      },
    });
  },
};
