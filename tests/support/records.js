import { openDatabase } from '@/calculation/data/database';
import { createSqliteRepository } from '@/calculation/data/sqlite-repository';
import { inputsFrom } from '@/calculation/domain/typed';

import { NOW, workOf } from './cases';
import { resetDisk } from './sqlite';

export const valueOf = async (result) => (await result)._unsafeUnwrap();
export const faultOf = async (result) => (await result)._unsafeUnwrapErr().kind;

/** The real repository, on a database that starts from `sql`. */
export async function sqliteRepository(sql) {
  await resetDisk(sql);
  return createSqliteRepository(await valueOf(openDatabase()));
}

export function recordOf(id, values, updatedAt = NOW) {
  const { tool, typed, rows } = workOf(values);
  return {
    id,
    tool,
    createdAt: NOW,
    updatedAt,
    inputs: inputsFrom(typed, 'autoPlus'),
    rows,
    result: { complete: true },
  };
}

export function draftOf(id, calcId, values) {
  const { tool, typed, rows, stationStyle } = workOf(values);
  return {
    ...{ id, calcId, tool, createdAt: NOW, updatedAt: NOW },
    title: typed.title,
    material: typed.material,
    body: { savedAt: null, stationStyle, typed, rows, bar: null },
  };
}
