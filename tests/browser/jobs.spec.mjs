import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import {
  expectFigures,
  expectInSheet,
  fixture,
  rowsOf,
  test,
} from '../support/browser-test.mjs';
import { sumOf } from '../support/csv.js';
import { printedPdf } from '../support/pdf.mjs';

const real = JSON.parse(fixture('real-night.json'));

test.use({
  viewport: { width: 360, height: 640 },
  timezoneId: 'America/New_York',
});

/** A night's events with its tickets in order. A segment that is already open is left. */
async function enterNight(app, { events }, opened) {
  const numbers = events.flatMap(({ no }) => no ?? []).sort();
  const tickets = numbers.map((no) => events.find((one) => one.no === no));
  const closeBar = async () => {
    if (await app.id('close-bar').isVisible()) await app.tap('close-bar');
  };
  let lastCheck = null;
  for (const event of events.slice(opened ? 1 : 0)) {
    if (event.do === 'ticket') continue;
    const last = event.throughTicket ?? event.ticket;
    const due = last ?? events[events.indexOf(event) - 1]?.no;
    if (tickets[0]?.no <= due) await app.tap('add-ticket');
    while (tickets[0]?.no <= due) {
      const { no, quantity } = tickets.shift();
      await app.fill({ 'ticket-number': no, 'ticket-quantity': quantity });
      await app.tap('ticket-done');
    }
    await closeBar();
    if (event.do === 'run' && lastCheck) {
      await app.tap('add-check');
      await app.moveToNew(lastCheck.station, event);
      await closeBar();
    } else if (event.do === 'run') {
      const { label, start, width } = event;
      await app.addSegment({ label, start, width });
    } else if (event.do === 'check') {
      await app.tap('add-check');
      await app.fill({ 'check-station': event.station });
      await app.tap('check-done');
      lastCheck = event;
    } else if (event.do === 'area') {
      await app.tap('add-area');
      await app.fill({ 'area-label': event.label, 'area-size': event.sy });
      await app.tap('area-done');
    } else if (event.do === 'notPlaced') {
      await app.tap(
        app.id('ticket-row').first(),
        'ticket-not-placed',
        'deduction-done',
        'close-bar'
      );
    } else {
      await app.tap('section-finished');
      if (event.note) await app.tap('run-end-check');
    }
  }
}

async function downloaded(app, id) {
  const download = app.page.waitForEvent('download');
  await app.tap(id);
  const file = await download;
  const text = readFileSync(await file.path(), 'utf8');
  return { name: file.suggestedFilename(), rows: rowsOf(text, ',') };
}

function sumsOf({ rows }) {
  return ['Area (sy)', 'Theoretical (tons)', 'Net (tons)'].map((column) =>
    sumOf(rows, column).toFixed(2)
  );
}

