import { counted } from './counted';

export const yieldCheck = {
  titles: {
    whole: 'Whole section',
    paving: 'The plan, and what is placed',
    unsaid: 'If the section is finished',
  },
  allLoads: 'All loads',
  area: 'Area',
  theoretical: 'Theoretical',
  gross: 'Gross',
  deductions: 'Deductions',
  net: 'Net placed',
  difference: 'Difference',
  percent: 'Yield',
  theoreticalSpread: 'Theoretical spread',
  actualSpread: 'Actual spread',
  length: (length: string): string => `${length} long`,
  backward: 'runs backward',

  over: (quantity: string): string => `${quantity} over`,
  under: (quantity: string): string => `${quantity} under`,
  same: 'The same',
  asTheoretical: 'as theoretical',
  isTheoretical: 'theoretical',
  ifFinished: (rest: string): string => `${rest}, if finished`,
  isNet: 'net placed',
  isArea: 'of area',
  yieldIs: (percent: string): string => `Yield ${percent}`,
  meaning: {
    over: 'More material was used than calculated.',
    under: 'Less material was used than calculated.',
    same: 'As much material was used as calculated.',
  },
  farOff: 'That is very far off. Check what was typed.',
  placedBar: (percent: string): string => `Placed is ${percent} of theoretical`,

  aSegment: 'a segment',
  aTicket: 'a ticket',
  theSection: 'The section',
  noDepth: 'It has no depth, which this method needs.',
  noEnd: 'A yield needs an end station, or a check.',
  negativeNet: (deducted: string, gross: string): string =>
    `The net is negative: ${deducted} deducted from ${gross}.`,
  overTicket: (ticket: string): string =>
    `More is deducted than the ticket’s ${ticket}.`,

  effect: {
    whole: 'the theoretical',
    soFar: 'the theoretical so far',
    is: (what: string, quantity: string, percent: string | null): string =>
      `${what} is ${quantity}${percent ? ` and the yield ${percent}` : ''}`,
    adds: (what: string, quantity: string): string =>
      `adds ${quantity} to ${what}`,
  },

  planStrip: (count: number, from: string, to: string): string =>
    `Plan of ${counted(count, 'segment')} between ${from} and ${to}`,

  math: {
    areaOf: (name: string): string => `Area of ${name}`,
    sumOfAreas: 'sum of the areas',
    squareYards: 'square yards',
    at: (label: string, lift: string): string => `${label} at ${lift}`,
    sumOfParts: 'sum of the parts',
    impliedRate: 'Actual spread (calculated, not measured)',
    impliedDepth: 'Implied average depth (calculated, not measured)',
  },
};
