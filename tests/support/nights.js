import shift from '../fixtures/night-shift.json';
import job from '../fixtures/real-night.json';

const ticketsOf = ({ events }) =>
  events
    .filter((event) => event.do === 'ticket')
    .sort((a, b) => a.no - b.no)
    .map(({ quantity }) => quantity);

const SHARED = { job: job.job, rate: job.rate };

/** The two nights of `fixtures/real-night.json` as they end, in the form of a case. */
export const NIGHTS = [
  {
    ...SHARED,
    pavingDate: '2027-01-04',
    segments: [
      { label: 'R1', start: '100+00', width: '12' },
      { label: 'L1', start: '127+00', end: '90+00', width: '11' },
    ],
    tickets: ticketsOf(job.nights[0]),
    deductions: [{ ticket: 17, quantity: '21.91' }],
    areas: [
      { afterTicket: 12, label: 'Driveway 121+40', sy: '109.81' },
      { afterTicket: 12, label: 'Side street', sy: '212.5' },
    ],
    checks: [
      { afterTicket: 5, station: '109+90' },
      { afterTicket: 10, station: '119+85' },
      { afterTicket: 15, station: '127+35' },
      { afterTicket: 20, station: '118+40' },
      { afterTicket: 25, station: '107+55' },
    ],
    moves: [{ afterTicket: 15, left: '127+35', segment: 2 }],
    finish: '107+55',
  },
  {
    ...SHARED,
    pavingDate: '2027-01-05',
    firstTicketNo: 5140,
    segments: [{ label: 'L1', start: '107+55', width: '11' }],
    tickets: ticketsOf(job.nights[1]),
    checks: [
      { afterTicket: 5, station: '97+15' },
      { afterTicket: 8, station: '90+80' },
    ],
    finish: '90+80',
  },
];

const { runEnds: _runEnds, toFinish: _toFinish, ...SHIFT } = shift;

/** Each is paved to its end. The taper has a label of its own, so it is another lane. */
const MOVES = [
  { afterTicket: 20, left: '140+00', segment: 2 },
  { afterTicket: 39, left: '137+00', segment: 3 },
];

/** `fixtures/night-shift.json` with all its loads and its first few checks, unfinished. */
export function shiftToCheck(count) {
  const checks = SHIFT.checks.slice(0, count);
  return { ...SHIFT, checks, moves: MOVES.slice(0, checks.at(-1).segment - 1) };
}

/** The same shift, finished at the end of Lane 2's taper. */
export const WHOLE_SHIFT = {
  ...shiftToCheck(SHIFT.checks.length),
  finish: '140+00',
};

const loads = (count, quantity) => Array(count).fill(quantity);
const dayOfWeek = (day, more) => ({
  firstTicketNo: 1000 * day,
  ...{ job: 'SR 50', course: 'SP-12.5', rate: '165', width: '12' },
  ...{ pavingDate: `2027-01-0${day}`, ...more },
});
const LEVELING = { course: 'Leveling', rate: '75', finish: 'as planned' };

/**
 * A foot of lane takes 0.11 ton of SP-12.5, or 0.05 ton of leveling. Wednesday
 * starts at Tuesday's check, 380 ft short of where Tuesday was later finished.
 */
export const WEEK = {
  monday: dayOfWeek(4, {
    start: '10000',
    tickets: loads(5, '22.4'),
    finish: '110+00',
  }),
  mondayLeveling: dayOfWeek(4, {
    ...LEVELING,
    start: '12000',
    end: '16000',
    total: '206',
  }),
  tuesday: dayOfWeek(5, {
    start: '11000',
    tickets: loads(8, '22.5'),
    areas: [{ afterTicket: 2, label: 'Driveway', sy: '100' }],
    checks: [{ afterTicket: 6, station: '122+50' }],
    finish: '126+30',
  }),
  wednesday: dayOfWeek(6, {
    start: '12250',
    tickets: loads(5, '22.1'),
    finish: '136+30',
  }),
  turnLane: dayOfWeek(6, {
    title: 'Turn lane',
    start: '20000',
    end: '20200',
    total: '23',
  }),
  thursday: dayOfWeek(7, {
    start: '13630',
    tickets: loads(5, '21.8'),
    checks: [{ afterTicket: 3, station: '142+30' }],
  }),
  thursdayLeveling: dayOfWeek(7, {
    ...LEVELING,
    start: '16000',
    end: '18000',
    total: '98',
  }),
  friday: dayOfWeek(8, {
    start: '14630',
    end: '15430',
    total: '90',
    deductions: [{ quantity: '3' }],
  }),
};
