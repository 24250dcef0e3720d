import { expect } from '@playwright/test';

import {
  expectFigures,
  GMM,
  RUN,
  test,
  ticketList,
} from '../support/browser-test.mjs';

test('tickets: repeats and pounds warn, the same load is one key, and Undo restores', async ({
  app,
}) => {
  await app.tap('new-yield', 'mode-tickets', 'add-ticket', 'ticket-number');
  await app.keys('0099 2162');
  await expect(app.id('ticket-quantity')).toHaveValue('21.62');
  await app.tap('ticket-number', 'ticket-quantity');
  await app.keys('43240 ');
  await app.tap('ticket-convert');
  await expect(app.id('ticket-number')).toHaveValue('0100');
  await app.tap('ticket-number');
  await app.keys('0099 ');
  await expect(app.id('ticket-number-warning')).toContainText(
    'already in the list'
  );
  await app.tap('key-same', 'key-next', 'ticket-another');
  await expect(app.id('bar-status')).toHaveText(
    /Net 43\.24 tons2 tickets · last 21\.62/
  );

  await app.tap(app.id('ticket-row').first(), 'ticket-not-placed');
  await app.keys('30');
  await expect(app.id('deduction-quantity-error')).toContainText(
    '21.62 tons left'
  );
  await app.tap('key-back', 'deduction-done');
  await expectFigures(app, { net: '40.24' });
  await app.tap(app.id('ticket-row').first(), 'ticket-remove');
  await expectFigures(app, { net: '21.62' });
  await app.tap('undo');
  await expectFigures(app, { net: '40.24' });

  await app.tap('mode-total');
  await expect(app.id('hidden-tickets')).toContainText('2 tickets not counted');
});

test('the right one of 500 tickets is edited from the full list', async ({
  app,
}) => {
  await app.tap('new-yield', 'mode-tickets');
  await app.paste(ticketList(500));
  await app.tap('paste-confirm', 'all-tickets');
  const rows = app.id('panel').getByTestId('ticket-row');
  await rows.first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(rows.filter({ hasText: 'Ticket 7002' })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  expect(await rows.count()).toBeLessThan(60);
  await app.tap(rows.filter({ hasText: 'Ticket 7002' }));
  await expect(app.id('ticket-number')).toHaveValue('7002');
  await app.keys('20 ');
  await expectFigures(app, { net: '10748.50' });
  await app.tap('add-ticket');
  await expect(app.id('toast')).toContainText('500 tickets at most');
});

test('segments start from the Constant values, and reorder by drag or by button', async ({
  app,
}) => {
  await app.start('yield', { ...GMM, density: '93' });
  await app.fill({ ...RUN, total: '70' });
  await app.tap('add-check');
  await app.keys('500 ');
  await app.tap('section-segments');
  await app.addSegment({ end: '1500', label: 'Ramp' });
  await expectFigures(app, { 'so-far-area-sy': '666.67' });

  await app.drag(app.id('segment-row').filter({ hasText: 'Ramp' }), {
    y: -110,
    holdMs: 500,
  });
  // The log says where the crew went, so the order of the plan changes no figure.
  await expect(app.id('segment-row').first()).toContainText('Ramp');
  await expect(app.id('last-change')).toContainText('Segment moved');
  await expectFigures(app, { 'so-far-area-sy': '666.67' });
  await expect(app.id('entry-bar')).toHaveCount(0);
  await app.tap(
    app.id('segment-row').filter({ hasText: 'Ramp' }),
    'segment-down'
  );
  await expect(app.id('segment-row').last()).toContainText('Ramp');
  await expectFigures(app, { 'so-far-area-sy': '666.67' });
});

test('a move puts a check in another segment, and a displaced check is marked', async ({
  app,
}) => {
  await app.start('yield', { rate: '150' });
  await app.tap('section-segments');
  for (const label of ['Lane 1', 'Lane 2'])
    await app.addSegment({ label, start: '0', end: '1000', width: '12' });
  await app.tap('add-check');
  await app.keys('500');
  await expect(app.id('bar-status')).toContainText('Lane 1');
  await app.tap('add-move');
  await app.keys('1000');
  await app.pick('move-segment', 2);
  await app.tap('move-done');
  await expect(app.id('bar-status')).toContainText('Lane 2');
  await app.keys(' 150 ');
  await expectFigures(app, { 'so-far-yield': '100.0', net: '150.00' });

  await app.tap(app.id('segment-row').last());
  await app.fill({ 'segment-end': '400' });
  await app.tap('segment-done');
  await expect(app.id('check-row')).toContainText(/past the planned end/i);
  await expectFigures(app, { 'so-far-yield': '—' });
});

test('Distance lists its loads, and 594 miles still lays out', async ({
  app,
}) => {
  await app.start('distance', { material: 'soil' });
  await app.fill({
    available: '25',
    start: '0',
    width: '8',
    depth: '4',
    loadSize: '10',
    target: '405',
  });
  await expect(app.id('load-row')).toHaveText([
    /1\+01\.25/,
    /2\+02\.50/,
    /2\+53\.13.*part load/,
  ]);
  await expectFigures(app, {
    needed: '40.00',
    'loads-needed': '4',
    short: '15.00',
  });
  await expect(app.id('road-strip')).toHaveAccessibleName(
    /253\.13 ft covered, 3 loads, Target 4\+05/
  );

  await app.fill({ available: '310000' });
  await expectFigures(app, {
    length: '3138750.00',
    'end-station': '31387+50.00',
  });
  await app.tap('all-loads');
  await expect(app.id('panel')).toContainText('first 500 of 31000 loads');
  expect(await app.id('load-row').count()).toBeLessThan(60);
});
