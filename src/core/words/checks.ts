import { counted } from './counted';

export const checks = {
  soFar: 'So far',
  soFarTo: (station: string): string => `So far, to ${station}`,
  percentSoFar: (percent: string): string => `${percent} so far`,
  ofStretch: (percent: string): string => `Stretch ${percent}`,
  lastLoads: (count: number): string =>
    count === 1 ? 'Last load' : `Last ${count} loads`,
  lastStretch: 'Last stretch',
  stretchColumn: 'Stretch',
  target: (rate: string): string => `target ${rate}`,
  ahead: 'At the plan rate',
  shouldReachLabel: 'Loads should reach',
  shouldReach: (station: string): string => `Loads should reach ${station}`,
  loadsShouldReach: (count: number): string =>
    `${counted(count, 'load')} should reach`,
  going: {
    up: 'at the plan rate, up-station',
    down: 'at the plan rate, down-station',
  },
  placed: (net: string): string => `${net} placed`,
  placedOf: (net: string, planned: string): string =>
    `${net} of ${planned} placed`,
  stationIn: (station: string, name: string): string => `${station} in ${name}`,
  /** The button, then its field. Only asphalt has a paver. */
  prompts: {
    asphalt: ['Paver at', 'Paver is at station'],
    concrete: ['Poured to', 'Poured to station'],
    limerock: ['Spread to', 'Spread to station'],
    soil: ['Placed to', 'Placed to station'],
  } as const,
  newRun: 'New lane or width',
  newRunTitle: 'New lane or width',
  switchTo: (name: string): string => `Use ${name}`,
  resumed: 'Paving resumed',
  pastedThrough: (ticket: string): string => `The list runs to ${ticket}`,
  pastEnd: (station: string): string =>
    `That is past the planned end, ${station}.`,
  extend: (station: string): string => `Extend to ${station}`,
  noRun: 'Enter the start station and width first.',
  lastLoad: 'Last load',
  whichLoad: 'Say which load was the last on the road.',
  chooseLoad: 'Choose the last load',
  through: (ticket: string): string => `Through ${ticket}`,
  noLoads: 'Before any load',
  counts: (count: number, total: string): string =>
    `${counted(count, 'load')}, ${total}`,
  earlierLoad: 'Count one load fewer',
  laterLoad: 'Count one load more',
  soFarLead: (percent: string, station: string): string =>
    `${percent} so far, to ${station}`,
  sinceLast: 'Since the last check',
  at: (station: string): string => `Check at ${station}`,
  finished: 'Section finished',
  reopen: 'Resume paving',
  inSegment: (name: string): string => `In ${name}`,
  change: (named: string): string => `${named} · change`,
  nowhere: 'No part of the section holds that station.',
  behind: (station: string): string =>
    `That is behind the last check, at ${station}.`,
  noAdvance: 'No advance',
  flaws: {
    noSegment: 'Its segment is not in the section now.',
    outside: 'Its station is outside its segment now.',
    outOfOrder: 'It is behind the check before it.',
    noTotal: 'It has no running total.',
    totalDown: 'Its running total is below the one before it.',
    overTotal: 'Its running total is above the total quantity.',
    negative: 'More is deducted than was delivered by then.',
  },
  flawed: (count: number): string =>
    `${counted(count, 'check')} marked in the list and left out of the running figures.`,
  comparison: (net: string, theoretical: string): string =>
    `Net ${net}, theoretical ${theoretical}`,
  spread: (rate: string): string => `Spread ${rate}`,
  nothingBefore: 'No ticket was entered before this check.',
  math: {
    theoreticalLabel: 'Theoretical so far',
    yieldLabel: 'Yield so far',
    sinceLastLabel: 'Yield since the last check',
    earlierSegments: 'earlier segments',
    extraAreas: 'extra areas',
    theoreticalHere: 'theoretical up to here',
    areaToStation: 'area up to the station',
    theoretical: 'theoretical so far',
    theoreticalBefore: 'theoretical at the check before',
    theoreticalThere: 'theoretical up to there',
    net: 'net so far',
    netBefore: 'net at the check before',
    neededAtPlan: 'needed at the plan rate',
    needed: 'needed',
    sinceCheck: 'placed since the check',
    onTheWay: 'on the way',
  },
  chartCaption: 'Each stretch against theoretical',
  chart: (count: number, lowest: string, highest: string): string =>
    `Chart of ${counted(count, 'check')} against theoretical. Stretches run from ${lowest} to ${highest}.`,
};

export const runEnd = {
  theRun: 'The run',
  question: (name: string): string => `${name}: where did it stop?`,
  why: 'Only what was paved counts. You can change this in the log.',
  needed: 'Say where it stopped.',
  atCheck: (station: string): string => `At its last check, ${station}`,
  atPlanned: (station: string): string => `At its planned end, ${station}`,
  atNext: (station: string): string => `Where the next starts, ${station}`,
  atOther: 'At another station',
  notPaved: 'It was not paved',
  impossible: 'That is behind its last check, or outside the run.',
  stopped: (station: string): string => `Stopped at ${station}`,
  asPlanned: (station: string): string => `Reached its planned end, ${station}`,
  unreached: 'Not reached, so not counted',
  unreachedNote: (count: number): string =>
    `${counted(count, 'segment')} not reached, and not counted. Tap one in the log to change that.`,
};

export const finish = {
  title: 'How much more',
  heading: (basis: string): string => `How much more, ${basis}`,
  columns: { atPlan: 'Plan rate', atActual: 'Rate so far' },
  between: (from: string, to: string): string => `From ${from} to ${to}.`,
  lessPlaced: (quantity: string): string =>
    `The order allows for ${quantity} already placed.`,
  lessOnTheWay: (quantity: string): string => `${quantity} is on the way.`,
  toEnd: 'The end',
  toStation: (station: string): string => `to ${station}, at the plan rate`,
  notAhead: 'No road ahead has that station.',
  atPlan: 'at the plan rate',
  atActual: 'at the rate so far',
  needed: 'Still needed',
  order: 'Order',
  toOrder: 'To order',
  surplus: 'Surplus',
  loads: 'In loads',
  reaches: 'Will reach',
  trucksReach: (count: number): string =>
    `${counted(count, 'truck')} will reach`,
  quantityReaches: (quantity: string): string => `${quantity} will reach`,
  past: (station: string): string => `past ${station}`,
  noEnd: 'How many trucks?',
  noEndAdvice: 'Or give a station to reach.',
};
