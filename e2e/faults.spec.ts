import { buildPendingResult, buildResult, HYROX_PART, keyRecords } from '@/__tests__/support/results';
import { createFixtureEntries } from '@/__tests__/support/storage-fixture';
import { buildLine, buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { encodePayload } from '@/lib/sharing/payload';

import { enterWorkoutText, getReadingsUsed } from './support/reading';
import { getHistoryEntries, submitResult } from './support/results';
import { openLineEditor, submitEditor } from './support/review';
import { getClock, runClock, startFirstPart, startWorkout, tapButton } from './support/session';
import { expect, getButton, getVisibleText, openApp, readRecords, runDevCommand, test } from './support/test';

const openHistory = (page) => page.getByRole('tab', { name: 'History' }).click();

test('version 1 storage opens beside a corrupt and a newer record, which are reported and kept', async ({
  page,
}) => {
  const items = {
    ...Object.fromEntries(createFixtureEntries()),
    'pizarron:result:corrupt': '{"version":1,"da',
    'pizarron:workout:newer': '{"version":99,"data":{}}',
  };
  await page.clock.setFixedTime('2027-01-07T18:00:00Z');
  await page.addInitScript((items) => Object.assign(localStorage, items), items);
  await page.goto('/');
  await expect(page.getByTestId('resume-card')).toContainText('In progress · 05:00');
  await expect(page.getByText("We couldn't read 1 damaged record")).toBeVisible();
  await expect(page.getByText('1 record comes from a newer version')).toBeVisible();
  await openHistory(page);
  await expect(getHistoryEntries(page).filter({ hasText: 'Trineo' })).toContainText('9:00');
  // The fake store has no purchase, so the refresh at launch rewrites the entitlement.
  delete items['pizarron:entitlement:0'];
  expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(items);
});

test('a save that was killed between its writes leaves no banner or reminder', async ({ page }) => {
  const result = buildResult({ timeSec: 475 });
  const pendingResults = [
    buildPendingResult({ id: result.id }),
    buildPendingResult({ workoutTitle: 'Cindy' }),
  ];
  await openApp(page, '/', {
    records: { ...keyRecords('result', [result]), ...keyRecords('pendingResult', pendingResults) },
  });
  await expect(page.getByTestId('pending-banner')).toHaveText([/Cindy/]);
  expect(await readRecords(page, 'pendingResult')).toMatchObject([{ workoutTitle: 'Cindy' }]);
});

test('a skipped result that is logged from its workout keeps the timer values and leaves no banner', async ({
  page,
}) => {
  await startWorkout(page, buildWorkout());
  await runClock(page, 100, 'Finish');
  await tapButton(page, 'Skip');
  await page.clock.resume();
  await getHistoryEntries(page).click();
  await getButton(page, /^Log a result/).click();
  await submitResult(page, { Notes: 'Logged later' });
  await expect.poll(() => readRecords(page, 'pendingResult')).toEqual([]);
  expect(await readRecords(page, 'result')).toMatchObject([{ timeSec: 90, notes: 'Logged later' }]);
});

test('a running session keeps its prescription when its workout is edited and then deleted', async ({
  page,
}) => {
  const workout = buildWorkout();
  await startWorkout(page, workout);
  await runClock(page, 70, 'Round done');
  await expect(page.getByText('Round 2 of 3')).toBeVisible();
  await page.clock.resume();
  await page.goto(`/workout/${workout.id}`);
  await openLineEditor(page, 'Thruster');
  await submitEditor(page, { Reps: '5' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Resume workout').click();
  await expect(getVisibleText(page, '15 Thrusters')).toBeVisible();
  await getButton(page, 'Finish').click();
  await submitResult(page);
  await getButton(page, 'Done').click();
  await expect(getHistoryEntries(page)).toHaveText([/Fran/]);
  expect((await readRecords(page, 'result')).map(({ partSnapshot }) => partSnapshot)).toEqual([buildPart()]);
  expect(await readRecords(page, 'workout')).toEqual([]);
});

test('Delete all data stops a running timer, and nothing is written or shown afterwards', async ({
  page,
}) => {
  const workout = buildWorkout({ parts: [buildPart({ format: 'amrap', settings: { timeCapSec: 3000 } })] });
  await startWorkout(page, workout, { records: keyRecords('result', [buildResult({ timeSec: 475 })]) });
  await tapButton(page, 'Minimize');
  await page.clock.resume();
  await openHistory(page);
  await expect(getHistoryEntries(page)).toHaveCount(2);
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page).toHaveURL(/onboarding/);
  await runDevCommand(page, 'takePlayedCues');
  await page.clock.runFor(3_600_000);
  await getButton(page, 'Skip').click();
  await openHistory(page);
  await expect(page.getByText('Your results will appear here.')).toBeVisible();
  expect(await runDevCommand(page, 'takePlayedCues')).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['pizarron:profile:0']);
});

test('markup and long text from a link stay text, within the screen, from Review to History', async ({
  page,
}) => {
  const markup = '<b>{{title}}</b> $t(appName) $& &amp; %s';
  const title = `${markup} `.padEnd(120, 'W');
  const lines = [{ movementId: 'constructor', rawName: markup, reps: 5, note: 'W'.repeat(1000) }];
  await openApp(page, `/w#${encodePayload({ title, parts: [buildPart({ settings: {}, lines })] })}`);
  await startFirstPart(page);
  await expect(getVisibleText(page, title)).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Finish').click();
  await getButton(page, 'Skip').click();
  await expect(page.getByTestId('pending-banner')).toContainText(title);
  await getButton(page, 'Log result').click();
  const notes = `${markup} `.padEnd(2000, 'M');
  await submitResult(page, { Time: '830', Notes: notes });
  await getButton(page, 'Done').click();
  await getHistoryEntries(page).filter({ hasText: title }).click();
  const { x, width } = await getVisibleText(page, notes).boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
  await expect(getButton(page, 'Delete result')).toBeInViewport({ ratio: 1 });
});

test('an open-ended EMOM in which only the rest has a slot runs its movement', async ({ page }) => {
  const lines = [buildLine('burpee', { reps: 10 }), { rawName: '', lineType: 'rest', intervalIndex: 1 }];
  await startWorkout(page, buildWorkout({ parts: [buildPart({ format: 'emom', settings: {}, lines })] }));
  await runClock(page, 135);
  await expect(page.getByTestId('timer-phase')).toHaveText('Work');
  await expect(getVisibleText(page, '10 Burpees')).toBeVisible();
});

test('a split that the best attempt did not record is not compared', async ({ page }) => {
  const best = buildResult({ partSnapshot: HYROX_PART, timeSec: 900, hyroxSplits: [0, 50] });
  await startWorkout(page, buildWorkout({ parts: [HYROX_PART] }), { records: keyRecords('result', [best]) });
  await runClock(page, 50, 'Split');
  await expect(page.getByTestId('split')).toHaveCount(1);
  await runClock(page, 40, 'Split');
  await expect(page.getByTestId('split')).toHaveText([/0:40−0:10$/, /Run0:40$/]);
  await expect(page.getByText('Against your best')).toHaveCount(0);
});

test('a reading that ends under another screen opens Review after that screen closes', async ({ page }) => {
  const pendingResult = buildPendingResult({ finishedAt: new Date().toISOString() });
  await openApp(page, '/settings', { records: keyRecords('pendingResult', [pendingResult]) });
  await page.getByRole('switch', { name: 'Remind me to log' }).click();
  await expect.poll(() => runDevCommand(page, 'getScheduledReminders')).not.toEqual([]);
  await getButton(page, 'Back').click();
  await page.route('**/v1/parse', async (route) => {
    await runDevCommand(page, 'tapFirstReminder');
    await getButton(page, 'Save result').waitFor();
    await route.fallback();
  });
  await enterWorkoutText(page, 'AMRAP 12: 10 wall balls, 10 box jumps');
  await getButton(page, 'Read').click();
  await expect.poll(() => getReadingsUsed(page)).toBe(1);
  await submitResult(page, { Time: '830' });
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('workout-line')).toContainText(['10 Wall balls', '10 Box jumps']);
});

test('a link to a session that ended opens Home', async ({ page }) => {
  await openApp(page, '/session?nextWorkoutId=missing');
  await expect(page.getByText('No workouts yet — scan your board.')).toBeVisible();
  await expect(getClock(page)).toHaveCount(0);
});
