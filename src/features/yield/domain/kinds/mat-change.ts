import { format } from '@/calculation/domain/format';
import { liftText } from '@/calculation/domain/material/lift';
import { dotted } from '@/core/helpers/lists';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { type Analysis, countedOf } from '../analysis';
import { missOf } from '../analysis/comparison';
import { countBefore, type Stamp } from '../record/log';
import { upsert, type YieldRows } from '../record/rows';
import type { Segment } from '../record/segment';
import { acrossGaps, type Reach, signIn, withReach } from '../road/changes';
import { headingOf } from '../road/path';
import { reaches } from '../road/pieces';
import {
  holds,
  laneEndOf,
  laneLabel,
  type Planned,
  segmentOf,
  widthAt,
} from '../road/plan';
import { laneName } from '../wording/places';
import { analysisAfter, spoiledOf, spoilsText } from './gate/trial';
import {
  mapChanges,
  type Proposal,
  type RowAnswer,
  type RowChange,
} from './kind';
import { withHidden } from './new-segment';

const text = words.road.change;

export type Mat = Pick<Segment, 'widthFt' | 'depthIn' | 'spreadRateLbSy'>;

/** Another width, depth or rate from a station on. With no end, it holds wherever the lane had the old one. */
interface Change {
  /** Only what changes. */
  readonly mat: Partial<Mat>;
  readonly fromFt: number;
  readonly toFt: number | null;
}

function matText(mat: Mat, values: Analysis['inputs']['values']): string {
  return dotted([
    format.input(mat.widthFt, words.units.ft),
    liftText(mat, values),
  ]);
}

/** The lane's segment that goes on from a station. The last one also has the road past its end. */
function segmentAt(
  lane: Planned['lane'],
  stationFt: number,
  { plan, path }: Analysis
): Planned | undefined {
  const sign = signIn(lane, path);
  return acrossGaps(lane, plan, path).findLast(
    ({ startStaFt }) => (stationFt - startStaFt) * sign >= 0
  );
}

/** What is left of each other lane once the crew is at a place, whether it has been paved since or not. */
function otherLanesAfter(own: Reach, { plan, path }: Analysis): Reach[] {
  const found = path.pieces.findIndex(
    (piece) => own.lane.includes(piece.segment) && reaches(piece, own.fromFt)
  );
  const before = path.pieces.slice(0, found < 0 ? undefined : found);
  return [...new Set(plan.map(({ lane }) => lane))].flatMap((lane) => {
    const [first] = lane;
    const fromFt =
      before.findLast(({ segment }) => segment.lane === lane)?.toFt ??
      first?.startStaFt;
    const sign = signIn(lane, path);
    const endFt = first && laneEndOf(first)?.stationFt;
    return lane.some((one) => own.lane.includes(one)) ||
      fromFt === undefined ||
      ((endFt ?? NaN) - fromFt) * sign <= 0
      ? []
      : { lane, sign, fromFt, toFt: null };
  });
}

/** The extra areas, with a new rate on those that were laid at the old one once the crew was within its reach. */
function areasRated(
  { lane, sign, fromFt, toFt }: Reach,
  old: Planned,
  spreadRateLbSy: number,
  { path, inputs }: Analysis
): YieldRows['area'] {
  return inputs.rows.area.map((area) => {
    const crew = path.points[countBefore(path.points, area.order) - 1]?.onward;
    const within =
      crew &&
      lane.includes(crew.segment) &&
      (crew.stationFt - fromFt) * sign >= 0 &&
      !(((toFt ?? NaN) - crew.stationFt) * sign <= 0);
    return within &&
      area.spreadRateLbSy === old.spreadRateLbSy &&
      area.depthIn === null
      ? { ...area, spreadRateLbSy }
      : area;
  });
}

/** The change in one lane. A new rate may hold for the rest of the plan too. */
function changedIn(
  old: Planned,
  { mat, fromFt, toFt }: Change,
  analysis: Analysis,
  stamp: Stamp
): Proposal {
  const { plan, path, inputs } = analysis;
  // With no label, only a station beyond a gap says that the lane goes on there.
  const lane =
    laneLabel(old) || toFt !== null
      ? acrossGaps(old.lane, plan, path)
      : old.lane;
  const own = { lane, sign: signIn(old.lane, path), fromFt, toFt };
  const { spreadRateLbSy = null } = mat;
  const area = spreadRateLbSy
    ? areasRated(own, old, spreadRateLbSy, analysis)
    : inputs.rows.area;
  const rows = { ...inputs.rows, area, segment: plan.map(segmentOf) };
  const atOldRate = (one: Segment): boolean =>
    one.spreadRateLbSy === old.spreadRateLbSy;
  const rated = (one: Segment): Segment =>
    atOldRate(one) ? { ...one, spreadRateLbSy } : one;
  const changed = (one: Segment): Segment =>
    keysOf(mat)
      .filter(
        (key) =>
          toFt !== null ||
          one.startStaFt === fromFt ||
          (one[key] === old[key] &&
            (key !== 'widthFt' || one.endWidthFt === null))
      )
      .reduce(
        (segment, key) => ({
          ...segment,
          [key]: mat[key],
          // A taper goes on as planned, unless it is the width that changes.
          ...(key === 'widthFt' &&
            mat[key] !== one[key] && { endWidthFt: null }),
        }),
        one
      );
  const inLane = withReach(rows, own, stamp, changed);
  const now = changed({
    ...old,
    startStaFt: fromFt,
    widthFt: widthAt(old, fromFt),
  });
  const as = (made: YieldRows): RowChange => ({
    rows: made,
    values: { section: 'segments' },
    title: text.done(shortStation(fromFt)),
    remark: matText(now, inputs.values),
  });

  const here = as(inLane);
  const others = otherLanesAfter(own, analysis).filter((one) =>
    one.lane.some(atOldRate)
  );
  if (toFt !== null || !spreadRateLbSy || !others[0] || atOldRate(now))
    return here;
  const everywhere = others.reduce(
    (all, reach) => withReach(all, reach, stamp, rated),
    inLane
  );
  const { onward } = words.road;
  return {
    title: onward.title(format.input(spreadRateLbSy, words.units.lbSy)),
    message: onward.message,
    answers: [
      { id: 'rate-onward', label: onward.yes, change: as(everywhere) },
      { id: 'rate-here', label: onward.no, change: here },
    ],
    cancel: words.common.cancel,
  };
}

