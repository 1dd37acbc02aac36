import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  BOX_HEIGHT,
  calories,
  defineClass,
  defineWorkout,
  emom,
  forTime,
  HALF_PER_SIDE,
  kg,
  meters,
  reps,
  rest,
  schemeReps,
  seconds,
  strength,
} from '../notation';

export const CROSSFIT_PULL_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Mono Araña',
    amrap(15, [reps(10, 'pull-up'), reps(10, 'box-jump', BOX_HEIGHT), meters(200, 'run')]),
    { es: 'Bájate de la barra dos reps antes del fallo.', en: 'Come off the bar two reps before failure.' },
  ),
  defineWorkout(
    'Palo Encebado',
    forTime(18, [reps(2, 'rope-climb'), reps(15, 'sit-up'), meters(250, 'row')], { rounds: 5 }),
    {
      es: 'Sube con las piernas. Sin cuerda, cambia cada subida por 4 pull-ups estrictos.',
      en: 'Climb with your legs. With no rope, do 4 strict pull-ups for each climb.',
    },
  ),
  defineClass(
    'Tendedero',
    strength(5, 120, [reps(5, 'strict-pull-up')]),
    amrap(10, [reps(12, 'ring-row'), reps(8, 'burpee'), reps(30, 'double-under')]),
    {
      es: 'En las anillas, el cuerpo va recto y el pecho toca las manos.',
      en: 'On the rings, keep your body straight and bring your chest to your hands.',
    },
  ),
  defineWorkout(
    'Papantla',
    emom(16, [reps(3, 'bar-muscle-up'), calories([12, 9], 'row'), seconds(30, 'hollow-hold'), rest(60)]),
    {
      es: 'Día de técnica. Si aún no tienes muscle-up, hazlo con salto desde un cajón.',
      en: 'A skill day. If you have no muscle-up yet, jump into it from a box.',
    },
  ),
  defineWorkout(
    'Alacrán',
    forTime(9, [schemeReps('chest-to-bar-pull-up'), schemeReps('box-jump-over', BOX_HEIGHT)], {
      repScheme: [21, 15, 9],
    }),
    {
      es: 'Parte los 21 en tres series y cuida tus manos.',
      en: 'Break the 21 into three sets and look after your hands.',
    },
  ),
  defineClass(
    'Trajinera',
    strength(4, 120, [reps(8, 'bent-over-row', kg(60, 40))]),
    forTime(13, [meters(500, 'row'), reps(15, 'pull-up')], { rounds: 3 }),
    {
      es: 'Rema con las piernas para llegar con agarre a la barra.',
      en: 'Row with your legs so you reach the bar with some grip left.',
    },
  ),
  defineWorkout(
    'Columpio',
    forTime(14, [schemeReps('pull-up'), schemeReps('push-up'), schemeReps('v-up')], {
      repScheme: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
    }),
    {
      es: 'Las rondas de 10 a 7 son más de la mitad del trabajo; después acelera.',
      en: 'The rounds of 10 to 7 are over half the work; speed up after them.',
    },
  ),
  defineWorkout('Tlacuache', emom(6, [[meters(200, 'run'), reps(8, 'burpee-pull-up')]], 180), {
    es: 'Cada ronda es rápida y debe dejarte casi un minuto de descanso.',
    en: 'Each round is fast and should leave you almost a minute of rest.',
  }),
  defineWorkout(
    'Águila Real',
    amrap(14, [
      reps(3, 'ring-muscle-up'),
      calories([15, 12], 'bike'),
      reps(16, 'dumbbell-row', { ...kg(22.5, 15), ...HALF_PER_SIDE }),
    ]),
    {
      es: 'Sin muscle-up, haz 5 transiciones en anillas bajas.',
      en: 'With no muscle-up, do 5 low-ring transitions.',
    },
  ),
  defineWorkout(
    'Reata',
    forTime(24, [
      meters(800, 'run'),
      reps(40, 'pull-up'),
      reps(100, 'double-under'),
      reps(40, 'ring-row'),
      reps(100, 'double-under'),
      reps(20, 'chin-up'),
      meters(400, 'run'),
    ]),
    {
      es: 'Relaja las manos en la cuerda: las vas a necesitar hasta el final.',
      en: 'Relax your hands on the rope: you will need them to the end.',
    },
  ),
];
