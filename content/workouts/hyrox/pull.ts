import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  calories,
  defineClass,
  defineWorkout,
  emom,
  forTime,
  HALF_PER_SIDE,
  hyrox,
  intervals,
  kg,
  maxEffort,
  meters,
  reps,
  rest,
  seconds,
  strength,
} from '../notation';

export const HYROX_PULL_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Atarraya',
    hyrox(30, [
      meters(1000, 'run'),
      meters(1000, 'ski-erg'),
      meters(1000, 'run'),
      meters(50, 'sled-pull', kg(103, 78)),
      meters(500, 'run'),
      meters(25, 'sled-pull', kg(103, 78)),
    ]),
    {
      es: 'Jala el trineo caminando hacia atrás, con los brazos largos.',
      en: 'Pull the sled by walking backward, with long arms.',
    },
  ),
  defineWorkout('Ancla', emom(6, [[meters(25, 'sled-pull', kg(103, 78)), meters(200, 'run')]], 240), {
    es: 'Mantén la cuerda tensa y fuera de tus pies.',
    en: 'Keep the rope taut and clear of your feet.',
  }),
  defineClass(
    'Panga',
    strength(4, 90, [reps(8, 'bent-over-row', kg(50, 35)), reps(5, 'strict-pull-up')]),
    intervals(5, [120, 60], [maxEffort('row')]),
    {
      es: 'Rema un poco más rápido que en carrera y suma las calorías.',
      en: 'Row a little faster than race pace and add up the calories.',
    },
  ),
  defineWorkout(
    'Nevado',
    amrap(24, [
      meters(400, 'ski-erg'),
      reps(15, 'ring-row'),
      meters(300, 'run'),
      reps(16, 'dumbbell-row', { ...kg(22.5, 15), ...HALF_PER_SIDE }),
    ]),
    {
      es: 'En el SkiErg deja caer tu peso; los brazos solo terminan el jalón.',
      en: 'On the SkiErg, drop your weight; your arms only finish the pull.',
    },
  ),
  defineWorkout(
    'Lazo',
    forTime(
      25,
      [meters(500, 'row'), meters(25, 'sled-pull', kg(103, 78)), reps(8, 'pull-up'), meters(400, 'run')],
      { rounds: 3 },
    ),
    {
      es: 'Abre y cierra las manos al correr para recuperar el agarre.',
      en: 'Open and close your hands as you run to get your grip back.',
    },
  ),
  defineWorkout(
    'Cenote',
    emom(25, [
      meters(10, 'sled-pull', kg(125, 90)),
      calories([12, 9], 'ski-erg'),
      seconds(30, 'dead-hang'),
      calories([12, 9], 'row'),
      rest(60),
    ]),
    {
      es: 'Trineo corto y pesado: arráncalo con la cadera.',
      en: 'A short, heavy sled: start it with your hips.',
    },
  ),
];
