import type { WorkoutTemplate } from '@/lib/workout/template';

import {
  BOX_HEIGHT,
  createAmrap,
  createEmom,
  createForTime,
  createKgLoad,
  createStrength,
  defineClass,
  defineWorkout,
  HALF_PER_SIDE,
  prescribeCalories,
  prescribeMeters,
  prescribeReps,
  prescribeRest,
  prescribeSchemeReps,
  prescribeSeconds,
} from '../notation';

export const CROSSFIT_PULL_WORKOUTS: readonly WorkoutTemplate[] = [
  defineWorkout(
    'Mono Araña',
    createAmrap(15, [
      prescribeReps(10, 'pull-up'),
      prescribeReps(10, 'box-jump', BOX_HEIGHT),
      prescribeMeters(200, 'run'),
    ]),
    { es: 'Bájate de la barra dos reps antes del fallo.', en: 'Come off the bar two reps before failure.' },
  ),
  defineWorkout(
    'Palo Encebado',
    createForTime(
      18,
      [prescribeReps(2, 'rope-climb'), prescribeReps(15, 'sit-up'), prescribeMeters(250, 'row')],
      { rounds: 5 },
    ),
    {
      es: 'Sube con las piernas. Sin cuerda, cambia cada subida por 4 pull-ups estrictos.',
      en: 'Climb with your legs. With no rope, do 4 strict pull-ups for each climb.',
    },
  ),
  defineClass(
    'Tendedero',
    createStrength(5, 120, [prescribeReps(5, 'strict-pull-up')]),
    createAmrap(10, [
      prescribeReps(12, 'ring-row'),
      prescribeReps(8, 'burpee'),
      prescribeReps(30, 'double-under'),
    ]),
    {
      es: 'En las anillas, el cuerpo va recto y el pecho toca las manos.',
      en: 'On the rings, keep your body straight and bring your chest to your hands.',
    },
  ),
  defineWorkout(
    'Papantla',
    createEmom(16, [
      prescribeReps(3, 'bar-muscle-up'),
      prescribeCalories([12, 9], 'row'),
      prescribeSeconds(30, 'hollow-hold'),
      prescribeRest(60),
    ]),
    {
      es: 'Día de técnica. Si aún no tienes muscle-up, hazlo con salto desde un cajón.',
      en: 'A skill day. If you have no muscle-up yet, jump into it from a box.',
    },
  ),
  defineWorkout(
    'Alacrán',
    createForTime(
      9,
      [prescribeSchemeReps('chest-to-bar-pull-up'), prescribeSchemeReps('box-jump-over', BOX_HEIGHT)],
      { repScheme: [21, 15, 9] },
    ),
    {
      es: 'Parte los 21 en tres series y cuida tus manos.',
      en: 'Break the 21 into three sets and look after your hands.',
    },
  ),
  defineClass(
    'Trajinera',
    createStrength(4, 120, [prescribeReps(8, 'bent-over-row', createKgLoad(60, 40))]),
    createForTime(13, [prescribeMeters(500, 'row'), prescribeReps(15, 'pull-up')], { rounds: 3 }),
    {
      es: 'Rema con las piernas para llegar con agarre a la barra.',
      en: 'Row with your legs so you reach the bar with some grip left.',
    },
  ),
  defineWorkout(
    'Columpio',
    createForTime(
      14,
      [prescribeSchemeReps('pull-up'), prescribeSchemeReps('push-up'), prescribeSchemeReps('v-up')],
      { repScheme: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1] },
    ),
    {
      es: 'Las rondas de 10 a 7 son más de la mitad del trabajo; después acelera.',
      en: 'The rounds of 10 to 7 are over half the work; speed up after them.',
    },
  ),
  defineWorkout(
    'Tlacuache',
    createEmom(6, [[prescribeMeters(200, 'run'), prescribeReps(8, 'burpee-pull-up')]], 180),
    {
      es: 'Cada ronda es rápida y debe dejarte casi un minuto de descanso.',
      en: 'Each round is fast and should leave you almost a minute of rest.',
    },
  ),
  defineWorkout(
    'Águila Real',
    createAmrap(14, [
      prescribeReps(3, 'ring-muscle-up'),
      prescribeCalories([15, 12], 'bike'),
      prescribeReps(16, 'dumbbell-row', { ...createKgLoad(22.5, 15), ...HALF_PER_SIDE }),
    ]),
    {
      es: 'Sin muscle-up, haz 5 transiciones en anillas bajas.',
      en: 'With no muscle-up, do 5 low-ring transitions.',
    },
  ),
  defineWorkout(
    'Reata',
    createForTime(24, [
      prescribeMeters(800, 'run'),
      prescribeReps(40, 'pull-up'),
      prescribeReps(100, 'double-under'),
      prescribeReps(40, 'ring-row'),
      prescribeReps(100, 'double-under'),
      prescribeReps(20, 'chin-up'),
      prescribeMeters(400, 'run'),
    ]),
    {
      es: 'Relaja las manos en la cuerda: las vas a necesitar hasta el final.',
      en: 'Relax your hands on the rope: you will need them to the end.',
    },
  ),
];
