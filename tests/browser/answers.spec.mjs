import { expect } from '@playwright/test';

import {
  expectFigures,
  expectInSheet,
  SMALL_PHONE,
  test,
} from '../support/browser-test.mjs';

test.use(SMALL_PHONE);

/** 12 ft at 165 lb/sy is 0.11 ton for each foot. */
async function startLane(app, end, start = '0') {
  await app.tap('new-yield', 'rate');
  await app.keys(`165 ${start} ${end} 12`);
}

async function typeTickets(app, keys) {
  await app.tap('mode-tickets', 'add-ticket');
  await app.keys(keys);
}

test('an End of 15+0 says "Check inputs", and withholds the math', async ({
  app,
}) => {
  await app.tap('open-settings', 'stations-explicit', 'back');
  await app.start('yield', { rate: '165' });
  await app.tap('section-segments');
  await app.addSegment({ start: '0+00', end: '10+00', width: '12' });
  await app.fill({ total: '110' });
  await app.tap('segment-row', 'segment-end');
  await app.keys('15+0');
  await app.tap('segment-done');
  await expect(app.id('headline')).toContainText(/^Check inputs.*End/);
  await expect(app.id('headline')).not.toContainText('100.0');
  await app.tap('results-toggle', 'show-math');
  await expectFigures(app, { yield: '—' });
  await expect(app.id('working')).toHaveText('Check inputs');
});

test('the last change can still be undone after six seconds', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch();
  await startLane(app, '1000');
  await typeTickets(app, '21 23 ');
  await app.tap('close-bar', app.id('ticket-row').first(), 'ticket-remove');
  await expect(app.id('ticket-row')).toHaveCount(1);
  await page.clock.fastForward(6000);
  await expect(app.id('undo')).toBeInViewport({ ratio: 1 });
  await expect(app.id('toast')).toHaveCount(0);
  await app.tap('undo');
  await expect(app.id('ticket-row')).toHaveText([/23\.00/, /21\.00/]);
});

test('short tickets show both readings, and a report asks first', async ({
  app,
}) => {
  await startLane(app, '1000');
  await typeTickets(app, '19.6 '.repeat(5));
  // 98 tons go 890.91 ft, and are 89.1 % of 110.
  await expect(app.id('headline')).toContainText(
    '5 loads should reach 8+90.91'
  );
  await expect(app.id('open-choice')).toHaveCount(0);
  await app.tap('close-bar');
  await expect(app.id('progress-finished')).toContainText('89.1 %');
  await expect(app.id('progress-paving')).toContainText('8+90.91');

  await app.tap('results-toggle', 'copy');
  await expect(app.page.getByRole('alertdialog')).toContainText(
    /Is the section finished.*89\.1 %.*8\+90\.91/s
  );
  await expect(app.id('toast')).toHaveCount(0);
  await app.tap('progress-finished');
  await expect(app.id('toast')).toContainText('Report copied');
  expect(
    await app.page.evaluate(() => navigator.clipboard.readText())
  ).toContain('98.00 tons placed, yield 89.1 %');
});

test('a short total shows both readings, and one tap chooses', async ({
  app,
}) => {
  await startLane(app, '3000');
  await app.tap('total');
  await app.keys('126');
  await expect(app.id('open-choice')).toHaveCount(0);
  await app.tap('key-hide');
  // 126 tons go 1145.45 ft, and are 38.2 % of 330.
  await expect(app.id('progress-finished')).toContainText('38.2 %');
  await expect(app.id('progress-paving')).toContainText('11+45.45');
  await app.tap('progress-paving');
  await expect(app.id('open-choice')).toHaveCount(0);
  await expect(app.id('headline')).toContainText('11+45.45');
  await expect(app.id('headline')).not.toContainText('38.2');
});

test('the larger order leads, once, with the other rate’s heading in view', async ({
  app,
  page,
}) => {
  await startLane(app, '1000');
  await typeTickets(app, '24 24');
  await app.tap('add-check');
  await app.keys('400 ');
  await app.tap('open-to-finish');
  // 600 ft are left, at 0.12 ton a foot so far and 0.11 by the plan.
  await expect(app.id('headline')).toContainText(
    /Order 72\.00 tons.*at the rate so far/
  );
  await expect(page.getByText(/\b72\.00/)).toHaveCount(1);
  for (const text of ['Plan rate', /\b66\.00/])
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
});

test('Distance’s offer agrees with Yield, and comes back after Undo', async ({
  app,
}) => {
  await startLane(app, '11000', '10000');
  await typeTickets(app, '22 22');
  await app.tap('add-check');
  await app.keys('10400 22 ');
  await app.tap('open-to-finish');
  // 66 of 110 tons are placed, which is to 106+00.
  await expect(app.id('headline')).toContainText('Order 44.00 tons');
  await app.save();
  await app.launch();

  await app.tap('new-distance');
  await expect(app.id('from-yield')).toContainText(/^\W*Fill in.*106\+00/);
  await app.tap('from-yield', 'undo');
  await expect(app.id('start')).toHaveValue('');
  await app.tap('from-yield');
  await expect(app.id('start')).toHaveValue('106+00');
  await app.fill({ target: '11000' });
  await expectInSheet(app, { needed: '44.00' });
});

test('the first screen says "lb/sy" once beside the rate', async ({
  app,
  page,
}) => {
  await app.tap('new-yield');
  await app.id('rate').waitFor();
  await expect(page.getByText('lb/sy', { exact: true })).toHaveCount(1);
});

test('a long label stays within the set-up line', async ({ app }) => {
  await app.start('yield', { rate: '165' });
  await app.tap('section-segments');
  const label = 'Westbound_outside_shoulder_'.repeat(2);
  await app.addSegment({ label, start: '0', end: '1000', width: '12' });
  await typeTickets(app, '22 ');
  await app.tap('close-bar');
  await expect(app.id('edit-setup')).toContainText('Westbound');
  const overhang = await app.id('edit-setup').evaluate((line) => {
    const contents = new Range();
    contents.selectNodeContents(line);
    return (
      contents.getBoundingClientRect().right -
      line.getBoundingClientRect().right
    );
  });
  expect(overhang).toBeLessThanOrEqual(0);
});

test('two Resume cards can be told apart', async ({ app, page }) => {
  for (const total of ['110', '112']) {
    await startLane(app, '1000');
    await app.fill({ total });
    await app.tap('key-hide');
    // A draft is written a moment after the last key.
    await page.waitForTimeout(1500);
    await app.launch();
  }
  await expect(app.id('draft-card')).toHaveText([/112\.00/, /110\.00/]);
});
