import { format } from '@/calculation/domain/format';
import { dayOf as dayText, noonOn } from '@/core/helpers/dates';
import { words } from '@/core/words';
import { distanceBetween } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import type { Day, Span } from './day';
import { jobKeyOf } from './names';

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
  const made = [...days].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  for (const day of made) {
    const [[usual], [own]] = [known.values(), day.targets.values()];
    const near = [...day.targets.keys()].some((each) =>
      [...known.keys()].some((other) => Math.abs(each / other - 1) <= FAR_SHARE)
    );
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
    (span.toFt - earlier.toFt) * sign > 0
  );
}

/** Feet that two spans share. With no label, the same stations may well be another lane. */
function sharedBy(span: Span, earlier: Span): number {
  const high = Math.min(
    Math.max(span.fromFt, span.toFt),
    Math.max(earlier.fromFt, earlier.toFt)
  );
  const low = Math.max(
    Math.min(span.fromFt, span.toFt),
    Math.min(earlier.fromFt, earlier.toFt)
  );
  const oneLane =
    high > low &&
    jobKeyOf(span.label) === jobKeyOf(earlier.label) &&
    (span.label !== '' || startsWithin(span, earlier));
  return oneLane ? distanceBetween(low, high) : 0;
}

function withOverlap(day: Day, before: readonly Day[]): JobDay {
  for (const earlier of before) {
    for (const span of day.spans) {
      const other = earlier.spans.find((one) => sharedBy(span, one) > 0);
      const length = other && format.feet(sharedBy(span, other));
      if (!other || !length || length === day.agreed.overlap) continue;
      const joint = span === day.spans[0] && startsWithin(span, other);
      const mend = joint ? { fromFt: span.fromFt, toFt: other.toFt } : null;
      return {
        ...day,
        doubt: { kind: 'overlap', length, mend },
        problem: words.job.overlap(
          length,
          span.label,
          dayText(noonOn(earlier.date)),
          shortStation(other.toFt)
        ),
      };
    }
  }
  return day;
}

/** A course's days, in paving order. One in doubt has that for its problem. */
export function withDoubts(days: readonly Day[]): JobDay[] {
  const far = farTargets(days);
  const settled = days.filter((day) => !far.has(day));
  return days.map((day) => {
    const problem = far.get(day);
    if (day.problem !== null) return day;
    if (problem) return { ...day, problem, doubt: { kind: 'course' } };
    return withOverlap(day, settled.slice(0, settled.indexOf(day)));
  });
}
