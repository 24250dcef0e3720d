import { present, total } from '@/core/helpers/lists';
import { exactSum } from '@/roadway/rounding';

import { type Comparison, UNKNOWN } from '../../analysis/comparison';
import { byDate, type Day } from './day';

/** A job as one of its days sees it. Each list is in paving order. */
export interface Job {
  readonly previous: readonly Day[];
  readonly today: Day;
  readonly later: readonly Day[];
}

/** The open calculation stands in for its own saved version. */
export function jobAround(today: Day, saved: readonly Day[]): Job {
  const others = saved.filter(({ id }) => id !== today.id).sort(byDate);
  return {
    today,
    previous: others.filter((day) => byDate(day, today) < 0),
    later: others.filter((day) => byDate(day, today) > 0),
  };
}

export function daysToDate({ previous, today }: Job): Day[] {
  return [...previous, today];
}

export function allDays(job: Job): Day[] {
  return [...daysToDate(job), ...job.later];
}

export function withProblems(days: readonly Day[]): Day[] {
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
