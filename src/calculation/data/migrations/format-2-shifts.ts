import type { SQLiteDatabase } from 'expo-sqlite';
import { fromThrowable } from 'neverthrow';
import * as z from 'zod/mini';

import { parseNumber } from '@/roadway/numbers';
import { exactSum, inFull } from '@/roadway/rounding';

const CONSTANT_RUN = '00000000-0000-0000-0000-000000000000';

const entry = z.nullish(z.union([z.number(), z.string()]));
const rowsSchema = z.looseObject({
  segment: z.array(z.looseObject({ id: z.string() })),
  ticket: z.array(z.looseObject({ order: z.number(), quantity: z.number() })),
  check: z.array(z.looseObject({ segmentId: z.string() })),
});
type Rows = z.infer<typeof rowsSchema>;

interface Shift {
  readonly rows: Rows;
  readonly finished: unknown;
  readonly byTicket: boolean;
  readonly total: z.infer<typeof entry>;
  readonly onTheWay: z.infer<typeof entry>;
  readonly grossWhenAsked: unknown;
}

/** Format 1 counted each run that the crew had left up to its planned end. */
function runEndsOf({ rows, finished }: Shift) {
  const ids = rows.segment.map(({ id }) => id);
  const current = Math.max(
    0,
    ...rows.check.map(({ segmentId }) => ids.indexOf(segmentId))
  );
  const left =
    finished === true
      ? [...new Set([...ids, CONSTANT_RUN])]
      : ids.slice(0, current);
  return rows.check.length > 0
    ? left.map((id) => ({ id, at: 'planned', stationFt: null }))
    : [];
}

/** Format 1 kept what was typed as on the way. Format 2 keeps what is left of it. */
function onTheWayOf(shift: Shift): { left: string; after: string } | null {
  const { rows, byTicket, grossWhenAsked } = shift;
  const numberIn = (value: Shift['total']): number | null =>
    parseNumber(String(value ?? '')).unwrapOr(null);
  const typed = numberIn(shift.onTheWay);
  if (typed === null) return null;
  const gross = byTicket
    ? exactSum(rows.ticket.map(({ quantity }) => quantity))
    : numberIn(shift.total);
  const grown =
    gross !== null && typeof grossWhenAsked === 'number'
      ? exactSum([gross, -grossWhenAsked])
      : 0;
  return {
    left: inFull(Math.max(0, exactSum([typed, -Math.max(0, grown)]))),
    after: String(rows.ticket.at(-1)?.order ?? 0),
  };
}

function usesTickets(mode: unknown, material: unknown): boolean {
  return mode === 'tickets' && material !== 'soil';
}

const RECORDS = `
  SELECT id, material, yieldInput, json_object(
    'segment', json((SELECT json_group_array(json_object('id', id)) FROM
      (SELECT id FROM Segment WHERE calcId = Calculation.id ORDER BY "order"))),
    'ticket', json((SELECT json_group_array(json_object('order', "order", 'quantity', quantity)) FROM
      (SELECT * FROM Ticket WHERE calcId = Calculation.id ORDER BY "order"))),
    'check', json((SELECT json_group_array(json_object('segmentId', segmentId))
      FROM RunningCheck WHERE calcId = Calculation.id))
  ) AS rows
  FROM Calculation WHERE id IN (SELECT calcId FROM RunningCheck)
`;

type Stored = Readonly<Record<string, string>>;

const convertRecord = fromThrowable((record: Stored) => {
  const input = z
    .looseObject({ totalQty: entry, onTheWayQty: entry })
    .parse(JSON.parse(record.yieldInput ?? ''));
  const shift = {
    rows: rowsSchema.parse(JSON.parse(record.rows ?? '')),
    finished: input.finished,
    byTicket: usesTickets(input.quantityMode, record.material),
    total: input.totalQty,
    onTheWay: input.onTheWayQty,
    grossWhenAsked: input.grossWhenAsked,
  };
  const coming = onTheWayOf(shift);
  const converted = coming && {
    onTheWayQty: coming.left,
    onTheWayTyped: coming.left,
    onTheWayAfter: coming.after,
  };
  return { ends: runEndsOf(shift), input: { ...input, ...converted } };
});

const convertDraft = fromThrowable((json: string) => {
  const body = z
    .looseObject({
      values: z.looseObject({ total: entry, 'finish-onTheWay': entry }),
      rows: rowsSchema,
    })
    .parse(JSON.parse(json));
  const { values, rows } = body;
  const shift = {
    rows,
    finished: values.finished,
    byTicket: usesTickets(values.mode, values.material),
    total: values.total,
    onTheWay: values['finish-onTheWay'],
    grossWhenAsked: values.grossWhenAsked,
  };
  const coming = onTheWayOf(shift);
  const converted = coming && {
    'finish-onTheWay': coming.left,
    'finish-askedFor': coming.left,
    'finish-askedAfter': coming.after,
  };
  const ticket = rows.ticket.map((row) => ({ ...row, source: 'typed' }));
  return {
    ...body,
    values: { ...values, ...converted },
    rows: { ...rows, ticket, runEnd: runEndsOf(shift) },
  };
});

/** Keeps the figures of each shift. A damaged record or draft is left as it is. */
export async function convertShifts(database: SQLiteDatabase): Promise<void> {
  for (const record of await database.getAllAsync<Stored>(RECORDS)) {
    const converted = convertRecord(record).unwrapOr(null);
    if (converted === null) continue;
    const id = record.id ?? '';
    await database.runAsync(
      'UPDATE Calculation SET yieldInput = ? WHERE id = ?',
      [JSON.stringify(converted.input), id]
    );
    await database.runAsync(
      `INSERT INTO RunEnd SELECT ?, value ->> 'id', key, value ->> 'at', NULL FROM json_each(?)`,
      [id, JSON.stringify(converted.ends)]
    );
  }
  const drafts = await database.getAllAsync<{ id: string; body: string }>(
    `SELECT id, body FROM Draft WHERE tool = 'yield'`
  );
  for (const { id, body } of drafts) {
    const converted = convertDraft(body).unwrapOr(null);
    if (converted === null) continue;
    await database.runAsync('UPDATE Draft SET body = ? WHERE id = ?', [
      JSON.stringify(converted),
      id,
    ]);
  }
}
