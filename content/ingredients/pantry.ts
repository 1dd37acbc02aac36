import type { Ingredient } from '@/lib/meals/ingredient-types';

export const PANTRY_INGREDIENTS = {
  peanuts: {
    ndbNumber: '16090',
    name: { es: 'cacahuates tostados', en: 'roasted peanuts' },
    measure: { unit: 'tablespoon', grams: 9, stepGrams: 9 },
  },
  peanutButter: {
    ndbNumber: '16098',
    name: { es: 'crema de cacahuate', en: 'peanut butter' },
    measure: { unit: 'tablespoon', grams: 16, stepGrams: 8 },
  },
  pumpkinSeeds: {
    ndbNumber: '12014',
    name: { es: 'pepitas peladas', en: 'hulled pumpkin seeds' },
    measure: { unit: 'tablespoon', grams: 8, stepGrams: 8 },
  },
  chia: {
    ndbNumber: '12006',
    name: { es: 'chía', en: 'chia seeds' },
    measure: { unit: 'teaspoon', grams: 4, stepGrams: 4 },
  },
  pecans: {
    ndbNumber: '12142',
    name: { es: 'nuez picada', en: 'chopped pecans' },
    measure: { unit: 'tablespoon', grams: 7, stepGrams: 7 },
  },
  oil: {
    ndbNumber: '04044',
    name: { es: 'aceite', en: 'oil' },
    measure: { unit: 'teaspoon', grams: 5, stepGrams: 2.5 },
  },
  oliveOil: {
    ndbNumber: '04053',
    name: { es: 'aceite de oliva', en: 'olive oil' },
    measure: { unit: 'teaspoon', grams: 5, stepGrams: 2.5 },
  },
  honey: {
    ndbNumber: '19296',
    name: { es: 'miel', en: 'honey' },
    measure: { unit: 'teaspoon', grams: 7, stepGrams: 7 },
  },
  piloncillo: {
    ndbNumber: '19334',
    name: { es: 'piloncillo rallado', en: 'grated piloncillo' },
    measure: { unit: 'teaspoon', grams: 5, stepGrams: 5 },
  },
} satisfies Record<string, Ingredient>;
