import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  BOX_HEIGHT,
  BUY_IN,
  calories,
  CASH_OUT,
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
  strength,
  tabata,
} from '../notation';

export const CROSSFIT_PUSH_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Atlante',
    strength(5, 150, [reps(5, 'strict-press', percent(75))]),
    amrap(10, [reps(10, 'push-up'), reps(10, 'box-jump', BOX_HEIGHT), reps(10, 'sit-up')]),
    {
      es: 'Parte las lagartijas antes de que se vuelvan lentas.',
      en: 'Break the push-ups before they turn slow.',
    },
  ),
  defineWorkout(
    'Cohete',
    forTime(13, [reps(10, 'push-jerk', kg(52.5, 35)), meters(200, 'run')], { rounds: 5 }),
    {
      es: 'La fuerza sale de las piernas: los 10 jerks van seguidos.',
      en: 'The power comes from your legs: do all 10 jerks unbroken.',
    },
  ),
  defineWorkout(
    'Maroma',
    emom(18, [reps(7, 'handstand-push-up'), calories([12, 9], 'bike'), reps(2, 'wall-walk')]),
    {
      es: 'Si el cuello carga peso, cambia a pike push-ups.',
      en: 'If your neck takes the load, switch to pike push-ups.',
    },
  ),
  defineWorkout(
    'Iguana',
    forTime(16, [
      reps(30, 'hand-release-push-up'),
      meters(400, 'run'),
      reps(25, 'hand-release-push-up'),
      meters(400, 'run'),
      reps(20, 'hand-release-push-up'),
      meters(400, 'run'),
      reps(15, 'hand-release-push-up'),
    ]),
    {
      es: 'El cuerpo sube en una sola pieza, sin ondular.',
      en: 'Your body rises in one piece, without snaking.',
    },
  ),
  defineWorkout(
    'Matraca',
    amrap(3, [reps(10, 'dumbbell-push-press', doubleKg(22.5, 15)), reps(30, 'double-under')], {
      repeatCount: 4,
      repeatRestSec: 60,
    }),
    {
      es: 'Busca al menos dos rondas y media en cada bloque.',
      en: 'Aim for at least two and a half rounds in each block.',
    },
  ),
  defineClass(
    'Campanario',
    emom(7, [reps(2, 'split-jerk', percent(80))], 120),
    forTime(8, [schemeReps('push-press', kg(42.5, 30)), schemeReps('bar-facing-burpee')], {
      repScheme: [15, 12, 9],
    }),
    { es: 'Baja la barra directo al siguiente impulso.', en: 'Lower the bar straight into the next dip.' },
  ),
  defineWorkout(
    'Luchador',
    amrap(16, [reps(8, 'ring-dip'), reps(12, 'toes-to-bar'), reps(12, 'push-up'), calories([15, 12], 'row')]),
    {
      es: 'Usa una liga en los fondos si no controlas la bajada.',
      en: 'Use a band on the dips if you cannot control the descent.',
    },
  ),
  defineClass(
    'Tortillero',
    strength(5, 150, [reps(5, 'bench-press', percent(75))]),
    tabata(16, [maxEffort('push-up'), maxEffort('bike')]),
    {
      es: 'En la bici cuentan las calorías. Apoya las rodillas antes de perder la forma.',
      en: 'The bike counts calories. Drop to your knees before you lose form.',
    },
  ),
  defineWorkout(
    'Murciélago',
    amrap(11, [reps(1, 'wall-walk'), reps(1, 'burpee-box-jump', BOX_HEIGHT)], { repIncrement: 1 }),
    {
      es: 'Baja de la pared con el mismo control con el que subes.',
      en: 'Come down the wall with the same control you go up with.',
    },
  ),
  defineWorkout(
    'Mariachi',
    forTime(
      20,
      [
        meters(800, 'run', BUY_IN),
        reps(15, 'shoulder-to-overhead', kg(42.5, 30)),
        reps(20, 'sit-up'),
        reps(15, 'push-up'),
        meters(800, 'run', CASH_OUT),
      ],
      { rounds: 3 },
    ),
    {
      es: 'La segunda carrera no debería costarte más de 30 segundos extra.',
      en: 'The second run should take no more than 30 seconds longer.',
    },
  ),
];
