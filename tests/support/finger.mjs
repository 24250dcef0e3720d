// A finger whose taps carry their own times, so that a double tap is one
// however slowly a loaded machine delivers it.

const HOLD_SECONDS = 0.06;

/** Runs in the page before the app: `window.idle()` resolves when it is done. */
export function watchWork() {
  const SHORT_MS = 1000;
  const timers = new Set();
  const calls = new Set();
  let changed = false;

  // Debounces are cut short. A toast's five seconds are left alone.
  const [set, clear] = [window.setTimeout, window.clearTimeout];
  window.setTimeout = (run, ms = 0, ...rest) => {
    if (ms > SHORT_MS) return set(run, ms, ...rest);
    const id = set(
      () => {
        timers.delete(id);
        run(...rest);
      },
      Math.min(ms, 60)
    );
    timers.add(id);
    return id;
  };
  window.clearTimeout = (id) => {
    timers.delete(id);
    clear(id);
  };

  const answered = ({ data }) => calls.delete(data.id);
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    calls.add(message.id);
    this.addEventListener('message', answered);
    return post.call(this, message, ...rest);
  };

  new MutationObserver(() => (changed = true)).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });

  window.idle = async (frames = 4) => {
    for (let quiet = 0; quiet < frames; quiet++) {
      await new Promise(requestAnimationFrame);
      if (changed || timers.size + calls.size > 0) quiet = -1;
      changed = false;
    }
  };
}

/** Needs a context with `hasTouch`, and `watchWork` in the page. */
export async function fingerOn(page) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints, timestamp) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  let lifted = 0;

  async function tapAt(point, time, frames) {
    lifted = time + HOLD_SECONDS;
    await Promise.all([
      touch('touchStart', [point], time),
      touch('touchEnd', [], lifted),
    ]);
    await page.evaluate((count) => window.idle(count), frames);
  }

  const afterPause = () => Math.max(Date.now() / 1000, lifted + 1);

  return {
    /** Two thumbs in turn: each lands before the one before it has lifted. */
    async roll(points) {
      lifted = afterPause();
      let held = [];
      for (const [index, point] of points.entries()) {
        const thumb = { ...point, id: index % 2 };
        await touch('touchStart', [...held, thumb], (lifted += 0.04));
        if (index > 0) await touch('touchEnd', held, (lifted += 0.03));
        held = [thumb];
      }
      await touch('touchEnd', [], (lifted += 0.03));
      await page.evaluate(() => window.idle());
    },
    /** Runs `meanwhile` between a finger's landing and its lift. */
    async hold(point, meanwhile) {
      const time = afterPause();
      await touch('touchStart', [point], time);
      await meanwhile();
      await touch('touchEnd', [], (lifted = time + HOLD_SECONDS));
      await page.evaluate(() => window.idle());
    },
    /** A tap on its own. */
    tap: (point) => tapAt(point, afterPause()),
    /** A tap this long after the last one lifted. */
    tapAgain: (point, ms = 120) => tapAt(point, lifted + ms / 1000, 2),
  };
}

export async function middleOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
