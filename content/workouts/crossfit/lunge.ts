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
  HALF_PER_SIDE,
  intervals,
  kg,
  maxEffort,
  meters,
  reps,
  schemeReps,
  seconds,
  strength,
  tabata,
} from '../notation';

export const CROSSFIT_LUNGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Tepozteco',
    amrap(20, [reps(30, 'box-step-up', BOX_HEIGHT), meters(200, 'run'), reps(15, 'sit-up')]),
    {
      es: 'Paso de subida al cerro: constante y sin detenerte.',
      en: 'A hill-climbing pace: steady, with no stops.',
    },
  ),
  defineWorkout(
    'Zapateado',
    forTime(13, [schemeReps('walking-lunge'), schemeReps('double-under')], {
      repScheme: [50, 40, 30, 20, 10],
    }),
    {
      es: 'La rodilla roza el piso en cada paso, sin golpearlo.',
      en: 'Your knee brushes the floor on every step without hitting it.',
    },
  ),
  defineClass(
    'Huarache',
    strength(4, 120, [reps(12, 'back-rack-lunge', { ...kg(50, 35), ...ALTERNATING })]),
    amrap(10, [reps(16, 'jumping-lunge'), reps(10, 'toes-to-bar'), calories([10, 8], 'bike')]),
    {
      es: 'Cae suave. Si pierdes el equilibrio, cambia a desplantes hacia atrás.',
      en: 'Land softly. If you lose your balance, switch to reverse lunges.',
    },
  ),
  defineWorkout(
    'Peregrino',
    forTime(
      25,
      [
        meters(400, 'run'),
        reps(24, 'dumbbell-lunge', { ...doubleKg(15, 10), ...ALTERNATING }),
        meters(100, 'farmers-carry', doubleKg(24, 16)),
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
    intervals(
      16,
      [40, 20],
      [
        maxEffort('jumping-lunge'),
        maxEffort('row'),
        maxEffort('box-step-over', BOX_HEIGHT),
        maxEffort('sit-up'),
      ],
    ),
    {
      es: 'Trabaja los 40 segundos completos; en el remo cuentan las calorías.',
      en: 'Work the full 40 seconds; the row counts calories.',
    },
  ),
  defineWorkout(
    'Charro',
    forTime(
      14,
      [reps(14, 'front-rack-lunge', { ...kg(42.5, 30), ...ALTERNATING }), reps(10, 'burpee-over-bar')],
      { rounds: 5 },
    ),
    {
      es: 'Codos arriba y los 14 desplantes sin bajar la barra.',
      en: 'Elbows up, and all 14 lunges without putting the bar down.',
    },
  ),
  defineClass(
    'Zancos',
    strength(4, 90, [
      reps(16, 'bulgarian-split-squat', { ...doubleKg(15, 10), ...HALF_PER_SIDE }),
      seconds(40, 'side-plank', HALF_PER_SIDE),
    ]),
    tabata(16, [maxEffort('reverse-lunge'), maxEffort('up-down')]),
    { es: 'Extiende la cadera por completo en cada rep.', en: 'Extend your hips fully on every rep.' },
  ),
  defineWorkout(
    'Abanderado',
    amrap(12, [
      reps(12, 'overhead-lunge', { ...kg(35, 25), ...ALTERNATING }),
      reps(9, 'knees-to-elbow'),
      reps(36, 'double-under'),
    ]),
    {
      es: 'Brazos bloqueados y costillas abajo con la barra arriba.',
      en: 'Lock your arms and keep your ribs down with the bar overhead.',
    },
  ),
  defineWorkout(
    'Pirámide',
    forTime(19, [
      reps(20, 'box-step-over', doubleKg(15, 10)),
      meters(400, 'run'),
      reps(60, 'walking-lunge'),
      calories([40, 32], 'bike'),
      reps(60, 'walking-lunge'),
      meters(400, 'run'),
      reps(20, 'box-step-over', doubleKg(15, 10)),
    ]),
    {
      es: 'La bici es la cima: intenta bajar tan rápido como subiste.',
      en: 'The bike is the top: try to come down as fast as you went up.',
    },
  ),
  defineWorkout(
    'Danzón',
    emom(24, [
      reps(14, 'dumbbell-lunge', { ...doubleKg(22.5, 15), ...ALTERNATING }),
      calories([12, 9], 'ski-erg'),
      reps(14, 'box-step-up', BOX_HEIGHT),
      seconds(30, 'hollow-hold'),
    ]),
    {
      es: 'Sin prisa y con buena postura; termina cada minuto con aire.',
      en: 'Unhurried and upright; finish each minute with breath to spare.',
    },
  ),
];
