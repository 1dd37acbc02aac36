import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  ALTERNATING,
  BOX_HEIGHT,
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createHyrox,
  createIntervals,
  createKgLoad,
  createStrength,
  defineClass,
  defineWorkout,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
} from '../notation';

export const HYROX_LUNGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Costal',
    createHyrox(28, [
      prescribeMeters(1000, 'run'),
      prescribeMeters(50, 'sandbag-lunge', createKgLoad(20, 10)),
      prescribeMeters(1000, 'run'),
      prescribeMeters(50, 'sandbag-lunge', createKgLoad(20, 10)),
      prescribeMeters(1000, 'run'),
    ]),
    {
      es: 'El sandbag no toca el piso hasta terminar cada tramo.',
      en: 'The sandbag stays off the floor until each length is done.',
    },
  ),
  defineWorkout(
    'Ajusco',
    createAmrap(28, [
      prescribeMeters(400, 'run'),
      prescribeReps(30, 'box-step-up', BOX_HEIGHT),
      prescribeMeters(20, 'sandbag-lunge', createKgLoad(20, 10)),
    ]),
    {
      es: 'Esfuerzo de 7 sobre 10, parejo de principio a fin.',
      en: 'An effort of 7 out of 10, even from start to finish.',
    },
  ),
  defineClass(
    'Vereda',
    createStrength(4, 120, [
      prescribeReps(12, 'dumbbell-lunge', { ...createDoubleKgLoad(22.5, 15), ...ALTERNATING }),
    ]),
    createEmom(5, [[prescribeReps(20, 'walking-lunge'), prescribeMeters(250, 'run')]], 180),
    {
      es: 'Sal a correr justo después del último desplante.',
      en: 'Start running right after the last lunge.',
    },
  ),
  defineWorkout(
    'Mandado',
    createForTime(
      27,
      [
        prescribeMeters(100, 'farmers-carry', createDoubleKgLoad(24, 16)),
        prescribeMeters(400, 'run'),
        prescribeMeters(30, 'sandbag-lunge', createKgLoad(20, 10)),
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
    createIntervals(
      20,
      [45, 15],
      [
        prescribeMaxEffort('box-step-over', BOX_HEIGHT),
        prescribeMaxEffort('bike'),
        prescribeMaxEffort('reverse-lunge'),
        prescribeMaxEffort('sit-up'),
      ],
    ),
    {
      es: 'Apoya todo el pie en el cajón y alterna la pierna que sube.',
      en: 'Put your whole foot on the box and alternate the leading leg.',
    },
  ),
  defineWorkout(
    'Barranca',
    createForTime(22, [
      prescribeMeters(40, 'sandbag-lunge', createKgLoad(30, 20)),
      prescribeMeters(800, 'run'),
      prescribeMeters(30, 'sandbag-lunge', createKgLoad(30, 20)),
      prescribeMeters(600, 'run'),
      prescribeMeters(20, 'sandbag-lunge', createKgLoad(30, 20)),
      prescribeMeters(400, 'run'),
      prescribeMeters(10, 'sandbag-lunge', createKgLoad(30, 20)),
      prescribeMeters(200, 'run'),
    ]),
    {
      es: 'Carga de Pro. Corre cada tramo más rápido que el anterior.',
      en: 'Pro load. Run each leg faster than the one before.',
    },
  ),
];
