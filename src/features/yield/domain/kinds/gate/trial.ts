import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import { analyse, type Analysis } from '../../analysis';
import {
  type Comparison,
  differenceOf,
  isPlausible,
  missOf,
  UNKNOWN,
  USUAL_LOAD,
  yieldOf,
} from '../../analysis/comparison';
import { between, type Mark } from '../../analysis/tallies';
import type { Stamp } from '../../record/log';
import type { BarValues, YieldRows } from '../../record/rows';
import { type LeftOff, withReturnsFollowing } from '../../road/moves';
import { headingOf } from '../../road/path';
import { isPastEnd } from '../../road/plan';
import type { RowChange } from '../kind';
import { markOf } from '../waypoint-text';

/** The share of its loads by which a stretch may miss, and still show a new direction. */
const TURN_WITHIN = 0.1;

/** A station that is on its way into the log. */
export interface Entry {
  readonly kind: 'check' | 'move' | 'finish';
  readonly id: string;
  readonly field: keyof BarValues;
  readonly keys: string;
  readonly stationFt: number;
  /** Another figure that was typed with it, and may be the slip. */
  readonly beside?: string;
  readonly analysis: Analysis;
  readonly stamp: Stamp;
  /** The change that puts its row into these rows, at a stop. */
  put(rows: YieldRows, stop: LeftOff): RowChange;
}

/** One reading of an entry, and the log as it would then stand. */
export interface Trial {
  readonly change: RowChange;
  readonly analysis: Analysis;
  readonly mark: Mark;
  /** From the check before it. Null with no loads to judge by. */
  readonly stretch: Comparison | null;
  /** The check or finish, its own or the next, that fitted its loads before this correction. */
  readonly spoils: Mark | undefined;
  /** It has its place in the path, and its loads do not speak against it. */
  readonly fits: boolean;
}

/** The work since the check before a mark or, with no load since, the stretch that it would join. */
function judged(
  { tally, point }: Mark,
  { theory, placed }: Analysis
): Comparison | null {
  if (!tally || !theory) return null;
  const stretches =
    point.kind === 'check'
      ? [tally.previous, tally.from].map((from) => between(from, tally, theory))
      : // Any load, even one entered later, may have gone down before a move.
        [between(tally.previous, { ...tally, net: placed.net }, theory)];
  return stretches.find(({ net }) => shownSign(net ?? 0) > 0) ?? null;
}

/** A check with no load since the one before, though the road between them takes half a load. */
function isStale(
  { tally, point }: Mark,
  { theory }: Analysis,
  load: number
): boolean {
  if (!tally?.previous || point.kind !== 'check') return false;
  const { net, theoretical } = between(tally.previous, tally, theory);
  return net === 0 && (theoretical ?? 0) >= load / 2;
}

export function usualLoad({ placed, unit }: Analysis): number {
  return placed.totals.usual ?? USUAL_LOAD[unit];
}

export function isOff(mark: Mark, analysis: Analysis): boolean {
  const stretch = judged(mark, analysis);
  if (stretch === null) return false;
  // The loads since the last check may well have gone on past a move.
  if (mark.point.kind === 'move' && (differenceOf(stretch) ?? 0) > 0)
    return false;
  const load = usualLoad(analysis);
  return !isPlausible(stretch, load) || isStale(mark, analysis, load);
}

export function rowsOf({ analysis }: Trial): YieldRows {
  return analysis.inputs.rows;
}

export function checkAfter({
  analysis,
  mark,
}: Pick<Trial, 'analysis' | 'mark'>): Mark | undefined {
  return analysis.marks.find(
    ({ point }) => point.order > mark.point.order && point.kind !== 'move'
  );
}

/** The first of these marks that fitted its loads before a change, and no longer does. */
export function spoiledOf(
  marks: readonly Mark[],
  before: Analysis,
  after: Analysis
): Mark | undefined {
  return marks.find((mark) => {
    const old = markOf(before, mark.point.row.id);
    return old && isOff(mark, after) && !isOff(old, before);
  });
}

export function spoilsText(spoiled: Mark, analysis: Analysis): string {
  return words.gate.spoils(
    shortStation(spoiled.point.at?.stationFt ?? 0),
    format.percent(yieldOf(judged(spoiled, analysis) ?? UNKNOWN))
  );
}

export function analysisAfter(
  { inputs }: Analysis,
  change: RowChange
): Analysis {
  const rows = { ...inputs.rows, ...change.rows };
  const values = { ...inputs.values, ...change.values };
  return analyse({ ...inputs, rows, values, typing: null });
}

export function tryOut(entry: Entry, change: RowChange): Trial {
  const tried = analysisAfter(entry.analysis, change);
  const { rows } = tried.inputs;
  const move = markOf(entry.analysis, entry.id)
    ? withReturnsFollowing(rows.move, entry.analysis.path, tried.path)
    : rows.move;
  const analysis = analysisAfter(tried, { rows: { move } });
  const mark = analysis.marks.find(({ point }) => point.row.id === entry.id);
  if (!mark) throw new Error(`The ${entry.kind} is not in the log`);
  const { misfit } = mark.point;
  const placed = misfit === null || misfit === 'lost';
  const spoils =
    markOf(entry.analysis, entry.id) &&
    spoiledOf(
      present([mark, checkAfter({ analysis, mark })]),
      entry.analysis,
      analysis
    );
  return {
    change: { ...change, rows: analysis.inputs.rows },
    spoils,
    analysis,
    mark,
    stretch: judged(mark, analysis),
    fits: placed && !spoils && mark.flaw !== 'noRoad' && !isOff(mark, analysis),
  };
}

/** The same reading, with its rows rearranged. */
export function retried(entry: Entry, trial: Trial, rows: YieldRows): Trial {
  return tryOut(entry, { ...trial.change, rows });
}

/** A row that goes on from past the planned end is not asked about that again. */
export function tryAt(entry: Entry, rows: YieldRows, stop: LeftOff): Trial {
  const trial = tryOut(entry, entry.put(rows, stop));
  const { misfit, from } = trial.mark.point;
  const agreed =
    (from && isPastEnd(from)) ||
    entry.analysis.path.points.some(
      ({ row }) => row.id === entry.id && row.standing === 'pastPlan'
    );
  return misfit === 'pastEnd' && agreed
    ? tryOut(entry, entry.put(rows, { ...stop, standing: 'pastPlan' }))
    : trial;
}

/** Going against the shown direction is a doubt, unless the loads bear it out closely. */
export function isTurned({ mark, stretch, analysis }: Trial): boolean {
  const { from, at } = mark.point;
  if (from?.sign !== null || at?.sign !== -headingOf(from)) return false;
  const slack = Math.max(
    usualLoad(analysis) / 2,
    (stretch?.net ?? 0) * TURN_WITHIN
  );
  return stretch === null || missOf(stretch) > slack;
}
