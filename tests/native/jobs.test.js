import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';

import { textOfHtml } from '../support/cases';
import { readTable, sumOf } from '../support/csv';
import { WEEK } from '../support/nights';
import {
  byId,
  keys,
  launch,
  settle,
  shows,
  tap,
  wipePhone,
} from '../support/phone';
import { recordOf, sqliteRepository } from '../support/records';
import { query } from '../support/sqlite';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(() => new Promise(() => {})),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const copied = () => setStringAsync.mock.calls.at(-1)[0];

async function reopen(id) {
  await launch(`/yield?id=${id}`);
  await settle(1000);
}

async function launchOn(id, records) {
  jest.clearAllMocks();
  await wipePhone();
  const repository = await sqliteRepository();
  for (const [index, [one, values]] of Object.entries(records).entries()) {
    const createdAt = `2027-01-06T12:0${index}:00.000Z`;
    await repository.save({ ...recordOf(one, values), createdAt }, 'none');
  }
  await reopen(id);
}

test('one day’s spreadsheet says what its job doubts', async () => {
  await launchOn('wednesday', WEEK);
  await tap('more-hand-over', 'copy-table');
  await settle(1000);
  expect(copied()).toMatch(/It counts 380\.00.ft/);
});

test('an overlap stops the spreadsheet until one tap mends it, and then the week adds up', async () => {
  await launchOn('wednesday', WEEK);
  await tap('results-toggle');
  expect(byId('to-date-error')).toHaveTextContent(/380\.00.ft/);
  expect(shows('overlap-mend')).toBe(true);
  await tap('job-days', 'copy-job-table');
  expect(setStringAsync).not.toHaveBeenCalled();
  expect(byId('toast')).toHaveTextContent(/Jan 6, 2027.*380\.00.ft/);

  screen.unmount();
  await reopen('wednesday');
  await tap('results-toggle', 'overlap-mend', 'save');
  screen.unmount();
  await reopen('friday');
  await tap('results-toggle');

  // 5230 ft at 0.11 ton, and a driveway of 8.25.
  expect(byId('result-to-date-theoretical')).toHaveTextContent(/583\.55/);
  expect(byId('result-to-date-net')).toHaveTextContent(/577\.90/);
  await tap('copy', 'pdf');
  const [[{ html }]] = printToFileAsync.mock.calls;
  for (const form of [copied(), textOfHtml(html)])
    expect(form).toContain('To date, 5 days: 577.90 tons placed, yield 99.0 %');
  await tap('job-days', 'copy-job-table');
  const rows = readTable(copied(), '\t');
  expect(sumOf(rows, 'Net (tons)')).toBeCloseTo(577.9, 4);
  expect(sumOf(rows, 'Theoretical (tons)')).toBeCloseTo(583.55, 4);
});

describe('a target far from its course’s', () => {
  const records = {
    monday: WEEK.monday,
    other: { ...WEEK.thursdayLeveling, course: 'SP-12.5' },
  };

  test('is asked about once', async () => {
    await launchOn('other', records);
    await tap('course-same', 'save');
    expect(shows('course-same')).toBe(false);
    screen.unmount();
    await reopen('other');
    expect(shows('course-same')).toBe(false);
  });

  test('is given another course from those used', async () => {
    await launchOn('other', { leveling: WEEK.mondayLeveling, ...records });
    await tap('course-another');
    expect(byId('course').props.value).toBe('');
    fireEvent.changeText(byId('course'), 'lev');
    await settle();
    await tap('course-offer', 'results-toggle');
    expect(byId('result-to-date-net')).toHaveTextContent(/304\.00/);
  });
});

test('an overlap and its mend stand above the form', async () => {
  await launchOn('wednesday', WEEK);
  expect(byId('job-doubt')).toHaveTextContent(/380\.00.ft/);
  await tap('overlap-mend');
  expect(shows('job-doubt')).toBe(false);
});

