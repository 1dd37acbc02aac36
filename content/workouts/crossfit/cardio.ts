import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  BOX_HEIGHT,
  createAmrap,
  createEmom,
  createForTime,
  createIntervals,
  createTabata,
  defineWorkout,
  prescribeCalories,
  prescribeMaxEffort,
  prescribeMeters,
  prescribeReps,
  prescribeRest,
  prescribeSeconds,
} from '../notation';

export const CROSSFIT_CARDIO_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout('Correcaminos', createEmom(6, [prescribeMeters(400, 'run')], 210), {
    es: 'Las seis vueltas deben quedar a menos de 5 segundos entre sí.',
    en: 'All six laps should be within 5 seconds of each other.',
  }),
  defineWorkout(
    'Xochimilco',
    createAmrap(30, [
      prescribeMeters(500, 'row'),
      prescribeMeters(400, 'run'),
      prescribeSeconds(30, 'plank'),
    ]),
    {
      es: 'Día suave: ve a un ritmo que te deje platicar.',
      en: 'An easy day: keep a pace that lets you talk.',
    },
  ),
  defineWorkout('Habanero', createIntervals(8, [30, 90], [prescribeMaxEffort('bike')]), {
    es: 'Cada sprint va a tope. Pedalea suave en el descanso y suma las calorías.',
    en: 'Every sprint is all out. Pedal gently in the rest and add up the calories.',
  }),
  defineWorkout(
    'Carrusel',
    createEmom(25, [
      prescribeCalories([12, 9], 'row'),
      prescribeReps(40, 'double-under'),
      prescribeCalories([12, 9], 'bike'),
      prescribeReps(9, 'burpee'),
      prescribeRest(60),
    ]),
    {
      es: 'Si una estación pasa de 50 segundos, quítale un par de reps.',
      en: 'If a station takes over 50 seconds, drop a couple of reps.',
    },
  ),
  defineWorkout(
    'Malecón',
    createForTime(28, [
      prescribeMeters(1600, 'run'),
      prescribeReps(50, 'sit-up'),
      prescribeMeters(1000, 'row'),
      prescribeReps(100, 'double-under'),
      prescribeMeters(800, 'run'),
    ]),
    {
      es: 'Corre los últimos 800 m más rápido que los primeros.',
      en: 'Run the last 800 m faster than the first.',
    },
  ),
  defineWorkout(
    'Colibrí',
    createAmrap(12, [
      prescribeReps(40, 'double-under'),
      prescribeReps(8, 'burpee'),
      prescribeMeters(200, 'run'),
    ]),
    {
      es: 'Hombros sueltos en la cuerda. Puedes cambiar a 80 saltos sencillos.',
      en: 'Keep your shoulders loose on the rope. You can do 80 single unders instead.',
    },
  ),
  defineWorkout('Marea', createIntervals(5, [180, 90], [prescribeMaxEffort('row')]), {
    es: 'Entre 24 y 28 paladas por minuto. Suma las calorías de los cinco intervalos.',
    en: 'Hold 24 to 28 strokes a minute. Add up the calories of all five intervals.',
  }),
  defineWorkout(
    'Hora Pico',
    createForTime(
      19,
      [
        prescribeCalories([20, 16], 'bike'),
        prescribeReps(15, 'burpee-box-jump-over', BOX_HEIGHT),
        prescribeMeters(400, 'run'),
      ],
      { rounds: 3 },
    ),
    {
      es: 'Sal de la bici con piernas: la ronda se gana en el cajón.',
      en: 'Leave the bike with legs to spare: the round is won at the box.',
    },
  ),
  defineWorkout(
    'Torbellino',
    createTabata(32, [
      prescribeMaxEffort('ski-erg'),
      prescribeMaxEffort('up-down'),
      prescribeMaxEffort('single-under'),
      prescribeMaxEffort('hollow-rock'),
    ]),
    {
      es: 'Deja todo a la mano: solo hay 10 segundos para cambiar.',
      en: 'Keep everything close: you have only 10 seconds to change.',
    },
  ),
  defineWorkout(
    'Periférico',
    createAmrap(
      6,
      [prescribeMeters(200, 'run'), prescribeCalories([12, 9], 'row'), prescribeReps(6, 'burpee-over-rower')],
      { repeatCount: 3, repeatRestSec: 120 },
    ),
    {
      es: 'Primer bloque cómodo, segundo firme y tercero con todo.',
      en: 'First block comfortable, second firm, third with everything you have.',
    },
  ),
];
