import { buildLine, buildPart, buildWorkout } from '../__tests__/support/workouts';

import { getHistoryEntries } from './support/results';
import { openStoredWorkout } from './support/review';
import {
  getClock,
  pauseClock,
  runClock,
  startWorkout,
  suspendPage,
  takeCueTexts,
  tapButton,
} from './support/session';
import {
  expect,
  expectNoSeriousViolations,
  failStorageWrites,
  getButton,
  getField,
  readRecords,
  runDevCommand,
  test,
} from './support/test';

const lines = [buildLine('burpee', { reps: 10 })];
const EMOM = buildPart({ format: 'emom', settings: { rounds: 10, workSec: 60 }, lines });
const AMRAP = buildPart({ format: 'amrap', settings: { timeCapSec: 300 }, lines });
const STRENGTH = buildPart({
  format: 'strength',
  settings: { rounds: 2 },
  lines: [buildLine('deadlift', { reps: 5, loadKg: 100 })],
});

const startPart = (page, part, options) =>
  startWorkout(page, buildWorkout({ title: 'Tuesday', parts: [part] }), options);

test('acceptance check 6: an EMOM shows the right round after 2 minutes in the background', async ({
  page,
}) => {
  await startPart(page, EMOM);
  await runClock(page, 25);
  await takeCueTexts(page);
  await suspendPage(page, 120);
  await expect(page.getByText('Round 3 of 10')).toBeVisible();
  await expect(getClock(page)).toHaveText('00:45');
  await runClock(page, 46);
  expect(await takeCueTexts(page)).toEqual(['3', '2', '1', 'ronda 4']);
});

test('a two-part day runs the warm-up hands-free, then a timer and a result for each part', async ({
  page,
}) => {
  await pauseClock(page);
  await openStoredWorkout(page, buildWorkout({ parts: [STRENGTH, AMRAP] }));
  await tapButton(page, 'Start session');
  await tapButton(page, 'Start warm-up');
  await runClock(page, 11);
  await expect(page.getByText(/^Drill 1 of \d+$/)).toBeVisible();
  await suspendPage(page, 900);
  await tapButton(page, 'Start timer');
  await runClock(page, 20, 'Set done');
  await runClock(page, 5, 'Check off set 2');
  await tapButton(page, 'Save result');
  await tapButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Part 2 of 2' })).toBeVisible();
  await tapButton(page, 'Start timer');
  await runClock(page, 20, '+1 round');
  await suspendPage(page, 300);
  await tapButton(page, 'Save result');
  await tapButton(page, 'Done');
  await page.clock.resume();
  await expect(page).toHaveURL('/history');
  await expect(getHistoryEntries(page)).toHaveCount(2);
  expect([await readRecords(page, 'session'), await readRecords(page, 'pendingResult')]).toEqual([[], []]);
});

test('a double tap on Finish or on Skip part acts on one step only', async ({ page }) => {
  await startWorkout(page, buildWorkout({ parts: [AMRAP, EMOM, STRENGTH] }));
  await runClock(page, 20);
  await getButton(page, 'Finish').dblclick();
  await tapButton(page, 'Skip');
  await getButton(page, 'Skip part').waitFor();
  await runClock(page, 1);
  await getButton(page, 'Skip part').dblclick();
  await expect(page.getByRole('heading', { name: 'Part 3 of 3' })).toBeVisible();
});

test('a new launch restores the clock, rounds and splits from the resume card', async ({ page }) => {
  await startPart(page, AMRAP);
  await runClock(page, 50, '+1 round');
  await expect(page.getByText('1 round done')).toBeVisible();
  await page.goto('about:blank');
  await page.clock.fastForward(60_000);
  await page.goto('/');
  await expect(page.getByTestId('resume-card')).toContainText('In progress · 03:20');
  await tapButton(page, 'Resume workout');
  await expect(getClock(page)).toHaveText('03:20');
  await page.reload();
  await expect(page.getByTestId('split')).toHaveText(/Round 1.*0:40/);
});

test('a workout that ends while the app is closed becomes a pending result', async ({ page }) => {
  await startPart(page, AMRAP);
  await runClock(page, 50, '+1 round');
  await expect(page.getByText('1 round done')).toBeVisible();
  await page.goto('about:blank');
  await page.clock.fastForward(3_600_000);
  await page.goto('/');
  await expect(page.getByTestId('pending-banner')).toBeVisible();
  await expect(page.getByTestId('resume-card')).toHaveCount(0);
  await tapButton(page, 'Log result');
  await expect(getField(page, 'Rounds')).toHaveValue('1');
});

test('back keeps the workout running, with its cues and its finish under other screens', async ({ page }) => {
  await startPart(page, AMRAP);
  await runClock(page, 20, 'How to do it: Burpee');
  await expect(page).toHaveURL('/movement/burpee');
  await suspendPage(page, 139);
  await runClock(page, 2);
  expect((await takeCueTexts(page)).at(-1)).toBe('mitad del tiempo');
  await tapButton(page, 'Back');
  await runClock(page, 1, 'Minimize');
  await runClock(page, 1, 'Resume workout');
  await expect(page).toHaveURL('/session');
  await page.goBack();
  await expect(getButton(page, 'Resume workout')).toBeVisible();
  await runClock(page, 150);
  expect((await takeCueTexts(page)).at(-1)).toBe('tiempo');
  await expect(page.getByTestId('pending-banner')).toBeVisible();
});

