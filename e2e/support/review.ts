import { expect, fillFields, getButton, openApp } from './test';

/** Stores `workout` and opens it in Review. `options` are those of `openApp`. */
export async function openStoredWorkout(page, workout, { records = {}, ...options } = {}) {
  await openApp(page, `/workout/${workout.id}`, {
    ...options,
    records: { [`workout:${workout.id}`]: workout, ...records },
  });
  await expect(page.getByTestId('workout-part').first()).toBeVisible();
}

export function getLines(page) {
  return page.getByTestId('workout-line').filter({ visible: true });
}

/** Opens the editor of the line whose text starts with `text`. */
export function openLineEditor(page, text) {
  return getLines(page)
    .getByRole('button', { name: new RegExp(`^${text}`) })
    .click();
}

/** Fills the editor's text fields, keyed by label, and taps Done. */
export async function submitEditor(page, valuesByLabel = {}) {
  await fillFields(page, valuesByLabel);
  await getButton(page, 'Done').click();
}
