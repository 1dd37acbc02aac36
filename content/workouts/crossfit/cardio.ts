import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  amrap,
  BOX_HEIGHT,
  calories,
  defineWorkout,
  emom,
  forTime,
  intervals,
  maxEffort,
  meters,
  reps,
  rest,
  seconds,
  tabata,
} from '../notation';

export const CROSSFIT_CARDIO_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout('Correcaminos', emom(6, [meters(400, 'run')], 210), {
    es: 'Las seis vueltas deben quedar a menos de 5 segundos entre sí.',
    en: 'All six laps should be within 5 seconds of each other.',
  }),
  defineWorkout('Xochimilco', amrap(30, [meters(500, 'row'), meters(400, 'run'), seconds(30, 'plank')]), {
    es: 'Día suave: ve a un ritmo que te deje platicar.',
    en: 'An easy day: keep a pace that lets you talk.',
  }),
  defineWorkout('Habanero', intervals(8, [30, 90], [maxEffort('bike')]), {
    es: 'Cada sprint va a tope. Pedalea suave en el descanso y suma las calorías.',
    en: 'Every sprint is all out. Pedal gently in the rest and add up the calories.',
  }),
  defineWorkout(
    'Carrusel',
    emom(25, [
      calories([12, 9], 'row'),
      reps(40, 'double-under'),
      calories([12, 9], 'bike'),
      reps(9, 'burpee'),
      rest(60),
    ]),
    {
      es: 'Si una estación pasa de 50 segundos, quítale un par de reps.',
      en: 'If a station takes over 50 seconds, drop a couple of reps.',
    },
  ),
  defineWorkout(
    'Malecón',
    forTime(28, [
      meters(1600, 'run'),
      reps(50, 'sit-up'),
      meters(1000, 'row'),
      reps(100, 'double-under'),
      meters(800, 'run'),
    ]),
    {
      es: 'Corre los últimos 800 m más rápido que los primeros.',
      en: 'Run the last 800 m faster than the first.',
    },
  ),
  defineWorkout('Colibrí', amrap(12, [reps(40, 'double-under'), reps(8, 'burpee'), meters(200, 'run')]), {
    es: 'Hombros sueltos en la cuerda. Puedes cambiar a 80 saltos sencillos.',
    en: 'Keep your shoulders loose on the rope. You can do 80 single unders instead.',
  }),
  defineWorkout('Marea', intervals(5, [180, 90], [maxEffort('row')]), {
    es: 'Entre 24 y 28 paladas por minuto. Suma las calorías de los cinco intervalos.',
    en: 'Hold 24 to 28 strokes a minute. Add up the calories of all five intervals.',
  }),
  defineWorkout(
    'Hora Pico',
    forTime(
      19,
      [calories([20, 16], 'bike'), reps(15, 'burpee-box-jump-over', BOX_HEIGHT), meters(400, 'run')],
      { rounds: 3 },
    ),
    {
      es: 'Sal de la bici con piernas: la ronda se gana en el cajón.',
      en: 'Leave the bike with legs to spare: the round is won at the box.',
    },
  ),
  defineWorkout(
    'Torbellino',
    tabata(32, [
      maxEffort('ski-erg'),
      maxEffort('up-down'),
      maxEffort('single-under'),
      maxEffort('hollow-rock'),
    ]),
    {
      es: 'Deja todo a la mano: solo hay 10 segundos para cambiar.',
      en: 'Keep everything close: you have only 10 seconds to change.',
    },
  ),
  defineWorkout(
    'Periférico',
    amrap(6, [meters(200, 'run'), calories([12, 9], 'row'), reps(6, 'burpee-over-rower')], {
      repeatCount: 3,
      repeatRestSec: 120,
    }),
    {
      es: 'Primer bloque cómodo, segundo firme y tercero con todo.',
      en: 'First block comfortable, second firm, third with everything you have.',
    },
  ),
];
