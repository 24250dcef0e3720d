import { errAsync, okAsync, ResultAsync } from 'neverthrow';

import { type Fault, faultFrom, type FaultKind } from '@/core/faults';

import type { Repository } from '../domain/repository';
import { type Tool, toolWithId } from '../domain/tool';
import {
  calculationRow,
  type ChildRows,
  childRows,
  draftRow,
  fetchedCalculation,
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
export function createMemoryRepository(
  tools: readonly Tool[]
): MemoryRepository {
  const calculations = new Map<string, TableRow>();
  const drafts = new Map<string, TableRow>();
  const children = new Map<string, ChildRows>();
  let density: number | null = null;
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
      okAsync(
        newestFirst(calculations)
          .slice(0, limit)
          .map((row) => listedCalculation(tools, row))
      ),
    load: (id) =>
      find(calculations, id).andThen((row) =>
        readCalculation(tools, row, children.get(id) ?? {})
      ),
    save: (calculation, draftId) =>
      write('saveFailed', () => {
        const tool = toolWithId(tools, calculation.tool);
        calculations.set(calculation.id, calculationRow(tool, calculation));
        children.set(
          calculation.id,
          Object.fromEntries(
            childRows(tool, calculation).map(({ table, rows }) => [table, rows])
          )
        );
        drafts.delete(draftId);
      }),
    remove: (id) =>
      write('deleteFailed', () => {
        calculations.delete(id);
        children.delete(id);
      }),
    listValuesOf: (column) =>
      okAsync([
        ...new Set(
          newestFirst(calculations).flatMap((row) =>
            row[column] ? [String(row[column])] : []
          )
        ),
      ]),
    listIdsWith: (column, values, material) =>
      okAsync(
        [...calculations]
          .filter(
            ([, row]) =>
              row.material === material && values.includes(String(row[column]))
          )
          .map(([id]) => id)
      ),
    setValueOf: (column, ids, value) =>
      write('saveFailed', () => {
        for (const [id, row] of calculations)
          if (ids.includes(id))
            calculations.set(id, { ...row, [column]: value });
      }),
    loadMany: (ids) =>
      okAsync(
        [...calculations]
          .filter(([id]) => ids.includes(id))
          .map(([id, row]) =>
            fetchedCalculation(tools, row, children.get(id) ?? {})
          )
      ),
    listDrafts: () => okAsync(newestFirst(drafts).map(listedDraft)),
    loadDraft: (id) => find(drafts, id).andThen((row) => readDraft(tools, row)),
    saveDraft: (draft) =>
      write('draftFailed', () => drafts.set(draft.id, draftRow(draft))),
    removeDraft: (id) => write('deleteFailed', () => drafts.delete(id)),
    loadDefaultDensity: () => okAsync(density),
    saveDefaultDensity: (percent) =>
      write('settingFailed', () => (density = percent)),
  };
}
