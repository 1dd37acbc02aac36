import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeMeters, prescribeReps, prescribeSeconds } from './prescribe';

export const HUNDRED_WALL_BALLS_PLAN: PlanDefinition = {
  id: 'hundred-wall-balls',
  movementId: 'wall-ball',
  name: { es: '100 wall balls', en: '100 wall balls' },
  summary: {
    es: 'Prepara la última estación de Hyrox con series largas y pausas cortas.',
    en: 'Prepare for the last Hyrox station with long sets and short breaks.',
  },
  prerequisites: [
    {
      movementId: 'wall-ball',
      es: 'Ligas 12 con el balón de tu división.',
      en: 'You can link 12 with your division’s ball.',
    },
    { movementId: 'run', es: 'Corres 1 km sin caminar.', en: 'You can run 1 km without walking.' },
  ],
  finalTest: {
    es: 'Pasas si completas las 100 en menos de 7 minutos, justo después del kilómetro. Si tardas más, repite las semanas 3 a 5.',
    en: 'You pass by completing all 100 in under 7 minutes, right after the kilometer. If it takes longer, repeat weeks 3 to 5.',
  },
  schedule: [
    {
      title: { es: 'Repeticiones válidas', en: 'Reps that count' },
      advice: {
        es: 'Cadera bajo las rodillas y balón al blanco en todas.',
        en: 'Hips below your knees and ball on target every time.',
      },
      sessions: [
        [
          prescribeReps('wall-ball', 5, 10, 60, 'unbroken'),
          prescribeReps('goblet-squat', 3, 8, 90),
          prescribeSeconds('squat-hold', 2, 30, 45),
        ],
        [
          prescribeMeters('run', 1, 600, 0, 'easyPace'),
          prescribeReps('wall-ball', 6, 8, 30),
          prescribeReps('dumbbell-push-press', 3, 8, 60),
        ],
      ],
    },
    {
      title: { es: 'Respiración', en: 'Breathing' },
      advice: {
        es: 'Exhala al lanzar y baja los brazos mientras vuela el balón.',
        en: 'Exhale as you throw and drop your arms while the ball is in the air.',
      },
      sessions: [
        [
          prescribeReps('wall-ball', 5, 13, 60, 'unbroken'),
          prescribeReps('goblet-squat', 3, 10, 90),
          prescribeSeconds('squat-hold', 2, 40, 45),
        ],
        [
          prescribeMeters('run', 1, 800, 0, 'easyPace'),
          prescribeReps('wall-ball', 7, 10, 30),
          prescribeReps('dumbbell-push-press', 3, 10, 60),
        ],
      ],
    },
    {
      title: { es: 'Más volumen', en: 'More volume' },
      advice: {
        es: 'Respeta el reloj en los descansos aunque te sientas bien.',
        en: 'Stick to the clock on your rests even when you feel good.',
      },
      sessions: [
        [prescribeReps('wall-ball', 5, 16, 60, 'unbroken'), prescribeReps('goblet-squat', 3, 12, 90)],
        [
          prescribeMeters('run', 1, 1000, 0, 'easyPace'),
          prescribeReps('wall-ball', 7, 12, 25),
          prescribeReps('dumbbell-push-press', 3, 12, 60),
        ],
      ],
    },
    {
      title: { es: 'Con las piernas cansadas', en: 'On tired legs' },
      advice: {
        es: 'Toma el balón en cuanto termines de correr.',
        en: 'Pick up the ball as soon as you finish running.',
      },
      sessions: [
        [prescribeReps('wall-ball', 5, 20, 60, 'unbroken'), prescribeReps('dumbbell-thruster', 3, 8, 90)],
        [prescribeMeters('run', 1, 1000, 0, 'racePace'), prescribeReps('wall-ball', 6, 15, 20)],
      ],
    },
    {
      title: { es: 'Ensayo de carrera', en: 'Race rehearsal' },
      advice: {
        es: 'Decide ahora cómo vas a partir las cien.',
        en: 'Decide now how you will break up the hundred.',
      },
      sessions: [
        [prescribeReps('wall-ball', 4, 28, 60, 'unbroken'), prescribeReps('dumbbell-thruster', 3, 10, 90)],
        [prescribeMeters('run', 1, 1000, 0, 'racePace'), prescribeReps('wall-ball', 5, 20, 20)],
      ],
    },
    {
      title: { es: 'Las cien', en: 'The hundred' },
      advice: {
        es: 'Haz la primera pausa antes de necesitarla.',
        en: 'Take your first break before you need it.',
      },
      sessions: [
        [prescribeReps('wall-ball', 3, 15, 60, 'unbroken'), prescribeSeconds('squat-hold', 2, 30, 45)],
        [prescribeMeters('run', 1, 1000, 0, 'racePace'), prescribeReps('wall-ball', 1, 100, 0)],
      ],
    },
  ],
};
