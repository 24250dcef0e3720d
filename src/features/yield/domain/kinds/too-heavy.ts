import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { correctionsFor } from '@/roadway/typos';

import type { Proposal, RowQuestion } from './kind';

/** From here up, a quantity is asked about before its row is added. */
export const ASKED_FROM = 100;

/** Asks about a quantity that no truck carries, and offers what it may have been. */
export function tooHeavy(
  kind: 'ticket' | 'deduction',
  typed: number,
  unit: QuantityUnit,
  proposalFor: (quantity: number) => Proposal
): RowQuestion {
  const { heavy, mend, noun } = words.rows;
  const asTyped = format.input(typed, words.units[unit]);
  return {
    title: heavy.title(asTyped, noun[kind]),
    message: heavy.message,
    answers: [
      ...correctionsFor(typed, unit).map(({ typo, quantity }, index) => ({
        id: `${kind}-${typo === 'pounds' ? 'convert' : index > 0 ? 'hundredths' : 'point'}`,
        label: mend[typo](format.entered(quantity, unit)),
        change: proposalFor(quantity),
      })),
      {
        id: `${kind}-keep`,
        label: words.common.keep(asTyped),
        change: proposalFor(typed),
      },
    ],
    cancel: words.common.retype,
    field: `${kind}-quantity`,
  };
}
