import frozenLink from '@/__tests__/fixtures/share-link-v1.json';

import {
  enterWorkoutText,
  getReadingsUsed,
  pasteWorkout,
  recordParseRequests,
  routeToFakeApi,
} from './support/reading';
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

const AMRAP_TEXT = 'AMRAP 12: 10 wall balls, 10 box jumps';
const FAILURE_MESSAGE = "Couldn't read this workout";

async function readWithFakeApi(page, mode) {
  await routeToFakeApi(page, mode);
  await openApp(page);
  await enterWorkoutText(page, AMRAP_TEXT);
  const requestPromise = page.waitForRequest('**/v1/parse*');
  await getButton(page, 'Read').click();
  await requestPromise;
}

async function expectInputAndQuotaKept(page) {
  await expect(page.getByRole('textbox')).toHaveValue(AMRAP_TEXT);
  expect(await getReadingsUsed(page)).toBe(0);
}

async function expectReviewAfterOneReading(page) {
  await expect(getButton(page, 'Start session')).toBeVisible();
  await expect.poll(() => getReadingsUsed(page)).toBe(1);
}

test('acceptance check 2: a pasted AMRAP opens in Review and uses one reading', async ({ page }) => {
  await openApp(page);
  await pasteWorkout(page, AMRAP_TEXT);
  await expectReviewAfterOneReading(page);
  await expect(getVisibleText(page, 'AMRAP', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '12:00')).toBeVisible();
  await expect(getVisibleText(page, /^10\s*wall ball/i).last()).toBeVisible();
  await expect(getVisibleText(page, /^10\s*box jump/i).last()).toBeVisible();
  const [{ workout }] = await readRecords(page, 'workingCopy');
  expect(workout).toMatchObject({ source: 'text', rawText: AMRAP_TEXT, parts: [{ lines: [{}, {}] }] });
});

test('acceptance check 5: malformed JSON shows an error and uses no reading', async ({ page }) => {
  await readWithFakeApi(page, 'malformed');
  await expect(page.getByText(FAILURE_MESSAGE)).toBeInViewport();
  await expectInputAndQuotaKept(page);
  await expectNoSeriousViolations(page);
});

test('a copied message reaches Review in three taps, and the request holds no body weight', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const requests = recordParseRequests(page);
  await openApp(page, '/', { profile: { bodyWeightKg: 80 } });
  await page.evaluate((text) => navigator.clipboard.writeText(text), AMRAP_TEXT);
  await page.getByRole('button', { name: 'Paste text' }).click();
  await getButton(page, 'Paste').click();
  await expect(page.getByText(`${AMRAP_TEXT.length} / 4000`)).toBeVisible();
  await expect(page.getByText(/By tapping Read you agree to send the text/)).toBeInViewport();
  await expect(page.getByText('3 free readings left')).toBeInViewport();
  await getButton(page, 'Read').click();
  await expectReviewAfterOneReading(page);
  const profile = { sport: 'crossfit', level: 'advanced', goal: 'conditioning' };
  expect(requests[0].postDataJSON()).toEqual({ kind: 'text', text: AMRAP_TEXT, language: 'en', profile });
  expect(await readRecords(page, 'install')).toEqual([{ id: requests[0].headers()['x-install-id'] }]);
});

test('typed text is not replaced or discarded without a question', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText('EMOM 10: 5 burpees'));
  await enterWorkoutText(page, AMRAP_TEXT);
  await getButton(page, 'Paste').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue(AMRAP_TEXT);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('button', { name: 'Build session' })).toBeVisible();
});

test('a text outside the limits is refused whole, and nothing is sent', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/paste');
  await page.getByRole('textbox').fill('x'.repeat(4001));
  await expect(page.getByText('The limit is 4000 characters')).toBeInViewport();
  await getButton(page, 'Read').click();
  await expect(page.getByText('4001 / 4000')).toBeVisible();
  await page.getByRole('textbox').fill('  5 burpee   ');
  await getButton(page, 'Read').click();
  await expect(page.getByText('Enter at least 10 characters')).toBeInViewport();
  expect(requests).toEqual([]);
});

