import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactProduct } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';

import { ticketName } from '../../analysis/placed';
import { type LeftOff } from '../../road/moves';
import { headingOf } from '../../road/path';
import { isOneLane } from '../../road/plan';
import { laneName } from '../../wording/places';
import type { Proposal, RowAnswer } from '../kind';
import { type Earlier, earlierChecks, earlierMoves } from './earlier-places';
import { type Moved, movesThatFit } from './other-lanes';
import { pastPaved } from './paved-twice';
import {
  type Entry,
  isTurned,
  retried,
  rowsOf,
  type Trial,
  tryAt,
} from './trial';
import { turnAnswer, turnedRound } from './turned-lane';

const text = words.gate;

/** `112` for 112+00, a digit left out, and a digit too many. */
const SLIPS = [100, 10, 0.1];
/** With no loads to judge by, a slip's mend must be this many times nearer. */
const NEARER = 5;
const MOST_OFFERS = 2;

/** The stations that slipped keys may have meant, where one is far nearer to a known one. */
export function nearerStations(
  keys: string,
  stationFt: number,
  knownFt: number | null
): number[] {
  if (!/^\d+$/.test(keys)) return [];
  return SLIPS.map((by) => exactProduct(stationFt, by)).filter(
    (meant) =>
      Number.isInteger(meant) &&
      meant <= LAST_STATION_FT &&
      (knownFt === null ||
        Math.abs(meant - knownFt) * NEARER < Math.abs(stationFt - knownFt))
  );
}

/** A row that would take the work past its finish reopens it, once the user agrees. */
export function beyondFinish(
  entry: Entry,
  { analysis, change }: Trial
): Proposal {
  const finishFlaw = ({ marks }: Trial['analysis']): unknown =>
    marks.find(({ point }) => point.kind === 'finish')?.flaw;
  const isNew = entry.analysis.marks.length < analysis.marks.length;
  if (entry.kind === 'finish' || !isNew || !finishFlaw(analysis)) return change;
  return {
    title: text.finished,
    message: text.resumeWhy,
    answers: [
      {
        id: 'resume-paving',
        label: words.checks.reopen,
        change: { ...change, rows: { ...change.rows, finish: [] } },
      },
    ],
    cancel: words.common.cancel,
    field: entry.field,
  };
}

function movedLabel({ hops, trial }: Moved): string {
  const [first] = hops;
  const to = hops.at(-1)?.to;
  if (!first || !to) return '';
  const name = (place: typeof to): string =>
    laneName(place.segment, trial.analysis);
  return text.moved(
    name(first.left),
    shortStation(first.left.stationFt),
    hops.map((hop) => name(hop.to)),
    shortStation(to.stationFt)
  );
}

/** Its places among the rows before it, where it fits: one in each lane. */
function earlierOffers(entry: Entry, typed: Trial): RowAnswer[] {
  if (entry.kind === 'finish') return [];
  const isCheck = entry.kind === 'check';
  const places = (isCheck ? earlierChecks : earlierMoves)(entry, typed);
  const laneOf = ({ trial }: Earlier) => trial.mark.point.at?.segment;
  const [first] = places;
  const other =
    first && places.find((one) => !isOneLane(laneOf(one), laneOf(first)));
  return present([first, other]).map((earlier, index) => {
    const { mark, analysis, change } = earlier.trial;
    const { totals } = analysis.placed;
    const last = totals.tickets[(mark.tally?.loads ?? 0) - 1];
    const there = laneOf(earlier);
    const named =
      there && (other || !isOneLane(there, typed.mark.point.from?.segment));
    const before = shortStation(earlier.before.point.row.stationFt ?? 0);
    return {
      id: index === 0 ? 'station-earlier' : 'station-other-earlier',
      label: text.before(
        words.road.stationIn(before, named ? laneName(there, analysis) : ''),
        isCheck ? ticketName(totals, last?.id) : ''
      ),
      change: { ...change, remark: text.placed(before) },
    };
  });
}

/** The readings that fit the loads, to offer in place of the one typed. */
export function offersFor(
  entry: Entry,
  typed: Trial,
  stop: LeftOff
): RowAnswer[] {
  const { kind, keys, stationFt } = entry;
  const answer = (id: string, label: string, trial: Trial): RowAnswer => ({
    id,
    label,
    change: beyondFinish(entry, trial),
  });
  const { from, misfit, pieces } = typed.mark.point;
  const crewFt = from?.stationFt ?? 0;
  const turn =
    misfit === 'behind' &&
    from &&
    turnAnswer(from.segment, typed.analysis, pieces);
  const turned =
    turn && retried(entry, typed, turnedRound(rowsOf(typed), from.segment));
  const back = turned && turned.fits && answer(turn.id, turn.label, turned);
  const mends = nearerStations(keys, stationFt, null).flatMap((meantFt) => {
    const trial = tryAt(entry, rowsOf(typed), {
      ...stop,
      stationFt: meantFt,
      followsId: null,
    });
    // The loads alone cannot vouch for a slip of both a digit and the direction.
    const turns = from && trial.mark.point.at?.sign === -headingOf(from);
    const likely =
      (kind !== 'move' && trial.stretch !== null && !turns) ||
      nearerStations(keys, stationFt, crewFt).includes(meantFt);
    return trial.fits && likely && !isTurned(trial)
      ? answer('station-meant', text.use(shortStation(meantFt)), trial)
      : [];
  });
  const [move, otherMove] = [
    ...pastPaved(entry, typed),
    ...(kind === 'move' ? [] : movesThatFit(entry, typed)),
  ].map((moved, index) =>
    answer(
      index === 0 ? 'station-move' : 'station-other-move',
      movedLabel(moved),
      moved.trial
    )
  );
  const [earlier, otherEarlier] = earlierOffers(entry, typed);
  const best = present([mends[0], back, move, earlier, otherMove]).slice(
    0,
    MOST_OFFERS
  );
  // One lane's place alone would read as the only one.
  return present([...best, earlier && best.includes(earlier) && otherEarlier]);
}
