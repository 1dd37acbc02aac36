import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildPart, buildWorkout } from '@/__tests__/support/workouts';

import { getLines, openLineEditor, openStoredWorkout, submitEditor } from './support/review';
import {
  expect,
  expectNoSeriousViolations,
  failStorageWrites,
  getButton,
  openApp,
  readRecords,
  test,
} from './support/test';

async function pickMovement(page, name) {
  await page.getByRole('textbox', { name: /^Search/ }).fill(name);
  await page.getByTestId('movement-list').getByText(name, { exact: true }).click();
}

async function saveWorkout(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  return (await readRecords(page, 'workout'))[0];
}

test('a workout is typed in offline, without a reading', async ({ page, context }) => {
  await openApp(page);
  await getButton(page, /^Paste text/).waitFor();
  await context.setOffline(true);
  await getButton(page, /offline/).click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByTestId('workout-part').getByRole('button', { name: 'For Time' }).click();
  await page.getByRole('radio', { name: 'EMOM' }).click();
  await expectNoSeriousViolations(page);
  await submitEditor(page, { 'Total intervals': '12' });

  await getButton(page, 'Add movement').click();
  await pickMovement(page, 'Deadlift');
  await page.getByRole('radio', { name: 'Minute 1' }).click();
  await getButton(page, 'More options').click();
  await expectNoSeriousViolations(page);
  await submitEditor(page, { Reps: '5', 'Rx (kg)': '65,5' });
  await getButton(page, 'Add movement').click();
  await getButton(page, 'Custom name').click();
  await submitEditor(page, { 'Movement name': 'Zorbax', 'Time: seconds': '40' });
  await getButton(page, 'Add movement').click();
  await getButton(page, 'Rest').click();
  await submitEditor(page);

  const lines = [
    { movementId: 'deadlift', reps: 5, loadKg: 65.5, intervalIndex: 0 },
    { rawName: 'Zorbax', durationSec: 40, intervalIndex: 1 },
    { lineType: 'rest', intervalIndex: 2 },
  ];
  expect(await saveWorkout(page)).toMatchObject({
    title: 'EMOM: Deadlift, Zorbax',
    rounds: 12,
    workSec: 60,
    parts: [{ lines }],
  });
  expect((await readRecords(page, 'entitlement'))[0]?.freeReadingsUsed ?? 0).toBe(0);
});

test('an untouched manual workout closes without a question or a trace on Home', async ({ page }) => {
  await openApp(page, '/workout/new');
  await getButton(page, 'Add movement').waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Paste text/)).toBeVisible();
  await expect(page.getByText('Unsaved workout')).toHaveCount(0);
});

test('a derived title follows edits and a typed title stays', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout({ title: 'For Time: Thruster, Pull-up' }));
  await openLineEditor(page, 'Pull-up');
  await getButton(page, /Change movement/).click();
  await pickMovement(page, 'Burpee');
  await submitEditor(page);
  await getButton(page, 'For Time: Thruster, Burpee').click();
  await submitEditor(page, { Title: 'x'.repeat(121) });
  await expect(page.getByText('Use 120 characters or fewer.')).toBeInViewport();
  await submitEditor(page, { Title: 'Martes' });
  await openLineEditor(page, 'Burpee');
  await getButton(page, 'Remove line').click();
  await getButton(page, 'Remove').click();
  expect(await saveWorkout(page)).toMatchObject({
    title: 'Martes',
    parts: [{ lines: [{ movementId: 'thruster' }] }],
  });
});

test('an edit changes one field and keeps all the others', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout(CLASS_DRAFT));
  await openLineEditor(page, 'Back squat');
  await submitEditor(page, { 'Set 3 (%)': '92,5' });
  await openLineEditor(page, '15 Thruster');
  await submitEditor(page, { 'Your load (kg)': '35' });
  await expect(getLines(page).filter({ hasText: 'Thruster' })).toContainText(/Rx 95\/65 lb.*Your load 35 kg/);
  await getButton(page, /^Metcon/).click();
  await page.getByRole('radio', { name: 'Tabata' }).click();
  await expect(page.getByLabel('Work: seconds')).toHaveValue('20');
  await page.getByRole('radio', { name: 'For Time' }).click();
  await submitEditor(page, { 'Time cap: minutes': '25' });

  const expectedDraft = structuredClone(CLASS_DRAFT);
  expectedDraft.parts[0].lines[0].setPrescriptions[2].loadPercent = 92.5;
  expectedDraft.parts[2].lines[3].scaledLoadKg = 35;
  expectedDraft.parts[2].settings.timeCapSec = 1500;
  expect(await saveWorkout(page)).toMatchObject(expectedDraft);
});

