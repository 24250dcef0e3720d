import type { SQLiteDatabase } from 'expo-sqlite';
import { err, type Result, ResultAsync } from 'neverthrow';

import { type Fault, faultFrom, type FaultKind } from '@/core/faults';

import type { Calculation } from '../domain/calculation';
import type { Fetched, Repository } from '../domain/repository';
import { type Tool, toolWithId } from '../domain/tool';
import {
  calculationRow,
  childRows,
  childTablesOf,
  draftRow,
  fetchedCalculation,
  listedCalculation,
  listedDraft,
  ownColumnsOf,
  readDraft,
  type TableRow,
} from './tables';

const DENSITY_KEY = 'defaultDensityPct';
const HEADING = 'id, tool, title, material, createdAt, updatedAt';
const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function quoted(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

export function createSqliteRepository(
  database: SQLiteDatabase,
  tools: readonly Tool[]
): Repository {
  // Overlapping transactions on one connection corrupt each other, so every
  // access waits its turn. The order also keeps a draft from outliving a save.
  let last: Promise<unknown> = Promise.resolve();
  // The record last read or written. Its rows are never changed in place, so
  // where a list has only grown, a save writes just its new rows.
  let stored: Calculation | null = null;

  function queued<Value>(
    kind: FaultKind,
    task: () => Promise<Value>
  ): ResultAsync<Value, Fault> {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return ResultAsync.fromPromise(turn, faultFrom(kind));
  }

  function write(
    kind: FaultKind,
    task: () => Promise<unknown>
  ): ResultAsync<void, Fault> {
    return queued(kind, () =>
      database.withTransactionAsync(async () => void (await task()))
    );
  }

  function put(table: string, row: TableRow): Promise<unknown> {
    const columns = Object.keys(row);
    return database.runAsync(
      `INSERT OR REPLACE INTO ${table} (${quoted(columns)})
       VALUES (${columns.map(() => '?').join(', ')})`,
      Object.values(row)
    );
  }

  // One statement over JSON is some thirty times quicker than one for each row.
  async function putChildren(
    table: string,
    calcId: string,
    rows: readonly TableRow[]
  ): Promise<void> {
    if (rows[0] === undefined) return;
    const columns = Object.keys(rows[0]);
    const cells = columns.map((column) => `value ->> '${column}'`);
    await database.runAsync(
      `INSERT INTO ${table} (calcId, ${quoted(columns)})
       SELECT ?, ${cells.join(', ')} FROM json_each(?)`,
      [calcId, JSON.stringify(rows)]
    );
  }

  async function removeChildren(
    tables: readonly string[],
    calcId: string
  ): Promise<void> {
    for (const table of tables) {
      await database.runAsync(`DELETE FROM ${table} WHERE calcId = ?`, [
        calcId,
      ]);
    }
  }

  /** One query for each table, however many records there are. */
  async function fetchAll(ids: readonly string[]): Promise<Fetched[]> {
    const list = [JSON.stringify(ids)];
    const records = await database.getAllAsync<TableRow>(
      `SELECT * FROM Calculation WHERE id ${IN_LIST}`,
      list
    );
    const owners = tools.filter(({ id }) =>
      records.some(({ tool }) => tool === id)
    );
    const children = new Map<unknown, Record<string, TableRow[]>>(
      records.map(({ id }) => [id, {}])
    );
    await Promise.all(
      childTablesOf(owners).map(async (table) => {
        const rows = await database.getAllAsync<TableRow>(
          `SELECT * FROM ${table} WHERE calcId ${IN_LIST} ORDER BY "order"`,
          list
        );
        for (const row of rows) {
          const own = children.get(row.calcId);
          if (own) (own[table] ??= []).push(row);
        }
      })
    );
    return records.map((row) =>
      fetchedCalculation(tools, row, children.get(row.id) ?? {})
    );
  }

  function column(sql: string, params: string[]): ResultAsync<string[], Fault> {
    return queued('readFailed', () =>
      database.getAllAsync<TableRow>(sql, params)
    ).map((rows) => rows.flatMap(Object.values).map(String));
  }

  function byId(table: string, id: string): Promise<TableRow | null> {
    return database.getFirstAsync(`SELECT * FROM ${table} WHERE id = ?`, [id]);
  }

  function removeDraft(id: string): Promise<unknown> {
    return database.runAsync('DELETE FROM Draft WHERE id = ?', [id]);
  }

  async function load(id: string): Promise<Result<Calculation, Fault>> {
    const [record] = await fetchAll([id]);
    const read = record?.read() ?? err<never, Fault>({ kind: 'recordMissing' });
    stored = read.unwrapOr(null);
    return read;
  }

  async function save(
    calculation: Calculation,
    draftId: string
  ): Promise<void> {
    const { id } = calculation;
    const tool = toolWithId(tools, calculation.tool);
    const changed = childRows(
      tool,
      calculation,
      stored?.id === id ? stored.rows : {}
    );
    await database.withTransactionAsync(async () => {
      await put('Calculation', calculationRow(tool, calculation));
      for (const { table, rows, replaces } of changed) {
        if (replaces) await removeChildren([table], id);
        await putChildren(table, id, rows);
      }
      await removeDraft(draftId);
    });
    stored = calculation;
  }

  return {
    list: (limit) =>
      queued('readFailed', () =>
        database.getAllAsync<TableRow>(
          `SELECT ${[HEADING, ...ownColumnsOf(tools)].join(', ')}, result FROM Calculation
           ORDER BY updatedAt DESC, id LIMIT ?`,
          [limit]
        )
      ).map((rows) => rows.map((row) => listedCalculation(tools, row))),

    load: (id) => queued('readFailed', () => load(id)).andThen((read) => read),

    loadMany: (ids) => queued('readFailed', () => fetchAll(ids)),

    // `<> ''` lets these two use an index that holds only such records.
    listValuesOf: (name) =>
      column(
        `SELECT ${name} FROM Calculation WHERE ${name} <> ''
         GROUP BY ${name} ORDER BY max(updatedAt) DESC`,
        []
      ),

    listIdsWith: (name, values, material) =>
      column(
        `SELECT id FROM Calculation
         WHERE ${name} <> '' AND ${name} ${IN_LIST} AND material = ?`,
        [JSON.stringify(values), material]
      ),

    setValueOf: (name, ids, value) =>
      write('saveFailed', () =>
        database.runAsync(
          `UPDATE Calculation SET ${name} = ? WHERE id ${IN_LIST}`,
          [value, JSON.stringify(ids)]
        )
      ),

    save: (calculation, draftId) =>
      queued('saveFailed', () => save(calculation, draftId)),

    remove: (id) =>
      write('deleteFailed', async () => {
        stored = null;
        await removeChildren(childTablesOf(tools), id);
        await database.runAsync('DELETE FROM Calculation WHERE id = ?', [id]);
      }),

    listDrafts: () =>
      queued('readFailed', () =>
        database.getAllAsync<TableRow>(
          `SELECT ${HEADING}, calcId, gist FROM Draft ORDER BY updatedAt DESC, id`
        )
      ).map((rows) => rows.map(listedDraft)),

    loadDraft: (id) =>
      queued('readFailed', () => byId('Draft', id)).andThen((row) =>
        row === null
          ? err<never, Fault>({ kind: 'recordMissing' })
          : readDraft(tools, row)
      ),

    saveDraft: (draft) =>
      write('draftFailed', () => put('Draft', draftRow(draft))),

    removeDraft: (id) => write('deleteFailed', () => removeDraft(id)),

    loadDefaultDensity: () =>
      queued('readFailed', () =>
        database.getFirstAsync<TableRow>(
          'SELECT value FROM Settings WHERE key = ?',
          [DENSITY_KEY]
        )
      ).map((row) => (typeof row?.value === 'number' ? row.value : null)),

    saveDefaultDensity: (value) =>
      write('settingFailed', () =>
        put('Settings', { key: DENSITY_KEY, value })
      ),
  };
}
