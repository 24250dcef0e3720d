import type { Analysis } from '../analysis';
import type { Check } from '../record/check';
import { placedBefore } from '../record/log';
import type { BarValues } from '../record/rows';
import { mapChanges, type Proposal } from './kind';

/** The check that a new extra area or loose deduction may belong before. */
export function checkToChoose(
  { inputs }: Analysis,
  rowId: string | null,
  values: BarValues
): Check | undefined {
  return rowId || values['deduction-ticket']
    ? undefined
    : inputs.rows.check.at(-1);
}

/** Puts a new row on the side of the last check that its bar shows. */
export function onChosenSide(
  proposal: Proposal,
  id: string,
  { inputs: { rows } }: Analysis,
  values: BarValues
): Proposal {
  const check = rows.check.at(-1);
  if (!check || values['row-side'] !== 'before') return proposal;
  return mapChanges(proposal, (change) => ({
    ...change,
    rows: placedBefore({ ...rows, ...change.rows }, [id], check.order),
  }));
}
