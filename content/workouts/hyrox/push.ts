import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  BUY_IN,
  calories,
  CASH_OUT,
  defineClass,
  defineWorkout,
  doubleKg,
  emom,
  forTime,
  hyrox,
  meters,
  percent,
  reps,
  schemeReps,
  strength,
} from '../notation';

export const HYROX_PUSH_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Rana',
    hyrox(25, [
      meters(800, 'run'),
      meters(40, 'burpee-broad-jump'),
      meters(800, 'run'),
      reps(30, 'hand-release-push-up'),
      meters(800, 'run'),
      meters(40, 'burpee-broad-jump'),
    ]),
    {
      es: 'Levántate con un paso y salta a una distancia que puedas repetir.',
      en: 'Step up from the floor and jump a distance you can repeat.',
    },
  ),
  defineClass(
    'Armadillo',
    strength(4, 120, [reps(6, 'push-press', percent(72))]),
    amrap(12, [meters(15, 'burpee-broad-jump'), meters(250, 'row')]),
    {
      es: 'Usa las primeras diez paladas para bajar el pulso.',
      en: 'Use the first ten strokes to bring your pulse down.',
    },
  ),
  defineWorkout(
    'Pecho Tierra',
    emom(20, [reps(9, 'burpee'), calories([12, 9], 'row'), reps(14, 'push-up'), meters(100, 'shuttle-run')]),
    {
      es: 'El mismo ritmo de burpees en el minuto 17 que en el primero.',
      en: 'The same burpee pace in minute 17 as in the first.',
    },
  ),
  defineWorkout(
    'Coyote',
    amrap(22, [
      meters(400, 'run'),
      reps(15, 'dumbbell-push-press', doubleKg(15, 10)),
      reps(15, 'push-up'),
      meters(10, 'burpee-broad-jump'),
    ]),
    { es: 'Suelta los hombros mientras corres.', en: 'Let your shoulders relax as you run.' },
  ),
  defineWorkout(
    'Temblor',
    amrap(5, [reps(10, 'hand-release-push-up'), meters(10, 'burpee-broad-jump'), meters(150, 'ski-erg')], {
      repeatCount: 3,
      repeatRestSec: 120,
    }),
    {
      es: 'Bloques fuertes: practica moverte con el pulso alto.',
      en: 'Hard blocks: practise moving with a high pulse.',
    },
  ),
  defineWorkout(
    'Ajolote',
    forTime(
      22,
      [
        meters(1000, 'row', BUY_IN),
        schemeReps('burpee'),
        schemeReps('dumbbell-push-press', doubleKg(15, 10)),
        meters(1000, 'run', CASH_OUT),
      ],
      { repScheme: [20, 16, 12, 8, 4] },
    ),
    {
      es: 'Guarda algo para correr el último kilómetro a ritmo de carrera.',
      en: 'Save enough to run the last kilometre at race pace.',
    },
  ),
];
