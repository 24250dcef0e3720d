import fc from 'fast-check';

import { problemsOf } from '@/calculation/domain/outcome';
import { reportText } from '@/calculation/domain/report/report-text';

import { figuresOf, outcomeOf, reportOf } from '../support/cases';

const PER_INCH = { rateBasis: 'perInch', rate: '110' };
const PCF = { rateBasis: 'pcf', rate: '146' };

// The U.S. Navy's Equipment Operator manual: 120 ft by 60 ft by 2 in.
const LOT = { width: '60', depth: '2' };
const TOOLS = {
  theoretical: { ...LOT, start: '0', end: '120' },
  needed: { ...LOT, tool: 'distance', start: '0', target: '120' },
  quantity: { ...LOT, tool: 'turnout', geometry: 'rect', length: '120' },
};

describe.each(Object.entries(TOOLS))('%s', (key, lot) => {
  test.each([
    [PCF, '87.60', '2 × 146 × 0.75 = 219.0 lb/sy', 'Spread rate: 146 pcf'],
    [PER_INCH, '88.00', '2 × 110 = 220.0 lb/sy', 'Spread rate: 110 lb/sy/in'],
  ])('the Navy’s lot at %j is %s tons', (rate, tons, step, input) => {
    expect(figuresOf({ ...lot, ...rate })[key]).toBe(tons);
    const report = reportText(reportOf({ ...lot, ...rate }));
    expect(report).toContain(step);
    expect(report).toContain(input);
  });

  test.each([PER_INCH, PCF])('%j asks for a depth', (rate) => {
    const values = { ...lot, ...rate, depth: '' };
    expect(problemsOf(outcomeOf(values))[0].field).toBe('depth');
    expect(figuresOf(values)[key]).toBe('—');
  });

  test('the three forms agree where they describe the same mat', () => {
    const quantityOf = (values) => {
      const { result, numbers } = outcomeOf({ ...lot, ...values });
      return result.theoreticalQty ?? numbers.needed;
    };
    const pcfs = fc.integer({ min: 107, max: 200 });
    const depths = fc.integer({ min: 1, max: 96 }).map((n) => n / 8);
    fc.assert(
      fc.property(pcfs, depths, (pcf, depth) => {
        const forms = { pcf, perInch: pcf * 0.75, perSy: pcf * 0.75 * depth };
        for (const [rateBasis, rate] of Object.entries(forms)) {
          expect(quantityOf({ rateBasis, rate, depth })).toBeCloseTo(
            (120 * 60 * (depth / 12) * pcf) / 2000,
            8
          );
        }
      }),
      { numRuns: 50 }
    );
  });
});

test.each([
  ['perInch', '79.9', 'Must be from 80 to 150 lb/sy/in.'],
  ['perInch', '165', 'Must be from 80 to 150 lb/sy/in.'],
  ['pcf', '104', 'Must be from 105 to 200 pcf.'],
  ['pcf', '220', 'Must be from 105 to 200 pcf.'],
])('%s refuses %s', (rateBasis, rate, message) => {
  const outcome = outcomeOf({ ...TOOLS.theoretical, rateBasis, rate });
  expect(problemsOf(outcome)[0]).toMatchObject({ field: 'rate', message });
});

describe('segments of 1200 sy', () => {
  const first = { start: '0', end: '900', width: '12', depth: '2' };
  const second = { start: '900', end: '1800', width: '12', depth: '1.5' };
  const withSecond = (own) => ({
    ...PER_INCH,
    segments: [first, { ...second, ...own }],
  });

  test('each goes by its own depth', () => {
    expect(figuresOf(withSecond({})).theoretical).toBe('231.00');
  });

  test('an own rate stays lb/sy for the whole lift', () => {
    expect(figuresOf(withSecond({ rate: '75' })).theoretical).toBe('177.00');
    const depthless = withSecond({ rate: '75', depth: undefined });
    expect(figuresOf(depthless).theoretical).toBe('177.00');
  });

  test.each([
    // The segment's own rate is not the area's: 2 in at 110 is 220 lb/sy.
    [{}, '132.00'],
    [{ depth: '3' }, '198.00'],
    [{ rate: '100' }, '60.00'],
  ])(
    '1200 sy more with %j, beside a segment at 225 lb/sy, adds %s',
    (own, tons) => {
      const values = {
        ...PER_INCH,
        segments: [{ ...first, rate: '225' }],
        areas: [{ sy: '1200', ...own }],
      };
      expect(outcomeOf(values).result.theoreticalQty - 135).toBeCloseTo(
        Number(tons)
      );
    }
  );

  test('an own rate that looks like one per inch is questioned', () => {
    expect(reportText(reportOf(withSecond({ rate: '115' })))).toContain(
      'Depth does not multiply it'
    );
  });
});
