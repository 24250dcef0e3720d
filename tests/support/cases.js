import { buildReport } from '@/calculation/domain/report/report';
import { NO_ROWS } from '@/calculation/domain/rows';
import { typedWith } from '@/calculation/domain/typed';
import { describeDistance } from '@/features/distance/domain/describe';
import { describeTurnout } from '@/features/turnout/domain/describe';
import { describeYield } from '@/features/yield/domain/describe';

export const NOW = '2027-01-06T12:00:00.000Z';

const DESCRIBE = {
  yield: describeYield,
  distance: describeDistance,
  turnout: describeTurnout,
};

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
];

const feet = (station) => Number(station.replace('+', ''));
const optional = (text) => (text === undefined ? null : Number(text));

function rowsOf({ segments = [], tickets = [], deductions = [], checks = [] }) {
  return {
    segment: segments.map((one, index) => ({
      id: `s${index + 1}`,
      startStaFt: feet(one.start),
      endStaFt: feet(one.end),
      widthFt: Number(one.width),
      endWidthFt: optional(one.endWidth),
      depthIn: optional(one.depth),
      spreadRateLbSy: optional(one.rate),
      label: one.label ?? '',
    })),
    ticket: tickets.map((quantity, index) => ({
      id: `t${index + 1}`,
      order: (index + 1) * 10,
      ticketNo: String(481001 + index),
      quantity: Number(quantity),
      note: '',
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
    check: checks.map((one, index) => ({
      id: `c${index + 1}`,
      order: one.afterTicket * 10 + 5,
      segmentId: `s${one.segment ?? 1}`,
      stationFt: feet(one.station),
      runningTotal: optional(one.runningTotal),
      loggedAt: NOW,
    })),
  };
}

/** The editor's state for a case in the form of `fixtures/worked.json`. */
export function workOf({
  tool = 'yield',
  typing = null,
  stationStyle = 'autoPlus',
  ...rest
}) {
  return {
    ...{ tool, typing, stationStyle },
    rows: tool === 'yield' ? rowsOf(rest) : NO_ROWS,
    typed: typedWith({
      section: rest.segments ? 'segments' : 'constant',
      mode: rest.tickets ? 'tickets' : 'total',
      ...rest,
    }),
  };
}

export function outcomeOf(values) {
  const work = workOf(values);
  return DESCRIBE[work.tool](work);
}

/** Each figure by its key, without its unit. */
export const figuresOf = (values) => figuresIn(workOf(values));

export function figuresIn(work) {
  const figures = DESCRIBE[work.tool](work).groups.flatMap(
    (group) => group.figures
  );
  return Object.fromEntries(
    figures.map(({ key, text }) => [key, text.split(' ')[0]])
  );
}

export function reportOf(values) {
  return buildReport({
    work: workOf(values),
    outcome: outcomeOf(values),
    ...{
      unadded: null,
      createdAt: NOW,
      savedAt: null,
      unsaved: true,
      now: NOW,
    },
  });
}

export function prefixed(prefix, figures) {
  return Object.fromEntries(
    Object.entries(figures).map(([key, text]) => [`${prefix}-${key}`, text])
  );
}
