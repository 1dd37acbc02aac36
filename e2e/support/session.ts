import { openStoredWorkout } from './review';
import { expect, getButton, runDevCommand } from './test';

const TAP_GUARD_MS = 500;

const pagesWithPausedClock = new WeakSet();

export const getClock = (page) => page.getByRole('timer');

/** Call before the page loads. Page time then advances only through `page.clock` and `tapButton`. */
export async function pauseClock(page, time = '2027-01-05T18:00:00-06:00') {
  await page.clock.install({ time: Date.parse(time) - 3_600_000 });
  await page.clock.pauseAt(time);
  pagesWithPausedClock.add(page);
}

/** Taps a button. Each session step ignores taps when it appears, so a paused clock first runs for half a second. */
export async function tapButton(page, name) {
  await getButton(page, name).waitFor();
  if (pagesWithPausedClock.has(page) && (await page.getByTestId('double-tap-guard').last().isVisible()))
    await page.clock.runFor(TAP_GUARD_MS);
  await getButton(page, name).click();
}

/** From Review: starts the session and skips the warm-up, which starts the lead-in of the first part. */
export async function startFirstPart(page) {
  await tapButton(page, 'Start session');
  await tapButton(page, 'Skip to workout');
  await expect(getClock(page)).toBeVisible();
}

/** Opens `workout` with a paused clock, at the start of its lead-in. `options` are those of `openApp`. */
export async function startWorkout(page, workout, { time, ...options } = {}) {
  await pauseClock(page, time);
  await openStoredWorkout(page, workout, options);
  await startFirstPart(page);
}

/** Returns the text of each cue played since the previous call; a cue that only beeps is an empty string. */
export async function takeCueTexts(page) {
  return (await runDevCommand(page, 'takePlayedCues')).map(({ text }) => text);
}

/** Lets `seconds` of page time pass with every timer firing, then taps the button `name`, if given. */
export async function runClock(page, seconds, name) {
  await page.clock.runFor(seconds * 1000);
  if (name) await tapButton(page, name);
}

/** Hides the page for `seconds`, during which no timer fires. */
export async function suspendPage(page, seconds) {
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await setVisibility('visible');
}
