import { dateAndTimeOf } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';
import { formatStation, parseStation } from '@/roadway/stations';

import { filingOf, titleOf } from '../calculation';
import { fieldNamed, labelOf, unitLabelOf } from '../fields';
import { readsDifferently, typicalOutcomeOf } from '../material/density';
import { constantsOf } from '../material/working';
import {
  type Headline,
  type Issue,
  type Line,
  type Outcome,
  problemsOf,
} from '../outcome';
import type { Inputs, Tool } from '../tool';
import {
  type Block,
  figureBlocks,
  lines,
  paragraphs,
  tableBlock,
} from './blocks';
import { fileNameOf } from './file-name';

/** A whole report, ready to be written as text or as HTML. */
export interface Report {
  readonly title: string;
  /** Heads each later page. */
  readonly shortTitle: string;
  readonly fileName: string;
  /** What it is filed under, and its author. */
  readonly subject: readonly string[];
  /** What made it, and when. */
  readonly origin: readonly string[];
  readonly headline: readonly string[];
  readonly blocks: readonly Block[];
}

interface Subject {
  readonly tool: Tool;
  readonly inputs: Inputs;
  readonly outcome: Outcome;
  /** A row that was typed but could not be added. */
  readonly unadded: Issue | null;
  /** What other records add, to follow the results. */
  readonly added: readonly Block[];
  readonly createdAt: string;
  readonly savedAt: string | null;
  readonly unsaved: boolean;
  readonly now: string;
}

const { report, common } = words;

/** The inputs that counted, as typed: the choices, then the rest. */
function inputLines({ tool, inputs, outcome }: Subject): Line[] {
  const { values, stationStyle } = inputs;
  const choices: Line[] = [];
  const typed: Line[] = [];
  for (const name of outcome.fields) {
    const field = fieldNamed(tool.fields, name);
    const label = labelOf(field);
    const keys = String(values[name]).trim();
    if (keys === '' && outcome.skipped?.includes(name)) continue;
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

function sentencesOf({
  lead,
  figure,
  rest,
  caption,
  detail,
}: Headline): string[] {
  return present([present([lead, figure, rest]).join(' '), caption, detail]);
}

function headlineOf(
  { tool, inputs, outcome: { headline, mistake } }: Subject,
  problems: readonly Issue[]
): string[] {
  if (problems.some(({ kind }) => kind === 'invalid')) {
    return [words.editor.checkInputs];
  }
  if (headline === null) return [words.editor.nothingYet];
  const typical = typicalOutcomeOf(tool, inputs)?.headline;
  return present([
    ...sentencesOf(headline),
    headline.caveat,
    typical &&
      readsDifferently(headline, typical) &&
      words.notes.noDensityChosen(dotted(sentencesOf(typical))),
    mistake?.text,
  ]);
}

/** Line by line, so that a page can end within them. */
function notesOf(notes: string): string[] {
  return notes.trim() ? notes.trim().split('\n') : [];
}

export function buildReport(subject: Subject): Report {
  const { inputs, outcome, createdAt, savedAt, now } = subject;
  const { values } = inputs;
  const tool = subject.tool.id;
  const method = methodOf(values);
  const title = titleOf(subject.tool, values, createdAt);
  const problems = problemsOf(outcome);
  const material = words.choices.material[values.material];

  const results = figureBlocks(outcome.groups);
  const tables = outcome.tables();
  const filing = filingOf(subject.tool, values, createdAt);

  const blocks: Block[] = [
    lines(
      report.problems,
      present([...problems, subject.unadded]).map(({ label, message }) => ({
        label,
        text: message,
      }))
    ),
    paragraphs(
      words.notes.title,
      outcome.notes.map(({ text }) => text)
    ),
    ...results.slice(0, 1),
    ...subject.added,
    ...tables.filter(({ leading }) => leading).map(tableBlock),
    ...results.slice(1),
    paragraphs(report.userNotes, notesOf(values.notes)),
    lines(report.inputs, inputLines(subject)),
    ...tables.filter(({ leading }) => !leading).map(tableBlock),
    // With the method after it, it can never have a page to itself.
    paragraphs(words.disclaimer.title, [words.disclaimer.full]),
    lines(
      report.method,
      [words.topics[method], words.topics[tool]].map((topic) => ({
        label: topic.title,
        text: topic.line,
      }))
    ),
    {
      kind: 'steps',
      title: report.working,
      items: outcome.working(),
      footnote: constantsOf(method),
    },
  ];

  return {
    title,
    shortTitle: dotted([title, filing.name, filing.lines.at(-1)]),
    fileName: fileNameOf(dotted([filing.name, title]), filing.date, 'pdf'),
    subject: filing.lines,
    origin: present([
      dotted([common.tools[tool], material, report.maker]),
      common.named(report.created, dateAndTimeOf(createdAt)),
      savedAt && common.named(report.saved, dateAndTimeOf(savedAt)),
      common.named(report.made, dateAndTimeOf(now)),
      savedAt && subject.unsaved && report.unsaved,
    ]),
    headline: present([
      ...headlineOf(subject, problems),
      outcome.unfinished,
      words.disclaimer.short,
    ]),
    blocks: blocks.filter(({ items }) => items.length > 0),
  };
}

/** The report with its author's name, where one is given. */
export function signedBy(name: string, unsigned: Report): Report {
  const line = name.trim() && common.named(report.preparedBy, name.trim());
  return { ...unsigned, subject: present([...unsigned.subject, line]) };
}
