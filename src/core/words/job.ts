import { counted } from './counted';

export const job = {
  label: 'Job',
  course: 'Course',
  coursePlaceholder: 'Mix or lift',
  lanePlaceholder: 'Optional, such as NB or R1',
  hints: {
    job: 'Days of one job, material and course add up.',
    course: 'Name the mix or lift. Each course has its own totals.',
    asked: 'Name the job, so that this day and the next add up.',
  },
  shiftDate: (day: string): string =>
    `Part of the night of ${day}? Use that date`,
  early: (day: string): string =>
    `It has loads, but is dated ${day}, which is still to come.`,
  useToday: (day: string): string => `Date it today, ${day}`,
  date: (material: string): string =>
    material === 'asphalt' ? 'Paving date' : 'Date placed',
  steps: {
    'week-earlier': 'A week earlier',
    earlier: 'A day earlier',
    later: 'A day later',
    'week-later': 'A week later',
  },
  soFar: (net: string): string => `${net} so far`,
  atCheck: (percent: string): string => `${percent} at the last check`,
  nextDay: 'Next day',
  toDate: 'To date',
  toDateOver: (days: number): string => `To date, ${counted(days, 'day')}`,
  totals: {
    previous: 'Previous',
    today: 'Today',
    'to-date': 'To date',
  },
  adding: 'Adding up the job’s days…',
  unread: 'The job’s other days could not be read, so there is no total.',
  noTotal: 'There is no total until each day named here is corrected.',
  unsaid: 'It is short of its plan, and does not say whether it is finished.',
  withheld: 'no total, since a day needs correcting',
  allToday: (count: number): string => `Today, ${counted(count, 'record')}`,
  otherDays: 'The other records in this total',
  farTarget: (own: string, usual: string): string =>
    `Its target, ${own}, is far from this course’s ${usual}.`,
  farGmm: (own: number, usual: number): string =>
    `Its Gmm, ${own}, is far from this course’s ${usual}.`,
  unnamed: (course: string): string =>
    `It has no course, and may be ${course}.`,
  unnamedAdvice: (count: number, course: string): string =>
    `${counted(count, 'record')} of this job with no course may be ${course}. If not, name the course there.`,
  unnamedOwn: (course: string): string =>
    `This record has no course, and may be ${course}. If not, name its course.`,
  nameAll: (count: number, course: string): string =>
    `Put ${count === 1 ? 'it' : 'them'} in ${course}`,
  anotherCourse: {
    title: 'Is this another course?',
    yes: 'Yes, name it',
    no: 'No, add it to this one',
    correct: 'No, I will correct it',
  },
  overlap: (
    length: string,
    lane: string,
    day: string,
    station: string
  ): string =>
    `It counts ${length}${lane && ` of ${lane}`} that ${day} also counts, up to ${station}.`,
  startAt: (station: string): string => `Start it at ${station}`,
  advice: {
    overlap:
      'Correct a station or the lane in one of the two. If this is another lane or lift, both count.',
    repeat:
      'Remove each from one of the two. If they are different loads, both count.',
    twin: 'If it was entered twice, delete one on Home. If this is another lane, both count.',
  },
  another: (day: string): string => `another record of ${day}`,
  twin: (day: string): string => `It has the same road as ${day}.`,
  edited: (day: string): string =>
    `${day} has edits that are not saved, and so not in the total.`,
  bothCount: 'Both count',
  latestOpen: {
    title: (day: string): string => `${day} is not finished`,
    message: 'It is the latest day, and the next goes on from where it ended.',
    open: 'Open that day',
  },
  damaged: 'Its record is damaged. It can be deleted on Home.',
  copyLeaves: 'The copy is in no job, so that the day is not counted twice.',
  days: 'Days',
  allDays: 'All days',
  showDays: (count: number): string =>
    count === 1 ? 'Show the day' : `Show the ${count} days`,
  thisDay: 'The record that is open',
  laterDay: 'Later, so not in “To date”',
  nothingCounted: 'Nothing counted',
  noCheck: 'Unfinished, with no check to count to.',
  countedTo: (station: string): string =>
    `Unfinished, and counted to ${station}.`,
  placedSince: (quantity: string): string => `${quantity} delivered`,
  deductedSince: (quantity: string): string => `${quantity} deducted`,
  leftOut: (parts: readonly string[]): string =>
    `That leaves out ${parts.join(' and ')}.`,
  said: (
    of: Readonly<
      Record<'theoretical' | 'net' | 'area' | 'spread' | 'percent', string>
    >
  ): string =>
    `${of.theoretical} theoretical, and ${of.net} placed on ${of.area}${of.spread && ` at ${of.spread}`}. Yield ${of.percent}.`,
  moreUnfinished: (count: number): string =>
    `Also unfinished: ${counted(count, 'earlier day')}.`,
  mixedBases:
    'The days are not all figured at the same density or moisture. The list of days gives each one’s.',
  gap: (length: string, from: string, to: string): string =>
    `No day counts the ${length} between the end of ${from} and the start of ${to}.`,
  sharedTickets: (tickets: readonly string[], other: string): string =>
    `It has ${counted(tickets.length, 'ticket')} that ${other} also has: ${tickets.slice(0, 3).join(', ')}${tickets.length > 3 ? ' and others' : ''}.`,
  alongside: (day: string, station: string): string =>
    `${day} starts at ${station}, as an earlier record does, and counts as another lane. Name each one’s lane, or delete one that was entered twice.`,
  farOff: (day: string, percent: string): string =>
    `${day} has a yield of ${percent}. Check its inputs.`,
  retargeted: (
    day: string,
    own: string,
    before: string,
    other: string
  ): string => `${day} is figured at ${own}, and ${before} at ${other}.`,
  withGap: 'with a gap between days',
  withApart: 'some work may be left out',
  seeBelow: (cautions: readonly string[]): string =>
    `(${cautions.join('; ')}: see below)`,
  unsaved: (day: string): string =>
    `A record of ${day} has not been saved, and so is not in the total.`,
  cutOff: (day: string): string =>
    `${day} went on from a record that is not in the total. Check that one’s job and date.`,
  alike: (course: string): string =>
    `This job’s records in “${course}” are not in the total.`,
  withDoubt: 'with a doubtful day',
  unlike: '(days figured differently)',
  partly: (left: string): string => `(without ${left} on unfinished days)`,
  goOnFrom: {
    title: 'Go on from where?',
    message: 'The course’s latest record did not go on from this one.',
  },
};

