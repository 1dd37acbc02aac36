import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  ALTERNATING,
  BOX_HEIGHT,
  createAmrap,
  createDoubleKgLoad,
  createEmom,
  createForTime,
  createIntervals,
  createKgLoad,
  createStrength,
  createTabata,
  defineClass,
  defineWorkout,
  HALF_PER_SIDE,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
  prescribeSchemeReps,
  prescribeSeconds,
} from '../notation';

export const CROSSFIT_LUNGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Tepozteco',
    createAmrap(20, [
      prescribeReps(30, 'box-step-up', BOX_HEIGHT),
      prescribeMeters(200, 'run'),
      prescribeReps(15, 'sit-up'),
    ]),
    {
      es: 'Paso de subida al cerro: constante y sin detenerte.',
      en: 'A hill-climbing pace: steady, with no stops.',
    },
  ),
  defineWorkout(
    'Zapateado',
    createForTime(13, [prescribeSchemeReps('walking-lunge'), prescribeSchemeReps('double-under')], {
      repScheme: [50, 40, 30, 20, 10],
    }),
    {
      es: 'La rodilla roza el piso en cada paso, sin golpearlo.',
      en: 'Your knee brushes the floor on every step without hitting it.',
    },
  ),
  defineClass(
    'Huarache',
    createStrength(4, 120, [
      prescribeReps(12, 'back-rack-lunge', { ...createKgLoad(50, 35), ...ALTERNATING }),
    ]),
    createAmrap(10, [
      prescribeReps(16, 'jumping-lunge'),
      prescribeReps(10, 'toes-to-bar'),
      prescribeCalories([10, 8], 'bike'),
    ]),
    {
      es: 'Cae suave. Si pierdes el equilibrio, cambia a desplantes hacia atrás.',
      en: 'Land softly. If you lose your balance, switch to reverse lunges.',
    },
  ),
  defineWorkout(
    'Peregrino',
    createForTime(
      25,
      [
        prescribeMeters(400, 'run'),
        prescribeReps(24, 'dumbbell-lunge', { ...createDoubleKgLoad(15, 10), ...ALTERNATING }),
        prescribeMeters(100, 'farmers-carry', createDoubleKgLoad(24, 16)),
      ],
      { rounds: 4 },
    ),
    {
      es: 'Hombros atrás y pasos cortos en el farmers carry.',
      en: 'Shoulders back and short steps on the farmers carry.',
    },
  ),
  defineWorkout(
    'Chapulín',
    createIntervals(
      16,
      [40, 20],
      [
        prescribeMaxEffort('jumping-lunge'),
        prescribeMaxEffort('row'),
        prescribeMaxEffort('box-step-over', BOX_HEIGHT),
        prescribeMaxEffort('sit-up'),
      ],
    ),
    {
      es: 'Trabaja los 40 segundos completos; en el remo cuentan las calorías.',
      en: 'Work the full 40 seconds; the row counts calories.',
    },
  ),
  defineWorkout(
    'Charro',
    createForTime(
      14,
      [
        prescribeReps(14, 'front-rack-lunge', { ...createKgLoad(42.5, 30), ...ALTERNATING }),
        prescribeReps(10, 'burpee-over-bar'),
      ],
      { rounds: 5 },
    ),
    {
      es: 'Codos arriba y los 14 desplantes sin bajar la barra.',
      en: 'Elbows up, and all 14 lunges without putting the bar down.',
    },
  ),
  defineClass(
    'Zancos',
    createStrength(4, 90, [
      prescribeReps(16, 'bulgarian-split-squat', { ...createDoubleKgLoad(15, 10), ...HALF_PER_SIDE }),
      prescribeSeconds(40, 'side-plank', HALF_PER_SIDE),
    ]),
    createTabata(16, [prescribeMaxEffort('reverse-lunge'), prescribeMaxEffort('up-down')]),
    { es: 'Extiende la cadera por completo en cada rep.', en: 'Extend your hips fully on every rep.' },
  ),
  defineWorkout(
    'Abanderado',
    createAmrap(12, [
      prescribeReps(12, 'overhead-lunge', { ...createKgLoad(35, 25), ...ALTERNATING }),
      prescribeReps(9, 'knees-to-elbow'),
      prescribeReps(36, 'double-under'),
    ]),
    {
      es: 'Brazos bloqueados y costillas abajo con la barra arriba.',
      en: 'Lock your arms and keep your ribs down with the bar overhead.',
    },
  ),
  defineWorkout(
    'Pirámide',
    createForTime(19, [
      prescribeReps(20, 'box-step-over', createDoubleKgLoad(15, 10)),
      prescribeMeters(400, 'run'),
      prescribeReps(60, 'walking-lunge'),
      prescribeCalories([40, 32], 'bike'),
      prescribeReps(60, 'walking-lunge'),
      prescribeMeters(400, 'run'),
      prescribeReps(20, 'box-step-over', createDoubleKgLoad(15, 10)),
    ]),
    {
      es: 'La bici es la cima: intenta bajar tan rápido como subiste.',
      en: 'The bike is the top: try to come down as fast as you went up.',
    },
  ),
  defineWorkout(
    'Danzón',
    createEmom(24, [
      prescribeReps(14, 'dumbbell-lunge', { ...createDoubleKgLoad(22.5, 15), ...ALTERNATING }),
      prescribeCalories([12, 9], 'ski-erg'),
      prescribeReps(14, 'box-step-up', BOX_HEIGHT),
      prescribeSeconds(30, 'hollow-hold'),
    ]),
    {
      es: 'Sin prisa y con buena postura; termina cada minuto con aire.',
      en: 'Unhurried and upright; finish each minute with breath to spare.',
    },
  ),
];
