import { stoppedAt } from '@/features/yield/domain/hand-over/paving-point';
import { openHowMuchMore } from '@/features/yield/presentation/commands/how-much-more';

import { inspect } from '../support/inspector';

// At 165 lb/sy and 12 ft, a 22-ton load goes 200 ft, and this lane takes ten.
const LANE = { start: '10000', end: '12000', width: '12' };

async function secondLaneAfter(loads, width = '12') {
  const app = await inspect(LANE);
  app.loads(loads);
  app.move(12000, 'new', 10000, { 'move-end': '12000', 'move-width': width });
  app.close();
  return app;
}

describe('with no check at the move', () => {
  test.each([
    [11, { 'to-order': '110.00', 'atActual-order': '132.00' }],
    [9, { 'to-order': '110.00', 'atActual-order': '88.00' }],
  ])('%i loads give no order until their place is known', async (n, order) => {
    const app = await secondLaneAfter(n);
    app.loads(5);
    expect(app.figures()['to-order']).toBeUndefined();
    openHowMuchMore(app.editor);
    await app.answer('move-settle');
    expect(app.figures()).toMatchObject(order);
  });

  test('a move that was entered late leads to a check instead', async () => {
    const app = await secondLaneAfter(13);
    openHowMuchMore(app.editor);
    await app.answer('move-unsettled');
    app.check(10600);
    expect(app.figures()['to-order']).toBe('154.00');
  });

  test('loads that fit their lane are not asked about', async () => {
    const app = await secondLaneAfter(10);
    openHowMuchMore(app.editor);
    expect(app.question()).toBeNull();
    expect(app.figures()['to-order']).toBe('220.00');
  });

  test('a thin lane that was left is not still ahead', async () => {
    const app = await secondLaneAfter(9, '14');
    expect(app.analysis().stage).toBe('paving');
    expect(stoppedAt(app.analysis())).toMatchObject({
      stationFt: 10000,
      widthFt: 14,
    });
  });
});

test('a mistyped width is named, and no offer takes the move back', async () => {
  const app = await inspect(LANE);
  app.loads(7);
  app.move(11400, 'new', 11400, { 'move-width': '160' });
  await app.answer('change-none');
  app.loads(4);
  app.check(12000);
  expect(app.question().message).toContain('160 ft wide');
  expect(app.offered()).not.toContain('station-move');
});

test('a move with no load to check leads on to the next ticket', async () => {
  const app = await inspect(LANE);
  app.loads(5);
  app.check(11000);
  app.move(11000, 'new', 10000, { 'move-width': '12' });
  expect(app.state().bar.kind).toBe('ticket');
});

test('a gap in the lane before, remembered late, goes back into that lane', async () => {
  const app = await inspect({ start: '31000', width: '12' });
  app.loads(5);
  app.check(32100);
  app.move(32100, 'new', 31000, { 'move-width': '24' });
  app.loads(4);
  app.check(31400);
  app.move(31700, app.rows().segment[0].id, 31800);
  await app.answer('station-earlier');
  await app.answer('paved-there');
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('correcting a move corrects the open segment that it made', async () => {
  const app = await inspect(LANE);
  app.loads(5);
  app.check(11000);
  app.move(11000, 'new', 10100, { 'move-width': '12' });
  app.correct('move', 0, { 'move-start': '10000' });
  expect(app.rows().segment[1].startStaFt).toBe(10000);
  app.loads(2);
  app.check(10400);
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

describe('a paver that turns round into a lane planned the other way', () => {
  // L1's last 400 ft are twice as wide, and take four loads. The rest take three.
  async function turnedAt(station, loads) {
    const app = await inspect({
      segments: [
        { label: 'R1', start: '10000', end: '11000', width: '12' },
        { label: 'L1', start: '10000', end: '10600', width: '12' },
        { start: '10600', end: '11000', width: '24' },
      ],
    });
    app.loads(loads);
    app.check(station);
    app.move(station, 's2', station);
    return app;
  }

  test('is asked about at that lane’s end', async () => {
    const app = await turnedAt(11000, 5);
    await app.answer('lane-turned');
    app.loads(2);
    expect(app.figures()['to-order']).toBe('110.00');
    app.loads(5);
    await app.finish('run-end-planned');
    expect(app.figures().yield).toBe('100.0');
  });

  test('is offered at the first check, from part of the way along', async () => {
    const app = await turnedAt(10800, 4);
    app.loads(3);
    app.check(10400);
    await app.answer('lane-turned');
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'to-order': '44.00',
    });
  });
});

test('a second pass over the same lane has the lane ahead of it again', async () => {
  const app = await inspect(LANE);
  app.loads(10);
  app.check(12000);
  app.move(12000, app.analysis().plan[0].id, 10000);
  await app.answer('station-keep');
  app.loads(3);
  expect(app.figures()).toMatchObject({
    'should-reach': '106+00.00',
    'to-order': '154.00',
  });
});

describe('a bridge from 110+00 to 112+50 that two lanes cross, remembered late', () => {
  const ROAD = { start: '10000', end: '12500', width: '12' };
  const skip = (app, index, left = 11000, start = 11250) =>
    app.move(left, app.analysis().plan[index].id, start);

  test('goes into an unlabelled lane that comes back from the first one’s end', async () => {
    const app = await inspect(ROAD);
    app.loads(5);
    skip(app, 0);
    app.loads(6);
    app.check(12450);
    app.move(12450, 'new', 12500, { 'move-width': '12' });
    await app.answer('way-back');
    await app.answer('paved-there');
    app.loads(7);
    app.check(10850);
    skip(app, 1, 11250, 11000);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each([0, 1])(
    'goes into the first lane, with segment %d picked',
    async (picked) => {
      const app = await inspect(ROAD);
      app.loads(6);
      app.check(11450);
      app.loads(5);
      app.move(12450, 'new', 10000, {
        'move-width': '10',
        'move-oldLabel': 'Lane',
        'move-label': 'Shoulder',
      });
      app.loads(5);
      app.check(11450);
      skip(app, 1);
      await app.answer('paved-there');
      skip(app, picked);
      await app.answer('station-earlier');
      expect(app.question()).toBeNull();
      expect(app.figures()['so-far-yield']).toBe('100.0');
    }
  );
});

test('a forecast in a new open lane says which way it goes', async () => {
  const app = await inspect(LANE);
  app.loads(10);
  app.check(12000);
  app.move(12000, 'new', 12000, { 'move-width': '12' });
  await app.answer('way-on');
  app.loads(1);
  expect(app.state().outcome.headline.detail).toBe(
    'Loads should reach 122+00.00, up-station'
  );
});
