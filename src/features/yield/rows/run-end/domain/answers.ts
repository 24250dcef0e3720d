import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { alongRun, holds } from '../../../domain/run-extent';
import { endsExcept, laneFrom, type Run } from '../../../domain/runs';
import type { RunEnd } from './schema';

const text = words.runEnd;

interface RunEndAnswer {
  readonly id: `run-end-${'check' | 'planned' | 'next' | 'other' | 'none'}`;
  readonly label: string;
  /** Every run's end once this is chosen. Null where a station must be typed. */
  readonly ends: readonly RunEnd[] | null;
}

/** A run and the unchecked ones that carry on from it, which one answer covers. */
function laneOf(run: Run, { runs }: Analysis): Run[] {
  const lane = laneFrom(runs, run);
  const checked = lane.findIndex(
    (one) => one !== run && one.checkedFt !== null
  );
  return checked < 0 ? lane : lane.slice(0, checked);
}

function endOf(
  { segment }: Run,
  at: RunEnd['at'],
  stationFt: number | null = null
): RunEnd {
  return { id: segment.id, at, stationFt };
}

function replacing(
  lane: readonly Run[],
  ends: readonly RunEnd[],
  { inputs }: Analysis
): RunEnd[] {
  return [...endsExcept(inputs.rows.runEnd, lane), ...ends];
}

/** Every run's end once a lane has stopped at a station. Null if it cannot have. */
export function endsStoppingAt(
  first: Run,
  stationFt: number,
  analysis: Analysis
): RunEnd[] | null {
  const lane = laneOf(first, analysis);
  const undirected =
    first.segment.endStaFt === null && first.checkedFt === null;
  const ahead =
    alongRun(first, stationFt) >=
    alongRun(first, first.checkedFt ?? first.segment.startStaFt);
  // Past the plan the last run simply went on, which a taper cannot.
  const last = lane.find((run) => holds(run, stationFt)) ?? lane.at(-1);
  if (
    !last ||
    !(ahead || undirected) ||
    (last.segment.endWidthFt !== null && !holds(last, stationFt))
  )
    return null;
  const passed = lane
    .slice(0, lane.indexOf(last))
    .map((run) => endOf(run, 'planned'));
  return replacing(
    lane,
    [...passed, endOf(last, 'station', stationFt)],
    analysis
  );
}

export function endsAtCheck(run: Run, analysis: Analysis): RunEnd[] {
  return replacing(
    laneOf(run, analysis),
    [endOf(run, 'check', run.checkedFt)],
    analysis
  );
}

/** Marks a run's end as still to be typed, so that no figure assumes one meanwhile. */
export function endsAwaiting(run: Run, analysis: Analysis): readonly RunEnd[] {
  return run.end
    ? analysis.inputs.rows.runEnd
    : replacing([run], [endOf(run, 'station')], analysis);
}

export function answersFor(run: Run, analysis: Analysis): RunEndAnswer[] {
  const lane = laneOf(run, analysis);
  const { checkedFt } = run;
  const plannedFt =
    run.segment.endStaFt === null
      ? null
      : (lane.at(-1)?.segment.endStaFt ?? run.segment.endStaFt);
  const next = analysis.runs[run.index + 1]?.segment;
  // A run that gave way to a new width most likely ran up to it.
  const meets =
    next &&
    next.startStaFt !== plannedFt &&
    lane.length === 1 &&
    holds(run, next.startStaFt) &&
    next.startStaFt !== (checkedFt ?? run.segment.startStaFt) &&
    endsStoppingAt(run, next.startStaFt, analysis);

  return present<RunEndAnswer>([
    checkedFt !== null && {
      id: 'run-end-check',
      label: text.atCheck(format.station(checkedFt)),
      ends: endsAtCheck(run, analysis),
    },
    plannedFt !== null && {
      id: 'run-end-planned',
      label: text.atPlanned(format.station(plannedFt)),
      ends: replacing(
        lane,
        lane.map((one) => endOf(one, 'planned')),
        analysis
      ),
    },
    meets && {
      id: 'run-end-next',
      label: text.atNext(format.station(next.startStaFt)),
      ends: meets,
    },
    { id: 'run-end-other', label: text.atOther, ends: null },
    checkedFt === null &&
      analysis.runs.length > 1 && {
        id: 'run-end-none',
        label: text.notPaved,
        ends: replacing(lane, [endOf(run, 'none')], analysis),
      },
  ]);
}
