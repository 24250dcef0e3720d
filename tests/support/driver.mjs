const KEY_NAMES = { '.': 'point', '+': 'plus', ' ': 'next' };

/** The keypad keys that type a text. A space is Next. */
export const keyIdsOf = (text) =>
  [...text].map((key) => `key-${KEY_NAMES[key] ?? key}`);

/** A station's keys, where the plus is put in automatically. */
export const digits = (station) => station.replace('+', '');

const METHOD_FIELDS = [
  'rate',
  'gmm',
  'density',
  'mdd',
  'compaction',
  'moisture',
];

const DOUBLE_TAP_MS = 350;

/** Runs in the page. The app cancels a click that it takes for a double tap. */
function watchClicks() {
  let last = null;
  addEventListener('click', (click) => (last = click), true);
  // A click that is kept would keep its whole screen in memory.
  window.takeSwallowed = () => {
    const swallowed = last?.defaultPrevented;
    last = null;
    return swallowed;
  };
}

/** Uses the app through its test ids, and counts the taps that it makes. */
export function drive(page, origin) {
  const watching = page.addInitScript(watchClicks);
  const isKey = (id) => typeof id === 'string' && id.startsWith('key-');
  const swallowed = () =>
    page.evaluate(() => window.takeSwallowed()).catch(() => false);
  let lastTapped = null;

  const app = {
    page,
    taps: 0,
    id: (id) => page.getByTestId(id),
    result: (key) => app.id(`result-${key}`),

    async launch() {
      await watching;
      await page.goto(origin);
      await app.id('new-yield').waitFor();
    },

    /**
     * Each id in turn. Where a script's speed makes two taps a double tap, the
     * second is made again at a person's pace. Never so between two keys,
     * unless both are Next.
     */
    async tap(...ids) {
      for (const id of ids) {
        app.taps += 1;
        const control = typeof id === 'string' ? app.id(id) : id;
        await control.click();
        const nextAgain = id === 'key-next' && lastTapped === id;
        const typing = isKey(id) && isKey(lastTapped) && !nextAgain;
        if (!typing && (await swallowed())) {
          await page.waitForTimeout(DOUBLE_TAP_MS);
          await control.click();
          await swallowed();
        }
        lastTapped = id;
      }
    },

    keys: (text) => app.tap(...keyIdsOf(text)),

    /** Replaces each field's text, as a paste would. */
    async fill(values) {
      for (const [id, text] of Object.entries(values)) {
        if (text !== undefined) await app.id(id).fill(text);
      }
    },

    pick: (id, option) => app.tap(id, `${id}-${option}`),

    /** Opens a tool and enters a material and its method fields. */
    async start(tool, { material = 'asphalt', method, ...values } = {}) {
      await app.tap(`new-${tool}`);
      await app.pick('material', material);
      if (method) await app.tap(`method-${method}`);
      await app.fill(
        Object.fromEntries(METHOD_FIELDS.map((id) => [id, values[id]]))
      );
    },

    async addSegment({ label, endWidth, rate, ...size }) {
      await app.tap('add-segment');
      if (endWidth ?? rate) await app.tap('segment-more');
      for (const [name, text] of Object.entries({
        label,
        endWidth,
        rate,
        ...size,
      })) {
        await app.fill({ [`segment-${name}`]: text });
      }
      await app.tap('segment-done');
    },

    /** Types tickets on a hardware keyboard, and leaves the bar open. */
    async addTickets(...quantities) {
      await app.tap('mode-tickets', 'add-ticket');
      for (const quantity of quantities)
        await page.keyboard.type(`${quantity}\n`);
    },

    /** From the check bar: leaves off, and goes on in a new segment. */
    async moveToNew(leftAt, { start, end, width, label, oldLabel }) {
      await app.tap('add-move');
      await app.keys(digits(leftAt));
      await app.pick('move-segment', 'new');
      await app.keys(`${digits(start)} ${digits(end ?? '')} ${width}`);
      await app.fill({ 'move-oldLabel': oldLabel, 'move-label': label });
      await app.tap('move-done');
    },

    async addDeduction(reason, quantity) {
      await app.tap('add-deduction', `reason-${reason}`);
      await app.fill({ 'deduction-quantity': quantity });
      await app.tap('deduction-done');
    },

    async paste(text) {
      await page.evaluate((list) => navigator.clipboard.writeText(list), text);
      await app.tap('paste-tickets');
    },

    async copiedReport() {
      await app.tap('copy');
      await app.id('toast').getByText('Report copied').waitFor();
      return page.evaluate(() => navigator.clipboard.readText());
    },

    /** Drags from an element's middle, after holding it if asked to. */
    async drag(element, { x = 0, y = 0, holdMs = 0 }) {
      await element.hover();
      const box = await element.boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= 10; step++) {
        await page.mouse.move(
          box.x + box.width / 2 + (x * step) / 10,
          box.y + box.height / 2 + (y * step) / 10
        );
        await page.waitForTimeout(30);
      }
      await page.mouse.up();
    },

    /** Taps a toast away, unless it has already gone by itself. */
    async dismissToast() {
      await app
        .id('toast')
        .locator('button')
        .first()
        .evaluate((button) => button.click(), null, { timeout: 1000 })
        .catch(() => {});
    },

    async save() {
      await app.tap('save');
      await app.id('save').getByText('Saved').waitFor();
    },
  };
  return app;
}

/**
 * The night shift from Home, on the keypad alone, up to Save. A button that
 * opens another row adds the open one, so no Next comes before it. `atCheck`
 * sees each check.
 */
export async function enterNightShift(app, shift, atCheck = async () => {}) {
  await app.tap('new-yield', 'method-thicknessGmm', 'gmm');
  await app.keys(`${shift.gmm} ${shift.density}`);
  await app.tap('section-segments');

  for (const [index, segment] of shift.segments.entries()) {
    const { start, end, width, depth, label, endWidth } = segment;
    await app.tap('add-segment');
    await app.keys(
      index === 0
        ? `${digits(start)} ${digits(end)} ${width} ${depth}`
        : digits(end)
    );
    if (index > 0 && start !== shift.segments[index - 1].end) {
      await app.tap('segment-start');
      await app.keys(digits(start));
    }
    if (endWidth) {
      await app.tap('segment-more');
      await app.keys(endWidth);
    }
    await app.tap('segment-label');
    await app.page.keyboard.type(label);
  }

  await app.tap('mode-tickets', 'add-ticket', 'ticket-number');
  await app.keys(`${shift.firstTicketNo} `);
  let segment = 1;
  for (const [index, quantity] of shift.tickets.entries()) {
    const rejected = shift.deductions.find(
      ({ ticket }) => ticket === index + 1
    );
    const check = shift.checks.find(
      ({ afterTicket }) => afterTicket === index + 1
    );
    await app.keys(quantity.replace('.', ''));
    await app.tap(check ? 'add-check' : 'key-next');
    if (rejected) {
      await app.tap(
        app.id('ticket-row').first().filter({ hasText: quantity }),
        'ticket-not-placed',
        'deduction-note'
      );
      await app.page.keyboard.type(rejected.note);
      await app.tap('deduction-done');
    }
    if (check) {
      await app.keys(`${digits(check.station)} `);
      if (check.segment !== segment) await app.tap('station-move');
      ({ segment } = check);
      await atCheck(check, shift.checks.indexOf(check) + 1);
    }
  }

  const unused = shift.deductions.find(({ afterCheck }) => afterCheck);
  await app.tap('add-deduction', `reason-${unused.reason}`);
  await app.keys(String(Number(unused.quantity)));
  await app.tap('section-finished', 'run-end-planned');
}
