import fc from 'fast-check';
import { errAsync } from 'neverthrow';

import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { inputsOf as storedInputs } from '@/calculation/domain/form-values';
import { NO_ADDITIONS } from '@/calculation/domain/report/blocks';
import { daysAfter } from '@/core/helpers/dates';
import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import {
  toDateGroups,
  totalNotes,
} from '@/features/yield/domain/hand-over/job/describe';
import { pavingDateOf } from '@/features/yield/domain/hand-over/job/filing';
import {
  jobKeyOf,
  namesToOffer,
} from '@/features/yield/domain/hand-over/job/names';
import {
  daysToDate,
  jobAround,
} from '@/features/yield/domain/hand-over/job/totals';
import { carriedOn } from '@/features/yield/domain/hand-over/next-day';
import { sameSection } from '@/features/yield/domain/hand-over/templates';
import { YIELD_TOOL } from '@/features/yield/domain/tool';
import { createJobStore } from '@/features/yield/presentation/job/job-store';
import { TOOLS } from '@/wiring/tools';

import real from '../fixtures/real-night.json';
import { NOW, outcomeOf } from '../support/cases';
import { open, openCase } from '../support/editor';
import { NIGHTS } from '../support/nights';
import {
  draftOf,
  faultOf,
  recordOf,
  sqliteRepository,
  valueOf,
} from '../support/records';
import { disk, query } from '../support/sqlite';

const [FIRST, SECOND] = NIGHTS;
const TODAY = { id: 'today', createdAt: NOW };

/** 12 ft at 150 lb/sy takes a ton every 10 ft. */
const day = (date, feet, total, more) => ({
  ...{ job: 'Ramp', rate: '150', start: '0', width: '12', total },
  ...{
    pavingDate: `2027-01-${date}`,
    end: String(feet),
    finish: 'as planned',
    ...more,
  },
});

/** One load on a long section, with no check yet. */
const begun = (date, more) =>
  day(date, 5000, '', {
    tickets: ['20'],
    finish: undefined,
    stillPaving: true,
    ...more,
  });

async function saving(cases, repository = createMemoryRepository(TOOLS)) {
  for (const [index, values] of cases.entries())
    await valueOf(repository.save(recordOf(`day ${index}`, values), 'none'));
  return repository;
}

async function seenFrom(repository, values, identity = TODAY) {
  const outcome = outcomeOf(values);
  const analysis = outcome.numbers;
  const jobs = createJobStore(repository);
  const saved = await valueOf(jobs.load(analysis.inputs.values));
  const job = jobAround(dayOf(analysis, identity), saved);
  const figures = toDateGroups(job, analysis).flatMap((one) => one.figures);
  return {
    ...Object.fromEntries(
      figures.map(({ key, text }) => [key, text.split(' ')[0]])
    ),
    notes: totalNotes(daysToDate(job), analysis.unit),
    report: JSON.stringify(await valueOf(jobs.toDate(outcome, identity))),
  };
}

describe.each([
  ['SQLite', sqliteRepository],
  ['memory', () => createMemoryRepository(TOOLS)],
])('in the %s repository', (_name, create) => {
  test('the two nights add up to their published figures', async () => {
    const [first, second] = real.nights.map((night) => night.expect);
    const figures = await seenFrom(
      await saving([FIRST], await create()),
      SECOND
    );
    for (const [key, figure] of Object.entries(second))
      expect(figures[key.startsWith('to-') ? key : `today-${key}`]).toBe(
        figure
      );
    for (const [key, figure] of Object.entries(first))
      expect(figures[`previous-${key}`]).toBe(figure);
    expect(figures['to-date-difference']).toBe('+11.59');
  });

  test('a job is its name, whatever the case or spacing, and its material', async () => {
    const repository = await saving(
      [
        day('01', 100, '1', { job: ' PEÑA  ramp' }),
        day('01', 100, '2', { job: 'peñaRamp' }),
        day('01', 100, '4', { job: 'Peña Ramp 2' }),
        day('01', 100, '8', { job: '' }),
        day('01', 100, '16', {
          job: 'Peña Ramp',
          material: 'concrete',
          depth: '6',
        }),
        day('01', 100, '32', { job: `%'); --` }),
      ],
      await create()
    );
    const netOf = async (job) =>
      (await seenFrom(repository, day('02', 100, '64', { job })))[
        'to-date-net'
      ];
    expect(await netOf('Peña Ramp')).toBe('67.00');
    expect(await netOf(`%'); --`)).toBe('96.00');
    expect(
      (await seenFrom(repository, day('02', 1, '1', { job: ' ' }))).report
    ).toBe(JSON.stringify(NO_ADDITIONS));
  });
});

