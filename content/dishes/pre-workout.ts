import type { MainDish } from '@/lib/meals/types';

import { SIDES } from './sides';

export const PRE_WORKOUT_DISHES: readonly MainDish[] = [
  {
    id: 'bolillo-tostado-con-miel',
    name: 'Bolillo tostado con miel',
    description: { es: 'Con una pizca de canela.', en: 'A toasted roll with honey and a pinch of cinnamon.' },
    ingredients: [
      ['bolillo', 30, 60],
      ['honey', 7, 21],
    ],
    sides: [SIDES.banana],
  },
  {
    id: 'platano-con-amaranto',
    name: 'Plátano con amaranto',
    description: {
      es: 'En rebanadas, con amaranto encima.',
      en: 'Sliced banana topped with puffed amaranth.',
    },
    ingredients: [
      ['banana', 60, 240],
      ['amaranth', 8, 16],
      ['honey', 0, 14],
    ],
  },
  {
    id: 'papaya-con-limon-y-miel',
    name: 'Papaya con limón y miel',
    description: { es: 'En cubos y bien fría.', en: 'Chilled papaya with lime and honey.' },
    ingredients: [
      ['papaya', 140, 350],
      ['honey', 7, 21],
      ['limeJuice', 15],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'mango-con-limon',
    name: 'Mango con limón',
    description: { es: 'En cubos, con una pizca de sal.', en: 'Diced mango with lime and a pinch of salt.' },
    ingredients: [
      ['mango', 160, 320],
      ['limeJuice', 15],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'camote-con-piloncillo',
    name: 'Camote con piloncillo',
    description: {
      es: 'Cocido con canela. Déjalo listo un día antes.',
      en: 'Sweet potato in cinnamon syrup. Cook it the day before.',
    },
    ingredients: [
      ['sweetPotato', 75, 300],
      ['piloncillo', 10, 20],
    ],
  },
  {
    id: 'atole-de-avena',
    name: 'Atole de avena',
    description: {
      es: 'Ligero, con agua, leche y canela.',
      en: 'A thin, warm oat drink with water, milk and cinnamon.',
    },
    ingredients: [
      ['oats', 10, 40],
      ['milk', 120, 240],
      ['piloncillo', 5, 15],
    ],
    sides: [SIDES.banana],
  },
  {
    id: 'pan-tostado-con-platano',
    name: 'Pan tostado con plátano',
    description: {
      es: 'Con el plátano machacado encima y canela.',
      en: 'Toast with mashed banana and cinnamon.',
    },
    ingredients: [
      ['bread', 25, 50],
      ['banana', 60, 180],
      ['honey', 0, 14],
    ],
  },
  {
    id: 'melon-con-pasas',
    name: 'Melón con pasas',
    description: { es: 'En cubos, con las pasas encima.', en: 'Diced cantaloupe topped with raisins.' },
    ingredients: [
      ['melon', 160, 320],
      ['raisins', 10, 40],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'arroz-con-leche-ligero',
    name: 'Arroz con leche ligero',
    description: {
      es: 'Con canela. Déjalo listo un día antes.',
      en: 'Light rice pudding with cinnamon. Cook it the day before.',
    },
    ingredients: [
      ['rice', 40, 120],
      ['milk', 120, 240],
      ['piloncillo', 5, 10],
      ['raisins', 0, 10],
    ],
  },
  {
    id: 'coctel-de-frutas',
    name: 'Coctel de frutas',
    description: { es: 'Papaya, plátano y melón en cubos.', en: 'Diced papaya, banana and cantaloupe.' },
    ingredients: [
      ['banana', 60, 120],
      ['papaya', 70, 210],
      ['melon', 80, 160],
      ['honey', 0, 14],
      ['amaranth', 0, 8],
    ],
  },
  {
    id: 'manzana-cocida-con-canela',
    name: 'Manzana cocida con canela',
    description: {
      es: 'Tres minutos en el microondas, con miel.',
      en: 'Apple microwaved for three minutes, with cinnamon and honey.',
    },
    ingredients: [
      ['apple', 160, 320],
      ['honey', 7, 14],
      ['raisins', 0, 20],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'platano-macho-al-horno',
    name: 'Plátano macho al horno',
    description: {
      es: 'Bien maduro, con canela y sin aceite.',
      en: 'Ripe plantain baked with cinnamon and no oil.',
    },
    ingredients: [
      ['plantain', 80, 200],
      ['honey', 0, 14],
    ],
  },
  {
    id: 'naranja-en-gajos-con-pasas',
    name: 'Naranja en gajos con pasas',
    description: { es: 'Fácil de llevar al box.', en: 'Orange wedges and raisins, easy to take to the gym.' },
    ingredients: [
      ['orange', 130, 260],
      ['raisins', 10, 40],
    ],
    sides: [SIDES.toast],
  },
  {
    id: 'atole-de-guayaba',
    name: 'Atole de guayaba',
    description: { es: 'De masa, colado y con canela.', en: 'A warm, strained guava and masa drink.' },
    ingredients: [
      ['guava', 55, 110],
      ['milk', 120, 240],
      ['masaFlour', 7.5, 30],
      ['piloncillo', 5, 15],
    ],
  },
  {
    id: 'alegria-de-amaranto',
    name: 'Alegría de amaranto',
    description: {
      es: 'Hecha en casa con miel, o una barra del mismo peso.',
      en: 'An amaranth and honey bar, home-made or bought.',
    },
    ingredients: [
      ['amaranth', 16, 48, 16],
      ['honey', 7, 21],
      ['raisins', 0, 20],
    ],
  },
  {
    id: 'sandia-y-tuna-con-limon',
    name: 'Sandía y tuna con limón',
    description: {
      es: 'Fruta fría con una pizca de sal.',
      en: 'Chilled watermelon and prickly pear with lime and salt.',
    },
    ingredients: [
      ['watermelon', 150, 375],
      ['pricklyPear', 100, 200],
      ['limeJuice', 15],
    ],
    sides: [SIDES.toast],
  },
];
