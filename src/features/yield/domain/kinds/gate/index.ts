import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { flawText } from '../../analysis';
import { yieldOf } from '../../analysis/comparison';
import { type LeftOff, withoutItsMoves } from '../../road/moves';
import { headingOf } from '../../road/path';
import { isOneLane, laneEndOf } from '../../road/plan';
import { laneName } from '../../wording/places';
import type { Proposal } from '../kind';
import { markOf } from '../waypoint-text';
import { earlierMoves, isSkip } from './earlier-places';
import { beyondFinish, offersFor } from './offers';
import { fitsNextLane } from './other-lanes';
import { pavesTwice } from './paved-twice';
import {
  type Entry,
  isOff,
  isTurned,
  rowsOf,
  spoilsText,
  type Trial,
  tryAt,
  tryOut,
} from './trial';

const text = words.gate;

function doubtText(trial: Trial): string {
  const { mark, analysis, stretch, spoils } = trial;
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
  if (spoils && spoils !== mark && !isOff(mark, analysis))
    return spoilsText(spoils, analysis);
  const tally = mark.point.kind === 'move' ? null : mark.tally;
  if (tally?.previous && tally.net === tally.previous.net) return text.noLoad;
  const joins = (tally?.net ?? Infinity) < (tally?.previous?.net ?? 0);
  const since = joins ? tally?.from : mark.tally?.previous;
  const percent = stretch && yieldOf(stretch);
  const net = format.quantity(stretch?.net ?? null, analysis.unit);
  return (
    flawText(mark) ??
    (percent === null
      ? text.noRoad(net)
      : text.off(
          net,
          shortStation(analysis.road.pieces[since?.pieces ?? 0]?.fromFt ?? 0),
          format.input(from?.segment.widthFt ?? 0, words.units.ft),
          format.percent(percent)
        ))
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
  const offers = offersFor(entry, typed, stop);
  const moved = offers[0]?.id === 'station-move';
  return {
    title: moved ? text.howTitle(station) : text.title(station, entry.beside),
    message,
    answers: present([
      ...offers,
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
  const old = markOf(analysis, id);
  if (old && !old.point.misfit && old.point.at?.stationFt === stationFt) {
    const { row } = old.point;
    const followsId = 'followsId' in row ? row.followsId : null;
    const same = { stationFt, standing: row.standing, followsId };
    const kept = tryOut(entry, entry.put(inputs.rows, same));
    return kept.spoils
      ? question(entry, kept, same, doubtText(kept))
      : kept.change;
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

  const [late, ...rest] =
    kind === 'move' && !old ? earlierMoves(entry, typed) : [];
  const lateAt = shortStation(late?.before.point.row.stationFt ?? 0);
  const [there, here] = [late?.trial, typed].map(
    (one) => one?.mark.point.onward?.segment
  );
  // A gap in an earlier stretch of the lane named goes there, unless it may be a move into that lane.
  const gap = late && [late, ...rest].every(({ trial }) => isSkip(trial));
  if (gap && typed.mark.flaw && isOneLane(there, here))
    return { ...late.trial.change, remark: text.placed(lateAt) };
  if (pavesTwice(entry, typed)) {
    const lane = here ? laneName(here, analysis) : '';
    return question(entry, typed, stop, text.paved(lane));
  }
  if (!typed.fits || isTurned(typed) || fitsNextLane(entry, typed))
    return question(entry, typed, stop, doubtText(typed));
  return late
    ? question(entry, typed, stop, text.mends(lateAt))
    : beyondFinish(entry, typed);
}
