import { getClock, tapButton } from './support/session';
import { expect, getButton, test } from './support/test';

// An offline browser cannot fetch the beep files, which a phone has in its bundle.
test.use({ expectedErrorPattern: /^Failed to load|no supported source/ });

test('acceptance check 1: a fresh install works offline, and Scan says that it needs a connection', async ({
  page,
  context,
}) => {
  await page.clock.install({ time: '2027-01-05T17:00:00-06:00' });
  // The page load stands for the installation, so the network goes down after it.
  await page.goto('/');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await context.setOffline(true);
  await tapButton(page, 'Skip');
  await expect(page.getByText('No workouts yet — scan your board.')).toBeVisible();

  await getButton(page, 'Scan board').first().click();
  await expect(page.getByText("You're offline")).toBeInViewport();
  await tapButton(page, 'Back');

  await page.getByRole('button', { name: 'Free timer' }).click();
  await page.clock.pauseAt('2027-01-05T18:00:00-06:00');
  await tapButton(page, 'Start');
  await expect(getClock(page)).toHaveText(/^0?0:00$/);
  await page.clock.runFor(5500);
  await expect(getClock(page)).toHaveText(/^0?0:05$/);
});
