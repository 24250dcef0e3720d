import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { type Analysis, flawText, segmentInHand } from '../analysis';
import { CHANGED, NEW_SEGMENT, THE_START } from '../record/move';
import { except, rowWithId, upsert } from '../record/rows';
import type { Segment } from '../record/segment';
import { skipsIn } from '../record/skips';
import { resumptionsOf } from '../road/moves';
import { headingOf } from '../road/path';
import { laneEndOf, segmentOf, suitsLane, widthAt } from '../road/plan';
import { laneName } from '../wording/places';
import { gate } from './gate';
import { startGate } from './gate/start';
import type { Entry } from './gate/trial';
import type { Kind, Proposal } from './kind';
import { orChanged, readChange } from './mat-change-bar';
import {
  planWith,
  readSegment,
  withDirection,
  withHidden,
} from './new-segment';
import { crewBefore, fromText, laneText, markOf } from './waypoint-text';

const text = words.road;

/** The station to offer for going on in a segment. Where there could be two, or in a skip, it offers none. */
export function likelyStart(
  analysis: Analysis,
  rowId: string | null,
  segmentId: string,
  leftFt: number | null
): number | null {
  const { plan, path } = analysis;
  const segment = rowWithId(plan, segmentId);
  const crew = crewBefore(analysis, rowId);
  if (!segment || !crew || segment === crew.segment) return null;
  const before = path.pieces.slice(0, markOf(analysis, rowId)?.point.pieces);
  const furthestFt = leftFt ?? crew.stationFt + headingOf(crew);
  const [resumed, other] = resumptionsOf(segment.lane, before, furthestFt);
  if (other && segment.lane !== crew.segment.lane) return null;
  return resumed?.segment === segment ? resumed.stationFt : segment.startStaFt;
}

/** The other lanes that a skip has been asked about, with each answer. */
export function lanesAsked(
  skips: string | null,
  analysis: Analysis
): { id: string; name: string; skipped: boolean }[] {
  return [...skipsIn(skips)].flatMap(([id, skipped]) => {
    const segment = rowWithId(analysis.plan, id);
    return segment ? { id, name: laneName(segment, analysis), skipped } : [];
  });
}

