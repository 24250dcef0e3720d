import { formValuesOf } from '@/calculation/domain/form-values';
import { NO_ADDITIONS } from '@/calculation/domain/report/blocks';
import { buildReport } from '@/calculation/domain/report/report';
import { toolWithId } from '@/calculation/domain/tool';
import { TOOLS } from '@/wiring/tools';

export const NOW = '2027-01-06T12:00:00.000Z';

/** Keys of a fixture that describe it, and are no part of the form. */
const ABOUT = ['name', 'source', 'expect', 'firstTicketNo', 'howMuchMore'];

/** Every method, with inputs that are not round. */
export const MIXES = [
  { material: 'asphalt', method: 'spreadRate', rate: '167.5' },
  { material: 'asphalt', method: 'thicknessGmm', gmm: '2.456', density: '100' },
  {
    material: 'asphalt',
    method: 'thicknessGmm',
    gmm: '2.456',
    density: '93.4',
  },
  { material: 'concrete' },
  { material: 'limerock', mdd: '116.3', compaction: '98' },
  { material: 'limerock', mdd: '116.3', compaction: '98', moisture: '11.2' },
  { material: 'soil' },
  { material: 'asphalt', rateBasis: 'perInch', rate: '112.5' },
  { material: 'asphalt', rateBasis: 'pcf', rate: '146.3' },
];

const feet = (station) => Number(station.replace('+', ''));
const optional = (text) => (text === undefined ? null : Number(text));

function rowsOf({
  segments = [],
  tickets = [],
  deductions = [],
  checks = [],
  areas = [],
  moves = [],
  finish,
  firstTicketNo = 481001,
}) {
  return {
    segment: segments.map((one, index) => ({
      id: `s${index + 1}`,
      startStaFt: feet(one.start),
      endStaFt: one.end ? feet(one.end) : null,
      direction: one.direction ?? 'up',
      widthFt: Number(one.width),
      endWidthFt: optional(one.endWidth),
      depthIn: optional(one.depth),
      spreadRateLbSy: optional(one.rate),
      label: one.label ?? '',
    })),
    ticket: tickets.map((quantity, index) => ({
      id: `t${index + 1}`,
      order: (index + 1) * 10,
      entered: (index + 1) * 10,
      ticketNo: String(Number(firstTicketNo) + index),
      quantity: Number(quantity),
      note: '',
      source: 'typed',
    })),
    // A linked deduction is entered last here, yet must count with its ticket.
    deduction: deductions.map((one, index) => ({
      id: `d${index + 1}`,
      order: one.afterTicket ? one.afterTicket * 10 + 1 : 100_000 + index,
      reason: one.reason ?? 'returned',
      quantity: Number(one.quantity),
      ticketId: one.ticket ? `t${one.ticket}` : null,
      note: one.note ?? '',
    })),
    area: areas.map((one, index) => ({
      id: `a${index + 1}`,
      order: (one.afterTicket ?? 0) * 10 + 2,
      label: one.label ?? '',
      areaSy: optional(one.sy),
      lengthFt: optional(one.length),
      widthFt: optional(one.width),
      depthIn: optional(one.depth),
      spreadRateLbSy: optional(one.rate),
      segmentId: one.segment ? `s${one.segment}` : null,
    })),
    move: moves.map((one, index) => ({
      id: `m${index + 1}`,
      order: one.afterTicket * 10 + 6 + (index % 4),
      stationFt: feet(one.left),
      standing: one.pastPlan ? 'pastPlan' : 'inPlan',
      followsId: null,
      segmentId: `s${one.segment}`,
      startFt: one.start ? feet(one.start) : null,
      causeId: null,
      skips: null,
    })),
    check: checks.map((one, index) => ({
      id: `c${index + 1}`,
      order: one.afterTicket * 10 + 5,
      entered: one.afterTicket * 10 + 5,
      stationFt: feet(one.station),
      standing: one.pastPlan ? 'pastPlan' : 'inPlan',
      unlaid: optional(one.unlaid),
      runningTotal: optional(one.runningTotal),
      totalBefore: null,
      loggedAt: NOW,
    })),
    // A station, or 'as planned' for a log with no check or move.
    finish: [finish ?? []].flat().map((station) => ({
      id: 'finish',
      stationFt: station === 'as planned' ? null : feet(station),
      standing: 'inPlan',
      followsId: null,
    })),
  };
}

/** A tool and its inputs, for a case in the form of `fixtures/worked.json`. */
export function inputsOf({
  tool: id = 'yield',
  typing = null,
  stationStyle = 'autoPlus',
  ...rest
}) {
  const tool = toolWithId(TOOLS, id);
  const lists = Object.keys(tool.rowTables).map((kind) =>
    kind === 'finish' ? kind : `${kind}s`
  );
  const known = [...Object.keys(tool.fields), ...lists, ...ABOUT];
  const unknown = Object.keys(rest).filter((name) => !known.includes(name));
  if (unknown.length > 0) throw new Error(`${id} has no field ${unknown}`);

  const values = {
    section: rest.segments ? 'segments' : 'constant',
    mode: rest.tickets ? 'tickets' : 'total',
    ...rest,
  };
  return {
    ...{ tool, typing, stationStyle },
    rows: id === 'yield' ? rowsOf(rest) : {},
    values: formValuesOf(tool.fields, values, stationStyle),
  };
}

/** The values that a tool has fields for, from a set made for every tool. */
export function valuesFor(tool, values) {
  const { fields } = toolWithId(TOOLS, tool);
  const own = Object.entries(values).filter(([name]) => name in fields);
  return { ...Object.fromEntries(own), tool };
}

export function outcomeOf(values) {
  const inputs = inputsOf(values);
  return inputs.tool.evaluate(inputs);
}

/** Each figure by its key, without its unit. */
export const figuresOf = (values) => figuresIn(inputsOf(values));

export function figuresIn(inputs) {
  const figures = inputs.tool
    .evaluate(inputs)
    .groups.flatMap((group) => group.figures);
  return Object.fromEntries(
    figures.flatMap(({ key, leadsAs = key, text }) =>
      [key, leadsAs].map((name) => [name, text.split(' ')[0]])
    )
  );
}

export function reportOf(values, added = NO_ADDITIONS) {
  return buildReport({
    tool: inputsOf(values).tool,
    inputs: inputsOf(values),
    outcome: outcomeOf(values),
    ...{
      unadded: null,
      added,
      createdAt: NOW,
      savedAt: null,
      unsaved: true,
      now: NOW,
    },
  });
}

export const textOfHtml = (html) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, '')
    .replaceAll('&#39;', "'");

export function prefixed(prefix, figures) {
  return Object.fromEntries(
    Object.entries(figures).map(([key, text]) => [
      `${prefix}-${key}`.replace('since-last-actual-', 'since-last-'),
      text,
    ])
  );
}