/** A change to what the lane already has there may say that the one before went on for longer. */
function ranOn(
  old: Planned,
  { mat, fromFt, toFt }: Change,
  { inputs }: Analysis
): Proposal | null {
  const before = old.lane[old.indexInLane - 1];
  const same = keysOf(mat).every((key) => mat[key] === old[key]);
  const inside =
    fromFt !== old.startStaFt && fromFt !== old.endStaFt && holds(old, fromFt);
  if (!before || !same || !inside || toFt !== null) return null;
  const segment = [
    { ...segmentOf(before), endStaFt: fromFt },
    { ...segmentOf(old), startStaFt: fromFt },
  ].reduce(upsert, inputs.rows.segment);
  const station = shortStation(fromFt);
  return {
    title: text.ranOn(matText(before, inputs.values), station),
    message: text.already(shortStation(old.startStaFt)),
    answers: [
      {
        id: 'change-later',
        label: text.later,
        change: { rows: { segment }, title: text.done(station) },
      },
    ],
    cancel: words.common.cancel,
  };
}

/** A change that a check's loads speak against is asked about. */
function gated(change: RowChange, before: Analysis): Proposal {
  const after = analysisAfter(before, change);
  const spoiled = spoiledOf(after.marks, before, after);
  if (!spoiled) return change;
  return {
    title: text.doubt,
    message: spoilsText(spoiled, after),
    answers: [{ id: 'station-keep', label: text.keep, change }],
    cancel: words.common.retype,
  };
}

/** Whether a proposal would leave the work so far no further from its loads. */
function suitsLoads(proposal: Proposal, analysis: Analysis): boolean {
  if ('answers' in proposal)
    return proposal.answers.some(
      ({ change }) => change && suitsLoads(change, analysis)
    );
  const after = analysisAfter(analysis, proposal);
  return missOf(countedOf(after)) <= missOf(countedOf(analysis));
}

/** The change in the lane picked, or in each that it may be in: the crew's, and any paved one whose loads bear it out. */
export function changeAnswers(
  change: Change,
  analysis: Analysis,
  stamp: Stamp,
  picked?: Planned
): RowAnswer[] {
  const { path, plan, inputs } = analysis;
  const { fromFt, toFt } = change;
  const { crew } = path;
  const paved = path.pieces.filter((piece) => reaches(piece, fromFt));
  const lanes = new Set(
    picked
      ? [picked.lane]
      : [crew?.segment.lane ?? [], ...paved.map(({ segment }) => segment.lane)]
  );
  // With every load checked, the crew has not come to a station ahead of it.
  const unreached =
    crew !== null &&
    analysis.forecast?.sinceCheck === 0 &&
    (fromFt - crew.stationFt) * headingOf(crew) > 0;
  const hidden =
    inputs.values.section === 'constant'
      ? inputs.rows.segment.filter(({ id }) => id !== plan[0]?.id)
      : [];
  const olds = new Set(
    [...lanes].map((lane) => segmentAt(lane, fromFt, analysis))
  );
  const answers = [...olds].flatMap((old, index) => {
    if (!old || ((toFt ?? NaN) - fromFt) * signIn(old.lane, path) <= 0)
      return [];
    const proposal =
      ranOn(old, change, analysis) ?? changedIn(old, change, analysis, stamp);
    const isCrews = index === 0;
    return {
      id: isCrews ? 'change-here' : `change-${index}`,
      label: text.inLane(laneName(old, analysis)),
      likely:
        isCrews ||
        (fromFt !== crew?.stationFt &&
          (unreached || suitsLoads(proposal, analysis))),
      change: mapChanges(proposal, (made) =>
        withHidden(hidden, (kept) => {
          const segment = [...(made.rows.segment ?? []), ...kept];
          return gated({ ...made, rows: { ...made.rows, segment } }, analysis);
        })
      ),
    };
  });
  const likely = answers.filter((one) => one.likely);
  return likely[0] ? likely : answers;
}
