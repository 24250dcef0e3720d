import type { Bar } from '@/calculation/domain/draft';
import type { FieldParser } from '@/calculation/domain/field-parser';
import type { Table } from '@/calculation/domain/outcome';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import type { YieldValues } from '../record/fields';
import type { Stamp } from '../record/log';
import type { BarValues, RowKind, YieldRows } from '../record/rows';

/** Which row the bar opens on: a new one, unless it has an id. */
export interface RowTarget {
  readonly kind: RowKind;
  readonly id?: string | null;
  /** Values that the user has already given, by the tap that opens the bar. */
  readonly given?: Partial<BarValues>;
}

export type BarParser = FieldParser<YieldValues & BarValues>;

export interface RowChange {
  readonly rows: Partial<YieldRows>;
  readonly values?: Partial<YieldValues>;
  /** Takes the place of "added" or "changed". */
  readonly title?: string;
  /** What the change does that the user may not expect. */
  readonly remark?: string;
}

export interface RowAnswer {
  readonly id: string;
  readonly label: string;
  /** With none, the row stays open. A further question may come first. */
  readonly change?: Proposal;
  /** The row to open next. */
  readonly opens?: RowTarget;
}

export interface RowQuestion {
  readonly title: string;
  readonly message: string;
  readonly answers: readonly RowAnswer[];
  /** The last answer, which changes nothing, and the field that it leads back to. */
  readonly cancel: string;
  readonly field?: keyof BarValues;
}

/** A change, or what must be answered before one is made. */
export type Proposal = RowChange | RowQuestion;

/** The same proposal, with each change that it may come to made into another. */
export function mapChanges(
  proposal: Proposal,
  map: (change: RowChange) => Proposal
): Proposal {
  if (!('answers' in proposal)) return map(proposal);
  const answers = proposal.answers.map((answer) => ({
    ...answer,
    change: answer.change && mapChanges(answer.change, map),
  }));
  return { ...proposal, answers };
}

/** A row in a list on screen. */
export interface RowText {
  readonly id: string;
  readonly mark: number | 'minus' | 'area' | 'check' | 'move' | 'finish';
  readonly tint?: 'blue' | 'grey';
  readonly title: string;
  readonly detail?: string;
  readonly warning?: string | null;
  readonly error?: string | null;
  /** Stands at the title's right. */
  readonly aside?: string;
}

/** Something about the open row. A new one has no id. */
export type OfBar<Value> = (
  analysis: Analysis,
  rowId: string | null,
  values: BarValues
) => Value;

/** All that is particular to one kind of row: its bar, its changes and its words. */
export interface Kind {
  /** Numbers are written as their keys. */
  prefill(
    analysis: Analysis,
    target: RowTarget
  ): Partial<Record<keyof BarValues, string | number | null>>;
  firstField(analysis: Analysis, target: RowTarget): keyof BarValues;
  /** The bar's head. With no title, it has the kind's name. */
  readonly barTitle?: OfBar<string | null | undefined>;
  readonly barDetail?: OfBar<string | null | undefined>;
  /** What one key types again, in a new row. */
  again?(analysis: Analysis): Partial<BarValues>;
  /** Optional fields: Next finishes the row without visiting them. */
  skipped?(
    values: BarValues,
    prefill: Bar['prefill']
  ): readonly (keyof BarValues)[];
  /** What the keys pressed stand for, where that is not just their text. */
  interpret?(
    values: BarValues,
    analysis: Analysis,
    prefill: Bar['prefill']
  ): Partial<BarValues>;
  /** Reads the bar. Null where it makes no row. */
  read(
    parser: BarParser,
    analysis: Analysis,
    rowId: string | null
  ): ((stamp: Stamp) => Proposal) | null;
  /** Set where more than the row itself goes. */
  remove?(analysis: Analysis, rowId: string, stamp: Stamp): RowChange;
  /** Whether the next thing to enter, after a new row of this kind, is a ticket. */
  leadsToTicket?(values: BarValues): boolean;
  /** A new one shows plainly enough that it needs no announcement. */
  readonly quiet?: true;

  /** Where each row stands in the log. A kind with none is no part of it. */
  places?(analysis: Analysis): readonly number[];
  listText(analysis: Analysis, index: number): RowText | undefined;
  table?(analysis: Analysis): Table;
}

export function numberedTable(
  kind: keyof typeof words.rows.heading,
  columns: readonly string[],
  rows: readonly (readonly string[])[],
  said = rows
): Table {
  return {
    title: words.rows.heading[kind],
    columns: [words.report.number, ...columns],
    rows: rows.map((cells, index) => [String(index + 1), ...cells]),
    sentences: said.map(
      (cells, index) =>
        `${index + 1}. ${dotted(cells.flatMap((cell) => cell.split('\n')))}`
    ),
  };
}
