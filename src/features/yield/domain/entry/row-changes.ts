import {
  ROW_KINDS,
  type RowAddress,
  type RowKind,
  type Rows,
} from '@/calculation/domain/rows';
import { MOST_ROWS } from '@/roadway/limits';

interface Row {
  readonly id: string;
}

export function upsert<One extends Row>(rows: readonly One[], row: One): One[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((one) => (one.id === row.id ? row : one))
    : [...rows, row];
}

/** A linked deduction goes with its ticket. */
function withoutOrphans(rows: Rows): Rows {
  const tickets = new Set(rows.ticket.map(({ id }) => id));
  const deduction = rows.deduction.filter(
    ({ ticketId }) => ticketId === null || tickets.has(ticketId)
  );
  return deduction.length < rows.deduction.length
    ? { ...rows, deduction }
    : rows;
}

export function without(rows: Rows, { kind, id }: RowAddress): Rows {
  return withoutOrphans({
    ...rows,
    [kind]: rows[kind].filter((row) => row.id !== id),
  });
}

export function moved<One>(
  rows: readonly One[],
  from: number,
  to: number
): One[] {
  const result = [...rows];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

function revertList<One extends Row>(
  now: readonly One[],
  before: readonly One[],
  after: readonly One[]
): readonly One[] {
  if (before === after) return now;
  const old = new Map(before.map((row) => [row.id, row]));
  const made = new Map(after.map((row) => [row.id, row]));
  const result = now.flatMap((row) =>
    made.get(row.id) === row ? (old.get(row.id) ?? []) : row
  );
  const kept = new Set([...after, ...now].map(({ id }) => id));
  for (const [index, row] of before.entries()) {
    if (!kept.has(row.id)) result.splice(index, 0, row);
  }
  return result;
}

/** Takes back the change from `before` to `after`, and keeps what came since. */
export function reverted(now: Rows, before: Rows, after: Rows): Rows {
  return withoutOrphans({
    segment: revertList(now.segment, before.segment, after.segment),
    ticket: revertList(now.ticket, before.ticket, after.ticket),
    deduction: revertList(now.deduction, before.deduction, after.deduction),
    check: revertList(now.check, before.check, after.check),
  });
}

export function overfullKind(rows: Rows): RowKind | undefined {
  return ROW_KINDS.find((kind) => rows[kind].length > MOST_ROWS[kind]);
}
