import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { rowsOf, tablesOf } from '../figure-tables';
import type { FigureGroup, Line, Step, Table } from '../outcome';

export type Cells = readonly string[];

/** A titled part of a report. */
export type Block = {
  readonly title: string;
  readonly footnote?: string;
  /** Takes its place in plain text, where columns do not line up. */
  readonly asText?: readonly Block[];
} & (
  | { readonly kind: 'lines'; readonly items: readonly Line[] }
  | { readonly kind: 'steps'; readonly items: readonly Step[] }
  | { readonly kind: 'paragraphs'; readonly items: readonly string[] }
  | {
      readonly kind: 'table';
      readonly columns: Cells;
      readonly items: readonly Cells[];
    }
);

/** What other records add to a report: lines for its opening, and parts to follow its results. */
export interface Additions {
  readonly lines: readonly string[];
  readonly blocks: readonly Block[];
}

export const NO_ADDITIONS: Additions = { lines: [], blocks: [] };

export function lines(title: string, items: readonly Line[]): Block {
  return { kind: 'lines', title, items };
}

export function paragraphs(title: string, items: readonly string[]): Block {
  return { kind: 'paragraphs', title, items };
}

function groupBlock({ title, figures, footnote }: FigureGroup): Block {
  const items = figures.map(({ label, text, remark }) => ({
    label,
    text: dotted([text, remark]),
  }));
  return { ...lines(title, items), footnote };
}

/** A row for each group. A figure that only one of them has goes underneath. */
function groupsTable(groups: readonly FigureGroup[]): Block {
  const [first] = groups;
  const remark = first?.figures.find((figure) => figure.remark)?.remark;
  const labelled = rowsOf(groups);
  const shared = labelled.filter(({ cells }) => present(cells).length > 1);
  const lone = labelled
    .filter((one) => !shared.includes(one))
    .flatMap(({ cells }) => present(cells))
    .map(({ label, text }) => words.common.named(label, `${text}.`));
  return {
    kind: 'table',
    title: first?.column?.table ?? '',
    columns: ['', ...shared.map(({ label }) => label)],
    items: groups.map(({ title }, index) => [
      title,
      ...shared.map(({ cells }) => cells[index]?.text ?? ''),
    ]),
    footnote: present([
      first && remark && words.common.named(first.title, remark),
      ...lone,
      ...new Set(groups.map(({ footnote }) => footnote)),
    ]).join(' '),
  };
}

/** Like groups as one table, or a lone one as its lines. */
export function groupsBlock(groups: readonly FigureGroup[]): Block {
  const [first, ...others] = groups;
  return first && others.length === 0 ? groupBlock(first) : groupsTable(groups);
}

/** The results, with like groups in one table, as they are on the screen. */
export function figureBlocks(groups: readonly FigureGroup[]): Block[] {
  return tablesOf(groups).flatMap((table) =>
    table.length > 1
      ? [{ ...groupsTable(table), asText: table.map(groupBlock) }]
      : table.map(groupBlock)
  );
}

/** Leaves out the columns that are blank in every row. */
export function tableBlock({
  title,
  columns,
  rows,
  sentences,
  footnote,
}: Table): Block {
  const kept = columns.map((_column, index) => rows.some((row) => row[index]));
  return {
    kind: 'table',
    title,
    footnote,
    asText: sentences && [{ ...paragraphs(title, sentences), footnote }],
    columns: columns.filter((_column, index) => kept[index]),
    items: rows.map((row) => row.filter((_cell, index) => kept[index])),
  };
}
