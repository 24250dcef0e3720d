import { expect } from '@playwright/test';

import {
  expectFigures,
  rowsOf,
  SMALL_PHONE,
  test,
} from '../support/browser-test.mjs';
import { sumOf } from '../support/csv.js';
import { printedPdf } from '../support/pdf.mjs';

test.use({ ...SMALL_PHONE, timezoneId: 'America/New_York' });

/** What each record counts in the end: feet of a 12 ft lane, and tickets. */
const MONDAY = { ft: 800, tickets: [22, 22.5, 21.5, 23] };
const TUESDAY = { ft: 980, tickets: [22, 22, 22.4, 21, 20.9] };
const WEDNESDAY = { ft: 400, tickets: [22.5, 22.5] };
const WEDNESDAY_LATE = { ft: 400, tickets: [21.5, 22] };
const THURSDAY = { ft: 400, tickets: [22.2, 22.4] };
const NOT_CHECKED = [21.5, 21];
const SURFACE = [MONDAY, TUESDAY, WEDNESDAY, WEDNESDAY_LATE, THURSDAY];
const LEVELING = { ft: 1000, tickets: [52] };

const sum = (numbers) => numbers.reduce((total, one) => total + one, 0);

/** The week's arithmetic, with none of the app's code. */
function totalOf(records, rate = 165) {
  const sy = (sum(records.map(({ ft }) => ft)) * 12) / 9;
  const theoretical = (sy * rate) / 2000;
  const net = sum(records.flatMap(({ tickets }) => tickets));
  return {
    'area-sy': sy.toFixed(2),
    theoretical: theoretical.toFixed(2),
    net: net.toFixed(2),
    yield: ((net / theoretical) * 100).toFixed(1),
  };
}

const placed = (total) => `${total.net} tons placed, yield ${total.yield} %`;

async function typeTickets(app, tickets) {
  if (!(await app.id('ticket-quantity').isVisible()))
    await app.tap('add-ticket');
  for (const ticket of tickets) await app.page.keyboard.type(`${ticket}\n`);
}

async function check(app, station) {
  await app.tap('add-check');
  await app.page.keyboard.type(`${station}\n`);
  await expect(app.id('ticket-quantity')).toBeFocused();
}

/** Next day, from a night whose last loads have no check. */
async function nextDayFrom(app, station) {
  await app.tap('close-bar', 'next-day', 'run-end-other');
  await app.page.keyboard.type(`${station}\n`);
}

async function expectTotals(app, groups) {
  for (const [group, total] of Object.entries(groups))
    await expectFigures(app, total, `result-${group}`);
}

async function copiedRows(app, table) {
  await app.tap(`job-table-${table}`, 'copy-job-table');
  await expect(app.id('toast')).toContainText('Copied');
  await app.dismissToast();
  const text = await app.page.evaluate(() => navigator.clipboard.readText());
  return rowsOf(text, '\t');
}

async function expectRows(app, course, total) {
  const rows = await copiedRows(app, 'stretches');
  expect(
    ['Area (sy)', 'Theoretical (tons)', 'Net (tons)'].map((column) =>
      sumOf(rows, column).toFixed(2)
    )
  ).toEqual([total['area-sy'], total.theoretical, total.net]);
  for (const row of rows) {
    const percent = (row['Net (tons)'] / row['Theoretical (tons)']) * 100;
    expect(row).toMatchObject({
      ...{ Job: 'SR 50', Course: course, Material: 'Asphalt' },
      'Yield (%)': percent.toFixed(1),
    });
  }
  return rows;
}