test('quantities are added and then divided', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.integer({ min: 1, max: 9000 }),
          fc.integer({ min: 1, max: 99_999 })
        ),
        { minLength: 1, maxLength: 30 }
      ),
      async (days) => {
        const [today, ...earlier] = days.map(([feet, cents], index) =>
          day(index ? '01' : '02', feet, String(cents / 100))
        );
        const [feet, cents] = days.reduce((a, b) => [a[0] + b[0], a[1] + b[1]]);
        const figures = await seenFrom(await saving(earlier), today);
        expect(figures['to-date-net']).toBe((cents / 100).toFixed(2));
        expect(figures['to-date-theoretical']).toBe((feet / 10).toFixed(2));
        expect(
          Math.abs(figures['to-date-yield'] - (10 * cents) / feet)
        ).toBeLessThan(0.0501);
      }
    ),
    { numRuns: 15, seed: 14 }
  ));

test('a day counts once, as it stands, and later days are not in its total', async () => {
  const repository = await saving([
    day('01', 100, '1'),
    day('02', 100, '2'),
    day('03', 100, '4'),
  ]);
  const identity = { id: 'day 1', createdAt: NOW };
  expect(
    await seenFrom(repository, day('02', 100, '20'), identity)
  ).toMatchObject({
    'previous-net': '1.00',
    'to-date-net': '21.00',
  });
  expect(
    (await seenFrom(repository, day('04', 100, '20'), identity))['to-date-net']
  ).toBe('25.00');
});

test('editing or deleting a day corrects the totals, whatever result is cached', async () => {
  const repository = await saving([day('01', 100, '10'), day('02', 100, '11')]);
  const net = async () =>
    (await seenFrom(repository, day('03', 100, '9')))['to-date-net'];
  const result = { complete: true, netPlacedQty: 999 };
  await repository.save(
    { ...recordOf('day 0', day('01', 100, '12')), result },
    'none'
  );
  expect(await net()).toBe('32.00');
  await repository.remove('day 1');
  expect(await net()).toBe('21.00');
});

test('an unfinished day counts to its latest check, and is marked', async () => {
  const midShift = {
    ...FIRST,
    finish: undefined,
    moves: [],
    checks: FIRST.checks.slice(0, 1),
    segments: FIRST.segments.slice(0, 1),
    tickets: FIRST.tickets.slice(0, 6),
    areas: [],
    deductions: [],
  };
  const ofJob = { job: FIRST.job, rate: FIRST.rate };
  const noCheck = begun('05', { ...ofJob, firstTicketNo: 9001 });
  const planned = day('05', 5000, '', { ...ofJob, finish: undefined });
  const figures = await seenFrom(await saving([midShift, noCheck, planned]), {
    ...SECOND,
    pavingDate: '2027-01-06',
  });
  expect(figures).toMatchObject({
    'previous-net': '109.99',
    'previous-area-sy': '1320.00',
    'previous-theoretical': '108.90',
    notes: [
      'Jan 4, 2027 · R1: Unfinished, and counted to 109+90.00. That leaves out 21.98 tons delivered.',
      'Jan 5, 2027: Unfinished, with no check to count to. That leaves out 20.00 tons delivered.',
    ],
  });
  expect(figures.report).toContain('counted to 109+90.00');
});

test.each([
  ['an invalid input', { width: '999' }, 'Width: Must be'],
  [
    'a total that cannot be read',
    { total: '1x' },
    'Total quantity: Use digits',
  ],
  [
    'a negative net',
    { deductions: [{ quantity: '11' }] },
    'The net is negative',
  ],
  ['material but no rate', { rate: '' }, 'Missing: Spread rate'],
])(
  'a day with %s is named, and there is no total',
  async (_name, fault, cause) => {
    const broken = day('01', 100, '10', { title: 'North', ...fault });
    const repository = await saving([broken, day('02', 100, '11')]);
    const figures = await seenFrom(repository, day('03', 100, '9'));
    expect(figures).toMatchObject({
      'previous-net': '—',
      'today-net': '9.00',
      'to-date-net': '—',
      'to-date-yield': '—',
    });
    expect(figures.report).toMatch(
      new RegExp(`Jan 1, 2027 · North: [^"]*${cause}`)
    );
    expect(figures.report).not.toContain('20.00');

    await saving([{ ...broken, job: '' }], repository);
    expect(
      (await seenFrom(repository, day('03', 100, '9')))['to-date-net']
    ).toBe('20.00');
  }
);

