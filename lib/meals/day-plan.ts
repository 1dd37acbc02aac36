import type { ProfileValues } from '@/lib/profile/schema';

import { buildMeals } from './build-meals';
import { getDailyTarget, type DailyTarget } from './daily-target';
import { selectMenu, type MenuContext } from './menu';
import { getTotalNutrients } from './nutrients';
import { scheduleDay } from './schedule';
import type { MealDay, MealSlot } from './schema';
import type { MainDish, Nutrients, ScheduledMeal } from './types';

export type PlanInput = MenuContext & Pick<ProfileValues, 'goal' | 'bodyWeightKg'> & { trainingTime: string };

/** `meals` is in time order. */
export type DayPlan = {
  target: DailyTarget;
  totals: Nutrients;
  trainingMinute: number;
  meals: ScheduledMeal[];
};

export function planDay(input: PlanInput, menu = selectMenu(input)): DayPlan {
  const target = getDailyTarget(input);
  const schedule = scheduleDay(input.trainingTime);
  const meals = buildMeals(menu, target)
    .map((meal) => ({ ...meal, minute: schedule[meal.slot] }))
    .sort((first, second) => first.minute - second.minute);
  return { target, totals: getTotalNutrients(meals), trainingMinute: schedule.training, meals };
}

/** Returns the record to store so that `swappedSlot` has `mainDish` and every other slot keeps its own. */
export function swapDish(input: PlanInput, swappedSlot: MealSlot, mainDish: MainDish): MealDay {
  const { meals } = planDay(input, { ...selectMenu(input), [swappedSlot]: mainDish });
  return {
    date: input.date,
    trainingTime: input.trainingTime,
    meals: meals.map(({ slot, servings }) => ({
      slot,
      dishes: servings.map(({ dish: { id, name }, portions, nutrients: { kcal, proteinG } }) => ({
        id,
        name,
        grams: Math.round(portions.reduce((sum, { grams }) => sum + grams, 0)),
        kcal,
        proteinG,
      })),
    })),
  };
}
