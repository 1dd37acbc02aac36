import { buildPendingResult, buildResult, EMOM_PART, keyRecords } from '@/__tests__/support/results';
import { buildWorkout } from '@/__tests__/support/workouts';

import { openStoredWorkout } from './support/review';
import { pauseClock, startWorkout, tapButton } from './support/session';
import { expect, getButton, getField, openApp, readRecords, test } from './support/test';

/** Taps `button`, waits for its write, and taps the same point, whatever is there by then. Needs a paused clock. */
async function doubleTap(page, button) {
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  await button.scrollIntoViewIfNeeded();
  await page.clock.runFor(1000);
  const { x, y, width, height } = await button.boundingBox();
  const previousStorage = await readStorage();
  await button.click();
  await expect.poll(readStorage).not.toEqual(previousStorage);
  await page.clock.runFor(150);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);
}

const countRecords = async (page, name) => (await readRecords(page, name)).length;

test('a double tap on Start now or Pause does not also press the button that replaces it', async ({
  page,
}) => {
  await startWorkout(page, buildWorkout({ parts: [EMOM_PART] }));
  for (const [name, expectedPhase] of [
    ['Start now', 'Work'],
    ['Pause', 'Paused'],
    ['Resume', 'Work'],
  ]) {
    await doubleTap(page, getButton(page, name));
    await expect(page.getByTestId('timer-phase')).toHaveText(expectedPhase);
  }
});

test.describe('a double tap', () => {
  test.beforeEach(({ page }) => pauseClock(page));

  test('on Skip in onboarding stores one profile', async ({ page }) => {
    await page.goto('/');
    await doubleTap(page, getButton(page, 'Skip'));
    expect(await countRecords(page, 'profile')).toBe(1);
  });

  test('on the fix of an unparsed line resolves only that line', async ({ page }) => {
    await openStoredWorkout(
      page,
      buildWorkout({ unparsedLines: ['10 burpees', '20 burpees', '30 burpees'] }),
    );
    await doubleTap(page, getButton(page, 'Dismiss: 10 burpees'));
    await doubleTap(page, getButton(page, 'Add 20 Burpees'));
    expect(await readRecords(page, 'workingCopy')).toMatchObject([
      { workout: { unparsedLines: ['30 burpees'], parts: [{ lines: [{}, {}, { reps: 20 }] }] } },
    ]);
  });

  test('on Start session stores one workout and stays at the warm-up', async ({ page }) => {
    await openStoredWorkout(page, buildWorkout());
    await doubleTap(page, getButton(page, 'Start session'));
    expect(await readRecords(page, 'session')).toMatchObject([{ partIndex: -1, events: [] }]);
    expect(await countRecords(page, 'workout')).toBe(1);
  });

  test('on Save result stores one result', async ({ page }) => {
    const workout = buildWorkout();
    await openApp(page, `/result/new?workoutId=${workout.id}`, { records: keyRecords('workout', [workout]) });
    await getField(page, 'Time').fill('830');
    await doubleTap(page, getButton(page, 'Save result'));
    expect(await readRecords(page, 'result')).toMatchObject([{ timeSec: 510 }]);
  });

  test('on Repeat opens one copy, and on Delete removes one result', async ({ page }) => {
    const results = [buildResult({ timeSec: 500 }), buildResult({ timeSec: 400 })];
    await openApp(page, `/history/${results[0].id}`, { records: keyRecords('result', results) });
    await doubleTap(page, getButton(page, 'Repeat'));
    expect([await countRecords(page, 'workingCopy'), await countRecords(page, 'session')]).toEqual([1, 0]);
    await page.goto(`/history/${results[0].id}`);
    await getButton(page, 'Delete result').click();
    await doubleTap(page, getButton(page, 'Delete'));
    expect(await readRecords(page, 'result')).toEqual([results[1]]);
  });

  test('on Discard result removes one pending result', async ({ page }) => {
    await openApp(page, '/', {
      records: keyRecords('pendingResult', [buildPendingResult(), buildPendingResult()]),
    });
    await getButton(page, 'Discard').first().click();
    await doubleTap(page, getButton(page, 'Discard result'));
    expect(await countRecords(page, 'pendingResult')).toBe(1);
  });

  test('on Start and on Save of the free timer stores one result without a lap', async ({ page }) => {
    await openApp(page, '/free-timer');
    await doubleTap(page, getButton(page, 'Start'));
    await page.clock.fastForward(70_000);
    await tapButton(page, 'Close');
    await page.clock.resume();
    await expect(getButton(page, 'Save')).toBeInViewport();
    await doubleTap(page, getButton(page, 'Save'));
    expect((await readRecords(page, 'result')).map(({ roundSplits }) => roundSplits)).toEqual([undefined]);
    expect(await countRecords(page, 'workout')).toBe(1);
  });

  test('on Delete everything stays in onboarding', async ({ page }) => {
    await openApp(page, '/settings');
    await getButton(page, 'Delete all data').click();
    await doubleTap(page, getButton(page, 'Delete everything'));
    await expect(page).toHaveURL(/onboarding/);
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  });
});
