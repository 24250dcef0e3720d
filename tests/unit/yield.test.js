import { problemsOf } from '@/calculation/domain/outcome';

import { figuresOf, outcomeOf } from '../support/cases';

const RUN = { start: '0', end: '1000', width: '12', depth: '2' };
const GMM = { method: 'thicknessGmm', gmm: '2.5', density: '100' };
const problems = (values) =>
  problemsOf(outcomeOf(values)).map(({ kind, label }) => `${kind} ${label}`);
const note = (values, key) =>
  outcomeOf(values).notes.find((one) => one.key === key)?.text;

describe('each figure appears as soon as its own inputs are valid', () => {
  test('area needs no depth', () => {
    expect(figuresOf({ ...GMM, ...RUN, depth: '' })).toMatchObject({
      'area-sy': '1333.33',
      theoretical: '—',
    });
  });

  test('nothing placed yet gives a dash', () => {
    expect(figuresOf({ ...GMM, ...RUN, tickets: [] })).toMatchObject({
      theoretical: '156.00',
      net: '—',
      yield: '—',
    });
  });

  test('a negative net is an error with no geometry', () => {
    const values = { tickets: ['5'], deductions: [{ quantity: '10' }] };
    expect(problems(values)[0]).toBe('invalid Deductions');
    expect(figuresOf({ ...values, ...GMM, ...RUN })).toMatchObject({
      net: '—',
      yield: '—',
    });
  });

  test('a segment with no depth is never left out of the sum', () => {
    const values = {
      ...GMM,
      segments: [RUN, { start: '1000', end: '1500', width: '12' }],
      total: '1',
    };
    expect(figuresOf(values)).toMatchObject({
      'area-sy': '2000.00',
      theoretical: '—',
    });
    expect(problems(values)).toEqual(['invalid Segment 2']);
  });
});

test('unfinished text is an error only once its field is left', () => {
  const values = { ...GMM, ...RUN, total: '1', end: '12+5' };
  expect(problems({ ...values, typing: 'end' })).toEqual([
    'needed End station',
  ]);
  expect(problems(values)).toEqual(['invalid End station']);
  expect(problems({ ...values, end: '0' })).toEqual(['invalid End station']);
  expect(
    problems({ ...values, end: '1', width: '201', typing: 'width' })
  ).toEqual(['invalid Width']);
});

test('hidden fields and rows count for nothing, and say so', () => {
  const values = {
    rate: '165',
    gmm: 'x',
    ...RUN,
    depth: '99',
    total: '100',
    mode: 'total',
  };
  const hidden = {
    tickets: ['20', '21'],
    deductions: [{ quantity: '20', ticket: 1 }, { quantity: '1' }],
  };
  expect(problems({ ...values, ...hidden })).toEqual([]);
  expect(figuresOf({ ...values, ...hidden })).toMatchObject({
    net: '99.00',
    theoretical: '110.00',
  });
  expect(note({ ...values, ...hidden }, 'hidden-tickets')).toMatch(
    /^2 tickets not counted/
  );
});

test('soil takes a total only', () => {
  expect(figuresOf({ material: 'soil', tickets: ['9'], total: '50' }).net).toBe(
    '50.00'
  );
});

test.each([
  ['158.35', '2.35 tons over theoretical at 100 % density'],
  ['150', '6.00 tons under theoretical at 100 % density'],
  ['156.004', 'The same as theoretical at 100 % density'],
])('%s tons reads "%s"', (total, words) => {
  const { figure, rest } = outcomeOf({ ...GMM, ...RUN, total }).headline;
  expect(`${figure} ${rest}`).toBe(words);
});

describe('notes give the size of the effect', () => {
  test('at 100 % density', () => {
    // 156 × 0.925 = 144.30
    expect(note({ ...GMM, ...RUN, total: '144.3' }, 'density')).toMatch(
      /144\.30 tons and the yield 100\.0 %/
    );
    expect(note({ ...GMM, ...RUN, density: '93' }, 'density')).toBeUndefined();
  });

  test('with moisture blank', () => {
    const rock = {
      material: 'limerock',
      mdd: '116',
      compaction: '98',
      start: '0',
      end: '1500',
      width: '26',
      depth: '8',
    };
    expect(note(rock, 'moisture')).toMatch(/dry tons.*adds 14\.78 tons/);
    expect(note({ ...rock, moisture: '0' }, 'moisture')).toBeUndefined();
  });

  test('for an eighth of an inch of concrete', () => {
    expect(
      note(
        {
          material: 'concrete',
          start: '0',
          end: '216',
          width: '12',
          depth: '4',
        },
        'concrete'
      )
    ).toMatch(/ASTM C138.*adds 1\.00 cy/);
  });
});

test.each([
  [{ material: 'concrete', depth: '0.5' }, 'Depth', /feet/],
  [{ material: 'limerock', moisture: '0.11' }, 'Moisture', /0\.11/],
  [{ rate: '18' }, 'Spread rate', /square foot/],
  [{ tickets: ['21.6', '2.16', '22'] }, 'tickets', /1 ticket/],
  [{ tool: 'distance', loadSize: '44000' }, 'Load size', /pounds/],
  [{ tickets: ['216.2'] }, 'tickets', /1 ticket/],
  [{ material: 'concrete', tickets: ['14', '14.5'] }, 'tickets', /1 ticket/],
  [{ ...RUN, start: '2000' }, 'backward', /backward/],
])('%j warns and does not block', (values, key, text) => {
  expect(note(values, key)).toMatch(text);
  expect(problems(values).join()).not.toMatch('invalid');
});

test('a thin asphalt lift is no slip', () => {
  expect(note({ ...GMM, depth: '0.75' }, 'Depth')).toBeUndefined();
});

test('overlapping segments add, and are noted unless labelled apart', () => {
  const lanes = (first, second) => ({
    rate: '165',
    segments: [
      { ...RUN, label: first },
      { ...RUN, start: '600', label: second },
    ],
  });
  expect(figuresOf(lanes('', ''))['area-sy']).toBe('1866.67');
  expect(note(lanes('', ''), 'overlap')).toMatch('400.00 ft');
  expect(note(lanes('Lane 1', 'lane 1'), 'overlap')).toMatch('400.00 ft');
  expect(note(lanes('Lane 1', 'Lane 2'), 'overlap')).toBeUndefined();
});
