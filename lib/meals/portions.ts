import { INGREDIENTS } from '@/content/ingredients';

import { getPortionNutrients, getServingNutrients, sumNutrients } from './nutrients';
import type { Dish, Nutrients, NutrientTarget, Portion, Serving } from './types';

/** Grams of protein per kcal from which an ingredient counts as a protein source. Beans just qualify. */
const PROTEIN_SOURCE_DENSITY = 0.058;
const TOLERANCE_KCAL = 12;
const MAX_OVERSHOOT_FRACTION = 0.05;

type AdjustablePortion = Portion & { minGrams: number; maxGrams: number; stepGrams: number; step: Nutrients };

function createMinimumPortions({ ingredients }: Dish): AdjustablePortion[] {
  return ingredients.map(
    ([
      ingredientId,
      minGrams,
      maxGrams = minGrams,
      stepGrams = INGREDIENTS[ingredientId].measure.stepGrams,
    ]) => ({
      ingredientId,
      grams: minGrams,
      minGrams,
      maxGrams,
      stepGrams,
      step: getPortionNutrients({ ingredientId, grams: stepGrams }),
    }),
  );
}

/** Returns the portion that is lowest in its range, among those whose next step approaches `target.kcal`. */
function findPortionToIncrease(
  portions: readonly AdjustablePortion[],
  total: Nutrients,
  target: NutrientTarget,
  proteinBias: number,
) {
  const missingKcal = target.kcal - total.kcal;
  if (missingKcal <= TOLERANCE_KCAL) return undefined;
  const maxStepKcal = missingKcal + Math.min(missingKcal, MAX_OVERSHOOT_FRACTION * target.kcal);
  const targetDensity = target.proteinG / target.kcal;
  const needsProtein = (target.proteinG - total.proteinG) / missingKcal > targetDensity;

  let bestPortion: AdjustablePortion | undefined;
  let lowestCost = Infinity;
  for (const portion of portions) {
    const { grams, minGrams, maxGrams, stepGrams, step } = portion;
    if (grams >= maxGrams || step.kcal >= maxStepKcal) continue;
    const isProteinSource = step.proteinG / step.kcal >= PROTEIN_SOURCE_DENSITY;
    const rangeFraction = (grams + stepGrams / 2 - minGrams) / (maxGrams - minGrams);
    const cost = rangeFraction - (isProteinSource === needsProtein ? proteinBias : 0);
    if (cost < lowestCost) {
      bestPortion = portion;
      lowestCost = cost;
    }
  }
  return bestPortion;
}

/**
 * Grows `dishes` together from their minimum, one household step at a time, until they reach `target`.
 * `proteinBias` is the fraction of its range by which an ingredient may lead the others to correct the protein.
 */
export function fitServings(dishes: readonly Dish[], target: NutrientTarget, proteinBias: number): Serving[] {
  const drafts = dishes.map((dish) => ({ dish, portions: createMinimumPortions(dish) }));
  const allPortions = drafts.flatMap(({ portions }) => portions);
  let total = sumNutrients(allPortions.map(getPortionNutrients));
  let portion = findPortionToIncrease(allPortions, total, target, proteinBias);
  while (portion) {
    portion.grams += portion.stepGrams;
    total = sumNutrients([total, portion.step]);
    portion = findPortionToIncrease(allPortions, total, target, proteinBias);
  }
  return drafts.map(({ dish, portions }) => ({
    dish,
    portions: portions
      .filter(({ grams }) => grams > 0)
      .map(({ ingredientId, grams }) => ({ ingredientId, grams })),
    nutrients: getServingNutrients(portions),
  }));
}
