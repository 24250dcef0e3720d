import type { SQLiteDatabase } from 'expo-sqlite';
import { fromThrowable } from 'neverthrow';
import * as z from 'zod/mini';

import { sortableDateOf } from '@/core/helpers/dates';
import { grouped } from '@/core/helpers/lists';
import { mapValues } from '@/core/helpers/records';
import { exactSum, fixed } from '@/roadway/rounding';
import { parseStation, shortStation } from '@/roadway/stations';

import { asLog, oldRowsSchema, ROOM, type Shift } from './format-3-log';

// The defaults serve a damaged record, whose rows are otherwise left as they are.
const TABLES = `
  ALTER TABLE Calculation ADD COLUMN course TEXT NOT NULL DEFAULT '';
  ALTER TABLE Calculation ADD COLUMN lane TEXT NOT NULL DEFAULT '';
  ALTER TABLE Draft ADD COLUMN gist TEXT NOT NULL DEFAULT '';
  ALTER TABLE Segment ADD COLUMN direction TEXT NOT NULL DEFAULT 'up';
  ALTER TABLE Ticket ADD COLUMN entered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE ExtraArea ADD COLUMN segmentId TEXT;
  ALTER TABLE RunningCheck DROP COLUMN segmentId;
  ALTER TABLE RunningCheck ADD COLUMN entered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE RunningCheck ADD COLUMN standing TEXT NOT NULL DEFAULT 'unconfirmed';
  ALTER TABLE RunningCheck ADD COLUMN unlaid REAL;
  ALTER TABLE RunningCheck ADD COLUMN totalBefore REAL;
  DROP TABLE RunEnd;
  CREATE TABLE Move (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    stationFt REAL NOT NULL,
    standing TEXT NOT NULL,
    followsId TEXT,
    segmentId TEXT NOT NULL,
    startFt REAL,
    causeId TEXT,
    skips TEXT,
    PRIMARY KEY (calcId, id)
  );
  CREATE TABLE Finish (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    stationFt REAL,
    standing TEXT NOT NULL,
    followsId TEXT,
    PRIMARY KEY (calcId, id)
  );
`;

const KEPT_TABLES = {
  segment: 'Segment',
  ticket: 'Ticket',
  deduction: 'Deduction',
  area: 'ExtraArea',
  check: 'RunningCheck',
};
const OLD_TABLES = { ...KEPT_TABLES, runEnd: 'RunEnd' };
const NEW_TABLES = { ...KEPT_TABLES, move: 'Move', finish: 'Finish' };

/** A draft's name for each of the record's stored inputs that the conversion reads. */
const STORED_AS = {
  section: 'sectionType',
  mode: 'quantityMode',
  start: 'startStaFt',
  end: 'endStaFt',
  width: 'widthFt',
  depth: 'depthIn',
  direction: 'direction',
  finished: 'finished',
  stillPaving: 'stillPaving',
  'more-askedAfter': 'onTheWayAfter',
  'more-trucks': 'onTheWayTrucks',
  'more-loadSize': 'loadSize',
};
const DROPPED_FROM_BAR =
  /^(check-(segment|extend|meant)|ticket-repeat|segment-after)$/;

type Loose = Record<string, unknown>;
type Stored = Readonly<Record<string, string>>;

const loose = z.record(z.string(), z.unknown());
const parsed = (json: string | undefined): Loose =>
  loose.parse(JSON.parse(json ?? ''));

function feetIn(value: unknown): number | null {
  return parseStation(String(value ?? ''), 'autoPlus').unwrapOr(null);
}

/** `values` are named as in a draft. Returns those of them that change. */
function converted(values: Loose, oldRows: unknown, result: Loose = {}) {
  const old = oldRowsSchema.parse(oldRows);
  const startStaFt = feetIn(values.start);
  const byTicket = values.mode === 'tickets' && values.material !== 'soil';
  const share = Number(result.netPlacedQty) / Number(result.theoreticalQty);
  const constant = values.section !== 'segments';
  const shift: Shift = {
    constant,
    stations:
      startStaFt === null ? null : { startStaFt, endStaFt: feetIn(values.end) },
    down: values.direction === 'down',
    finished: values.finished === true,
    final:
      result.unfinished !== true &&
      (old.runEnd.length > 0
        ? result.unfinished === false || !byTicket
        : !byTicket && share > 0 && share < 0.9),
    byDepth:
      values.material !== 'asphalt' ||
      values.method === 'thicknessGmm' ||
      (values.rateBasis ?? 'perSy') !== 'perSy',
  };
  const rows = asLog(old, shift);
  // Extra areas stand alone only under Constant, with its fields left blank.
  const areasOnly =
    !constant && old.segment.length === 0 && old.area.length > 0;
  // Trucks on the way carried the average of all tickets, part loads included.
  const loads = byTicket
    ? old.ticket.map(({ quantity }) => Number(quantity))
    : [];
  const averaged =
    Number(values['more-trucks']) > 0 && !values['more-loadSize'] && loads[0];
  const changed: Loose = {
    stillPaving: byTicket && (result.unfinished === true || share < 0.9),
    ...(averaged && {
      'more-loadSize': fixed(exactSum(loads) / loads.length, 2),
    }),
    'more-askedAfter': String(Number(values['more-askedAfter'] ?? 0) * ROOM),
    ...(areasOnly && {
      section: 'constant',
      start: null,
      end: null,
      width: null,
      depth: null,
    }),
  };
  return { rows, changed };
}

