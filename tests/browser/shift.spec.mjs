import { expect } from '@playwright/test';

import {
  expectFigures,
  expectInSheet,
  fixture,
  SMALL_PHONE,
  test,
  ticketList,
} from '../support/browser-test.mjs';
import { digits } from '../support/driver.mjs';

test.use(SMALL_PHONE);

const realNight = JSON.parse(fixture('real-night.json'));

/** 12 ft at 150 lb/sy is 0.1 ton for each foot. */
async function startLane(app, end = '3000') {
  await app.tap('new-yield', 'rate');
  await app.keys(`150 0 ${end} 12`);
  await app.tap('mode-tickets');
}

/** A night's events in the order that they happened, with each figure on the way. */
async function enterRealNight(app, { events, expect: atTheEnd }) {
  let lastCheck = null;

  const STEPS = {
    async run(run) {
      if (lastCheck) {
        await app.tap('add-check');
        await app.moveToNew(lastCheck.station, { ...run, oldLabel: 'R1' });
        return app.tap('close-bar', 'add-ticket');
      }
      // Next day has set this one up.
      if (run.note) return app.tap('add-ticket');
      await app.tap('new-yield', 'rate');
      await app.keys(`${realNight.rate} ${digits(run.start)}  ${run.width}`);
      await app.fill({ job: realNight.job });
      await app.tap('mode-tickets', 'add-ticket');
    },
    async ticket({ no, quantity, expect: figures }) {
      await app.tap('ticket-quantity');
      if ((await app.id('ticket-number').inputValue()) !== no) {
        await app.tap('ticket-number');
        await app.keys(`${no} `);
      }
      await app.keys(`${quantity} `);
      if (figures)
        await expect(app.id('headline')).toContainText(
          `5 loads should reach ${figures['should-reach']}`
        );
      if (no !== '5008') return;
      await app.tap('ticket-late');
      await expectInSheet(app, lastCheck.expect);
    },
    async check(check) {
      const { station, throughTicket, note, expect: figures } = check;
      await app.tap('add-check');
      await expect(app.id('check-through')).toContainText(throughTicket);
      await app.keys(`${digits(station)} `);

      await expect(app.id('ticket-quantity')).toBeFocused();
      lastCheck = check;
      if (note) return;
      const over = (figures['since-last-yield'] - 100).toFixed(1);
      await expect(app.id('headline')).toContainText(
        `loads ${figures['since-last-spread']} lb/sy, ${over} % over 165.0`
      );
      await expectInSheet(app, figures);
    },
    async area({ label, sy }) {
      await app.tap('add-area');
      await app.keys(sy);
      await app.fill({ 'area-label': label });
      await app.tap('area-done', 'add-ticket');
    },
    notPlaced: ({ ticket }) =>
      app.tap(
        app.id('ticket-row').filter({ hasText: ticket }),
        'ticket-not-placed',
        'deduction-done'
      ),
    // Only a lane that stops short of its planned end is asked about.
    finish: ({ note }) =>
      app.tap('section-finished', ...(note ? ['run-end-check'] : [])),
  };
  for (const event of events) await STEPS[event.do](event);
  await expectInSheet(app, atTheEnd);
}

test('two real nights, in the order that they happened, on the keypad', async ({
  app,
}) => {
  test.slow();
  const [first, second] = realNight.nights;
  await enterRealNight(app, first);

  await app.save();
  await app.launch();
  await app.tap('saved-row');
  await expectInSheet(app, first.expect);
  const report = await app.copiedReport();
  for (const text of ['Driveway 121+40', '528.44 tons'])
    expect(report).toContain(text);
  expect(report).toMatch(/R1 [\d+]+ to 127\+35\b/);
  expect(report).toMatch(/L1 [\d+]+ to 107\+55\b/);

  await app.dismissToast();
  await app.tap('next-day');
  await enterRealNight(app, second);
});

test('a reopened night needs no scrolling, and the foreman’s answers take 2 taps and 1', async ({
  app,
}) => {
  await startLane(app);
  await app.tap('add-ticket');
  await app.keys('21 23 ');
  await app.fill({ title: 'SR 50' });
  await app.save();
  await app.launch();
  await app.tap('saved-row');
  await expect(app.id('rate')).toHaveCount(0);
  for (const id of ['edit-setup', 'add-ticket', 'add-check', 'open-to-finish'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByText('SR 50').last()).toBeInViewport();

  await app.tap('add-ticket');
  app.taps = 0;
  await app.tap('open-to-finish');
  await expect(app.id('headline')).toContainText('Order 256.00 tons');
  await expect(app.result('order')).toBeInViewport({ ratio: 1 });
  expect(app.taps).toBe(1);
  await app.keys('3');
  await expect(app.id('headline')).toContainText(
    '3 trucks will reach 11+00.00'
  );
  for (const id of ['headline', 'finish-trucks'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  expect(app.taps).toBe(2);

  await app.tap('close-bar');
  await app.keys('22 ');
  await app.tap('open-to-finish');
  await expect(app.id('finish-trucks')).toHaveValue('2');
  await expectFigures(app, { order: '190.00' });
});

test('a check after a paste asks for its last load, and the work can go on past the plan', async ({
  app,
}) => {
  await startLane(app, '1000');
  await app.paste(ticketList(40));
  await app.tap('paste-confirm', 'add-check');
  await app.keys('1075 ');
  await expect(app.id('check-through')).toContainText(/which|choose/i);
  await expect(app.id('check-row')).toHaveCount(0);
  await app.tap(
    'check-through',
    app.id('last-load-row').nth(3),
    'check-through-later',
    'check-done',
    'run-extend'
  );
  // 5 × 21.5 tons on 1075 ft
  await expect(app.id('headline')).toContainText('100.0 % so far');
});

test('an open row is never hidden behind a figure', async ({ app }) => {
  await app.start('yield', { rate: '150' });
  await app.tap('section-segments');
  await app.addSegment({ start: '0', end: '1000', width: '12' });
  await app.fill({ total: '100' });
  await app.tap('segment-row', 'segment-width');
  await app.keys('24');
  await expect(app.id('headline')).toContainText('open row is not counted');
  await app.keys('00');
  await app.tap('results-toggle');
  await expect(app.id('results-error')).toContainText('Check inputs');
  await expectFigures(app, { yield: '—' });
  await app.tap('results-error');
  await expect(app.id('segment-width')).toBeFocused();
});

test('a change of material keeps what an open row holds, and closes it', async ({
  app,
}) => {
  await app.start('yield', { material: 'concrete' });
  await app.tap('section-segments');
  await app.addSegment({ start: '0', end: '100', width: '12', depth: '6' });
  await app.tap('segment-row', 'segment-depth');
  await app.keys('8');
  await app.pick('material', 'asphalt');
  await app.pick('material', 'concrete');
  await expect(app.id('segment-row')).toContainText('8 in');
  await app.tap('mode-tickets', 'add-ticket');
  await app.pick('material', 'soil');
  await expect(app.id('entry-bar')).toHaveCount(0);
});

test('Save does not come to rest where Next was', async ({ app }) => {
  await app.tap('new-yield', 'total');
  const next = await app.id('key-next').boundingBox();
  await app.keys('500 ');
  await expect(app.id('keypad')).toHaveCount(0);
  const save = await app.id('save').boundingBox();
  expect(save.x + save.width).toBeLessThan(next.x);
});
