import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import { type Analysis, flawText, wholeOf } from '../analysis';
import { differenceOf, yieldOf } from '../analysis/comparison';
import type { Finish } from '../record/finish';
import type { Stamp } from '../record/log';
import { lanesAhead, straightOn } from '../road/ahead';
import { hopsThrough, stopAt, stopAtEnd, withHops } from '../road/moves';
import { isOpenEnded } from '../road/path';
import { laneEndOf, type Place } from '../road/plan';
import { laneName, loadsReachText, placeText } from '../wording/places';
import { gate } from './gate';
import { doubtedYield, resuming } from './gate/finished';
import { routesOn } from './gate/other-lanes';
import { analysisAfter } from './gate/trial';
import type { Kind, Proposal, RowAnswer, RowChange } from './kind';
import { fromText, laneText, markOf, stretchText } from './waypoint-text';

const text = words.finish;

/** Of the planned ends that the loads reach, the nearest few are offered. */
const MOST_ENDS = 2;

/** Ends the work at a planned end: of the last of these lanes, or else of the crew's own. */
export function finishingAsPlanned(
  analysis: Analysis,
  stamp: Stamp,
  entries: readonly Place[] = lanesAhead(analysis.path, analysis.road)
): RowChange {
  const { path, road, inputs } = analysis;
  const { id } = stamp();
  const last = entries.at(-1) ?? path.crew;
  const end = last && laneEndOf(last.segment);
  const all =
    path.points.length === 0 &&
    entries.length === lanesAhead(path, road).length;
  if (!path.crew || !end || all) {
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

/** The lanes that the work may have gone through after the crew's own: none, unless the loads reach beyond it. */
function waysOn(analysis: Analysis, crew: Place): Place[][] {
  const { forecast, path, road } = analysis;
  const ahead = lanesAhead(path, road);
  if (!forecast?.sinceCheck)
    return path.points.length === 0 ? [ahead, []] : [[]];
  const lane = forecast.shouldReach?.segment.lane;
  if (lane === crew.segment.lane) return [[]];
  const count =
    ahead.findIndex(({ segment }) => segment.lane === lane) + 1 || ahead.length;
  return [
    ...[...new Set([0, count - 1, count])].flatMap((end) =>
      end < 0 ? [] : [ahead.slice(0, end)]
    ),
    ...routesOn(analysis),
  ];
}

/** Where the crew has gone back to fill a gap, the lane's planned end would count the rest twice. Otherwise null. */
function filledAnswers(
  analysis: Analysis,
  crew: Place,
  stamp: Stamp
): RowAnswer[] | null {
  const { path, road } = analysis;
  const { lane } = crew.segment;
  const own = straightOn(crew, path, road).filter(
    ({ segment }) => segment.lane === lane
  );
  const stationFt = own.at(-1)?.toFt ?? crew.stationFt;
  const paved = path.pieces.some(
    (piece) => piece.segment.lane === lane && piece.fromFt === stationFt
  );
  if (!paved || stationFt === laneEndOf(crew.segment)?.stationFt) return null;
  const stop = { stationFt, standing: 'inPlan', followsId: null } as const;
  const change = { rows: { finish: [{ id: stamp().id, ...stop }] } };
  const label = text.withYield(
    text.atFilled(shortStation(stationFt)),
    doubtedYield(analysisAfter(analysis, change))
  );
  return own[0] ? [{ id: 'run-end-planned', label, change }] : [];
}

/** The planned ends that the loads could have reached, the nearest to them first. */
function plannedAnswers(analysis: Analysis, stamp: Stamp): RowAnswer[] {
  const { path, plan } = analysis;
  const { crew } = path;
  if (!crew || isOpenEnded(crew)) return [];
  const filled = filledAnswers(analysis, crew, stamp);
  if (filled) return filled;
  const ends = waysOn(analysis, crew).flatMap((entries) => {
    const end = laneEndOf((entries.at(-1) ?? crew).segment);
    const atCheck =
      entries.length === 0 &&
      path.points.at(-1)?.kind === 'check' &&
      end?.stationFt === crew.stationFt;
    if (!end || atCheck) return [];
    const change = finishingAsPlanned(analysis, stamp, entries);
    const ended = analysisAfter(analysis, change);
    const named = plan.some(({ lane }) => lane !== crew.segment.lane);
    const place = text.atPlanned(
      shortStation(end.stationFt),
      named ? laneName(end.segment, analysis) : '',
      entries.slice(0, -1).map(({ segment }) => laneName(segment, analysis))
    );
    const label = text.withYield(place, doubtedYield(ended));
    return { label, change, miss: Math.abs(differenceOf(wholeOf(ended)) ?? 0) };
  });
  return ends
    .filter(
      ({ label }, index) =>
        ends.findIndex((one) => one.label === label) === index
    )
    .sort((one, other) => one.miss - other.miss)
    .slice(0, MOST_ENDS)
    .map(({ label, change }, rank) => ({
      id: rank === 0 ? 'run-end-planned' : 'run-end-lane',
      label,
      change,
    }));
}

function whyAsked(analysis: Analysis, atCheck: boolean): string {
  const { forecast, latest, placed, inputs, unit } = analysis;
  const since = forecast?.sinceCheck ?? 0;
  const unlaid = inputs.rows.check.at(-1)?.unlaid;
  if (unlaid && shownSign(since - unlaid) === 0)
    return text.unlaid(format.entered(unlaid, unit), loadsReachText(analysis));
  if (shownSign(since) > 0)
    return text.since(
      format.quantity(since, unit),
      latest !== null,
      loadsReachText(analysis)
    );
  if (!atCheck) return text.why;
  return placed.totals.byTicket ? words.gate.noLoad : text.sameTotal;
}

/** Ending at the last check puts any later loads on its road, so their yield is said. */
function yieldAtCheck(ended: Analysis, since: number): string | null {
  return shownSign(since) > 0
    ? format.percent(yieldOf(wholeOf(ended)))
    : doubtedYield(ended);
}

/** Asks where the work ended, unless the last check leaves one answer only. */
export function finishing(analysis: Analysis, stamp: Stamp): Proposal {
  const { path, forecast, road } = analysis;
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
    message: whyAsked(analysis, atCheck !== false),
    answers: present<RowAnswer>([
      atCheck && {
        id: 'run-end-check',
        label: text.withYield(
          text.atCheck(placeText(crew, analysis, shortStation)),
          yieldAtCheck(analysisAfter(analysis, atCheck), since)
        ),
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

  barTitle: (analysis, id) => laneText(analysis, id) || words.rows.name.finish,

  barDetail: fromText,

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
