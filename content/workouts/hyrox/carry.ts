import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createHyrox,
  createKgLoad,
  createPercentLoad,
  createStrength,
  defineClass,
  defineWorkout,
  prescribeCalories,
  prescribeMeters,
  prescribeReps,
} from '../notation';

export const HYROX_CARRY_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Vocho',
    createHyrox(28, [
      prescribeMeters(1000, 'run'),
      prescribeMeters(50, 'sled-push', createKgLoad(152, 102)),
      prescribeMeters(1000, 'run'),
      prescribeMeters(50, 'sled-push', createKgLoad(152, 102)),
      prescribeMeters(1000, 'run'),
    ]),
    {
      es: 'Cadera baja y pasos cortos. Recupera tu ritmo en los primeros 200 m.',
      en: 'Hips low and short steps. Find your pace again within the first 200 m.',
    },
  ),
  defineWorkout(
    'Aguador',
    createAmrap(25, [
      prescribeMeters(200, 'farmers-carry', createDoubleKgLoad(24, 16)),
      prescribeMeters(600, 'run'),
    ]),
    {
      es: 'Intenta hacer los 200 m sin bajar las pesas.',
      en: 'Try to cover the 200 m without putting the weights down.',
    },
  ),
  defineClass(
    'Yunta',
    createStrength(4, 150, [prescribeReps(5, 'deadlift', createPercentLoad(75))]),
    createEmom(
      6,
      [[prescribeMeters(15, 'sled-push', createKgLoad(175, 125)), prescribeMeters(150, 'run')]],
      150,
    ),
    {
      es: 'Más pesado que en Open: que el trineo no se detenga.',
      en: 'Heavier than in the Open division: keep the sled moving.',
    },
  ),
  defineWorkout(
    'Mudanza',
    createForTime(
      27,
      [
        prescribeMeters(25, 'sled-push', createKgLoad(152, 102)),
        prescribeMeters(100, 'farmers-carry', createDoubleKgLoad(24, 16)),
        prescribeMeters(100, 'sandbag-carry', createKgLoad(30, 20)),
        prescribeMeters(250, 'row'),
      ],
      { rounds: 4 },
    ),
    { es: 'Camina entre estaciones, pero no te detengas.', en: 'Walk between stations, but do not stop.' },
  ),
  defineWorkout(
    'Tameme',
    createEmom(24, [
      prescribeMeters(50, 'farmers-carry', createDoubleKgLoad(32, 24)),
      prescribeReps(15, 'kettlebell-swing', createKgLoad(24, 16)),
      prescribeMeters(50, 'front-rack-carry', createDoubleKgLoad(16, 12)),
      prescribeCalories([12, 9], 'bike'),
    ]),
    {
      es: 'Abdomen firme y mirada al frente en cada acarreo.',
      en: 'Brace your trunk and look ahead on every carry.',
    },
  ),
  defineWorkout(
    'Locomotora',
    createHyrox(36, [
      prescribeMeters(800, 'run'),
      prescribeMeters(500, 'ski-erg'),
      prescribeMeters(800, 'run'),
      prescribeMeters(50, 'sled-push', createKgLoad(152, 102)),
      prescribeMeters(800, 'run'),
      prescribeMeters(500, 'row'),
      prescribeMeters(800, 'run'),
      prescribeMeters(200, 'farmers-carry', createDoubleKgLoad(24, 16)),
    ]),
    {
      es: 'A ritmo de carrera. Fíjate cuánto pierdes en el tramo después del trineo.',
      en: 'At race pace. Watch how much you lose on the run after the sled.',
    },
  ),
];
