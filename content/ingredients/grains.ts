import type { Ingredient } from '@/lib/meals/ingredient-types';

export const GRAIN_INGREDIENTS = {
  cornTortilla: {
    ndbNumber: '18363',
    name: { es: 'tortilla de maíz', en: 'corn tortilla' },
    pluralName: { es: 'tortillas de maíz', en: 'corn tortillas' },
    measure: { unit: 'piece', grams: 30, stepGrams: 30 },
  },
  flourTortilla: {
    ndbNumber: '18364',
    name: { es: 'tortilla de harina', en: 'flour tortilla' },
    pluralName: { es: 'tortillas de harina', en: 'flour tortillas' },
    measure: { unit: 'piece', grams: 30, stepGrams: 30 },
  },
  tostada: {
    ndbNumber: '18360',
    name: { es: 'tostada', en: 'tostada' },
    pluralName: { es: 'tostadas', en: 'tostadas' },
    measure: { unit: 'piece', grams: 12, stepGrams: 12 },
  },
  bolillo: {
    ndbNumber: '18353',
    name: { es: 'bolillo', en: 'bolillo roll' },
    pluralName: { es: 'bolillos', en: 'bolillo rolls' },
    measure: { unit: 'piece', grams: 60, stepGrams: 30 },
  },
  bread: {
    ndbNumber: '18348',
    name: { es: 'pan integral', en: 'whole-wheat bread' },
    measure: { unit: 'slice', grams: 25, stepGrams: 25 },
  },
  masaFlour: {
    ndbNumber: '20017',
    name: { es: 'harina de maíz', en: 'masa harina' },
    measure: { unit: 'tablespoon', grams: 7.5, stepGrams: 7.5, state: 'dry' },
  },
  hominy: {
    ndbNumber: '20030',
    name: { es: 'maíz pozolero', en: 'hominy' },
    measure: { unit: 'cup', grams: 160, stepGrams: 40, state: 'cooked' },
  },
  corn: {
    ndbNumber: '11901',
    name: { es: 'granos de elote', en: 'corn kernels' },
    measure: { unit: 'cup', grams: 160, stepGrams: 40, state: 'cooked' },
  },
  rice: {
    ndbNumber: '20045',
    name: { es: 'arroz', en: 'rice' },
    measure: { unit: 'cup', grams: 160, stepGrams: 40, state: 'cooked' },
  },
  oats: {
    ndbNumber: '20038',
    name: { es: 'avena', en: 'oats' },
    measure: { unit: 'tablespoon', grams: 5, stepGrams: 10, state: 'dry' },
  },
  amaranth: {
    ndbNumber: '20001',
    name: { es: 'amaranto inflado', en: 'puffed amaranth' },
    measure: { unit: 'tablespoon', grams: 4, stepGrams: 4 },
  },
  noodles: {
    ndbNumber: '20121',
    name: { es: 'fideo', en: 'thin noodles' },
    measure: { unit: 'cup', grams: 140, stepGrams: 35, state: 'cooked' },
  },
  potato: {
    ndbNumber: '11367',
    name: { es: 'papa en cubos', en: 'diced potato' },
    measure: { unit: 'cup', grams: 160, stepGrams: 40, state: 'cooked' },
  },
  sweetPotato: {
    ndbNumber: '11510',
    name: { es: 'camote', en: 'sweet potato' },
    pluralName: { es: 'camotes', en: 'sweet potatoes' },
    measure: { unit: 'piece', grams: 150, stepGrams: 75, state: 'cooked' },
  },
  blackBeans: {
    ndbNumber: '16015',
    name: { es: 'frijoles negros', en: 'black beans' },
    measure: { unit: 'cup', grams: 172, stepGrams: 43, state: 'cooked' },
  },
  pintoBeans: {
    ndbNumber: '16043',
    name: { es: 'frijoles pintos', en: 'pinto beans' },
    measure: { unit: 'cup', grams: 172, stepGrams: 43, state: 'cooked' },
  },
  refriedBeans: {
    ndbNumber: '16103',
    name: { es: 'frijoles refritos', en: 'refried beans' },
    measure: { unit: 'tablespoon', grams: 15, stepGrams: 30, state: 'cooked' },
  },
  lentils: {
    ndbNumber: '16070',
    name: { es: 'lentejas', en: 'lentils' },
    measure: { unit: 'cup', grams: 200, stepGrams: 50, state: 'cooked' },
  },
  chickpeas: {
    ndbNumber: '16057',
    name: { es: 'garbanzos', en: 'chickpeas' },
    measure: { unit: 'cup', grams: 164, stepGrams: 41, state: 'cooked' },
  },
} satisfies Record<string, Ingredient>;
