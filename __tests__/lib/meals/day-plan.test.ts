import * as fc from 'fast-check';

import { MAIN_DISHES } from '@/content/dishes';
import { INGREDIENTS } from '@/content/ingredients';
import { getDailyTarget } from '@/lib/meals/daily-target';
import { planDay, swapDish } from '@/lib/meals/day-plan';
import { listAlternativeDishes } from '@/lib/meals/menu';
import { getServingNutrients } from '@/lib/meals/nutrients';
import { MEAL_SLOTS, mealDaySchema } from '@/lib/meals/schema';
import { GOALS } from '@/lib/profile/schema';

const INPUT = { date: '2027-01-07', goal: 'conditioning', bodyWeightKg: 70, trainingTime: '18:00' };

const formatEpochDay = (epochDay) => new Date(epochDay * 86_400_000).toISOString().slice(0, 10);
const getMeal = (plan, slot) => plan.meals.find((meal) => meal.slot === slot);
const listMainIds = (input) =>
  planDay(input)
    .meals.map(({ mainDish }) => mainDish.id)
    .sort();
const listDishIds = (meal) => meal.servings.map(({ dish }) => dish.id);

function applySwap(input, { slot, index }) {
  const alternatives = listAlternativeDishes(input, slot);
  return { ...input, storedDay: swapDish(input, slot, alternatives[index % alternatives.length]) };
}

const createWeightArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const profileArbitrary = fc.record({
  goal: fc.constantFrom(...GOALS),
  bodyWeightKg: fc.oneof(
    createWeightArbitrary(30, 250),
    createWeightArbitrary(45, 140),
    createWeightArbitrary(45, 55),
  ),
  trainingTime: fc.constantFrom('05:00', '12:30', '18:00', '21:00', '23:55'),
});
const epochDayArbitrary = fc.integer({ min: 20_000, max: 24_000 });
const swapArbitrary = fc.record({ slot: fc.constantFrom(...MEAL_SLOTS), index: fc.nat(15) });
const swapsArbitrary = fc.array(swapArbitrary, { maxLength: 6 });
const inputArbitrary = fc
  .tuple(profileArbitrary, epochDayArbitrary, swapsArbitrary)
  .map(([profile, epochDay, swaps]) =>
    swaps.reduce(applySwap, { ...profile, date: formatEpochDay(epochDay) }),
  );

test.each([
  ['conditioning', undefined, 2100, undefined],
  ['strength', 80, 2640, undefined],
  ['competition', 100, 3300, undefined],
  ['weightLoss', 52, 1352, undefined],
  ['weightLoss', 45, 1200, 'minimumApplied'],
  ['strength', 250, 8250, 'highTarget'],
])('the target for %s at %s kg is %i kcal', (goal, bodyWeightKg, kcal, caveat) => {
  expect(getDailyTarget({ goal, bodyWeightKg })).toMatchObject({ kcal, caveat });
});

test('nutrients are computed from the USDA values per 100 g', () => {
  const portions = [
    { ingredientId: 'egg', grams: 100 },
    { ingredientId: 'cornTortilla', grams: 90 },
  ];
  expect(getServingNutrients(portions)).toEqual({ kcal: 339, proteinG: 18, carbohydrateG: 41, fatG: 12 });
});

test('a day meets its kcal and protein targets, with lunch as the main meal and a light pre-workout meal', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const plan = planDay(input);
      const { bodyWeightKg } = input;
      const tolerance = bodyWeightKg >= 45 && bodyWeightKg <= 140 ? 0.05 : 0.1;
      expect(Math.abs(plan.totals.kcal - plan.target.kcal)).toBeLessThanOrEqual(tolerance * plan.target.kcal);
      // Several swaps to the dishes lowest in protein can leave a weight-loss day slightly short.
      expect(plan.totals.proteinG).toBeGreaterThanOrEqual((input.storedDay ? 1.3 : 1.4) * bodyWeightKg);
      const lunchKcal = getMeal(plan, 'lunch').nutrients.kcal;
      expect(plan.meals.filter(({ nutrients }) => nutrients.kcal < lunchKcal).length).toBe(4);
      expect(getMeal(plan, 'preWorkout').nutrients.kcal).toBeLessThanOrEqual(
        Math.min(320, 0.11 * plan.target.kcal),
      );
      expect(getMeal(plan, 'preWorkout').nutrients.fatG).toBeLessThanOrEqual(4);
    }),
    { numRuns: 1000 },
  );
});

test('a day that falls short of 1.4 g per kg is fitted again with protein first', () => {
  const dishIds = {
    breakfast: 'huevos-ahogados',
    preWorkout: 'platano-macho-al-horno',
    postWorkout: 'burrito-de-frijol-con-claras',
    lunch: 'picadillo-de-res',
    dinner: 'calabacitas-con-elote-y-queso',
  };
  const meals = Object.entries(dishIds).map(([slot, id]) => ({ slot, dishes: [{ id }] }));
  const input = { ...INPUT, goal: 'weightLoss', bodyWeightKg: 116, storedDay: { ...INPUT, meals } };
  expect(listMainIds(input)).toEqual(Object.values(dishIds).sort());
  expect(planDay(input).totals.proteinG).toBeGreaterThanOrEqual(1.4 * 116);
});

