import { grouped } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Day, Span } from './day';
import { isNear, type JobDay, sharedBy } from './doubts';
import { jobKeyOf } from './names';

/** Whether one is another lift on the other's road. */
function liesOn(span: Span, other: Span): boolean {
  const lane = span.key === other.key || !span.key || !other.key;
  const shorter = Math.min(sharedBy(span, span), sharedBy(other, other));
  return lane && sharedBy(span, other) > shorter / 2;
}

/**
 * Of the days with no course, those that may be in this one: at its target,
 * unless they came before it and are the lift under it.
 */
function likelyIn(course: readonly Day[], unnamed: readonly Day[]): JobDay[] {
  const targets = new Map(course.flatMap((day) => [...day.targets]));
  const near = unnamed.filter((day) => day.counted && isNear(day, targets));
  const road = course.flatMap(({ spans }) => spans);
  if (!road[0]) return [];
  const earlier = near.filter((day) =>
    course.every(({ createdAt }) => day.createdAt < createdAt)
  );
  const under = earlier.some(({ spans }) =>
    spans.some((span) => road.some((other) => liesOn(span, other)))
  );
  const name = course[0]?.course ?? '';
  return near
    .filter((day) => !(under && earlier.includes(day)))
    .map((day) => ({
      ...day,
      problem: words.job.unnamed(name),
      doubt: { kind: 'unnamed', course: name },
    }));
}

/**
 * The days of the open one's course. A course is often named only after its
 * first days, so those that may be in it stand with it, in doubt.
 */
export function courseOf(open: Day, saved: readonly Day[]): JobDay[] {
  const all = [open, ...saved.filter(({ id }) => id !== open.id)];
  const courses = grouped(all, ({ course }) => jobKeyOf(course));
  const unnamed = courses.get('') ?? [];
  courses.delete('');
  const days = [...courses.values()]
    .map((named) => [...named, ...likelyIn(named, unnamed)])
    .find((course) => course.some(({ id }) => id === open.id));
  return days ?? unnamed;
}
