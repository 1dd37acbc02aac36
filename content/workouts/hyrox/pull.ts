import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  createAmrap,
  createEmom,
  createForTime,
  createHyrox,
  createIntervals,
  createKgLoad,
  createStrength,
  defineClass,
  defineWorkout,
  HALF_PER_SIDE,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
  prescribeRest,
  prescribeSeconds,
} from '../notation';

export const HYROX_PULL_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Atarraya',
    createHyrox(30, [
      prescribeMeters(1000, 'run'),
      prescribeMeters(1000, 'ski-erg'),
      prescribeMeters(1000, 'run'),
      prescribeMeters(50, 'sled-pull', createKgLoad(103, 78)),
      prescribeMeters(500, 'run'),
      prescribeMeters(25, 'sled-pull', createKgLoad(103, 78)),
    ]),
    {
      es: 'Jala el trineo caminando hacia atrás, con los brazos largos.',
      en: 'Pull the sled by walking backward, with long arms.',
    },
  ),
  defineWorkout(
    'Ancla',
    createEmom(
      6,
      [[prescribeMeters(25, 'sled-pull', createKgLoad(103, 78)), prescribeMeters(200, 'run')]],
      240,
    ),
    {
      es: 'Mantén la cuerda tensa y fuera de tus pies.',
      en: 'Keep the rope taut and clear of your feet.',
    },
  ),
  defineClass(
    'Panga',
    createStrength(4, 90, [
      prescribeReps(8, 'bent-over-row', createKgLoad(50, 35)),
      prescribeReps(5, 'strict-pull-up'),
    ]),
    createIntervals(5, [120, 60], [prescribeMaxEffort('row')]),
    {
      es: 'Rema un poco más rápido que en carrera y suma las calorías.',
      en: 'Row a little faster than race pace and add up the calories.',
    },
  ),
  defineWorkout(
    'Nevado',
    createAmrap(24, [
      prescribeMeters(400, 'ski-erg'),
      prescribeReps(15, 'ring-row'),
      prescribeMeters(300, 'run'),
      prescribeReps(16, 'dumbbell-row', { ...createKgLoad(22.5, 15), ...HALF_PER_SIDE }),
    ]),
    {
      es: 'En el SkiErg deja caer tu peso; los brazos solo terminan el jalón.',
      en: 'On the SkiErg, drop your weight; your arms only finish the pull.',
    },
  ),
  defineWorkout(
    'Lazo',
    createForTime(
      25,
      [
        prescribeMeters(500, 'row'),
        prescribeMeters(25, 'sled-pull', createKgLoad(103, 78)),
        prescribeReps(8, 'pull-up'),
        prescribeMeters(400, 'run'),
      ],
      { rounds: 3 },
    ),
    {
      es: 'Abre y cierra las manos al correr para recuperar el agarre.',
      en: 'Open and close your hands as you run to get your grip back.',
    },
  ),
  defineWorkout(
    'Cenote',
    createEmom(25, [
      prescribeMeters(10, 'sled-pull', createKgLoad(125, 90)),
      prescribeCalories([12, 9], 'ski-erg'),
      prescribeSeconds(30, 'dead-hang'),
      prescribeCalories([12, 9], 'row'),
      prescribeRest(60),
    ]),
    {
      es: 'Trineo corto y pesado: arráncalo con la cadera.',
      en: 'A short, heavy sled: start it with your hips.',
    },
  ),
];
