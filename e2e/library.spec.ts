import { getDailyWorkout } from '../lib/library/daily-workout';
import {
  expect,
  expectNoSeriousViolations,
  failStorageWrites,
  getButton,
  getVisibleText,
  openApp,
  readRecords,
  test,
} from './support/test';

const getCard = (page, title) =>
  page.getByTestId('library-workout').filter({ has: page.getByText(title, { exact: true }) });

test('the workout of the day follows the sport and the local date, across midnight', async ({ page }) => {
  // The UTC date is already 8 January.
  await page.clock.install({ time: new Date('2027-01-07T20:00:00-06:00') });
  await openApp(page, '/', { profile: { sport: 'hyrox' } });
  const card = page.getByTestId('daily-workout');
  await expect(card).toContainText(getDailyWorkout('2027-01-07', 'hyrox').title);
  await expect(card).toContainText(/\d+ min/);
  await expect(page.getByRole('button', { name: 'Scan board' }).first()).toBeInViewport({ ratio: 1 });

  await page.clock.fastForward('04:55:00');
  await expect(card).toContainText(getDailyWorkout('2027-01-08', 'hyrox').title);
});

test('the workout of the day opens offline and is stored once', async ({ page, context }) => {
  await openApp(page);
  const card = page.getByTestId('daily-workout');
  await expect(card).toBeVisible();
  await context.setOffline(true);
  await card.click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await getButton(page, 'Back').click();
  await card.click();
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  expect(await readRecords(page, 'workout')).toMatchObject([{ source: 'daily' }]);
});

test('a failed write names its cause, and the next tap opens the workout', async ({ page }) => {
  await openApp(page, '/library');
  const restoreWrites = await failStorageWrites(page);
  await getCard(page, 'Angie').click();
  await expect(getVisibleText(page, /storage is full/)).toBeVisible();
  await restoreWrites();
  await getCard(page, 'Angie').click();
  await expect(page.getByTestId('workout-line')).toHaveCount(4);
});

test('a benchmark opens with its published load and the scaled one', async ({ page }) => {
  await openApp(page, '/', { profile: { level: 'beginner', loadCategory: 'men' } });
  await page.getByRole('button', { name: /^Benchmarks/ }).click();
  await expect(getCard(page, 'Annie')).toContainText('50-40-30-20-10');
  await expectNoSeriousViolations(page);

  await page.getByRole('radio', { name: 'Heroes' }).click();
  await getCard(page, 'DT').click();
  await expect(page.getByTestId('workout-line').first()).toContainText(/12 Deadlift.*155\/105 lb.*35 kg/);
});

test("a simulation has the division's loads, unscaled for a beginner", async ({ page }) => {
  await openApp(page, '/library', { profile: { sport: 'hyrox', level: 'beginner', loadCategory: 'men' } });
  await expect(page.getByRole('radio', { name: 'Men Open', exact: true })).toBeChecked();
  await page.getByRole('radio', { name: 'Men Pro', exact: true }).click();
  await expectNoSeriousViolations(page);

  await getCard(page, 'Hyrox Men Pro').click();
  const lines = page.getByTestId('workout-line');
  await expect(lines).toHaveCount(16);
  await expect(lines.nth(3)).toHaveText(/50 m Sled push\D*202 kg\D*$/);
});
