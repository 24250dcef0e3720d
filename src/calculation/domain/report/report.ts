import memoizeOne from 'memoize-one';

import { dateAndTimeOf, dateOf, noonOn } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';
import { formatStation, parseStation } from '@/roadway/stations';

import { filingOf, titleOf } from '../calculation';
import { fieldNamed, labelOf, unitLabelOf } from '../fields';
import { readsDifferently, typicalOutcomeOf } from '../material/density';
import { constantsOf } from '../material/working';
import {
  type Issue,
  type Line,
  type Outcome,
  problemsOf,
  type Table,
} from '../outcome';
import { type Inputs, isLarge, type Tool } from '../tool';
import {
  type Additions,
  type Block,
  figureBlocks,
  lines,
  paragraphs,
  tableBlock,
} from './blocks';
import { fileNameOf } from './file-name';

/** A whole report, ready to be written as text or as HTML. */
export interface Report {
  /** Its first line, which also heads each later page. */
  readonly title: string;
  readonly fileName: string;
  /** Its own title, where the first line is what it is filed under, and its author. */
  readonly subject: readonly string[];
  /** What made it, and when. */
  readonly origin: readonly string[];
  readonly headline: readonly string[];
  /** The notes and results, which a long report shows while it works out the rest. */
  readonly opening: readonly Block[];
  readonly blocks: () => readonly Block[];
  readonly long: boolean;
}

interface Subject {
  readonly tool: Tool;
  readonly inputs: Inputs;
  readonly outcome: Outcome;
  /** A row that was typed but could not be added. */
  readonly unadded: Issue | null;
  readonly added: Additions;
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
    const label = outcome.reportedAs?.[name] ?? labelOf(field);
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

function sentencesOf({ headline, summary, unfinished }: Outcome): string[] {
  const line = summary?.();
  if (line) return [line];
  if (headline === null) return [words.editor.nothingYet];
  const { lead, figure, rest, caption, detail } = headline;
  return present([
    present([lead, figure, rest]).join(' '),
    caption,
    detail,
    unfinished,
  ]);
}

/** The message that its reader wants, short enough for a text's preview, and then any caveat. */
function headlineOf(
  { tool, inputs, outcome, added }: Subject,
  problems: readonly Issue[]
): string[] {
  const { short } = words.disclaimer;
  if (problems.some(({ kind }) => kind === 'invalid'))
    return [words.editor.checkInputs, short];
  const { headline, mistake } = outcome;
  const typical = typicalOutcomeOf(tool, inputs);
  return present([
    ...sentencesOf(outcome),
    ...added.lines,
    short,
    headline?.caveat,
    headline &&
      typical?.headline &&
      readsDifferently(headline, typical.headline) &&
      words.notes.noDensityChosen(
        dotted(sentencesOf({ ...typical, unfinished: undefined }))
      ),
    mistake?.text,
  ]);
}

/** Line by line, so that a page can end within them. */
function notesOf(notes: string): string[] {
  return notes.trim() ? notes.trim().split('\n') : [];
}

function filled(blocks: readonly Block[]): Block[] {
  return blocks.filter(({ items }) => items.length > 0);
}

export function buildReport(subject: Subject): Report {
  const { inputs, outcome, createdAt, savedAt, now } = subject;
  const { values } = inputs;
  const tool = subject.tool.id;
  const method = methodOf(values);
  const title = titleOf(subject.tool, values, createdAt);
  const problems = problemsOf(outcome);
  const material = words.choices.material[values.material];

  const results = figureBlocks(outcome.groups.filter((one) => !one.repeats));
  const typed = values.title.trim();
  const filing = filingOf(subject.tool, values, createdAt);

  const opening = filled([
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
    ...subject.added.blocks,
  ]);
  const rest = (tables: readonly Table[]): Block[] => [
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
    title:
      filing.name || (subject.tool.filingOf && typed)
        ? dotted([filing.name || title, dateOf(noonOn(filing.date))])
        : title,
    fileName: fileNameOf(dotted([filing.name, title]), filing.date, 'pdf'),
    subject: present([filing.name && typed]),
    origin: present([
      dotted([common.tools[tool], material, report.maker]),
      common.named(report.created, dateAndTimeOf(createdAt)),
      savedAt && common.named(report.saved, dateAndTimeOf(savedAt)),
      common.named(report.made, dateAndTimeOf(now)),
      savedAt && subject.unsaved && report.unsaved,
    ]),
    headline: headlineOf(subject, problems),
    opening,
    blocks: memoizeOne(() => [...opening, ...filled(rest(outcome.tables()))]),
    long: isLarge(inputs.rows),
  };
}

/** The report with its author's name, where one is given. */
export function signedBy(name: string, unsigned: Report): Report {
  const line = name.trim() && common.named(report.preparedBy, name.trim());
  return { ...unsigned, subject: present([...unsigned.subject, line]) };
}
