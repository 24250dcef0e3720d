import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import type { Stamp } from '../record/log';
import { CHANGE_FIELDS } from '../record/move';
import { rowWithId } from '../record/rows';
import type { Segment } from '../record/segment';
import { laneEndOf } from '../road/plan';
import { nearerStations } from './gate/offers';
import type { BarParser, Proposal } from './kind';
import { changeAnswers } from './mat-change';
import { readLift } from './own-lift';

const text = words.road.change;

/** Reads the move bar as a change of width, depth or rate. That changes the plan, and logs nothing. */
export function readChange(
  parser: BarParser,
  analysis: Analysis
): ((stamp: Stamp) => Proposal) | null {
  const typedFt = parser.number('change-from');
  const toFt = parser.number('change-to', { optional: true });
  const widthFt = parser.number('change-width', { optional: true });
  const lift = readLift(parser, 'change', undefined, true);
  const { depthIn, spreadRateLbSy } = lift;
  // An own rate would hide a new depth.
  const mat = {
    ...(widthFt && { widthFt }),
    ...(depthIn ? lift : spreadRateLbSy && { spreadRateLbSy }),
  };
  if (CHANGE_FIELDS.every(parser.isBlank))
    parser.report({
      kind: 'needed',
      field: 'change-width',
      label: text.inList,
      message: text.nothing,
    });
  if (typedFt === null) return null;
  const picked = rowWithId(analysis.plan, parser.values['change-in']);

  return (stamp) => {
    const from = (fromFt: number): Proposal | null => {
      const change = { mat, fromFt, toFt };
      const answers = changeAnswers(change, analysis, stamp, picked);
      if (answers.length < 2) return answers[0]?.change ?? null;
      const { whichLane: title, lanes: message } = text;
      return { title, message, answers, cancel: words.common.cancel };
    };
    const asTyped = from(typedFt);
    const crewFt = analysis.path.crew?.stationFt ?? null;
    const [meantFt] = nearerStations(
      parser.values['change-from'],
      typedFt,
      crewFt
    );
    const meant = meantFt !== undefined && from(meantFt);
    if (asTyped && !meant) return asTyped;
    const station = shortStation(typedFt);
    return {
      title: words.gate.title(
        station,
        toFt === null ? undefined : shortStation(toFt)
      ),
      message: asTyped ? words.gate.far : text.outside,
      answers: present([
        meant && {
          id: 'station-meant',
          label: words.gate.use(shortStation(meantFt)),
          change: meant,
        },
        asTyped && {
          id: 'station-keep',
          label: words.common.keep(station),
          change: asTyped,
        },
      ]),
      cancel: words.common.retype,
      field: 'change-from',
    };
  };
}

/** A new lane that starts where the last was left may be that lane at another width, or lie beside it. */
export function orChanged(
  made: Omit<Segment, 'id'>,
  moved: Proposal,
  analysis: Analysis,
  stamp: Stamp
): Proposal {
  const {
    startStaFt: fromFt,
    endStaFt: toFt,
    widthFt,
    depthIn,
    spreadRateLbSy,
  } = made;
  const { crew } = analysis.path;
  // From a lane's planned end, a new segment carries it on anyway.
  if (crew && laneEndOf(crew.segment)?.stationFt === fromFt) return moved;
  const mat = { widthFt, depthIn, spreadRateLbSy };
  const answers = changeAnswers({ mat, fromFt, toFt }, analysis, stamp);
  const [only, other] = answers;
  if (!only) return moved;
  return {
    title: text.orLane(shortStation(fromFt)),
    message: text.orLaneWhy,
    answers: [
      ...(other ? answers : [{ ...only, label: text.sameLane }]),
      { id: 'change-none', label: text.otherLane, change: moved },
    ],
    cancel: words.common.cancel,
  };
}
