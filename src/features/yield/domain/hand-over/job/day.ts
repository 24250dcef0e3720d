import type { Summary } from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import { liftText } from '@/calculation/domain/material/lift';
import { basisOf } from '@/calculation/domain/material/notes';
import { problemsOf } from '@/calculation/domain/outcome';
import type { Template } from '@/calculation/domain/tool';
import { dayOf as dayText, noonOn } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { spreadOf } from '@/roadway/materials';
import { exactDifference } from '@/roadway/rounding';

import { analyse, type Analysis, countedOf } from '../../analysis';
import { keyBetweenDays } from '../../record/ticket-numbers';
import { joined } from '../../road/pieces';
import { laneLabel, widthAt } from '../../road/plan';
import { hiddenRowNotes } from '../../wording/notes';
import { carriedOn } from '../next-day';
import { pavingDateOf } from './filing';
import { jobKeyOf } from './names';

/** A comparison in which everything is known, so that it can be added. */
export interface Quantities {
  readonly areaSf: number;
  readonly theoretical: number;
  readonly net: number;
}

export type DayIdentity = Pick<Summary, 'id' | 'createdAt'>;

/** Road that a day counts, under its lane's label. */
export interface Span {
  readonly label: string;
  readonly key: string;
  readonly fromFt: number;
  readonly toFt: number;
}

/** What a job needs to know of one of its calculations. Several may share a date. */
export interface Day extends DayIdentity {
  /** Blank where the record is too damaged to tell, so that it comes first. */
  readonly date: string;
  readonly title: string;
  readonly course: string;
  /** The label of its lane, where it keeps to one. */
  readonly lane: string;
  /** Null where there is nothing to count yet, or there is a problem. */
  readonly counted: Quantities | null;
  /** Mid-shift: the station that it counts to, and what was entered since. */
  readonly unfinished: {
    readonly stationFt: number | null;
    readonly net: number;
    readonly areas: number;
  } | null;
  /** Why it cannot be added. There is no total that would leave it out. */
  readonly problem: string | null;
  /** Such as "at 92.5 % density". */
  readonly basis: string | null;
  /** Each segment's quantity on a square foot, and how to say it. */
  readonly targets: ReadonlyMap<number, string>;
  readonly gmm: number | null;
  readonly spans: readonly Span[];
  /** Each plant's ticket, by its `keyBetweenDays`. */
  readonly tickets: readonly string[];
  /** The user's answers: it belongs in its course, and which overlaps count twice. */
  readonly agreed: { readonly course: boolean; readonly overlap: string };
  /** The record that Next day took its start from, while it still starts there. */
  readonly followsId?: string;
  readonly endWidthFt?: number;
  /** The width that it took from that record, while it still has it. */
  readonly takenWidthFt?: number;
  /** It is only a draft, and so no part of any total. */
  readonly unsaved?: boolean;
  /** It has edits that are not saved, and so not counted. */
  readonly edited?: boolean;
  /** What the day after it starts from. */
  readonly next: (() => Template) | null;
}

function quantitiesOf(analysis: Analysis): Quantities | null {
  const counted = countedOf(analysis);
  if (counted === null) return null;
  const { areaSf, theoretical, net } = counted;
  return areaSf === null || theoretical === null || net === null
    ? null
    : { areaSf, theoretical, net };
}

/** Nothing is placed or, mid-shift, no check says how far it went. */
function isWaiting({ parser, placed, stage, inputs }: Analysis): boolean {
  const checks = inputs.rows.check;
  if (stage !== 'whole' && checks.length === 0) return true;
  return placed.totals.byTicket
    ? placed.gross === null
    : parser.isBlank('total') && checks.length === 0;
}

