import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  createAmrap,
  createEmom,
  createHyrox,
  createIntervals,
  defineWorkout,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeSeconds,
} from '../notation';

export const HYROX_CARDIO_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout('Venado', createEmom(5, [prescribeMeters(1000, 'run')], 450), {
    es: 'Corre cada kilómetro a tu ritmo meta de carrera y camina lo que sobre.',
    en: 'Run each kilometre at your goal race pace and walk for the time left.',
  }),
  defineWorkout(
    'Paseo Dominical',
    createAmrap(40, [
      prescribeMeters(1000, 'run'),
      prescribeMeters(500, 'row'),
      prescribeMeters(500, 'ski-erg'),
    ]),
    {
      es: 'Base aeróbica: si no puedes platicar, vas muy rápido.',
      en: 'Aerobic base: if you cannot talk, you are going too fast.',
    },
  ),
  defineWorkout('Liebre', createIntervals(10, [60, 60], [prescribeSeconds(60, 'run')]), {
    es: 'Un minuto más rápido que tu ritmo de 5 km y uno de trote suave.',
    en: 'One minute faster than your 5 km pace, then one of easy jogging.',
  }),
  defineWorkout(
    'Dos Volcanes',
    createHyrox(32, [
      prescribeMeters(1000, 'run'),
      prescribeMeters(1000, 'ski-erg'),
      prescribeMeters(1000, 'run'),
      prescribeMeters(1000, 'row'),
      prescribeMeters(1000, 'run'),
    ]),
    {
      es: 'Controla las máquinas para que los tres kilómetros salgan iguales.',
      en: 'Hold back on the machines so that all three kilometres match.',
    },
  ),
  defineWorkout(
    'Huracán',
    createIntervals(8, [180, 60], [prescribeMaxEffort('ski-erg'), prescribeMaxEffort('row')]),
    {
      es: 'Esfuerzo de 8 sobre 10. Suma las calorías de las dos máquinas.',
      en: 'An effort of 8 out of 10. Add up the calories of both machines.',
    },
  ),
  defineWorkout('Carretera', createIntervals(3, [480, 120], [prescribeSeconds(480, 'run')]), {
    es: 'Ritmo de umbral: puedes decir frases cortas, pero no platicar.',
    en: 'Threshold pace: you can say short phrases but not chat.',
  }),
];
