import type { Dish } from '@/lib/meals/types';

export const FRUIT_SIDES = {
  papaya: {
    id: 'papaya-con-limon',
    name: 'Papaya con limón',
    description: { es: 'En cubos.', en: 'Diced papaya with lime.' },
    ingredients: [
      ['papaya', 140, 280],
      ['limeJuice', 15],
    ],
  },
  melon: {
    id: 'melon-picado',
    name: 'Melón picado',
    description: { es: 'En cubos.', en: 'Diced cantaloupe.' },
    ingredients: [['melon', 160, 320]],
  },
  orange: {
    id: 'naranja-en-gajos',
    name: 'Naranja en gajos',
    description: { es: 'Entera, mejor que en jugo.', en: 'Orange wedges rather than juice.' },
    ingredients: [['orange', 130, 260]],
  },
  pineapple: {
    id: 'pina-picada',
    name: 'Piña picada',
    description: { es: 'En cubos.', en: 'Diced pineapple.' },
    ingredients: [['pineapple', 80, 320]],
  },
  guavas: {
    id: 'guayabas',
    name: 'Guayabas',
    description: { es: 'Con cáscara.', en: 'Guavas, skin on.' },
    ingredients: [['guava', 110, 220]],
  },
  strawberries: {
    id: 'fresas',
    name: 'Fresas',
    description: { es: 'Lavadas y desinfectadas.', en: 'Washed strawberries.' },
    ingredients: [['strawberries', 150, 300]],
  },
  watermelon: {
    id: 'sandia',
    name: 'Sandía',
    description: { es: 'Fría, de postre.', en: 'Chilled watermelon, for dessert.' },
    ingredients: [['watermelon', 150, 450]],
  },
  apple: {
    id: 'manzana',
    name: 'Manzana',
    description: { es: 'Con cáscara.', en: 'An apple, skin on.' },
    ingredients: [['apple', 160]],
  },
  banana: {
    id: 'platano',
    name: 'Plátano',
    description: { es: 'Bien maduro.', en: 'A ripe banana.' },
    ingredients: [['banana', 60, 120]],
  },
  limeWater: {
    id: 'agua-de-limon-con-chia',
    name: 'Agua de limón con chía',
    description: {
      es: 'Un vaso grande, con poco dulce.',
      en: 'A large glass of lightly sweetened limeade with chia.',
    },
    ingredients: [
      ['chia', 4, 12],
      ['limeJuice', 30],
      ['piloncillo', 10, 20],
    ],
  },
  plantain: {
    id: 'platano-macho-con-crema',
    name: 'Plátano macho con crema',
    description: { es: 'Al horno, de postre.', en: 'Baked plantain with cream, for dessert.' },
    ingredients: [
      ['plantain', 80, 240],
      ['cream', 15, 30],
      ['quesoFresco', 8, 24],
    ],
  },
} satisfies Record<string, Dish>;
