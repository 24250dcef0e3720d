import { expect } from '@playwright/test';

import {
  expectInSheet,
  fixture,
  SMALL_PHONE,
  test,
} from '../support/browser-test.mjs';
import { digits } from '../support/driver.mjs';

test.use(SMALL_PHONE);

const { nights } = JSON.parse(fixture('awkward-nights.json'));

async function type(app, values) {
  for (const [id, keys] of Object.entries(values)) {
    if (!keys) continue;
    await app.tap(id);
    await app.keys(digits(keys));
  }
}

async function setUp(app, { material, segments, ...method }) {
  const { rate, mdd, compaction, moisture } = method;
  await app.tap('new-yield');
  await app.pick('material', material);
  await type(app, { rate, mdd, compaction, moisture });
  await app.tap('section-segments');
  for (const [index, segment] of segments.entries()) {
    await app.tap('add-segment');
    if (index > 0) await app.tap('segment-start');
    await app.keys(digits(segment.start));
    if (segment.rate) await app.tap('segment-more');
    await type(app, {
      'segment-end': segment.end,
      'segment-width': segment.width,
      'segment-depth': segment.depth,
      'segment-rate': segment.rate,
    });
    await app.fill({ 'segment-label': segment.label });
    await app.tap('segment-done');
  }
  await app.tap('mode-tickets');
}

/** What the user does for each kind of event. `answer` is the one to a question that follows. */
function stepsFor(app, { segments }) {
  return {
    async tickets({ quantities }) {
      const open = await app.id('ticket-quantity').isVisible();
      await app.tap(open ? 'ticket-quantity' : 'add-ticket');
      for (const quantity of quantities) await app.keys(`${quantity} `);
    },
    async check({ station, notYetLaid, lastLoadTipped, answer }) {
      await app.tap('add-check');
      await app.keys(digits(station));
      if (lastLoadTipped === false) await app.tap('check-through-earlier');
      if (notYetLaid) {
        await app.tap('check-more');
        await app.keys(notYetLaid);
      }
      await app.tap('key-next');
      if (answer) await app.tap(answer);
      await expect(app.id('ticket-quantity')).toBeFocused();
    },
    async move({ leftAt, to, startAt }) {
      const number = segments.findIndex(({ label }) => label === to) + 1;
      await app.tap('add-check', 'add-move');
      await app.keys(digits(leftAt));
      await app.pick('move-segment', number);
      if ((await app.id('move-start').inputValue()) !== startAt)
        await app.keys(digits(startAt));
      await app.tap('move-done');
      await app.tap('close-bar');
    },
    async area({ sy }) {
      await app.tap('add-area');
      await app.keys(`${sy} `);
    },
    async deduction({ reason, quantity }) {
      await app.tap('add-deduction', `reason-${reason}`);
      await app.keys(`${quantity} `);
    },
    async howMuchMore({ trucks, loadSize, upTo }) {
      await app.tap('open-to-finish');
      await app.keys(String(trucks));
      await type(app, { 'finish-loadSize': loadSize, 'finish-station': upTo });
      await app.tap('close-bar');
    },
    async finish({ station, answer }) {
      await app.tap('section-finished');
      if (answer) await app.tap(answer);
      if (answer === 'run-end-other') await app.keys(`${digits(station)} `);
      await expect(app.id('finish-row')).toContainText(station);
    },
  };
}

/** The move is never entered: the check after it is asked about, and offers it. */
const offeringTheMove = (events) =>
  events.flatMap((event, index) => {
    if (event.do === 'move') return [];
    const moved = events[index - 1]?.do === 'move';
    return moved && event.do === 'check'
      ? { ...event, answer: 'station-move' }
      : event;
  });

/** The check's figures are right only once the move that it forgot is in. */
function withTheMoveLate(events) {
  const at = events.findIndex((event) => event.do === 'move');
  const [move, { expect: figures, ...check }] = events.slice(at);
  return events.toSpliced(at, 2, check, { ...move, expect: figures });
}

/** How each night's notes are followed, and the answer to "Where did it end?". */
const AS_ENTERED = {
  'a bridge, going down-station': {
    ending: 'run-end-other',
    entered: withTheMoveLate,
  },
  'two lifts of rock': { ending: 'run-end-planned', entered: offeringTheMove },
  'two lanes with no end': {},
  'a shoulder, and back to the lane': {
    ending: 'run-end-planned',
    async afterwards(app, { expect: figures }) {
      await app.tap('new-from-this', 'leave-discard');
      await app.id('add-segment').waitFor();
      await expectInSheet(app, {
        'area-sy': figures['area-sy'],
        theoretical: figures.theoretical,
        net: '—',
      });
    },
  },
  'mix in the hopper': {},
  'the last lane has no check': {
    ending: 'run-end-planned',
    entered: offeringTheMove,
  },
  'a driveway, waste, and a truck that has not tipped': {
    ending: 'run-end-check',
  },
  'a sidewalk running over': { ending: 'run-end-planned' },
};

for (const night of nights) {
  test(night.name, async ({ app }) => {
    const { ending, entered, afterwards } = AS_ENTERED[night.name];
    const steps = stepsFor(app, night);
    await setUp(app, night);
    for (const event of entered?.(night.events) ?? night.events) {
      const answer = event.do === 'finish' ? ending : event.answer;
      await steps[event.do]({ ...event, answer });
      if (event.expect) await expectInSheet(app, event.expect);
    }
    await expectInSheet(app, night.expect);
    await afterwards?.(app, night);
  });
}
