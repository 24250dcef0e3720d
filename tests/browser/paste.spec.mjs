import { readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  expectFigures,
  fixture,
  test,
  ticketList,
} from '../support/browser-test.mjs';

test.beforeEach(({ app }) => app.tap('new-yield', 'mode-tickets'));

test('every sample list pastes as 128.97 tons, once confirmed, and can be undone', async ({
  app,
}) => {
  for (const name of readdirSync('tests/fixtures/ticket-lists')) {
    await app.paste(fixture(`ticket-lists/${name}`));
    await expect(app.id('paste-sum')).toHaveText('128.97 tons');
    await expect(app.id('paste-unread')).toHaveText(
      name === 'one-bad-line.csv' ? [/Line 4/] : []
    );
    await expect(app.id('ticket-row')).toHaveCount(0);
    await app.tap('paste-confirm');
    await expectFigures(app, { net: '128.97' });
    await app.tap('toast-action');
  }
});

test('Add waits for the unit, which can be changed after', async ({ app }) => {
  await app.paste('481001\t43240\n481002\t42360');
  await expect(app.id('paste-question')).toContainText('unit');
  await expect(app.id('paste-confirm')).toHaveCount(0);
  await app.tap('paste-unit-kg');
  await expect(app.id('paste-question')).toContainText('more like a total');
  await app.tap('paste-settings', 'paste-unit-lb', 'paste-confirm');
  await expectFigures(app, { net: '42.80' });
});

test('a table asks which statuses count, and its waste is deducted once', async ({
  app,
}) => {
  const early =
    'Ticket,Net Tons,Status,Waste\n7001,21.52,Delivered,0\n7002,21.70,Delivered,1.50\n7003,21.32,Rejected,0';
  await app.paste(early);
  await app.tap('paste-kind-Delivered', 'paste-kinds-done', 'paste-confirm');
  await expectFigures(app, { net: '41.72' });

  await app.paste(
    `${early.replace('21.52,Delivered', '21.52,Void')}\n7004,20,Delivered,0`
  );
  await app.tap('paste-kind-Delivered', 'paste-kinds-done');
  await expect(app.id('paste-count')).toHaveText('1 ticket · 1 already here');
  await expect(app.id('paste-dropped')).toContainText('7001');
  await app.tap('paste-confirm');
  await expectFigures(app, { net: '61.72' });
});

test('a number is tapped off, and one tap does the same on every line like it', async ({
  app,
}) => {
  await app.paste('20.10 20.50\n20.20 20.60\n20.30 20.70');
  await app.tap('paste-answer-load', 'paste-answer-load');
  await expect(app.id('paste-sum')).toHaveText('122.40 tons');
  await app.tap(app.id('paste-number').nth(1));
  await expect(app.id('paste-sum')).toHaveText('101.90 tons');
  await app.tap('paste-apply', 'paste-confirm');
  await expectFigures(app, { net: '60.60' });
});

test('a longer export marks its old rows, and a changed weight can be undone', async ({
  app,
}) => {
  await app.paste('Ticket,Tons\n7001,21.52\n7002,21.70');
  await app.tap('paste-confirm');
  await app.paste('Ticket,Tons\n7001,20.52\n7002,21.70\n7003,20.10');
  await app.id('paste-question').waitFor();
  expect(await app.id('toast-action').count()).toBe(0);
  await app.tap('paste-answer-replace');
  await expect(app.id('paste-row').nth(1)).toContainText('Already here');
  await expect(app.id('paste-count')).toHaveText(
    '1 ticket · 1 changed · 1 already here'
  );
  await app.tap('paste-confirm');
  await expectFigures(app, { net: '62.32' });
  await app.tap('toast-action');
  await expectFigures(app, { net: '43.22' });
});

test('the limit of 500 applies to the result', async ({ app }) => {
  await app.paste(ticketList(300));
  await app.tap('paste-confirm');
  await app.paste(ticketList(501));
  await expect(app.id('paste-refusal')).toContainText('more than 500');
  await expect(app.id('paste-confirm')).toHaveCount(0);
  expect(await app.id('paste-row').count()).toBeLessThan(60);
  await app.tap(app.id('paste-row').nth(1), 'close-panel');

  await app.paste(ticketList(310));
  await expect(app.id('paste-count')).toHaveText(
    '10 tickets · 300 already here'
  );
  await app.tap('paste-confirm');
  await expectFigures(app, { net: '6665.00' });
});
