import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { placedBefore } from '../../record/log';
import { rowWithId } from '../../record/rows';
import { goesOnFrom, reaches } from '../../road/pieces';
import { holds, isPastEnd, laneEndOf, type Planned } from '../../road/plan';
import { laneName } from '../../wording/places';
import type { Proposal, RowAnswer } from '../kind';
import { markOf } from '../waypoint-text';
import { nearerStations } from './offers';
import { turnAnswer, withLaneTurned } from './turned-lane';

const text = words.gate;

/** Where a move goes on from. With no segment named, it starts a new one. */
interface Start {
  readonly keys: string;
  readonly startFt: number;
  readonly leftFt: number;
  readonly named: Planned | undefined;
  /** The move made that segment, which starts wherever the move says. */
  readonly own: boolean;
}

/** Where both stations lie along road of that lane that the log has, it may be a gap remembered late. */
function asGap(
  { startFt, leftFt, named }: Start,
  { path, inputs }: Analysis,
  proposal: Proposal
): RowAnswer | null {
  const at = path.pieces.findIndex(
    (piece) =>
      piece.segment.lane === named?.lane &&
      reaches(piece, leftFt) &&
      (startFt - leftFt) * (piece.toFt - piece.fromFt) > 0
  );
  const before = at >= 0 && path.points.find(({ pieces }) => pieces > at);
  if (!before) return null;
  const station = shortStation(before.row.stationFt ?? 0);
  const answer = { id: 'station-earlier', label: text.before(station, '') };
  if ('answers' in proposal) return { ...answer, change: proposal };
  const rows = { ...inputs.rows, ...proposal.rows };
  // The gate may have placed it already, and so renumbered the rest.
  const ids = rows.move
    .map(({ id }) => id)
    .filter((id) => !rowWithId(inputs.rows.move, id));
  const { order } =
    rowWithId([...rows.check, ...rows.move], before.row.id) ?? before;
  return { ...answer, change: { rows: placedBefore(rows, ids, order) } };
}

/** No loads follow a move yet, so its second station is judged by the plan and the path. */
export function startGate(
  start: Start,
  analysis: Analysis,
  rowId: string | null,
  goingOn: (startFt: number, pastPlan: boolean) => Proposal
): Proposal {
  const { keys, startFt, leftFt, named } = start;
  const { path, plan } = analysis;
  const old = markOf(analysis, rowId)?.point;
  const end = named && laneEndOf(named);
  const past = Boolean(end && isPastEnd({ ...end, stationFt: startFt }));
  const crew = old?.from ?? path.crew;
  const inLane = named?.lane === crew?.segment.lane;
  // It goes on from the road that it adds itself, as a skip with its ends swapped does.
  const back =
    inLane &&
    startFt !== leftFt &&
    old?.at?.stationFt !== leftFt &&
    (startFt - (crew?.stationFt ?? NaN)) * (leftFt - startFt) >= 0;
  const { onward } = old ?? {};
  if (!back && onward?.segment === named && onward?.stationFt === startFt)
    return goingOn(startFt, past);

  const within = (stationFt: number): boolean =>
    !named ||
    start.own ||
    named.endStaFt === null ||
    named.lane.some((one) => holds(one, stationFt));
  // Where it left off is no guide if that is further from the crew, and so the likelier slip.
  const crewFt = crew?.stationFt ?? leftFt;
  const nearFt =
    Math.abs(leftFt - crewFt) <= Math.abs(startFt - crewFt) ? leftFt : crewFt;
  const known = [nearFt, ...plan.map(({ startStaFt }) => startStaFt)];
  const [meantFt] = nearerStations(keys, startFt, null).filter(
    (one) =>
      within(one) &&
      known.some((feet) => nearerStations(keys, startFt, feet).includes(one))
  );
  const familiar = plan.some(
    ({ startStaFt, endStaFt }) =>
      startFt === startStaFt ||
      (startFt - startStaFt) * ((endStaFt ?? leftFt) - startFt) >= 0
  );
  // A skip that is entered late goes on from road that the log already has.
  const skips = path.pieces.some(
    ({ segment, fromFt, toFt }) =>
      inLane &&
      segment.lane === named?.lane &&
      (leftFt - fromFt) * (toFt - leftFt) >= 0 &&
      (startFt - leftFt) * (toFt - fromFt) > 0
  );
  const paved =
    !skips &&
    (back ||
      path.pieces
        .slice(0, old?.pieces)
        .some(
          (piece) =>
            piece.segment.lane === named?.lane && goesOnFrom(piece, startFt)
        ));
  const name = named ? laneName(named, analysis) : '';
  // A move to the very end of another lane leaves none of it to pave.
  const atEnd = startFt === end?.stationFt && !inLane;
  const turn = atEnd && named && turnAnswer(named, analysis, old?.pieces);
  const message = atEnd
    ? text.pastEnd(name, shortStation(startFt))
    : !within(startFt)
      ? text.outside(name)
      : paved
        ? text.paved(name)
        : meantFt !== undefined && !familiar
          ? text.far
          : null;
  if (message === null) return goingOn(startFt, false);

  const asTyped = goingOn(startFt, false);
  // The gate's own question says where it may have come, so one is enough.
  const placing =
    'answers' in asTyped &&
    asTyped.answers.some(({ id }) => id === 'station-earlier');
  if (paved && !old && placing) return asTyped;

  const station = shortStation(startFt);
  return {
    title: text.fromTitle(station),
    message,
    answers: present([
      turn && {
        ...turn,
        change: withLaneTurned(asTyped, named, analysis.inputs.rows),
      },
      paved && !old && asGap(start, analysis, asTyped),
      meantFt !== undefined && {
        id: 'station-meant',
        label: text.use(shortStation(meantFt)),
        change: goingOn(meantFt, false),
      },
      (past || within(startFt)) && {
        id: past ? 'run-extend' : 'station-keep',
        label: past ? text.extend : words.common.keep(station),
        change: goingOn(startFt, past),
      },
    ]),
    cancel: words.common.retype,
    field: 'move-start',
  };
}
