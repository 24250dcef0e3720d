import { dotted } from '@/core/helpers/lists';

import type { FigureGroup, Line, Step, Table } from '../outcome';

export type Cells = readonly string[];

/** A titled part of a report. */
export type Block = { readonly title: string; readonly footnote?: string } & (
  | { readonly kind: 'lines'; readonly items: readonly Line[] }
  | { readonly kind: 'steps'; readonly items: readonly Step[] }
  | { readonly kind: 'paragraphs'; readonly items: readonly string[] }
  | {
      readonly kind: 'table';
      readonly columns: Cells;
      readonly items: readonly Cells[];
    }
);

export function lines(title: string, items: readonly Line[]): Block {
  return { kind: 'lines', title, items };
}

export function paragraphs(title: string, items: readonly string[]): Block {
  return { kind: 'paragraphs', title, items };
}

export function groupBlock({ title, figures }: FigureGroup): Block {
  return lines(
    title,
    figures.map(({ label, text, remark }) => ({
      label,
      text: dotted([text, remark]),
    }))
  );
}

/** Leaves out the columns that are blank in every row. */
export function tableBlock({ title, columns, rows, footnote }: Table): Block {
  const kept = columns.map((_column, index) => rows.some((row) => row[index]));
  return {
    ...{ kind: 'table', title, footnote },
    columns: columns.filter((_column, index) => kept[index]),
    items: rows.map((row) => row.filter((_cell, index) => kept[index])),
  };
}
