import { enterWorkoutText, getReadingsUsed, recordParseRequests } from './support/reading';
import {
  expect,
  expectNoSeriousViolations,
  getButton,
  getVisibleText,
  openApp,
  readRecords,
  runDevCommand,
  test,
} from './support/test';

const WORKOUT_TEXT = 'AMRAP 12: 10 wall balls, 10 box jumps';
const EXHAUSTED_ENTITLEMENT = { isPro: false, freeReadingsUsed: 3 };

async function openPaywall(page) {
  await openApp(page, '/settings', { records: { 'entitlement:0': EXHAUSTED_ENTITLEMENT } });
  await getButton(page, /^Upgrade to Pro/).click();
  await expect(getButton(page, 'Start free trial')).toBeVisible();
}

test('acceptance check 3: the fourth reading opens the Paywall and sends nothing', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/', { records: { 'entitlement:0': EXHAUSTED_ENTITLEMENT } });
  await enterWorkoutText(page, WORKOUT_TEXT);
  await getButton(page, 'Read').click();
  await expect(page.getByRole('heading', { name: 'Pizarrón Pro' })).toBeVisible();
  await expect(getVisibleText(page, '0 free readings left')).toBeVisible();
  await expectNoSeriousViolations(page);
  expect(requests).toHaveLength(0);

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('textbox', { name: /coach/ })).toHaveValue(WORKOUT_TEXT);
  await getButton(page, 'Read').click();
  await expect(getButton(page, 'Start session')).toBeVisible();
  expect(await getReadingsUsed(page)).toBe(3);
});

test('acceptance check 12: a yearly purchase shows the trial end and is restored after a reinstall', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-05T18:00:00-06:00');
  await openPaywall(page);
  await expect(page.getByRole('radio', { name: /Yearly.*7-day free trial/ })).toBeChecked();
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Pro active · Yearly')).toBeVisible();
  await expect(page.getByText('Trial ends January 12, 2027')).toBeVisible();

  await runDevCommand(page, 'simulateReinstall');
  await page.reload();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Settings').click();
  await expect(getButton(page, /^Upgrade to Pro/)).toBeVisible();
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Pro active · Yearly')).toBeVisible();
});

test('a cancelled purchase changes nothing, and a store error shows a toast', async ({ page }) => {
  await openPaywall(page);
  await runDevCommand(page, 'cancelNextPurchase');
  await getButton(page, 'Start free trial').click();
  await expect(getButton(page, 'Start free trial')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await runDevCommand(page, 'startStoreErrors');
  await getButton(page, 'Start free trial').click();
  await expect(page.getByRole('alert')).toHaveText(/The store couldn't complete the request/);
  expect(await readRecords(page, 'entitlement')).toEqual([EXHAUSTED_ENTITLEMENT]);
});

test('a pending purchase grants Pro on approval, and expiry removes only Pro', async ({ page }) => {
  await openPaywall(page);
  await runDevCommand(page, 'deferNextPurchase');
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText(/Your payment is pending/)).toBeVisible();
  expect(await readRecords(page, 'entitlement')).toEqual([EXHAUSTED_ENTITLEMENT]);
  await runDevCommand(page, 'approvePendingPurchase');
  await expect(page.getByText(/Pro active/)).toBeVisible();

  await runDevCommand(page, 'loadSampleHistory');
  const { length: resultCount } = await readRecords(page, 'result');
  await runDevCommand(page, 'expireSubscription');
  await expect(getButton(page, /^Upgrade to Pro/)).toBeVisible();
  expect(await readRecords(page, 'entitlement')).toEqual([EXHAUSTED_ENTITLEMENT]);
  expect(await readRecords(page, 'result')).toHaveLength(resultCount);
});

test('the cached entitlement survives an unreachable store', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText(/Pro active/)).toBeVisible();
  await runDevCommand(page, 'startStoreErrors');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByText(/Pro active/)).toBeVisible();
});

test('the Paywall retries a failed price query and links to privacy and terms', async ({ page }) => {
  await openApp(page, '/settings');
  await runDevCommand(page, 'startStoreErrors');
  await getButton(page, /^Upgrade to Pro/).click();
  await expect(page.getByRole('alert')).toHaveText(/couldn't get the prices/);
  await runDevCommand(page, 'stopStoreErrors');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByText(/to the AI model of an outside provider/)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await expect(page.getByText(/You get 3 free readings/)).toBeVisible();
});
