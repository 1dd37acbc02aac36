import type { DailyTarget } from './daily-target';
import { getTotalNutrients } from './nutrients';
import { fitServings } from './portions';
import { MEAL_SLOTS, type MealSlot } from './schema';
import { addSides } from './sides';
import type { Meal, Menu, NutrientTarget } from './types';

/** Fractions of the daily target. `maxKcal` keeps the meals around training light. */
const SHARES: Record<MealSlot, { kcalShare: number; proteinShare: number; maxKcal?: number }> = {
  breakfast: { kcalShare: 0.23, proteinShare: 0.23 },
  preWorkout: { kcalShare: 0.09, proteinShare: 0.03, maxKcal: 300 },
  postWorkout: { kcalShare: 0.13, proteinShare: 0.16, maxKcal: 700 },
  lunch: { kcalShare: 0.35, proteinShare: 0.34 },
  dinner: { kcalShare: 0.2, proteinShare: 0.24 },
};
const PROTEIN_BIASES = { balanced: 0.35, proteinFirst: 0.9 };
const MAIN_MEAL_COUNT = 3;
/** Keeps lunch the largest meal when the smallest servings of the other meals exceed their shares. */
const MIN_LUNCH_SHARE = 0.285;

/** Returns the share of `slot`. The kcal that `maxKcal` removes are divided equally among the main meals. */
function getMealTarget(slot: MealSlot, dailyTarget: NutrientTarget): NutrientTarget {
  const excessKcal = Object.values(SHARES).reduce(
    (sum, { kcalShare, maxKcal = Infinity }) => sum + Math.max(0, kcalShare * dailyTarget.kcal - maxKcal),
    0,
  );
  const { kcalShare, proteinShare, maxKcal } = SHARES[slot];
  const kcal = kcalShare * dailyTarget.kcal;
  return {
    kcal: maxKcal === undefined ? kcal + excessKcal / MAIN_MEAL_COUNT : Math.min(kcal, maxKcal),
    proteinG: proteinShare * dailyTarget.proteinG,
  };
}

/**
 * The portions of lunch absorb the error of the other meals. Sides follow the slot's share alone, so no other
 * slot can change them.
 */
function fitMeals(menu: Menu, dailyTarget: NutrientTarget, proteinBias: number): Meal[] {
  function buildMeal(slot: MealSlot, adjustedTarget?: NutrientTarget): Meal {
    const target = getMealTarget(slot, dailyTarget);
    const mainDish = menu[slot];
    const servings = fitServings(
      addSides(mainDish, slot, target.kcal),
      adjustedTarget ?? target,
      proteinBias,
    );
    return { slot, mainDish, servings, nutrients: getTotalNutrients(servings) };
  }

  const otherMeals = MEAL_SLOTS.filter((slot) => slot !== 'lunch').map((slot) => buildMeal(slot));
  const { kcal, proteinG } = getTotalNutrients(otherMeals);
  const lunch = buildMeal('lunch', {
    kcal: Math.max(dailyTarget.kcal - kcal, MIN_LUNCH_SHARE * dailyTarget.kcal),
    proteinG: Math.max(dailyTarget.proteinG - proteinG, MIN_LUNCH_SHARE * dailyTarget.proteinG),
  });
  return [...otherMeals, lunch];
}

/** Returns the five meals of `menu`, with the sides and portions that meet `dailyTarget`. */
export function buildMeals(menu: Menu, dailyTarget: DailyTarget): Meal[] {
  const meals = fitMeals(menu, dailyTarget, PROTEIN_BIASES.balanced);
  return getTotalNutrients(meals).proteinG >= dailyTarget.minProteinG
    ? meals
    : fitMeals(menu, dailyTarget, PROTEIN_BIASES.proteinFirst);
}
