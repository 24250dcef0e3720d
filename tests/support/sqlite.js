// expo-sqlite's asynchronous methods over real SQLite, compiled to WebAssembly.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const engine = initSqlJs();

/** The one database file, and the faults that a test asks for. */
export const disk = {
  database: null,
  statements: 0,
  failAt: null,
  /** Every write fails, until this is unset. */
  full: false,
  unopenable: false,
};

export async function resetDisk(sql = '') {
  const { Database } = await engine;
  disk.database?.close();
  Object.assign(disk, {
    database: new Database(),
    statements: 0,
    failAt: null,
    full: false,
    unopenable: false,
  });
  disk.database.run(sql);
}

export function query(sql, params = []) {
  const statement = disk.database.prepare(sql, params);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

/** Makes the nth statement from now fail, as a full disk would. */
export function failStatement(nth) {
  disk.failAt = disk.statements + nth;
}

async function step(run, writes = false) {
  await Promise.resolve();
  if (++disk.statements === disk.failAt || (writes && disk.full))
    throw new Error('database or disk is full');
  return run();
}

const connection = {
  execAsync: (sql) => step(() => void disk.database.run(sql)),
  runAsync: (sql, params) => step(() => query(sql, params), true),
  getAllAsync: (sql, params) => step(() => query(sql, params)),
  getFirstAsync: (sql, params) => step(() => query(sql, params)[0] ?? null),
  async withTransactionAsync(task) {
    try {
      await connection.execAsync('BEGIN');
      await task();
      await connection.execAsync('COMMIT');
    } catch (error) {
      await connection.execAsync('ROLLBACK');
      throw error;
    }
  },
};

export async function openDatabaseAsync() {
  if (disk.unopenable) throw new Error('unable to open database file');
  return connection;
}
