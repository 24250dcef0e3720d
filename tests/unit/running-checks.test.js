import { problemsOf } from '@/calculation/domain/outcome';

import shift from '../fixtures/night-shift.json';
import { figuresOf, outcomeOf, prefixed } from '../support/cases';
import { shiftToCheck, WHOLE_SHIFT } from '../support/nights';

// 12 ft at 150 lb/sy is 0.1 ton for each foot.
const LANE = {
  rate: '150',
  segments: [{ start: '0', end: '3000', width: '12' }],
};
const flaws = (values) =>
  outcomeOf(values).numbers.marks.map(({ flaw }) => flaw);

test('the night shift’s totals', () => {
  expect(figuresOf(WHOLE_SHIFT)).toMatchObject(shift.expect);
});

test.each(shift.checks.map((check, index) => [index + 1, check]))(
  'the night shift’s check %d',
  (count, check) => {
    expect(figuresOf(shiftToCheck(count))).toMatchObject({
      ...prefixed('so-far', check.soFar),
      ...prefixed('since-last', check.sinceLast),
    });
  }
);

test('so far leads until the section is finished', () => {
  expect(outcomeOf(shiftToCheck(3)).headline).toMatchObject({
    lead: 'Last stretch',
    figure: '173.5 lb/sy,',
    rest: '8.5 % over 160.0 at 93 % density',
    caption: '103.1 % so far, to 129+50.00',
  });
  expect(outcomeOf(shiftToCheck(3)).groups[0].key).toBe('so-far');
  expect(outcomeOf(WHOLE_SHIFT).headline.figure).toBe('2.35 tons over');
  expect(outcomeOf(WHOLE_SHIFT).groups[0].key).toBe('whole');
});

test.each([
  [{ start: '0', end: '300', width: '12', endWidth: '0' }, '150', '150.00'],
  [{ start: '300', end: '0', width: '12', endWidth: '0' }, '200', '111.11'],
  [{ start: '1000', end: '0', width: '9' }, '750', '250.00'],
])('area so far in %j at %s is %s sy', (segment, station, area) => {
  const values = {
    rate: '150',
    segments: [segment],
    tickets: ['1'],
    checks: [{ afterTicket: 1, station }],
  };
  expect(figuresOf(values)['so-far-area-sy']).toBe(area);
});

test('an unlinked deduction counts from when it was entered', () => {
  const values = {
    ...LANE,
    tickets: ['22', '22'],
    checks: [{ afterTicket: 2, station: '400' }],
  };
  const net = (deduction) =>
    figuresOf({ ...values, deductions: [deduction] })['so-far-net'];
  expect(net({ quantity: '4', afterTicket: 1 })).toBe('40.00');
  expect(net({ quantity: '4' })).toBe('44.00');
  expect(net({ quantity: '4', ticket: 2 })).toBe('40.00');
});

test('in Total mode a check takes the running total', () => {
  const checks = [
    { afterTicket: 1, station: '1000', runningTotal: '100' },
    { afterTicket: 2, station: '2000', runningTotal: '210' },
  ];
  expect(figuresOf({ ...LANE, total: '250', checks })).toMatchObject({
    'so-far-yield': '105.0',
    'since-last-yield': '110.0',
  });
});

test('a running total that contradicts the others is marked', () => {
  const checks = (...totals) =>
    totals.map((runningTotal, index) => ({
      afterTicket: index + 1,
      station: `${index + 1}000`,
      runningTotal,
    }));
  expect(flaws({ ...LANE, total: '110', checks: checks('1100') })).toEqual([
    'overTotal',
  ]);
  expect(
    flaws({ ...LANE, total: '110', checks: checks('110', '100') })
  ).toEqual([null, 'totalDown']);
});

test('between checks the strip says where the loads should reach', () => {
  const values = {
    ...LANE,
    tickets: ['20', '22'],
    checks: [{ afterTicket: 1, station: '200' }],
  };
  expect(outcomeOf(values).headline.detail).toBe('Loads should reach 4+20.00');
  expect(outcomeOf({ ...values, tickets: ['20'] }).headline.detail).toBe(
    'A load goes 200 ft, and should go 200 ft'
  );
});

test('a stretch with no advance joins the one before', () => {
  const checks = [1, 2].map((afterTicket) => ({ afterTicket, station: '200' }));
  expect(figuresOf({ ...LANE, tickets: ['20', '20'], checks })).toMatchObject({
    'so-far-yield': '200.0',
    'since-last-yield': '200.0',
    'since-last-spread': '300.0',
  });
});

describe('a check that an edit has displaced', () => {
  const at = (...stations) => ({
    ...LANE,
    tickets: stations.map(() => '20'),
    checks: stations.map((station, index) => ({
      afterTicket: index + 1,
      station,
    })),
  });

  test('is marked, and blocks the yield even where a later check is sound', () => {
    expect(flaws(at('200', '100', '5000', '800'))).toEqual([
      null,
      'behind',
      'pastEnd',
      null,
    ]);
    expect(figuresOf(at('200', '100', '5000', '800'))).toMatchObject({
      'so-far-yield': '—',
      'since-last-yield': '—',
    });
  });

  test('gives no "so far" when it is the latest', () => {
    expect(figuresOf(at('200', '5000'))['so-far-yield']).toBe('—');
    expect(problemsOf(outcomeOf(at('200', '5000')))[0].label).toBe(
      'Check at 50+00.00'
    );
  });

  test('is lost when the segment that the crew moved to is gone', () => {
    expect(
      flaws({
        ...LANE,
        tickets: ['1'],
        moves: [{ afterTicket: 0, left: '0', segment: 9 }],
        checks: [{ afterTicket: 1, station: '5' }],
      })
    ).toEqual(['noSegment', 'lost']);
  });
});

test('a short stretch says what the hopper could do to it, and an ordinary one does not', () => {
  const noteOn = (values) =>
    outcomeOf(values).notes.find(({ key }) => key === 'short-check')?.text;
  // 8 ÷ 40 tons
  const checks = [{ afterTicket: 2, station: '400' }];
  expect(noteOn({ ...LANE, tickets: ['20', '20'], checks })).toMatch(
    '20.0 points'
  );
  expect(noteOn(shiftToCheck(1))).toBeUndefined();
});
