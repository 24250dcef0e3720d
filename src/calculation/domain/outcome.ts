import type { words } from '@/core/words';
import type { Lift } from '@/roadway/materials';

import type { FormValues, Rows } from './tool';

export type Topic = keyof typeof words.topics;

/** Something about an input: it is missing, wrong, or worth a second look. */
export interface Issue {
  readonly kind: 'needed' | 'invalid' | 'warning';
  readonly label: string;
  readonly message: string;
  /** The field holds text, so it is not missing even while it is needed. */
  readonly filled?: boolean;
  /** Where a tap on it leads. A row with no id is a new one. */
  readonly field?: string;
  readonly row?: { readonly kind: string; readonly id: string | null };
}

/** What reading some fields found. */
export interface Validation {
  /** The fields that count, in the order that Next visits them. */
  readonly fields: readonly string[];
  /** Optional ones among them, which Next passes over. */
  readonly skipped?: readonly string[];
  /** For some of them, a value that one key types again. */
  readonly again?: Readonly<Partial<Record<string, string>>>;
  /** Those of a side question. A problem with one holds up only its answer. */
  readonly aside?: readonly string[];
  readonly issues: readonly Issue[];
}

export interface Figure {
  /** Its `testID` is `result-` and this. */
  readonly key: string;
  readonly label: string;
  /** The rounded value with its unit, or a dash. */
  readonly text: string;
  readonly remark?: string;
  /** A second key, for the one of several like figures that is the answer. */
  readonly leadsAs?: string;
}

export interface FigureGroup {
  /** Its figures are another group's, so a report leaves it out. */
  readonly repeats?: boolean;
  readonly key: string;
  readonly title: string;
  readonly figures: readonly Figure[];
  /** On screen, groups that name the same table are its columns. */
  readonly column?: { readonly table: string; readonly heading: string };
  readonly footnote?: string;
}

/** A group whose key starts each figure's, so that like figures stay apart. */
export function groupOf(
  key: string,
  title: string,
  figures: readonly Figure[]
): FigureGroup {
  return {
    key,
    title,
    figures: figures.map((one) => ({ ...one, key: `${key}-${one.key}` })),
  };
}

export interface Headline {
  /** As a {@link Figure}'s, where the strip alone may show the figure. */
  readonly key?: string;
  /** Reads on into the figure. */
  readonly lead?: string;
  readonly figure: string;
  /** Reads on from the figure. */
  readonly rest: string;
  readonly caption?: string;
  /** A second line, like the caption. */
  readonly detail?: string;
  /** What the figure leaves out. There is no room for it while typing. */
  readonly caveat?: string;
  /** The gist, where that is more than the figure and its lead. */
  readonly reading?: Reading;
  /** Placed ÷ theoretical, for the small bar. */
  readonly ratio?: number;
}

/** A result in a few words, short enough to stand beside another. */
export interface Reading {
  readonly lead?: string;
  readonly figure: string;
  readonly detail?: string;
}

/** Readings of the result that only the user can choose between. */
export interface OpenChoice {
  readonly question: string;
  /** The field whose typing may yet settle it. */
  readonly field: string;
  readonly options: readonly {
    readonly id: string;
    readonly heading: string;
    readonly reading: Reading;
    readonly change: () => {
      readonly values?: Partial<FormValues>;
      readonly rows?: Partial<Rows>;
    };
  }[];
}

/** A wrong unit that would explain a result that is far off, and its mend. */
export interface UnitMistake {
  readonly text: string;
  /** The mend's button, and what is said once it is made. */
  readonly label: string;
  readonly done: string;
  readonly values: Partial<FormValues>;
  readonly rows?: Rows;
}

/** A place on the road, and the layer that was going down there. */
export interface PavingPoint extends Lift {
  readonly stationFt: number;
  readonly direction: 'up' | 'down';
  readonly widthFt: number;
  readonly label: string;
  /** Where the plan ahead first has another width, depth, rate or lane. */
  readonly changeFt?: number;
  /** How many percent over theory the work in progress is, if it is over. */
  readonly overPct?: number;
}

export interface Note {
  readonly key: string;
  readonly kind: 'note' | 'warning';
  readonly text: string;
  /** One tap that acts on the note. */
  readonly offer?: {
    readonly label: string;
    readonly values: Partial<FormValues>;
  };
}

/** A formula, then the same with the user's numbers. */
export interface Term {
  readonly formula: string;
  readonly numbers: string;
}

export interface Step extends Term {
  readonly label: string;
  readonly result: string;
}

export interface Line {
  readonly label: string;
  readonly text: string;
}

export interface Table {
  readonly title: string;
  readonly columns: readonly string[];
  readonly rows: readonly (readonly string[])[];
  readonly footnote?: string;
  /** The rows as a person would write them, for plain text. */
  readonly sentences?: readonly string[];
  /** It stands with the results on a report's first page. */
  readonly leading?: boolean;
}

/**
 * One plain description of a calculation. The results sheet, the text report
 * and the PDF all render it. What only a report or "Show the math" needs is a
 * function, and what only the open sheet needs may be a getter, so that a
 * keystroke pays for neither.
 */
export interface Outcome<Numbers = unknown> extends Validation {
  /** Unrounded, for drawings and tables, which never read the form again. */
  readonly numbers: Numbers;
  readonly headline: Headline | null;
  /** Takes its place, where it gives one, at the top of a report. */
  readonly summary?: () => string | null;
  /** Takes its place, where it gives one, while the entry bar is open. */
  readonly barHeadline?: () => Headline | null;
  /** The answer to a side question, which is asked in the entry bar's place. */
  readonly sideHeadline?: () => Headline | null;
  readonly mistake?: UnitMistake | null;
  readonly choice?: OpenChoice | null;
  /** Says, at the top of a report, that the work is still going on. */
  readonly unfinished?: string;
  /** What a report calls a field, where its own label would mislead. */
  readonly reportedAs?: Readonly<Record<string, string>>;
  readonly groups: readonly FigureGroup[];
  /** The most important first. */
  readonly notes: readonly Note[];
  /** Those of them that the form shows, where the rest are slow to work out. */
  readonly materialNotes?: () => readonly Note[];
  /** The figures that are cached with the record. */
  readonly result: Readonly<Record<string, number | null>>;
  readonly working: () => readonly Step[];
  readonly tables: () => readonly Table[];
  /** Where paving stopped, for another tool to carry on from. */
  readonly stoppedAt?: () => PavingPoint | null;
}

/** The issues that bear on the main result. */
export function mainIssuesOf({ issues, aside }: Validation): Issue[] {
  return issues.filter(({ field = '' }) => !aside?.includes(field));
}

/** What keeps a calculation from being complete, invalid inputs first. */
export function problemsOf(validation: Validation): Issue[] {
  const own = mainIssuesOf(validation);
  return [
    ...own.filter(({ kind }) => kind === 'invalid'),
    ...own.filter(({ kind }) => kind === 'needed'),
  ];
}
