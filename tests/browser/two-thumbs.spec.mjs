import { expect } from '@playwright/test';

import { expectFigures, PHONE, test } from '../support/browser-test.mjs';
import { keyIdsOf } from '../support/driver.mjs';
import { fingerOn, middleOf, watchWork } from '../support/finger.mjs';

test.use({ ...PHONE, hasTouch: true });
test.beforeEach(({ page }) => page.addInitScript(watchWork));

async function thumbsOn(app) {
  const finger = await fingerOn(app.page);
  const at = (id) => middleOf(app.id(id));
  return {
    finger,
    at,
    async touch(...ids) {
      for (const id of ids) await finger.tap(await at(id));
    },
    roll: async (text) =>
      finger.roll(await Promise.all(keyIdsOf(text).map(at))),
  };
}

test('acceptance checks 3 and 4, by overlapping touches alone', async ({
  app,
}) => {
  const { touch, roll } = await thumbsOn(app);
  await touch('new-yield', 'method-thicknessGmm', 'gmm');
  await roll('2.5 100 0 1000 12 2');
  await touch('results-toggle');
  await expectFigures(app, {
    'theoretical-spread': '234.0',
    'area-sy': '1333.33',
    theoretical: '156.00',
  });

  await touch('results-toggle', 'mode-tickets', 'add-ticket');
  await roll('80 82 ');
  await expect(app.id('toast')).toHaveCount(0);
  await touch('add-deduction', 'reason-returned');
  await roll('6 ');
  await touch('results-toggle');
  await expectFigures(app, {
    net: '156.00',
    yield: '100.0',
    'actual-spread': '234.0',
  });
});

test('a key acts once, as the finger lands, and the field keeps the focus', async ({
  app,
}) => {
  const { finger, at, touch, roll } = await thumbsOn(app);
  await touch('new-turnout', 'width');
  await finger.hold(await at('key-7'), async () => {
    await expect(app.id('width')).toHaveValue('7');
    await expect(app.id('key-7')).toHaveCSS('opacity', '0.6');
  });
  await expect(app.id('key-7')).toHaveCSS('opacity', '1');
  await roll('1659');
  await expect(app.id('width')).toHaveValue('71659');
  await expect(app.id('width')).toBeFocused();
});

test('every corner of a key, and the gap beside it, is that key', async ({
  app,
}) => {
  const { finger, touch } = await thumbsOn(app);
  await touch('new-turnout', 'width');
  const { x, y, width, height } = await app.id('key-5').boundingBox();
  for (const left of [x - 1, x + width + 1])
    for (const top of [y - 1, y + height + 1])
      await finger.tap({ x: left, y: top });
  await expect(app.id('width')).toHaveValue('5555');
});

test('a double tap on Next moves one field', async ({ app }) => {
  const { finger, at, touch } = await thumbsOn(app);
  await touch('new-turnout', 'width', 'key-next');
  await finger.tapAgain(await at('key-next'));
  await expect(app.id('length')).toBeFocused();
});

test('a key that closes the keypad passes nothing to what it uncovers', async ({
  app,
  page,
}) => {
  const { finger, at, touch } = await thumbsOn(app);
  await touch('new-distance', 'rate');
  const hide = await at('key-hide');
  await page.evaluate(() => {
    window.reached = [];
    for (const type of ['mousedown', 'click'])
      document.addEventListener(type, () => window.reached.push(type), true);
  });
  await finger.hold(hide, () => expect(app.id('keypad')).toHaveCount(0));
  await finger.tapAgain(hide);
  expect(await page.evaluate(() => window.reached)).toEqual([]);
  await finger.tap(hide);
  expect(await page.evaluate(() => window.reached)).toEqual([
    'mousedown',
    'click',
  ]);
});

test('with no touch, a key takes a click, and Next takes half of a double one', async ({
  app,
  page,
}) => {
  await app.tap('new-turnout', 'width');
  await app.id('key-2').dblclick();
  await app.id('key-4').evaluate((key) => key.click());
  await expect(app.id('width')).toHaveValue('224');
  await app.id('key-next').dblclick();
  await page.keyboard.type('30');
  await expect(app.id('length')).toHaveValue('30');
});
