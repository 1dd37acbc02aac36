import type { MealSlot } from '@/lib/meals/schema';
import type { Dish, MainDish } from '@/lib/meals/types';

import { BREAKFAST_DISHES } from './breakfast';
import { DINNER_DISHES } from './dinner';
import { LUNCH_DISHES } from './lunch';
import { POST_WORKOUT_DISHES } from './post-workout';
import { PRE_WORKOUT_DISHES } from './pre-workout';
import { SIDES } from './sides';

/** The lists have equal lengths: the dishes at one index form one day of the menu cycle. */
export const MAIN_DISHES: Record<MealSlot, readonly MainDish[]> = {
  breakfast: BREAKFAST_DISHES,
  preWorkout: PRE_WORKOUT_DISHES,
  postWorkout: POST_WORKOUT_DISHES,
  lunch: LUNCH_DISHES,
  dinner: DINNER_DISHES,
};

/** Sides that suit any main dish of a slot. They are added in this order, after the dish's own `sides`. */
export const SLOT_SIDES: Record<MealSlot, readonly Dish[]> = {
  breakfast: [SIDES.coffee, SIDES.yogurtBowl, SIDES.peanutButterToast, SIDES.cottageCheese, SIDES.banana],
  preWorkout: [],
  postWorkout: [SIDES.apple, SIDES.milk, SIDES.peanuts],
  lunch: [
    SIDES.limeWater,
    SIDES.guacamole,
    SIDES.quesadillas,
    SIDES.plantain,
    SIDES.potBeans,
    SIDES.pumpkinSeeds,
  ],
  dinner: [SIDES.bananaYogurt, SIDES.quesadillas, SIDES.amaranthAtole, SIDES.guacamole, SIDES.pumpkinSeeds],
};
