import { MAIN_DISHES } from '@/content/dishes';
import { getEpochDay } from '@/lib/dates/local-date';

import type { MealDay, MealSlot } from './schema';
import type { MainDish, Menu } from './types';

/** A date with its stored record and that of the day before. A day has a record only after a swap. */
export type MenuContext = { date: string; storedDay?: MealDay; previousStoredDay?: MealDay };

function findStoredDish(mealDay: MealDay | undefined, slot: MealSlot): MainDish | undefined {
  const dishId = mealDay?.meals.find((meal) => meal.slot === slot)?.dishes[0]?.id;
  return MAIN_DISHES[slot].find(({ id }) => id === dishId);
}

function getCycleDish(slot: MealSlot, epochDay: number): MainDish {
  const dish = MAIN_DISHES[slot].at(epochDay % MAIN_DISHES[slot].length);
  if (!dish) throw new RangeError(`MAIN_DISHES.${slot} has no entry for epochDay ${epochDay}`);
  return dish;
}

/**
 * Replaces a cycle dish that was swapped in on the day before. It is half a cycle away, so it differs from the
 * next day's cycle dish, and a substitution never propagates.
 */
function getSubstituteDish(slot: MealSlot, epochDay: number): MainDish {
  return getCycleDish(slot, epochDay + Math.floor(MAIN_DISHES[slot].length / 2));
}

function selectDish({ date, storedDay, previousStoredDay }: MenuContext, slot: MealSlot): MainDish {
  const epochDay = getEpochDay(date);
  const cycleDish = getCycleDish(slot, epochDay);
  const isRepeated = cycleDish === findStoredDish(previousStoredDay, slot);
  return findStoredDish(storedDay, slot) ?? (isRepeated ? getSubstituteDish(slot, epochDay) : cycleDish);
}

export function selectMenu(context: MenuContext): Menu {
  return {
    breakfast: selectDish(context, 'breakfast'),
    preWorkout: selectDish(context, 'preWorkout'),
    postWorkout: selectDish(context, 'postWorkout'),
    lunch: selectDish(context, 'lunch'),
    dinner: selectDish(context, 'dinner'),
  };
}

/** Returns the dishes of `slot` except the current one and any that the day before may have shown. */
export function listAlternativeDishes(context: MenuContext, slot: MealSlot): MainDish[] {
  const previousEpochDay = getEpochDay(context.date) - 1;
  const previousStoredDish = findStoredDish(context.previousStoredDay, slot);
  const previousDishes = previousStoredDish
    ? [previousStoredDish]
    : [getCycleDish(slot, previousEpochDay), getSubstituteDish(slot, previousEpochDay)];
  const excludedDishes = [selectDish(context, slot), ...previousDishes];
  return MAIN_DISHES[slot].filter((dish) => !excludedDishes.includes(dish));
}
