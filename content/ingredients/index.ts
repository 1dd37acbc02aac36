import type { Ingredient } from '@/lib/meals/ingredient-types';

import { FRUIT_INGREDIENTS } from './fruits';
import { GRAIN_INGREDIENTS } from './grains';
import { PANTRY_INGREDIENTS } from './pantry';
import { PROTEIN_INGREDIENTS } from './proteins';
import { VEGETABLE_INGREDIENTS } from './vegetables';

const ingredientsById = {
  ...FRUIT_INGREDIENTS,
  ...GRAIN_INGREDIENTS,
  ...PANTRY_INGREDIENTS,
  ...PROTEIN_INGREDIENTS,
  ...VEGETABLE_INGREDIENTS,
};

export type IngredientId = keyof typeof ingredientsById;

export const INGREDIENTS: Record<IngredientId, Ingredient> = ingredientsById;
