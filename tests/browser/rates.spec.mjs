import { expect } from '@playwright/test';

import { expectFigures, RUN, test } from '../support/browser-test.mjs';

const UNCHOSEN = { method: 'thicknessGmm', gmm: '2.5' };
const LANE = { start: '0', end: '1200', width: '12' };

test('a typed rate is read in another unit only when the user says so', async ({
  app,
}) => {
  await app.start('yield', { rate: '110' });
  await app.fill(LANE);
  await app.pick('rateBasis', 'perInch');
  await app.tap('dialog-cancel');
  await expectFigures(app, { theoretical: '88.00' });

  await app.pick('rateBasis', 'perInch');
  await app.tap('dialog-confirm');
  await app.fill({ depth: '2' });
  await expectFigures(app, { theoretical: '176.00' });

  await app.pick('rateBasis', 'pcf');
  await app.tap('retype-rate');
  await app.keys('146');
  await expectFigures(app, { theoretical: '175.20' });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('both densities show until one is tapped, and it is asked once', async ({
    app,
  }) => {
    await app.start('yield', UNCHOSEN);
    await app.tap('density', 'key-next');
    await app.fill({ ...RUN, total: '144.3' });
    const full = app.id('density-choice-full');
    await expect(full).toContainText('11.70 tons under');
    await expect(app.id('density-choice-typical')).toContainText('Yield 100.0');
    for (const id of ['density-choice', 'total', 'key-next'])
      await expect(app.id(id)).toBeInViewport({ ratio: 1 });

    await app.tap('density-choice-typical');
    await expect(app.id('toast')).toContainText('now your default density');
    await expect(app.id('headline')).toContainText('Yield 100.0');
    await app.tap('back', 'leave-discard');

    await app.start('distance', UNCHOSEN);
    await app.fill({ available: '144.3', start: '0', width: '12', depth: '2' });
    await expect(app.id('headline')).toContainText('10+00.00');
  });

  test('both densities follow the tickets as they are typed', async ({
    app,
  }) => {
    await app.start('yield', UNCHOSEN);
    await app.fill({ ...RUN, end: '3000' });
    await app.addTickets('14.43');
    await expect(app.id('density-choice-full')).toContainText('0+92.50');
    await expect(app.id('density-choice-typical')).toContainText('1+00.00');
    await expect(app.id('ticket-quantity')).toBeInViewport({ ratio: 1 });
  });

  test('a record saved with no choice is not asked, yet gives both', async ({
    app,
  }) => {
    await app.start('yield', UNCHOSEN);
    await app.fill({ ...RUN, total: '144.3' });
    await app.save();
    await expect(app.id('density-choice')).toBeVisible();
    await app.tap('back', 'saved-row');
    await expect(app.id('headline')).toContainText('11.70 tons under');
    await expect(app.id('typical-reading')).toContainText('Yield 100.0');
    await expect(app.id('density-choice')).toHaveCount(0);
  });

  test('a slip is mended in one tap, which can be undone', async ({ app }) => {
    await app.start('yield', { rate: '110' });
    await app.fill({ ...LANE, total: '176000' });
    await app.tap('slip-mend');
    await expect(app.id('total')).toHaveValue('88');
    await app.tap('undo');
    await expect(app.id('total')).toHaveValue('176000');

    await app.fill({ total: '176' });
    await app.tap('slip-mend');
    await app.keys('2');
    await expect(app.id('headline')).toContainText('Yield 100.0');
  });

  test('Distance carries on from the latest check in one tap', async ({
    app,
  }) => {
    await app.start('yield', { rate: '150' });
    await app.fill({ title: 'SR 50', start: '3000', end: '1000', width: '12' });
    await app.addTickets('22');
    await app.tap('add-check');
    await app.keys('2780 ');
    await app.save();
    await app.tap('back', 'new-distance');
    await expect(app.id('from-yield')).toContainText('SR 50');
    await app.tap('from-yield');
    await app.keys('44');
    await expect(app.id('headline')).toContainText('23+40.00');
  });
});
