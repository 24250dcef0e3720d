import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import { type Analysis, flawText } from '../analysis';
import type { Finish } from '../record/finish';
import type { Stamp } from '../record/log';
import {
  hopsThrough,
  stopAt,
  stopAtEnd,
  withHops,
  withoutItsMoves,
} from '../road/moves';
import { isOpenEnded } from '../road/path';
import { laneEndOf } from '../road/plan';
import { laneName, placeText, reachText } from '../wording/places';
import { gate } from './gate';
import { lanesAhead } from './gate/other-lanes';
import type { Kind, Proposal, RowAnswer, RowChange } from './kind';
import { markOf, stretchText } from './waypoint-text';

const text = words.finish;

/** Of the planned ends that the loads reach, the furthest few are offered. */
const MOST_ENDS = 2;

/** The change that takes the finish out of the log. */
export function resuming({ inputs: { rows }, path }: Analysis): RowChange {
  const id = rows.finish[0]?.id ?? '';
  return { rows: { ...withoutItsMoves(rows, path, id), finish: [] } };
}

/** Ends the work at the planned end of the crew's lane, or of so many lanes later. */
export function finishingAsPlanned(
  analysis: Analysis,
  stamp: Stamp,
  lanes = Infinity
): RowChange {
  const { path, inputs } = analysis;
  const { id } = stamp();
  const ahead = lanesAhead(analysis);
  const entries = ahead.slice(0, lanes);
  const last = entries.at(-1) ?? path.crew;
  const end = last && laneEndOf(last.segment);
  if (
    !path.crew ||
    !end ||
    (path.points.length === 0 && lanes >= ahead.length)
  ) {
    const finish = {
      id,
      stationFt: null,
      standing: 'inPlan',
      followsId: null,
    } as const;
    return { rows: { finish: [finish] } };
  }
  const hops = hopsThrough(path.crew, entries);
  const rows = withHops(inputs.rows, hops, Infinity, id, stamp);
  return { rows: { ...rows, finish: [{ id, ...stopAtEnd(end) }] } };
}

/** The planned ends that the loads could have reached, the nearest to them first. */
function plannedAnswers(analysis: Analysis, stamp: Stamp): RowAnswer[] {
  const { path, forecast, road, theory } = analysis;
  if (!path.crew || isOpenEnded(path.crew)) return [];
  const lanes = [path.crew, ...lanesAhead(analysis)];
  const reach = forecast?.sinceCheck ? forecast.shouldReach : undefined;
  const reached = lanes.findIndex(
    ({ segment }) => segment.lane === reach?.segment.lane
  );
  // With nothing placed since the check, no later lane was begun.
  const last =
    reach === null || (path.points.length === 0 && !reach)
      ? lanes.length - 1
      : Math.max(0, reached);
  const goal =
    (theory?.onRoad[analysis.latest?.pieces ?? 0] ?? 0) +
    (forecast ? forecast.sinceCheck - forecast.onAreas : 0);

  return lanes
    .slice(0, last + 1)
    .flatMap(({ segment }, index) => {
      const end = laneEndOf(segment);
      const pieces = road.pieces.findLastIndex(
        (piece) => piece.segment.lane === segment.lane
      );
      const atCheck =
        path.points.at(-1)?.kind === 'check' && pieces < path.pieces.length;
      if (!end || atCheck) return [];
      const miss =
        reach === undefined
          ? -index
          : Math.abs((theory?.onRoad[pieces + 1] ?? 0) - goal);
      return { end, index, miss };
    })
    .sort((one, other) => one.miss - other.miss)
    .slice(0, MOST_ENDS)
    .map(({ end, index }, rank) => ({
      id: rank === 0 ? 'run-end-planned' : 'run-end-lane',
      label: text.atPlanned(
        shortStation(end.stationFt),
        lanes.length > 1 ? laneName(end.segment, analysis) : ''
      ),
      change: finishingAsPlanned(analysis, stamp, index),
    }));
}

/** Asks where the work ended, unless the last check leaves one answer only. */
export function finishing(analysis: Analysis, stamp: Stamp): Proposal {
  const { path, forecast, unit, road } = analysis;
  const { crew } = path;
  if (!crew) return finishingAsPlanned(analysis, stamp);

  const last = path.points.at(-1);
  const atCheck = last?.kind === 'check' && {
    rows: { finish: [{ id: stamp().id, ...stopAt(crew, last) }] },
  };
  const since = forecast?.sinceCheck ?? 0;
  const covered = forecast !== null && shownSign(since) === 0;
  const laneGoesOn =
    !isOpenEnded(crew) &&
    road.pieces[path.pieces.length]?.segment.lane === crew.segment.lane;
  if (atCheck && covered && !laneGoesOn) return atCheck;

  return {
    title: text.question,
    message:
      shownSign(since) > 0
        ? text.since(
            format.quantity(since, unit),
            analysis.latest !== null,
            reachText(forecast?.shouldReach ?? null, analysis)
          )
        : text.why,
    answers: present<RowAnswer>([
      atCheck && {
        id: 'run-end-check',
        label: text.atCheck(placeText(crew, analysis, shortStation)),
        change: atCheck,
      },
      ...plannedAnswers(analysis, stamp),
      {
        id: 'run-end-other',
        label: text.atOther,
        opens: { kind: 'finish' },
      },
    ]),
    cancel: words.common.cancel,
  };
}

/** The bar takes the one answer that needs typing: another station. */
export const FINISH: Kind = {
  quiet: true,

  prefill: (analysis, { id }) => {
    const point = markOf(analysis, id)?.point;
    const stationFt = point?.row.stationFt ?? null;
    return {
      'run-end-station':
        stationFt === null ? null : (point?.at?.stationFt ?? stationFt),
    };
  },

  firstField: () => 'run-end-station',

  read(parser, analysis, rowId) {
    const stationFt = parser.number('run-end-station');
    if (stationFt === null) return null;
    return (stamp) => {
      const id = rowId ?? stamp().id;
      return gate({
        kind: 'finish',
        id,
        field: 'run-end-station',
        keys: parser.values['run-end-station'],
        stationFt,
        analysis,
        stamp,
        put(rows, stop) {
          const finish: Finish = { id, ...stop };
          return { rows: { ...rows, finish: [finish] } };
        },
      });
    };
  },

  remove: resuming,

  places: ({ inputs }) => inputs.rows.finish.map(() => Number.MAX_SAFE_INTEGER),

  listText(analysis, index) {
    const row = analysis.inputs.rows.finish[index];
    const mark = markOf(analysis, row?.id);
    if (!row || !mark) return undefined;
    const { at } = mark.point;
    return {
      id: row.id,
      mark: 'finish',
      tint: 'blue',
      title:
        row.stationFt === null
          ? text.asPlanned
          : text.endedAt(
              shortStation(at?.stationFt ?? row.stationFt),
              at ? laneName(at.segment, analysis) : ''
            ),
      detail: stretchText(mark, analysis),
      error: flawText(mark),
    };
  },
};
