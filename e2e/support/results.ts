import { expect, fillFields, getButton } from './test';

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
  await fillFields(page, valuesByLabel);
  await getButton(page, 'Save result').click();
}
