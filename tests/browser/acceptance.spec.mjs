import { expect } from '@playwright/test';

import {
  expectFigures,
  GMM,
  PHONE,
  RUN,
  test,
} from '../support/browser-test.mjs';
import { printedPdf } from '../support/pdf.mjs';

test('1. empty start', async ({ app }) => {
  await expect(app.id('empty-state')).toContainText(
    'No saved calculations yet'
  );
  for (const tool of ['yield', 'distance', 'turnout'])
    await expect(app.id(`new-${tool}`)).toBeVisible();
});

for (const keyboard of ['keypad', 'hardware keyboard']) {
  test(`2. auto-plus station entry, on the ${keyboard}`, async ({ app }) => {
    await app.tap('new-distance', 'start');
    const steps = [
      ['1', '0+01'],
      ['2', '0+12'],
      ['5', '1+25'],
      ['0', '12+50'],
      ['back', '1+25'],
      ['0', '12+50'],
    ];
    for (const [key, shown] of steps) {
      if (keyboard === 'keypad') await app.tap(`key-${key}`);
      else await app.page.keyboard.press(key === 'back' ? 'Backspace' : key);
      await expect(app.id('start')).toHaveValue(shown);
    }
    // 10 tons at 0.1 ton a foot is 100 ft.
    await app.fill({ rate: '150', available: '10', width: '12' });
    await app.save();
    await app.page.reload();
    await expect(app.id('start')).toHaveValue('12+50');
    await expectFigures(app, { 'end-station': '13+50.00' });
  });
}

test('3. asphalt spread rate by Gmm', async ({ app }) => {
  await app.start('yield', GMM);
  await app.fill(RUN);
  await expectFigures(app, {
    'theoretical-spread': '234.0',
    'area-sy': '1333.33',
    theoretical: '156.00',
  });
});

test('4. tickets with a deduction, saved and found again after a relaunch', async ({
  relaunch,
}) => {
  const figures = { net: '156.00', yield: '100.0', 'actual-spread': '234.0' };
  let app = await relaunch();
  await app.start('yield', GMM);
  await app.fill(RUN);
  await app.addTickets(80, 82);
  await app.addDeduction('returned', '6');
  await expectFigures(app, figures);
  await app.save();

  app = await relaunch();
  await expect(app.id('saved-row')).toContainText(
    /Asphalt yield, \w+ \d+156\.00 tons · 100\.0 %\s+Yield · Asphalt\s/
  );
  await app.tap('saved-row');
  await expectFigures(app, figures);
  await expect(app.id('ticket-row')).toHaveCount(2);
});

test('5. negative net', async ({ app }) => {
  await app.tap('new-yield');
  await app.addTickets(5);
  await app.addDeduction('returned', '10');
  await expect(app.id('results-error')).toContainText(/Check inputs.*negative/);
  await expectFigures(app, { yield: '—' });
});

test('6. segments total', async ({ app }) => {
  await app.start('yield', { material: 'concrete' });
  await app.tap('section-segments');
  await app.addSegment({ start: '0', end: '500', width: '12', depth: '6' });
  await app.addSegment({ end: '1000', width: '14' });
  await expect(app.result('theoretical')).toHaveText('240.74 cy');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('7. limerock distance, with only the tile, the first field, digits and Next', async ({
    app,
  }) => {
    await app.start('yield', { material: 'limerock' });
    await app.tap('back', 'leave-discard');

    await app.tap('new-distance', 'mdd');
    await app.keys('120 98  100 1000 24 8');
    await expect(app.id('headline')).toContainText(
      '11+06.29 ending station, after 106.29 ft'
    );
    await expect(app.id('headline')).toBeInViewport();
    await app.tap('results-toggle');
    await expectFigures(app, { length: '106.29', 'end-station': '11+06.29' });
  });
});

test('8. radius turnout', async ({ app }) => {
  await app.tap('new-turnout');
  await app.pick('geometry', 'radius');
  await app.fill({ width: '24', length: '30', radius: '25' });
  // 720 + 2 × (625 − 490.874)
  await expectFigures(app, { 'area-sf': '988.25', opening: '74.00' });
  await expect(app.id('sketch-outline')).toHaveAttribute(
    'd',
    /^[^A]*A[^A]*A[^A]*$/
  );
});

test('9. radius too large', async ({ app }) => {
  await app.tap('new-turnout');
  await app.fill({ width: '24', length: '30', radius: '40' });
  await expect(app.id('radius-error')).toContainText('more than L');
  await expectFigures(app, { 'area-sf': '—' });
  await expect(app.id('sketch')).toHaveCount(0);
});

test('10. offline PDF, as far as a browser can show it', async ({ app }) => {
  const title = `A&B <Ramp "C"> 5' / lift 2`;
  await app.start('yield', GMM);
  await app.fill({ ...RUN, total: '162', title });
  await app.save();
  await app.tap('back');

  await app.page.context().setOffline(true);
  await app.tap('saved-row');
  const { pages, size } = await printedPdf(app);
  expect(size).toEqual([612, 792]);
  for (const text of [
    title,
    '6.00 tons over',
    '103.8 %',
    'does not decide contract acceptance',
  ]) {
    expect(pages.join(' ')).toContain(text);
  }
});

test('11. delete and relaunch', async ({ relaunch }) => {
  let app = await relaunch();
  for (const title of ['Kept', 'Doomed']) {
    await app.tap('new-distance');
    await app.fill({ title });
    await app.tap('back', 'leave-save');
  }
  await expect(app.id('saved-row')).toHaveText([/Doomed.*Incomplete/, /Kept/]);
  await app.tap(app.id('delete-saved').first(), 'dialog-cancel');
  await app.tap(app.id('delete-saved').first(), 'dialog-confirm');
  await expect(app.id('saved-row')).toHaveText([/Kept/]);

  app = await relaunch();
  await expect(app.id('saved-row')).toHaveText([/Kept/]);
});
