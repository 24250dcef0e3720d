import { counted } from './counted';

export const notes = {
  title: 'Method notes',
  atDensity: (percent: string): string => `at ${percent} density`,
  dryTons: '(dry tons)',
  noAirVoids:
    '100 % density means no air voids. Mats are rolled to about 92 to 93 %.',
  atCompacted: (percent: string, effect: string): string =>
    `At ${percent} ${effect}.`,
  useDensity: (percent: string): string => `Use ${percent}`,
  noDensityChosen: (reading: string): string =>
    `No density was chosen. The other reading: ${reading}`,
  densityOf: (percent: string): string => `${percent} density`,
  readingAt: (percent: string, reading: string): string =>
    `At ${percent}: ${reading}`,
  shouldReach: 'Should reach',
  whichDensity: 'Tap the density that applies.',
  newDefault: {
    title: (percent: string): string =>
      `${percent} is now your default density`,
    message: 'New calculations start with it. Change it in Settings.',
  },
  dry: 'Moisture is blank, so these are dry tons. Scale tickets include water.',
  eachPercent: (effect: string): string => `Each 1 % of moisture ${effect}.`,
  soil: 'These are compacted yards, in place. Loose truck yards are larger: 100 bank yards can be 125 loose and 88 compacted.',
  concrete: 'Spillage, low subgrade and form movement are not included.',
  concreteYield:
    'This is not the ASTM C138 yield test, so it cannot prove a short load.',
  eighthInch: (effect: string): string => `An extra 1/8 in of depth ${effect}.`,
  backward: (what: string): string =>
    `${what} runs backward, from a higher station to a lower one. Its length still counts.`,
  backwardMany: (count: number): string =>
    `${count} segments run backward, from a higher station to a lower one. Their lengths still count.`,
  overlap: (first: string, second: string, length: string): string =>
    `${first} and ${second} overlap by ${length}, and both count. If they are separate lanes or lifts, label them.`,
  pavedTwice: (length: string): string =>
    `The log covers ${length} of one lane twice, and both passes count.`,
  unreached: (count: number): string =>
    `${counted(count, 'segment')} not reached, and not counted.`,
  shortCheck: (held: string, points: string): string =>
    `This is a short stretch. ${held} ticketed but not yet on the road would move its yield by ${points} points. A check can leave out what is not yet laid.`,
  notCounted: (count: number, noun: string, mode: string): string =>
    `${counted(count, noun)} not counted while ${mode} is chosen.`,
  totalNotCounted: (total: string): string =>
    `The total of ${total} is not counted while Tickets is chosen.`,
  flagged: (count: number, noun: string): string =>
    `${counted(count, noun)} marked in the list for a second look.`,
  basisChange: {
    title: (rate: string, basis: string): string => `Read ${rate} as ${basis}?`,
    unfit: (rate: string, basis: string): string =>
      `${rate} is no rate in ${basis}`,
    message: (before: string): string =>
      `You typed it as ${before}, and it is not converted.`,
    retype: 'Type a new rate',
    keep: (rate: string, basis: string): string => `Yes, ${rate} ${basis}`,
  },
  noWaste: 'No waste is included.',
};
