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

/** With no road and no load after the last check, a deduction is from the loads before it. */
export function likelySide({
  path,
  road,
  forecast,
}: Analysis): 'before' | null {
  const done =
    path.points.at(-1)?.kind === 'check' &&
    !road.endless &&
    road.pieces.length === path.pieces.length;
  return done && forecast?.sinceCheck === 0 ? 'before' : null;
}

/** Puts a new row on the side of the last check that its bar shows. */
export function onChosenSide(
  proposal: Proposal,
  id: string,
  analysis: Analysis,
  values: BarValues
): Proposal {
  const { rows } = analysis.inputs;
  const check = checkToChoose(analysis, null, values);
  if (!check || values['row-side'] !== 'before') return proposal;
  return mapChanges(proposal, (change) => ({
    ...change,
    rows: placedBefore({ ...rows, ...change.rows }, [id], check.order),
  }));
}
