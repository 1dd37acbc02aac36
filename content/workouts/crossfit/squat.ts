import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  ALTERNATING,
  BOX_HEIGHT,
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createKgLoad,
  createPercentLoad,
  createStrength,
  createTabata,
  defineClass,
  defineWorkout,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
  prescribeSchemeReps,
  prescribeSeconds,
} from '../notation';

export const CROSSFIT_SQUAT_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Molcajete',
    createStrength(5, 150, [prescribeReps(5, 'back-squat', createPercentLoad(75))]),
    createAmrap(9, [
      prescribeReps(12, 'wall-ball', createKgLoad(9, 6)),
      prescribeReps(6, 'burpee'),
      prescribeReps(30, 'double-under'),
    ]),
    {
      es: 'Los wall balls van sin soltar el balón; respira en los burpees.',
      en: 'Keep the wall balls unbroken and breathe on the burpees.',
    },
  ),
  defineWorkout(
    'Chile de Árbol',
    createForTime(
      9,
      [prescribeSchemeReps('thruster', createKgLoad(42.5, 30)), prescribeSchemeReps('bar-facing-burpee')],
      { repScheme: [15, 12, 9] },
    ),
    {
      es: 'Corto y picoso: máximo dos series por ronda de thrusters.',
      en: 'Short and hot: two sets of thrusters per round at most.',
    },
  ),
  defineWorkout(
    'Tlayuda',
    createForTime(
      22,
      [
        prescribeMeters(400, 'run'),
        prescribeReps(15, 'front-squat', createKgLoad(50, 35)),
        prescribeReps(20, 'sit-up'),
      ],
      { rounds: 4 },
    ),
    {
      es: 'La barra sale del piso. Afloja los últimos 50 m para tomarla sin pausa.',
      en: 'The bar starts on the floor. Ease off for the last 50 m so you can pick it up at once.',
    },
  ),
  defineWorkout(
    'Comal',
    createEmom(20, [
      prescribeReps(15, 'goblet-squat', createKgLoad(24, 16)),
      prescribeCalories([12, 9], 'bike'),
      prescribeReps(12, 'push-up'),
      prescribeSeconds(40, 'plank'),
    ]),
    {
      es: 'Cada minuto debe dejarte al menos 10 segundos para cambiar de estación.',
      en: 'Each minute should leave at least 10 seconds to change stations.',
    },
  ),
  defineClass(
    'Quetzal',
    createEmom(8, [prescribeReps(2, 'squat-snatch', createPercentLoad(70))], 90),
    createForTime(
      10,
      [
        prescribeReps(12, 'overhead-squat', createKgLoad(42.5, 30)),
        prescribeReps(50, 'double-under'),
        prescribeReps(12, 'v-up'),
      ],
      { rounds: 3 },
    ),
    {
      es: 'Empuja la barra hacia el techo durante toda la sentadilla.',
      en: 'Press the bar toward the ceiling through the whole squat.',
    },
  ),
  defineWorkout(
    'Piñata',
    createForTime(16, [
      prescribeReps(60, 'wall-ball', createKgLoad(9, 6)),
      prescribeReps(50, 'sit-up'),
      prescribeCalories([40, 32], 'row'),
      prescribeReps(30, 'dumbbell-squat', createDoubleKgLoad(22.5, 15)),
      prescribeReps(20, 'burpee'),
    ]),
    {
      es: 'Series cortas con pausas cortas desde el primer wall ball.',
      en: 'Short sets with short breaks from the first wall ball.',
    },
  ),
  defineWorkout(
    'Trompo',
    createAmrap(
      4,
      [
        prescribeReps(8, 'dumbbell-thruster', createDoubleKgLoad(15, 10)),
        prescribeReps(8, 'box-jump-over', BOX_HEIGHT),
      ],
      { repeatCount: 3, repeatRestSec: 120 },
    ),
    {
      es: 'Empieza de cero en cada bloque y no pierdas más de media ronda.',
      en: 'Start over in each block and drop no more than half a round.',
    },
  ),
  defineClass(
    'Obsidiana',
    createStrength(5, 150, [prescribeReps(3, 'front-squat', createPercentLoad(82))]),
    createAmrap(
      8,
      [prescribeReps(2, 'squat-clean', createKgLoad(60, 42.5)), prescribeReps(2, 'burpee-over-bar')],
      { repIncrement: 2 },
    ),
    { es: 'Cleans de uno en uno, con los codos rápidos.', en: 'Cleans as singles, with fast elbows.' },
  ),
  defineWorkout(
    'Palomitas',
    createTabata(24, [
      prescribeMaxEffort('air-squat'),
      prescribeMaxEffort('mountain-climber'),
      prescribeMaxEffort('wall-ball', createKgLoad(9, 6)),
    ]),
    {
      es: 'Ocho intervalos de cada movimiento. Fija tu número en el primero y defiéndelo.',
      en: 'Eight intervals of each movement. Set your number in the first and defend it.',
    },
  ),
  defineWorkout(
    'Garza',
    createAmrap(16, [
      prescribeReps(10, 'pistol', ALTERNATING),
      prescribeReps(10, 'toes-to-bar'),
      prescribeReps(15, 'goblet-squat', createKgLoad(24, 16)),
      prescribeMeters(200, 'run'),
    ]),
    {
      es: 'Si el talón se despega en el pistol, hazlo a un cajón.',
      en: 'If your heel lifts in the pistol, squat to a box.',
    },
  ),
];
