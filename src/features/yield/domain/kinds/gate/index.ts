import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactProduct } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';

import { flawText } from '../../analysis';
import { yieldOf } from '../../analysis/comparison';
import { ticketName } from '../../analysis/placed';
import type { YieldRows } from '../../record/rows';
import { type LeftOff, withoutItsMoves } from '../../road/moves';
import { headingOf } from '../../road/path';
import { isPastEnd, laneEndOf } from '../../road/plan';
import { laneName } from '../../wording/places';
import type { Proposal, RowAnswer } from '../kind';
import { earlierChecks, earlierMoves, isSkip } from './earlier-places';
import { fitsNextLane, type Moved, movesThatFit } from './other-lanes';
import {
  type Entry,
  isOff,
  retried,
  rowsOf,
  type Trial,
  tryOut,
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

/** A row that goes on from past the planned end is not asked about that again. */
function tryAt(entry: Entry, rows: YieldRows, stop: LeftOff): Trial {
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

/** With no loads to show that it is right, going against the shown direction is a doubt. */
function isTurned({ mark: { point }, stretch }: Trial): boolean {
  const { from, at } = point;
  return Boolean(
    stretch === null && from?.sign === null && at?.sign === -headingOf(from)
  );
}

/** A row that would take the work past its finish reopens it, once the user agrees. */
function beyondFinish(entry: Entry, { analysis, change }: Trial): Proposal {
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

function doubtText(trial: Trial): string {
  const { mark, analysis, stretch } = trial;
  const { from, misfit } = mark.point;
  const end = from && laneEndOf(from.segment);
  if (misfit === 'behind')
    return text.behind(shortStation(from?.stationFt ?? 0));
  if (misfit === 'pastEnd' && end)
    return text.pastEnd(
      laneName(end.segment, analysis),
      shortStation(end.stationFt)
    );
  if (isTurned(trial) && from)
    return text.turned[headingOf(from) > 0 ? 'up' : 'down'];
  const tally = mark.point.kind === 'move' ? null : mark.tally;
  if (tally?.previous && tally.net === tally.previous.net) return text.noLoad;
  const percent = stretch && yieldOf(stretch);
  const net = format.quantity(stretch?.net ?? null, analysis.unit);
  return (
    flawText(mark) ??
    (percent === null
      ? text.noRoad(net)
      : text.off(
          net,
          format.input(from?.segment.widthFt ?? 0, words.units.ft),
          format.percent(percent)
        ))
  );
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

/** The readings that fit the loads, to offer in place of the one typed. */
function offersFor(entry: Entry, typed: Trial, stop: LeftOff): RowAnswer[] {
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
    const likely =
      (kind !== 'move' && trial.stretch !== null) ||
      nearerStations(keys, stationFt, crewFt).includes(meantFt);
    return trial.fits && likely && !isTurned(trial)
      ? answer('station-meant', text.use(shortStation(meantFt)), trial)
      : [];
  });
  const [move, otherMove] = (
    kind === 'move' ? [] : movesThatFit(entry, typed)
  ).map((moved, index) =>
    answer(
      index === 0 ? 'station-move' : 'station-other-move',
      movedLabel(moved),
      moved.trial
    )
  );
  const [earlier] =
    kind === 'finish'
      ? []
      : (kind === 'check' ? earlierChecks : earlierMoves)(entry, typed);
  const loads = earlier?.trial.mark.tally?.loads ?? 0;
  const { totals } = (earlier?.trial ?? typed).analysis.placed;
  const before = shortStation(earlier?.before.point.row.stationFt ?? 0);
  const through =
    kind === 'check' ? ticketName(totals, totals.tickets[loads - 1]?.id) : '';
  const there = earlier?.trial.mark.point.at?.segment;
  const elsewhere = there && there.lane[0]?.id !== from?.segment.lane[0]?.id;
  const place = earlier && {
    id: 'station-earlier',
    label: text.before(
      words.road.stationIn(
        before,
        elsewhere ? laneName(there, typed.analysis) : ''
      ),
      through
    ),
    change: { ...earlier.trial.change, remark: text.placed(before) },
  };
  return present([mends[0], back, move, place, otherMove]).slice(
    0,
    MOST_OFFERS
  );
}

function question(
  entry: Entry,
  typed: Trial,
  stop: LeftOff,
  message: string
): Proposal {
  const { mark, analysis } = typed;
  const station = shortStation(entry.stationFt);
  const extended =
    mark.flaw === 'pastEnd' &&
    tryOut(entry, entry.put(rowsOf(typed), { ...stop, standing: 'pastPlan' }));
  const before = analysis.marks[analysis.marks.indexOf(mark) - 1];
  const suspect =
    mark.flaw === 'behind' && before && isOff(before, analysis) && before.point;
  return {
    title: entry.beside
      ? text.bothTitle(station, entry.beside)
      : text.title(station),
    message,
    answers: present([
      ...offersFor(entry, typed, stop),
      suspect && {
        id: 'station-before',
        label: text.correct(shortStation(suspect.row.stationFt ?? 0)),
        change: typed.change,
        opens: { kind: suspect.kind, id: suspect.row.id },
      },
      entry.kind !== 'move' && {
        id: 'station-enter-move',
        label: text.enterMove,
        opens: { kind: 'move' },
      },
      extended && extended.mark.flaw === null
        ? {
            id: 'run-extend',
            label: text.extend,
            change: beyondFinish(entry, extended),
          }
        : {
            id: 'station-keep',
            label: words.common.keep(station),
            change: beyondFinish(entry, typed),
          },
    ]),
    cancel: words.common.retype,
    field: entry.field,
  };
}

/**
 * The one gate for every station typed into the log. It lets through what fits,
 * and otherwise asks, offering the readings that fit the loads.
 */
export function gate(entry: Entry): Proposal {
  const { analysis, stationFt, id, kind } = entry;
  const { inputs, path } = analysis;
  const old = analysis.marks.find(({ point }) => point.row.id === id);
  if (old && !old.point.misfit && old.point.at?.stationFt === stationFt) {
    const { row } = old.point;
    const followsId = 'followsId' in row ? row.followsId : null;
    return entry.put(inputs.rows, {
      stationFt,
      standing: row.standing,
      followsId,
    });
  }

  // A stop at the last check's own station follows that check's correction.
  const last = path.points.findLast(({ row }) => row.id !== id);
  const atCheck =
    !old && last?.kind === 'check' && last.at?.stationFt === stationFt;
  const followsId = atCheck ? last.row.id : null;
  const stop = { stationFt, standing: 'inPlan', followsId } as const;
  const first = tryAt(entry, inputs.rows, stop);
  // A correction takes back the moves that the slip brought with it.
  const bare = first.fits
    ? inputs.rows
    : withoutItsMoves(inputs.rows, path, id);
  const typed = bare === inputs.rows ? first : tryAt(entry, bare, stop);

  const [late] = kind === 'move' && !old ? earlierMoves(entry, typed) : [];
  const lateAt = shortStation(late?.before.point.row.stationFt ?? 0);
  const laneOf = ({ mark }: Trial) => mark.point.onward?.segment.lane[0]?.id;
  // A gap with both its ends in an earlier stretch of the lane named can have no other place.
  if (
    late &&
    typed.mark.flaw &&
    isSkip(late.trial) &&
    laneOf(late.trial) === laneOf(typed)
  )
    return { ...late.trial.change, remark: text.placed(lateAt) };
  if (!typed.fits || isTurned(typed) || fitsNextLane(entry, typed))
    return question(entry, typed, stop, doubtText(typed));
  return late
    ? question(entry, typed, stop, text.mends(lateAt))
    : beyondFinish(entry, typed);
}
