import {
  AMRAP_PART,
  buildPendingResult,
  buildResult,
  EMOM_PART,
  HYROX_PART,
  keyRecords,
  STRENGTH_PART,
} from '@/__tests__/support/results';
import { buildPart, buildWorkout } from '@/__tests__/support/workouts';

import { getAttemptSummary, getHistoryEntries, submitResult } from './support/results';
import {
  expect,
  expectNoSeriousViolations,
  failStorageWrites,
  getButton,
  getField,
  getVisibleText,
  openApp,
  readRecords,
  test,
} from './support/test';

async function openResultForm(page, part, profile = {}) {
  const workout = buildWorkout({ parts: [part] });
  await openApp(page, `/result/new?workoutId=${workout.id}&partIndex=0`, {
    profile,
    records: keyRecords('workout', [workout]),
  });
}

async function openPendingResult(page, pendingResult, { profile = {}, results = [] } = {}) {
  const records = { ...keyRecords('pendingResult', [pendingResult]), ...keyRecords('result', results) };
  await openApp(page, `/result/pending/${pendingResult.id}`, { profile, records });
}

test('acceptance check 8: 8:30 then 7:55 on the same Rx workout flags the second as a PR', async ({
  page,
}) => {
  await openResultForm(page, buildPart());
  await submitResult(page, { Time: '8:30' });
  await expect(getAttemptSummary(page)).toHaveText(/8:30Rx$/);
  await page.reload();
  await expect(page.getByText(/Your best as Rx: 8:30/)).toBeVisible();
  await expectNoSeriousViolations(page);
  await submitResult(page, { Time: '755' });
  await expect(page.getByText('New personal record!')).toBeVisible();
  await expect(getAttemptSummary(page)).toHaveText(/7:55Rx.*PR.*−0:35/);
  await expectNoSeriousViolations(page);
  await getButton(page, 'Done').click();
  await expect(getHistoryEntries(page)).toHaveText([/7:55Rx.*PR/, /8:30Rx(?!.*PR)/]);
  await page.goto('/history');
  await expect(getHistoryEntries(page)).toHaveText([/7:55Rx.*PR/, /8:30Rx(?!.*PR)/]);
});

for (const [localTime, finishedAt] of [
  ['00:55', '2027-01-05T06:55:00.000Z'],
  ['20:00', '2027-01-06T02:00:00.000Z'],
]) {
  test(`a part finished at ${localTime} is prefilled, and a double tap files it once under its local date`, async ({
    page,
  }) => {
    const pendingResult = buildPendingResult({ finishedAt, timeSec: 510 });
    await openPendingResult(page, pendingResult, { profile: { level: 'beginner' } });
    await expect(getField(page, 'Time')).toHaveValue('8:30');
    await getButton(page, 'Save result').dblclick();
    await expect.poll(() => readRecords(page, 'pendingResult')).toEqual([]);
    expect(await readRecords(page, 'result')).toMatchObject([
      { id: pendingResult.id, timeSec: 510, rx: false, localDate: '2027-01-05' },
    ]);
  });
}

test('a save that was killed between its writes reopens as saved', async ({ page }) => {
  const result = buildResult({ timeSec: 475 });
  await openPendingResult(page, buildPendingResult({ id: result.id, timeSec: 510 }), { results: [result] });
  await expect(getAttemptSummary(page)).toContainText('7:55');
  await getButton(page, 'Done').click();
  await expect.poll(() => readRecords(page, 'pendingResult')).toEqual([]);
  expect(await readRecords(page, 'result')).toEqual([result]);
});

test('typed values survive a failed write, and Skip asks before discarding them', async ({ page }) => {
  await openPendingResult(page, buildPendingResult());
  await expect(getField(page, 'Time')).toBeVisible();
  const restoreWrites = await failStorageWrites(page, ':result:');
  await submitResult(page, { Time: '830', Notes: 'Unbroken' });
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await restoreWrites();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Notes')).toHaveValue('Unbroken');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/');
  expect(await readRecords(page, 'pendingResult')).toHaveLength(1);
});

test('an impossible time gets a message, and a capped result is logged by reps', async ({ page }) => {
  await openResultForm(page, buildPart({ settings: { repScheme: [21, 15, 9], timeCapSec: 600 } }));
  await submitResult(page, { Time: '8:75' });
  await expect(page.getByText(/Seconds go from 00 to 59/)).toBeInViewport();
  await submitResult(page, { Time: '1100' });
  await expect(page.getByText(/over the 10:00 cap/)).toBeInViewport();
  await page.getByRole('radio', { name: 'Capped' }).click();
  await submitResult(page, { 'Reps completed': '82' });
  await expect(getAttemptSummary(page)).toContainText('Capped · 82 reps');
});

for (const [name, part, values, expectedText, profile] of [
  ['an AMRAP', AMRAP_PART, { Rounds: '5', 'Extra reps': '12' }, '5 rounds + 12'],
  ['a load with a decimal comma', STRENGTH_PART, { 'Top load (kg)': '65,5' }, '65.5 kg'],
  ['a load in pounds', STRENGTH_PART, { 'Top load (lb)': '225' }, '225 lb', { loadUnit: 'lb' }],
  ['an EMOM without a score', EMOM_PART, {}, 'Done'],
]) {
  test(`${name} is logged without the timer`, async ({ page }) => {
    await openResultForm(page, part, profile);
    await submitResult(page, values);
    await expect(getAttemptSummary(page)).toContainText(expectedText);
  });
}

test('strength sets are added and removed, and the heaviest is the score', async ({ page }) => {
  await openResultForm(page, STRENGTH_PART);
  await page.getByRole('radio', { name: 'By sets' }).click();
  await getField(page, 'Set 1: kg').fill('80');
  await getField(page, 'Set 3: kg').fill('92,5');
  await getButton(page, 'Remove set 2').click();
  await getButton(page, 'Add set').click();
  await submitResult(page, { 'Set 3: reps': '3' });
  await expect(getAttemptSummary(page)).toContainText('92.5 kg');
  await expect(page.getByTestId('completed-set')).toHaveText([
    /5 reps · 80 kg/,
    /5 reps · 92.5 kg/,
    /3 reps · 92.5 kg/,
  ]);
});

test('Hyrox splits add up to the time and are drawn as bars', async ({ page }) => {
  await openResultForm(page, HYROX_PART);
  for (const [index, text] of ['500', '430', '510', '440'].entries())
    await getField(page, new RegExp(`^${index + 1}\\. `)).fill(text);
  await submitResult(page);
  await expect(getAttemptSummary(page)).toContainText('19:20');
  await expect(page.getByTestId('split-bar')).toHaveText([/Run5:00/, /Ski.*4:30/, /Run5:10/, /Ski.*4:40/]);
});

test('a link to a missing id says so', async ({ page }) => {
  for (const path of ['/result/pending/x', '/result/edit/x', '/result/new?workoutId=x', '/history/x']) {
    await openApp(page, path);
    await expect(getVisibleText(page, 'Not found')).toBeVisible();
  }
});
