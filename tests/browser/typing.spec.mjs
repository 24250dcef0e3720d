import { expect } from '@playwright/test';

import {
  expectFigures,
  GMM,
  PHONE,
  RUN,
  test,
} from '../support/browser-test.mjs';

test('unfinished text is marked on leaving, and the results lead back to it', async ({
  app,
}) => {
  await app.tap('new-yield', 'start');
  await app.keys('12+5');
  await expect(app.id('start')).toHaveValue('12+5');
  await expect(app.id('start-error')).toHaveCount(0);
  await app.keys(' ');
  await expect(app.id('start-error')).toContainText('12+05 or 12+50');

  await app.tap('results-error');
  await expect(app.id('start')).toBeFocused();
  await app.keys('12+50');
  await expect(app.id('start')).toHaveValue('12+50');
  await expect(app.id('results-needed')).toContainText('Spread rate');
});

test('a pasted station replaces the text, and is never joined to it', async ({
  app,
}) => {
  await app.tap('new-yield');
  for (const pasted of ['Sta. 12+50', 'STA 12 + 50', ' 1,250 ']) {
    await app.fill({ start: pasted });
    await expect(app.id('start')).toHaveValue('12+50');
  }
  await app.fill({ start: '12+500', end: '12+50 LT', width: '1 1/2' });
  await expect(app.id('start-error')).toContainText('two digits');
  await expect(app.id('end-error')).toContainText('letters');
  await expect(app.id('width-error')).toContainText('fraction');
});

test('Enter is Next, typing replaces a filled field, and a visit changes nothing', async ({
  app,
}) => {
  await app.tap('new-yield', 'method-thicknessGmm', 'gmm');
  await app.page.keyboard.type('2.5\n92.5\n0\n1000\n12\n2\n144.3\n');
  await expectFigures(app, { yield: '100.0' });
  await expect(app.id('keypad')).toHaveCount(0);
  await app.save();
  await app.tap('gmm');
  await app.keys('       ');
  await app.tap('back');
  await expect(app.id('saved-row')).toBeVisible();
});

test('text past its limit is refused, and what was there stays', async ({
  app,
}) => {
  await app.tap('new-yield');
  await app.fill({ title: 'Ramp C' });
  await app.fill({ title: 'x'.repeat(121) });
  await expect(app.id('toast')).toContainText('120 characters');
  await expect(app.id('title')).toHaveValue('Ramp C');
  await app.id('toast').click({ position: { x: 40, y: 2 } });
  await expect(app.id('title')).toBeFocused();
});

test('a change between tons and yards asks first', async ({ app }) => {
  await app.tap('new-yield');
  await app.fill({ total: '50' });
  await app.pick('material', 'concrete');
  await app.tap('dialog-cancel');
  await expect(app.result('net')).toHaveText('50.00 tons');
  await app.pick('material', 'concrete');
  await app.tap('dialog-confirm');
  await expect(app.result('net')).toHaveText('50.00 cy');
});

test('at 100 % density the note gives the other figure, one tap away', async ({
  app,
}) => {
  await app.start('yield', GMM);
  await app.fill({ ...RUN, total: '144.3' });
  await expect(app.id('note-density')).toContainText('144.30 tons');
  await app.tap('hint-density-offer', 'show-math');
  await expect(app.id('headline')).toContainText(
    'The same as theoretical at 92.5 % density'
  );
  await expect(app.id('working')).toContainText(
    '2 × 2.5 × 62.4 × 0.75 × 92.5 ÷ 100 = 216.5 lb/sy'
  );

  await app.tap('about-thicknessGmm');
  await expect(app.id('topic-thicknessGmm')).toContainText('Loose depth');
  await app.tap('back');
  await expect(app.id('density')).toHaveValue('92.5');
});

test('settings shape new calculations, and leave saved ones alone', async ({
  app,
}) => {
  await app.start('yield', GMM);
  await app.fill(RUN);
  await app.tap(
    'back',
    'leave-save',
    'open-settings',
    'stations-explicit',
    'default-density'
  );
  await app.keys('925');
  await expect(app.id('default-density-error')).toContainText('stays 100 %');
  await app.tap('key-back');
  await app.keys('.5 ');
  await expect(app.id('water')).toContainText('62.4 lb/ft³');
  await app.tap('back', 'saved-row');
  await expectFigures(app, { theoretical: '156.00' });

  await app.launch();
  await app.tap('new-yield', 'method-thicknessGmm');
  await expect(app.id('density')).toHaveValue('92.5');
  await app.fill({ start: '1250', width: '12' });
  await expect(app.id('start-error')).toContainText('Type the plus');
});

test.describe('by touch', () => {
  test.use({ ...PHONE, hasTouch: true });

  test('keys keep the focus, and the sheet opens by drag', async ({ app }) => {
    for (const id of [
      'new-distance',
      'start',
      'key-1',
      'key-2',
      'key-5',
      'key-0',
    ])
      await app.id(id).tap();
    await expect(app.id('start')).toHaveValue('12+50');
    await expect(app.id('start')).toBeFocused();
    await expect(app.id('disclaimer')).toBeInViewport();

    await app.drag(app.id('headline'), { y: -200 });
    await expect(app.result('length')).toBeVisible();
    await expect(app.id('keypad')).toHaveCount(0);
  });
});
