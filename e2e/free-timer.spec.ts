import { getHistoryEntries } from './support/results';
import { getClock, pauseClock, runClock, takeCueTexts, tapButton } from './support/session';
import {
  expect,
  expectNoSeriousViolations,
  failStorageWrites,
  getButton,
  openApp,
  readRecords,
  test,
} from './support/test';

const getSaveSheet = (page) => page.getByRole('heading', { name: 'Save what you trained?' });

async function startTimer(page) {
  await tapButton(page, 'Start');
  await expect(getClock(page)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await pauseClock(page);
  await openApp(page);
  await page.getByRole('button', { name: 'Free timer' }).click();
});

test('acceptance check 7: closing at 0:45 asks nothing, and closing at 1:10 saves in one tap', async ({
  page,
}) => {
  await startTimer(page);
  await runClock(page, 45, 'Close');
  await page.getByRole('button', { name: 'Free timer' }).click();
  expect([await readRecords(page, 'session'), await readRecords(page, 'workout')]).toEqual([[], []]);

  await startTimer(page);
  await runClock(page, 30, 'Lap');
  await runClock(page, 40, 'Close');
  await page.clock.resume();
  await expect(getSaveSheet(page)).toBeInViewport();
  expect((await takeCueTexts(page)).slice(-3)).toEqual(['ya', 'vuelta 2', 'terminaste']);
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/history');
  await expect(getHistoryEntries(page)).toHaveText([/Free workout.*1:10/]);
  expect(await readRecords(page, 'workout')).toMatchObject([{ source: 'free', format: 'free' }]);
  expect(await readRecords(page, 'result')).toMatchObject([{ timeSec: 70, roundSplits: [30, 40] }]);
});

test('a failed save keeps the sheet, and leaving the sheet keeps the time', async ({ page }) => {
  await startTimer(page);
  await runClock(page, 70, 'Close');
  await page.clock.resume();
  const restoreWrites = await failStorageWrites(page, ':result:');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await restoreWrites();
  await getButton(page, 'Back to timer').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(getClock(page)).toHaveText('01:10');
});

test('a plain timer starts in three taps from Home and remembers its settings', async ({ page }) => {
  await page.getByRole('radio', { name: 'EMOM' }).click();
  await tapButton(page, 'Increase: Rounds');
  await startTimer(page);
  await tapButton(page, 'Close');
  await expect.poll(() => readRecords(page, 'session')).toEqual([]);
  await page.goto('/');

  await page.getByRole('button', { name: 'Free timer' }).click();
  await page.getByRole('radio', { name: 'EMOM' }).click();
  await startTimer(page);
  await runClock(page, 11);
  await expect(page.getByText('Round 1 of 11')).toBeVisible();
  await page.clock.fastForward(660_000);
  await page.clock.resume();
  await getButton(page, 'Save').click();
  await expect(getHistoryEntries(page)).toHaveText([/Free timer: EMOM/]);
});

test('the setup screen has no serious accessibility violation', async ({ page }) => {
  await page.getByRole('radio', { name: 'Tabata' }).click();
  await page.clock.resume();
  await expectNoSeriousViolations(page);
});