test('a week adds up on screen, in the text, in the PDF and in the rows', async ({
  app,
  page,
}, info) => {
  test.slow();
  const setClock = (time) => page.clock.setSystemTime(`2027-01-${time}-05:00`);
  const expectDate = (day) =>
    expect(app.id('paving-date')).toHaveText(`Jan ${day}, 2027`);
  const openDay = (text) =>
    app.tap('job-days', app.id('day-row').filter({ hasText: text }));

  await test.step('Monday has no job until Next day asks', async () => {
    await setClock('04T20:30');
    await app.start('yield', { rate: '165' });
    await app.tap('section-segments');
    await app.addSegment({ label: 'Lane 1', start: '10000', width: '12' });
    await app.tap('mode-tickets');
    await typeTickets(app, MONDAY.tickets);
    await nextDayFrom(app, '10800');
    await expect(app.id('job')).toBeFocused();
    await expect(app.id('name-hint')).toContainText('Name the job');
    await page.keyboard.type('SR 50');
    await app.tap('course');
    await page.keyboard.type('SP-12.5');
    await app.tap('next-day', 'leave-save');
    await expectDate(5);
    await expect(app.id('course')).toHaveValue('SP-12.5');
  });

  await test.step('Tuesday is said to end 30 ft short', async () => {
    await setClock('05T20:30');
    await typeTickets(app, TUESDAY.tickets.slice(0, 3));
    await check(app, '11400');
    await typeTickets(app, TUESDAY.tickets.slice(3));
    await nextDayFrom(app, '11750');
    await app.tap('leave-save');
    await expectDate(6);
  });

  await test.step('Wednesday has two records', async () => {
    await setClock('06T20:30');
    await typeTickets(app, WEDNESDAY.tickets);
    await nextDayFrom(app, '12180');
    await app.tap('leave-save');
    await expectDate(7);
    await app.tap('date-earlier');
    await typeTickets(app, WEDNESDAY_LATE.tickets);
    await nextDayFrom(app, '12580');
    await app.tap('leave-save');
    await expectDate(7);
  });

  await test.step('Thursday is left unfinished', async () => {
    await setClock('07T20:30');
    await typeTickets(app, THURSDAY.tickets);
    await check(app, '12980');
    await typeTickets(app, NOT_CHECKED);
    await app.tap('close-bar');
    await app.save();
  });

  await test.step('leveling, begun at 1 AM, is another course', async () => {
    await setClock('08T01:00');
    await app.launch();
    await app.tap('new-yield', 'mode-total', 'section-constant');
    await app.fill({ rate: '75', start: '13000', end: '14000', width: '12' });
    await app.fill({ total: '52' });
    await app.tap('key-hide', 'shift-date');
    await expectDate(7);
    await app.tap('job', 'job-offer', 'course', 'course-offer');
    await app.tap('course-another');
    await expect(app.id('course')).toBeFocused();
    await app.fill({ course: 'Leveling' });
    await app.save();
    await app.tap('results-toggle');
    const total = totalOf([LEVELING], 75);
    await expectTotals(app, { 'to-date': total });
    await expect(app.id('result-previous-net')).toHaveCount(0);
    const text = await app.copiedReport();
    expect(text).toContain(`To date, 1 day: ${placed(total)}`);
    await app.dismissToast();
    await app.tap('job-days');
    await expectRows(app, 'Leveling', total);
  });

  await test.step('Tuesday is corrected, and Wednesday mended', async () => {
    await app.launch();
    await app.tap(app.id('saved-row').filter({ hasText: 'Jan 5' }));
    await app.tap('finish-row');
    await app.fill({ 'run-end-station': '11780' });
    await app.tap('run-end-done');
    await app.save();
    await app.tap('results-toggle');
    await openDay('Jan 7');
    await expectDate(7);
    await app.tap('results-toggle');
    await expect(app.id('to-date-error')).toContainText(
      /Jan 6.*30\.00 ft of Lane 1 that Jan 5/s
    );
    await expectFigures(app, { 'to-date-net': '—' });
    await app.tap('day-problem');
    await expectDate(6);
    await app.tap('results-toggle');
    await expect(app.id('overlap-mend')).toHaveText('Start it at 117+80');
    await app.tap('overlap-mend');
    await app.save();
    const today = totalOf([WEDNESDAY, WEDNESDAY_LATE]);
    await expectTotals(app, { previous: totalOf([MONDAY, TUESDAY]), today });
    const text = await app.copiedReport();
    expect(text).toContain(`Today, 2 records: ${placed(today)}`);
    expect(text).toContain(
      `To date, 3 days: ${placed(totalOf(SURFACE.slice(0, 4)))}`
    );
    await app.dismissToast();
  });

  const totals = {
    previous: totalOf(SURFACE.slice(0, 4)),
    today: totalOf([THURSDAY]),
    'to-date': totalOf(SURFACE),
  };
  const leftOut = `leaves out ${sum(NOT_CHECKED).toFixed(2)} tons`;
  await openDay('Jan 7');
  await expectDate(7);
  await app.tap('results-toggle');
  await expectTotals(app, totals);
  await expect(app.id('to-date-note')).toContainText(leftOut);

  const text = await app.copiedReport();
  await app.dismissToast();
  const { pages } = await printedPdf(app, info.outputPath('thursday.pdf'));
  for (const opening of [text.split('\n\n')[0], pages[0]]) {
    for (const part of [
      ...['SR 50', 'SP-12.5', 'Jan 7, 2027', placed(totals.today), leftOut],
      `To date, 4 days: ${placed(totals['to-date'])}`,
      'Not for acceptance or payment',
    ])
      expect(opening).toContain(part);
  }
  for (const report of [text, pages.join(' ')]) {
    for (const figure of Object.values(totals).flatMap(Object.values))
      expect(report).toContain(figure);
    for (const { net, yield: percent } of SURFACE.slice(0, 4).map((record) =>
      totalOf([record])
    ))
      expect(report).toContain(`${net} tons · ${percent} %`);
  }

  await app.tap('job-days');
  const rows = await expectRows(app, 'SP-12.5', totals['to-date']);
  expect(rows.map((row) => `${row.Date} ${row['From station']}`)).toEqual([
    '2027-01-04 100+00.00',
    '2027-01-05 108+00.00',
    '2027-01-05 114+00.00',
    '2027-01-06 117+80.00',
    '2027-01-06 121+80.00',
    '2027-01-07 125+80.00',
  ]);
  expect(Object.values(rows.at(-1)).join(' ')).toContain(leftOut);
  const tickets = await copiedRows(app, 'tickets');
  expect(tickets.map((row) => Number(row['Quantity (tons)']))).toEqual([
    ...SURFACE.flatMap((record) => record.tickets),
    ...NOT_CHECKED,
  ]);
});
