import { SLOT_SIDES } from '@/content/dishes';

import { getServingNutrients } from './nutrients';
import type { MealSlot } from './schema';
import type { Dish, MainDish } from './types';

/** A meal gets its first side when the main dish would exceed this fraction of its range. */
const FIRST_SIDE_THRESHOLDS: Record<MealSlot, number> = {
  breakfast: 0.25,
  preWorkout: 0.7,
  postWorkout: 0.7,
  lunch: 0.15,
  dinner: 0.35,
};
/** Each side raises the threshold, so that servings and the number of dishes grow together. */
const THRESHOLD_INCREMENT = 0.15;
/** The smallest servings must stay below this fraction of the target, so that portions can still correct it. */
const MAX_MINIMUM_KCAL_FRACTION = 0.85;

function estimateKcal(dishes: readonly Dish[], rangeFraction: number): number {
  const portions = dishes
    .flatMap(({ ingredients }) => ingredients)
    .map(([ingredientId, minGrams, maxGrams = minGrams]) => ({
      ingredientId,
      grams: minGrams + rangeFraction * (maxGrams - minGrams),
    }));
  return getServingNutrients(portions).kcal;
}

/** True when the defining ingredient of `side` is in `dishes` already: enfrijoladas get no side of beans. */
function isRedundantSide({ ingredients: [[definingId]] }: Dish, dishes: readonly Dish[]): boolean {
  return dishes.some(({ ingredients }) => ingredients.some(([ingredientId]) => ingredientId === definingId));
}

/** Returns `mainDish` followed by as many sides as `targetKcal` needs. */
export function addSides(mainDish: MainDish, slot: MealSlot, targetKcal: number): Dish[] {
  const dishes: Dish[] = [mainDish];
  for (const side of [...(mainDish.sides ?? []), ...SLOT_SIDES[slot]]) {
    const threshold = Math.min(1, FIRST_SIDE_THRESHOLDS[slot] + THRESHOLD_INCREMENT * (dishes.length - 1));
    if (estimateKcal(dishes, threshold) >= targetKcal) break;
    const isWithinTarget = estimateKcal([...dishes, side], 0) <= MAX_MINIMUM_KCAL_FRACTION * targetKcal;
    if (isWithinTarget && !isRedundantSide(side, dishes)) dishes.push(side);
  }
  return dishes;
}
