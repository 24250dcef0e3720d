import type { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';

import type { Figure } from './figures';
import type { ListUnit } from './vocabulary';

export const SIGN = { load: 1, deduction: -1, off: 0 } as const;

/** What a number counts as. */
export interface Mark {
  readonly role: keyof typeof SIGN;
  /** Which cell of its line says how many such loads there were. */
  readonly times?: number;
  /** The user's word on one that the list or the calculation already has. */
  readonly anyway?: boolean;
  /** It is another load than the calculation's of the same number. */
  readonly another?: boolean;
}

/** A ticket of the calculation or, with a negative quantity, a deduction. */
export interface Known {
  readonly id: string;
  readonly ticketNo: string;
  readonly quantity: number;
  /** What removing it would take off the net. */
  readonly net: number;
  /** Its number is the plant's own, where a typed one may only have followed the last. */
  readonly pasted?: boolean;
}

/** Why a figure is not added unless the user says so. */
export interface Repeat {
  readonly why: 'already' | 'changed' | 'alike' | 'twice';
  readonly row?: Known;
}

/** A number that a tap turns on or off. */
export interface Cell extends Figure, Mark {
  readonly id: string;
  readonly ticketNo: string;
  /** The heading of a column that takes something off the load. */
  readonly name?: string;
  /** Why it starts unticked. */
  readonly doubt?: keyof typeof words.paste.doubts;
  readonly repeat?: Repeat;
  /** Add adds it, or puts it in place of its repeat. */
  readonly ticked?: boolean;
}

export interface Line {
  /** Counted from 1, blank lines included. */
  readonly number: number;
  readonly text: string;
  readonly cells: readonly Cell[];
  /** Its words without its numbers. Lines with the same words are alike. */
  readonly wording: string;
  /** An `odd` line is shown before anything is added. A `passed` one has no load. */
  readonly form: 'row' | 'plain' | 'odd' | 'passed';
  /** A row's mix, status and the like. */
  readonly kind?: string;
  readonly note?: string;
  readonly hour?: number;
  readonly truck?: string;
  /** Its number in a numbered list. */
  readonly nth?: string;
  /** The printed ticket that it stands in, where its words may void that. */
  readonly voids?: string;
  /** It, or its heading, calls its number a ticket's. */
  readonly ticketed: boolean;
  /** Its kind is not one of those ticked. */
  readonly excluded?: boolean;
}

/** A load or, with a negative quantity, a deduction that the list holds. */
export type Entry = Readonly<{ line: Line; cell: Cell; quantity: number }>;

export interface Answers {
  /** The position of the column of loads. */
  readonly quantity?: number;
  readonly units?: Readonly<Record<string, ListUnit | 'comma'>>;
  readonly kinds?: readonly string[];
  readonly kindsDone?: boolean;
  /** The lines in doubt have been looked at. */
  readonly seen?: boolean;
  /** The rows that the list leaves out are to go from the calculation too. */
  readonly drop?: boolean;
  /** By the id of a cell. */
  readonly marks?: Readonly<Record<string, Mark>>;
  readonly tapped?: string;
}

export interface Option {
  readonly id: string;
  readonly label: string;
  readonly on?: boolean;
  readonly sets: Answers;
}

/** A question that Add waits for. */
export interface Choice {
  readonly id: 'quantity' | 'unit' | 'kind';
  readonly text: string;
  readonly options: readonly Option[];
  /** Ends a choice where several options can be ticked. */
  readonly done?: Option;
}

export interface Context {
  readonly unit: QuantityUnit;
  readonly answers: Answers;
  readonly pavingDate: string;
  readonly course: string;
  /** Each ticket of the job's other records, by its `keyBetweenDays`. */
  readonly otherDays: ReadonlySet<string>;
  /** The ticket numbers and kinds of row that earlier lists left out. */
  readonly leftOut: ReadonlySet<string>;
}

export function cellsOf(lines: readonly Line[]): Cell[] {
  return lines.flatMap(({ cells }) => cells);
}

export function withCells(
  lines: readonly Line[],
  change: (cell: Cell, line: Line) => Partial<Cell> | undefined
): Line[] {
  return lines.map((line) => ({
    ...line,
    cells: line.cells.map((cell) => ({ ...cell, ...change(cell, line) })),
  }));
}
