import Big from 'big.js';
import fc from 'fast-check';

import { explain } from '@/calculation/domain/field-parser';
import { LIMITS } from '@/roadway/limits';
import { parseNumber, parseWithin } from '@/roadway/numbers';
import {
  exactDifference,
  exactSum,
  fixed,
  inFull,
  loadsToOrder,
  runningTotals,
  signed,
} from '@/roadway/rounding';

const read = (text) => parseNumber(text).match((value) => value, explain);

test.each([
  ['.5', 0.5],
  ['5.', 5],
  ['1,250.5', 1250.5],
  [' 007 ', 7],
])('"%s" is %d', (text, value) => expect(read(text)).toBe(value));

test.each([
  ['12abc', /letters/],
  ['1e3', /“e”/],
  ['12,5', /comma/],
  ['0,250', /comma/],
  ['1 1/2', /fraction/],
  ['1½', /fraction/],
  ['-3', /negative/],
  ['1.2.3', /one decimal point/],
  ['Infinity', /letters/],
  ['1234567890123456', /too many digits/],
])('"%s" is refused with its cause', (text, cause) =>
  expect(read(text)).toMatch(cause)
);

test.each([
  ['width', ['0.01', '200'], ['0', '200.01']],
  ['depth', ['0.01', '36'], ['0', '36.01']],
  ['gmm', ['2.0', '3.2'], ['1.999', '3.201']],
  ['density', ['80', '100'], ['79.9', '100.1']],
  ['mdd', ['80', '160'], ['79.9', '160.1']],
  ['compaction', ['80', '110'], ['79.9', '110.1']],
  ['moisture', ['0', '30'], ['30.1']],
  ['rate', ['0.1', '5500'], ['0', '5501']],
  ['quantity', ['0.01', '1,000,000'], ['0', '1000000.01']],
  ['turnout', ['0.1', '1000'], ['0', '1000.1']],
])('%s takes %j and refuses %j', (name, good, bad) => {
  const accepted = [...good, ...bad].filter((text) =>
    parseWithin(text, LIMITS[name]).isOk()
  );
  expect(accepted).toEqual(good);
});

test.each([
  ['mdd', '1', true],
  ['mdd', '12', true],
  ['mdd', '17', false],
  ['mdd', '12.', false],
  ['density', '9', true],
  ['density', '7', false],
  ['gmm', '1', false],
  ['width', '0.', true],
  ['width', '201', false],
])('%s "%s": more keys could mend it is %s', (name, text, mendable) => {
  expect(parseWithin(text, LIMITS[name]).error.mendable).toBe(mendable);
});

test.each([
  [1.005, '1.01'],
  [21.505, '21.51'],
  [-1.005, '-1.01'],
  [-0.004, '0.00'],
  [1000.005 - 1000, '0.01'],
  [1e21, '1000000000000000000000.00'],
])('%d rounds to %s', (value, text) => expect(fixed(value, 2)).toBe(text));

test('a difference is signed, and zero is not', () => {
  expect([6, 0.004, -6].map((value) => signed(value, 2))).toEqual([
    '+6.00',
    '0.00',
    '-6.00',
  ]);
});

test('inputs are echoed with every digit', () => {
  expect([
    inFull(2.456),
    inFull(22.9, 2),
    inFull(21.505, 2),
    inFull(1e-7),
  ]).toEqual(['2.456', '22.90', '21.505', '0.0000001']);
});

test('loads round up, and exactly five stays five', () => {
  expect(
    [110, 110.00000000000001, 110.01, -3].map((tons) => loadsToOrder(tons, 22))
  ).toEqual([5, 5, 6, 0]);
});

test('quantities add as whole hundredths do', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -9999, max: 9999 })),
      (hundredths) => {
        const sum = hundredths.reduce((a, b) => a + b, 0);
        expect(exactSum(hundredths.map((one) => one / 100)) + 0).toBe(
          sum / 100
        );
      }
    )
  );
});

test('totals and rounding agree with decimal arithmetic at any size', () => {
  const decimal = fc
    .tuple(
      fc.oneof(fc.integer({ min: -9999, max: 9999 }), fc.integer()),
      fc.constantFrom('', '5', '499', '501'),
      fc.integer({ min: -9, max: 3 })
    )
    .map(([digits, tail, power]) => new Big(`${digits}${tail}e${power}`));
  fc.assert(
    fc.property(fc.array(decimal), fc.nat(6), (values, places) => {
      let sum = new Big(0);
      expect(runningTotals(values.map(Number))).toEqual(
        values.map((value) => Number((sum = sum.plus(value))))
      );
      for (const value of values) {
        expect(exactDifference(Number(value), Number(values[0]))).toBe(
          Number(value.minus(values[0]))
        );
        const rounded = value.round(places, Big.roundHalfUp);
        expect(fixed(Number(value), places)).toBe(rounded.toFixed(places));
      }
    }),
    { numRuns: 1000 }
  );
});

test('whatever is read as a number is that number', () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: fc.constantFrom(...'0012345.,e- '), maxLength: 8 })
  );
  fc.assert(
    fc.property(text, (typed) => {
      const value = parseNumber(typed).unwrapOr(null);
      if (value === null) return;
      expect(value).toBe(Number(typed.replace(/,(?=\d{3}(\D|$))/g, '')));
      expect(typed).not.toMatch(/[^\d.,\s]/);
    }),
    { numRuns: 3000 }
  );
});
