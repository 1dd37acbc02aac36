import { buildLine, buildPart, buildWorkout } from '@/__tests__/support/workouts';

import { runClock, startWorkout } from './support/session';
import { expect, getField, test } from './support/test';

function startStrengthPart(page, lines) {
  const part = buildPart({ format: 'strength', settings: { rounds: 8, restSec: 10 }, lines });
  return startWorkout(page, buildWorkout({ parts: [part] }));
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 1280, height: 720 },
]) {
  test(`the active set and its movement stay in view at ${viewport.width} px`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await startStrengthPart(page, [buildLine('back-squat', { reps: 3, loadKg: 80 })]);
    for (let setIndex = 0; setIndex < 5; setIndex++) await runClock(page, 12, 'Set done');
    await expect(getField(page, 'Load (kg)')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('set-card').getByText('Back squat')).toBeInViewport({ ratio: 1 });
  });
}

test('a superset shows the sets of the active movement and names the next one', async ({ page }) => {
  await startStrengthPart(page, [buildLine('back-squat', { reps: 3 }), buildLine('pull-up', { reps: 8 })]);
  await expect(page.getByTestId('set-card')).toHaveText(/^Back squat.*Up next: Pull-up/);
  await runClock(page, 12, 'Set done');
  await expect(page.getByTestId('set-card')).toHaveText(/^Pull-up.*Up next: Back squat/);
  await expect(getField(page, 'Reps')).toHaveValue('8');
});
