import fc from 'fast-check';

import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import {
  dayLinesOf,
  sheetOf,
} from '@/features/yield/domain/hand-over/spreadsheet/sheet';
import {
  asCsv,
  asTabbed,
} from '@/features/yield/domain/hand-over/spreadsheet/write';

import shift from '../fixtures/night-shift.json';
import { figuresOf, MIXES, NOW, outcomeOf } from '../support/cases';
import { readTables, sumOf } from '../support/csv';
import { NIGHTS, WHOLE_SHIFT } from '../support/nights';
import { paste } from '../support/pasting';

const [FIRST, SECOND] = NIGHTS;

function sheetFor(...cases) {
  const analyses = cases.map((values) => outcomeOf(values).numbers);
  const days = analyses.map((analysis, index) =>
    dayLinesOf(dayOf(analysis, { id: `d${index}`, createdAt: NOW }), analysis)
  );
  return sheetOf(days, analyses[0]);
}

const csvOf = (...cases) => asCsv(sheetFor(...cases)._unsafeUnwrap());
const tablesOf = (...cases) => readTables(csvOf(...cases));

function sumsOf({ stretches, loads }, unit = 'tons') {
  return {
    'area-sy': sumOf(stretches, 'Area (sy)'),
    theoretical: sumOf(stretches, `Theoretical (${unit})`),
    net: sumOf(stretches, `Net (${unit})`),
    ticketed: sumOf(loads, `Quantity (${unit})`),
  };
}

function expectSums(sums, figures) {
  for (const [key, figure] of Object.entries({
    ticketed: figures.net,
    ...figures,
  }))
    if (key in sums) expect(Math.abs(sums[key] - figure)).toBeLessThan(0.00501);
}

test('a night has a row for each stretch and extra area, then its tickets', () => {
  const lines = csvOf(FIRST).slice(1).split('\r\n');
  expect(lines.slice(0, 2)).toEqual([
    'Date,Lane,From station,To station,Loads,Length (ft),Width (ft),Area (sy),Net (tons),Theoretical (tons),Target spread (lb/sy),Actual spread (lb/sy),Yield (%),Remark',
    '2027-01-04,R1,100+00.00,109+90.00,5,990.00,12.00,1320.00,109.99,108.90,165.0,166.7,101.0,',
  ]);
  expect(lines.slice(3, 5)).toEqual([
    '2027-01-04,R1,119+85.00,127+35.00,5,750.00,12.00,1000.00,109.55,82.50,165.0,165.7,100.4,What was placed also covers the 2 extra areas below.',
    '2027-01-04,Driveway 121+40,,,,,,109.81,,9.059325,165.0,,,Extra area.',
  ]);
  expect(lines[6]).toMatch(
    /^2027-01-04,L1,127\+00.00,118\+40.00,5,860.00,11.00,/
  );
  expect(lines.slice(8, 11)).toEqual([
    '',
    'Date,Kind,Ticket,Quantity (tons),Reason,Note',
    '2027-01-04,Ticket,481001,21.62,,',
  ]);
  expect(lines.at(-1)).toBe('2027-01-04,Deduction,481017,-21.91,Returned,');
});

test('a job’s days come in order, and add up to its figures to date', () => {
  const tables = tablesOf(SECOND, FIRST);
  expect(tables.stretches.map((row) => row.Date.at(-1)).join('')).toBe(
    '444444455'
  );
  expectSums(sumsOf(tables), {
    'area-sy': 8393.42,
    theoretical: 692.46,
    net: 704.05,
  });
});

test('a stretch that crosses lanes names them, and the shift adds up', () => {
  const tables = tablesOf(WHOLE_SHIFT);
  expectSums(sumsOf(tables), shift.expect);
  expect(
    tables.stretches.filter(({ Remark }) => / to .*; .* to /.test(Remark))
  ).not.toEqual([]);
});

test('with no checks there is a row for each segment, and no net is made up for it', () => {
  const { stretches, loads } = tablesOf({
    material: 'concrete',
    total: '250',
    segments: [
      { start: '0', end: '500', width: '12', depth: '6' },
      { start: '500', end: '1000', width: '14', depth: '6' },
    ],
  });
  expect(
    stretches.map((row) => [row.Lane, row['Net (cy)'], row['Yield (%)']])
  ).toEqual([
    ['Segment 1', '', ''],
    ['Segment 2', '', ''],
    ['Whole section', '250.00', '103.8'],
  ]);
  expect(Object.keys(stretches[0]).join()).not.toContain('spread');
  expectSums(sumsOf({ stretches, loads }, 'cy'), {
    theoretical: 240.74,
    net: 250,
  });
});

test('an unfinished day stops at its latest check, and says what it leaves out', () => {
  const tables = tablesOf({
    ...SECOND,
    finish: undefined,
    checks: SECOND.checks.slice(0, 1),
  });
  expectSums(sumsOf(tables), { net: 109.81, ticketed: 175.61 });
  expect(tables.stretches.at(-1).Remark).toBe(
    'Unfinished, and counted to 97+15.00. That leaves out 65.80 tons.'
  );
});