const convertRecord = fromThrowable((record: Stored, oldRows: unknown) => {
  const { finished, ...input } = parsed(record.yieldInput);
  const params = parsed(record.materialParams);
  const { rows, changed } = converted(
    {
      ...mapValues(STORED_AS, (key) => input[key]),
      finished,
      material: record.material,
      method: params.asphaltMethod,
      rateBasis: params.rateBasis,
    },
    oldRows,
    parsed(record.result)
  );
  for (const [name, key] of Object.entries(STORED_AS)) {
    if (name in changed) input[key] = changed[name];
  }
  return { id: record.id, rows, input: JSON.stringify(input) };
});

const text = z.record(z.string(), z.string());
const draftSchema = z.looseObject({
  values: loose,
  barValues: text,
  bar: z.nullable(
    z.looseObject({
      kind: z.string(),
      rowId: z.nullable(z.string()),
      prefill: text,
    })
  ),
});

const convertDraft = fromThrowable((draft: Stored) => {
  const body = draftSchema.parse(parsed(draft.body));
  const values = Object.fromEntries(
    Object.entries(body.values).map(([name, value]) => [
      name.replace(/^finish-/, 'more-'),
      value,
    ])
  );
  const { rows, changed } = converted(values, body.rows);
  const { bar } = body;

  // A stop that was being typed goes on in the move or the finish that stands for it.
  const move = rows.move?.find(({ id }) => id === `after ${bar?.rowId}`);
  const moving = bar?.kind === 'runEnd' && move;
  const renamed = (fields: Stored): Stored => {
    const { 'run-end-station': stop = '', ...rest } = fields;
    const next = rows.segment?.find(({ id }) => id === move?.segmentId);
    return {
      ...Object.fromEntries(
        Object.entries(rest).filter(([name]) => !DROPPED_FROM_BAR.test(name))
      ),
      ...(moving
        ? {
            'move-left': stop,
            'move-segment': String(move.segmentId),
            'move-start': shortStation(Number(next?.startStaFt)),
          }
        : { 'run-end-station': stop }),
    };
  };
  const stopping = bar?.kind === 'runEnd' && {
    kind: moving ? 'move' : 'finish',
    rowId: (moving ? move : rows.finish?.[0])?.id ?? null,
  };
  return JSON.stringify({
    ...body,
    values: {
      ...values,
      ...changed,
      pavingDate: values.pavingDate || sortableDateOf(draft.createdAt ?? ''),
    },
    rows,
    bar: bar && {
      ...bar,
      ...stopping,
      prefill: renamed(bar.prefill),
      under: null,
    },
    barValues: bar ? renamed(body.barValues) : {},
  });
});

const dateOf = fromThrowable(sortableDateOf);

async function convertRecords(database: SQLiteDatabase): Promise<void> {
  const records = await database.getAllAsync<Stored>(
    `SELECT * FROM Calculation WHERE tool = 'yield'`
  );
  const old: Record<string, Map<unknown, Loose[]>> = {};
  for (const [kind, table] of Object.entries(OLD_TABLES)) {
    const all = await database.getAllAsync<Loose>(
      `SELECT * FROM ${table} ORDER BY "order"`
    );
    old[kind] = grouped(all, ({ calcId }) => calcId);
  }
  await database.execAsync(TABLES);

  const done = records.map((record) =>
    convertRecord(
      record,
      mapValues(old, (byRecord) => byRecord.get(record.id) ?? [])
    ).unwrapOr(null)
  );
  // A blank date was that of the record's making, which moved with the time zone.
  await database.runAsync(
    `UPDATE Calculation SET
       yieldInput = coalesce(value ->> 'input', yieldInput),
       pavingDate = iif(pavingDate = '', value ->> 'date', pavingDate)
     FROM json_each(?) WHERE Calculation.id = value ->> 'id'`,
    [
      JSON.stringify(
        records.map(({ id, createdAt = '' }, index) => ({
          id,
          input: done[index]?.input,
          date: dateOf(createdAt).unwrapOr(''),
        }))
      ),
    ]
  );
  for (const [kind, table] of Object.entries(NEW_TABLES)) {
    const rows = done.flatMap(
      (one) =>
        one?.rows[kind]?.map((row) => ({ order: 0, ...row, calcId: one.id })) ??
        []
    );
    const columns = Object.keys(rows[0] ?? {});
    if (columns.length === 0) continue;
    await database.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.map((name) => `"${name}"`).join()})
       SELECT ${columns.map((name) => `value ->> '${name}'`).join()} FROM json_each(?)`,
      [JSON.stringify(rows)]
    );
  }
}

/** Turns runs and their ends into moves and a finish. What is damaged is left as it is. */
export async function convertToFormat3(
  database: SQLiteDatabase
): Promise<void> {
  await convertRecords(database);
  const drafts = await database.getAllAsync<Stored>(
    `SELECT * FROM Draft WHERE tool = 'yield'`
  );
  for (const draft of drafts) {
    const body = convertDraft(draft).unwrapOr(null);
    if (body === null) continue;
    await database.runAsync('UPDATE Draft SET body = ? WHERE id = ?', [
      body,
      draft.id ?? '',
    ]);
  }
}
