import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  BUY_IN,
  CASH_OUT,
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createHyrox,
  createPercentLoad,
  createStrength,
  defineClass,
  defineWorkout,
  prescribeCalories,
  prescribeMeters,
  prescribeReps,
  prescribeSchemeReps,
} from '../notation';

export const HYROX_PUSH_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Rana',
    createHyrox(25, [
      prescribeMeters(800, 'run'),
      prescribeMeters(40, 'burpee-broad-jump'),
      prescribeMeters(800, 'run'),
      prescribeReps(30, 'hand-release-push-up'),
      prescribeMeters(800, 'run'),
      prescribeMeters(40, 'burpee-broad-jump'),
    ]),
    {
      es: 'Levántate con un paso y salta a una distancia que puedas repetir.',
      en: 'Step up from the floor and jump a distance you can repeat.',
    },
  ),
  defineClass(
    'Armadillo',
    createStrength(4, 120, [prescribeReps(6, 'push-press', createPercentLoad(72))]),
    createAmrap(12, [prescribeMeters(15, 'burpee-broad-jump'), prescribeMeters(250, 'row')]),
    {
      es: 'Usa las primeras diez paladas para bajar el pulso.',
      en: 'Use the first ten strokes to bring your pulse down.',
    },
  ),
  defineWorkout(
    'Pecho Tierra',
    createEmom(20, [
      prescribeReps(9, 'burpee'),
      prescribeCalories([12, 9], 'row'),
      prescribeReps(14, 'push-up'),
      prescribeMeters(100, 'shuttle-run'),
    ]),
    {
      es: 'El mismo ritmo de burpees en el minuto 17 que en el primero.',
      en: 'The same burpee pace in minute 17 as in the first.',
    },
  ),
  defineWorkout(
    'Coyote',
    createAmrap(22, [
      prescribeMeters(400, 'run'),
      prescribeReps(15, 'dumbbell-push-press', createDoubleKgLoad(15, 10)),
      prescribeReps(15, 'push-up'),
      prescribeMeters(10, 'burpee-broad-jump'),
    ]),
    { es: 'Suelta los hombros mientras corres.', en: 'Let your shoulders relax as you run.' },
  ),
  defineWorkout(
    'Temblor',
    createAmrap(
      5,
      [
        prescribeReps(10, 'hand-release-push-up'),
        prescribeMeters(10, 'burpee-broad-jump'),
        prescribeMeters(150, 'ski-erg'),
      ],
      { repeatCount: 3, repeatRestSec: 120 },
    ),
    {
      es: 'Bloques fuertes: practica moverte con el pulso alto.',
      en: 'Hard blocks: practise moving with a high pulse.',
    },
  ),
  defineWorkout(
    'Ajolote',
    createForTime(
      22,
      [
        prescribeMeters(1000, 'row', BUY_IN),
        prescribeSchemeReps('burpee'),
        prescribeSchemeReps('dumbbell-push-press', createDoubleKgLoad(15, 10)),
        prescribeMeters(1000, 'run', CASH_OUT),
      ],
      { repScheme: [20, 16, 12, 8, 4] },
    ),
    {
      es: 'Guarda algo para correr el último kilómetro a ritmo de carrera.',
      en: 'Save enough to run the last kilometre at race pace.',
    },
  ),
];
