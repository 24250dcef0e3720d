import { counted } from './counted';

export const job = {
  label: 'Job',
  placeholder: 'Name it to add up its days',
  date: (material: string): string =>
    material === 'asphalt' ? 'Paving date' : 'Date placed',
  steps: {
    'week-earlier': 'A week earlier',
    earlier: 'A day earlier',
    later: 'A day later',
    'week-later': 'A week later',
  },
  soFar: (percent: string): string => `${percent} so far`,
  nextDay: 'Next day',
  toDate: 'Job to date',
  toDateOver: (days: number): string => `Job to date, ${counted(days, 'day')}`,
  totals: {
    previous: 'Previous',
    today: 'Today',
    'to-date': 'To date',
  },
  adding: 'Adding up the job’s days…',
  unread: 'The job’s other days could not be read, so there is no total.',
  noTotal:
    'There is no total until each day named here is mended or leaves the job.',
  unsaid: 'It is short of its plan. Open it, and say whether it is finished.',
  damaged: 'Its record is damaged. It can be deleted on Home.',
  copyLeaves: 'The copy is in no job, so that the day is not counted twice.',
  days: 'Days',
  allDays: 'All days',
  showDays: (count: number): string =>
    `Show the job’s ${counted(count, 'day')}`,
  thisDay: 'The day that is open',
  laterDay: 'Later, so not in “To date”',
  nothingCounted: 'Nothing counted',
  noCheck: 'Unfinished, with no check to count to.',
  countedTo: (station: string): string =>
    `Unfinished, and counted to ${station}.`,
  leftOut: (quantity: string): string => `That leaves out ${quantity}.`,
  moreUnfinished: (count: number): string =>
    `Also unfinished: ${counted(count, 'earlier day')}.`,
  mixedBases: (bases: readonly string[]): string =>
    `The days are not all figured alike: some are ${bases.join(', some ')}. Open each to check its material.`,
};

export const spreadsheet = {
  day: { copy: 'Copy for spreadsheet', file: 'CSV' },
  job: { copy: 'Copy all days', file: 'CSV of all days' },
  copied: 'Copied for a spreadsheet',
  refused: 'Check inputs first',
  jobFile: (name: string): string => `${name} to`,
  stretches: 'Stretches',
  date: 'Date',
  kind: 'Kind',
  delivered: 'Delivered',
  columns: {
    lane: 'Lane',
    from: 'From station',
    to: 'To station',
    loads: 'Loads',
    length: 'Length',
    width: 'Width',
    area: 'Area',
    net: 'Net',
    theoretical: 'Theoretical',
    target: 'Target spread',
    actual: 'Actual spread',
    yield: 'Yield',
  },
  withUnit: (name: string, unit: string): string => `${name} (${unit})`,
  extraArea: 'Extra area.',
  extraAreas: 'Extra areas',
  averageWidth: 'The width is an average.',
  sharedWith: (count: number): string =>
    `What was placed also covers the ${counted(count, 'extra area')} below.`,
  sharedFootnote:
    'An extra area has its stretch’s number. That stretch’s net and yield cover it too.',
  undivided: 'With no checks, the net is known only for the whole.',
  nothingPlaced: 'Nothing is placed yet.',
  basis: (basis: string): string => `Theoretical ${basis}.`,
};
