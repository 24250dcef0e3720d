import { fromThrowable, type Result } from 'neverthrow';
import * as z from 'zod/mini';

import { type Fault, faultFrom } from '@/core/faults';
import { recordOf } from '@/core/helpers/records';

import {
  type Calculation,
  calculationSchema,
  type Inputs,
  type Summary,
  summarySchema,
} from '../domain/calculation';
import {
  type Draft,
  draftSchema,
  type DraftSummary,
  draftSummarySchema,
} from '../domain/draft';
import type { Listed } from '../domain/repository';
import { ROW_KINDS, type RowKind } from '../domain/rows';

export type Cell = string | number | null;
export type TableRow = Readonly<Record<string, Cell>>;
export type ChildRows = Readonly<Record<RowKind, readonly TableRow[]>>;

export const CHILD_TABLES = {
  segment: 'Segment',
  ticket: 'Ticket',
  deduction: 'Deduction',
  check: 'RunningCheck',
} as const satisfies Record<RowKind, string>;

type StoredNames = Readonly<Record<string, keyof Inputs>>;

const RUN = {
  startStaFt: 'start',
  widthFt: 'width',
  depthIn: 'depth',
} as const;

/** For each JSON column, the input that each of its keys holds. */
const JSON_COLUMNS = {
  materialParams: {
    asphaltMethod: 'method',
    spreadRateLbSy: 'rate',
    gmm: 'gmm',
    densityPct: 'density',
    limerockMddPcf: 'mdd',
    compactionPct: 'compaction',
    moisturePct: 'moisture',
  },
  yieldInput: {
    ...RUN,
    endStaFt: 'end',
    sectionType: 'section',
    quantityMode: 'mode',
    totalQty: 'total',
    finished: 'finished',
    finishOpen: 'finishOpen',
    finishStaFt: 'finish-station',
    finishSegmentId: 'finish-segment',
    onTheWayQty: 'finish-onTheWay',
    grossWhenAsked: 'grossWhenAsked',
    loadSize: 'finish-loadSize',
  },
  distanceInput: {
    ...RUN,
    availableAs: 'availableAs',
    availableQty: 'available',
    loadCount: 'loadCount',
    loadSize: 'loadSize',
    direction: 'direction',
    targetStaFt: 'target',
  },
  turnoutInput: {
    geometry: 'geometry',
    throatWidthFt: 'width',
    lengthFt: 'length',
    radiusFt: 'radius',
    flareOffsetFt: 'flareOffset',
    flareLengthFt: 'flareLength',
    depthIn: 'depth',
  },
} as const satisfies Record<string, StoredNames>;

const jsonObject = z.record(z.string(), z.unknown());

function parseJson(cell: Cell | undefined): Record<string, unknown> {
  return jsonObject.parse(JSON.parse(String(cell)));
}

function orDamaged<Value>(read: () => Value): Result<Value, Fault> {
  return fromThrowable(read, faultFrom('recordDamaged'))();
}

export function calculationRow(calculation: Calculation): TableRow {
  const { id, tool, createdAt, updatedAt, inputs, result } = calculation;
  const { title, material, notes } = inputs;
  const json = (names: StoredNames): string =>
    JSON.stringify(
      Object.fromEntries(
        Object.entries(names).map(([key, input]) => [key, inputs[input]])
      )
    );
  return {
    ...{ id, tool, title, material, createdAt, updatedAt, notes },
    materialParams: json(JSON_COLUMNS.materialParams),
    [`${tool}Input`]: json(JSON_COLUMNS[`${tool}Input`]),
    result: JSON.stringify(result),
  };
}

/** A segment's `order` is its place in the list. Other rows carry their own. */
export function childRows({ rows }: Calculation): ChildRows {
  return recordOf(ROW_KINDS, (kind) =>
    rows[kind].map((row, order) => ({ order, ...row }))
  );
}

function parseSummary(row: TableRow): Summary {
  return summarySchema.parse({ ...row, result: parseJson(row.result) });
}

export function readCalculation(
  row: TableRow,
  rows: ChildRows
): Result<Calculation, Fault> {
  return orDamaged(() => {
    const summary = parseSummary(row);
    const columns = ['materialParams', `${summary.tool}Input`] as const;
    const stored = columns.flatMap((column) => {
      const json = parseJson(row[column]);
      return Object.entries(JSON_COLUMNS[column]).map(([key, input]) => [
        input,
        json[key],
      ]);
    });
    const inputs = { ...row, ...Object.fromEntries(stored) };
    return calculationSchema.parse({ ...summary, inputs, rows });
  });
}

export function draftRow(draft: Draft): TableRow {
  return { ...draft, body: JSON.stringify(draft.body) };
}

export function readDraft(row: TableRow): Result<Draft, Fault> {
  return orDamaged(() =>
    draftSchema.parse({ ...row, body: parseJson(row.body) })
  );
}

export function listedCalculation(row: TableRow): Listed<Summary> {
  const summary = orDamaged(() => parseSummary(row)).unwrapOr(null);
  return { id: String(row.id), summary };
}

export function listedDraft(row: TableRow): Listed<DraftSummary> {
  const summary = draftSummarySchema.safeParse(row).data ?? null;
  return { id: String(row.id), summary };
}
