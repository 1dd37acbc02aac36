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

const getSession = (page, number) =>
  page.getByRole('checkbox', { name: new RegExp(`^Session ${number}\\b`) });

function createProgressRecords(planId, sessionCount) {
  return Object.fromEntries(
    Array.from({ length: sessionCount }, (_, sessionIndex) => [
      `planProgress:${planId}-${sessionIndex}`,
      { planId, sessionIndex, doneAt: '2027-01-03T02:00:00.000Z' },
    ]),
  );
}

test('a checked session is saved, fills the progress bar and moves the next-session mark', async ({
  page,
}) => {
  await openApp(page, '/plans');
  await expect(page.getByTestId('plan-card')).toHaveCount(10);
  await expectNoSeriousViolations(page);
  await getButton(page, /^Bar muscle-up/).click();
  await expect(getSession(page, 1)).toContainText('Up next');
  await getSession(page, 1).click();
  await expect(getSession(page, 2)).toContainText('Up next');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '1');
  await expectNoSeriousViolations(page);

  await page.reload();
  await expect(getSession(page, 1)).toBeChecked();
  await getSession(page, 2).click();
  await getButton(page, 'Continue in week 2').click();
  await expect(getSession(page, 3)).toContainText('Up next');
  await expect(getSession(page, 3)).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('plan-card').first()).toContainText(
    /Bar muscle-up.*2 of 16 sessions · Week 2/,
  );
});

test('a started plan opens at its next week, and a past session shows its local date and can be unchecked', async ({
  page,
}) => {
  await openApp(page, '/plans/pistol', { records: createProgressRecords('pistol', 8) });
  await expect(page.getByText('Week 3 of 6')).toBeInViewport();
  await expect(getSession(page, 9)).toBeInViewport();
  await getButton(page, 'Previous week').click();
  await expect(getSession(page, 6)).toContainText('Done Jan 2');
  await expect(getButton(page, /^Assisted pistol/)).toBeHidden();
  await getButton(page, 'Exercises of session 6').click();
  await expect(getButton(page, /^Assisted pistol/)).toBeVisible();
  await getSession(page, 6).click();
  await expect(getSession(page, 6)).not.toBeChecked();
  expect(await readRecords(page, 'planProgress')).toHaveLength(7);
});

test('an exercise opens its movement in the Plans tab and returns to the same week', async ({ page }) => {
  await openApp(page, '/plans/first-pull-up');
  await getButton(page, 'Next week').click();
  await getButton(page, /^Banded pull-up.*3 × 6.*rest 2:00/).click();
  await expect(page.getByRole('heading', { name: 'Common faults' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Plans', selected: true })).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Week 2 of 8')).toBeVisible();
});

test('a failed write names its cause and leaves the session unchecked', async ({ page }) => {
  await openApp(page, '/plans/pistol');
  await expect(getSession(page, 1)).toBeVisible();
  const restoreWrites = await failStorageWrites(page);
  await getSession(page, 1).click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await expect(getSession(page, 1)).not.toBeChecked();
  await restoreWrites();
  await getSession(page, 1).click();
  await expect(getSession(page, 1)).toBeChecked();
});

test('two taps during one write store one record', async ({ page }) => {
  await openApp(page, '/plans/pistol');
  await getSession(page, 1).evaluate((checkbox) => [checkbox.click(), checkbox.click()]);
  await expect(getSession(page, 1)).toBeChecked();
  expect(await readRecords(page, 'planProgress')).toMatchObject([{ planId: 'pistol', sessionIndex: 0 }]);
});

test('the final test completes a plan, and a confirmed restart clears only that plan', async ({ page }) => {
  await openApp(page, '/plans/rope-climb', {
    records: { ...createProgressRecords('rope-climb', 7), ...createProgressRecords('pistol', 1) },
  });
  await expect(page.getByText(/You pass by touching the mark/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^Final test/ }).click();
  await expect(page.getByText(/You finished the plan/)).toBeVisible();

  await getButton(page, 'Restart plan').click();
  await getButton(page, 'Cancel').click();
  expect(await readRecords(page, 'planProgress')).toHaveLength(9);
  await getButton(page, 'Restart plan').click();
  await getButton(page, 'Restart').click();
  await expect(getVisibleText(page, '0 of 8 sessions')).toBeInViewport();
  await expect(getSession(page, 1)).toContainText('Up next');
  expect(await readRecords(page, 'planProgress')).toMatchObject([{ planId: 'pistol' }]);
});
