import { expect } from '@playwright/test';

import { GMM, RUN, test, ticketList } from '../support/browser-test.mjs';
import { printedPdf } from '../support/pdf.mjs';

const { end: _end, ...LAYER } = RUN;
const INPUTS = {
  yield: { ...RUN, total: '162' },
  distance: { ...LAYER, available: '156', loadSize: '22', target: '1200' },
  turnout: { width: '24', length: '30', radius: '25', depth: '2' },
};

for (const [tool, inputs] of Object.entries(INPUTS)) {
  test(`${tool}: the sheet, the preview, the text and the PDF agree`, async ({
    app,
  }, info) => {
    await app.start(tool, GMM);
    await app.fill(inputs);
    const copied = await app.copiedReport();
    const figures = await app.page
      .getByTestId(/^result-(?!group)/)
      .allTextContents();
    const note = await app
      .id('note-density')
      .locator('div')
      .first()
      .textContent();
    expect(figures.length).toBeGreaterThan(3);

    await app.tap('report');
    const preview = await app.id('report-text').textContent();
    const printed = (
      await printedPdf(app, info.outputPath('report.pdf'))
    ).pages.join(' ');
    for (const report of [copied, preview, printed]) {
      for (const text of [
        ...figures,
        note,
        'does not decide contract acceptance',
      ])
        expect(report).toContain(text);
    }
    await app.tap('back');
    await expect(app.id('depth')).toHaveValue('2');
  });
}

test('a report adds a valid open row, and names an invalid one', async ({
  app,
}) => {
  await app.tap('new-yield', 'mode-tickets', 'add-ticket');
  await app.keys('21.5');
  expect(await app.copiedReport()).toContain('Net placed: 21.50 tons');
  await app.fill({ 'ticket-quantity': '2x' });
  await app.dismissToast();
  expect(await app.copiedReport()).toMatch(
    /Ticket not added: Quantity: Use digits/
  );
});

test('with no share sheet, Share text copies and says so', async ({ app }) => {
  await app.tap('new-turnout');
  await app.page.evaluate(() => delete Navigator.prototype.share);
  await app.tap('share');
  await expect(app.id('toast')).toContainText('cannot share');
  expect(
    await app.page.evaluate(() => navigator.clipboard.readText())
  ).toContain('DISCLAIMER');
});

test('with 500 tickets the table’s header repeats, and no row splits', async ({
  app,
}, info) => {
  await app.tap('new-yield', 'mode-tickets');
  await app.paste(
    `Ticket\tTons\tNote\n${ticketList(500).replaceAll('21.5', `21.5\t${'cold edge '.repeat(9)}end`)}`
  );
  await app.tap('paste-confirm');
  const { pages } = await printedPdf(app, info.outputPath('500-tickets.pdf'));
  const rowsOn = (page) =>
    page.match(/\d+ 7\d{3} 21\.50 tons (cold edge ){9}end/g) ?? [];
  expect(pages.flatMap(rowsOn)).toHaveLength(500);
  for (const page of pages.filter((one) => rowsOn(one).length > 0)) {
    expect(page).toContain('# Ticket Quantity Note');
  }
});

test('long and wide text spills no page, and the first has what matters', async ({
  app,
}, info) => {
  const texts = ['WM', 'W M ', 'Peña, WET EDGE. ', '舗装'];
  const text = (index, length) =>
    texts[index % texts.length].repeat(length).slice(0, length);
  await app.start('yield', {
    material: 'limerock',
    mdd: '120',
    compaction: '98',
  });
  await app.fill({
    ...RUN,
    title: text(0, 120),
    job: text(1, 120),
    notes: 'Wet\n'.repeat(90) + text(0, 1600),
  });
  await app.tap('mode-tickets');
  const lines = Array.from(
    { length: 80 },
    (_, index) =>
      `${7001 + index}\t21.5\tNote ${texts.map((_text, at) => text(at, 40)).join('')}`
  );
  await app.paste(['Ticket\tTons\tNote', ...lines].join('\n'));
  await app.tap('paste-confirm');
  const { pages } = await printedPdf(app, info.outputPath('wide.pdf'));
  expect(pages[0]).toMatch(
    /dry tons.*Not for acceptance or payment.*Net placed 1720\.00 tons/
  );
  expect(pages.join(' ').match(/7\d{3} 21\.50 tons/g)).toHaveLength(80);
});

test.describe('a night with one check', () => {
  test.beforeEach(async ({ app }) => {
    await app.start('yield', { rate: '165' });
    await app.fill({ start: '0', width: '12' });
    await app.addTickets(22.2, 22.4);
    await app.tap('add-check');
    await app.keys('400 ');
  });

  test('does not repeat "So far" as its last stretch', async ({ app }) => {
    const report = await app.copiedReport();
    expect(report.match(/^Difference: \+0\.60 tons/gm)).toHaveLength(1);
  });

  test('says nothing of "so far" once it is finished', async ({ app }) => {
    await app.tap('section-finished');
    const report = await app.copiedReport();
    expect(report).toContain('44.60 tons placed, yield 101.4 %');
    expect(report).not.toMatch(/so far/i);
  });
});
