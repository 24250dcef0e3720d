import fc from 'fast-check';

import { problemsOf } from '@/calculation/domain/outcome';
import { roadTicks } from '@/features/distance/domain/road-ticks';

import { figuresOf, MIXES, outcomeOf } from '../support/cases';

// 12 ft at 150 lb/sy is 0.1 ton for each foot.
const LANE = { tool: 'distance', rate: '150', start: '1000', width: '12' };
const loadsOf = (values) => outcomeOf(values).tables()[0];

test('lists where each load ends, with a part load last', () => {
  expect(loadsOf({ ...LANE, available: '50', loadSize: '22' }).rows).toEqual([
    ['1', '12+20.00', '22.00 tons', '220.00 ft'],
    ['2', '14+40.00', '22.00 tons', '440.00 ft'],
    ['3', '15+00.00', '6.00 tons, a part load', '500.00 ft'],
  ]);
});

test('takes the quantity as a number of loads', () => {
  const values = {
    ...LANE,
    availableAs: 'loads',
    loadCount: '3',
    loadSize: '21.1',
    available: 'x',
  };
  expect(figuresOf(values)).toMatchObject({
    available: '63.30',
    length: '633.00',
    loads: '3',
  });
});

test('cuts the list at 500 loads, and says so', () => {
  const table = loadsOf({ ...LANE, available: '501', loadSize: '1' });
  expect(table.rows).toHaveLength(500);
  expect(table.footnote).toMatch('first 500 of 501');
  expect(
    loadsOf({ ...LANE, available: '500', loadSize: '1' }).footnote
  ).toBeUndefined();
});

test('a target needs no available quantity, and exactly five loads stays five', () => {
  const values = { ...LANE, target: '2100', loadSize: '22' };
  expect(figuresOf(values)).toMatchObject({
    needed: '110.00',
    'loads-needed': '5',
  });
  expect(outcomeOf({ ...values, target: '2101' }).headline.caption).toBe(
    '5 full loads and 0.10 tons'
  );
  expect(problemsOf(outcomeOf(values))).toEqual([]);
});

test.each([
  ['100', '10.00 tons short of 21+00.00'],
  ['125', '15.00 tons left over at 21+00.00'],
  ['110', 'Just reaches 21+00.00'],
])('with %s tons: %s', (available, caption) => {
  expect(
    outcomeOf({ ...LANE, target: '2100', available }).headline.caption
  ).toBe(caption);
});

test('a target behind the start is an error that leaves the length alone', () => {
  const values = { ...LANE, available: '10', target: '500' };
  expect(problemsOf(outcomeOf(values))[0].message).toMatch('Down-station');
  expect(figuresOf(values)).toMatchObject({ length: '100.00' });
  expect(figuresOf(values).needed).toBeUndefined();
  expect(figuresOf({ ...values, direction: 'down' }).needed).toBe('50.00');
});

test('orders are said as they are placed, and add up', () => {
  const { groups, headline } = outcomeOf({
    ...LANE,
    target: '2620',
    available: '112',
    loadSize: '22',
  });
  const said = groups
    .flatMap(({ figures }) => figures)
    .filter(({ key }) => key.includes('loads'));
  expect(said.map(({ text }) => text)).toEqual([
    '5 full loads and 2.00 tons',
    '7 full loads and 8.00 tons',
    '2 full loads and 6.00 tons',
  ]);
  expect(headline.caption).toBe('2 full loads and 6.00 tons short of 26+20.00');
});

test('a crumb over five loads is no sixth load', () => {
  const { rows } = loadsOf({ ...LANE, available: '100.001', loadSize: '20' });
  expect(rows).toHaveLength(5);
  expect(rows.at(-1)).toEqual(['5', '20+00.01', '20.00 tons', '1000.01 ft']);
});

test('the ending station leads, with the length beside it', () => {
  expect(outcomeOf({ ...LANE, available: '25' }).headline).toMatchObject({
    figure: '12+50.00',
    rest: 'ending station, after 250.00 ft',
  });
});

test('a run past the last station says so, and names no such station', () => {
  const values = { ...LANE, start: '9999899.99', available: '10' };
  expect(outcomeOf(values).headline.figure).toBe('99999+99.99');
  const past = outcomeOf({ ...values, available: '15' });
  expect(past.headline).toMatchObject({
    figure: '150.00 ft',
    rest: 'ending 50.00 ft past the last station',
  });
  expect(past.result.endStaFt).toBeNull();
});

test('a run past 0+00 keeps its length and shows no negative station', () => {
  const values = {
    ...LANE,
    available: '125',
    loadSize: '110',
    direction: 'down',
  };
  expect(outcomeOf(values).headline).toMatchObject({
    figure: '1250.00 ft',
    rest: 'ending 250.00 ft past 0+00',
  });
  expect(loadsOf(values).rows.map((row) => row[1])).toEqual([
    '100.00 ft past 0+00',
    '250.00 ft past 0+00',
  ]);
});

test('invalid moisture is not taken for blank', () => {
  const rock = {
    ...LANE,
    material: 'limerock',
    mdd: '120',
    compaction: '98',
    depth: '8',
    available: '100',
  };
  expect(figuresOf({ ...rock, moisture: '31' }).length).toBe('—');
});

test('ticks are round stations, and few', () => {
  expect(roadTicks(1000, 1150, 5)).toEqual([1000, 1050, 1100, 1150]);
  expect(roadTicks(0, 3138750, 4)).toEqual([0, 2000000]);
  expect(roadTicks(-250, 100, 5)).toEqual([0, 100]);
});

describe.each(MIXES)('%j', (mix) => {
  const hundredths = (max) =>
    fc
      .integer({ min: 100, max: max * 100 })
      .map((value) => String(value / 100));
  const layers = fc.record({
    width: hundredths(40),
    depth: hundredths(18),
    start: fc.constant('0'),
  });

  test('Distance undoes Yield’s theoretical quantity', () => {
    fc.assert(
      fc.property(layers, hundredths(20000), (layer, end) => {
        const available = outcomeOf({
          ...mix,
          ...layer,
          end,
        }).result.theoreticalQty.toPrecision(12);
        const { lengthFt } = outcomeOf({
          tool: 'distance',
          ...mix,
          ...layer,
          available,
        }).result;
        expect(lengthFt).toBeCloseTo(Number(end), 5);
      }),
      { numRuns: 50 }
    );
  });

  test('the reverse question undoes Distance', () => {
    fc.assert(
      fc.property(layers, hundredths(2000), (layer, available) => {
        const values = { tool: 'distance', ...mix, ...layer };
        const target = outcomeOf({
          ...values,
          available,
        }).result.endStaFt.toPrecision(12);
        expect(outcomeOf({ ...values, target }).numbers.needed).toBeCloseTo(
          Number(available),
          5
        );
      }),
      { numRuns: 50 }
    );
  });
});
