import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { fixture, GMM, PHONE, test } from '../support/browser-test.mjs';

const LONG_LANE = {
  rate: '165',
  start: '126050.25',
  end: '129050',
  width: '12',
};

/** Visits every screen and every state of an editor, and calls `look` at each. */
async function tour(app, look) {
  await look('empty Home');
  await app.tap('new-yield', 'material');
  await look('picker');
  await app.tap('material-asphalt', 'method-thicknessGmm');
  await app.fill({ gmm: '25' });
  await look('field error', 'gmm');
  await app.fill({ gmm: GMM.gmm });
  await app.tap('section-segments');
  await app.addSegment({
    start: '10000',
    end: '126050.25',
    width: '12',
    depth: '1.5',
    label: 'Lane 1',
  });
  await app.tap('add-segment', 'segment-more', 'segment-endWidth');
  await look('segment bar', 'segment-endWidth');
  await app.tap('key-hide', 'mode-tickets');
  await app.paste(fixture('ticket-lists/one-bad-line.csv'));
  await look('paste preview');
  await app.tap('paste-confirm');
  await app.id('last-change').waitFor();
  await look('Undo line');
  await app.tap('add-check');
  await app.keys('11000');
  await app.tap('check-through-earlier');
  await look('check bar', 'check-station');
  await app.tap('add-move');
  await look('move bar', 'move-left');
  await app.pick('move-segment', 'new');
  await app.tap('move-width');
  await look('move bar, with a new segment', 'move-width');
  await app.tap('close-bar', 'key-next');
  await app.keys('21.62');
  await look('ticket bar', 'ticket-quantity');
  await app.tap('open-to-finish', 'key-3');
  await look('how much more', 'finish-trucks');
  await app.tap('close-bar', 'close-bar', 'add-deduction');
  await look('deduction bar', 'deduction-quantity');
  await app.tap('close-bar', 'add-area');
  await look('area bar', 'area-size');
  await app.tap('close-bar', 'section-finished');
  await look('where it stopped');
  await app.tap('run-end-other');
  await app.keys('112');
  await look('finish bar', 'run-end-station');
  await app.tap('run-end-done');
  await look('doubtful station');
  await app.tap('dialog-cancel', 'close-bar', 'results-toggle', 'show-math');
  await look('results');
  await app.copiedReport();
  await look('toast');
  await app.dismissToast();
  await app.tap('more-hand-over');
  await look('more ways to hand over');
  await app.tap('report');
  await look('report');
  await app.tap('back', 'open-methods');
  await look('methods');
  await app.tap('back', 'results-toggle', 'back');
  await look('leave prompt');
  await app.tap('leave-save');
  await app.dismissToast();
  await look('Home');

  await app.tap('new-yield', 'method-spreadRate', 'mode-total');
  await app.fill({ ...LONG_LANE, total: '126' });
  await app.tap('key-hide');
  await app.id('progress-paving').waitFor();
  await look('progress choice');

  await app.tap('back', 'leave-discard', 'new-distance');
  await app.fill({
    rate: '165',
    available: '66',
    start: '0',
    width: '12',
    loadSize: '22',
    target: '900',
  });
  await look('Distance', 'target');
  await app.tap('back', 'leave-discard', 'new-turnout');
  await app.fill({ width: '24', length: '30', radius: '25' });
  await look('Turnout', 'radius');
  await app.tap('back', 'leave-discard', 'open-settings');
  await look('Settings');
  await app.tap('open-licences');
  await look('licences');
}

/** Text that is cut off or off the side, and targets too small for a glove. */
function layoutFaults() {
  const seen = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[inert]');
  const all = (selector) =>
    [...document.querySelectorAll(selector)].filter(seen);
  const clipped = all('div[dir], h1, h2, h3, input, svg text').filter(
    (element) => {
      const { left, right } = element.getBoundingClientRect();
      const overflows =
        element instanceof HTMLElement &&
        element.scrollWidth > element.clientWidth + 1;
      return overflows || left < -1 || right > innerWidth + 1;
    }
  );
  const small = all('button, [role=radio]').filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 47.5;
  });
  const name = (element) => element.dataset.testid ?? element.textContent;
  return [
    ...clipped.map((one) => `clipped: ${name(one)}`),
    ...small.map((one) => `small: ${name(one)}`),
  ];
}

for (const [width, height, textPercent] of [
  [320, 568, 100],
  [360, 640, 100],
  [390, 844, 100],
  [820, 1180, 100],
  [320, 568, 200],
  [390, 844, 200],
]) {
  test(`at ${width}×${height} with text at ${textPercent} %, all is legible and in reach`, async ({
    app,
  }) => {
    await app.page.setViewportSize({ width, height });
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    const browser = await app.page.context().newCDPSession(app.page);
    await browser.send('Page.setFontSizes', {
      fontSizes: { standard: (16 * textPercent) / 100 },
    });
    await app.launch();
    await expect(app.id('new-yield').getByText('Placed')).toHaveCSS(
      'font-size',
      `${(15 * textPercent) / 100}px`
    );

    await tour(app, async (screen, focused) => {
      await expect.soft
        .poll(() => app.page.evaluate(layoutFaults), {
          message: screen,
          timeout: 3000,
        })
        .toEqual([]);
      if (!focused) return;
      await expect
        .soft(app.id(focused), screen)
        .toBeInViewport({ ratio: 0.95 });
      await expect
        .soft(app.id('headline'), screen)
        .toBeInViewport({ ratio: 0.95 });
      await expect
        .soft(app.id('key-next'), screen)
        .toBeInViewport({ ratio: 0.95 });
    });
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      ...PHONE,
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('no screen has an axe violation, at 7:1 contrast', async ({ app }) => {
      test.slow();
      await tour(app, async (screen) => {
        await app.page.waitForTimeout(300);
        const axe = new AxeBuilder({ page: app.page }).setLegacyMode();
        // The structure is the same in the dark, so there only colour is checked.
        if (colorScheme === 'dark') axe.withRules('color-contrast-enhanced');
        else
          axe.options({
            rules: { 'color-contrast-enhanced': { enabled: true } },
          });
        const { violations } = await axe.analyze();
        const found = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`
        );
        expect.soft(found, screen).toEqual([]);
      });
    });
  });
}

test('a sketch’s labels stay apart and inside, from long and thin to short and wide', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('new-turnout');
  await app.pick('geometry', 'flare');
  for (const [width, length] of [
    ['10', '200'],
    ['200', '10'],
    ['200', '0.5'],
    ['24.25', '1000'],
  ]) {
    await app.fill({ width, length, flareOffset: '12.5', flareLength: '0.5' });
    await expect(app.id('sketch')).toContainText(`L ${length} ft`);
    const frame = await app.id('sketch').boundingBox();
    const boxes = await Promise.all(
      (await app.id('sketch').locator('text').all()).map((one) =>
        one.boundingBox()
      )
    );
    expect(boxes).toHaveLength(6);
    const meet = (a, b) =>
      a.x < b.x + b.width &&
      b.x < a.x + a.width &&
      a.y < b.y + b.height &&
      b.y < a.y + a.height;
    for (const box of boxes) {
      expect(boxes.filter((other) => meet(box, other))).toEqual([box]);
      expect(box.x).toBeGreaterThanOrEqual(frame.x);
      expect(box.x + box.width).toBeLessThanOrEqual(frame.x + frame.width);
    }
  }
});