test('two nights add up, on the screen, in the CSV and on the PDF’s first page', async ({
  app,
  page,
}, info) => {
  test.slow();
  await page.clock.setSystemTime('2027-01-05T01:30:00Z');
  await app.start('yield', real);
  await app.fill({ job: real.job });
  await expect(app.id('paving-date')).toHaveText('Jan 4, 2027');
  await app.tap('section-segments', 'mode-tickets');
  await enterNight(app, real.nights[0], false);
  await app.tap('results-toggle');
  await expectFigures(app, real.nights[0].expect);
  await app.tap('more-hand-over');
  expect(sumsOf(await downloaded(app, 'share-csv'))).toEqual([
    '6346.20',
    '523.56',
    '528.44',
  ]);

  await page.clock.setSystemTime('2027-01-06T01:30:00Z');
  await app.tap('results-toggle', 'next-day', 'leave-save');
  await expect(app.id('paving-date')).toHaveText('Jan 5, 2027');
  await expect(app.id('job')).toHaveValue(real.job);
  await enterNight(app, real.nights[1], true);
  await app.save();
  await app.tap('results-toggle');
  await expectFigures(app, real.nights[1].expect);
  await expectFigures(app, { 'previous-net': '528.44', 'today-net': '175.61' });

  await app.tap('more-hand-over', 'report');
  await app.fill({ 'prepared-by': 'J. Ortiz' });
  await expect(app.id('report-text')).toContainText('Prepared by: J. Ortiz');
  await app.tap('back');
  const { pages } = await printedPdf(app, info.outputPath('job.pdf'));
  for (const text of [
    'SR 50 SP-12.5 · Jan 5, 2027',
    'Prepared by: J. Ortiz',
    '175.61 tons placed, yield 104.0 %',
    'To date 692.46 tons 704.05 tons +11.59 tons 101.7 %',
    'Not for acceptance or payment',
  ])
    expect(pages[0]).toContain(text);
  expect(pages[0]).toMatch(
    /L1 97\+15 to 90\+80 .*3 776\.11 65\.80 64\.03 169\.6 102\.8 %/
  );

  await app.tap('job-days');
  await expect(app.id('day-row')).toHaveText([
    /Jan 5.*175\.61 tons/s,
    /Jan 4.*528\.44 tons/s,
  ]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const all = await downloaded(app, 'share-job-csv');
  expect(all.name).toBe('SR 50 SP 12 5 Stretches to 2027-01-05.csv');
  expect(sumsOf(all)).toEqual(['8393.42', '692.46', '704.05']);

  await app.tap(app.id('day-row').last());
  await expect(app.id('paving-date')).toHaveText('Jan 4, 2027');
  await app.tap('more-hand-over', 'table-tickets', 'copy-table');
  await expect(app.id('toast')).toContainText('Copied');
  await app.tap('back');
  await expect(app.id('saved-row')).toHaveText([
    /SR 50 SP-12\.5.*175\.61 tons · 104\.0 %.*Jan 5, 2027/s,
    /SR 50 SP-12\.5.*528\.44 tons · 100\.9 %.*Jan 4, 2027/s,
  ]);

  await app.tap('new-yield', 'mode-tickets', 'paste-tickets');
  await expect(app.id('paste-sum')).toContainText('528.44');
});

test('a broken day is named, leads to its record, and is mended there', async ({
  app,
}) => {
  const day = { rate: '150', start: '0', end: '100', width: '12', total: '10' };
  await app.tap('new-yield');
  await app.fill({ ...day, width: '999', job: 'Ramp C', title: 'North' });
  await app.tap('date-earlier');
  await app.save();
  await app.tap('back', 'new-yield');
  await app.fill({ ...day, total: '12' });
  await app.tap('job', 'job-offer', 'results-toggle');
  await expect(app.id('to-date-error')).toContainText(/North.*Width/s);
  await expect(app.id('result-to-date-net')).toHaveText('—');
  expect(await app.copiedReport()).toMatch(
    /There is no total.*\n.*North: Width/
  );
  await app.dismissToast();
  await app.tap('job-days', 'copy-job-table');
  await expect(app.id('toast')).toContainText(/North: Width/);
  await app.dismissToast();

  await app.tap('close-panel', 'day-problem', 'leave-save');
  await expect(app.id('title')).toHaveValue('North');
  await app.fill({ width: '12' });
  await app.save();
  await app.tap('results-toggle');
  await expectFigures(app, { 'to-date-net': '10.00' });
  await app.tap('job-days');
  await expect(app.id('all-days')).toContainText('22.00 tons · 110.0 %');
});

/** Saves a finished record of the job, and leaves it open. */
async function saveRecord(app, values) {
  await app.launch();
  await app.tap('new-yield');
  await app.fill({ rate: '150', width: '12', job: 'Ramp C', ...values });
  await app.save();
}

test('a far target that is the same course is asked about once', async ({
  app,
}) => {
  await saveRecord(app, { start: '0', end: '100', total: '10' });
  await app.tap('back', 'new-yield');
  await app.fill({ rate: '75', start: '100', end: '200', width: '12' });
  await app.fill({ total: '5' });
  await app.tap('job', 'job-offer', 'course-same');
  await app.save();
  await app.page.reload();
  await expectInSheet(app, { 'to-date-net': '15.00' });
});

test('an overlap holds up the total until both are said to count', async ({
  app,
}) => {
  await saveRecord(app, { start: '0', end: '100', total: '10' });
  await saveRecord(app, { start: '80', end: '200', total: '12' });
  await app.tap('results-toggle');
  await expect(app.id('to-date-error')).toContainText('20.00 ft');
  await app.tap('overlap-keep');
  await expectFigures(app, { 'to-date-net': '22.00' });
});

test('Next day goes on from the latest day, and is never dated in the past', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-01-04T17:00:00Z');
  await saveRecord(app, { start: '0', end: '100', total: '10' });
  await page.clock.setSystemTime('2027-01-05T17:00:00Z');
  await saveRecord(app, { start: '100', end: '300', total: '20' });
  await page.clock.setSystemTime('2027-01-11T17:00:00Z');
  await app.launch();
  await app.tap(app.id('saved-row').filter({ hasText: 'Jan 4' }), 'next-day');
  await expect(app.id('paving-date')).toHaveText('Jan 11, 2027');
  await expect(app.id('start')).toHaveValue('3+00');
});

test('"New from this" keeps the job, and asks for the course', async ({
  app,
}) => {
  await saveRecord(app, {
    start: '0',
    end: '100',
    total: '10',
    course: 'Base',
  });
  await app.tap('new-from-this');
  await expect(app.id('course')).toHaveValue('');
  await expect(app.id('course')).toBeFocused();
  await expect(app.id('course')).toBeInViewport();
  await expect(app.id('job')).toHaveValue('Ramp C');
});

test('“Prepared by” is remembered', async ({ relaunch }) => {
  const first = await relaunch();
  await first.tap('open-settings');
  await first.fill({ 'prepared-by': 'A <b> Peña' });
  await first.tap('back', 'new-turnout');
  await first.copiedReport();
  const second = await relaunch();
  await second.tap('new-distance');
  expect(await second.copiedReport()).toContain('Prepared by: A <b> Peña');
});
