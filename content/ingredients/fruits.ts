import type { Ingredient } from '@/lib/meals/ingredient-types';

export const FRUIT_INGREDIENTS = {
  banana: {
    ndbNumber: '09040',
    name: { es: 'plátano', en: 'banana' },
    pluralName: { es: 'plátanos', en: 'bananas' },
    measure: { unit: 'piece', grams: 120, stepGrams: 60, state: 'peeled' },
  },
  plantain: {
    ndbNumber: '09278',
    name: { es: 'plátano macho', en: 'plantain' },
    measure: { unit: 'cup', grams: 160, stepGrams: 40, state: 'cooked' },
  },
  apple: {
    ndbNumber: '09003',
    name: { es: 'manzana', en: 'apple' },
    pluralName: { es: 'manzanas', en: 'apples' },
    measure: { unit: 'piece', grams: 160, stepGrams: 80, state: 'raw' },
  },
  papaya: {
    ndbNumber: '09226',
    name: { es: 'papaya', en: 'papaya' },
    measure: { unit: 'cup', grams: 140, stepGrams: 70, state: 'peeled' },
  },
  mango: {
    ndbNumber: '09176',
    name: { es: 'mango', en: 'mango' },
    measure: { unit: 'cup', grams: 160, stepGrams: 80, state: 'peeled' },
  },
  guava: {
    ndbNumber: '09139',
    name: { es: 'guayaba', en: 'guava' },
    pluralName: { es: 'guayabas', en: 'guavas' },
    measure: { unit: 'piece', grams: 55, stepGrams: 55, state: 'raw' },
  },
  orange: {
    ndbNumber: '09200',
    name: { es: 'naranja', en: 'orange' },
    pluralName: { es: 'naranjas', en: 'oranges' },
    measure: { unit: 'piece', grams: 130, stepGrams: 130, state: 'peeled' },
  },
  pineapple: {
    ndbNumber: '09266',
    name: { es: 'piña', en: 'pineapple' },
    measure: { unit: 'cup', grams: 160, stepGrams: 80, state: 'peeled' },
  },
  watermelon: {
    ndbNumber: '09326',
    name: { es: 'sandía', en: 'watermelon' },
    measure: { unit: 'cup', grams: 150, stepGrams: 75, state: 'peeled' },
  },
  melon: {
    ndbNumber: '09181',
    name: { es: 'melón', en: 'cantaloupe' },
    measure: { unit: 'cup', grams: 160, stepGrams: 80, state: 'peeled' },
  },
  strawberries: {
    ndbNumber: '09316',
    name: { es: 'fresas', en: 'strawberries' },
    measure: { unit: 'cup', grams: 150, stepGrams: 75, state: 'raw' },
  },
  pricklyPear: {
    ndbNumber: '09287',
    name: { es: 'tuna', en: 'prickly pear' },
    pluralName: { es: 'tunas', en: 'prickly pears' },
    measure: { unit: 'piece', grams: 100, stepGrams: 100, state: 'peeled' },
  },
  mamey: {
    ndbNumber: '09314',
    name: { es: 'mamey', en: 'mamey' },
    measure: { unit: 'cup', grams: 176, stepGrams: 44, state: 'peeled' },
  },
  limeJuice: {
    ndbNumber: '09160',
    name: { es: 'jugo de limón', en: 'lime juice' },
    measure: { unit: 'tablespoon', grams: 15, stepGrams: 15 },
  },
  raisins: {
    ndbNumber: '09298',
    name: { es: 'pasas', en: 'raisins' },
    measure: { unit: 'tablespoon', grams: 10, stepGrams: 10 },
  },
} satisfies Record<string, Ingredient>;