test('Close asks before it discards the session', async ({ page }) => {
  await startPart(page, AMRAP);
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep training');
  expect(await readRecords(page, 'session')).toHaveLength(1);
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard session');
  await expect(page).toHaveURL('/');
  expect(await readRecords(page, 'session')).toEqual([]);
});

test('starting another workout asks which session to keep', async ({ page }) => {
  await startPart(page, AMRAP);
  for (const [choice, expectedHeading] of [
    ['Continue current session', 'Tuesday'],
    ['Discard it and start', 'Warm-up'],
  ]) {
    await openStoredWorkout(page, buildWorkout());
    await tapButton(page, 'Start session');
    await tapButton(page, choice);
    await expect(page.getByRole('heading', { name: expectedHeading, exact: true })).toBeVisible();
  }
  expect(await readRecords(page, 'session')).toMatchObject([{ workout: { title: 'Fran' } }]);
});

test('Finish instead of Pause is undone with no time lost', async ({ page }) => {
  await startPart(page, AMRAP);
  await runClock(page, 70, 'Finish');
  await expect.poll(() => readRecords(page, 'pendingResult')).toHaveLength(1);
  await runClock(page, 20, 'Undo finish');
  await expect(getClock(page)).toHaveText('04:00');
  await expect(page.getByTestId('timer-phase')).toHaveText('Paused');
  expect(await readRecords(page, 'pendingResult')).toEqual([]);
  await tapButton(page, 'Resume');
  await runClock(page, 5.5);
  await expect(getClock(page)).toHaveText('03:55');
});

test('a double tap adds one round, and Undo removes it', async ({ page }) => {
  await startPart(page, AMRAP);
  await runClock(page, 40);
  await getButton(page, '+1 round').dblclick();
  await expect(page.getByText('1 round done')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByText('0 rounds done')).toBeVisible();
});

test('a failed write names its cause, and the tap can be repeated', async ({ page }) => {
  await startPart(page, AMRAP);
  const restoreWrites = await failStorageWrites(page);
  await runClock(page, 40, '+1 round');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await restoreWrites();
  await tapButton(page, '+1 round');
  await expect(page.getByText('1 round done')).toBeVisible();
});

test('the timer continues when the system clock is set backwards', async ({ page }) => {
  await startPart(page, buildPart());
  await runClock(page, 40);
  await suspendPage(page, -3600);
  await runClock(page, 5.5);
  await expect(getClock(page)).toHaveText('00:35');
});

test.describe('with a time zone that the test controls', () => {
  test.use({ timezoneId: '' });

  test('midnight and a time zone change do not alter the clock, and the result takes the local date', async ({
    page,
    context,
  }) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Mexico_City' });
    await startPart(page, buildPart(), { time: '2027-01-05T23:58:00-06:00' });
    await suspendPage(page, 310);
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Tijuana' });
    await runClock(page, 10, 'Finish');
    await tapButton(page, 'Save result');
    await expect
      .poll(() => readRecords(page, 'result'))
      .toMatchObject([{ timeSec: 310, localDate: '2027-01-05' }]);
  });
});

test('volume and mute change while the clock runs, and are saved', async ({ page }) => {
  await startPart(page, buildPart());
  await page.clock.resume();
  await tapButton(page, 'Sound');
  await tapButton(page, 'Decrease: Volume');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await expect.poll(() => readRecords(page, 'settings')).toMatchObject([{ cueVolume: 0.9, isMuted: true }]);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await tapButton(page, 'Finish');
  await expect(getButton(page, 'Save result')).toBeVisible();
  expect((await runDevCommand(page, 'takePlayedCues')).map(({ volume }) => volume)).toEqual(
    expect.arrayContaining([1, 0.9, 0]),
  );
});

test('after each rotation the clock continues, fills 80% of the width and has 64 px controls', async ({
  page,
}) => {
  await startPart(page, buildPart());
  await runClock(page, 10.5);
  for (const [index, [width, height]] of [
    [360, 640],
    [640, 360],
    [430, 932],
    [932, 430],
  ].entries()) {
    await page.setViewportSize({ width, height });
    await runClock(page, 1);
    await expect(getClock(page)).toHaveText(`00:0${index + 1}`);
    await expect
      .poll(async () => (await getClock(page).boundingBox())?.width / width)
      .toBeCloseTo(width > height ? 0.81 : 0.91, 2);
    for (const name of ['Round done', 'Undo', 'Pause', 'Finish', 'Sound']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
      const box = await getButton(page, name).boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(64);
    }
  }
});

for (const part of [AMRAP, STRENGTH]) {
  test(`the ${part.format} timer has no serious accessibility violation`, async ({ page }) => {
    await startPart(page, part);
    await runClock(page, 20, part === AMRAP ? '+1 round' : 'Set done');
    await page.clock.resume();
    await expectNoSeriousViolations(page);
  });
}
