import { AMRAP_PART, buildResult, keyRecords, STRENGTH_PART } from '@/__tests__/support/results';
import { buildWorkout } from '@/__tests__/support/workouts';

import { getAttemptSummary, getHistoryEntries, submitResult } from './support/results';
import {
  expect,
  expectNoSeriousViolations,
  getButton,
  getField,
  openApp,
  readRecords,
  runDevCommand,
  test,
} from './support/test';

const FRAN_RESULTS = [buildResult({ day: 2, timeSec: 510 }), buildResult({ day: 4, timeSec: 475 })];

async function openHistory(
  page,
  { path = '/history', results = FRAN_RESULTS, workouts = [], profile = {} } = {},
) {
  await page.clock.setSystemTime('2027-01-07T18:00:00.000Z');
  await openApp(page, path, {
    profile,
    records: { ...keyRecords('result', results), ...keyRecords('workout', workouts) },
  });
}

test('Home and History start empty, and the sample history is virtualised', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No workouts yet — scan your board.')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Your results will appear here.')).toBeVisible();
  expect(await runDevCommand(page, 'loadSampleHistory')).toMatchObject({ addedCounts: { result: 70 } });
  await expect(getHistoryEntries(page).first()).toContainText('Fran');
  expect(await getHistoryEntries(page).count()).toBeLessThan(25);
  await expectNoSeriousViolations(page);
});

test('the title filter, the calendar and the workouts without a result', async ({ page }) => {
  const workout = buildWorkout({ title: 'Sábado largo', source: 'shared' });
  await openHistory(page, { workouts: [workout] });
  await expect(getHistoryEntries(page)).toHaveCount(3);
  await getField(page, 'Filter by title').fill('SABADO');
  await expect(getHistoryEntries(page)).toHaveText([/Sábado largo.*No result yet.*Shared/]);
  await getField(page, 'Filter by title').fill('zzz');
  await expect(page.getByText('No workout matches')).toBeVisible();
  await getButton(page, 'Clear search').click();

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await expect(page.getByText('2 training days')).toBeVisible();
  await page.getByRole('radio', { name: 'January 2, 2027, training day' }).click();
  await expect(getHistoryEntries(page)).toHaveText([/8:30/]);
  await expectNoSeriousViolations(page);
  await getButton(page, 'Previous month').click();
  await expect(page.getByText('No results on these dates')).toBeVisible();

  await page.getByRole('radio', { name: 'To do' }).click();
  await getHistoryEntries(page).click();
  await expect(page).toHaveURL(`/workout/${workout.id}`);
});

test('a new result is listed although History was filtered', async ({ page }) => {
  await openHistory(page, { workouts: [buildWorkout({ title: 'Sábado largo' })] });
  await page.getByRole('radio', { name: 'To do' }).click();
  await getField(page, 'Filter by title').fill('largo');
  await getHistoryEntries(page).click();
  await getButton(page, 'Log a result without the timer').click();
  await submitResult(page, { Time: '9:15' });
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await expect(getField(page, 'Filter by title')).toHaveValue('');
  await expect(getHistoryEntries(page).filter({ hasText: '9:15' })).toBeInViewport();
});

test('PRs follow an edited date, an edited time and a deletion', async ({ page }) => {
  await openHistory(page, { path: '/' });
  await getHistoryEntries(page).first().click();
  const recordCards = page.getByTestId('attempt-card').filter({ hasText: /PR/ });
  await expect(page.getByRole('img', { name: 'Chart of 2 attempts, from 8:30 to 7:55' })).toBeVisible();
  await expect(recordCards).toHaveText([/7:55.*−0:35/]);
  await expectNoSeriousViolations(page);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Date: January 4, 2027').click();
  await expect(page.getByRole('radio', { name: 'January 8, 2027' })).toBeDisabled();
  await expect(getButton(page, 'Next month')).toBeDisabled();
  await page.getByRole('radio', { name: 'January 1, 2027' }).click();
  await submitResult(page);
  await expect(getAttemptSummary(page)).toContainText('January 1, 2027');
  await expect(recordCards).toHaveCount(0);

  await getButton(page, 'Edit').click();
  await submitResult(page, { Time: '900' });
  await expect(recordCards).toHaveText([/8:30.*−0:30/]);

  await getButton(page, 'Delete result').click();
  await getButton(page, 'Delete').click();
  await expect(page).toHaveURL(/\/history(\?|$)/);
  await expect(getHistoryEntries(page)).toHaveText([/8:30Rx(?!.*PR)/]);
  expect(await readRecords(page, 'result')).toEqual([FRAN_RESULTS[0]]);
});

test('selecting another attempt shows its details', async ({ page }) => {
  await openHistory(page, { path: `/history/${FRAN_RESULTS[1].id}` });
  await page.getByTestId('attempt-card').filter({ hasText: '8:30' }).click();
  await expect(getAttemptSummary(page)).toContainText('January 2, 20278:30');
  await expect(getAttemptSummary(page)).toBeInViewport();
});

test('Repeat opens what was done, although the workout was edited since', async ({ page }) => {
  const workout = buildWorkout({ parts: [AMRAP_PART] });
  const result = buildResult({ workoutId: workout.id, timeSec: 510 });
  await openHistory(page, { path: `/history/${result.id}`, results: [result], workouts: [workout] });
  await getButton(page, 'Repeat').click();
  await expect(page).toHaveURL(/\/workout\//);
  await expect(page.getByTestId('workout-part').filter({ visible: true })).toHaveText([/21-15-9.*Thruster/]);
});

test('loads are converted for a profile in pounds, and notes stay text', async ({ page }) => {
  const notes = '<b>heavy</b> {{count}} $t(save)';
  const result = buildResult({ partSnapshot: STRENGTH_PART, loadKg: 100, notes });
  await openHistory(page, { path: `/history/${result.id}`, results: [result], profile: { loadUnit: 'lb' } });
  await expect(getAttemptSummary(page)).toContainText('220 lb');
  await expect(page.getByText(notes).first()).toBeVisible();
});

test('a workout with one logged part stays reachable from that result', async ({ page }) => {
  const workout = buildWorkout({ parts: [STRENGTH_PART, AMRAP_PART] });
  const result = buildResult({ workoutId: workout.id, partSnapshot: STRENGTH_PART, loadKg: 100 });
  await openHistory(page, { path: `/history/${result.id}`, results: [result], workouts: [workout] });
  await getButton(page, 'View full workout').click();
  await expect(page).toHaveURL(`/workout/${workout.id}`);
});

test('See all on Home opens the list, also after a result was opened', async ({ page }) => {
  await openHistory(page, { path: '/', workouts: [buildWorkout()] });
  await getHistoryEntries(page).last().click();
  await expect(getAttemptSummary(page)).toContainText('8:30');
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'See all').click();
  await expect(getField(page, 'Filter by title')).toBeVisible();
});

test('a long history scrolls to its oldest result', async ({ page }) => {
  const results = Array.from({ length: 450 }, () => buildResult({ timeSec: 500 }));
  await openHistory(page, { results: [...results, buildResult({ day: 1, workoutTitle: 'Oldest' })] });
  await getHistoryEntries(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Oldest').isVisible()).toBe(true);
  }).toPass();
  await getField(page, 'Filter by title').fill('fran');
  await expect(page.getByText('Tuesday, January 5')).toBeInViewport();
});
