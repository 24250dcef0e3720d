import { format } from '@/calculation/domain/format';
import { dayOf as dayText, noonOn } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { distanceBetween } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import type { Day, Span } from './day';
import { jobKeyOf, mayBeOneLane } from './names';

/** A target further than this from its course's, as a share, may be another course. */
const FAR_SHARE = 0.15;
/** One mix's Gmm moves by less than this from day to day. */
const FAR_GMM = 0.045;

/** What only the user can settle before a day is added to the others. */
export type Doubt =
  | { readonly kind: 'course' }
  | { readonly kind: 'unnamed'; readonly course: string }
  | {
      /** It counts road, or tickets, that an earlier day counts. */
      readonly kind: 'overlap' | 'repeat' | 'twin';
      readonly withId: string;
      /** What the day has agreed to, once this counts twice as well. */
      readonly kept: string;
      /** Where it starts, and where the day before ended, if that is the whole cause. */
      readonly mend: { readonly fromFt: number; readonly toFt: number } | null;
    };

export interface JobDay extends Day {
  readonly doubt?: Doubt;
}

export function isNear({ targets }: Day, known: Day['targets']): boolean {
  return [...targets.keys()].some((each) => {
    for (const other of known.keys())
      if (Math.abs(each / other - 1) <= FAR_SHARE) return true;
    return false;
  });
}

/** The days whose target or Gmm is far from all that the course had before them. */
function farTargets(days: readonly Day[]): Map<Day, string> {
  const known = new Map<number, string>();
  const far = new Map<Day, string>();
  const gmms = new Set<number>();
  const made = [...days].sort(
    (a, b) =>
      Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt)
  );
  for (const day of made) {
    const [[usual], [own]] = [known.values(), day.targets.values()];
    const { gmm } = day;
    const [usualGmm] = gmms;
    const otherMix =
      gmm &&
      usualGmm &&
      [...gmms].every((one) => Math.abs(one - gmm) > FAR_GMM);
    const why =
      usual && own && !isNear(day, known)
        ? words.job.farTarget(own, usual)
        : otherMix && words.job.farGmm(gmm, usualGmm);
    if (why && !day.agreed.course) far.set(day, why);
    else {
      for (const [each, text] of day.targets) known.set(each, text);
      if (gmm) gmms.add(gmm);
    }
  }
  return far;
}

/** Whether a span starts within an earlier one, and carries on the same way. */
function startsWithin(span: Span, earlier: Span): boolean {
  const sign = Math.sign(span.toFt - span.fromFt);
  return (
    (span.fromFt - earlier.fromFt) * sign > 0 &&
    (earlier.toFt - span.fromFt) * sign > 0 &&
    (earlier.toFt - earlier.fromFt) * sign > 0
  );
}

/** Whether a span comes from beyond an earlier one, and ends within it. */
function runsInto(span: Span, earlier: Span): boolean {
  const { fromFt, toFt } = span;
  return (
    (fromFt - earlier.toFt) * (fromFt - toFt) > 0 &&
    startsWithin({ ...span, fromFt: toFt, toFt: fromFt }, earlier)
  );
}

export function sharedBy(span: Span, earlier: Span): number {
  const high = Math.min(
    Math.max(span.fromFt, span.toFt),
    Math.max(earlier.fromFt, earlier.toFt)
  );
  const low = Math.max(
    Math.min(span.fromFt, span.toFt),
    Math.min(earlier.fromFt, earlier.toFt)
  );
  return high > low ? distanceBetween(low, high) : 0;
}

/** The last of the days that carry on from one, each the same way from where the one before ended. */
export function lastCarryingOn(first: Day, later: readonly Day[]): Day {
  return later.reduce((last, day) => {
    const [end, [start]] = [last.spans.at(-1), day.spans];
    if (day.followsId) return day.followsId === last.id ? day : last;
    const joins =
      !end ||
      !start ||
      (start.key === end.key &&
        (start.toFt - start.fromFt) * (end.toFt - end.fromFt) > 0 &&
        (start.fromFt === end.toFt || startsWithin(start, end)));
    return joins ? day : last;
  }, first);
}

interface Earlier {
  readonly span: Span;
  readonly day: Day;
}

/** The earlier days' road by labelled lane and, under no label, where each day ended. */
type Covered = Map<string, Earlier[]>;

