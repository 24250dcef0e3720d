import fc from 'fast-check';

import { reportText } from '@/calculation/domain/report/report-text';

import cases from '../fixtures/worked.json';
import {
  figuresOf,
  MIXES,
  outcomeOf,
  reportOf,
  valuesFor,
} from '../support/cases';

test.each(cases)('$tool: $name', ({ expect: figures, ...values }) => {
  expect(figuresOf(values)).toMatchObject(figures);
});

test.each(
  cases.filter(
    ({ segments }) => segments?.length === 1 && !segments[0].endWidth
  )
)(
  'as a Constant section: $name',
  ({ expect: figures, segments, ...values }) => {
    expect(figuresOf({ ...values, ...segments[0] })).toMatchObject(figures);
  }
);

test('Virginia’s published 4.07 ft per ton', () => {
  const virginia = cases.find(({ name }) => name.startsWith('Virginia'));
  expect(figuresOf(virginia)['feet-per']).toBe('4.07');
});

test('no input, valid or not, shows NaN, Infinity or an exponent', () => {
  const text = fc.constantFrom(
    '',
    '0',
    '.',
    '0.000000000000001',
    '0.01',
    '1',
    '2.5',
    '30',
    '36',
    '100',
    '200',
    '1000',
    '1000000',
    '9999999.99',
    'x'
  );
  const names =
    'start end width depth total available loadSize loadCount target length radius flareOffset flareLength'.split(
      ' '
    );
  const values = fc.record({
    ...Object.fromEntries(names.map((name) => [name, text])),
    tool: fc.constantFrom('yield', 'distance', 'turnout'),
    direction: fc.constantFrom('up', 'down'),
    availableAs: fc.constantFrom('quantity', 'loads'),
    geometry: fc.constantFrom('radius', 'flare', 'rect'),
  });
  fc.assert(
    fc.property(fc.constantFrom(...MIXES), values, (mix, rest) => {
      const all = valuesFor(rest.tool, { ...mix, ...rest });
      expect(reportText(reportOf(all))).not.toMatch(
        /NaN|Infinity|undefined|null|\de[+-]\d/
      );
      const cached = Object.values(outcomeOf(all).result).filter(
        (value) => value !== null
      );
      expect(cached.every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 400 }
  );
});