test('a damaged day is named too, and a failed read is tried again', async () => {
  const repository = await saving([FIRST], await sqliteRepository());
  query(`UPDATE Ticket SET quantity = 'x' WHERE id = 't3'`);
  const figures = await seenFrom(repository, SECOND);
  expect(figures['to-date-net']).toBe('—');
  expect(figures.report).toContain('Jan 4, 2027: Its record is damaged');

  const loadMany = jest
    .fn(repository.loadMany)
    .mockReturnValueOnce(errAsync({ kind: 'readFailed' }));
  const jobs = createJobStore({ ...repository, loadMany });
  expect(await faultOf(jobs.toDate(outcomeOf(SECOND), TODAY))).toBe(
    'readFailed'
  );
  const { blocks } = await valueOf(jobs.toDate(outcomeOf(SECOND), TODAY));
  expect(blocks).toHaveLength(1);
});

test('days that are figured at different densities say so', async () => {
  const at = (date, density) =>
    day(date, 100, '10', {
      method: 'thicknessGmm',
      gmm: '2.5',
      depth: '2',
      density,
      lane: date,
    });
  const repository = await saving([at('01', '100')]);
  expect((await seenFrom(repository, at('02', '100'))).notes).toEqual([]);
  expect((await seenFrom(repository, at('02', '93'))).notes).toEqual([
    expect.stringContaining('not all figured at the same density'),
  ]);
});

test('a long job takes a few queries, not some for each day', async () => {
  const repository = await saving(
    Array.from({ length: 60 }, (_day, index) => ({
      ...FIRST,
      firstTicketNo: 100_000 + 100 * index,
      segments: FIRST.segments.map((one) => ({
        ...one,
        label: `${one.label} of road ${index}`,
      })),
    })),
    await sqliteRepository()
  );
  const before = disk.statements;
  expect((await seenFrom(repository, SECOND))['previous-net']).toBe('31706.40');
  expect(disk.statements - before).toBeLessThan(30);
});

test('edits that resume as a copy do not count their day twice', async () => {
  const repository = await saving([FIRST]);
  await repository.saveDraft(draftOf('old', 'day 0', FIRST));
  const copy = await open(repository, { draft: 'old' });
  await copy.saver.save();
  expect(await valueOf(repository.list(9))).toHaveLength(2);
  const later = { ...SECOND, pavingDate: '2027-02-01' };
  expect((await seenFrom(repository, later))['previous-net']).toBe('528.44');
});

test('each job is offered once, under the spelling used last', () => {
  const used = ['SR 50 FC-5', 'sr50 fc-5', ' ', 'I-4 ramp', 'SR 50 SP-12.5 '];
  expect(namesToOffer(used, '')).toEqual([
    'SR 50 FC-5',
    'I-4 ramp',
    'SR 50 SP-12.5',
  ]);
  expect(namesToOffer(used, 'sr 50 s')).toEqual(['SR 50 SP-12.5']);
  expect(namesToOffer(used, 'sr-50 s')).toEqual(['SR 50 SP-12.5']);
  expect(namesToOffer(used, 'i-4 RAMP')).toEqual([]);
});

describe('the paving date', () => {
  afterEach(() => jest.useRealTimers());

  test('starts as the day it was made, and does not move on Save', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 50) });
    const app = await open(createMemoryRepository(TOOLS));
    app.type({ total: '5' });
    jest.setSystemTime(new Date(2027, 0, 7, 4));
    await app.saver.save();
    const [{ summary }] = await valueOf(app.repository.list(1));
    expect(summary.inputs.pavingDate).toBe('2027-01-06');
  });

  test('is the day it was made for a record that has none', () => {
    const createdAt = new Date(2026, 11, 31, 23, 59).toISOString();
    expect(pavingDateOf({ pavingDate: '' }, createdAt)).toBe('2026-12-31');
  });

  test.each([
    ['2027-03-14', 1, '2027-03-15'],
    ['2027-11-08', -1, '2027-11-07'],
    ['2028-03-06', -7, '2028-02-28'],
  ])('%s and %d days is %s', (date, days, then) => {
    expect(daysAfter(date, days)).toBe(then);
  });
});

