import { INGREDIENTS } from '@/content/ingredients';
import { USDA_NUTRIENTS } from '@/content/ingredients/usda-nutrients';

import type { Nutrients, Portion } from './types';

export function getPortionNutrients({ ingredientId, grams }: Portion): Nutrients {
  const { kcal, proteinG, carbohydrateG, fatG } = USDA_NUTRIENTS[INGREDIENTS[ingredientId].ndbNumber];
  const factor = grams / 100;
  return {
    kcal: kcal * factor,
    proteinG: proteinG * factor,
    carbohydrateG: carbohydrateG * factor,
    fatG: fatG * factor,
  };
}

export function sumNutrients(terms: readonly Nutrients[]): Nutrients {
  return terms.reduce(
    (sum, term) => ({
      kcal: sum.kcal + term.kcal,
      proteinG: sum.proteinG + term.proteinG,
      carbohydrateG: sum.carbohydrateG + term.carbohydrateG,
      fatG: sum.fatG + term.fatG,
    }),
    { kcal: 0, proteinG: 0, carbohydrateG: 0, fatG: 0 },
  );
}

/** Returns whole numbers, so that the figures of dishes add up exactly to those of meals and days. */
export function getServingNutrients(portions: readonly Portion[]): Nutrients {
  const { kcal, proteinG, carbohydrateG, fatG } = sumNutrients(portions.map(getPortionNutrients));
  return {
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    carbohydrateG: Math.round(carbohydrateG),
    fatG: Math.round(fatG),
  };
}

export function getTotalNutrients(items: readonly { nutrients: Nutrients }[]): Nutrients {
  return sumNutrients(items.map(({ nutrients }) => nutrients));
}