test('a day with a problem stops the export, and is handed back', () => {
  expect(
    sheetFor(SECOND, { ...FIRST, rate: '0' })._unsafeUnwrapErr().date
  ).toBe('2027-01-04');
});

test('any finished day’s columns add up to the screen’s figures', () => {
  const some = (one, maxLength, minLength = 0) =>
    fc.array(one, { minLength, maxLength });
  const size = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((n) => String(n / 100));
  const anyDay = fc.record({
    mix: fc.constantFrom(
      ...MIXES.filter(({ material }) => material !== 'soil')
    ),
    lanes: some(
      fc.record({
        width: size(8, 14),
        endWidth: fc.option(size(0, 14), { nil: undefined }),
        depth: size(1, 4),
        checked: fc.boolean(),
      }),
      4
    ),
    tickets: some(size(5, 12), 9, 5),
    areas: some(
      fc.record({
        sy: size(1, 300),
        depth: size(1, 4),
        afterTicket: fc.nat(5),
      }),
      3,
      1
    ),
    unused: size(1, 4),
  });
  fc.assert(
    fc.property(anyDay, ({ mix, lanes, tickets, areas, unused }) => {
      const values = {
        ...{
          ...mix,
          tickets,
          finish:
            lanes.length > 0
              ? `${lanes.length * 700 - 700 + 533}`
              : 'as planned',
          deductions: [{ quantity: unused }],
        },
        areas: [...areas].sort((a, b) => a.afterTicket - b.afterTicket),
        // Extra areas alone are a section only under Constant.
        section: lanes.length > 0 ? 'segments' : 'constant',
        segments: lanes.map((lane, at) => ({
          ...lane,
          start: `${at * 700}`,
          end: `${at * 700 + 533}`,
        })),
        moves: lanes.slice(1).map((_lane, at) => ({
          afterTicket: at + 1,
          left: `${at * 700 + 533}`,
          segment: at + 2,
        })),
        checks: lanes.flatMap(({ checked }, at) =>
          checked
            ? [
                {
                  afterTicket: at + 1,
                  station: `${at * 700 + 211}`,
                },
              ]
            : []
        ),
      };
      const unit = mix.material === 'concrete' ? 'cy' : 'tons';
      expectSums(sumsOf(tablesOf(values), unit), figuresOf(values));
    }),
    { numRuns: 80, seed: 14 }
  );
});

describe.each([
  ['the file', asCsv, ','],
  ['the copy', asTabbed, '\t'],
])('in %s', (_name, write, delimiter) => {
  test.each([
    ['a night', [FIRST], 528.44],
    [
      'a job',
      [
        FIRST,
        {
          ...SECOND,
          deductions: [
            { quantity: '3.5', reason: 'unused', note: '=2 loads, "cold"' },
          ],
        },
      ],
      700.55,
    ],
    [
      'a single total',
      [
        {
          ...SECOND,
          mode: 'total',
          checks: [],
          finish: 'as planned',
          segments: [{ start: '0', end: '90', width: '12' }],
          total: '10.5',
          deductions: [{ quantity: '1' }],
        },
      ],
      9.5,
    ],
  ])('the ticket rows of %s paste back to the same net', (_what, days, net) => {
    // A list of several days asks which of them count.
    const taps = days.length > 1 ? [['2027-01-04', '2027-01-05']] : [];
    const whole = write(sheetFor(...days)._unsafeUnwrap());
    for (const text of [whole, whole.split('\r\n\r\n')[1]]) {
      const { ticket, deduction } = paste(text, { taps }).confirm();
      expect(
        sumOf(ticket, 'quantity') - sumOf(deduction, 'quantity')
      ).toBeCloseTo(net, 9);
    }
  });

  const labelled = (label) => {
    const segments = [{ ...SECOND.segments[0], label }];
    const deductions = [{ quantity: '1', note: label }];
    const sheet = sheetFor({ ...SECOND, segments, deductions })._unsafeUnwrap();
    const { stretches, loads } = readTables(write(sheet), delimiter);
    expect(loads.at(-1).Note).toBe(stretches[0].Lane);
    return stretches[0].Lane;
  };

  test.each([
    '=SUM(A1)',
    '-L1',
    '+1',
    '@a',
    ' =1',
    '\t=1',
    '=1\n2',
    '-1.5+2',
    '-1.5\n=1',
  ])('%j never becomes a formula', (label) =>
    expect(labelled(label)).toBe(`'${label}`)
  );

  test.each(['R1, "inside"', 'a\tb', 'two\nlines', 'Peña 🚧', 'a=b'])(
    '%j comes back as typed',
    (label) => expect(labelled(label)).toBe(label)
  );
});
