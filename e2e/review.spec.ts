import { randomUUID } from 'node:crypto';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildLine, buildPart, buildWorkout } from '@/__tests__/support/workouts';

import { pasteWorkout } from './support/reading';
import { getLines, openLineEditor, openStoredWorkout, submitEditor } from './support/review';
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

const COACH_TEXT = '5 rounds for time\n10 deadlifts 60 kg\n10 burpees';
const IMAGE_PATH = 'images/board.jpg';

async function openReading(page, options) {
  await openApp(page, '/', options);
  await pasteWorkout(page, COACH_TEXT);
}

function storeImage(page) {
  return page.evaluate(async (imagePath) => {
    const canvas = new OffscreenCanvas(40, 30);
    canvas.getContext('2d').fillRect(0, 0, 10, 10);
    const response = new Response(await canvas.convertToBlob({ type: 'image/jpeg' }));
    await (await caches.open('pizarron-images')).put(`/${imagePath}`, response);
  }, IMAGE_PATH);
}

function hasImage(page) {
  return page.evaluate(async (imagePath) => Boolean(await caches.match(`/${imagePath}`)), IMAGE_PATH);
}

test('acceptance check 11: a beginner sees 60 kg scaled to 30 kg', async ({ page }) => {
  await openReading(page, { profile: { level: 'beginner' } });
  await expect(getLines(page).first()).toContainText(/Rx 60 kg.*Scaled 30 kg/);
});

test('a class shows its slots, inner rounds, buy-in, cash-out, rests and notes', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout(CLASS_DRAFT));
  await expect(page.getByTestId('workout-part')).toContainText([
    /Fuerza.*Strength.*5-3-1.*Rx 70%, 80%, 90%.*Tempo 30X1/,
    /EMOM.*9:00.*Minute 1.*15\/12 cal Row.*Minute 2.*Max Burpee.*Minute 3.*Rest/,
    /En parejas.*Buy-in.*3 rounds of.*Then.*Rx 95\/65 lb \(43\/29.5 kg\).*1:30 Rest.*Cash-out/,
  ]);
  await expectNoSeriousViolations(page);
});

test('a thumbnail opens the movement and returns to the unsaved edit', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout());
  await openLineEditor(page, 'Thruster');
  await submitEditor(page, { Reps: '7' });
  await getButton(page, 'How to do it: Thruster').click();
  await expect(page).toHaveURL('/movement/thruster');
  await getButton(page, 'Back').click();
  await expect(getLines(page).first()).toContainText('7 Thruster');
});

test('an unsaved reading and its edits survive a reload and a restart', async ({ page }) => {
  await openReading(page);
  await openLineEditor(page, '10 Burpee');
  await submitEditor(page, { Reps: '12' });
  await expect(getLines(page).last()).toContainText('12 Burpee');
  await page.reload();
  await expect(getLines(page).last()).toContainText('12 Burpee');
  await page.goto('/');
  await getButton(page, /^Unsaved workout/).click();
  await getButton(page, 'Show original').click();
  await expect(page.getByText('10 deadlifts 60 kg')).toBeInViewport();
  expect(await readRecords(page, 'workout')).toEqual([]);
});

test('leaving an unsaved reading asks first', async ({ page }) => {
  await openReading(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getLines(page)).toHaveCount(2);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/');
  expect(await readRecords(page, 'workingCopy')).toEqual([]);
});

