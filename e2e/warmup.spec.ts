import { buildWorkout } from '../__tests__/support/workouts';
import { openStoredWorkout } from './support/review';
import { tapButton } from './support/session';
import { expect, expectNoSeriousViolations, getVisibleText, test } from './support/test';

test("the warm-up shows the coach's text, rises to the athlete's load and opens a drill", async ({
  page,
}) => {
  await openStoredWorkout(page, buildWorkout({ coachWarmup: '2 laps <b>easy</b>' }), {
    profile: { level: 'intermediate', loadCategory: 'men' },
  });
  await tapButton(page, 'Start session');

  const drills = page.getByTestId('warmup-drill');
  await expect(drills.last()).toContainText(/Thruster.*20 kg.*25 kg.*32\.5 kg/s);
  await expect(page.getByRole('heading', { name: "Your coach's warm-up" })).toBeVisible();
  await expect(getVisibleText(page, '2 laps <b>easy</b>')).toBeVisible();
  await expectNoSeriousViolations(page);

  const drillTexts = await drills.allTextContents();
  await drills.filter({ hasText: /Front squat.*empty bar/ }).click();
  await expect(page).toHaveURL(/\/movement\/front-squat$/);
  await tapButton(page, 'Back');
  await expect(drills.first()).toBeVisible();
  await expect(drills).toHaveText(drillTexts);
});
