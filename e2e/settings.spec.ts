import { buildWorkout } from '../__tests__/support/workouts';
import { openStoredWorkout } from './support/review';
import { startFirstPart } from './support/session';
import {
  expect,
  expectNoSeriousViolations,
  getButton,
  openApp,
  readRecords,
  runDevCommand,
  test,
} from './support/test';

test('profile, training time and language are saved', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, /^Edit profile/).click();
  await page.getByRole('radio', { name: 'lb' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Training time/).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '06' }).click();
  await page.getByRole('radiogroup', { name: 'Minutes' }).getByRole('radio', { name: '30' }).click();
  await getButton(page, 'I train at 06:30').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expectNoSeriousViolations(page);
  expect(await readRecords(page, 'profile')).toMatchObject([
    { loadUnit: 'lb', trainingTime: '06:30', language: 'es' },
  ]);
});

test('the sound test speaks with the Spanish voice at the saved volume', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.spokenUtterances = [];
    globalThis.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [{ voiceURI: 'mexican-voice', name: 'Voice', lang: 'es-MX' }];
    speechSynthesis.speak = ({ text, volume }) => globalThis.spokenUtterances.push({ text, volume });
  });
  await openApp(page, '/settings');
  await getButton(page, 'Decrease: Volume').click();
  await expect(page.getByText('90%')).toBeVisible();
  await getButton(page, 'Test sound').click();
  await expect
    .poll(() => page.evaluate(() => globalThis.spokenUtterances))
    .toEqual([{ text: '3, 2, 1, ya', volume: 0.9 }]);
});

test('only the reminder toggle requests permission, and Delete all data wipes everything', async ({
  page,
}) => {
  await openStoredWorkout(page, buildWorkout());
  await startFirstPart(page);
  await getButton(page, 'Start now').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Settings').click();
  await runDevCommand(page, 'loadSampleHistory');
  await page.evaluate(async () =>
    (await caches.open('pizarron-images')).put('/images/a.jpg', new Response('')),
  );
  expect(await runDevCommand(page, 'getPermissionRequestCount')).toBe(0);
  await page.getByRole('switch', { name: 'Remind me to log' }).click();
  await expect.poll(() => runDevCommand(page, 'getScheduledReminders')).not.toEqual([]);
  expect(await runDevCommand(page, 'getPermissionRequestCount')).toBe(1);

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Cancel').click();
  expect(await readRecords(page, 'pendingResult')).toHaveLength(1);
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page).toHaveURL(/onboarding/);
  expect(await page.evaluate(async () => [Object.keys(localStorage), await caches.keys()])).toEqual([[], []]);
  expect(await runDevCommand(page, 'getScheduledReminders')).toEqual([]);
  await getButton(page, 'Skip').click();
  await expect(page.getByText('No workouts yet — scan your board.')).toBeVisible();
});

test('a deletion that fails part-way says so and can be repeated', async ({ page }) => {
  await openApp(page, '/settings');
  await runDevCommand(page, 'loadSampleHistory');
  await page.evaluate(() => {
    const { removeItem } = Storage.prototype;
    let callCount = 0;
    Storage.prototype.removeItem = function (key) {
      if (++callCount === 40) throw new Error('simulated removal failure');
      removeItem.call(this, key);
    };
  });
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toHaveText(/couldn't delete everything/);
  expect(await readRecords(page, 'profile')).toHaveLength(1);
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page).toHaveURL(/onboarding/);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
