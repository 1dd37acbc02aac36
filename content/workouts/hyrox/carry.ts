import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  calories,
  defineClass,
  defineWorkout,
  doubleKg,
  emom,
  forTime,
  hyrox,
  kg,
  meters,
  percent,
  reps,
  strength,
} from '../notation';

export const HYROX_CARRY_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Vocho',
    hyrox(28, [
      meters(1000, 'run'),
      meters(50, 'sled-push', kg(152, 102)),
      meters(1000, 'run'),
      meters(50, 'sled-push', kg(152, 102)),
      meters(1000, 'run'),
    ]),
    {
      es: 'Cadera baja y pasos cortos. Recupera tu ritmo en los primeros 200 m.',
      en: 'Hips low and short steps. Find your pace again within the first 200 m.',
    },
  ),
  defineWorkout('Aguador', amrap(25, [meters(200, 'farmers-carry', doubleKg(24, 16)), meters(600, 'run')]), {
    es: 'Intenta hacer los 200 m sin bajar las pesas.',
    en: 'Try to cover the 200 m without putting the weights down.',
  }),
  defineClass(
    'Yunta',
    strength(4, 150, [reps(5, 'deadlift', percent(75))]),
    emom(6, [[meters(15, 'sled-push', kg(175, 125)), meters(150, 'run')]], 150),
    {
      es: 'Más pesado que en Open: que el trineo no se detenga.',
      en: 'Heavier than in the Open division: keep the sled moving.',
    },
  ),
  defineWorkout(
    'Mudanza',
    forTime(
      27,
      [
        meters(25, 'sled-push', kg(152, 102)),
        meters(100, 'farmers-carry', doubleKg(24, 16)),
        meters(100, 'sandbag-carry', kg(30, 20)),
        meters(250, 'row'),
      ],
      { rounds: 4 },
    ),
    { es: 'Camina entre estaciones, pero no te detengas.', en: 'Walk between stations, but do not stop.' },
  ),
  defineWorkout(
    'Tameme',
    emom(24, [
      meters(50, 'farmers-carry', doubleKg(32, 24)),
      reps(15, 'kettlebell-swing', kg(24, 16)),
      meters(50, 'front-rack-carry', doubleKg(16, 12)),
      calories([12, 9], 'bike'),
    ]),
    {
      es: 'Abdomen firme y mirada al frente en cada acarreo.',
      en: 'Brace your trunk and look ahead on every carry.',
    },
  ),
  defineWorkout(
    'Locomotora',
    hyrox(36, [
      meters(800, 'run'),
      meters(500, 'ski-erg'),
      meters(800, 'run'),
      meters(50, 'sled-push', kg(152, 102)),
      meters(800, 'run'),
      meters(500, 'row'),
      meters(800, 'run'),
      meters(200, 'farmers-carry', doubleKg(24, 16)),
    ]),
    {
      es: 'A ritmo de carrera. Fíjate cuánto pierdes en el tramo después del trineo.',
      en: 'At race pace. Watch how much you lose on the run after the sled.',
    },
  ),
];
