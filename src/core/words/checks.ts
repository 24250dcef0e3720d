import { counted } from './counted';

export const checks = {
  soFar: 'So far',
  soFarTo: (station: string) => `So far, to ${station}`,
  soFarLead: (percent: string, station: string) =>
    `${percent} so far, to ${station}`,
  sinceLast: 'Since the last check',
  stretch: 'This stretch',
  at: (station: string) => `Check at ${station}`,
  finished: 'Section finished',
  reopen: 'Back to “so far”',
  segment: 'Segment',
  changeSegment: 'Tap to change',
  nowhere: 'No part of the section holds that station.',
  notInSegment: (name: string) => `${name} does not hold that station.`,
  behind: (station: string) => `That is behind the last check, at ${station}.`,
  noAdvance: 'No advance',
  flaws: {
    noSegment: 'Its segment is not in the section now.',
    outside: 'Its station is outside its segment now.',
    outOfOrder: 'It is behind the check before it.',
    noTotal: 'It has no running total.',
    negative: 'More is deducted than was delivered by then.',
  },
  flawed: (count: number) =>
    `${counted(count, 'check')} marked in the list and left out of the running figures.`,
  comparison: (net: string, theoretical: string) =>
    `${net} against ${theoretical}`,
  chartBase: 'Theoretical, 100 %',
  chart: (count: number, lowest: string, highest: string) =>
    `Chart of ${counted(count, 'check')} against theoretical. Stretches run from ${lowest} to ${highest}.`,
};

export const finish = {
  title: 'How much more',
  hide: 'Hide “How much more”',
  heading: (from: string, to: string) => `How much more, ${from} to ${to}`,
  toEnd: 'Section end',
  needsCheck:
    'Log where the paver is first. The answer starts from the latest check.',
  alreadyThere: 'The paver is already at or beyond that station.',
  atPlan: 'at the plan rate',
  atActual: 'at the rate so far',
  needed: (basis: string) => `Still needed ${basis}`,
  sinceCheck: 'Placed since that check',
  onTheWay: 'On the way',
  toOrder: (basis: string) => `To order ${basis}`,
  surplus: (basis: string) => `Surplus ${basis}`,
  loads: (basis: string) => `Loads ${basis}`,
  reaches: (basis: string) => `What is coming reaches, ${basis}`,
  reachesTo: (station: string) => `To ${station}.`,
  reachesEnd: 'To the end of the section.',
  math: {
    plan: 'theoretical to there − theoretical so far',
    actual: 'needed at the plan rate × net so far ÷ theoretical so far',
    order: 'needed − placed since the check − on the way',
    surplus: 'placed since the check + on the way − needed',
  },
};
