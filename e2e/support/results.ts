import { expect, getButton } from './test';

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Locates the result and workout cards of the current screen, History or Home. */
export function getHistoryEntries(page) {
  return page.getByRole('button').and(page.getByTestId('history-entry'));
}

export function getAttemptSummary(page) {
  return page.getByTestId('attempt-summary').filter({ visible: true });
}

/** Fills the result form's fields, given by label, and saves it. */
export async function submitResult(page, valuesByLabel = {}) {
  await expect(getButton(page, 'Save result')).toBeVisible();
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
  await getButton(page, 'Save result').click();
}
