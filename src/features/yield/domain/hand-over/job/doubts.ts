import { format } from '@/calculation/domain/format';
import { dayOf as dayText, noonOn } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { distanceBetween } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import type { Day, Span } from './day';

/** A target further than this from its course's, as a share, may be another course. */
const FAR_SHARE = 0.15;

/** What only the user can settle before a day is added to the others. */
export type Doubt =
  | { readonly kind: 'course' }
  | {
      readonly kind: 'overlap';
      readonly length: string;
      /** Where it starts, and where the day before ended, if that is the whole cause. */
      readonly mend: { readonly fromFt: number; readonly toFt: number } | null;
    };

export interface JobDay extends Day {
  readonly doubt?: Doubt;
}

/** The days whose target is far from all that the course had before them. */
function farTargets(days: readonly Day[]): Map<Day, string> {
  const known = new Map<number, string>();
  const far = new Map<Day, string>();
  const made = [...days].sort(
    (a, b) =>
      Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt)
  );
  for (const day of made) {
    const [[usual], [own]] = [known.values(), day.targets.values()];
    const near = [...day.targets.keys()].some((each) => {
      for (const other of known.keys())
        if (Math.abs(each / other - 1) <= FAR_SHARE) return true;
      return false;
    });
    if (usual && own && !near && !day.agreed.course)
      far.set(day, words.job.farTarget(own, usual));
    else for (const [each, text] of day.targets) known.set(each, text);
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

function sharedBy(span: Span, earlier: Span): number {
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

/** The last of the days that carry on from one, each from where the one before ended. */
export function lastCarryingOn(first: Day, later: readonly Day[]): Day {
  return later.reduce((last, day) => {
    const [end, [start]] = [last.spans.at(-1), day.spans];
    const joins =
      !end ||
      !start ||
      (start.key === end.key &&
        (start.fromFt === end.toFt || startsWithin(start, end)));
    return joins ? day : last;
  }, first);
}

/** The earlier days' road, by lane. */
type Covered = Map<string, { readonly span: Span; readonly day: Day }[]>;

function withOverlap(day: Day, covered: Covered): JobDay {
  for (const span of day.spans) {
    const joint = (earlier: Span): boolean =>
      span === day.spans[0] && startsWithin(span, earlier);
    // With no label, the same stations may well be another lane, unless one day carries on into the next.
    if (span.key === '' && span !== day.spans[0]) continue;
    const other = covered
      .get(span.key)
      ?.find((one) =>
        span.key === '' ? joint(one.span) : sharedBy(span, one.span) > 0
      );
    const length = other && format.feet(sharedBy(span, other.span));
    if (!other || !length || length === day.agreed.overlap) continue;
    const { toFt } = other.span;
    const goesOn = (span.toFt - toFt) * (span.toFt - span.fromFt) > 0;
    const mend =
      joint(other.span) && goesOn ? { fromFt: span.fromFt, toFt } : null;
    return {
      ...day,
      doubt: { kind: 'overlap', length, mend },
      problem: words.job.overlap(
        length,
        span.label,
        dotted([dayText(noonOn(other.day.date)), other.day.title]),
        shortStation(toFt)
      ),
    };
  }
  return day;
}

/** A course's days, in paving order. One in doubt has that for its problem. */
export function withDoubts(days: readonly Day[]): JobDay[] {
  const far = farTargets(days);
  const covered: Covered = new Map();
  return days.map((day) => {
    const problem = far.get(day);
    if (day.problem !== null) return day;
    if (problem) return { ...day, problem, doubt: { kind: 'course' } };
    const checked = withOverlap(day, covered);
    for (const span of day.spans) {
      const lane = covered.get(span.key) ?? [];
      if (span.key !== '' || span === day.spans.at(-1))
        lane.push({ span, day });
      covered.set(span.key, lane);
    }
    return checked;
  });
}