export const spreadsheet = {
  day: { copy: 'Copy for spreadsheet', file: 'CSV' },
  job: { copy: 'Copy all days', file: 'CSV of all days' },
  copied: 'Copied for a spreadsheet',
  refused: 'Check inputs first',
  jobFile: (name: string): string => `${name} to`,
  stretches: 'Stretches',
  tables: {
    label: 'Spreadsheet of',
    stretches: 'Stretches',
    tickets: 'Tickets',
  },
  date: 'Date',
  kind: 'Kind',
  delivered: 'Delivered',
  columns: {
    road: 'Road',
    time: 'Checked',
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
    assumption: 'Assumption',
  },
  withUnit: (name: string, unit: string): string => `${name} (${unit})`,
  said: (
    row: Readonly<
      Record<
        | 'number'
        | 'road'
        | 'time'
        | 'loads'
        | 'area'
        | 'net'
        | 'theoretical'
        | 'spread'
        | 'percent'
        | 'soFar',
        string
      >
    >
  ): string =>
    `${row.number}. ${row.road}${row.time && `, at ${row.time}`}: ${row.loads && `${counted(Number(row.loads), 'load')}, `}${row.net} on ${row.area}${row.spread && ` is ${row.spread}`}. Yield ${row.percent} of ${row.theoretical}${row.soFar && `; ${row.soFar} so far`}.`,
  covers: (parts: readonly string[]): string => `Covers ${parts.join('; ')}.`,
  nothingPlaced: 'Nothing is placed yet.',
  density: (percent: string): string => `Theoretical at ${percent} density.`,
  unchosen: (percent: string): string =>
    `No density was chosen, so theoretical is at ${percent}, with no air voids.`,
  rolled: (density: string, percent: string): string =>
    `At ${density}, as mats are rolled, this yield is ${percent}.`,
  dry: 'Moisture is blank, so theoretical is dry tons, while tickets include water.',
  wetter: (points: string): string =>
    `Each 1 % of moisture lowers this yield by about ${points} points.`,
};
