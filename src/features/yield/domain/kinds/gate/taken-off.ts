import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { exactDifference } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import type { Deduction } from '../../record/deduction';
import { countBefore } from '../../record/log';
import { except, rowWithId, upsert, type YieldRows } from '../../record/rows';
import type { Proposal } from '../kind';
import { usualLoad } from './trial';

const text = words.gate.takenOff;

/** A new deduction may be off already: as a check's "not yet laid", or as the same load with no ticket. */
export function orTakenOff(row: Deduction, analysis: Analysis): Proposal {
  const { inputs, unit } = analysis;
  const { rows } = inputs;
  const deduction = [...rows.deduction, row];
  const asking = (message: string, once: Partial<YieldRows>): Proposal => ({
    title: text.title,
    message,
    answers: [
      { id: 'deduction-same', label: text.same, change: { rows: once } },
      {
        id: 'deduction-more',
        label: text.more,
        change: { rows: { deduction } },
      },
    ],
    cancel: words.common.cancel,
  });

  const ticket = rowWithId(rows.ticket, row.ticketId);
  const check = ticket && rows.check[countBefore(rows.check, ticket.order)];
  if (check?.unlaid) {
    const left = exactDifference(check.unlaid, row.quantity);
    return asking(
      text.unlaid(
        format.entered(check.unlaid, unit),
        shortStation(check.stationFt)
      ),
      {
        deduction,
        check: upsert(rows.check, { ...check, unlaid: left > 0 ? left : null }),
      }
    );
  }
  const twin = rows.deduction.find(
    ({ quantity, ticketId }) =>
      quantity === row.quantity && !ticketId !== !ticket
  );
  return twin && row.quantity > usualLoad(analysis) / 2
    ? asking(text.twin(format.entered(row.quantity, unit)), {
        deduction: except(deduction, (ticket ? twin : row).id),
      })
    : { rows: { deduction } };
}