/** A blank field is no problem until there is material that it keeps out. */
function problemOf(analysis: Analysis): string | null {
  const hidden = hiddenRowNotes(analysis).find(({ key }) =>
    ['hidden-total', 'hidden-tickets'].includes(key)
  );
  if (hidden && analysis.placed.gross === null) return hidden.text;
  const [first] = problemsOf(analysis.parser);
  if (!first) return analysis.stage === 'unsaid' ? words.job.unsaid : null;
  const named = words.common.named(first.label, first.message);
  if (first.kind === 'invalid') return named;
  if (isWaiting(analysis) || quantitiesOf(analysis)) return null;
  return first.filled ? named : words.editor.enter(first.label);
}

function targetsOf({
  plan,
  theory,
  asphalt,
  inputs,
}: Analysis): Day['targets'] {
  const lifts = new Map(
    plan.map((segment) => [theory?.perSquareFoot[segment.index] ?? 0, segment])
  );
  lifts.delete(0);
  return new Map(
    [...lifts].map(([each, segment]) => [
      each,
      asphalt
        ? format.spread(spreadOf(each, 1))
        : liftText(segment, inputs.values),
    ])
  );
}

export function dayOf(analysis: Analysis, { id, createdAt }: DayIdentity): Day {
  const { inputs, params, placed, stage, road, areas } = analysis;
  const { values, rows } = inputs;
  const problem = problemOf(analysis);
  const counted = problem === null ? quantitiesOf(analysis) : null;
  const tally = counted && analysis.counted;
  const last = road.pieces[(tally?.pieces ?? 0) - 1];
  const firstWidthFt = analysis.plan[0]?.widthFt;
  const paved = joined(road.pieces.slice(0, tally?.pieces ?? 0));
  const [lane = '', otherLane] = new Set(
    (paved[0] ? paved.map(({ segment }) => segment) : analysis.plan).map(
      laneLabel
    )
  );
  return {
    id,
    createdAt,
    counted,
    problem,
    date: pavingDateOf(values, createdAt),
    title: values.title.trim(),
    course: values.course.trim(),
    lane: otherLane === undefined ? lane : '',
    unfinished:
      stage === 'paving'
        ? {
            stationFt: counted && (rows.check.at(-1)?.stationFt ?? null),
            net:
              placed.net === null
                ? 0
                : exactDifference(placed.net, counted?.net ?? 0),
            areas: areas.length - (tally?.areas ?? 0),
          }
        : null,
    basis: basisOf(params),
    targets: targetsOf(analysis),
    gmm: params?.method === 'thicknessGmm' ? params.gmm : null,
    spans: paved.map(({ segment, fromFt, toFt }) => ({
      label: laneLabel(segment),
      key: jobKeyOf(laneLabel(segment)),
      fromFt,
      toFt,
    })),
    followsId:
      String(road.pieces[0]?.fromFt) === values.followsAt
        ? values.followsId
        : undefined,
    endWidthFt: last && widthAt(last.segment, last.toFt),
    takenWidthFt:
      String(firstWidthFt) === values.followsWidth ? firstWidthFt : undefined,
    tickets: present(placed.totals.tickets.map(keyBetweenDays)),
    agreed: { course: values.sameCourse, overlap: values.overlapKept },
    next: () => carriedOn(analyse(inputs)),
  };
}

export function damagedDay(id: string, summary: Summary | null): Day {
  return {
    id,
    createdAt: summary?.createdAt ?? '',
    date: summary ? pavingDateOf(summary.inputs, summary.createdAt) : '',
    title: summary?.title.trim() ?? '',
    course: summary?.inputs.course?.trim() ?? '',
    lane: '',
    counted: null,
    unfinished: null,
    problem: words.job.damaged,
    basis: null,
    targets: new Map(),
    gmm: null,
    spans: [],
    tickets: [],
    agreed: { course: true, overlap: '' },
    next: null,
  };
}

export function shortName({ date, lane }: Day): string {
  return dotted([dayText(noonOn(date)), lane]);
}

/** Paving order: by date, and then by which was made first. */
export function byDate(one: Day, other: Day): number {
  const [a = '', b = ''] = [one, other].map(
    ({ date, createdAt, id }) => `${date} ${createdAt} ${id}`
  );
  return Number(a > b) - Number(a < b);
}
