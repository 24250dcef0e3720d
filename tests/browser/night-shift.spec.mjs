import { expect } from '@playwright/test';

import { expectFigures, PHONE, shift, test } from '../support/browser-test.mjs';
import { digits, enterNightShift } from '../support/driver.mjs';
import { printedPdf } from '../support/pdf.mjs';

test.use(PHONE);

async function askHowMuchMore(app) {
  const { station, onTheWay, expect: figures } = shift.toFinish;
  await app.tap('open-to-finish', 'finish-onTheWay');
  await app.keys(onTheWay);
  await app.tap('finish-station');
  await app.keys(digits(station));
  await expectFigures(app, {
    'to-order': figures.toOrderAtPlan,
    order: figures.toOrderAtActual,
  });
  await app.tap('close-bar');
}

test('the whole night on the keypad, in 325 taps or fewer', async ({
  app,
}, info) => {
  test.slow();
  await enterNightShift(app, shift, async (check, number) => {
    // Looking is not entering, so these taps are not counted.
    const { taps } = app;
    await expect(app.id('ticket-quantity')).toBeFocused();
    await expect(app.id('headline')).toContainText(
      `${check.soFar.yield} % so far, to ${check.station}.00`
    );
    await app.tap('results-toggle');
    await expectFigures(app, check.soFar, 'result-so-far');
    const { 'actual-spread': spread, ...stretch } = check.sinceLast;
    await expectFigures(app, { ...stretch, spread }, 'result-since-last');
    await app.tap('results-toggle');
    if (number === shift.toFinish.afterCheck) await askHowMuchMore(app);
    await app.tap('ticket-quantity');
    app.taps = taps;
  });
  await app.save();
  console.log(`\nThe night shift took ${app.taps} taps.`);
  expect(app.taps).toBeLessThanOrEqual(325);

  const withoutDates = (report) => report.slice(report.indexOf('\n\n'));
  const report = withoutDates(await app.copiedReport());
  await app.launch();
  await app.tap('saved-row');
  await expect(app.id('headline')).toContainText('2.35 tons over');
  await expect(app.id('check-row')).toHaveCount(8);
  // The waste and the taper's tip join the last stretch: 103.67 tons on 108.77.
  await expect(app.id('stretch-chart')).toHaveAccessibleName(
    /95\.3 % to 108\.5 %/
  );
  expect(withoutDates(await app.copiedReport())).toBe(report);
  await app.dismissToast();
  await app.tap('results-toggle');
  await expectFigures(app, shift.expect);

  const { pages } = await printedPdf(app, info.outputPath('night-shift.pdf'));
  for (const text of [
    '839.43 tons',
    '481040 21.54 tons',
    'rejected, cold',
    '173.5 108.5 %',
  ]) {
    expect(pages.join(' ')).toContain(text);
  }
});
