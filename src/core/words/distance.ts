import { counted } from './counted';

export const distance = {
  run: 'Section',
  plan: 'Loads and target',
  road: 'Along the road',
  length: 'Length',
  endStation: 'Ending station',
  area: 'Area',
  available: 'Available',
  feetPer: 'Coverage',
  loadsAvailable: 'Available, in loads',
  toTarget: (station: string): string => `To reach ${station}`,
  targetLength: 'Length to the target',
  needed: 'Quantity needed',
  loadsNeeded: 'Needed, in loads',
  short: 'Short',
  leftOver: 'Left over',
  moreLoads: 'Still to order',
  fullLoads: (count: number): string => counted(count, 'full load'),
  loadsAnd: (loads: string, part: string): string => `${loads} and ${part}`,
  loads: (count: number): string => counted(count, 'load'),

  isEnd: (length: string): string => `ending station, after ${length}`,
  pastLast: (length: string): string => `${length} past the last station`,
  pastZero: (length: string): string => `${length} past 0+00`,
  ends: (where: string): string => `ending ${where}`,
  overrun: (past: string): string =>
    `This goes ${past}, so it has no ending station. Stations go from 0+00 to 99999+99.99.`,
  reaches: (station: string): string => `needed to reach ${station}`,
  to: (station: string): string => `to ${station}`,
  shortOf: (quantity: string, station: string): string =>
    `${quantity} short of ${station}`,
  leftAt: (quantity: string, station: string): string =>
    `${quantity} left over at ${station}`,
  justReaches: (station: string): string => `Just reaches ${station}`,
  targetBehind: {
    up: 'It is below the start. Choose Down-station, or a higher station.',
    down: 'It is above the start. Choose Up-station, or a lower station.',
  },
  tooMuch: 'Loads times load size must be no more than 1000000.',

  carryOn: (station: string, direction: string): string =>
    `${direction} from ${station}`,
  fillFrom: (title: string): string => `Fill in from ${title}`,
  filledFrom: (title: string): string => `Filled in from ${title}`,
  planChanges: (station: string): string =>
    `Holds only to ${station}, where the plan changes. Past that, use How much more in Yield.`,
  compacted: 'In compacted yards. Loose truck yards go less far.',
  checkOver: (percent: string): string =>
    `The Yield check is ${percent} over its plan rate. To order, use its How much more.`,
  startsPast: (station: string): string =>
    `The plan changes at ${station}, before this start. Check the width and the lift.`,

  loadList: 'Where each load ends',
  load: 'Load',
  partLoad: (quantity: string): string => `${quantity}, a part load`,
  showFirst: (count: number): string => `Show the first ${count}`,
  endsAtColumn: 'Ends at',
  fromStart: (length: string): string => `${length} from the start`,
  lengthColumn: 'From the start',
  cut: (shown: number, count: number): string =>
    `The list is cut: it shows the first ${shown} of ${count} loads.`,

  strip: (from: string, parts: string): string => `Road from ${from}: ${parts}`,
  covered: (length: string): string => `${length} covered`,
  targetAt: (station: string): string => `Target ${station}`,

  effect: {
    length: (length: string): string => `it goes ${length}`,
    needed: (quantity: string): string => `it takes ${quantity}`,
    shortens: (length: string): string =>
      `shortens the length by about ${length}`,
    adds: (quantity: string): string => `adds ${quantity} to what is needed`,
  },
  math: {
    available: 'available',
    loads: 'loads',
    loadSize: 'load size',
    start: 'start',
    needed: 'needed',
    endStation: 'Ending station, in feet',
  },
};
