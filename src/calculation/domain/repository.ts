import type { Result, ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';

import type { Calculation, Summary } from './calculation';
import type { Draft, DraftSummary } from './draft';

/** A listed record. The summary is null where it is damaged. */
export interface Listed<Readable> {
  readonly id: string;
  readonly summary: Readable | null;
}

/** A record fetched in bulk. Parsing it is left for when there is time. */
export interface Fetched extends Listed<Summary> {
  read(): Result<Calculation, Fault>;
}

/** All storage of records. Each write happens whole or not at all. */
export interface Repository {
  /** The newest records, by `updatedAt`. */
  list(limit: number): ResultAsync<readonly Listed<Summary>[], Fault>;
  load(id: string): ResultAsync<Calculation, Fault>;
  /** Inserts or replaces, and clears the draft that it supersedes. */
  save(calculation: Calculation, draftId: string): ResultAsync<void, Fault>;
  /** Deletes a record with its rows. Its drafts stay, as unsaved work. */
  remove(id: string): ResultAsync<void, Fault>;

  /** Every value in use in one of a tool's own columns, the last saved first. */
  listValuesOf(column: string): ResultAsync<readonly string[], Fault>;
  /** The records of a material that have one of these values in a column. */
  listIdsWith(
    column: string,
    values: readonly string[],
    material: Summary['material']
  ): ResultAsync<readonly string[], Fault>;
  /** Sets one of a tool's own columns in these records, and nothing else. */
  setValueOf(
    column: string,
    ids: readonly string[],
    value: string
  ): ResultAsync<void, Fault>;
  /** In no set order, and without those that are gone. */
  loadMany(ids: readonly string[]): ResultAsync<readonly Fetched[], Fault>;

  listDrafts(): ResultAsync<readonly Listed<DraftSummary>[], Fault>;
  loadDraft(id: string): ResultAsync<Draft, Fault>;
  saveDraft(draft: Draft): ResultAsync<void, Fault>;
  removeDraft(id: string): ResultAsync<void, Fault>;

  /** Null until the user has chosen one. */
  loadDefaultDensity(): ResultAsync<number | null, Fault>;
  saveDefaultDensity(percent: number | null): ResultAsync<void, Fault>;
}
