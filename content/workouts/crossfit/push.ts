import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  BOX_HEIGHT,
  BUY_IN,
  CASH_OUT,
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
} from '../notation';

export const CROSSFIT_PUSH_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Atlante',
    createStrength(5, 150, [prescribeReps(5, 'strict-press', createPercentLoad(75))]),
    createAmrap(10, [
      prescribeReps(10, 'push-up'),
      prescribeReps(10, 'box-jump', BOX_HEIGHT),
      prescribeReps(10, 'sit-up'),
    ]),
    {
      es: 'Parte las lagartijas antes de que se vuelvan lentas.',
      en: 'Break the push-ups before they turn slow.',
    },
  ),
  defineWorkout(
    'Cohete',
    createForTime(13, [prescribeReps(10, 'push-jerk', createKgLoad(52.5, 35)), prescribeMeters(200, 'run')], {
      rounds: 5,
    }),
    {
      es: 'La fuerza sale de las piernas: los 10 jerks van seguidos.',
      en: 'The power comes from your legs: do all 10 jerks unbroken.',
    },
  ),
  defineWorkout(
    'Maroma',
    createEmom(18, [
      prescribeReps(7, 'handstand-push-up'),
      prescribeCalories([12, 9], 'bike'),
      prescribeReps(2, 'wall-walk'),
    ]),
    {
      es: 'Si el cuello carga peso, cambia a pike push-ups.',
      en: 'If your neck takes the load, switch to pike push-ups.',
    },
  ),
  defineWorkout(
    'Iguana',
    createForTime(16, [
      prescribeReps(30, 'hand-release-push-up'),
      prescribeMeters(400, 'run'),
      prescribeReps(25, 'hand-release-push-up'),
      prescribeMeters(400, 'run'),
      prescribeReps(20, 'hand-release-push-up'),
      prescribeMeters(400, 'run'),
      prescribeReps(15, 'hand-release-push-up'),
    ]),
    {
      es: 'El cuerpo sube en una sola pieza, sin ondular.',
      en: 'Your body rises in one piece, without snaking.',
    },
  ),
  defineWorkout(
    'Matraca',
    createAmrap(
      3,
      [
        prescribeReps(10, 'dumbbell-push-press', createDoubleKgLoad(22.5, 15)),
        prescribeReps(30, 'double-under'),
      ],
      { repeatCount: 4, repeatRestSec: 60 },
    ),
    {
      es: 'Busca al menos dos rondas y media en cada bloque.',
      en: 'Aim for at least two and a half rounds in each block.',
    },
  ),
  defineClass(
    'Campanario',
    createEmom(7, [prescribeReps(2, 'split-jerk', createPercentLoad(80))], 120),
    createForTime(
      8,
      [prescribeSchemeReps('push-press', createKgLoad(42.5, 30)), prescribeSchemeReps('bar-facing-burpee')],
      { repScheme: [15, 12, 9] },
    ),
    { es: 'Baja la barra directo al siguiente impulso.', en: 'Lower the bar straight into the next dip.' },
  ),
  defineWorkout(
    'Luchador',
    createAmrap(16, [
      prescribeReps(8, 'ring-dip'),
      prescribeReps(12, 'toes-to-bar'),
      prescribeReps(12, 'push-up'),
      prescribeCalories([15, 12], 'row'),
    ]),
    {
      es: 'Usa una liga en los fondos si no controlas la bajada.',
      en: 'Use a band on the dips if you cannot control the descent.',
    },
  ),
  defineClass(
    'Tortillero',
    createStrength(5, 150, [prescribeReps(5, 'bench-press', createPercentLoad(75))]),
    createTabata(16, [prescribeMaxEffort('push-up'), prescribeMaxEffort('bike')]),
    {
      es: 'En la bici cuentan las calorías. Apoya las rodillas antes de perder la forma.',
      en: 'The bike counts calories. Drop to your knees before you lose form.',
    },
  ),
  defineWorkout(
    'Murciélago',
    createAmrap(11, [prescribeReps(1, 'wall-walk'), prescribeReps(1, 'burpee-box-jump', BOX_HEIGHT)], {
      repIncrement: 1,
    }),
    {
      es: 'Baja de la pared con el mismo control con el que subes.',
      en: 'Come down the wall with the same control you go up with.',
    },
  ),
  defineWorkout(
    'Mariachi',
    createForTime(
      20,
      [
        prescribeMeters(800, 'run', BUY_IN),
        prescribeReps(15, 'shoulder-to-overhead', createKgLoad(42.5, 30)),
        prescribeReps(20, 'sit-up'),
        prescribeReps(15, 'push-up'),
        prescribeMeters(800, 'run', CASH_OUT),
      ],
      { rounds: 3 },
    ),
    {
      es: 'La segunda carrera no debería costarte más de 30 segundos extra.',
      en: 'The second run should take no more than 30 seconds longer.',
    },
  ),
];
