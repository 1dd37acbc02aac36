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
  createPercentLoad,
  createStrength,
  defineClass,
  defineWorkout,
  HALF_PER_SIDE,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
  prescribeSchemeReps,
} from '../notation';

export const CROSSFIT_HINGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Pípila',
    createStrength(5, 180, [prescribeReps(3, 'deadlift', createPercentLoad(82))]),
    createAmrap(8, [
      prescribeReps(15, 'kettlebell-swing', createKgLoad(24, 16)),
      prescribeReps(10, 'box-jump', BOX_HEIGHT),
    ]),
    {
      es: 'El swing sale de la cadera; baja del cajón con un paso.',
      en: 'Swing from your hips, and step down from the box.',
    },
  ),
  defineWorkout(
    'Machete',
    createForTime(
      12,
      [prescribeReps(8, 'power-clean', createKgLoad(60, 42.5)), prescribeReps(40, 'double-under')],
      { rounds: 5 },
    ),
    {
      es: 'Cleans de uno en uno, sin alejarte de la barra.',
      en: 'Cleans as singles, without stepping away from the bar.',
    },
  ),
  defineClass(
    'Relámpago',
    createEmom(10, [prescribeReps(2, 'power-snatch', createPercentLoad(70))]),
    createAmrap(9, [
      prescribeReps(9, 'hang-power-snatch', createKgLoad(35, 25)),
      prescribeReps(9, 'burpee-over-bar'),
    ]),
    {
      es: 'Usa agarre de gancho y lleva la barra pegada al cuerpo.',
      en: 'Use a hook grip and keep the bar close to your body.',
    },
  ),
  defineWorkout(
    'Toro Bravo',
    createForTime(
      10,
      [prescribeSchemeReps('deadlift', createKgLoad(85, 60)), prescribeSchemeReps('burpee-over-bar')],
      { repScheme: [21, 15, 9] },
    ),
    { es: 'Si la espalda se redondea, baja la carga.', en: 'If your back rounds, lower the load.' },
  ),
  defineWorkout(
    'Balero',
    createAmrap(18, [
      prescribeReps(20, 'dumbbell-snatch', { ...createKgLoad(22.5, 15), ...ALTERNATING }),
      prescribeReps(12, 'toes-to-bar'),
      prescribeMeters(200, 'run'),
    ]),
    {
      es: 'Las dos cabezas de la mancuerna tocan el piso en cada rep.',
      en: 'Both heads of the dumbbell touch the floor on every rep.',
    },
  ),
  defineClass(
    'Jaguar',
    createStrength(6, 120, [prescribeReps(2, 'clean-and-jerk', createPercentLoad(75))]),
    createForTime(
      8,
      [prescribeReps(10, 'hang-power-clean', createKgLoad(50, 35)), prescribeCalories([15, 12], 'bike')],
      { rounds: 3 },
    ),
    {
      es: 'Los 10 cleans van seguidos; vacía el tanque en la última bici.',
      en: 'Do the 10 cleans unbroken and empty the tank on the last bike.',
    },
  ),
  defineWorkout(
    'Cencerro',
    createEmom(20, [
      prescribeReps(16, 'kettlebell-swing', createKgLoad(24, 16)),
      prescribeCalories([12, 9], 'row'),
      prescribeReps(12, 'kettlebell-clean', { ...createKgLoad(24, 16), ...HALF_PER_SIDE }),
      prescribeMeters(50, 'farmers-carry', createDoubleKgLoad(24, 16)),
    ]),
    {
      es: 'Sacude las manos en cada pausa: hoy manda el agarre.',
      en: 'Shake out your hands at every break: grip decides today.',
    },
  ),
  defineWorkout(
    'Diablito',
    createAmrap(12, [
      prescribeReps(6, 'devil-press', createDoubleKgLoad(15, 10)),
      prescribeReps(12, 'dumbbell-deadlift', createDoubleKgLoad(15, 10)),
      prescribeReps(18, 'sit-up'),
    ]),
    {
      es: 'Un devil press cada 6 o 7 segundos, sin pausas largas.',
      en: 'One devil press every 6 or 7 seconds, with no long breaks.',
    },
  ),
  defineWorkout(
    'Leñador',
    createIntervals(
      15,
      [45, 15],
      [
        prescribeMaxEffort('ball-slam', createKgLoad(15, 10)),
        prescribeMaxEffort('shuttle-run'),
        prescribeMaxEffort('sandbag-clean', createKgLoad(30, 20)),
      ],
    ),
    {
      es: 'Cada tramo de 10 m cuenta como una rep. Levanta con la espalda larga.',
      en: 'Each 10 m length counts as one rep. Lift with a long back.',
    },
  ),
  defineWorkout(
    'Arriero',
    createForTime(20, [
      prescribeMeters(800, 'run'),
      prescribeReps(30, 'deadlift', createKgLoad(60, 42.5)),
      prescribeMeters(600, 'run'),
      prescribeReps(20, 'hang-power-clean', createKgLoad(60, 42.5)),
      prescribeMeters(400, 'run'),
      prescribeReps(10, 'clean-and-jerk', createKgLoad(60, 42.5)),
    ]),
    {
      es: 'Una sola barra: elige la carga pensando en los cleans.',
      en: 'One bar throughout: choose the load with the cleans in mind.',
    },
  ),
];
