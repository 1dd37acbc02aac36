import { INGREDIENTS } from '@/content/ingredients';
import type { Language } from '@/lib/text/language';

import type { HouseholdUnit } from './ingredient-types';
import type { Portion } from './types';

const TABLESPOONS_PER_CUP = 16;
const QUARTER_FRACTIONS = ['', '¼', '½', '¾'];

const UNIT_LABELS: Record<
  Exclude<HouseholdUnit, 'piece'>,
  Record<Language, [singular: string, plural: string]>
> = {
  cup: { es: ['taza de', 'tazas de'], en: ['cup of', 'cups of'] },
  tablespoon: { es: ['cucharada de', 'cucharadas de'], en: ['tablespoon of', 'tablespoons of'] },
  teaspoon: { es: ['cucharadita de', 'cucharaditas de'], en: ['teaspoon of', 'teaspoons of'] },
  slice: { es: ['rebanada de', 'rebanadas de'], en: ['slice of', 'slices of'] },
  can: { es: ['lata de', 'latas de'], en: ['can of', 'cans of'] },
};

/** Formats a multiple of 1/4 as a mixed number. */
function formatCount(count: number): string {
  return [Math.floor(count), QUARTER_FRACTIONS[(count * 4) % 4]].filter(Boolean).join('');
}

/** Converts to the ingredient's unit. Tablespoons that make whole quarters of a cup become cups. */
function convertToHouseholdUnit({ ingredientId, grams }: Portion): { unit: HouseholdUnit; count: number } {
  const { measure } = INGREDIENTS[ingredientId];
  const count = grams / measure.grams;
  return measure.unit === 'tablespoon' && count % (TABLESPOONS_PER_CUP / 4) === 0
    ? { unit: 'cup', count: count / TABLESPOONS_PER_CUP }
    : { unit: measure.unit, count };
}

/** Formats `portion` in its household measure: "3 tortillas de maíz", "½ cup of black beans". */
export function formatPortion(portion: Portion, language: Language): string {
  const { name, pluralName = name } = INGREDIENTS[portion.ingredientId];
  const { unit, count } = convertToHouseholdUnit(portion);
  const isPlural = count > 1;
  const label =
    unit === 'piece'
      ? (isPlural ? pluralName : name)[language]
      : `${UNIT_LABELS[unit][language][isPlural ? 1 : 0]} ${name[language]}`;
  // Spanish reads "media taza" but "un cuarto de taza".
  const separator = language === 'es' && count < 1 && count !== 0.5 ? ' de ' : ' ';
  return formatCount(count) + separator + label;
}
