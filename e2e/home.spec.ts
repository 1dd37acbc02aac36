import { tapButton } from './support/session';
import { expect, getButton, getField, openApp, test } from './support/test';

test('Home keeps its scroll position until a new notice appears', async ({ page }) => {
  await openApp(page);
  const mealSummary = getButton(page, /Today: /);
  async function expectPositionAfterMeals() {
    await mealSummary.click();
    await getButton(page, 'Back').click();
    await expect(mealSummary).toBeInViewport();
  }
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await expectPositionAfterMeals();

  await tapButton(page, /^Free timer/);
  await tapButton(page, 'Start');
  await tapButton(page, 'Minimize');
  await expect(page.getByTestId('resume-card')).toBeInViewport({ ratio: 1 });
  await expectPositionAfterMeals();
});

test('the Home tab opens on Home after a workout from the library', async ({ page }) => {
  await openApp(page);
  for (const name of [/^Benchmarks/, /^Amanda/, 'Start session', 'Skip to workout', 'Start now', 'Finish'])
    await tapButton(page, name);
  await getField(page, 'Time').fill('830');
  await tapButton(page, 'Save result');
  await tapButton(page, 'Done');
  await expect(page).toHaveURL(/history$/);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Scan board')).toBeVisible();
});
