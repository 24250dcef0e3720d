import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { inputsOf } from '@/calculation/domain/form-values';
import type { Fetched, Repository } from '@/calculation/domain/repository';
import type { Fault } from '@/core/faults';

import { analyse, type Analysis } from '../../analysis';
import type { YieldValues } from '../../record/fields';
import { type RecordTypes, YIELD_RECORD } from '../../record/rows';
import { damagedDay, type Day, dayOf } from './day';
import { readDrafts } from './drafts';
import { jobKeyOf } from './names';

const DAYS_PER_QUERY = 25;
/** The longest that a key waits, beyond the one day being worked out. */
const SLICE_MS = 4;

export type JobId = Pick<YieldValues, 'job' | 'material'>;

/** Keeps what is wanted of a day. A damaged record has no analysis. */
export type Keep<Kept> = (day: Day, analysis: Analysis | null) => Kept;

interface JobSource {
  readonly repository: Repository;
  /** Lets the screen have its turn. */
  readonly pause: () => Promise<void>;
}

function recompute<Kept>(
  fetched: Fetched,
  edited: boolean,
  keep: Keep<Kept>
): Kept {
  return fetched.read().match(
    (record) => {
      const analysis = analyse(
        inputsOf<RecordTypes>(YIELD_RECORD, record, 'explicit')
      );
      return keep({ ...dayOf(analysis, record), edited }, analysis);
    },
    () => keep(damagedDay(fetched.id, fetched.summary), null)
  );
}

/** Every saved day of a job, worked out afresh from its inputs. */
export function readJob<Kept>(
  { repository, pause }: JobSource,
  { job, material }: JobId,
  keep: Keep<Kept>
): ResultAsync<Kept[], Fault> {
  return repository
    .listValuesOf('job')
    .map((names) => names.filter((name) => jobKeyOf(name) === jobKeyOf(job)))
    .andThen((names) => repository.listIdsWith('job', names, material))
    .andThen((ids) =>
      readDrafts(repository, { job, material }).andThen(({ edited, unsaved }) =>
        new ResultAsync(readDays(ids, edited)).map((days) => [
          ...days,
          ...unsaved.map((day) => keep(day, null)),
        ])
      )
    );

  async function readDays(
    ids: readonly string[],
    edited: ReadonlySet<string>
  ): Promise<Result<Kept[], Fault>> {
    const days: Kept[] = [];
    for (let from = 0; from < ids.length; from += DAYS_PER_QUERY) {
      const batch = await repository.loadMany(
        ids.slice(from, from + DAYS_PER_QUERY)
      );
      if (batch.isErr()) return err(batch.error);
      let sliceEnd = 0;
      for (const fetched of batch.value) {
        if (Date.now() >= sliceEnd) {
          await pause();
          sliceEnd = Date.now() + SLICE_MS;
        }
        days.push(recompute(fetched, edited.has(fetched.id), keep));
      }
    }
    return ok(days);
  }
}
