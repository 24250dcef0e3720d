import { counted } from './counted';

export const checks = {
  soFar: 'So far',
  soFarTo: (station: string): string => `So far, to ${station}`,
  soFarLead: (percent: string, station: string): string =>
    `${percent} so far, to ${station}`,
  sinceLast: 'Since the last check',
  stretch: 'This stretch',
  at: (station: string): string => `Check at ${station}`,
  finished: 'Section finished',
  reopen: 'Back to “so far”',
  segment: 'Segment',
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
  enteredSince: (quantity: string): string =>
    `${quantity} entered after this check is not in it.`,
  nothingBefore: 'No ticket was entered before this check.',
  math: {
    theoreticalLabel: 'Theoretical so far',
    yieldLabel: 'Yield so far',
    sinceLastLabel: 'Yield since the last check',
    earlierSegments: 'earlier segments',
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

export const finish = {
  title: 'How much more',
  hide: 'Hide “How much more”',
  heading: (basis: string): string => `How much more, ${basis}`,
  between: (from: string, to: string): string => `From ${from} to ${to}.`,
  toEnd: 'Section end',
  alreadyThere: 'The paver is already at or beyond that station.',
  atPlan: 'at the plan rate',
  atActual: 'at the rate so far',
  needed: 'Still needed',
  sinceCheck: 'Placed since the check',
  stillOnTheWay: 'Still on the way',
  arrived: (quantity: string): string =>
    `${quantity} arrived since you typed it.`,
  bothReach: 'Placed since and on the way cover',
  toOrder: 'To order',
  surplus: 'Surplus',
  loads: 'Loads to order',
  reaches: 'On the way covers',
  reachesTo: (station: string): string => `To ${station}.`,
  reachesEnd: 'To the end of the section.',
};
