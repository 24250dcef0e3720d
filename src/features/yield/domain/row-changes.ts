import type { Row } from '@/calculation/domain/tool';

import { inLogOrder } from './log';
import {
  ROW_KINDS,
  ROW_TABLES,
  type RowAddress,
  type RowKind,
  type YieldRows,
} from './rows';
import { CONSTANT_RUN } from './section';

export function rowWithId<One extends Row>(
  rows: readonly One[],
  id: string | null | undefined
): One | undefined {
  return id ? rows.find((row) => row.id === id) : undefined;
}

export function upsert<One extends Row>(rows: readonly One[], row: One): One[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((one) => (one.id === row.id ? row : one))
    : [...rows, row];
}

/** A linked deduction goes with its ticket, and a run's end with its segment. */
function withoutOrphans(rows: YieldRows): YieldRows {
  const ids = new Set([
    CONSTANT_RUN,
    ...[...rows.ticket, ...rows.segment].map(({ id }) => id),
  ]);
  const kept = <One>(
    list: readonly One[],
    ownerOf: (row: One) => string | null
  ): readonly One[] => {
    const owned = list.filter((row) => ids.has(ownerOf(row) ?? CONSTANT_RUN));
    return owned.length < list.length ? owned : list;
  };
  return {
    ...rows,
    deduction: kept(rows.deduction, ({ ticketId }) => ticketId),
    runEnd: kept(rows.runEnd, ({ id }) => id),
  };
}

export function without(rows: YieldRows, { kind, id }: RowAddress): YieldRows {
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
  if (now === after) return before;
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
export function reverted(
  now: YieldRows,
  before: YieldRows,
  after: YieldRows
): YieldRows {
  const lists = ROW_KINDS.map((kind) => [
    kind,
    revertList<Row>(now[kind], before[kind], after[kind]),
  ]);
  return inLogOrder(withoutOrphans({ ...now, ...Object.fromEntries(lists) }));
}

export function overfullKind(rows: YieldRows): RowKind | undefined {
  return ROW_KINDS.find((kind) => rows[kind].length > ROW_TABLES[kind].most);
}
