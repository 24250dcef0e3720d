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
