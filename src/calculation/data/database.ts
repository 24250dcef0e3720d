import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { err, ok, ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';

import { MIGRATIONS } from './schema';

const FILE_NAME = 'roadway.db';

async function versionOf(database: SQLiteDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version'
  );
  return row?.user_version ?? 0;
}

async function migrate(database: SQLiteDatabase, from: number): Promise<void> {
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < from) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${step} PRAGMA user_version = ${index + 1};`)
    );
  }
}

function faultOf(cause: unknown): Fault {
  // A browser gives the database's file to one tab at a time.
  const inUse = /access ?handle/i.test(String(cause));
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
