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
  intervals,
  kg,
  maxEffort,
  meters,
  percent,
  reps,
  strength,
} from '../notation';

export const HYROX_SQUAT_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Juego de Pelota',
    hyrox(26, [
      meters(800, 'run'),
      reps(40, 'wall-ball', kg(6, 4)),
      meters(800, 'run'),
      reps(35, 'wall-ball', kg(6, 4)),
      meters(800, 'run'),
      reps(25, 'wall-ball', kg(6, 4)),
    ]),
    {
      es: 'Son los 100 wall balls de la carrera: ensaya cómo los vas a partir.',
      en: "These are the race's 100 wall balls: rehearse how you will break them up.",
    },
  ),
  defineClass(
    'Metate',
    strength(4, 150, [reps(6, 'back-squat', percent(72))]),
    amrap(12, [reps(20, 'wall-ball', kg(6, 4)), meters(200, 'run')]),
    {
      es: 'Aprende a correr con las piernas pesadas: pasos cortos y rápidos.',
      en: 'Learn to run on heavy legs: short, quick steps.',
    },
  ),
  defineWorkout(
    'Frontón',
    emom(24, [
      reps(15, 'wall-ball', kg(9, 6)),
      calories([12, 9], 'ski-erg'),
      reps(15, 'goblet-squat', kg(24, 16)),
      meters(100, 'shuttle-run'),
    ]),
    {
      es: 'El balón pesa más que el de Open para que el de la carrera se sienta ligero.',
      en: 'The ball is heavier than the Open one so that race day feels light.',
    },
  ),
  defineWorkout(
    'Cazuela',
    forTime(
      28,
      [
        meters(500, 'row'),
        reps(20, 'dumbbell-thruster', doubleKg(15, 10)),
        reps(30, 'air-squat'),
        meters(200, 'run'),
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
    intervals(18, [60, 30], [maxEffort('wall-ball', kg(6, 4)), maxEffort('bike'), maxEffort('jump-squat')]),
    {
      es: 'Descansa los brazos mientras el balón está en el aire.',
      en: 'Rest your arms while the ball is in the air.',
    },
  ),
  defineWorkout('Último Jalón', forTime(14, [meters(1000, 'run'), reps(100, 'wall-ball', kg(6, 4))]), {
    es: 'El cierre de la carrera. Ninguna pausa dura más de tres respiraciones.',
    en: 'The end of the race. No break lasts more than three breaths.',
  }),
];
