import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { loadCarryOver } from '@/features/distance/domain/carry-over';
import { TOOLS } from '@/wiring/tools';

import { figuresOf, outcomeOf } from '../support/cases';
import { open } from '../support/editor';
import { recordOf, valueOf } from '../support/records';

/** The offer after these cases are saved, a day apart. */
async function offerAfter(cases, style = 'autoPlus') {
  const repository = createMemoryRepository(TOOLS);
  for (const [index, values] of cases.entries()) {
    const savedAt = `2027-01-1${index}T12:00:00.000Z`;
    await repository.save(recordOf(`r${index}`, values, savedAt), 'none');
  }
  return valueOf(loadCarryOver(repository, TOOLS, style));
}

const SLAB = {
  material: 'concrete',
  start: '0',
  end: '500',
  width: '14',
  depth: '6',
  total: '130',
};

test('there is no offer without a Yield check that has a run', async () => {
  expect(await offerAfter([{ tool: 'turnout' }])).toBeNull();
  expect(await offerAfter([{ rate: '165' }])).toBeNull();
});

test('the latest day’s check is offered, with only the fields that it used', async () => {
  const cases = [
    { ...SLAB, end: '900', pavingDate: '2027-01-04' },
    { ...SLAB, title: 'Apron', pavingDate: '2027-01-05', density: '100' },
    { tool: 'distance' },
  ];
  const { title, values } = await offerAfter(cases, 'explicit');
  expect(title).toBe('Apron');
  expect(values).toEqual({
    material: 'concrete',
    start: '5+00',
    filledAt: '500',
    width: '14',
    depth: '6',
    direction: 'up',
  });
});

test('mid-shift it is the latest check’s station, lane and own rate', async () => {
  const offer = await offerAfter([
    {
      rateBasis: 'perInch',
      rate: '110',
      segments: [
        { start: '3000', end: '1000', width: '11', rate: '75', label: 'L2' },
      ],
      tickets: ['22'],
      checks: [{ station: '2520', afterTicket: 1 }],
    },
  ]);
  expect(offer).toMatchObject({
    from: 'Down-station from 25+20',
    layer: 'L2 · 11 ft · 75 lb/sy',
    values: {
      rateBasis: 'perSy',
      rate: '75',
      start: '2520',
      direction: 'down',
    },
  });
});

test('with no load yet it starts at the first segment’s start', async () => {
  const segments = [
    { start: '10000', end: '11500', width: '12' },
    { start: '11500', end: '13000', width: '12' },
  ];
  const { values } = await offerAfter([{ rate: '165', segments, tickets: [] }]);
  expect(
    figuresOf({ tool: 'distance', ...values, available: '22' })['end-station']
  ).toBe('102+00.00');
});

describe('mid-shift', () => {
  // The last 1000 ft, 11 ft wide, take 100.83 tons, of which 55 have come.
  const SHIFT = {
    ...{ rate: '165', start: '10000', end: '12000', width: '11' },
    tickets: ['20', '20', '20', '20', '20', '22', '22', '11'],
    checks: [{ afterTicket: 5, station: '110+00' }],
  };

  test('Distance orders what Yield does', async () => {
    const { values } = await offerAfter([SHIFT]);
    expect(outcomeOf(SHIFT).sideHeadline().figure).toBe('45.83 tons');
    expect(
      figuresOf({ tool: 'distance', ...values, target: '12000' }).needed
    ).toBe('45.83');
  });

  test.each([[[{ afterTicket: 4, station: '29200' }]], [[]]])(
    'Distance goes on from loads that are past the plan, with checks %j',
    async (checks) => {
      const night = {
        rate: '165',
        start: '30000',
        end: '29000',
        width: '12',
        tickets: Array(7).fill('22'),
        checks,
      };
      const { values } = await offerAfter([night]);
      // Seven loads go 1400 ft.
      expect(values.start).toBe('28600');
      expect(
        figuresOf({ tool: 'distance', ...values, target: '28000' }).needed
      ).toBe('66.00');
    }
  );

  test('Distance says that the check is running over its rate', async () => {
    const tickets = Array(5).fill('24');
    const { values } = await offerAfter([{ ...SHIFT, width: '12', tickets }]);
    // 120 tons on 110.
    expect(
      outcomeOf({ tool: 'distance', ...values, target: '12000' }).headline
    ).toMatchObject({
      figure: '110.00 tons',
      detail: expect.stringMatching(/ 9\.1 % over its plan rate/),
    });
  });

  test.each([
    ['22', undefined],
    ['66', expect.stringContaining('Holds only to 110+00')],
  ])('%s tons, with a widening 22 tons ahead', async (available, detail) => {
    const { values } = await offerAfter([
      {
        rate: '165',
        segments: [
          { start: '10000', end: '11000', width: '12' },
          { start: '11000', end: '12000', width: '24' },
        ],
        tickets: ['22', '22', '22', '22'],
      },
    ]);
    expect(
      outcomeOf({ tool: 'distance', ...values, available }).headline.detail
    ).toEqual(detail);
    expect(
      outcomeOf({ tool: 'distance', ...values, available, target: '11100' })
        .headline.caption
    ).toBe('9.09 ft per ton');
    expect(
      outcomeOf({ tool: 'distance', ...values, available, start: '11100' })
        .headline.detail
    ).toContain('The plan changes at 110+00');
  });

  test('Distance says where the crew’s lane ends, if another follows', async () => {
    const lane = { start: '10000', end: '11000', width: '12' };
    const segments = [
      { ...lane, label: 'R1' },
      { ...lane, label: 'L1' },
    ];
    const { values } = await offerAfter([
      { rate: '165', segments, tickets: ['22', '22'] },
    ]);
    expect(
      outcomeOf({ tool: 'distance', ...values, available: '88' }).headline
        .detail
    ).toContain('Holds only to 110+00');
  });

  test.each(['2027-01-04', '2027-01-05'])(
    'the check in progress comes before one of %s that was only renamed',
    async (pavingDate) => {
      const repository = createMemoryRepository(TOOLS);
      const cases = [
        { ...SHIFT, pavingDate: '2027-01-05' },
        { ...SLAB, pavingDate },
      ];
      for (const [index, title] of ['Tonight', 'Renamed'].entries()) {
        await repository.save(recordOf(title, cases[index]), 'none');
        const app = await open(repository, { id: title });
        app.type({ title });
        await app.saver.save();
      }
      expect(
        (await valueOf(loadCarryOver(repository, TOOLS, 'autoPlus'))).title
      ).toBe('Tonight');
    }
  );
});