test('a text without a workout names the cause and can be entered manually', async ({ page }) => {
  const text = 'Hola a todos, el box cierra por el puente';
  await openApp(page);
  await enterWorkoutText(page, text);
  await getButton(page, 'Read').click();
  await expect(page.getByText('Check that the text includes the movements')).toBeVisible();
  await getButton(page, 'Edit manually').click();
  await page.waitForURL('**/workout/*');
  expect(await readRecords(page, 'workingCopy')).toMatchObject([{ workout: { rawText: text } }]);
  expect(await getReadingsUsed(page)).toBe(0);
});

test('Retry after a server error reads the same text', async ({ page }) => {
  const requests = recordParseRequests(page);
  await readWithFakeApi(page, 'error');
  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();
  await expectInputAndQuotaKept(page);
  await routeToFakeApi(page, 'success');
  await getButton(page, 'Retry').click();
  await expectReviewAfterOneReading(page);
  expect(requests.map((request) => request.postDataJSON().text)).toEqual([AMRAP_TEXT, AMRAP_TEXT]);
});

test('a dropped connection is retried once without a tap', async ({ page }) => {
  await page.route('**/v1/parse', (route) => route.abort('connectionreset'), { times: 1 });
  await openApp(page);
  await pasteWorkout(page, AMRAP_TEXT);
  await expectReviewAfterOneReading(page);
});

test('a reading times out after 30 seconds', async ({ page }) => {
  await page.clock.install();
  await readWithFakeApi(page, 'delay');
  await page.clock.fastForward(30_000);
  await expect(page.getByText('It took too long')).toBeVisible();
  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();
  await expectInputAndQuotaKept(page);
});

test('Cancel aborts the request without an error', async ({ page }) => {
  await readWithFakeApi(page, 'delay');
  await expect(page.getByRole('progressbar')).toBeVisible();
  const abortPromise = page.waitForEvent('requestfailed');
  await getButton(page, 'Cancel').click();
  await abortPromise;
  await expect(getButton(page, 'Read')).toBeEnabled();
  await expect(page.getByText(FAILURE_MESSAGE)).toBeHidden();
  await expectInputAndQuotaKept(page);
});

test('losing the network during a reading keeps the text and the quota', async ({ page, context }) => {
  await readWithFakeApi(page, 'delay');
  await context.setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeInViewport();
  await expect(getButton(page, 'Edit manually')).toBeVisible();
  await expectInputAndQuotaKept(page);
  await context.setOffline(false);
  await routeToFakeApi(page, 'success');
  await getButton(page, 'Retry').click();
  await expectReviewAfterOneReading(page);
});

test('a double tap sends one request and counts one reading', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openApp(page);
  await enterWorkoutText(page, AMRAP_TEXT);
  await getButton(page, 'Read').evaluate((button) => [button.click(), button.click()]);
  await expectReviewAfterOneReading(page);
  expect(requests).toHaveLength(1);
});

test('a workout that cannot be stored uses no reading', async ({ page }) => {
  await openApp(page);
  await enterWorkoutText(page, AMRAP_TEXT);
  const restoreWrites = await failStorageWrites(page, 'workingCopy');
  await getButton(page, 'Read').click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await expectInputAndQuotaKept(page);
  await restoreWrites();
  await getButton(page, 'Read').click();
  await expectReviewAfterOneReading(page);
});

test('manual entry is offered offline, also with no text', async ({ page, context }) => {
  await openApp(page, '/paste');
  await expect(page.getByRole('textbox')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Edit manually').click();
  await expect(page).toHaveURL(/\/workout\//);
});

test('a pasted share link opens offline and with no reading left', async ({ page, context }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/', { records: { 'entitlement:0': { isPro: false, freeReadingsUsed: 3 } } });
  await enterWorkoutText(page, `El WOD de hoy:\n${frozenLink.link}`);
  await context.setOffline(true);
  await getButton(page, 'Read').click();
  await expect(getButton(page, 'Start session')).toBeVisible();
  expect(await readRecords(page, 'workout')).toMatchObject([{ source: 'shared' }]);
  expect(requests).toEqual([]);
});
