/** A Monday, in the configured time zone. */
const TEST_DATE = '2026-10-12';
const QUIET_FRAME_COUNT = 4;
const EXTENDED_TIMEOUT_MS = 300_000;

/** Converts `time` (HH:mm) on the test date to an ISO timestamp. */
export function toTimestamp(time) {
  return `${TEST_DATE}T${time}:00-05:00`;
}

/** `options` are the preview's URL parameters. The drive is paused by default. */
export async function openPreview(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({drive: 'paused', ...options})}`);
}

/** Changes URL parameters without a reload. */
export async function setPreviewOptions(page, options) {
  await page.evaluate(entries => {
    const url = new URL(location.href);
    entries.forEach(([name, value]) => url.searchParams.set(name, value));
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, Object.entries(options));
}

/** Waits until fonts have loaded, maps are drawn and the DOM stops changing. */
export async function waitForIdle(page) {
  await page.evaluate(async requiredFrameCount => {
    const deadline = performance.now() + 60_000;
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    const observeOptions = {attributes: true, childList: true, subtree: true};
    observer.observe(document.body, observeOptions);
    while (quietFrameCount < requiredFrameCount) {
      if (performance.now() > deadline) {
        throw new Error('The page did not become idle within 60 s.');
      }
      await new Promise(requestAnimationFrame);
      const isBusy =
        document.fonts.status === 'loading' ||
        document.querySelector(
          '[data-rendering=true]:not([aria-hidden=true] *)',
        );
      quietFrameCount = isBusy ? 0 : quietFrameCount + 1;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}

/**
 * Extends timeouts of 3 s or more to 5 minutes, so that notices and loading states
 * persist. Pausing the clock would also stop animations and axe.
 */
export async function extendLongTimeouts(page) {
  await page.addInitScript(extendedMs => {
    const scheduleTimeout = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...args) =>
      scheduleTimeout(handler, delayMs >= 3000 ? extendedMs : delayMs, ...args);
  }, EXTENDED_TIMEOUT_MS);
}

export async function expireNotice(page) {
  await page.clock.fastForward(EXTENDED_TIMEOUT_MS);
}

/** Runs `action` with the clock stopped at `time` (HH:mm), a future time. */
export async function runAtTime(page, time, action) {
  await page.clock.pauseAt(toTimestamp(time));
  await action();
  await page.clock.resume();
}