test('a failed save names its cause, and a double tap then saves once', async ({ page }) => {
  await openReading(page);
  const restoreWrites = await failStorageWrites(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await restoreWrites();
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, 'Saved')).toBeDisabled();
  expect(await readRecords(page, 'workout')).toMatchObject([{ rawText: COACH_TEXT }]);
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('Start session saves the reading and leaves without a question', async ({ page }) => {
  await openReading(page);
  await getButton(page, 'Start session').dblclick();
  await expect(page).toHaveURL('/session');
  expect(await readRecords(page, 'workout')).toHaveLength(1);
  expect(await readRecords(page, 'workingCopy')).toEqual([]);
});

test('the original photo is one tap away, and discarding the reading deletes it', async ({ page }) => {
  const workout = { ...buildWorkout({ source: 'photo' }), imagePath: IMAGE_PATH };
  await openApp(page, `/workout/${workout.id}`, {
    records: { [`workingCopy:${workout.id}`]: { workout, isDirty: true } },
  });
  await storeImage(page);
  await getButton(page, 'Show original').click();
  const photo = getButton(page, 'Photo of the board');
  await expect(photo).toBeInViewport({ ratio: 1 });
  await photo.click();
  await expect(photo).toHaveCSS('width', '820px');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/');
  expect(await hasImage(page)).toBe(false);
});

test('discarding edits keeps the stored workout and its photo, and deleting removes both', async ({
  page,
}) => {
  const workout = { ...buildWorkout({ source: 'photo' }), imagePath: IMAGE_PATH };
  await openStoredWorkout(page, workout);
  await storeImage(page);
  await openLineEditor(page, 'Thruster');
  await submitEditor(page, { Reps: '7' });
  await expect(getButton(page, 'Save')).toBeEnabled();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/');
  expect(await readRecords(page, 'workout')).toEqual([workout]);
  expect(await hasImage(page)).toBe(true);

  await page.goto(`/workout/${workout.id}`);
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Delete').click();
  await expect(page).toHaveURL('/');
  expect(await readRecords(page, 'workout')).toEqual([]);
  expect(await hasImage(page)).toBe(false);
});

test('a photo that is not on the phone is reported', async ({ page }) => {
  await openStoredWorkout(page, { ...buildWorkout(), imagePath: IMAGE_PATH });
  await getButton(page, 'Show original').click();
  await expect(page.getByText('The photo is no longer on this phone.')).toBeVisible();
});

test('editing a workout changes no earlier result', async ({ page }) => {
  const workout = buildWorkout();
  const result = {
    id: randomUUID(),
    workoutId: workout.id,
    workoutTitle: workout.title,
    partSnapshot: buildPart(),
    date: workout.createdAt,
    localDate: '2027-01-05',
    timeSec: 300,
    rx: true,
    notes: '',
  };
  await openStoredWorkout(page, workout, { records: { [`result:${result.id}`]: result } });
  await openLineEditor(page, 'Thruster');
  await submitEditor(page, { 'Rx (kg)': '50' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  expect(await readRecords(page, 'workout')).toMatchObject([{ parts: [{ lines: [{ loadKg: 50 }, {}] }] }]);
  expect(await readRecords(page, 'result')).toEqual([result]);
});

test('a result is logged without the timer for the chosen part', async ({ page }) => {
  const workout = buildWorkout(CLASS_DRAFT);
  await openStoredWorkout(page, workout);
  await getButton(page, 'Log a result without the timer').click();
  await getButton(page, /^3. Metcon/).click();
  await expect(page).toHaveURL(`/result/new?workoutId=${workout.id}&partIndex=2`);
});

test('markup stays text, and very long text stays within the screen', async ({ page }) => {
  const markup = '<b>{{count}}</b> $t(save) &amp;';
  const lines = [
    { rawName: markup },
    { rawName: 'W'.repeat(200) },
    buildLine('run', { note: 'W'.repeat(1000) }),
  ];
  const parts = [buildPart({ label: 'W'.repeat(120), lines, settings: { repScheme: Array(200).fill(10) } })];
  await openStoredWorkout(page, buildWorkout({ title: markup, parts, unparsedLines: ['W'.repeat(4000)] }));
  await expect(page.getByText(markup, { exact: true })).toHaveCount(2);
  const rightEdges = await page
    .getByText(/WWW|10-10/)
    .evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().right));
  expect(rightEdges).toHaveLength(5);
  expect(Math.max(...rightEdges)).toBeLessThan(page.viewportSize().width);
  await expect(getButton(page, 'Start session')).toBeInViewport();
});

test('a missing workout or line is reported', async ({ page }) => {
  const workout = buildWorkout();
  await openStoredWorkout(page, workout);
  for (const path of ['missing', 'missing/details', `${workout.id}/line?partIndex=0&lineIndex=9`]) {
    await page.goto(`/workout/${path}`);
    await expect(getVisibleText(page, 'Not found')).toBeVisible();
  }
});