test('every portion is a whole number of steps within the range of its dish', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) =>
      planDay(input)
        .meals.flatMap(({ servings }) => servings)
        .every(({ dish, portions }) =>
          portions.every(({ ingredientId, grams }) => {
            const [, minGrams, maxGrams = minGrams] = dish.ingredients.find(([id]) => id === ingredientId);
            const isInRange = grams > 0 && grams >= minGrams && grams <= maxGrams;
            return isInRange && grams % INGREDIENTS[ingredientId].measure.stepGrams === 0;
          }),
        ),
    ),
  );
});

test('twice the weight adds sides to lunch and less than doubles its main dish', () => {
  MAIN_DISHES.lunch.forEach((_, index) => {
    const [smallLunch, largeLunch] = [70, 140].map((bodyWeightKg) =>
      getMeal(planDay({ ...INPUT, date: formatEpochDay(20_000 + index), bodyWeightKg }), 'lunch'),
    );
    expect(largeLunch.servings.length).toBeGreaterThan(smallLunch.servings.length);
    expect(largeLunch.servings[0].nutrients.kcal).toBeLessThan(2 * smallLunch.servings[0].nutrients.kcal);
  });
});

test('a swap has at least 12 alternatives and changes the dishes of its own slot only', () => {
  fc.assert(
    fc.property(inputArbitrary, swapArbitrary, (input, swap) => {
      expect(listAlternativeDishes(input, swap.slot).length).toBeGreaterThanOrEqual(12);
      const swappedPlan = planDay(applySwap(input, swap));
      const changedSlots = planDay(input)
        .meals.filter(
          (meal) => listDishIds(meal).join() !== listDishIds(getMeal(swappedPlan, meal.slot)).join(),
        )
        .map(({ slot }) => slot);
      expect(changedSlots).toEqual([swap.slot]);
    }),
  );
});

test('main dishes survive a change of weight, goal and training time', () => {
  fc.assert(
    fc.property(inputArbitrary, profileArbitrary, (input, profile) => {
      expect(listMainIds({ ...input, ...profile })).toEqual(listMainIds(input));
    }),
  );
});

test('no main dish repeats within a day or on consecutive days, whatever is swapped', () => {
  fc.assert(
    fc.property(
      epochDayArbitrary,
      fc.array(swapsArbitrary, { minLength: 6, maxLength: 6 }),
      (epochDay, swapsByDay) => {
        let previousIds = [];
        let previousStoredDay;
        swapsByDay.forEach((swaps, dayIndex) => {
          const initialInput = { ...INPUT, date: formatEpochDay(epochDay + dayIndex), previousStoredDay };
          const finalInput = swaps.reduce(applySwap, initialInput);
          const finalIds = listMainIds(finalInput);
          for (const ids of [listMainIds(initialInput), finalIds])
            expect(new Set([...previousIds, ...ids]).size).toBe(previousIds.length + MEAL_SLOTS.length);
          previousIds = finalIds;
          previousStoredDay = finalInput.storedDay;
        });
      },
    ),
    { numRuns: 50 },
  );
});

test("swapping in tomorrow's dish gives tomorrow a substitute, which the day after neither serves nor offers", () => {
  const getLunch = (input) => getMeal(planDay(input), 'lunch').mainDish;
  const [secondInput, thirdInput] = ['2027-01-08', '2027-01-09'].map((date) => ({ ...INPUT, date }));
  const previousStoredDay = swapDish(INPUT, 'lunch', getLunch(secondInput));
  const substitute = getLunch({ ...secondInput, previousStoredDay });
  expect(substitute).not.toBe(getLunch(secondInput));
  expect([getLunch(thirdInput), ...listAlternativeDishes(thirdInput, 'lunch')]).not.toContain(substitute);
});

test('the stored record is valid and has the figures of the plan', () => {
  const input = applySwap(INPUT, { slot: 'dinner', index: 0 });
  const dishes = mealDaySchema.parse(input.storedDay).meals.flatMap((meal) => meal.dishes);
  expect(dishes.reduce((sum, { kcal }) => sum + kcal, 0)).toBe(planDay(input).totals.kcal);
});

test('a stored dish that no longer exists, or a missing slot, falls back to the cycle', () => {
  const meals = [
    { slot: 'lunch', dishes: [{ id: 'removed' }] },
    { slot: 'dinner', dishes: [] },
  ];
  expect(planDay({ ...INPUT, storedDay: { ...INPUT, meals } })).toEqual(planDay(INPUT));
});
