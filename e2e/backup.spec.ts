import { readFileSync } from 'node:fs';

import { getHistoryEntries } from './support/results';
import {
  expect,
  expectNoSeriousViolations,
  getButton,
  failStorageWrites,
  openApp,
  readRecords,
  runDevCommand,
  test,
} from './support/test';

const FIXTURE_PATH = '__tests__/fixtures/backup-v1.json';

async function importFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, /^Import backup/).click();
  await (await chooserPromise).setFiles(file);
}

test('a backup restores every record on a new phone and reports the counts', async ({ page }) => {
  await openApp(page, '/settings', { profile: { level: 'beginner', bodyWeightKg: 65.5 } });
  await runDevCommand(page, 'loadSampleHistory');
  const readAllRecords = () =>
    Promise.all(['profile', 'workout', 'result'].map(async (name) => new Set(await readRecords(page, name))));
  const expectedRecords = await readAllRecords();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, /^Export backup.*Photos are not included/).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^pizarron-\d{4}-\d\d-\d\d\.json$/);
  const backupPath = await download.path();

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Settings').click();
  await importFile(page, backupPath);
  await expect(page.getByText('Your profile 70 results 70 workouts')).toBeInViewport();
  await expectNoSeriousViolations(page);
  await importFile(page, backupPath);
  await expect(page.getByText('This backup has nothing new')).toBeInViewport();
  expect(await readAllRecords()).toEqual(expectedRecords);
  await getButton(page, 'Back').click();
  await expect(getHistoryEntries(page)).toHaveCount(3);
});

test('a bad file names its fault and changes nothing', async ({ page }) => {
  await openApp(page, '/settings');
  const importBytes = (buffer) =>
    importFile(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await importBytes(Buffer.from('name,time\nFran,8:30'));
  await expect(page.getByText(/not a Pizarrón backup/)).toBeInViewport();
  await importBytes(readFileSync(FIXTURE_PATH).subarray(0, -100));
  await expect(page.getByText(/damaged or incomplete/)).toBeInViewport();
  expect(await readRecords(page, 'result')).toEqual([]);
});

test('an import that fills the storage says so and can be repeated', async ({ page }) => {
  await openApp(page, '/settings');
  const restoreWrites = await failStorageWrites(page, ':workout:');
  await importFile(page, FIXTURE_PATH);
  await expect(page.getByText(/Storage is full/)).toBeInViewport();
  await restoreWrites();
  await importFile(page, FIXTURE_PATH);
  await expect(page.getByText('2 workouts')).toBeVisible();
  expect(await readRecords(page, 'result')).toHaveLength(6);
});
