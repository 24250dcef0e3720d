import { dateAndTimeOf, sortableDateOf } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';
import { formatStation, parseStation } from '@/roadway/stations';

import { titleOf } from '../calculation';
import { fieldNamed, labelOf, unitLabelOf } from '../fields';
import { readingLines } from '../material/density';
import { constantsOf } from '../material/working';
import {
  type Issue,
  type Line,
  type Outcome,
  problemsOf,
  type Step,
  type Table,
} from '../outcome';
import type { Inputs, Tool } from '../tool';

export type Block = { readonly title: string; readonly footnote?: string } & (
  | { readonly kind: 'lines'; readonly items: readonly Line[] }
  | { readonly kind: 'steps'; readonly items: readonly Step[] }
  | { readonly kind: 'paragraphs'; readonly items: readonly string[] }
  | {
      readonly kind: 'table';
      readonly columns: readonly string[];
      readonly items: Table['rows'];
    }
);

/** A whole report, ready to be written as text or as HTML. */
export interface Report {
  readonly title: string;
  readonly fileName: string;
  readonly byline: readonly string[];
  readonly headline: readonly string[];
  readonly blocks: readonly Block[];
}

interface Subject {
  readonly tool: Tool;
  readonly inputs: Inputs;
  readonly outcome: Outcome;
  /** A row that was typed but could not be added. */
  readonly unadded: Issue | null;
  readonly createdAt: string;
  readonly savedAt: string | null;
  readonly unsaved: boolean;
  readonly now: string;
}

const { report, common } = words;
const MOST_NAME_CHARACTERS = 50;

/** Letters and digits of the title, so no file system or link can object. */
function fileNameOf(title: string, date: string): string {
  const plain = title.replace(/[^\p{L}\p{N}+]+/gu, ' ').trim();
  const name = [...plain].slice(0, MOST_NAME_CHARACTERS).join('').trim();
  return `${name || report.title} ${sortableDateOf(date)}.pdf`;
}

/** The inputs that counted, as typed: the choices, then the rest. */
function inputLines({ tool, inputs, outcome }: Subject): Line[] {
  const { values, stationStyle } = inputs;
  const choices: Line[] = [];
  const typed: Line[] = [];
  for (const name of outcome.fields) {
    const field = fieldNamed(tool.fields, name);
    const label = labelOf(field);
    const keys = String(values[name]).trim();
    if (field.kind === 'choice') {
      choices.push({ label, text: field.labels[keys] ?? keys });
      continue;
    }
    const text =
      field.kind === 'station'
        ? parseStation(keys, stationStyle).map(formatStation).unwrapOr(keys)
        : present([keys, unitLabelOf(field, values)]).join(' ');
    typed.push({ label, text: keys ? text : report.blank });
  }
  return [...choices, ...typed];
}

/** Leaves out the columns that are blank in every row. */
function tableBlock({ columns, rows, ...rest }: Table): Block {
  const used = (_cell: string, index: number): boolean =>
    rows.some((row) => row[index]);
  const kept = columns.map(used);
  return {
    ...rest,
    kind: 'table',
    columns: columns.filter((_column, index) => kept[index]),
    items: rows.map((row) => row.filter((_cell, index) => kept[index])),
  };
}

function paragraphs(title: string, items: readonly string[]): Block {
  return { kind: 'paragraphs', title, items };
}

function headlineOf(
  { headline, densityReadings, slip }: Outcome,
  problems: readonly Issue[]
): string[] {
  if (problems.some(({ kind }) => kind === 'invalid')) {
    return [words.editor.checkInputs];
  }
  return headline
    ? present([
        `${headline.figure} ${headline.rest}`.trim(),
        headline.caption,
        headline.caveat,
        ...readingLines(densityReadings),
        slip?.text,
      ])
    : [words.editor.nothingYet];
}

export function buildReport(subject: Subject): Report {
  const { inputs, outcome, createdAt, savedAt, now } = subject;
  const { values } = inputs;
  const tool = subject.tool.id;
  const method = methodOf(values);
  const title = titleOf({ ...values, tool, createdAt });
  const problems = problemsOf(outcome);
  const material = words.choices.material[values.material];

  const blocks: Block[] = [
    {
      kind: 'lines',
      title: report.problems,
      items: present([...problems, subject.unadded]).map(
        ({ label, message }) => ({ label, text: message })
      ),
    },
    ...outcome.groups.map((group): Block => ({
      kind: 'lines',
      title: group.title,
      items: group.figures.map(({ label, text, remark }) => ({
        label,
        text: dotted([text, remark]),
      })),
    })),
    {
      kind: 'lines',
      title: report.inputs,
      items: inputLines(subject),
    },
    {
      kind: 'lines',
      title: report.method,
      items: [words.topics[method], words.topics[tool]].map((topic) => ({
        label: topic.title,
        text: topic.line,
      })),
    },
    {
      kind: 'steps',
      title: report.working,
      items: outcome.working(),
      footnote: constantsOf(method),
    },
    ...outcome.tables().map(tableBlock),
    paragraphs(
      words.notes.title,
      outcome.notes.map(({ text }) => text)
    ),
    paragraphs(report.userNotes, present([values.notes.trim()])),
    paragraphs(words.disclaimer.title, [words.disclaimer.full]),
  ];

  return {
    title,
    fileName: fileNameOf(title, createdAt),
    byline: present([
      dotted([common.tools[tool], material, report.maker]),
      common.named(report.created, dateAndTimeOf(createdAt)),
      savedAt && common.named(report.saved, dateAndTimeOf(savedAt)),
      common.named(report.made, dateAndTimeOf(now)),
      savedAt && subject.unsaved && report.unsaved,
    ]),
    headline: headlineOf(outcome, problems),
    blocks: blocks.filter(({ items }) => items.length > 0),
  };
}
