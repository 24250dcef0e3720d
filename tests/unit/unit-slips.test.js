import { figuresOf, outcomeOf } from '../support/cases';

const slipOf = (values) => outcomeOf(values).slip;
const mended = (values) => ({ ...values, ...slipOf(values).values });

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
    [{ target: '22' }, 'Did you mean 22+00?', { needed: '120.00' }],
    [
      { start: '10', target: '22', available: '100' },
      'Did you mean 10+00 to 22+00?',
      { needed: '120.00' },
    ],
  ])('%j: %s', (typed, question, figures) => {
    const values = { ...LANE, ...typed };
    expect(slipOf(values).text).toContain(question);
    expect(figuresOf(mended(values))).toMatchObject(figures);
    expect(slipOf(mended(values))).toBeNull();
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
  ])('names no slip for %s', (_name, typed) => {
    expect(slipOf({ ...LANE, ...typed })).toBeNull();
  });
});