export const MOVE: Kind = {
  prefill(analysis, { id = null }) {
    const row = rowWithId(analysis.inputs.rows.move, id);
    const crew = crewBefore(analysis, id);
    if (row) {
      const segment = rowWithId(analysis.plan, row.segmentId);
      return {
        'move-left': markOf(analysis, id)?.point.at?.stationFt ?? row.stationFt,
        'move-segment': segment?.id,
        'move-start': row.startFt ?? segment?.startStaFt,
        'move-skips': row.skips,
      };
    }
    const laying = segmentInHand(analysis);
    // With every load in the last check, the crew has gone no further.
    const checked =
      analysis.path.points.at(-1)?.kind === 'check' &&
      analysis.forecast?.sinceCheck === 0;
    const atEnd = crew && laneEndOf(crew.segment)?.stationFt === crew.stationFt;
    return {
      'move-left': checked || atEnd ? crew?.stationFt : null,
      'move-segment': crew?.segment.id,
      'move-width': (crew && laying && widthAt(laying, crew.stationFt)) || null,
      'move-depth': laying?.depthIn,
      'move-rate': laying?.spreadRateLbSy,
    };
  },

  firstField: (_analysis, { given }) =>
    given?.['move-segment'] === CHANGED ? 'change-from' : 'move-left',

  barTitle: (_analysis, _id, values) =>
    values['move-segment'] === CHANGED ? text.change.inList : text.moveOrSkip,

  barDetail: (analysis, id) =>
    dotted([laneText(analysis, id), fromText(analysis, id)]),

  // An own rate that is offered for the new lane must be seen.
  skipped: (_values, prefill) => (prefill['move-rate'] ? [] : ['move-rate']),

  leadsToTicket: () => true,

  read(parser, analysis, rowId) {
    const { inputs, plan } = analysis;
    const { 'move-segment': chosen, 'move-oldLabel': oldLabel } = parser.values;
    if (chosen === CHANGED) return readChange(parser, analysis);
    const crew = crewBefore(analysis, rowId);
    const stationFt = parser.number('move-left');
    const isNew = chosen === NEW_SEGMENT;
    const made = isNew && crew ? readSegment(parser, crew) : null;
    const typedFt = isNew ? made?.startStaFt : parser.number('move-start');
    const named = rowWithId(plan, chosen);
    if (isNew ? !crew : !named) {
      const message = plan.length > 0 ? text.chooseSegment : text.noPlan;
      parser.report({
        kind: 'needed',
        filled: true,
        label: text.wentOnIn,
        message,
      });
    }
    if (stationFt === null || typedFt == null) return null;
    const skips = parser.values['move-skips'] || null;

    return (stamp) => {
      const fresh = stamp();
      const { id, order } = rowWithId(inputs.rows.move, rowId) ?? fresh;
      const segmentId = named?.id ?? (rowId ? stamp().id : id);
      // A segment that this move made has no start but the move's.
      const own =
        named?.id === id &&
        (named.endStaFt === null || (named.endStaFt - typedFt) * named.sign > 0)
          ? named
          : null;
      const hidden =
        made && inputs.values.section === 'constant'
          ? except(inputs.rows.segment, plan[0]?.id ?? null)
          : [];
      const gated = (
        startFt: number,
        past: boolean,
        added: Segment | null,
        kept: readonly Segment[]
      ): Proposal => {
        const isOwnStart = added || own || startFt === named?.startStaFt;
        const moved = own && { ...segmentOf(own), startStaFt: startFt };
        const grown =
          added && crew && planWith(added, oldLabel.trim(), crew.segment, plan);
        const put: Entry['put'] = (rows, stop) => {
          const move = upsert(rows.move, {
            id,
            order: rowWithId(rows.move, id)?.order ?? order,
            ...stop,
            standing: past ? 'pastPlan' : stop.standing,
            segmentId,
            startFt: isOwnStart ? null : startFt,
            causeId: null,
            skips,
          });
          if (grown)
            return {
              rows: { ...rows, move, segment: [...grown, ...kept] },
              values: { section: 'segments' },
            };
          const segment = moved ? upsert(rows.segment, moved) : rows.segment;
          return { rows: { ...rows, move, segment } };
        };
        return gate({
          kind: 'move',
          id,
          field: 'move-left',
          keys: parser.values['move-left'],
          stationFt,
          beside: startFt === stationFt ? undefined : shortStation(startFt),
          analysis,
          stamp,
          put,
        });
      };
      const goingOn = (startFt: number, past: boolean): Proposal =>
        withDirection(
          made && { ...made, id: segmentId, startStaFt: startFt },
          plan,
          (added) =>
            withHidden(hidden, (kept) => gated(startFt, past, added, kept))
        );
      const keys = parser.values['move-start'];
      const start = {
        keys,
        startFt: typedFt,
        leftFt: stationFt,
        named,
        own: own !== null,
      };
      const moved = startGate(start, analysis, rowId, goingOn);
      const sameLabel = crew && suitsLane(made?.label ?? '', crew.segment);
      return made && sameLabel && !rowId && typedFt === stationFt
        ? orChanged(made, moved, analysis, stamp)
        : moved;
    };
  },

  /** A return that it brought goes with it, as does a lane that it made, unless another row names that. */
  remove({ inputs: { rows }, plan }, rowId) {
    const move = except(rows.move, rowId).filter(
      ({ causeId }) => causeId !== rowId
    );
    const own = rowWithId(plan, rowId);
    const made = own?.indexInLane === 0 ? own.lane : present([own]);
    const named = [...move, ...rows.area].some(({ segmentId }) =>
      rowWithId(made, segmentId)
    );
    const segment = named
      ? rows.segment
      : rows.segment.filter(({ id }) => !rowWithId(made, id));
    return {
      rows: { move, segment },
      remark:
        segment.length < rows.segment.length
          ? text.segmentWent(made.length)
          : '',
    };
  },

  places: ({ inputs }) => inputs.rows.move.map(({ order }) => order),

  listText(analysis, index) {
    const row = analysis.inputs.rows.move[index];
    const mark = markOf(analysis, row?.id);
    if (!row || !mark) return undefined;
    const { from, at, onward, pieces } = mark.point;
    const left = at ?? from;
    const skipped = left?.segment.lane === onward?.segment.lane;
    const began = row.followsId === THE_START || (at !== null && pieces === 0);
    return {
      id: row.id,
      mark: 'move',
      tint: 'grey',
      title: onward
        ? text[began ? 'began' : skipped ? 'skippedTo' : 'movedTo'](
            shortStation(onward.stationFt),
            laneName(onward.segment, analysis)
          )
        : began
          ? text.theStart
          : words.rows.name.move,
      detail: dotted([
        !began &&
          text.leftOff(
            shortStation(at?.stationFt ?? row.stationFt),
            left && !skipped ? laneName(left.segment, analysis) : ''
          ),
        ...lanesAsked(row.skips, analysis).map(
          ({ name, skipped: too }) => too && text.skippedToo(name)
        ),
      ]),
      error: flawText(mark),
    };
  },
};
