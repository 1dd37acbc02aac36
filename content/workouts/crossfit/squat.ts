import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  ALTERNATING,
  amrap,
  BOX_HEIGHT,
  calories,
  defineClass,
  defineWorkout,
  doubleKg,
  emom,
  forTime,
  kg,
  maxEffort,
  meters,
  percent,
  reps,
  schemeReps,
  seconds,
  strength,
  tabata,
} from '../notation';

export const CROSSFIT_SQUAT_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Molcajete',
    strength(5, 150, [reps(5, 'back-squat', percent(75))]),
    amrap(9, [reps(12, 'wall-ball', kg(9, 6)), reps(6, 'burpee'), reps(30, 'double-under')]),
    {
      es: 'Los wall balls van sin soltar el balón; respira en los burpees.',
      en: 'Keep the wall balls unbroken and breathe on the burpees.',
    },
  ),
  defineWorkout(
    'Chile de Árbol',
    forTime(9, [schemeReps('thruster', kg(42.5, 30)), schemeReps('bar-facing-burpee')], {
      repScheme: [15, 12, 9],
    }),
    {
      es: 'Corto y picoso: máximo dos series por ronda de thrusters.',
      en: 'Short and hot: two sets of thrusters per round at most.',
    },
  ),
  defineWorkout(
    'Tlayuda',
    forTime(22, [meters(400, 'run'), reps(15, 'front-squat', kg(50, 35)), reps(20, 'sit-up')], { rounds: 4 }),
    {
      es: 'La barra sale del piso. Afloja los últimos 50 m para tomarla sin pausa.',
      en: 'The bar starts on the floor. Ease off for the last 50 m so you can pick it up at once.',
    },
  ),
  defineWorkout(
    'Comal',
    emom(20, [
      reps(15, 'goblet-squat', kg(24, 16)),
      calories([12, 9], 'bike'),
      reps(12, 'push-up'),
      seconds(40, 'plank'),
    ]),
    {
      es: 'Cada minuto debe dejarte al menos 10 segundos para cambiar de estación.',
      en: 'Each minute should leave at least 10 seconds to change stations.',
    },
  ),
  defineClass(
    'Quetzal',
    emom(8, [reps(2, 'squat-snatch', percent(70))], 90),
    forTime(10, [reps(12, 'overhead-squat', kg(42.5, 30)), reps(50, 'double-under'), reps(12, 'v-up')], {
      rounds: 3,
    }),
    {
      es: 'Empuja la barra hacia el techo durante toda la sentadilla.',
      en: 'Press the bar toward the ceiling through the whole squat.',
    },
  ),
  defineWorkout(
    'Piñata',
    forTime(16, [
      reps(60, 'wall-ball', kg(9, 6)),
      reps(50, 'sit-up'),
      calories([40, 32], 'row'),
      reps(30, 'dumbbell-squat', doubleKg(22.5, 15)),
      reps(20, 'burpee'),
    ]),
    {
      es: 'Series cortas con pausas cortas desde el primer wall ball.',
      en: 'Short sets with short breaks from the first wall ball.',
    },
  ),
  defineWorkout(
    'Trompo',
    amrap(4, [reps(8, 'dumbbell-thruster', doubleKg(15, 10)), reps(8, 'box-jump-over', BOX_HEIGHT)], {
      repeatCount: 3,
      repeatRestSec: 120,
    }),
    {
      es: 'Empieza de cero en cada bloque y no pierdas más de media ronda.',
      en: 'Start over in each block and drop no more than half a round.',
    },
  ),
  defineClass(
    'Obsidiana',
    strength(5, 150, [reps(3, 'front-squat', percent(82))]),
    amrap(8, [reps(2, 'squat-clean', kg(60, 42.5)), reps(2, 'burpee-over-bar')], { repIncrement: 2 }),
    { es: 'Cleans de uno en uno, con los codos rápidos.', en: 'Cleans as singles, with fast elbows.' },
  ),
  defineWorkout(
    'Palomitas',
    tabata(24, [maxEffort('air-squat'), maxEffort('mountain-climber'), maxEffort('wall-ball', kg(9, 6))]),
    {
      es: 'Ocho intervalos de cada movimiento. Fija tu número en el primero y defiéndelo.',
      en: 'Eight intervals of each movement. Set your number in the first and defend it.',
    },
  ),
  defineWorkout(
    'Garza',
    amrap(16, [
      reps(10, 'pistol', ALTERNATING),
      reps(10, 'toes-to-bar'),
      reps(15, 'goblet-squat', kg(24, 16)),
      meters(200, 'run'),
    ]),
    {
      es: 'Si el talón se despega en el pistol, hazlo a un cajón.',
      en: 'If your heel lifts in the pistol, squat to a box.',
    },
  ),
];