describe('a day with no course', () => {
  const records = {
    monday: { ...WEEK.monday, course: '' },
    tuesday: WEEK.tuesday,
  };

  test.each(['monday', 'tuesday'])(
    'holds up the total of the course that goes on from it, until one tap on %s',
    async (id) => {
      await launchOn(id, records);
      await tap('copy');
      expect(copied()).toMatch(/To date, .*: no total/);
      await tap('course-name-all');
      await settle(1000);
      expect(shows('job-doubt')).toBe(false);
      await tap('save');
      screen.unmount();
      await reopen('tuesday');
      await tap('copy');
      // 5 loads of 22.4, and 8 of 22.5.
      expect(copied()).toContain('To date, 2 days: 292.00 tons');
    }
  );

  test('is asked about when it comes later, on the same stations', async () => {
    await launchOn('first', { first: WEEK.monday, other: records.monday });
    expect(byId('job-doubt')).toHaveTextContent(/no course may be SP-12.5/);
  });

  test.each([
    [
      'on the same road',
      {
        ...WEEK.monday,
        course: 'Lift 2',
        mode: 'total',
        total: '112',
        tickets: [],
        checks: [],
      },
    ],
    ['at another rate', WEEK.thursdayLeveling],
  ])('is apart from a course %s', async (_how, other) => {
    await launchOn('other', { monday: records.monday, other });
    await tap('copy');
    expect(copied()).toMatch(/To date, 1 day: \d/);
  });
});

test('Next day asks where a night ended that went far past its plan', async () => {
  const night = {
    job: 'J',
    rate: '165',
    width: '12',
    start: '30000',
    end: '29000',
  };
  await launchOn('one', { one: { ...night, total: '154' } });
  await tap('next-day');
  expect(screen.getByText(/past 290\+00.00, to 286\+00.00/)).toBeTruthy();
});

test('Next day asks where to go on from after a pass that came back', async () => {
  const pass = { job: 'J', rate: '165', width: '12', pavingDate: '2027-01-04' };
  await launchOn('out', {
    out: { ...pass, start: '10000', end: '12000', total: '224' },
    back: { ...pass, start: '12000', end: '11800', total: '22' },
  });
  await tap('next-day', 'next-day-own');
  await settle(1000);
  expect(byId('start').props.value).toBe('120+00');
});

test.each([
  ['next-day', 'leave-discard', ['100+00', '12']],
  ['new-from-this', 'leave-discard', ['100+00', '12']],
  ['next-day', 'leave-save', ['112+00', '13']],
])(
  '%s and %s carry only the edits that are kept',
  async (way, answer, shown) => {
    const day = {
      job: 'J',
      rate: '165',
      width: '12',
      start: '10000',
      end: '11200',
    };
    await launchOn('one', { one: { ...day, total: '133' } });
    fireEvent.changeText(byId('width'), '13');
    await tap(way, answer);
    await settle(1000);
    expect(shows('leave-stay')).toBe(false);
    expect(['start', 'width'].map((id) => byId(id).props.value)).toEqual(shown);
  }
);

test('a start is not offered beyond the day’s first check', async () => {
  const checks = [{ afterTicket: 1, station: '124+50' }];
  await launchOn('wednesday', {
    ...WEEK,
    wednesday: { ...WEEK.wednesday, checks },
  });
  expect(['overlap-mend', 'overlap-keep'].filter(shows)).toEqual([
    'overlap-keep',
  ]);
});

test('a day that runs into the next says so above its form', async () => {
  await launchOn('tuesday', WEEK);
  expect(byId('job-doubt')).toHaveTextContent(/Jan 6, 2027.*380\.00.ft/);
});

test('with no job, Next day asks for one and gives it to both days', async () => {
  await launchOn('monday', { monday: { ...WEEK.monday, job: '' } });
  await tap('next-day');
  expect(byId('name-hint')).toHaveTextContent(/Name the job/);
  fireEvent.changeText(byId('job'), 'I-4');
  await settle();
  await tap('next-day');
  await settle(1000);
  await settle(1000);
  expect(byId('job').props.value).toBe('I-4');
  expect(byId('start').props.value).toBe('110+00');
  expect(query(`SELECT job FROM Calculation WHERE id = 'monday'`)).toEqual([
    { job: 'I-4' },
  ]);
});

test('an empty form keeps Share text, Copy and PDF in view, and gathers the rest', async () => {
  await wipePhone();
  await launch('/yield');
  await tap('results-toggle');
  const ways = [
    'share',
    'copy',
    'pdf',
    'report',
    'copy-table',
    'share-csv',
    'next-day',
    'new-from-this',
  ];
  expect(ways.filter(shows)).toEqual(ways.slice(0, 3));
});

test('a record with loads and a date still to come offers today’s', async () => {
  const day = { rate: '165', width: '12', start: '0', end: '1000' };
  await launchOn('next', { next: { ...day, pavingDate: '2999-01-07' } });
  expect(shows('early-date')).toBe(false);
  await keys('110', 'total');
  await tap('date-today');
  expect(byId('paving-date')).toHaveTextContent(
    new Date().toLocaleDateString('en-US', { dateStyle: 'medium' })
  );
  expect(shows('early-date')).toBe(false);
});
