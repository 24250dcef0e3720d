import { errAsync, okAsync, ResultAsync } from 'neverthrow';

import { type Fault, faultFrom, type FaultKind } from '@/core/faults';
import { recordOf } from '@/core/helpers/records';

import { type Repository, SHIPPED_DENSITY_PCT } from '../domain/repository';
import { ROW_KINDS } from '../domain/rows';
import {
  calculationRow,
  childRows,
  draftRow,
  listedCalculation,
  listedDraft,
  readCalculation,
  readDraft,
  type TableRow,
} from './tables';

interface MemoryRepository extends Repository {
  throwOnWrite(throwing: boolean): void;
}

function newestFirst(table: ReadonlyMap<string, TableRow>): TableRow[] {
  return [...table.values()].sort(
    (a, b) =>
      String(b.updatedAt).localeCompare(String(a.updatedAt)) ||
      String(a.id).localeCompare(String(b.id))
  );
}

/** The repository for tests: a Map for each table, with the same shapes. */
export function createMemoryRepository(): MemoryRepository {
  const calculations = new Map<string, TableRow>();
  const drafts = new Map<string, TableRow>();
  const children = recordOf(
    ROW_KINDS,
    () => new Map<string, readonly TableRow[]>()
  );
  let density = SHIPPED_DENSITY_PCT;
  let throwing = false;

  function write(
    kind: FaultKind,
    change: () => void
  ): ResultAsync<void, Fault> {
    return ResultAsync.fromThrowable(async () => {
      if (throwing) throw new Error('Told to throw on write');
      change();
    }, faultFrom(kind))();
  }

  function find(
    table: ReadonlyMap<string, TableRow>,
    id: string
  ): ResultAsync<TableRow, Fault> {
    const row = table.get(id);
    return row ? okAsync(row) : errAsync({ kind: 'recordMissing' });
  }

  return {
    throwOnWrite: (value) => (throwing = value),
    list: (limit) =>
      okAsync(newestFirst(calculations).slice(0, limit).map(listedCalculation)),
    load: (id) =>
      find(calculations, id).andThen((row) =>
        readCalculation(
          row,
          recordOf(ROW_KINDS, (kind) => children[kind].get(id) ?? [])
        )
      ),
    save: (calculation, draftId) =>
      write('saveFailed', () => {
        const rows = childRows(calculation);
        calculations.set(calculation.id, calculationRow(calculation));
        for (const kind of ROW_KINDS) {
          children[kind].set(calculation.id, rows[kind]);
        }
        drafts.delete(draftId);
      }),
    remove: (id) =>
      write('deleteFailed', () => {
        calculations.delete(id);
        for (const kind of ROW_KINDS) children[kind].delete(id);
        for (const [draftId, { calcId }] of drafts) {
          if (calcId === id) drafts.delete(draftId);
        }
      }),
    listDrafts: () => okAsync(newestFirst(drafts).map(listedDraft)),
    loadDraft: (id) => find(drafts, id).andThen(readDraft),
    saveDraft: (draft) =>
      write('draftFailed', () => drafts.set(draft.id, draftRow(draft))),
    removeDraft: (id) => write('deleteFailed', () => drafts.delete(id)),
    loadDefaultDensity: () => okAsync(density),
    saveDefaultDensity: (percent) =>
      write('settingFailed', () => (density = percent)),
  };
}
