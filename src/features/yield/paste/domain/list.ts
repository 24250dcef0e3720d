import type { QuantityUnit } from '@/roadway/materials';

import type { Figure } from './figures';

export interface Cell extends Figure {
  /** Shared with the same number on every line like this one. */
  readonly group: string;
  /** Null until the user says. */
  readonly role: 'load' | 'deduction' | 'ticket' | 'total' | 'other' | null;
}

export interface Line {
  /** Counted from 1, blank lines included. */
  readonly number: number;
  readonly text: string;
  readonly cells: readonly Cell[];
  /** Its mix, status and the like. */
  readonly kinds: readonly { name: string; value: string }[];
  /** None of its numbers could be a load, a ticket's or a total. */
  readonly talk?: boolean;
  /** Set on a row of a table, whose first cell is then its quantity. */
  readonly row?: { ticketNo: string; note: string; fields: readonly string[] };
}

export interface Question {
  readonly id: string;
  readonly text: string;
  readonly options: Readonly<Record<string, string>>;
  readonly several?: true;
  readonly about?: readonly Line[];
  readonly answer?: string;
}

/** A ticket of the calculation or, with a negative quantity, a deduction. */
export type Known = { id: string; ticketNo: string; quantity: number };

export interface Context {
  readonly unit: QuantityUnit;
  readonly known: readonly Known[];
  /** The user's choices, by the id of a question, a kind or a cell. */
  readonly answers: Readonly<Record<string, string>>;
  /** Offers a choice and gives its answer. With no `usual` one, Add waits. */
  readonly ask: (question: Question, usual?: string) => string | undefined;
}

export function cellId({ number }: Line, { group, at }: Cell): string {
  return `${group}@${number}.${at}`;
}

export function counts(cell: Cell | undefined): boolean {
  return cell?.role === 'load' || cell?.role === 'deduction';
}
