import memoizeOne from 'memoize-one';
import { fromThrowable, type Result } from 'neverthrow';
import * as z from 'zod/mini';

import { type Fault, faultFrom } from '@/core/faults';
import { sharedLength } from '@/core/helpers/lists';
import { mapValues, recordOf } from '@/core/helpers/records';

import {
  type Calculation,
  type StoredValue,
  type StoredValues,
  type Summary,
  summarySchema,
} from '../domain/calculation';
import { COMMON_FIELDS } from '../domain/common-fields';
import {
  type Draft,
  draftBodySchema,
  type DraftSummary,
  draftSummarySchema,
} from '../domain/draft';
import type { StoredField } from '../domain/fields';
import type { Fetched, Listed } from '../domain/repository';
import { type Rows, type Tool, toolWithId } from '../domain/tool';

export type Cell = string | number | null;
export type TableRow = Readonly<Record<string, Cell>>;
/** A record's rows, by the name of their table. */
export type ChildRows = Readonly<Record<string, readonly TableRow[]>>;

const jsonObject = z.record(z.string(), z.unknown());
const storedValue = z.nullish(z.union([z.number(), z.string(), z.boolean()]));

function parseJson(cell: Cell | undefined): Record<string, unknown> {
  return jsonObject.parse(JSON.parse(String(cell)));
}

function orDamaged<Value>(read: () => Value): Result<Value, Fault> {
  return fromThrowable(read, faultFrom('recordDamaged'))();
}

/** A field that was added since the record was written reads as blank. */
function parseValues(
  { fields }: Tool,
  find: (field: StoredField, name: string) => unknown
): StoredValues {
  return mapValues(fields, (field, name) => {
    const value = storedValue.parse(find(field, name)) ?? null;
    if (field.kind === 'choice' && value !== null) {
      return z.enum(field.options).parse(value);
    }
    return value;
  });
}

function parseRows(
  { rowTables }: Tool,
  find: (table: string, kind: string) => unknown
): Rows {
  return mapValues(rowTables, ({ table, schema }, kind) =>
    z.array(schema).parse(find(table, kind) ?? [])
  );
}

export function childTablesOf(tools: readonly Tool[]): string[] {
  return tools.flatMap(({ rowTables }) =>
    Object.values(rowTables).map(({ table }) => table)
  );
}

/** The columns that hold a field of one tool's own. */
export const ownColumnsOf = memoizeOne((tools: readonly Tool[]): string[] =>
  tools.flatMap(({ fields }) =>
    Object.entries(fields)
      .filter(([name, { storedAt }]) => name === storedAt)
      .flatMap(([name]) => (name in COMMON_FIELDS ? [] : name))
  )
);

export function calculationRow(
  { fields }: Tool,
  { inputs, rows: _rows, result, ...heading }: Calculation
): TableRow {
  const columns: Record<string, Cell> = {};
  const json: Record<string, Record<string, StoredValue>> = {};
  for (const [name, { storedAt }] of Object.entries(fields)) {
    const [column = storedAt, key] = storedAt.split('.');
    const value = inputs[name] ?? null;
    if (key === undefined) columns[column] = String(value ?? '');
    else (json[column] ??= {})[key] = value;
  }
  return {
    ...heading,
    ...columns,
    ...mapValues({ ...json, result }, (value) => JSON.stringify(value)),
  };
}

/**
 * Each table's rows that are not `stored` already. A row's `order` is its place
 * in its list, unless it carries its own.
 */
export function childRows(
  { rowTables }: Tool,
  { rows }: Calculation,
  stored: Rows = {}
): { table: string; rows: TableRow[]; replaces: boolean }[] {
  return Object.entries(rowTables).flatMap(([kind, { table }]) => {
    const [list = [], old] = [rows[kind], stored[kind]];
    const grown = old && sharedLength(old, list) === old.length;
    const from = grown ? old.length : 0;
    const fresh = list
      .slice(from)
      .map((row, index) => ({ order: from + index, ...row }));
    return grown && fresh.length === 0
      ? []
      : { table, rows: fresh, replaces: !grown };
  });
}

function parseSummary(tools: readonly Tool[], row: TableRow): Summary {
  const inputs = recordOf(ownColumnsOf(tools), (column) => row[column] ?? '');
  return summarySchema.parse({ ...row, inputs, result: parseJson(row.result) });
}

export function readCalculation(
  tools: readonly Tool[],
  row: TableRow,
  children: ChildRows
): Result<Calculation, Fault> {
  return orDamaged(() => {
    const { id, createdAt, updatedAt, result } = parseSummary(tools, row);
    const tool = toolWithId(tools, row.tool);
    const json: Record<string, Record<string, unknown>> = {};
    const inputs = parseValues(tool, ({ storedAt }) => {
      const [column = storedAt, key] = storedAt.split('.');
      if (key === undefined) return row[column];
      return (json[column] ??= parseJson(row[column]))[key];
    });
    const rows = parseRows(tool, (table) => children[table]);
    return { id, tool: tool.id, createdAt, updatedAt, result, inputs, rows };
  });
}

export function draftRow(draft: Draft): TableRow {
  return { ...draft, body: JSON.stringify(draft.body) };
}

export function readDraft(
  tools: readonly Tool[],
  row: TableRow
): Result<Draft, Fault> {
  return orDamaged(() => {
    const tool = toolWithId(tools, row.tool);
    const body = parseJson(row.body);
    const values = jsonObject.parse(body.values);
    const rows = jsonObject.parse(body.rows);
    return {
      ...draftSummarySchema.parse(row),
      body: {
        ...draftBodySchema.parse(body),
        values: parseValues(tool, (_field, name) => values[name]),
        rows: parseRows(tool, (_table, kind) => rows[kind]),
      },
    };
  });
}

export function listedCalculation(
  tools: readonly Tool[],
  row: TableRow
): Listed<Summary> {
  const summary = orDamaged(() => parseSummary(tools, row)).unwrapOr(null);
  return { id: String(row.id), summary };
}

export function fetchedCalculation(
  tools: readonly Tool[],
  row: TableRow,
  children: ChildRows
): Fetched {
  return {
    ...listedCalculation(tools, row),
    read: () => readCalculation(tools, row, children),
  };
}

export function listedDraft(row: TableRow): Listed<DraftSummary> {
  const summary = draftSummarySchema.safeParse(row).data ?? null;
  return { id: String(row.id), summary };
}
