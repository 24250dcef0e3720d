import fc from 'fast-check';

import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import {
  allDays,
  jobAround,
} from '@/features/yield/domain/hand-over/job/totals';
import { linesOf } from '@/features/yield/domain/hand-over/spreadsheet/sheet';
import {
  asCsv,
  asTabbed,
} from '@/features/yield/domain/hand-over/spreadsheet/write';

import shift from '../fixtures/night-shift.json';
import { figuresOf, MIXES, NOW, outcomeOf } from '../support/cases';
import { readTable, sumOf } from '../support/csv';
import { NIGHTS, WHOLE_SHIFT } from '../support/nights';
import { paste } from '../support/pasting';

const [FIRST, SECOND] = NIGHTS;

const SHORT = 'Estimate. Not for acceptance or payment.';

function sheetFor(table, ...cases) {
  const analyses = cases.map((values) => outcomeOf(values).numbers);
  const days = analyses.map((analysis, index) =>
    dayOf(analysis, { id: String(index), createdAt: NOW })
  );
  return allDays(jobAround(days[0], days)).flatMap((day) =>
    linesOf(table, day, analyses[day.id])
  );
}

const csvOf = (table, ...cases) => asCsv(sheetFor(table, ...cases));
const tablesOf = (...cases) => ({
  stretches: readTable(csvOf('stretches', ...cases)),
  loads: readTable(csvOf('tickets', ...cases)),
});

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

describe('a night’s file holds one table, whose rows say whose they are', () => {
  const linesIn = (table) =>
    csvOf(table, { ...FIRST, course: 'Lift 1' })
      .slice(1)
      .split('\r\n');
  const OWNER = 'SR 50 SP-12.5,Lift 1,Asphalt';

  test('a row for each stretch, with its extra areas', () => {
    const lines = linesIn('stretches');
    expect(lines).toHaveLength(1 + FIRST.checks.length);
    expect(lines.slice(0, 2)).toEqual([
      'Date,Lane,From station,To station,Loads,Length (ft),Width (ft),Area (sy),Net (tons),Theoretical (tons),Target spread (lb/sy),Actual spread (lb/sy),Yield (%),Remark,Job,Course,Material,Assumption,Disclaimer',
      `2027-01-04,R1,100+00.00,109+90.00,5,990.00,12.00,1320.00,109.99,108.90,165.0,166.7,101.0,,${OWNER},,${SHORT}`,
    ]);
    // 1000 + 109.81 + 212.5 sy, at 0.0825 ton each.
    expect(lines[3]).toMatch(
      /^2027-01-04,R1,119\+85.00,127\+35.00,5,750.00,12.00,1322.31,109.55,109.090575,165.0,165.7,100.4,.*Driveway 121\+40.*Side street/
    );
  });

  test('a wholly rejected truck is no load laid', () => {
    expect(linesIn('stretches')[4]).toMatch(
      /^2027-01-04,L1,127\+00.00,118\+40.00,4,860.00,11.00,/
    );
  });

  test('a row for each ticket and deduction', () => {
    const lines = linesIn('tickets');
    expect(lines).toHaveLength(1 + FIRST.tickets.length + 1);
    expect([lines[0], lines[1], lines.at(-1)]).toEqual([
      'Date,Kind,Ticket,Quantity (tons),Reason,Note,Job,Course,Material,Lane,Disclaimer',
      `2027-01-04,Ticket,481001,21.62,,,${OWNER},,${SHORT}`,
      `2027-01-04,Deduction,481017,-21.91,Returned,,${OWNER},,${SHORT}`,
    ]);
  });
});

describe('a row states its assumption, and the effect', () => {
  const RUN = { start: '0', end: '1000', width: '12', finish: 'as planned' };
  // 2 in at Gmm 2.5 is 234 lb/sy solid: 156 tons, or 144.3 at 92.5 %.
  const MAT = {
    ...RUN,
    method: 'thicknessGmm',
    gmm: '2.5',
    depth: '2',
    total: '144.3',
  };

  test.each([
    [
      { ...MAT, density: '100', densityUnchosen: true },
      '92.5',
      /No density was chosen.*92\.5 %.*100\.0 %/,
    ],
    [{ ...MAT, density: '92.5' }, '100.0', /92\.5 % density/],
    // 6 in at 120 pcf is 360 dry tons. With 1 % of water, the yield is 110.5.
    [
      {
        ...RUN,
        material: 'limerock',
        mdd: '120',
        compaction: '100',
        depth: '6',
        total: '401.76',
      },
      '111.6',
      /Moisture is blank.*1\.1 points/,
    ],
  ])('%j', (values, percent, assumption) => {
    expect(tablesOf(values).stretches).toMatchObject([
      {
        'Yield (%)': percent,
        Assumption: expect.stringMatching(assumption),
        Disclaimer: SHORT,
      },
    ]);
  });
});

test('a job’s days come in order, and add up to its figures to date', () => {
  const tables = tablesOf(SECOND, FIRST);
  expect(tables.stretches.map((row) => row.Date.at(-1)).join('')).toBe(
    '4444455'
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

test('with no checks there is one row, and no net is made up for a segment', () => {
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
  ).toEqual([['Segment 1, Segment 2', '250.00', '103.8']]);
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
    'Unfinished, and counted to 97+15.00. That leaves out 65.80 tons delivered.'
  );
});

test.each(['stretches', 'tickets'])(
  'a day with a problem has no %s',
  (table) => {
    expect(sheetFor(table, { ...FIRST, rate: '0' })).toEqual([]);
  }
);

test('any finished day’s columns add up to the screen’s figures, and each row’s own cells give its yield', () => {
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
      const tables = tablesOf(values);
      expectSums(sumsOf(tables, unit), figuresOf(values));
      for (const row of tables.stretches) {
        const [net, theoretical] = [
          row[`Net (${unit})`],
          row[`Theoretical (${unit})`],
        ];
        const cells = [[(100 * net) / theoretical, 'Yield (%)']];
        if (mix.material === 'asphalt')
          cells.push(
            [(2000 * net) / row['Area (sy)'], 'Actual spread (lb/sy)'],
            [(2000 * theoretical) / row['Area (sy)'], 'Target spread (lb/sy)']
          );
        // A tenth's rounding, and that of the six places in the cells.
        for (const [worked, column] of cells)
          expect(Math.abs(worked - row[column])).toBeLessThan(
            0.05 + Math.abs(worked) * 1e-4
          );
      }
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
    const taps = days.length > 1 ? ['Count all'] : [];
    const text = write(sheetFor('tickets', ...days));
    const { ticket, deduction } = paste(text, { taps }).confirm();
    expect(
      sumOf(ticket, 'quantity') - sumOf(deduction, 'quantity')
    ).toBeCloseTo(net, 9);
  });

  const labelled = (label) => {
    const segments = [{ ...SECOND.segments[0], label }];
    const deductions = [{ quantity: '1', note: label }];
    const [stretches, loads] = ['stretches', 'tickets'].map((table) =>
      readTable(
        write(sheetFor(table, { ...SECOND, segments, deductions })),
        delimiter
      )
    );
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
