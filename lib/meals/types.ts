import type { IngredientId } from '@/content/ingredients';
import type { LocalizedText } from '@/lib/text/language';

import type { MealSlot } from './schema';

export type Nutrients = { kcal: number; proteinG: number; carbohydrateG: number; fatG: number };

export type NutrientTarget = Pick<Nutrients, 'kcal' | 'proteinG'>;

/** The amount is fixed without `maxGrams`. `stepGrams` overrides the step of the ingredient's measure. */
type DishIngredient = readonly [id: IngredientId, minGrams: number, maxGrams?: number, stepGrams?: number];

export type Dish = {
  id: string;
  /** Spanish in every language. */
  name: string;
  description: LocalizedText;
  /** The defining ingredients come first. */
  ingredients: readonly [DishIngredient, ...DishIngredient[]];
};

export type MainDish = Dish & { sides?: readonly Dish[] };

export type Menu = Record<MealSlot, MainDish>;

export type Portion = { ingredientId: IngredientId; grams: number };

export type Serving = { dish: Dish; portions: Portion[]; nutrients: Nutrients };

/** `servings` starts with that of `mainDish`. */
export type Meal = { slot: MealSlot; mainDish: MainDish; servings: Serving[]; nutrients: Nutrients };

/** `minute` counts from the midnight that starts the plan's date, and exceeds 1,439 after the next one. */
export type ScheduledMeal = Meal & { minute: number };
