import { expect } from '@playwright/test';

import { PHONE, test } from '../support/browser-test.mjs';

test.use({ ...PHONE, colorScheme: 'dark' });

test('selected text is white on blue in the dark theme', async ({ app }) => {
  await app.tap('new-turnout');
  const colours = await app.id('width').evaluate((input) => {
    const { color, backgroundColor } = getComputedStyle(input, '::selection');
    return [color, backgroundColor];
  });
  expect(colours).toEqual(['rgb(255, 255, 255)', 'rgb(29, 78, 148)']);
});

for (const [tool, drawing, values] of [
  ['turnout', 'sketch', { width: '24', length: '30', radius: '25' }],
  ['distance', 'road-strip', { available: '66', start: '1200', width: '12' }],
]) {
  test(`the ${drawing}'s labels follow the text size, and stay inside it`, async ({
    app,
    page,
  }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
    await app.launch();
    await app.start(tool);
    await app.fill({ rate: '165', ...values });
    const labels = app.id(drawing).locator('text');
    await labels.first().waitFor();

    const frame = await app.id(drawing).boundingBox();
    for (const label of await labels.all()) {
      const { x, width } = await label.boundingBox();
      expect(x).toBeGreaterThanOrEqual(frame.x);
      expect(x + width).toBeLessThanOrEqual(frame.x + frame.width);
      const size = await label.evaluate((text) => {
        const { a, b } = text.getScreenCTM();
        return parseFloat(getComputedStyle(text).fontSize) * Math.hypot(a, b);
      });
      expect(size).toBeCloseTo((13 * 24) / 16, 1);
    }
  });
}
