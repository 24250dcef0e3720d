import { okAsync, ResultAsync } from 'neverthrow';

import type { Draft } from '@/calculation/domain/draft';
import type { Repository } from '@/calculation/domain/repository';
import type { Fault } from '@/core/faults';
import { present } from '@/core/helpers/lists';

import type { YieldValues } from '../../record/fields';
import { YIELD_RECORD } from '../../record/rows';
import { damagedDay, type Day } from './day';
import { pavingDateOf } from './filing';
import { jobKeyOf } from './names';

interface Drafts {
  /** The records that have unsaved edits. */
  readonly edited: ReadonlySet<string>;
  /** The job's records that were never saved. */
  readonly unsaved: readonly Day[];
}

function unsavedDayOf({ calcId, createdAt, body: { values } }: Draft): Day {
  return {
    ...damagedDay(calcId, null),
    createdAt,
    date: pavingDateOf(values, createdAt),
    course: String(values.course ?? '').trim(),
    problem: null,
    unsaved: true,
  };
}

/** The unsaved work that a job's total does not have. Home reports a draft that cannot be read. */
export function readDrafts(
  repository: Repository,
  { job, material }: Pick<YieldValues, 'job' | 'material'>
): ResultAsync<Drafts, Fault> {
  const isUnsaved = ({ body: { savedAt, values } }: Draft): boolean =>
    savedAt === null &&
    values.material === material &&
    jobKeyOf(String(values.job ?? '')) === jobKeyOf(job);
  return repository
    .listDrafts()
    .andThen((listed) =>
      ResultAsync.combine(
        listed
          .filter(({ summary }) => summary?.tool === YIELD_RECORD.id)
          .map(({ id }) => repository.loadDraft(id).orElse(() => okAsync(null)))
      )
    )
    .map(present)
    .map((drafts) => ({
      edited: new Set(drafts.map(({ calcId }) => calcId)),
      unsaved: drafts.filter(isUnsaved).map(unsavedDayOf),
    }));
}
