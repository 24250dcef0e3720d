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
    await app.tap('undo');
  }
});

test('Add waits for the unit', async ({ app }) => {
  await app.paste('43240\n42360');
  await expect(app.id('paste-question')).toContainText('unit');
  await expect(app.id('paste-confirm')).toHaveCount(0);
  await app.tap('paste-unit-lb', 'paste-confirm');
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

test('a logged ticket that a later message rejects is named, and can be removed', async ({
  app,
}) => {
  await app.paste('5526 21.10\n5527 21.66');
  await app.tap('paste-confirm');
  await app.paste('5526 21.10\n5527 21.66\n5527 was rejected\n5528 22.00');
  await expect(app.id('paste-dropped')).toContainText('5527');
  await app.tap('paste-answer-yes', 'paste-drop', 'paste-confirm');
  await expectFigures(app, { net: '43.10' });
});

test('lines with other words are shown together, and one tap does for those alike', async ({
  app,
}) => {
  await app.paste('48101 21.62 ok\n48102 22.10 ok\n48103 21.48 too cold');
  await expect(app.id('paste-line')).toHaveCount(3);
  await expect(app.id('paste-sum')).toHaveText('0.00 tons');
  await expect(app.id('paste-confirm')).toHaveCount(0);
  await app.tap(app.id('paste-number').getByText('21.62'), 'paste-apply');
  await app.tap('paste-answer-yes', 'paste-confirm');
  await expectFigures(app, { net: '43.72' });
});

test('a longer export marks its old rows, and a changed weight can be undone', async ({
  app,
}) => {
  await app.paste('Ticket,Tons\n7001,21.52\n7002,21.70');
  await app.tap('paste-confirm');
  await app.paste('Ticket,Tons\n7001,20.52\n7002,21.70\n7003,20.10');
  await expect(app.id('paste-line')).toHaveText([/Already here as 21.52/]);
  await app.tap('paste-number', 'paste-answer-yes');
  await expect(app.id('paste-count')).toHaveText(
    '1 ticket · 1 changed · 1 already here'
  );
  await app.tap('paste-confirm');
  await expectFigures(app, { net: '62.32' });
  await app.tap('undo');
  await expectFigures(app, { net: '43.22' });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  const rows = [
    'SP-12.5 Surface',
    'FC-9.5 Friction',
    'SP-19 Base',
    'SP-9.5',
  ].flatMap((mix) =>
    ['Delivered', 'In Transit', 'Rejected', 'Void'].map(
      (status) => `${mix},${status}`
    )
  );
  for (const kinds of [6, 7, 16]) {
    test(`each of ${kinds} answers is in view`, async ({ app }) => {
      await app.paste(
        [
          'Ticket,Mix,Status,Tons',
          ...rows.slice(0, kinds).map((row, at) => `${701 + at},${row},21.5`),
        ].join('\n')
      );
      const answers = app.page.getByTestId(/^paste-kind/);
      await expect(answers).toHaveCount(kinds + 1);
      for (const answer of await answers.all())
        await expect(answer).toBeInViewport({ ratio: 1 });
    });
  }
});

test('the limit of 500 applies to the result', async ({ app }) => {
  await app.paste(ticketList(300));
  await app.tap('paste-confirm');
  await app.paste(ticketList(501));
  await expect(app.id('paste-refusal')).toContainText('more than 500');
  await expect(app.id('paste-confirm')).toHaveCount(0);
  expect(await app.id('paste-line').count()).toBeLessThan(60);
  await app.tap(app.id('paste-number').nth(1), 'close-panel');

  await app.paste(ticketList(310));
  await expect(app.id('paste-count')).toHaveText(
    '10 tickets · 300 already here'
  );
  await app.tap('paste-confirm');
  await expectFigures(app, { net: '6665.00' });
});

test('the record remembers a ticket that a list left out', async ({ app }) => {
  const list = 'Ticket,Tons\n9001,21.50\n9002,22.10';
  await app.paste(list);
  await app.tap(app.id('paste-number').last(), 'paste-confirm');
  await app.paste(`${list}\n9003,20.00`);
  await expect(app.id('paste-line')).toContainText('You left this ticket');
  await expect(app.id('paste-sum')).toHaveText('20.00 tons');
});

test('a removed ticket does not come back ticked', async ({ app }) => {
  const list = 'Ticket,Tons\n101,21.50\n102,22.10';
  await app.paste(list);
  await app.tap('paste-confirm', app.id('ticket-row').first(), 'ticket-remove');
  await app.paste(`${list}\n103,20.00`);
  await expect(app.id('paste-sum')).toHaveText('20.00 tons');
});
