import { createHash } from 'node:crypto';

import frozenLink from '@/__tests__/fixtures/share-link-v1.json';
import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildWorkout } from '@/__tests__/support/workouts';
import { workoutDraftSchema } from '@/lib/workout/schema';

import { getLines, openStoredWorkout } from './support/review';
import {
  expect,
  failStorageWrites,
  getButton,
  getVisibleText,
  openApp,
  readRecords,
  test,
} from './support/test';

const FROZEN_PATH = `/w${new URL(frozenLink.link).hash}`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copySharedMessage(page) {
  await page.evaluate(() => (navigator.share = undefined));
  await getButton(page, 'Share').click();
  await expect(page.getByText(/copied/)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance check 10: a link opens on a second device as a shared workout with identical lines', async ({
  page,
  browser,
}) => {
  await openStoredWorkout(page, { ...buildWorkout(CLASS_DRAFT), rawText: 'private' });
  const message = await copySharedMessage(page);
  expect(message).toContain('15 Thrusters @ 95/65 lb');
  const link = message.split('\n').at(-1);

  const recipientPage = await browser.newPage();
  await openApp(recipientPage, link, { profile: { level: 'beginner', loadCategory: 'women' } });
  await expect(recipientPage.getByText('Shared', { exact: true })).toBeVisible();
  await expect(getLines(recipientPage).filter({ hasText: 'Thruster' })).toContainText(
    /95\/65 lb.*Scaled 15 kg/,
  );
  await recipientPage.goto(link);
  await expect(getButton(recipientPage, 'Saved')).toBeVisible();
  const workouts = await readRecords(recipientPage, 'workout');
  expect(workouts).toMatchObject([{ source: 'shared' }]);
  expect(workoutDraftSchema.parse(workouts[0])).toEqual(CLASS_DRAFT);
  expect(workouts[0].rawText).toBeUndefined();
  await recipientPage.close();
});

test('the share sheet receives the text and the link, and dismissing it copies nothing', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout());
  await page.evaluate(() => {
    navigator.clipboard.writeText = async () => void (globalThis.isCopied = true);
    navigator.share = async ({ text }) => {
      globalThis.sharedText = text;
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate('globalThis.sharedText'))
    .toMatch(/^Fran\n[^]+\nhttp:\S+\/w#1[\w-]+$/);
  expect(await page.evaluate('globalThis.isCopied')).toBeUndefined();
});

test('a workout that does not fit in a link is shared as text', async ({ page }) => {
  const coachWarmup = createHash('shake256', { outputLength: 1500 }).digest('hex');
  await openStoredWorkout(page, buildWorkout({ coachWarmup }));
  const message = await copySharedMessage(page);
  expect(message).toContain(coachWarmup);
  expect(message).not.toContain('/w#');
});

test('a link opened before onboarding is imported, and onboarding follows', async ({ page }) => {
  await page.goto(FROZEN_PATH.replace('#', '?payload='));
  await expect(page.getByTestId('workout-title')).toHaveText(frozenLink.draft.title);
  await getButton(page, 'Back').click();
  await getButton(page, 'Skip').click();
  await expect(getButton(page, /^Paste text/)).toBeVisible();
  expect(await readRecords(page, 'workout')).toMatchObject([frozenLink.draft]);
});

test('a link leaves a session in progress unchanged', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout());
  await getButton(page, 'Start session').click();
  await expect(page).toHaveURL('/session');
  const sessions = await readRecords(page, 'session');
  expect(sessions).toHaveLength(1);
  await page.goto(FROZEN_PATH);
  await expect(page.getByTestId('workout-title')).toHaveText(frozenLink.draft.title);
  expect(await readRecords(page, 'session')).toEqual(sessions);
});

for (const [description, path] of Object.entries({
  truncated: FROZEN_PATH.slice(0, -1),
  altered: FROZEN_PATH.replace('A', 'B'),
  oversized: FROZEN_PATH.padEnd(5000, 'A'),
  empty: '/w',
  markup: '/w#<img src=x>%',
})) {
  test(`a link that is ${description} is reported as damaged`, async ({ page }) => {
    await openApp(page, path);
    await expect(page.getByText('This link is damaged.')).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(getButton(page, /^Paste text/)).toBeVisible();
    expect(await readRecords(page, 'workout')).toEqual([]);
  });
}

test('a link that arrives in the running app reports a failed write and can be retried', async ({ page }) => {
  await openApp(page, '/w#damaged');
  await expect(page.getByText('This link is damaged.')).toBeVisible();
  const restoreWrites = await failStorageWrites(page);
  await page.goto(FROZEN_PATH);
  await expect(getVisibleText(page, /storage is full/)).toBeVisible();
  await restoreWrites();
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('workout-title')).toHaveText(frozenLink.draft.title);
});
