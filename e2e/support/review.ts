import { expect, openApp } from './test';

/** Stores `workout` and opens it in Review. `options` are those of `openApp`. */
export async function openStoredWorkout(page, workout, { records = {}, ...options } = {}) {
  await openApp(page, `/workout/${workout.id}`, {
    ...options,
    records: { [`workout:${workout.id}`]: workout, ...records },
  });
  await expect(page.getByTestId('workout-part').first()).toBeVisible();
}
