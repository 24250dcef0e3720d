import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { err, ok, ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';

import { createFormat1 } from './migrations/format-1';
import { convertToFormat2 } from './migrations/format-2';
import { convertToFormat3 } from './migrations/format-3';

const FILE_NAME = 'roadway.db';

/**
 * Step n takes a database from version n to n + 1. A released step is never
 * edited: a change of format is a new step.
 */
const MIGRATIONS = [createFormat1, convertToFormat2, convertToFormat3];

async function versionOf(database: SQLiteDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version'
  );
  return row?.user_version ?? 0;
}

async function migrate(database: SQLiteDatabase, from: number): Promise<void> {
  if (from === MIGRATIONS.length) return;
  await database.withTransactionAsync(async () => {
    for (const step of MIGRATIONS.slice(from)) await step(database);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

function faultOf(cause: unknown): Fault {
  // A browser gives the database's file to one tab at a time.
  const inUse = /NoModificationAllowedError|InvalidStateError/.test(
    String(cause)
  );
  return { kind: inUse ? 'storageInUse' : 'storageUnavailable', cause };
}

/** Opens the database and brings it up to date. A newer one is left alone. */
export function openDatabase(): ResultAsync<SQLiteDatabase, Fault> {
  return ResultAsync.fromThrowable(async () => {
    const database = await openDatabaseAsync(FILE_NAME);
    const version = await versionOf(database);
    if (version > MIGRATIONS.length)
      return err<never, Fault>({ kind: 'storageTooNew' });
    await migrate(database, version);
    return ok(database);
  }, faultOf)().andThen((opened) => opened);
}