describe('starting from a day', () => {
  const started = ({ values, rows }) =>
    storedInputs(
      YIELD_TOOL,
      {
        inputs: values,
        rows: { ...outcomeOf({}).numbers.inputs.rows, ...rows },
      },
      'autoPlus'
    );
  const next = (values) => started(carriedOn(outcomeOf(values).numbers));

  test('Next day opens the last lane where it stopped, with nothing placed', () => {
    const { values, rows } = next({ ...FIRST, title: 'Rain', notes: 'Wet' });
    expect(values).toMatchObject({
      ...{ job: real.job, rate: '165', mode: 'tickets', direction: 'down' },
      ...{ title: '', notes: '' },
    });
    expect(rows).toEqual({
      segment: [
        expect.objectContaining({
          label: 'L1',
          startStaFt: 10755,
          endStaFt: null,
          widthFt: 11,
        }),
      ],
      ...{
        ticket: [],
        deduction: [],
        check: [],
        area: [],
        move: [],
        finish: [],
      },
    });
  });

  test.each([
    [{ end: '10000' }, '10000'],
    [{ 'more-station': '10000' }, '10000'],
    [{ 'more-station': '13800' }, ''],
  ])('Next day opens a lone lane of %j, and orders up to %j', (plan, upTo) => {
    const { values } = next({
      ...{ rate: '165', start: '14000', width: '12', ...plan },
      tickets: ['22', '22'],
      checks: [{ afterTicket: 2, station: '13600' }],
    });
    expect(values).toMatchObject({
      start: '13600',
      end: '',
      'more-station': upTo,
    });
  });

  test.each([
    ['a widening', {}, [600, 2000, 14, null]],
    ['a taper', { endWidth: '12' }, [600, 2000, 14, 12]],
  ])('Next day keeps %s that lies ahead', (_name, shape, ahead) => {
    const { rows } = next({
      rate: '165',
      segments: [
        { label: 'R1', start: '0', end: '600', width: '12' },
        { start: '600', end: '2000', width: '14', ...shape },
        { label: 'L1', start: '2000', end: '0', width: '12' },
      ],
      tickets: ['22', '22'],
      checks: [{ station: '400', afterTicket: 2 }],
    });
    expect(
      rows.segment.map((one) => [
        one.startStaFt,
        one.endStaFt,
        one.widthFt,
        one.endWidthFt,
      ])
    ).toEqual([[400, 600, 12, null], ahead, [2000, 0, 12, null]]);
  });

  test('Next day keeps a plain form plain', () => {
    expect(
      next(day('09', 1250, '120', { material: 'concrete', depth: '2' })).values
    ).toMatchObject({
      ...{
        section: 'constant',
        start: '1250',
        end: '',
        width: '12',
        depth: '2',
      },
      total: '',
    });
  });

  test('Next day after a day with nothing placed starts where that was to', () => {
    expect(next(begun('01', { start: '300', tickets: [] })).values.start).toBe(
      '300'
    );
  });

  test('New from this keeps the job and the road that was paved, and asks for the course', () => {
    const template = sameSection(
      outcomeOf({ ...FIRST, course: 'SP-12.5' }).numbers
    );
    const { values, rows } = started(template);
    expect(values).toMatchObject({ job: real.job, course: '', rate: '165' });
    expect(template.focus).toBe('course');
    expect(rows.segment.map(({ endStaFt }) => endStaFt)).toEqual([
      12735, 10755,
    ]);
    expect([
      ...rows.ticket,
      ...rows.check,
      ...rows.area,
      ...rows.move,
      ...rows.finish,
    ]).toEqual([]);
  });
});

test.each([
  [FIRST, '528.44 tons · 100.9 %'],
  [
    { ...SECOND, finish: undefined, checks: SECOND.checks.slice(0, 1) },
    '175.61 tons · 104.7 % at the last check',
  ],
  [begun('01'), '20.00 tons so far'],
])('Home’s figures for a saved day, %#', async (values, figures) => {
  const app = await openCase(values);
  app.type({ notes: 'Edited' });
  await app.saver.save();
  const [{ summary }] = await valueOf(app.repository.list(1));
  expect(summary.inputs.job).toBe(values.job);
  expect(YIELD_TOOL.summarize(summary)).toBe(figures);
});

test.each([
  ['Oak St.', 'oak st', true],
  ['SR-50', 'SR 50', true],
  ['SR 50 - east', 'SR 50, East', true],
  ['SP-12.5', 'SP-1.25', false],
  ['Phase 1-2', 'Phase 12', false],
  ['-', '', false],
])('%s and %s are one name: %s', (one, other, same) => {
  expect(jobKeyOf(one) === jobKeyOf(other)).toBe(same);
});