/** The earlier spans that may be in one lane with this one, the latest first. */
function sameLane(
  span: Span,
  { spans, followsId }: Day,
  covered: Covered
): Earlier[] {
  const own = span.key === '' ? undefined : covered.get(span.key);
  if (own) return [...own].reverse();
  // With no label or a respelt one, the same stations may well be another lane, unless a day starts within one and follows on from none.
  const ends = (covered.get('') ?? [])
    .filter((one) => mayBeOneLane(one.span.key, span.key))
    .reverse();
  const source = ends.filter(({ day }) => day.id === followsId);
  const likely = source[0] ? source : ends;
  const follows = likely.some((one) => one.span.toFt === span.fromFt);
  return span === spans[0] && !follows
    ? likely.filter(
        (one) =>
          startsWithin(span, one.span) ||
          (span.key === '' && runsInto(span, one.span))
      )
    : [];
}

/** A day as another speaks of it. */
function nameOf({ date, lane, title, course }: Day, from: Day): string {
  const other = jobKeyOf(course) !== jobKeyOf(from.course);
  const name = dotted([
    dayText(noonOn(date)),
    other && course,
    lane !== from.lane && lane,
    title,
  ]);
  return date === from.date ? words.job.another(name) : name;
}

function withOverlap(day: Day, covered: Covered): JobDay {
  for (const span of day.spans) {
    for (const other of sameLane(span, day, covered)) {
      const sharedFt = sharedBy(span, other.span);
      const key = `(${other.day.id} ${sharedFt})`;
      if (sharedFt === 0 || day.agreed.overlap.includes(key)) continue;
      const { toFt } = other.span;
      const mends =
        span === day.spans[0] &&
        startsWithin(span, other.span) &&
        (span.toFt - toFt) * (span.toFt - span.fromFt) > 0;
      return {
        ...day,
        doubt: {
          kind: 'overlap',
          withId: other.day.id,
          kept: day.agreed.overlap + key,
          mend: mends ? { fromFt: span.fromFt, toFt } : null,
        },
        problem: words.job.overlap(
          format.feet(sharedFt),
          span.label,
          nameOf(other.day, day),
          shortStation(toFt)
        ),
      };
    }
  }
  return day;
}

/** `seen` has the day that last counts each ticket. */
function withRepeats(day: Day, seen: ReadonlyMap<string, Day>): JobDay {
  const shared = day.tickets.filter(
    (key) =>
      ![day, seen.get(key)].some(
        (one) => one?.agreed.overlap.includes(`[${key}]`) ?? true
      )
  );
  const other = seen.get(shared[0] ?? '');
  if (!other) return day;
  const kept = day.agreed.overlap + shared.map((key) => `[${key}]`).join('');
  return {
    ...day,
    doubt: { kind: 'repeat', withId: other.id, kept, mend: null },
    problem: words.job.sharedTickets(shared, nameOf(other, day)),
  };
}

/** A record that may have been entered twice. Two lanes with no label may share their stations, but seldom their date and quantity too. */
function withTwin(day: Day, earlier: readonly Day[]): JobDay {
  const roadOf = ({ spans }: Day): string =>
    spans.map(({ fromFt, toFt }) => [fromFt, toFt].sort()).join();
  const [own] = day.spans;
  const twin = earlier.find((other) => {
    const [its] = other.spans;
    if (!own || !its || ![its.fromFt, its.toFt].includes(own.fromFt))
      return false;
    const alike =
      other.date === day.date && other.counted?.net === day.counted?.net;
    return (
      (alike || (own.key + its.key !== '' && its.fromFt === own.fromFt)) &&
      mayBeOneLane(own.key, its.key) &&
      roadOf(other) === roadOf(day) &&
      !day.agreed.overlap.includes(`(${other.id} `)
    );
  });
  if (!twin) return day;
  const kept = `${day.agreed.overlap}(${twin.id} twin)`;
  return {
    ...day,
    doubt: { kind: 'twin', withId: twin.id, kept, mend: null },
    problem: words.job.twin(nameOf(twin, day)),
  };
}

/** A course's days, in paving order. One in doubt has that for its problem. */
export function withDoubts(
  days: readonly Day[],
  otherCourses: readonly Day[]
): JobDay[] {
  const far = farTargets(days);
  const covered: Covered = new Map();
  const seen = new Map(
    otherCourses.flatMap((day) => day.tickets.map((key) => [key, day] as const))
  );
  return days.map((day, index) => {
    const problem = far.get(day);
    if (day.problem !== null) return day;
    if (problem) return { ...day, problem, doubt: { kind: 'course' } };
    const onRoad = withOverlap(day, covered);
    const repeated = onRoad.doubt ? onRoad : withRepeats(day, seen);
    const checked = repeated.doubt
      ? repeated
      : withTwin(day, days.slice(0, index));
    for (const key of day.tickets) seen.set(key, day);
    const cover = (key: string, span: Span): void =>
      void covered.set(key, [...(covered.get(key) ?? []), { span, day }]);
    for (const span of day.spans) {
      if (span.key !== '') cover(span.key, span);
      if (span === day.spans.at(-1)) cover('', span);
    }
    return checked;
  });
}
