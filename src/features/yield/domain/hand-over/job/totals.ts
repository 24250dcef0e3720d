import { dayOf, noonOn } from '@/core/helpers/dates';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';

import { type Comparison, UNKNOWN } from '../../analysis/comparison';
import { courseOf } from './course';
import { byDate, type Day, shortName } from './day';
import { type JobDay, withDoubts } from './doubts';
import { isSlipOf } from './names';

/** One course of a job, as one of its records sees it. Each list is in paving order. */
export interface Job {
  readonly open: JobDay;
  readonly previous: readonly JobDay[];
  /** Every record of the open one's date, itself included. */
  readonly today: readonly JobDay[];
  readonly later: readonly JobDay[];
  /** What its total may be thought to have, but does not: work never saved, a record that it goes on from, or a course named almost as it is. */
  readonly apart: readonly string[];
}

/** The open calculation stands in for its own saved version. */
export function jobAround(open: Day, saved: readonly Day[]): Job {
  const all = courseOf(open, saved).sort(byDate);
  const own = new Set(all.map(({ id }) => id));
  const days = withDoubts(
    all.filter(({ unsaved }) => !unsaved),
    saved.filter(({ id }) => !own.has(id))
  );
  const alike = saved.find(
    ({ id, course }) =>
      !own.has(id) &&
      (isSlipOf(course, open.course) ||
        (course !== '' && days.some(({ followsId }) => followsId === id)))
  );
  const toDate = days.filter(({ date }) => date <= open.date);
  const counted = new Set(toDate.map(({ id }) => id));
  const cutOff = toDate.findLast(
    ({ followsId }) => followsId && !counted.has(followsId)
  );
  return {
    apart: present([
      ...all.map(
        ({ unsaved, date }) =>
          unsaved && date <= open.date && words.job.unsaved(dayOf(noonOn(date)))
      ),
      alike && words.job.alike(alike.course),
      !alike && cutOff && words.job.cutOff(shortName(cutOff)),
    ]),
    open: days.find(({ id }) => id === open.id) ?? open,
    previous: days.filter(({ date }) => date < open.date),
    today: days.filter(({ date }) => date === open.date),
    later: days.filter(({ date }) => date > open.date),
  };
}

export function daysToDate({ previous, today }: Job): JobDay[] {
  return [...previous, ...today];
}

export function allDays(job: Job): JobDay[] {
  return [...daysToDate(job), ...job.later];
}

/** A day is a date, however many records it has. */
export function dateCount(days: readonly Day[]): number {
  return new Set(days.map(({ date }) => date)).size;
}

export function withProblems<One extends Day>(days: readonly One[]): One[] {
  return days.filter(({ problem }) => problem !== null);
}

/** Quantities are added, for the caller to divide. Percents never are. */
export function sumOf(days: readonly Day[]): Comparison {
  const parts = present(days.map(({ counted }) => counted));
  if (parts.length === 0 || withProblems(days).length > 0) return UNKNOWN;
  return {
    areaSf: total(parts.map(({ areaSf }) => areaSf)),
    theoretical: total(parts.map(({ theoretical }) => theoretical)),
    net: exactSum(parts.map(({ net }) => net)),
  };
}
