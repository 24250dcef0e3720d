import { distanceBetween, widthAlong } from '@/roadway/sections';

import type { Analysis } from '../../../domain/analysis';
import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowChange } from '../../../domain/row-kind';
import { endsExcept, laneFrom, type Run } from '../../../domain/runs';
import type { Segment } from '../../segment/domain/schema';
import { checkBefore, isPastStop } from './choose-run';
import type { Check } from './schema';

/** What a check does to the section, and the segment that it then stands on. */
interface RunChange extends RowChange {
  readonly segmentId: string;
}

/** Past its planned end a run is open, so it goes as far as its checks do. */
export function extending({ segment }: Run, { inputs }: Analysis): RowChange {
  return inputs.values.section === 'constant'
    ? { rows: {}, values: { end: '' } }
    : {
        rows: {
          segment: upsert(inputs.rows.segment, { ...segment, endStaFt: null }),
        },
      };
}

/** An answer of "at its last check" follows a correction of that check. */
export function correcting(
  { segmentId, stationFt }: Check,
  toFt: number,
  { inputs }: Analysis
): RowChange['rows'] {
  const end = rowWithId(inputs.rows.runEnd, segmentId);
  return end?.at === 'check' && end.stationFt === stationFt
    ? { runEnd: upsert(inputs.rows.runEnd, { ...end, stationFt: toFt }) }
    : {};
}

/** The rest of a run that the crew left short and has come back to. */
function remainderOf(
  { segment, geometry, endStaFt, name }: Run,
  id: string
): Segment {
  const widthFt = widthAlong(
    geometry,
    distanceBetween(segment.startStaFt, endStaFt)
  );
  return {
    ...segment,
    id,
    label: name,
    startStaFt: endStaFt,
    widthFt: Number(widthFt.toFixed(6)),
  };
}

/**
 * A new check means that its run is being paved now. No answer that it stopped
 * earlier stands, and a lane listed earlier takes its true place in the list.
 */
export function pavingNow(
  run: Run,
  stationFt: number,
  newId: string,
  analysis: Analysis
): RunChange {
  const { runs, inputs } = analysis;
  const { runEnd, segment } = inputs.rows;
  const current = checkBefore(analysis, null)?.position.run;
  const earlier = current && run.index < current.index;
  const afterCurrent = (
    others: readonly Segment[],
    added: readonly Segment[]
  ): Segment[] => {
    const at = current
      ? others.indexOf(current.segment) + laneFrom(runs, current).length
      : others.length;
    return [...others.slice(0, at), ...added, ...others.slice(at)];
  };
  if (earlier && run.checkedFt !== null && isPastStop(run, stationFt)) {
    return {
      segmentId: newId,
      rows: { segment: afterCurrent(segment, [remainderOf(run, newId)]) },
    };
  }

  const segmentId = run.segment.id;
  const overtaken = earlier && run.checkedFt === null;
  const within =
    run.extent === 'stopped' &&
    !isPastStop(run, stationFt) &&
    !inputs.values.finished;
  if (!overtaken && (earlier || within)) return { segmentId, rows: {} };

  const ahead = overtaken ? laneFrom(runs, run) : runs.slice(run.index);
  const kept = endsExcept(runEnd, ahead);
  const moving = ahead.map((one) => one.segment);
  const ids = new Set(moving.map(({ id }) => id));
  if (!overtaken || ids.has(current.segment.id))
    return { segmentId, rows: { runEnd: kept } };
  const others = segment.filter(({ id }) => !ids.has(id));
  return {
    segmentId,
    rows: { runEnd: kept, segment: afterCurrent(others, moving) },
  };
}
