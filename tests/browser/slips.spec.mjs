import { expect } from '@playwright/test';

import { test } from '../support/browser-test.mjs';

test.use({ viewport: { width: 320, height: 568 } });

async function doubleTextSize(app) {
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await app.launch();
}

test('a bad default density falls back to the last good one', async ({
  app,
}) => {
  await app.tap('open-settings', 'default-density');
  await app.keys('92.5 ');
  await app.tap('default-density');
  await app.keys('9');
  await app.tap('back', 'open-settings');
  await expect(app.id('default-density')).toHaveValue('92.5');
});

test('a copy that the browser refuses is an error, with its cause', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    navigator.clipboard.writeText = async () => {
      delete navigator.clipboard.writeText;
      throw new DOMException('Write permission denied.', 'NotAllowedError');
    };
  });
  await app.tap('new-turnout', 'copy');
  await expect(app.id('toast')).toContainText('Could not copy');
  await app.tap('toast-details', 'copy-fault');
  await expect(app.id('toast')).toContainText('Details copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Could not copy\n.*\nNotAllowedError: Write permission denied\./
  );
});

test('a cancelled material is not highlighted', async ({ app }) => {
  const fillOf = (material) =>
    app
      .id(`material-${material}`)
      .locator('> div')
      .evaluate((option) => getComputedStyle(option).backgroundColor);
  await app.start('distance');
  await app.fill({ available: '66' });
  await app.pick('material', 'concrete');
  await app.tap('dialog-cancel', 'material');
  expect(await fillOf('concrete')).toBe(await fillOf('soil'));
  expect(await fillOf('asphalt')).not.toBe(await fillOf('soil'));
});

test('at 200 % text a long title leaves both answers in sight', async ({
  app,
}) => {
  await doubleTextSize(app);
  await app.tap('new-turnout');
  await app.fill({ title: 'Ramp C westbound '.repeat(7) });
  await app.save();
  await app.launch();
  await app.tap('delete-saved');
  for (const id of ['dialog-confirm', 'dialog-cancel'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
});

/** Each station, and each figure with a unit, that runs over two lines. */
function brokenFigures() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode());) {
    for (const { 0: figure, index } of text.data.matchAll(
      /\d+\+[\d.]*\d|[\d.]+ (tons|ft|in|sy|lb\/sy|%)(?!\w)/g
    )) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + figure.length);
      if (range.getClientRects().length > 1) broken.push(figure);
    }
  }
  return broken;
}

test('at 200 % text no station breaks, and no unit leaves its figure', async ({
  app,
  page,
}) => {
  await doubleTextSize(app);
  await app.start('distance');
  await app.fill({
    ...{ rate: '165', available: '66', start: '126050.25' },
    ...{ width: '12', loadSize: '22' },
  });
  await app.tap('results-toggle', 'show-math');
  await expect(app.id('result-end-station')).toHaveText('1266+50.25');
  expect(await page.evaluate(brokenFigures)).toEqual([]);
  expect(await page.textContent('body')).toContain('600.00 ft');

  await app.tap('back', 'leave-discard');
  await app.start('yield');
  await app.fill({ rate: '165' });
  await app.tap('section-segments');
  await app.addSegment({ start: '126050.25', end: '127050.25', width: '12' });
  await app.addTickets(22, 21.5);
  await app.tap('add-check');
  await app.keys('126450.25 ');
  await app.tap('close-bar', 'results-toggle', 'show-math');
  expect(await page.evaluate(brokenFigures)).toEqual([]);
});

test('a package that ships no licence file still shows its terms', async ({
  app,
}) => {
  await app.tap('open-settings', 'open-licences');
  await app.tap(app.id('licence-row').filter({ hasText: 'expo-router' }));
  await expect(app.page.getByText('Permission is hereby granted')).toHaveCount(
    1
  );
});

test('a row that Save leaves open is named clear of that row', async ({
  app,
}) => {
  await app.start('yield');
  await app.fill({ rate: '165', start: '0', width: '12' });
  await app.tap('add-deduction');
  await app.keys('0');
  await app.tap('save');
  await expect(app.id('toast')).toContainText('Deduction not added');
  const toast = await app.id('toast').boundingBox();
  const field = await app.id('deduction-quantity').boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual(field.y);
});
