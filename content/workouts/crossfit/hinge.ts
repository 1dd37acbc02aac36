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
  percent,
  reps,
  schemeReps,
  strength,
} from '../notation';

export const CROSSFIT_HINGE_WORKOUTS: readonly WorkoutTemplate[] = [
  defineClass(
    'Pípila',
    strength(5, 180, [reps(3, 'deadlift', percent(82))]),
    amrap(8, [reps(15, 'kettlebell-swing', kg(24, 16)), reps(10, 'box-jump', BOX_HEIGHT)]),
    {
      es: 'El swing sale de la cadera; baja del cajón con un paso.',
      en: 'Swing from your hips, and step down from the box.',
    },
  ),
  defineWorkout(
    'Machete',
    forTime(12, [reps(8, 'power-clean', kg(60, 42.5)), reps(40, 'double-under')], { rounds: 5 }),
    {
      es: 'Cleans de uno en uno, sin alejarte de la barra.',
      en: 'Cleans as singles, without stepping away from the bar.',
    },
  ),
  defineClass(
    'Relámpago',
    emom(10, [reps(2, 'power-snatch', percent(70))]),
    amrap(9, [reps(9, 'hang-power-snatch', kg(35, 25)), reps(9, 'burpee-over-bar')]),
    {
      es: 'Usa agarre de gancho y lleva la barra pegada al cuerpo.',
      en: 'Use a hook grip and keep the bar close to your body.',
    },
  ),
  defineWorkout(
    'Toro Bravo',
    forTime(10, [schemeReps('deadlift', kg(85, 60)), schemeReps('burpee-over-bar')], {
      repScheme: [21, 15, 9],
    }),
    { es: 'Si la espalda se redondea, baja la carga.', en: 'If your back rounds, lower the load.' },
  ),
  defineWorkout(
    'Balero',
    amrap(18, [
      reps(20, 'dumbbell-snatch', { ...kg(22.5, 15), ...ALTERNATING }),
      reps(12, 'toes-to-bar'),
      meters(200, 'run'),
    ]),
    {
      es: 'Las dos cabezas de la mancuerna tocan el piso en cada rep.',
      en: 'Both heads of the dumbbell touch the floor on every rep.',
    },
  ),
  defineClass(
    'Jaguar',
    strength(6, 120, [reps(2, 'clean-and-jerk', percent(75))]),
    forTime(8, [reps(10, 'hang-power-clean', kg(50, 35)), calories([15, 12], 'bike')], { rounds: 3 }),
    {
      es: 'Los 10 cleans van seguidos; vacía el tanque en la última bici.',
      en: 'Do the 10 cleans unbroken and empty the tank on the last bike.',
    },
  ),
  defineWorkout(
    'Cencerro',
    emom(20, [
      reps(16, 'kettlebell-swing', kg(24, 16)),
      calories([12, 9], 'row'),
      reps(12, 'kettlebell-clean', { ...kg(24, 16), ...HALF_PER_SIDE }),
      meters(50, 'farmers-carry', doubleKg(24, 16)),
    ]),
    {
      es: 'Sacude las manos en cada pausa: hoy manda el agarre.',
      en: 'Shake out your hands at every break: grip decides today.',
    },
  ),
  defineWorkout(
    'Diablito',
    amrap(12, [
      reps(6, 'devil-press', doubleKg(15, 10)),
      reps(12, 'dumbbell-deadlift', doubleKg(15, 10)),
      reps(18, 'sit-up'),
    ]),
    {
      es: 'Un devil press cada 6 o 7 segundos, sin pausas largas.',
      en: 'One devil press every 6 or 7 seconds, with no long breaks.',
    },
  ),
  defineWorkout(
    'Leñador',
    intervals(
      15,
      [45, 15],
      [maxEffort('ball-slam', kg(15, 10)), maxEffort('shuttle-run'), maxEffort('sandbag-clean', kg(30, 20))],
    ),
    {
      es: 'Cada tramo de 10 m cuenta como una rep. Levanta con la espalda larga.',
      en: 'Each 10 m length counts as one rep. Lift with a long back.',
    },
  ),
  defineWorkout(
    'Arriero',
    forTime(20, [
      meters(800, 'run'),
      reps(30, 'deadlift', kg(60, 42.5)),
      meters(600, 'run'),
      reps(20, 'hang-power-clean', kg(60, 42.5)),
      meters(400, 'run'),
      reps(10, 'clean-and-jerk', kg(60, 42.5)),
    ]),
    {
      es: 'Una sola barra: elige la carga pensando en los cleans.',
      en: 'One bar throughout: choose the load with the cleans in mind.',
    },
  ),
];
