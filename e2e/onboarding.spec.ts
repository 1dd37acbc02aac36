import { expect, expectNoSeriousViolations, failStorageWrites, readRecords, test } from './support/test';

test('the first launch shows the disclaimer, and Skip stores the default profile', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/general training and nutrition guidance/)).toBeVisible();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByRole('button', { name: 'Scan board' }).first()).toBeVisible();
  expect(await readRecords(page, 'profile')).toMatchObject([{ level: 'intermediate', goal: 'conditioning' }]);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Scan board' }).first()).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('an out-of-range weight is refused and a decimal comma is accepted', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await page.getByLabel('Body weight').fill('29');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a weight from 30 to 250 kg')).toBeInViewport();
  await page.getByLabel('Body weight').fill('65,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => readRecords(page, 'profile'))
    .toMatchObject([{ level: 'beginner', bodyWeightKg: 65.5 }]);
});

test('a failed write names its cause and keeps the typed values', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Body weight').fill('80');
  const restoreWrites = await failStorageWrites(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await expect(page.getByLabel('Body weight')).toHaveValue('80');
  await restoreWrites();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => readRecords(page, 'profile')).toMatchObject([{ bodyWeightKg: 80 }]);
});

test.describe('with a failing read', () => {
  test.use({ expectedErrorPattern: /simulated read failure/, locale: 'es-MX' });

  test('the error boundary offers a retry', async ({ page }) => {
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.startsWith('pizarron:') && !globalThis.isStorageReadable)
          throw new Error('simulated read failure');
        return getItem.call(this, key);
      };
    });
    await page.goto('/');
    await expect(page.getByText('Algo salió mal')).toBeVisible();
    await page.evaluate(() => (globalThis.isStorageReadable = true));
    await page.getByRole('button', { name: 'Reintentar' }).click();
    await expect(page.getByRole('button', { name: 'Omitir' })).toBeVisible();
  });
});
