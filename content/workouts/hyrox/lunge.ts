import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  ALTERNATING,
  amrap,
  BOX_HEIGHT,
  defineClass,
  defineWorkout,
  doubleKg,
  emom,
  forTime,
  hyrox,
  intervals,
  kg,
  maxEffort,
  meters,
  reps,
  strength,
} from '../notation';

export const HYROX_LUNGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Costal',
    hyrox(28, [
      meters(1000, 'run'),
      meters(50, 'sandbag-lunge', kg(20, 10)),
      meters(1000, 'run'),
      meters(50, 'sandbag-lunge', kg(20, 10)),
      meters(1000, 'run'),
    ]),
    {
      es: 'El sandbag no toca el piso hasta terminar cada tramo.',
      en: 'The sandbag stays off the floor until each length is done.',
    },
  ),
  defineWorkout(
    'Ajusco',
    amrap(28, [
      meters(400, 'run'),
      reps(30, 'box-step-up', BOX_HEIGHT),
      meters(20, 'sandbag-lunge', kg(20, 10)),
    ]),
    {
      es: 'Esfuerzo de 7 sobre 10, parejo de principio a fin.',
      en: 'An effort of 7 out of 10, even from start to finish.',
    },
  ),
  defineClass(
    'Vereda',
    strength(4, 120, [reps(12, 'dumbbell-lunge', { ...doubleKg(22.5, 15), ...ALTERNATING })]),
    emom(5, [[reps(20, 'walking-lunge'), meters(250, 'run')]], 180),
    {
      es: 'Sal a correr justo después del último desplante.',
      en: 'Start running right after the last lunge.',
    },
  ),
  defineWorkout(
    'Mandado',
    forTime(
      27,
      [
        meters(100, 'farmers-carry', doubleKg(24, 16)),
        meters(400, 'run'),
        meters(30, 'sandbag-lunge', kg(20, 10)),
      ],
      { rounds: 4 },
    ),
    {
      es: 'Las estaciones seis y siete, en el orden de la carrera.',
      en: 'Stations six and seven, in race order.',
    },
  ),
  defineWorkout(
    'Escalinata',
    intervals(
      20,
      [45, 15],
      [
        maxEffort('box-step-over', BOX_HEIGHT),
        maxEffort('bike'),
        maxEffort('reverse-lunge'),
        maxEffort('sit-up'),
      ],
    ),
    {
      es: 'Apoya todo el pie en el cajón y alterna la pierna que sube.',
      en: 'Put your whole foot on the box and alternate the leading leg.',
    },
  ),
  defineWorkout(
    'Barranca',
    forTime(22, [
      meters(40, 'sandbag-lunge', kg(30, 20)),
      meters(800, 'run'),
      meters(30, 'sandbag-lunge', kg(30, 20)),
      meters(600, 'run'),
      meters(20, 'sandbag-lunge', kg(30, 20)),
      meters(400, 'run'),
      meters(10, 'sandbag-lunge', kg(30, 20)),
      meters(200, 'run'),
    ]),
    {
      es: 'Carga de Pro. Corre cada tramo más rápido que el anterior.',
      en: 'Pro load. Run each leg faster than the one before.',
    },
  ),
];
