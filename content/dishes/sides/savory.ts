import type { Dish } from '@/lib/meals/types';

export const SAVORY_SIDES = {
  refriedBeans: {
    id: 'frijoles-refritos',
    name: 'Frijoles refritos',
    description: { es: 'Con queso fresco.', en: 'Refried beans with queso fresco.' },
    ingredients: [
      ['refriedBeans', 60, 240, 60],
      ['quesoFresco', 8, 16],
    ],
  },
  potBeans: {
    id: 'frijoles-de-la-olla',
    name: 'Frijoles de la olla',
    description: {
      es: 'Con epazote. Mídelos sin el caldo.',
      en: 'Beans simmered with epazote. Measure them without broth.',
    },
    ingredients: [
      ['blackBeans', 86, 258],
      ['onion', 10],
    ],
  },
  charroBeans: {
    id: 'frijoles-charros',
    name: 'Frijoles charros',
    description: {
      es: 'Con jamón de pavo. Mídelos sin el caldo.',
      en: 'Beans with turkey ham. Measure them without broth.',
    },
    ingredients: [
      ['pintoBeans', 86, 215],
      ['turkeyHam', 20, 40],
      ['tomato', 60],
      ['onion', 10],
    ],
  },
  redRice: {
    id: 'arroz-rojo',
    name: 'Arroz rojo',
    description: { es: 'Con jitomate y chícharos.', en: 'Tomato rice with peas.' },
    ingredients: [
      ['rice', 80, 280],
      ['tomato', 60],
      ['peas', 10, 30],
      ['oil', 2.5, 7.5],
    ],
  },
  whiteRice: {
    id: 'arroz-blanco',
    name: 'Arroz blanco',
    description: { es: 'Con ajo y zanahoria.', en: 'White rice with garlic and carrot.' },
    ingredients: [
      ['rice', 80, 280],
      ['carrot', 30],
      ['garlic', 3],
      ['oil', 2.5, 7.5],
    ],
  },
  noodleSoup: {
    id: 'sopa-de-fideo',
    name: 'Sopa de fideo',
    description: { es: 'En caldillo de jitomate.', en: 'Thin noodles in tomato broth.' },
    ingredients: [
      ['noodles', 70, 210],
      ['tomato', 60, 120],
      ['oil', 2.5, 5],
    ],
  },
  chickenBroth: {
    id: 'consome-de-pollo',
    name: 'Consomé de pollo',
    description: {
      es: 'Con zanahoria, cilantro y limón.',
      en: 'Chicken broth with carrot, cilantro and lime.',
    },
    ingredients: [
      ['shreddedChicken', 35, 105],
      ['carrot', 30],
      ['cilantro', 2],
    ],
  },
  vegetableSoup: {
    id: 'sopa-de-verduras',
    name: 'Sopa de verduras',
    description: { es: 'En caldillo de jitomate.', en: 'Vegetables in tomato broth.' },
    ingredients: [
      ['chayote', 80, 160],
      ['carrot', 30, 60],
      ['potato', 40, 160],
      ['tomato', 60],
    ],
  },
  greenSalad: {
    id: 'ensalada-verde',
    name: 'Ensalada verde',
    description: { es: 'Con limón y aceite de oliva.', en: 'Spinach and cucumber with lime and olive oil.' },
    ingredients: [
      ['spinach', 30, 60],
      ['cucumber', 50, 100],
      ['limeJuice', 15],
      ['oliveOil', 2.5, 10],
    ],
  },
  nopalSalad: {
    id: 'ensalada-de-nopales',
    name: 'Ensalada de nopales',
    description: {
      es: 'Con jitomate, cebolla y queso fresco.',
      en: 'Cactus salad with tomato, onion and queso fresco.',
    },
    ingredients: [
      ['nopal', 75, 150],
      ['tomato', 60],
      ['onion', 10],
      ['quesoFresco', 8, 32],
    ],
  },
  steamedVegetables: {
    id: 'verduras-al-vapor',
    name: 'Verduras al vapor',
    description: { es: 'Chayote y zanahoria.', en: 'Steamed chayote and carrot.' },
    ingredients: [
      ['chayote', 80, 160],
      ['carrot', 30, 60],
      ['oliveOil', 2.5, 5],
    ],
  },
  cucumber: {
    id: 'pepino-con-limon',
    name: 'Pepino con limón',
    description: { es: 'Con sal y chile en polvo.', en: 'Cucumber with lime, salt and chile powder.' },
    ingredients: [
      ['cucumber', 100, 200],
      ['limeJuice', 15],
    ],
  },
  guacamole: {
    id: 'guacamole-con-tostadas',
    name: 'Guacamole con tostadas',
    description: {
      es: 'Con cebolla, cilantro y limón.',
      en: 'Mashed avocado with onion and lime, on tostadas.',
    },
    ingredients: [
      ['avocado', 35, 105],
      ['tostada', 12, 36],
      ['onion', 10],
      ['cilantro', 2],
      ['limeJuice', 15],
    ],
  },
  beanTostadas: {
    id: 'tostadas-de-frijol',
    name: 'Tostadas de frijol',
    description: { es: 'Con queso fresco.', en: 'Tostadas with refried beans and queso fresco.' },
    ingredients: [
      ['refriedBeans', 30, 120],
      ['tostada', 12, 36],
      ['quesoFresco', 8, 24],
    ],
  },
  quesadillas: {
    id: 'quesadillas-al-comal',
    name: 'Quesadillas al comal',
    description: { es: 'Sin aceite.', en: 'Griddled quesadillas with no oil.' },
    ingredients: [
      ['oaxacaCheese', 50, 75],
      ['cornTortilla', 60, 90],
    ],
  },
  boiledEggs: {
    id: 'huevo-cocido',
    name: 'Huevo cocido',
    description: { es: 'Con sal y salsa.', en: 'Hard-boiled, with salt and salsa.' },
    ingredients: [['boiledEgg', 50, 150]],
  },
  hamRolls: {
    id: 'rollitos-de-jamon-de-pavo',
    name: 'Rollitos de jamón de pavo',
    description: { es: 'Fríos, para llevar.', en: 'Cold turkey ham rolls.' },
    ingredients: [['turkeyHam', 40, 100]],
  },
  pumpkinSeeds: {
    id: 'pepitas-tostadas',
    name: 'Pepitas tostadas',
    description: { es: 'Al comal, con sal.', en: 'Toasted pumpkin seeds with salt.' },
    ingredients: [['pumpkinSeeds', 16, 48]],
  },
  peanuts: {
    id: 'cacahuates',
    name: 'Cacahuates',
    description: { es: 'Tostados, sin freír.', en: 'Dry-roasted peanuts.' },
    ingredients: [['peanuts', 9, 36]],
  },
} satisfies Record<string, Dish>;