test('parts and lines are added, moved, reordered and removed', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout(CLASS_DRAFT));
  await getButton(page, 'Add part').click();
  await submitEditor(page, { 'Part name': 'Finisher' });
  await openLineEditor(page, '15 Thruster');
  await page.getByRole('radio', { name: '4. Finisher' }).click();
  await submitEditor(page);
  await getButton(page, /^Metcon/).click();
  await getButton(page, 'Remove part').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move up: Burpee').click();
  await getButton(page, 'Move down: 1. Fuerza').click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('workout-part')).toHaveText([
    /Minute 1.*Burpee.*Minute 2.*Row/,
    /Fuerza/,
    /Finisher.*15 Thruster/,
  ]);
});

test('an AMRAP without minutes says so before Start', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout({ parts: [buildPart({ format: 'amrap', settings: {} })] }));
  await expect(getButton(page, 'Start session')).toBeDisabled();
  await getButton(page, /has no minutes/).click();
  await submitEditor(page, { 'Duration: minutes': '12' });
  await expect(getButton(page, 'AMRAP 12:00')).toBeVisible();
  await expect(getButton(page, 'Start session')).toBeEnabled();
});

test('unknown movements and unparsed lines are each fixed with one tap', async ({ page }) => {
  const parts = [buildPart({ lines: [{ rawName: 'trhuster', reps: 9 }] })];
  const unparsedLines = ['15 cal remo', 'cada 2 min cambian de pareja', 'Nos vemos a las 7', '5 zorbax'];
  await openStoredWorkout(page, buildWorkout({ parts, unparsedLines }));
  await expect(getLines(page)).toContainText('Not in the dictionary');
  await expectNoSeriousViolations(page);
  await getButton(page, 'Use Thruster').click();
  await getButton(page, 'Add 15 cal Row').click();
  await getButton(page, 'Keep as a note').first().click();
  await getButton(page, 'Dismiss: Nos vemos a las 7').click();
  await getButton(page, '5 zorbax').click();
  await submitEditor(page, { 'Movement name': 'Zorbax', Reps: '5' });
  await expect(getLines(page)).toContainText(['9 Thruster', '15 cal Row', '5 Zorbax']);
  expect(await saveWorkout(page)).toMatchObject({ unparsedLines: [], parts: [{ note: unparsedLines[1] }] });
});

test('typed values survive an error, the picker, a failed write and a cancelled exit', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout());
  await openLineEditor(page, 'Thruster');
  await submitEditor(page, { 'Rx (kg)': '900', Note: 'Unbroken' });
  await expect(page.getByText('Enter a number above 0, up to 600 kg.')).toBeInViewport();
  await getButton(page, /Change movement/).click();
  await getButton(page, 'Back').click();
  const restoreWrites = await failStorageWrites(page);
  await submitEditor(page, { 'Rx (kg)': '90' });
  await expect(page.getByText(/storage is full/)).toBeInViewport();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await restoreWrites();
  await submitEditor(page);
  await expect(getLines(page).first()).toContainText(/Rx 90\/30 kg.*Unbroken/);
});

test('a double tap on Done adds one part', async ({ page }) => {
  await openStoredWorkout(page, buildWorkout());
  await getButton(page, 'Add part').click();
  await getButton(page, 'Done').evaluate((button) => [button.click(), button.click()]);
  expect((await saveWorkout(page)).parts).toHaveLength(2);
});

test('a reloaded editor returns to Review, and an edit that is undone leaves nothing to save', async ({
  page,
}) => {
  await openStoredWorkout(page, buildWorkout());
  await openLineEditor(page, 'Thruster');
  await page.waitForURL('**/line?*');
  await page.reload();
  await submitEditor(page, { Reps: '7' });
  await openLineEditor(page, '7 Thruster');
  await submitEditor(page, { Reps: '' });
  await expect(getButton(page, 'Saved')).toBeVisible();
});
