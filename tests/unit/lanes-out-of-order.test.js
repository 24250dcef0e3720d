import { carriedOn } from '@/features/yield/domain/hand-over/next-day';
import { leftOutText } from '@/features/yield/domain/wording/how-much-more';
import { finishSection } from '@/features/yield/presentation/commands/section';

import { outcomeOf } from '../support/cases';
import { inspect } from '../support/inspector';

// L1 and L2 take six loads each, the taper 16.5 tons, and the turn lane two loads.
async function halfWayDownL1() {
  const app = await inspect({
    segments: [
      { label: 'L1', start: '25000', end: '23800', width: '12' },
      {
        label: 'Taper',
        start: '23800',
        end: '23500',
        width: '0',
        endWidth: '12',
      },
      { label: 'Turn lane', start: '23500', end: '23100', width: '12' },
      { label: 'L2', start: '25000', end: '23800', width: '12' },
    ],
  });
  app.loads(3);
  app.check(24400);
  return app;
}

async function straightToL2() {
  const app = await halfWayDownL1();
  app.loads(5);
  app.check(24600);
  await app.answer('station-move');
  return app;
}

test.each([
  [halfWayDownL1, 9, 0, 'At the end of L2, 238+00'],
  [halfWayDownL1, 11, 1, 'At the end of L2, 238+00, after Taper and Turn lane'],
  [straightToL2, 6, 1, 'At the end of Turn lane, 231+00, after Taper'],
])(
  'the finish leads with the route that fits, and names it: %#',
  async (begin, loads, tapers, label) => {
    const app = await begin();
    app.loads(loads);
    app.loads(tapers, '16.5');
    finishSection(app.editor);
    expect(app.labelOf('run-end-planned')).toBe(label);
    await app.answer('run-end-planned');
    expect(app.figures().yield).toBe('100.0');
  }
);

test('a check is offered the route through lanes that were passed over', async () => {
  const app = await straightToL2();
  app.loads(6);
  app.check(23250);
  await app.answer('station-move');
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('an order past the lane’s end says so, and what it leaves out', async () => {
  const app = await straightToL2();
  app.type({ 'more-station': '23100' });
  expect(app.state().outcome.sideHeadline().rest).toContain(
    'with L2 carried on past its end'
  );
  expect(leftOutText(app.analysis())).toContain('Taper, Turn lane');
});

test('Next day keeps the lanes that are left', async () => {
  const { rows } = carriedOn((await straightToL2()).analysis());
  expect(
    rows.segment.map(({ label, startStaFt }) => [label, startStaFt])
  ).toEqual([
    ['L2', 24600],
    ['Taper', 23800],
    ['Turn lane', 23500],
  ]);
});

test('down-station, a target of 238 is offered as 238+00', async () => {
  const down = { rate: '165', start: '25000', width: '12', direction: 'down' };
  const app = await inspect(down);
  app.loads(3);
  app.type({ 'more-station': '238' });
  const distance = outcomeOf({
    ...down,
    tool: 'distance',
    available: '66',
    target: '238',
  });
  for (const { mistake } of [app.state().outcome, distance])
    expect(mistake.label).toBe('Use 238+00');
});

describe('out to 30+00 and back', () => {
  async function checkedAt(station) {
    const app = await inspect({
      segments: [
        { label: 'EB', start: '1000', end: '3000', width: '12' },
        { label: 'WB', start: '3000', end: '1000', width: '12' },
      ],
    });
    app.loads((station - 1000) / 200);
    app.check(station);
    return app;
  }

  test('a check just after the turn is offered in the lane back', async () => {
    const app = await checkedAt(2000);
    app.loads(6);
    app.check(2800);
    await app.answer('station-move');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('a check at the turn, with a load in hand, asks nothing', async () => {
    const app = await checkedAt(2000);
    app.loads(6);
    app.check(3000);
    expect(app.question()).toBeNull();
  });

  test.each([
    [1600, ['EB 1600 3000', 'WB 3000 1000']],
    [3000, ['WB 3000 1000']],
  ])('Next day from %d keeps the rest of the plan', async (station, left) => {
    const { rows } = carriedOn((await checkedAt(station)).analysis());
    expect(
      rows.segment.map(
        (one) => `${one.label} ${one.startStaFt} ${one.endStaFt}`
      )
    ).toEqual(left);
  });
});
