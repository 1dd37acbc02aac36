import { planDay } from '../lib/meals/day-plan';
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

const INPUT = { date: '2027-01-07', goal: 'conditioning', trainingTime: '18:00' };

const listDishNames = (changes) =>
  planDay({ ...INPUT, ...changes }).meals.map(({ mainDish }) => mainDish.name);
const [, TOMORROW_LUNCH] = listDishNames({ date: '2027-01-08' });

async function selectAlternative(page, dishName) {
  await page.getByRole('dialog').getByRole('button', { name: dishName }).click();
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-07T13:00:00-06:00') }));

test('Home shows the next meal and opens the plan offline, without writing it', async ({ page, context }) => {
  await openApp(page);
  const summary = page.getByTestId('meal-summary');
  const { kcal, proteinG } = planDay(INPUT).totals;
  await expect(summary).toContainText(
    `14:00 · Lunch${listDishNames()[1]}Today: ${kcal} kcal · ${proteinG} g protein`,
  );
  await page.clock.fastForward('02:00:00');
  await expect(summary).toContainText('16:30 · Pre-workout');
  await page.clock.fastForward('07:00:00');
  await expect(summary).toContainText('No more meals today');

  await context.setOffline(true);
  await summary.click();
  await expect(page.getByTestId('main-dish')).toHaveText(listDishNames());
  await expect(page.getByTestId('day-totals')).toContainText(`${kcal}of 2100 kcal`);
  await page.getByTestId('meal-lunch').getByTestId('main-dish').click();
  await expect(page.getByTestId('portion').first()).toHaveText(/cup of diced pork loin\d+ g cooked$/);
  await expect(getVisibleText(page, /USDA/)).toBeVisible();
  await expect(getVisibleText(page, /does not replace your coach/)).toBeVisible();
  await expectNoSeriousViolations(page);
  expect(await readRecords(page, 'mealDay')).toEqual([]);
});

test('the training time reorders the day and is remembered', async ({ page }) => {
  await openApp(page, '/meals', { profile: { language: 'es' } });
  await page.getByRole('button', { name: 'Hora de entrenar' }).click();
  await page.getByRole('dialog').getByText('21', { exact: true }).click();
  await getButton(page, 'Entreno a las 21:00').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('timeline-heading')).toHaveText([
    '08:00 · Desayuno',
    '14:00 · Comida',
    '18:30 · Cena',
    '20:00 · Antes de entrenar',
    '21:00 · Entrenamiento',
    '22:00 · Después de entrenar',
  ]);
});

test('a swap is saved, keeps the other slots and is not repeated the next day', async ({ page }) => {
  await openApp(page, '/meals');
  await getButton(page, 'Swap dish: Lunch').click();
  await selectAlternative(page, TOMORROW_LUNCH);
  const expectedNames = listDishNames().with(1, TOMORROW_LUNCH);
  await expect(page.getByTestId('main-dish')).toHaveText(expectedNames);
  await page.reload();
  await expect(page.getByTestId('main-dish')).toHaveText(expectedNames);

  await page.clock.fastForward('12:00:00');
  await expect(getVisibleText(page, 'Friday, January 8')).toBeVisible();
  await expect(page.getByTestId('meal-lunch').getByTestId('main-dish')).not.toHaveText(TOMORROW_LUNCH);
  expect(await readRecords(page, 'mealDay')).toMatchObject([{ date: '2027-01-07', trainingTime: '18:00' }]);
});

test('a swap that cannot be saved names the cause, changes nothing and can be retried', async ({ page }) => {
  await openApp(page, '/meals');
  await getButton(page, 'Swap dish: Lunch').click();
  const restoreWrites = await failStorageWrites(page, 'mealDay');
  await selectAlternative(page, TOMORROW_LUNCH);
  await expect(getVisibleText(page, /storage is full/)).toBeVisible();
  await expect(page.getByTestId('main-dish')).toHaveText(listDishNames());
  await restoreWrites();
  await selectAlternative(page, TOMORROW_LUNCH);
  await expect(page.getByTestId('meal-lunch')).toContainText(TOMORROW_LUNCH);
});

test('the plan names its assumed weight and follows a new one', async ({ page }) => {
  await openApp(page, '/meals');
  await expect(getVisibleText(page, /Portions assume 70 kg/)).toBeVisible();
  await getButton(page, 'Add my weight').click();
  await page.getByRole('textbox', { name: /weight/i }).fill('44');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('day-totals')).toContainText('of 1320 kcal');
  await expect(page.getByText(/Portions assume/)).toHaveCount(0);
  await expect(page.getByTestId('main-dish')).toHaveText(listDishNames());
});

test('the plan names the minimum target when it applies', async ({ page }) => {
  await openApp(page, '/meals', { profile: { bodyWeightKg: 44, goal: 'weightLoss' } });
  await expect(getVisibleText(page, /the minimum of 1200 kcal/)).toBeVisible();
});
