import type { WorkoutTemplate } from '@/lib/workout/template';

import { amrap, defineWorkout, emom, hyrox, intervals, maxEffort, meters, seconds } from '../notation';

export const HYROX_CARDIO_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout('Venado', emom(5, [meters(1000, 'run')], 450), {
    es: 'Corre cada kilómetro a tu ritmo meta de carrera y camina lo que sobre.',
    en: 'Run each kilometre at your goal race pace and walk for the time left.',
  }),
  defineWorkout(
    'Paseo Dominical',
    amrap(40, [meters(1000, 'run'), meters(500, 'row'), meters(500, 'ski-erg')]),
    {
      es: 'Base aeróbica: si no puedes platicar, vas muy rápido.',
      en: 'Aerobic base: if you cannot talk, you are going too fast.',
    },
  ),
  defineWorkout('Liebre', intervals(10, [60, 60], [seconds(60, 'run')]), {
    es: 'Un minuto más rápido que tu ritmo de 5 km y uno de trote suave.',
    en: 'One minute faster than your 5 km pace, then one of easy jogging.',
  }),
  defineWorkout(
    'Dos Volcanes',
    hyrox(32, [
      meters(1000, 'run'),
      meters(1000, 'ski-erg'),
      meters(1000, 'run'),
      meters(1000, 'row'),
      meters(1000, 'run'),
    ]),
    {
      es: 'Controla las máquinas para que los tres kilómetros salgan iguales.',
      en: 'Hold back on the machines so that all three kilometres match.',
    },
  ),
  defineWorkout('Huracán', intervals(8, [180, 60], [maxEffort('ski-erg'), maxEffort('row')]), {
    es: 'Esfuerzo de 8 sobre 10. Suma las calorías de las dos máquinas.',
    en: 'An effort of 8 out of 10. Add up the calories of both machines.',
  }),
  defineWorkout('Carretera', intervals(3, [480, 120], [seconds(480, 'run')]), {
    es: 'Ritmo de umbral: puedes decir frases cortas, pero no platicar.',
    en: 'Threshold pace: you can say short phrases but not chat.',
  }),
];
