import type { SQLiteDatabase } from 'expo-sqlite';

import { convertShifts } from './format-2-shifts';

// Format 1 kept every tool's fields and the entry bar's in one `typed` object.
// Names that a tool does not declare are dropped when its draft is read.
const DRAFTS = `
  UPDATE Draft SET body = json_object(
    'savedAt', body ->> 'savedAt',
    'stationStyle', body ->> 'stationStyle',
    'values', body -> 'typed',
    'rows', body -> 'rows',
    'barValues', json(iif(body ->> 'bar' IS NULL, '{}', ${barValues('$.typed')})),
    'bar', json(iif(body ->> 'bar' IS NULL, NULL, json_object(
      'kind', body ->> '$.bar.kind',
      'rowId', body ->> '$.bar.rowId',
      'submitted', body -> '$.bar.insisted',
      'prefill', json(${barValues('$.bar.opened')})
    )))
  ) WHERE json_valid(body);
`;

// Home now shows the cached yield, which mid-shift was that of the whole section.
const JOBS = `
  ALTER TABLE Calculation ADD COLUMN job TEXT NOT NULL DEFAULT '';
  ALTER TABLE Calculation ADD COLUMN pavingDate TEXT NOT NULL DEFAULT '';
  CREATE INDEX CalculationByJob ON Calculation (job, updatedAt) WHERE job <> '';
  UPDATE Calculation SET result = json_remove(result, '$.yieldPct')
  WHERE iif(json_valid(result) AND json_valid(yieldInput),
    yieldInput ->> 'finished' IS NOT 1 AND (id IN (SELECT calcId FROM RunningCheck)
      OR yieldInput ->> 'quantityMode' = 'tickets' AND result ->> 'yieldPct' < 90), 0);
`;

/** SQL for the entry bar's values within the object at a path. */
function barValues(path: string): string {
  return `json_set(
    (SELECT json_group_object(key, value) FROM json_each(body, '${path}')
     WHERE key = 'reason' OR key GLOB 'segment-*' OR key GLOB 'ticket-*'
        OR key GLOB 'deduction-*' OR key GLOB 'check-*'),
    '$."deduction-ticket"', coalesce(body ->> '$.bar.ticketId', '')
  )`;
}

// A segment's end may now be blank, and SQLite cannot drop a NOT NULL.
const TABLES = `
  ALTER TABLE Segment RENAME TO OldSegment;
  CREATE TABLE Segment (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    startStaFt REAL NOT NULL,
    endStaFt REAL,
    widthFt REAL NOT NULL,
    endWidthFt REAL,
    depthIn REAL,
    spreadRateLbSy REAL,
    label TEXT NOT NULL,
    PRIMARY KEY (calcId, id)
  );
  INSERT INTO Segment SELECT * FROM OldSegment;
  DROP TABLE OldSegment;

  ALTER TABLE Ticket ADD COLUMN source TEXT NOT NULL DEFAULT 'typed';
  CREATE TABLE ExtraArea (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    label TEXT NOT NULL,
    areaSy REAL,
    lengthFt REAL,
    widthFt REAL,
    depthIn REAL,
    spreadRateLbSy REAL,
    PRIMARY KEY (calcId, id)
  );
  CREATE TABLE RunEnd (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    at TEXT NOT NULL,
    stationFt REAL,
    PRIMARY KEY (calcId, id)
  );
`;

export async function convertToFormat2(
  database: SQLiteDatabase
): Promise<void> {
  await database.execAsync(TABLES);
  await database.execAsync(DRAFTS);
  await database.execAsync(JOBS);
  await convertShifts(database);
}
