import type { Dish } from '@/lib/meals/types';

export const DAIRY_AND_GRAIN_SIDES = {
  milk: {
    id: 'vaso-de-leche',
    name: 'Vaso de leche',
    description: { es: 'Fría o tibia, con canela.', en: 'Cold or warm milk with cinnamon.' },
    ingredients: [['milk', 240, 360]],
  },
  coffee: {
    id: 'cafe-con-leche',
    name: 'Café con leche',
    description: { es: 'Sin azúcar.', en: 'Coffee with milk and no sugar.' },
    ingredients: [['milk', 120, 360]],
  },
  toast: {
    id: 'pan-tostado',
    name: 'Pan tostado',
    description: { es: 'Sin mantequilla.', en: 'Toast with no butter.' },
    ingredients: [['bread', 25, 50]],
  },
  peanutButterToast: {
    id: 'pan-con-crema-de-cacahuate',
    name: 'Pan con crema de cacahuate',
    description: { es: 'Tostado.', en: 'Toast with peanut butter.' },
    ingredients: [
      ['bread', 25, 75],
      ['peanutButter', 8, 32],
    ],
  },
  yogurtBowl: {
    id: 'yogur-con-avena-y-nuez',
    name: 'Yogur con avena y nuez',
    description: { es: 'En un tazón.', en: 'A bowl of yogurt with oats and pecans.' },
    ingredients: [
      ['yogurt', 120, 360],
      ['oats', 10, 40],
      ['pecans', 7, 14],
    ],
  },
  cottageCheese: {
    id: 'queso-cottage-con-pasas',
    name: 'Queso cottage con pasas',
    description: { es: 'Con canela.', en: 'Cottage cheese with raisins and cinnamon.' },
    ingredients: [
      ['cottageCheese', 110, 220],
      ['raisins', 10, 30],
    ],
  },
  amaranthAtole: {
    id: 'atole-de-amaranto',
    name: 'Atole de amaranto',
    description: { es: 'Con leche y canela.', en: 'A warm amaranth drink with milk and cinnamon.' },
    ingredients: [
      ['milk', 240, 360],
      ['amaranth', 16, 48, 16],
      ['piloncillo', 5, 10],
    ],
  },
  bananaYogurt: {
    id: 'platano-con-yogur',
    name: 'Plátano con yogur',
    description: { es: 'Con canela y nuez.', en: 'Banana with yogurt, cinnamon and pecans.' },
    ingredients: [
      ['yogurt', 120, 300],
      ['banana', 60, 180],
      ['pecans', 7, 21],
    ],
  },
} satisfies Record<string, Dish>;
