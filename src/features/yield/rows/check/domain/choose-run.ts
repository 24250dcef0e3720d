import type { Analysis } from '../../../domain/analysis';
import { rowWithId } from '../../../domain/row-changes';
import { alongRun, holds } from '../../../domain/run-extent';
import { isSound, type SoundCheck } from '../../../domain/running-checks';
import { laneFrom, type Run, runWithId } from '../../../domain/runs';

export interface RunChoice {
  /** Null where the station is in no run, or past the end of the lane. */
  readonly run: Run | null;
  /** Every run that has the station. */
  readonly options: readonly Run[];
  /** The run whose planned end the station is past. */
  readonly overrun: Run | null;
  readonly behind: boolean;
}

/** The last sound check before a check, which is a new one where it has no id. */
export function checkBefore(
  { checks, inputs }: Analysis,
  rowId: string | null
): SoundCheck | null {
  const order = rowWithId(inputs.rows.check, rowId)?.order ?? Infinity;
  return (
    checks
      .filter(isSound)
      .filter(({ check }) => check.order < order)
      .at(-1) ?? null
  );
}

/** Whether a station lies beyond where a run is known to have stopped short. */
export function isPastStop(run: Run, stationFt: number): boolean {
  const ended =
    run.extent === 'stopped' ||
    (run.extent === 'unreached' && run.end !== undefined);
  return ended && alongRun(run, stationFt) > alongRun(run, run.endStaFt);
}

/** Once the user has said where a run stopped, the crew is on the next. */
export function workingRun(checked: Run, { runs, inputs }: Analysis): Run {
  const next = runs
    .slice(checked.index)
    .find(({ end, extent }) => !end && extent !== 'unreached');
  return inputs.values.finished ? checked : (next ?? checked);
}

/** A new width on an open run: the next run, with its label, starts on the way. */
function widthChange(
  current: Run,
  fromFt: number,
  stationFt: number,
  options: readonly Run[]
): Run | undefined {
  const next = options.find(({ index }) => index === current.index + 1);
  if (
    !next ||
    current.segment.endStaFt !== null ||
    next.segment.label !== current.segment.label
  )
    return undefined;
  const start = alongRun(current, next.segment.startStaFt);
  return start >= alongRun(current, fromFt) &&
    start < alongRun(current, stationFt)
    ? next
    : undefined;
}

/** The run that a check's station is in. It never leaves the lane unasked for a station ahead. */
export function chooseRun(
  analysis: Analysis,
  rowId: string | null,
  stationFt: number,
  chosenId: string
): RunChoice {
  const { runs, inputs } = analysis;
  const last = checkBefore(analysis, rowId)?.position;
  const undirected = ({ segment }: Run): boolean =>
    segment.endStaFt === null &&
    (inputs.rows.check.find(({ segmentId }) => segmentId === segment.id)?.id ??
      rowId) === rowId;
  // A lane that the crew came back to goes on in the later run.
  const resumed = (run: Run): boolean =>
    isPastStop(run, stationFt) &&
    runs.some(
      ({ index, name, segment }) =>
        index > run.index &&
        segment.startStaFt === run.endStaFt &&
        name === run.name
    );
  const options = runs.filter(
    (run) =>
      (holds(run, stationFt) || undirected(run)) &&
      (!resumed(run) || (rowId !== null && run.segment.id === chosenId))
  );
  const chosen = runWithId(analysis, chosenId);
  const current = last?.run ?? runs[0];
  if (!current) return { run: null, options, overrun: null, behind: false };

  const isBehind = (run: Run): boolean =>
    last !== undefined &&
    (run === current
      ? alongRun(run, stationFt) < alongRun(run, last.stationFt)
      : run.index < current.index &&
        run.checkedFt !== null &&
        !(rowId === null && isPastStop(run, stationFt)));
  const working = workingRun(current, analysis);
  const lane = laneFrom(runs, working);
  const end = lane.at(-1) ?? current;
  const onward =
    options.find((run) => run === chosen) ??
    options.findLast(({ name }) => name === chosen?.name) ??
    (last && working === current
      ? widthChange(current, last.stationFt, stationFt, options)
      : undefined) ??
    lane.find((run) => options.includes(run) && !isBehind(run));
  const past =
    !onward && alongRun(end, stationFt) > 0 && !holds(end, stationFt);
  if (past) return { run: null, options, overrun: end, behind: false };

  const run =
    onward ??
    options.find((one) => one.index > working.index) ??
    options.find((one) => !isBehind(one)) ??
    options.at(-1) ??
    null;
  return { run, options, overrun: null, behind: run !== null && isBehind(run) };
}
