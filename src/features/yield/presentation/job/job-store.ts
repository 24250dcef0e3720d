import { okAsync, type Result, type ResultAsync } from 'neverthrow';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Outcome } from '@/calculation/domain/outcome';
import {
  type Additions,
  NO_ADDITIONS,
} from '@/calculation/domain/report/blocks';
import type { Repository } from '@/calculation/domain/repository';
import { useServices } from '@/calculation/presentation/services';
import type { Fault } from '@/core/faults';

import type { Analysis } from '../../domain/analysis';
import {
  type Day,
  type DayIdentity,
  dayOf,
} from '../../domain/hand-over/job/day';
import { toDateReport } from '../../domain/hand-over/job/describe';
import { jobKeyOf } from '../../domain/hand-over/job/names';
import {
  type JobId,
  type Keep,
  readJob,
} from '../../domain/hand-over/job/read-job';
import { type Job, jobAround } from '../../domain/hand-over/job/totals';
import type { YieldEditor } from '../use-yield';

/** By {@link keyOf}. A job that is still being read has no entry. */
type SavedDays = Readonly<Record<string, Result<readonly Day[], Fault>>>;

/**
 * The saved days of the jobs that one editor asks about. Other records change
 * only through `nameCourse` while it is open, so each job is read once.
 */
export interface JobStore {
  readonly store: StoreApi<SavedDays>;
  load(id: JobId): ResultAsync<readonly Day[], Fault>;
  /** Reads a job again, to keep more of each day than its totals. */
  read<Kept>(id: JobId, keep: Keep<Kept>): ResultAsync<Kept[], Fault>;
  /** Gives saved records a course, and leaves the rest of them as it is. */
  nameCourse(
    id: JobId,
    records: readonly string[],
    course: string
  ): ResultAsync<unknown, Fault>;
  /** Waits for the whole job, so that a report never has part of a total. */
  toDate(
    outcome: Outcome<Analysis>,
    identity: DayIdentity
  ): ResultAsync<Additions, Fault>;
  /** Reading goes on until the returned function is called. */
  start(): () => void;
}

/** Null for a calculation that is in no job. */
export function keyOf({ job, material }: JobId): string | null {
  const name = jobKeyOf(job);
  return name ? `${material} ${name}` : null;
}

export function createJobStore(repository: Repository): JobStore {
  const store = createStore<SavedDays>(() => ({}));
  const loads = new Map<string, ResultAsync<readonly Day[], Fault>>();
  let stopped = false;

  const pause = (): Promise<void> =>
    new Promise((resume) => setTimeout(() => stopped || resume()));
  const read: JobStore['read'] = (id, keep) =>
    readJob({ repository, pause }, id, keep);

  function load(id: JobId): ResultAsync<readonly Day[], Fault> {
    const key = keyOf(id);
    if (key === null) return okAsync([]);
    const known = loads.get(key);
    if (known) return known;
    const days = read(id, (day) => day);
    loads.set(key, days);
    void days.then((result) => {
      if (result.isErr()) loads.delete(key);
      store.setState({ [key]: result });
    });
    return days;
  }

  return {
    store,
    load,
    read,
    nameCourse: (id, records, course) =>
      repository.setValueOf('course', records, course).andThen(() => {
        loads.delete(keyOf(id) ?? '');
        return load(id);
      }),
    toDate: ({ numbers: analysis }, identity) =>
      load(analysis.inputs.values).map((saved) =>
        keyOf(analysis.inputs.values) === null
          ? NO_ADDITIONS
          : toDateReport(jobAround(dayOf(analysis, identity), saved), analysis)
      ),
    start() {
      stopped = false;
      return () => (stopped = true);
    },
  };
}

/** The open calculation's course, as it stands now. */
export function jobOf(editor: YieldEditor, saved: readonly Day[]): Job {
  const { outcome, identity } = editor.store.getState();
  return jobAround(dayOf(outcome.numbers, identity), saved);
}

export function useJobStore(): JobStore {
  const { repository } = useServices();
  const [jobs] = useState(() => createJobStore(repository));
  useEffect(() => jobs.start(), [jobs]);
  return jobs;
}
