import { getReadingsUsed, recordParseRequests } from './support/reading';
import { expect, expectNoSeriousViolations, openApp, readRecords, test } from './support/test';

test('a built session uses one reading, and its choices are remembered', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/build');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['No equipment']);
  await page.getByRole('radio', { name: '45' }).click();
  await page.getByRole('button', { name: 'Decrease: Time available' }).click();
  await page.getByRole('checkbox', { name: 'Rower' }).click();
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  expect(requests[0].postDataJSON()).toMatchObject({
    kind: 'build',
    minutes: 40,
    equipment: ['dumbbells', 'rower'],
  });
  expect(await readRecords(page, 'workingCopy')).toMatchObject([{ workout: { source: 'generated' } }]);
  await expect.poll(() => getReadingsUsed(page)).toBe(1);

  await page.goto('/build');
  await expect(page.getByText('40 min')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Dumbbells', 'Rower']);
  await expect(page.getByText('2 free readings left')).toBeVisible();
});

test('Generate sends nothing while offline', async ({ page, context }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/build');
  await expect(page.getByText('30 min')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeInViewport();
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('with no reading left, Generate opens the paywall and keeps the choices', async ({ page }) => {
  const requests = recordParseRequests(page);
  await openApp(page, '/build', { records: { 'entitlement:0': { isPro: false, freeReadingsUsed: 3 } } });
  await expect(page.getByText('No free readings left')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Kettlebell' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
  await page.waitForURL('**/paywall');
  await page.goBack();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Kettlebell']);
  expect(requests).toEqual([]);
});
