import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createHyrox,
  createIntervals,
  createKgLoad,
  createPercentLoad,
  createStrength,
  defineClass,
  defineWorkout,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
} from '../notation';

export const HYROX_SQUAT_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Juego de Pelota',
    createHyrox(26, [
      prescribeMeters(800, 'run'),
      prescribeReps(40, 'wall-ball', createKgLoad(6, 4)),
      prescribeMeters(800, 'run'),
      prescribeReps(35, 'wall-ball', createKgLoad(6, 4)),
      prescribeMeters(800, 'run'),
      prescribeReps(25, 'wall-ball', createKgLoad(6, 4)),
    ]),
    {
      es: 'Son los 100 wall balls de la carrera: ensaya cómo los vas a partir.',
      en: "These are the race's 100 wall balls: rehearse how you will break them up.",
    },
  ),
  defineClass(
    'Metate',
    createStrength(4, 150, [prescribeReps(6, 'back-squat', createPercentLoad(72))]),
    createAmrap(12, [prescribeReps(20, 'wall-ball', createKgLoad(6, 4)), prescribeMeters(200, 'run')]),
    {
      es: 'Aprende a correr con las piernas pesadas: pasos cortos y rápidos.',
      en: 'Learn to run on heavy legs: short, quick steps.',
    },
  ),
  defineWorkout(
    'Frontón',
    createEmom(24, [
      prescribeReps(15, 'wall-ball', createKgLoad(9, 6)),
      prescribeCalories([12, 9], 'ski-erg'),
      prescribeReps(15, 'goblet-squat', createKgLoad(24, 16)),
      prescribeMeters(100, 'shuttle-run'),
    ]),
    {
      es: 'El balón pesa más que el de Open para que el de la carrera se sienta ligero.',
      en: 'The ball is heavier than the Open one so that race day feels light.',
    },
  ),
  defineWorkout(
    'Cazuela',
    createForTime(
      28,
      [
        prescribeMeters(500, 'row'),
        prescribeReps(20, 'dumbbell-thruster', createDoubleKgLoad(15, 10)),
        prescribeReps(30, 'air-squat'),
        prescribeMeters(200, 'run'),
      ],
      { rounds: 4 },
    ),
    {
      es: 'Rompe el paralelo en cada sentadilla, como con un juez enfrente.',
      en: 'Break parallel on every squat, as if a judge were watching.',
    },
  ),
  defineWorkout(
    'Géiser',
    createIntervals(
      18,
      [60, 30],
      [
        prescribeMaxEffort('wall-ball', createKgLoad(6, 4)),
        prescribeMaxEffort('bike'),
        prescribeMaxEffort('jump-squat'),
      ],
    ),
    {
      es: 'Descansa los brazos mientras el balón está en el aire.',
      en: 'Rest your arms while the ball is in the air.',
    },
  ),
  defineWorkout(
    'Último Jalón',
    createForTime(14, [prescribeMeters(1000, 'run'), prescribeReps(100, 'wall-ball', createKgLoad(6, 4))]),
    {
      es: 'El cierre de la carrera. Ninguna pausa dura más de tres respiraciones.',
      en: 'The end of the race. No break lasts more than three breaths.',
    },
  ),
];
