import type { Ingredient } from '@/lib/meals/ingredient-types';

export const VEGETABLE_INGREDIENTS = {
  nopal: {
    ndbNumber: '11964',
    name: { es: 'nopales', en: 'nopal cactus' },
    measure: { unit: 'cup', grams: 150, stepGrams: 75, state: 'cooked' },
  },
  tomato: {
    ndbNumber: '11529',
    name: { es: 'jitomate', en: 'tomato' },
    pluralName: { es: 'jitomates', en: 'tomatoes' },
    measure: { unit: 'piece', grams: 120, stepGrams: 60, state: 'raw' },
  },
  tomatillo: {
    ndbNumber: '11954',
    name: { es: 'tomate verde', en: 'tomatillo' },
    pluralName: { es: 'tomates verdes', en: 'tomatillos' },
    measure: { unit: 'piece', grams: 35, stepGrams: 35, state: 'raw' },
  },
  onion: {
    ndbNumber: '11282',
    name: { es: 'cebolla picada', en: 'chopped onion' },
    measure: { unit: 'tablespoon', grams: 10, stepGrams: 10, state: 'raw' },
  },
  garlic: {
    ndbNumber: '11215',
    name: { es: 'diente de ajo', en: 'garlic clove' },
    pluralName: { es: 'dientes de ajo', en: 'garlic cloves' },
    measure: { unit: 'piece', grams: 3, stepGrams: 3, state: 'raw' },
  },
  cilantro: {
    ndbNumber: '11165',
    name: { es: 'cilantro picado', en: 'chopped cilantro' },
    measure: { unit: 'tablespoon', grams: 2, stepGrams: 2, state: 'raw' },
  },
  serrano: {
    ndbNumber: '11977',
    name: { es: 'chile serrano', en: 'serrano chile' },
    pluralName: { es: 'chiles serranos', en: 'serrano chiles' },
    measure: { unit: 'piece', grams: 6, stepGrams: 3, state: 'raw' },
  },
  driedChile: {
    ndbNumber: '11978',
    name: { es: 'chile ancho', en: 'ancho chile' },
    pluralName: { es: 'chiles anchos', en: 'ancho chiles' },
    measure: { unit: 'piece', grams: 16, stepGrams: 8, state: 'dry' },
  },
  chipotle: {
    ndbNumber: '11978',
    name: { es: 'chile chipotle', en: 'chipotle chile' },
    pluralName: { es: 'chiles chipotles', en: 'chipotle chiles' },
    measure: { unit: 'piece', grams: 4, stepGrams: 4, state: 'dry' },
  },
  poblano: {
    ndbNumber: '11333',
    name: { es: 'chile poblano', en: 'poblano chile' },
    pluralName: { es: 'chiles poblanos', en: 'poblano chiles' },
    measure: { unit: 'piece', grams: 80, stepGrams: 40, state: 'raw' },
  },
  bellPepper: {
    ndbNumber: '11333',
    name: { es: 'pimiento', en: 'bell pepper' },
    pluralName: { es: 'pimientos', en: 'bell peppers' },
    measure: { unit: 'piece', grams: 120, stepGrams: 60, state: 'raw' },
  },
  zucchini: {
    ndbNumber: '11478',
    name: { es: 'calabacitas', en: 'zucchini' },
    measure: { unit: 'cup', grams: 180, stepGrams: 90, state: 'cooked' },
  },
  squashBlossom: {
    ndbNumber: '11416',
    name: { es: 'flor de calabaza', en: 'squash blossoms' },
    measure: { unit: 'cup', grams: 35, stepGrams: 35, state: 'raw' },
  },
  chayote: {
    ndbNumber: '11150',
    name: { es: 'chayote', en: 'chayote' },
    measure: { unit: 'cup', grams: 160, stepGrams: 80, state: 'cooked' },
  },
  carrot: {
    ndbNumber: '11124',
    name: { es: 'zanahoria', en: 'carrot' },
    pluralName: { es: 'zanahorias', en: 'carrots' },
    measure: { unit: 'piece', grams: 60, stepGrams: 30, state: 'raw' },
  },
  spinach: {
    ndbNumber: '11457',
    name: { es: 'espinacas', en: 'spinach' },
    measure: { unit: 'cup', grams: 30, stepGrams: 30, state: 'raw' },
  },
  purslane: {
    ndbNumber: '11428',
    name: { es: 'verdolagas', en: 'purslane' },
    measure: { unit: 'cup', grams: 120, stepGrams: 60, state: 'cooked' },
  },
  mushrooms: {
    ndbNumber: '11260',
    name: { es: 'champiñones', en: 'mushrooms' },
    measure: { unit: 'cup', grams: 70, stepGrams: 35, state: 'raw' },
  },
  lettuce: {
    ndbNumber: '11251',
    name: { es: 'lechuga', en: 'lettuce' },
    measure: { unit: 'cup', grams: 50, stepGrams: 25, state: 'raw' },
  },
  cucumber: {
    ndbNumber: '11205',
    name: { es: 'pepino', en: 'cucumber' },
    measure: { unit: 'cup', grams: 100, stepGrams: 50, state: 'raw' },
  },
  radish: {
    ndbNumber: '11429',
    name: { es: 'rábano', en: 'radish' },
    pluralName: { es: 'rábanos', en: 'radishes' },
    measure: { unit: 'piece', grams: 10, stepGrams: 10, state: 'raw' },
  },
  peas: {
    ndbNumber: '11305',
    name: { es: 'chícharos', en: 'peas' },
    measure: { unit: 'tablespoon', grams: 10, stepGrams: 10, state: 'cooked' },
  },
  avocado: {
    ndbNumber: '09037',
    name: { es: 'aguacate', en: 'avocado' },
    pluralName: { es: 'aguacates', en: 'avocados' },
    measure: { unit: 'piece', grams: 140, stepGrams: 35, state: 'peeled' },
  },
} satisfies Record<string, Ingredient>;
