import { openDatabase } from '@/calculation/data/database';
import { createSqliteRepository } from '@/calculation/data/sqlite-repository';
import { storedValuesOf } from '@/calculation/domain/form-values';
import { TOOLS } from '@/wiring/tools';

import { inputsOf, NOW } from './cases';
import { resetDisk } from './sqlite';

export const valueOf = async (result) => (await result)._unsafeUnwrap();
export const faultOf = async (result) => (await result)._unsafeUnwrapErr().kind;

/** The real repository, on a database that starts from `sql`. */
export async function sqliteRepository(sql) {
  await resetDisk(sql);
  return createSqliteRepository(await valueOf(openDatabase()), TOOLS);
}

export function recordOf(id, values, updatedAt = NOW) {
  const inputs = inputsOf(values);
  const { tool, rows } = inputs;
  return {
    id,
    tool: tool.id,
    createdAt: NOW,
    updatedAt,
    inputs: storedValuesOf(tool.fields, inputs),
    rows,
    result: { complete: true },
  };
}

export function draftOf(id, calcId, given) {
  const { tool, values, rows, stationStyle } = inputsOf(given);
  return {
    ...{ id, calcId, tool: tool.id, createdAt: NOW, updatedAt: NOW },
    title: values.title,
    gist: '',
    material: values.material,
    body: {
      savedAt: null,
      stationStyle,
      values,
      rows,
      bar: null,
      barValues: {},
    },
  };
}
