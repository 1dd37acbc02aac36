import { buildWorkout } from '../__tests__/support/workouts';
import { DEFAULT_SETTINGS } from '../lib/settings/schema';

import { runClock, startWorkout, suspendPage, tapButton } from './support/session';
import { expect, getField, readRecords, runDevCommand, test } from './support/test';

const listReminderTimes = async (page) =>
  (await runDevCommand(page, 'getScheduledReminders')).map(({ atMs }) =>
    new Date(atMs).toISOString().slice(0, 16),
  );

async function finishWithoutResult(page, { isGranted = true, ...options } = {}) {
  await startWorkout(page, buildWorkout(), options);
  if (isGranted) await runDevCommand(page, 'grantNotificationPermission');
  await runClock(page, 40, 'Finish');
  await tapButton(page, 'Skip');
  await expect(page.getByTestId('pending-banner')).toContainText(/How did it go\?.*Fran/);
}

test('acceptance check 9: a skipped result shows a banner on Home and no permission dialog', async ({
  page,
}) => {
  await finishWithoutResult(page, { isGranted: false });
  await expect(page.getByTestId('pending-banner')).toBeInViewport();
  expect(await runDevCommand(page, 'getPermissionRequestCount')).toBe(0);
  expect(await listReminderTimes(page)).toEqual([]);
});

test('reminders are due at 2 h and the next morning, open Result entry, and end with the save', async ({
  page,
}) => {
  await finishWithoutResult(page);
  await expect.poll(() => listReminderTimes(page)).toEqual(['2027-01-06T02:00', '2027-01-06T14:00']);
  await suspendPage(page, 3 * 3600);
  await expect.poll(() => readRecords(page, 'pendingResult')).toMatchObject([{ remindedCount: 1 }]);
  await expect.poll(() => listReminderTimes(page)).toEqual(['2027-01-06T14:00']);
  await runDevCommand(page, 'tapFirstReminder');
  await expect(getField(page, 'Time')).toHaveValue('0:30');
  await tapButton(page, 'Save result');
  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});

test('dismissing the banner cancels its reminders', async ({ page }) => {
  await finishWithoutResult(page);
  await expect.poll(() => listReminderTimes(page)).toHaveLength(2);
  await tapButton(page, 'Discard');
  await tapButton(page, 'Discard result');
  await expect(page.getByTestId('pending-banner')).toHaveCount(0);
  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});

test('no reminder is scheduled while the setting is off', async ({ page }) => {
  await finishWithoutResult(page, {
    records: { 'settings:0': { ...DEFAULT_SETTINGS, areRemindersEnabled: false } },
  });
  expect(await listReminderTimes(page)).toEqual([]);
});
