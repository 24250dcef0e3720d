import fc from 'fast-check';

import { figuresOf, outcomeOf } from '../support/cases';

const unitMistakeOf = (values) => outcomeOf(values).mistake;
const mended = (values) => ({ ...values, ...unitMistakeOf(values).values });

describe('Yield', () => {
  // 12 ft at 150 lb/sy is 0.1 ton for each foot.
  const RUN = { rate: '150', start: '0', end: '1200', width: '12' };
  const SHIFT = {
    rate: '110',
    segments: [{ start: '0', end: '3000', width: '12' }],
    tickets: ['22', '22', '22'],
  };

  test.each([
    [{ total: '240000' }, 'Is 240000 pounds?', {}],
    [{ end: '6800', total: '1360000' }, 'Is 1360000 pounds?', {}],
    [{ end: '12', total: '120' }, 'Did you mean 12+00?', {}],
    [{ start: '10', end: '22', total: '120' }, 'mean 10+00 to 22+00?', {}],
    [{ start: '10000', end: '112', total: '120' }, 'mean 112+00?', {}],
    [{ rate: '110', total: '176' }, '110 lb/sy per inch?', { depth: '2' }],
    [{ rate: '110', total: '110' }, '110 lb/sy per inch?', { depth: '1.25' }],
    [
      { rateBasis: 'perInch', rate: '145', depth: '2', total: '174' },
      '145 pcf?',
      {},
    ],
    [{ rate: '145', total: '174' }, '145 pcf?', { depth: '2' }],
  ])('%j: %s', (typed, question, asked) => {
    const values = { ...RUN, ...typed };
    expect(unitMistakeOf(values).text).toContain(question);
    expect(figuresOf({ ...mended(values), ...asked }).yield).toBe('100.0');
  });

  test('a rate per inch is named at a check, mid-shift', () => {
    const checks = [{ station: '450', afterTicket: 3 }];
    const values = { ...SHIFT, checks };
    expect(unitMistakeOf(values).values).toEqual({ rateBasis: 'perInch' });
  });

  test.each([
    ['its yield', { rate: '165', total: '220' }],
    ['its yield, at a rate that could be pcf', { total: '200' }],
    ['its length, before any load', { tickets: [] }],
  ])('one segment’s 30 for 30+00 is named by %s', (_name, placed) => {
    const segments = [{ start: '1000', end: '30', width: '12' }];
    const { text, rows } = unitMistakeOf({ rate: '150', segments, ...placed });
    expect(text).toContain('Did you mean 30+00?');
    expect(rows.segment).toMatchObject([{ startStaFt: 1000, endStaFt: 3000 }]);
  });

  test('segments typed as bare stations are mended together', () => {
    const segments = [
      { start: '0', end: '5', width: '12' },
      { start: '5', end: '12.5', width: '12' },
    ];
    const { rows } = unitMistakeOf({ rate: '150', segments, total: '125' });
    expect(rows.segment).toMatchObject([
      { startStaFt: 0, endStaFt: 500 },
      { startStaFt: 500, endStaFt: 1250 },
    ]);
  });

  test.each([
    ['a heavy night', { rate: '165', total: '200' }],
    ['a big day in tons', { end: '25000', total: '2500' }],
    ['a station half typed', { end: '12', total: '120', typing: 'end' }],
    ['a typed plus', { end: '0+12', total: '120' }],
    ['a short slab that ran over', { rate: '165', end: '40', total: '9' }],
    [
      'a truck still unloading at the first check',
      {
        ...SHIFT,
        checks: [{ station: '300', afterTicket: 2 }],
      },
    ],
  ])('names no mistake for %s', (_name, typed) => {
    expect(unitMistakeOf({ ...RUN, ...typed })).toBeNull();
  });

  test('names no slip on a run that is merely unfinished', () => {
    const feet = fc.integer({ min: 0, max: 20000 });
    const share = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(
        feet,
        feet,
        share,
        fc.boolean(),
        (one, other, percent, byTicket) => {
          // A part total on a backward run can look just like a bare end.
          fc.pre((byTicket ? Math.abs(other - one) : other - one) > 100);
          const tons = (Math.abs(one - other) * percent) / 1000;
          const placed = byTicket ? { tickets: [tons] } : { total: tons };
          expect(
            unitMistakeOf({ ...RUN, start: one, end: other, ...placed })
          ).toBeNull();
        }
      )
    );
  });
});

describe('Distance', () => {
  // 12 ft at 150 lb/sy is 0.1 ton for each foot.
  const LANE = { tool: 'distance', rate: '150', start: '1000', width: '12' };

  test.each([
    [{ available: '44000' }, 'Is 44000 pounds?', { length: '220.00' }],
    [
      { availableAs: 'loads', loadCount: '2', loadSize: '43000' },
      'Is 43000 pounds?',
      { length: '430.00' },
    ],
    [
      { start: '112', target: '12000' },
      'Did you mean 112+00?',
      { needed: '80.00' },
    ],
    [
      { start: '108', filledAt: '10600', available: '20' },
      'Did you mean 108+00?',
      { 'end-station': '110+00.00' },
    ],
    [
      { start: '2270', target: '20', direction: 'down', available: '22' },
      'Did you mean 20+00?',
      { needed: '27.00' },
    ],
    [{ target: '22' }, 'Did you mean 22+00?', { needed: '120.00' }],
    [
      { start: '10', target: '22', available: '100' },
      'Did you mean 10+00 to 22+00?',
      { needed: '120.00' },
    ],
  ])('%j: %s', (typed, question, figures) => {
    const values = { ...LANE, ...typed };
    expect(unitMistakeOf(values).text).toContain(question);
    expect(figuresOf(mended(values))).toMatchObject(figures);
    expect(unitMistakeOf(mended(values))).toBeNull();
  });

  test('where the plus is typed, the mend writes it', () => {
    const values = {
      ...LANE,
      stationStyle: 'explicit',
      start: '10+00',
      target: '20',
    };
    expect(unitMistakeOf(values).label).toBe('Use 20+00');
    expect(figuresOf(mended(values)).needed).toBe('100.00');
  });

  test.each([
    ['a whole job’s tons', { available: '6000' }],
    ['tons that a far target needs', { available: '21000', target: '201000' }],
    ['yards', { material: 'soil', depth: '12', available: '44000' }],
    ['a short slab', { start: '0', target: '40' }],
    [
      'a short run, with material over',
      { start: '0', target: '40', available: '22' },
    ],
    ['a forgotten direction', { target: '500', available: '22' }],
    ['a typed plus', { target: '0+22' }],
    ['a station half typed', { target: '22', typing: 'target' }],
  ])('names no mistake for %s', (_name, typed) => {
    expect(unitMistakeOf({ ...LANE, ...typed })).toBeNull();
  });
});

// 1500 ft by 12 ft at 165 lb/sy is 165 tons.
test.each([
  ['100', '11500', { start: '10000' }],
  ['12', '2700', { start: '1200' }],
  ['1200', '27', { end: '2700' }],
])(
  'a run from %s to %s with 170 tons is mended at one end',
  (start, end, values) => {
    expect(
      outcomeOf({ rate: '165', start, end, width: '12', total: '170' }).mistake
        .values
    ).toEqual(values);
  }
);
