import type { MainDish } from '@/lib/meals/types';

import { SIDES } from './sides';

export const POST_WORKOUT_DISHES: readonly MainDish[] = [
  {
    id: 'licuado-de-platano-con-avena',
    name: 'Licuado de plátano con avena',
    description: { es: 'Con canela y hielo.', en: 'A banana and oat shake with cinnamon.' },
    ingredients: [
      ['milk', 240, 480],
      ['banana', 60, 180],
      ['oats', 10, 40],
    ],
    sides: [SIDES.boiledEggs],
  },
  {
    id: 'yogur-con-fresas-y-amaranto',
    name: 'Yogur con fresas y amaranto',
    description: { es: 'En un frasco, para llevar.', en: 'Yogurt with strawberries and puffed amaranth.' },
    ingredients: [
      ['yogurt', 180, 420],
      ['strawberries', 75, 225],
      ['amaranth', 8, 32, 8],
      ['honey', 0, 21],
    ],
    sides: [SIDES.hamRolls],
  },
  {
    id: 'licuado-de-mamey',
    name: 'Licuado de mamey',
    description: { es: 'Con vainilla y hielo.', en: 'A mamey shake with vanilla.' },
    ingredients: [
      ['milk', 240, 480],
      ['mamey', 44, 176],
      ['oats', 0, 20],
    ],
    sides: [SIDES.boiledEggs],
  },
  {
    id: 'tacos-de-pollo-con-pico-de-gallo',
    name: 'Tacos de pollo con pico de gallo',
    description: {
      es: 'Con el pollo que quedó de otra comida.',
      en: 'Tacos of leftover chicken with fresh salsa.',
    },
    ingredients: [
      ['cornTortilla', 60, 120],
      ['shreddedChicken', 35, 105],
      ['tomato', 60],
      ['onion', 10],
      ['cilantro', 2],
    ],
  },
  {
    id: 'ensalada-de-atun-con-pan-tostado',
    name: 'Ensalada de atún con pan tostado',
    description: {
      es: 'Con yogur y limón en lugar de mayonesa.',
      en: 'Tuna salad made with yogurt and lime, with toast.',
    },
    ingredients: [
      ['tuna', 50, 100],
      ['bread', 25, 100],
      ['yogurt', 60],
      ['cucumber', 50],
      ['corn', 0, 80],
      ['limeJuice', 15],
    ],
  },
  {
    id: 'queso-cottage-con-pina',
    name: 'Queso cottage con piña',
    description: { es: 'Frío, en un frasco para llevar.', en: 'Cottage cheese with pineapple.' },
    ingredients: [
      ['cottageCheese', 110, 275],
      ['pineapple', 80, 240],
      ['amaranth', 0, 16],
      ['honey', 0, 14],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'licuado-de-fresa-con-yogur',
    name: 'Licuado de fresa con yogur',
    description: {
      es: 'Las fresas pueden ser congeladas.',
      en: 'A strawberry and yogurt shake. Frozen berries work too.',
    },
    ingredients: [
      ['milk', 120, 360],
      ['strawberries', 75, 225],
      ['yogurt', 120, 240],
      ['oats', 0, 20],
      ['honey', 0, 14],
    ],
    sides: [SIDES.peanutButterToast],
  },
  {
    id: 'sandwich-de-jamon-de-pavo',
    name: 'Sándwich de jamón de pavo',
    description: {
      es: 'Con jitomate, lechuga y mostaza.',
      en: 'A turkey ham sandwich with tomato, lettuce and mustard.',
    },
    ingredients: [
      ['bread', 50, 100, 50],
      ['turkeyHam', 40, 100],
      ['panela', 0, 30],
      ['tomato', 60],
      ['lettuce', 25],
    ],
  },
  {
    id: 'yogur-con-mango-y-chia',
    name: 'Yogur con mango y chía',
    description: { es: 'En un frasco, para llevar.', en: 'Yogurt with mango and chia seeds.' },
    ingredients: [
      ['yogurt', 180, 420],
      ['mango', 80, 240],
      ['chia', 4, 12],
    ],
    sides: [SIDES.boiledEggs],
  },
  {
    id: 'tostadas-de-atun-a-la-mexicana',
    name: 'Tostadas de atún a la mexicana',
    description: { es: 'Con jitomate, cebolla y limón.', en: 'Tostadas with tuna, tomato, onion and lime.' },
    ingredients: [
      ['tostada', 24, 48],
      ['tuna', 50, 150],
      ['tomato', 60, 120],
      ['avocado', 0, 35],
      ['onion', 10],
      ['limeJuice', 15],
    ],
  },
  {
    id: 'licuado-de-guayaba-con-amaranto',
    name: 'Licuado de guayaba con amaranto',
    description: {
      es: 'Cuélalo para quitar las semillas.',
      en: 'A guava and amaranth shake. Strain out the seeds.',
    },
    ingredients: [
      ['milk', 240, 480],
      ['guava', 55, 165],
      ['amaranth', 8, 32, 8],
      ['honey', 0, 14],
    ],
    sides: [SIDES.hamRolls],
  },
  {
    id: 'papaya-con-queso-cottage',
    name: 'Papaya con queso cottage',
    description: { es: 'Fría, en un frasco para llevar.', en: 'Papaya with cottage cheese.' },
    ingredients: [
      ['cottageCheese', 110, 275],
      ['papaya', 70, 280],
      ['oats', 0, 20],
      ['honey', 0, 14],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'pan-con-requeson-y-miel',
    name: 'Pan con requesón y miel',
    description: { es: 'Tostado, con canela.', en: 'Toast with requesón cheese, honey and cinnamon.' },
    ingredients: [
      ['bread', 25, 75],
      ['requeson', 60, 150],
      ['honey', 7, 14],
    ],
    sides: [SIDES.milk, SIDES.hamRolls],
  },
  {
    id: 'licuado-de-mango-con-yogur',
    name: 'Licuado de mango con yogur',
    description: { es: 'Espeso y con hielo.', en: 'A thick mango and yogurt shake.' },
    ingredients: [
      ['milk', 120, 360],
      ['mango', 80, 240],
      ['yogurt', 120, 240],
      ['oats', 0, 20],
    ],
    sides: [SIDES.peanutButterToast],
  },
  {
    id: 'burrito-de-frijol-con-claras',
    name: 'Burrito de frijol con claras',
    description: {
      es: 'Envuelto en aluminio aguanta caliente.',
      en: 'A bean and egg white burrito. Foil keeps it warm.',
    },
    ingredients: [
      ['flourTortilla', 30, 90],
      ['eggWhite', 66, 132],
      ['refriedBeans', 30, 120],
    ],
  },
  {
    id: 'avena-remojada-con-yogur',
    name: 'Avena remojada con yogur',
    description: {
      es: 'Déjala en el refrigerador desde la noche anterior.',
      en: 'Overnight oats with yogurt and banana.',
    },
    ingredients: [
      ['yogurt', 120, 360],
      ['oats', 10, 40],
      ['banana', 60, 120],
      ['chia', 0, 8],
    ],
    sides: [SIDES.boiledEggs],
  },
];
