import { expect } from '@playwright/test';

import {
  expectFigures,
  GMM,
  RUN,
  test,
  ticketList,
} from '../support/browser-test.mjs';
import { drive } from '../support/driver.mjs';

const DRAFT_WRITTEN_MS = 1000;

test('killed with 10 tickets saved and 5 more entered, the record has 10 and Resume gives 15', async ({
  relaunch,
}) => {
  let app = await relaunch();
  await app.tap('new-yield');
  await app.addTickets(...Array(10).fill(20));
  await app.save();
  await app.page.keyboard.type('21\n'.repeat(5));
  await app.page.waitForTimeout(DRAFT_WRITTEN_MS);

  app = await relaunch();
  await app.tap('saved-row');
  await expect(app.id('ticket-row')).toHaveCount(10);
  await expect(app.id('opening-notice')).toContainText('Unsaved edits');
  await app.tap('back', 'resume-draft');
  await expect(app.id('ticket-row')).toHaveCount(15);
  await app.tap('back', 'leave-save', 'saved-row');
  await expectFigures(app, { net: '305.00' });
  await app.tap('back');
  await expect(app.id('draft-card')).toHaveCount(0);
});

test('each tool keeps its own draft until it is discarded', async ({ app }) => {
  app.page.on('dialog', (dialog) => dialog.accept());
  for (const tool of ['distance', 'turnout']) {
    await app.tap(`new-${tool}`);
    await app.fill({ width: '24' });
    await app.page.waitForTimeout(DRAFT_WRITTEN_MS);
    await app.launch();
  }
  await expect(app.id('draft-card')).toHaveText([/turnout/, /distance/]);
  await expect(app.id('empty-state')).toBeVisible();
  await app.tap(app.id('discard-draft').first(), 'dialog-confirm');
  await expect(app.id('draft-card')).toHaveText([/distance/]);
  await app.tap('resume-draft');
  await expect(app.id('width')).toHaveValue('24');
  await app.tap('back', 'leave-discard');
  await expect(app.id('draft-card')).toHaveCount(0);
});

test('a page closed at any moment of a save leaves the old record or the new', async ({
  relaunch,
  origin,
}) => {
  test.slow();
  let app = await relaunch();
  await app.tap('new-yield', 'mode-tickets');
  await app.paste(ticketList(490));
  await app.tap('paste-confirm');
  await app.fill({ title: '490' });
  await app.save();

  let count = 490;
  for (const delayMs of [0, 4, 10, 20, 40, 80]) {
    await app.addTickets(21.5);
    await app.fill({ title: String(count + 1) });
    await app.id('save').dispatchEvent('click');
    await new Promise((waited) => setTimeout(waited, delayMs));
    const context = app.page.context();
    await app.page.close();

    app = drive(await context.newPage(), origin);
    await app.launch();
    await app.tap('saved-row');
    const title = Number(await app.id('title').inputValue());
    expect([count, count + 1]).toContain(title);
    await expectFigures(app, { net: (title * 21.5).toFixed(2) });
    count = title;
  }
});

test('a second tab says why it cannot open, and the first goes on', async ({
  app,
  origin,
}) => {
  const second = await app.page.context().newPage();
  await second.goto(origin);
  await expect(second.getByTestId('fault')).toContainText('another tab');
  await second.close();
  await app.tap('new-yield');
  await app.save();
  await app.tap('back');
  await expect(app.id('saved-row')).toHaveCount(1);
});

test('a full disk at the first start says so, and blames no other tab', async ({
  playwright,
  launchOptions,
  origin,
}, info) => {
  // Only a profile on disk runs out of room in the middle of a write.
  const context = await playwright.chromium.launchPersistentContext(
    info.outputPath('profile'),
    launchOptions
  );
  const [page] = context.pages();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: 6000,
  });
  await page.goto(origin);
  await expect(page.getByTestId('fault')).toContainText(
    /free space.*QuotaExceededError/
  );
  await context.close();
});

test('browser Back asks too, and staying keeps the address and the inputs', async ({
  app,
}) => {
  await app.tap('new-yield');
  await app.fill({ width: '12' });
  await app.page.evaluate(() => history.back());
  await app.tap('leave-stay');
  await expect(app.page).toHaveURL(/\/yield$/);
  await expect(app.id('width')).toHaveValue('12');

  await app.page.evaluate(() => history.back());
  await app.tap('leave-save');
  await expect(app.id('saved-row')).toBeVisible();
  await expect(app.page).toHaveURL(/\d\/$/);
});

test('"New from this" carries the set-up, and none of the tickets', async ({
  app,
}) => {
  await app.start('yield', GMM);
  await app.fill({ ...RUN, title: 'Monday' });
  await app.addTickets(20);
  await app.tap('new-from-this', 'leave-save');
  await expect(app.id('title')).toHaveValue('');
  await expectFigures(app, { theoretical: '156.00', net: '—' });
  await app.save();
  await app.tap('back');
  await expect(app.id('saved-row')).toHaveText([/Asphalt yield/, /Monday/]);
});

test('a swipe deletes, after confirmation', async ({ app }) => {
  await app.tap('new-turnout');
  await app.save();
  await app.tap('back');
  await app.drag(app.id('saved-row'), { x: -150 });
  await app.tap('dialog-cancel');
  await expect(async () => {
    await app.tap('saved-row');
    await expect(app.id('geometry')).toBeVisible({ timeout: 500 });
  }).toPass();
  await app.tap('back');
  await app.drag(app.id('saved-row'), { x: -150 });
  await app.tap('dialog-confirm');
  await expect(app.id('empty-state')).toBeVisible();
});
