import { expect } from '@playwright/test';
import fc from 'fast-check';

import { test, ticketList } from '../support/browser-test.mjs';
import { fingerOn, middleOf, watchWork } from '../support/finger.mjs';

const SEED = Number(process.env.SEED ?? 20270106);

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => page.addInitScript(watchWork));

/** Runs in the page: finds the controls in reach, keys and steppers aside. */
function watchControls() {
  const CONTROLS = 'button:not([data-repeats]), [role=radio], input, textarea';
  const nameOf = (control) =>
    location.pathname +
    ` ${control.closest('[role=alertdialog]')?.ariaLabel ?? ''} ` +
    (
      control.dataset.testid ??
      control.ariaLabel ??
      control.parentElement.closest('[data-testid]')?.dataset.testid ??
      control.textContent
    ).replace(/\d+/g, '');

  window.controls = () => {
    const top =
      [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
    return new Map(
      [...top.querySelectorAll(CONTROLS)]
        .filter((one) => one.checkVisibility() && !one.closest('[inert]'))
        .map((one) => [nameOf(one), one])
    );
  };

  /** A point on a control, or null when something covers it. */
  window.aim = async ([name, block, share]) => {
    const control = window.controls().get(name);
    control.scrollIntoView({ block });
    await window.idle(1);
    const { left, top, width, height } = control.getBoundingClientRect();
    const point = { x: left + width * share, y: top + height / 2 };
    const hit = document.elementFromPoint(point.x, point.y);
    return control.contains(hit) ? point : null;
  };

  /** Records, drafts and figures all show here. A toast may go by itself. */
  window.seen = () => {
    const all = (selector) => [...document.querySelectorAll(selector)];
    const toast = all('[data-testid=toast]')[0]?.textContent ?? '';
    return {
      address: location.href,
      text: document.body.textContent.replace(toast, ''),
      typed: all('input, textarea').map(({ value }) => value),
      chosen: all('[aria-checked=true]').map((one) => one.textContent),
      field: document.querySelector('input:focus')?.dataset.testid,
    };
  };
}

async function saveOneOfEach(app) {
  const addresses = [];
  async function keep() {
    await app.save();
    await expect(app.page).toHaveURL(/id=/);
    addresses.push(app.page.url());
    await app.launch();
  }
  await app.start('yield');
  await app.fill({ rate: '165' });
  await app.tap('section-segments');
  await app.addSegment({ start: '0', end: '400', width: '12' });
  await app.addSegment({ start: '400', end: '3000', width: '14' });
  await app.addTickets(22, 25, 21);
  await app.tap('add-check');
  await app.keys('700 ');
  await keep();
  await app.start('distance');
  await app.fill({ rate: '165', available: '66', start: '0', width: '12' });
  await keep();
  await app.start('turnout');
  await app.fill({ rate: '165', width: '24', length: '30', radius: '25' });
  await keep();
  return addresses;
}

/** States of the saved Yield check that taps alone may never reach. */
const SCENES = [
  async function doubtfulStation(app) {
    await app.tap('add-ticket');
    await app.keys('24 ');
    await app.tap('add-check');
    await app.keys('9000 ');
    await app.id('run-extend').waitFor();
  },
  async function moveToNewSegment(app) {
    await app.tap('add-check', 'add-move');
    await app.keys('700');
    await app.pick('move-segment', 'new');
  },
  (app) => app.tap('section-finished', 'run-end-other'),
  (app) => app.tap('check-row', 'check-remove'),
  (app) => app.tap('more-hand-over'),
];

for (const [width, height] of [
  [360, 640],
  [390, 844],
]) {
  test(`at ${width}×${height}, a double tap on any control does what one tap does`, async ({
    app,
    origin,
    page,
  }) => {
    test.slow();
    page.on('dialog', (dialog) => dialog.accept());
    await page.addInitScript(watchControls);
    const editors = await saveOneOfEach(app);
    await page.evaluate(
      (list) => navigator.clipboard.writeText(list),
      ticketList(4)
    );
    await page.setViewportSize({ width, height });

    const finger = await fingerOn(page);
    const draws = fc.sample(fc.nat(), { seed: SEED + width, numRuns: 5000 });
    const anyOf = (items) => items[draws.pop() % items.length];
    const tapped = new Set();
    let passedOver = new Set();
    let writing = false;
    const untapped = async () =>
      (await page.evaluate(() => [...window.controls().keys()])).filter(
        (name) =>
          !tapped.has(name) &&
          !passedOver.has(name) &&
          (writing || !/save$|delete-saved$/.test(name))
      );

    async function doubleTap(name) {
      const point = await page.evaluate(
        (aim) => window.aim(aim),
        [name, anyOf(['center', 'end']), anyOf([0.25, 0.5, 0.75])]
      );
      (point === null ? passedOver : tapped).add(name);
      if (point === null) return;
      await finger.tap(point);
      const afterOne = await page.evaluate(() => window.seen());
      await finger.tapAgain(
        { x: point.x + anyOf([-9, 0, 9]), y: point.y + anyOf([-9, 0, 9]) },
        anyOf([60, 150, 300])
      );
      expect(await page.evaluate(() => window.seen()), name).toEqual(afterOne);
    }

    /** Follows what each tap brings up, and leaves by Back last. */
    async function explore(address, scene) {
      await page.goto(address);
      await page.locator('button:visible').first().waitFor();
      await page.evaluate(() => window.idle());
      await scene?.(app);
      await page.evaluate(() => window.idle());
      // Once it has been tried, the fold only hides what has not.
      if (
        !scene &&
        tapped.has('/yield  edit-setup') &&
        (await app.id('edit-setup').isVisible())
      )
        await app.tap('edit-setup');
      passedOver = new Set();
      const already = tapped.size;
      let [names, before] = [await untapped(), []];
      while (names.length > 0) {
        const staying = names.filter((name) => !name.endsWith(' back'));
        const fresh = staying.filter((name) => !before.includes(name));
        await doubleTap(anyOf([fresh, staying, names].find((some) => some[0])));
        [names, before] = [await untapped(), names];
      }
      if (tapped.size > already) await explore(address, scene);
    }

    // Save and Delete come last, so until then each record reopens whole.
    for (const address of editors) await explore(address);
    // The tour may have been to Settings, and the scenes type no plus.
    await app.launch();
    await app.tap('open-settings', 'stations-autoPlus', 'back');
    await app.id('new-yield').waitFor();
    for (const scene of SCENES) await explore(editors[0], scene);
    await explore(`${origin}/settings`);
    writing = true;
    for (const address of [origin, ...editors]) await explore(address);

    const ids = [...tapped].map((name) => name.split(' ').at(-1));
    const wanted = [
      ...['new-distance', 'delete-saved', 'discard-draft', 'ticket-row'],
      ...['segment-row', 'material', 'save', 'report', 'back'],
      ...['add-move', 'move-width', 'move-done', 'run-end-done', 'undo'],
      ...[
        'run-extend',
        'station-meant',
        'progress-finished',
        'progress-paving',
      ],
    ];
    expect(wanted.filter((id) => !ids.includes(id))).toEqual([]);
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('fast typing loses no digit', async ({ app, page }) => {
    const finger = await fingerOn(page);
    await app.start('distance');
    await app.tap('available');
    const [five, six] = [
      await middleOf(app.id('key-5')),
      await middleOf(app.id('key-6')),
    ];
    const between = (five.x + six.x) / 2;
    await app.tap('key-hide');

    await finger.tap(await middleOf(app.id('rate')));
    await finger.tapAgain(five, 40);
    await finger.tapAgain(five, 40);
    await finger.tapAgain({ x: between - 8, y: five.y }, 40);
    await finger.tapAgain({ x: between + 8, y: five.y }, 40);
    await expect(app.id('rate')).toHaveValue('5556');
  });

  test('a key that opens under the finger waits for a tap of its own', async ({
    app,
    page,
  }) => {
    const finger = await fingerOn(page);
    await app.start('distance');
    await app.fill({ width: '12' });
    await app.tap('key-hide');
    await app.id('width').evaluate((field) => field.scrollIntoView(false));
    const point = await middleOf(app.id('width'));
    await finger.tap(point);
    const under = await page.evaluate(
      ({ x, y }) =>
        document.elementFromPoint(x, y).closest('button').textContent,
      point
    );
    expect(under).toMatch(/^\d$/);

    await finger.tapAgain(point, 300);
    await expect(app.id('width')).toHaveValue('12');
    await finger.tapAgain(point, 60);
    await expect(app.id('width')).toHaveValue(under);
  });

  test('a keyboard presses twice, however quickly', async ({ app, page }) => {
    await app.tap('new-turnout', 'results-toggle');
    await app.id('results-toggle').focus();
    await page.keyboard.press('Enter');
    await expect(app.id('results-toggle')).toHaveAttribute(
      'aria-expanded',
      'false'
    );
    await page.keyboard.press('Enter');
    await expect(app.id('results-toggle')).toHaveAttribute(
      'aria-expanded',
      'true'
    );
  });
});
