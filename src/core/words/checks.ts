import { counted } from './counted';

export const checks = {
  soFar: 'So far',
  soFarTo: (station: string): string => `So far, to ${station}`,
  percentSoFar: (percent: string): string => `${percent} so far`,
  percentInAll: (percent: string): string => `${percent} in all`,
  ofStretch: (figure: string): string => `Stretch ${figure}`,
  lastLoads: (count: number): string =>
    count === 1 ? 'Last load' : `Last ${count} loads`,
  lastStretch: 'Last stretch',
  at: (target: string): string => `the same as the plan’s ${target}`,
  over: (percent: string): string => `${percent} over`,
  under: (percent: string): string => `${percent} under`,
  placedFor: (net: string, theoretical: string): string =>
    `${net} for a theoretical ${theoretical}`,
  loadGoes: 'A load is going',
  loadShould: 'A load should go',
  loadGoing: (goes: string, should: string): string =>
    `A load goes ${goes}, and should go ${should}`,
  ahead: 'How far loads go',
  shouldReachLabel: 'Loads should reach',
  shouldReach: (station: string): string => `Loads should reach ${station}`,
  loadsShouldReach: (count: number): string =>
    `${counted(count, 'load')} should reach`,
  going: (text: string, way: 'up' | 'down'): string =>
    `${text}, ${way}-station`,
  placed: (net: string): string => `${net} placed`,
  placedOf: (net: string, planned: string): string =>
    `${net} of ${planned} placed`,
  placedOfPlan: (planned: string): string => `placed, of ${planned}`,
  /** The button, then its field. Only asphalt has a paver. */
  prompts: {
    asphalt: ['Paver at', 'Paver is at station'],
    concrete: ['Poured to', 'Poured to station'],
    limerock: ['Spread to', 'Spread to station'],
    soil: ['Placed to', 'Placed to station'],
  } as const,
  resumed: 'Work resumed',
  pastedThrough: (ticket: string): string => `The list runs to ${ticket}`,
  stillFinished: 'Section finished. Resume work?',
  lastLoad: 'Last load',
  whichLoad: 'Say which load was the last on the road.',
  chooseLoad: 'Choose the last load',
  through: (ticket: string): string => `Through ${ticket}`,
  noLoads: 'Before any load',
  counts: (count: number, total: string, gross: boolean): string =>
    `${counted(count, 'load')}, ${total}${gross ? ' gross' : ''}`,
  earlierLoad: 'Count one load fewer',
  laterLoad: 'Count one load more',
  soFarLead: (percent: string, station: string): string =>
    `${percent} so far, to ${station}`,
  finished: 'Section finished',
  isItFinished: 'Is the section finished?',
  stillGoing: (material: string): string =>
    material === 'asphalt' ? 'Still paving' : 'Still placing',
  reopen: 'Resume work',
  unlaid: (quantity: string): string => `${quantity} not yet laid`,
  lateLoads: {
    question: (count: number, station: string): string =>
      `${count === 1 ? 'Was the next load' : `Were the next ${count} loads`} already down at ${station}?`,
    mend: 'Count in the check',
    done: (count: number): string =>
      `${counted(count, 'load')} counted in the check`,
  },
  lateAreas: {
    question: (count: number, station: string): string =>
      `${count === 1 ? 'Was that area' : `Were those ${count} areas`} already done at ${station}?`,
    done: (count: number): string =>
      `${counted(count, 'extra area')} counted in the check`,
  },
  lateDeductions: {
    question: (quantity: string, station: string): string =>
      `Were the ${quantity} deducted from loads before ${station}?`,
    done: (count: number): string =>
      `${counted(count, 'deduction')} counted in the check`,
  },
  withAreas: (rest: string, count: number): string =>
    count > 0 ? `${rest}, with ${counted(count, 'extra area')} done` : rest,
  areaNotAt: (rate: string): string =>
    `For this lane’s ${rate}, give it an own rate`,
  areaCounts: 'It counts as done from now',
  nothingBefore: 'No ticket was entered before this check.',
  math: {
    netLabel: 'Net so far',
    yieldLabel: 'Yield so far',
    stretchLabel: 'Yield of the last stretch',
    extraAreas: 'extra areas',
    roadAhead: 'theoretical from the check to there',
    theoretical: 'theoretical so far',
    theoreticalBefore: 'theoretical at the check before',
    net: 'net so far',
    netBefore: 'net at the check before',
    sinceCheck: 'placed since the check',
    onTheWay: 'on the way',
  },
  chartCaption: 'Each stretch against theoretical',
  chart: (count: number, lowest: string, highest: string): string =>
    `Chart of ${counted(count, 'check')} against theoretical. Stretches go from ${lowest} to ${highest}.`,
};

export const more = {
  partLoad: 'A part load',
  title: 'How much more',
  heading: (basis: string): string => `How much more, ${basis}`,
  columns: { atPlan: 'At the plan rate', atActual: 'At the rate so far' },
  reaching: (station: string): string => `To reach ${station}.`,
  lessPlaced: (quantity: string): string =>
    `The order allows for ${quantity} already placed.`,
  countedDown: 'The total’s rise came off what was on the way',
  lessOnTheWay: (quantity: string): string => `${quantity} is on the way.`,
  upToIn: (lane: string): string => `Use that station in ${lane}`,
  leavesOut: (lanes: readonly string[]): string =>
    `It leaves out the rest of ${lanes.slice(0, 3).join(', ')}${lanes.length > 3 ? ' and others' : ''}.`,
  pastPlan: (station: string, lane: string): string =>
    `${station}, with ${lane || 'the section'} carried on past its end`,
  toEnd: 'The end',
  toStation: (station: string, basis: string): string =>
    `to ${station}, ${basis}`,
  notAhead: 'No road ahead has that station.',
  atPlan: 'at the plan rate',
  atActual: 'at the rate so far',
  order: 'Order',
  toOrder: 'To order',
  surplus: 'Surplus',
  loads: 'In loads',
  reaches: 'Will reach',
  trucksReach: (count: number): string =>
    `${counted(count, 'truck')} will reach`,
  quantityReaches: (quantity: string): string => `${quantity} will reach`,
  beyond: (past: string, station: string): string => `${past}, to ${station}`,
  past: (station: string): string => `past ${station}`,
  settle: {
    title: (place: string): string => `Were those loads all down at ${place}?`,
    why: (net: string, theoretical: string): string =>
      `The log has ${net} before that move, on road that takes ${theoretical}.`,
    yes: 'Yes, log a check there',
    no: 'No, log where the work is now',
    logged: 'Check added',
    needed: 'Log a check',
    advice: 'The order depends on where the loads ended.',
  },
  noLoadSize: 'What load size?',
  noLoadSizeAdvice: 'There are no tickets to take it from.',
  noEnd: 'How many trucks?',
  noEndAdvice: 'Or give a station to reach.',
};
