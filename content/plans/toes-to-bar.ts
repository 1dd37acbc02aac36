import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const TOES_TO_BAR_PLAN: PlanDefinition = {
  id: 'toes-to-bar',
  movementId: 'toes-to-bar',
  name: { es: 'Toes-to-bar', en: 'Toes-to-bar' },
  summary: {
    es: 'Construye el kip y el abdomen para tocar la barra y ligar repeticiones.',
    en: 'Build the kip and the abs to touch the bar and link reps.',
  },
  prerequisites: [
    {
      movementId: 'dead-hang',
      es: 'Aguantas 30 segundos sin molestia en los hombros.',
      en: 'You can hold for 30 seconds with no shoulder discomfort.',
    },
    {
      movementId: 'hollow-hold',
      es: 'Sostienes 15 segundos con la espalda pegada al piso.',
      en: 'You can hold for 15 seconds with your back on the floor.',
    },
  ],
  finalTest: {
    es: 'Pasas con 5 seguidos, sin balanceo extra entre uno y otro. Si pierdes el ritmo, repite las semanas 4 y 5.',
    en: 'You pass with 5 in a row and no extra swing between them. If you lose the rhythm, repeat weeks 4 and 5.',
  },
  schedule: [
    {
      title: { es: 'Hollow y arco', en: 'Hollow and arch' },
      advice: {
        es: 'Las dos formas del piso son las mismas que harás en la barra.',
        en: 'The two shapes on the floor are the ones that you will make on the bar.',
      },
      sessions: [
        [
          prescribeSeconds('hollow-hold', 3, 15, 45),
          prescribeSeconds('superman', 3, 15, 45),
          prescribeReps('kip-swing', 4, 5, 60),
        ],
        [
          prescribeReps('scapular-pull-up', 3, 6, 60),
          prescribeReps('hanging-knee-raise', 3, 6, 60, 'noSwing'),
          prescribeReps('leg-raise', 3, 8, 60),
        ],
        [
          prescribeReps('kip-swing', 4, 6, 60),
          prescribeReps('hollow-rock', 3, 10, 45),
          prescribeSeconds('dead-hang', 3, 30, 60),
        ],
      ],
    },
    {
      title: { es: 'Rodillas con ritmo', en: 'Knees in rhythm' },
      advice: {
        es: 'Cada repetición termina con los talones detrás de la barra.',
        en: 'Every rep ends with your heels behind the bar.',
      },
      sessions: [
        [
          prescribeReps('kip-swing', 3, 8, 60),
          prescribeReps('hanging-knee-raise', 4, 5, 75, 'withKip'),
          prescribeSeconds('hollow-hold', 3, 25, 45),
        ],
        [
          prescribeReps('scapular-pull-up', 3, 8, 60),
          prescribeReps('hanging-knee-raise', 3, 8, 60, 'noSwing'),
          prescribeReps('leg-raise', 3, 10, 60),
        ],
        [
          prescribeReps('hanging-knee-raise', 4, 8, 75, 'withKip'),
          prescribeReps('v-up', 3, 6, 60),
          prescribeSeconds('dead-hang', 3, 35, 60),
        ],
      ],
    },
    {
      title: { es: 'Sube la cadera', en: 'Lift your hips' },
      advice: {
        es: 'La altura sale de empujar la barra con los brazos rectos.',
        en: 'Height comes from pressing on the bar with straight arms.',
      },
      sessions: [
        [
          prescribeReps('kip-swing', 3, 10, 60),
          prescribeReps('knees-to-elbow', 5, 2, 90),
          prescribeReps('hollow-rock', 3, 15, 45),
        ],
        [
          prescribeReps('hanging-knee-raise', 3, 10, 60, 'noSwing'),
          prescribeReps('v-up', 3, 8, 60),
          prescribeSeconds('down-dog', 2, 30, 30),
        ],
        [
          prescribeReps('knees-to-elbow', 5, 4, 90),
          prescribeReps('leg-raise', 3, 12, 60),
          prescribeSeconds('dead-hang', 3, 40, 60),
        ],
      ],
    },
    {
      title: { es: 'Primer contacto', en: 'First contact' },
      advice: {
        es: 'Sube las rodillas y deja la patada para el final.',
        en: 'Bring your knees up and kick at the very end, not before.',
      },
      sessions: [
        [prescribeReps('knees-to-elbow', 3, 5, 90), prescribeReps('toes-to-bar', 6, 1, 60, 'attempts')],
        [
          prescribeReps('hanging-knee-raise', 4, 12, 60, 'noSwing'),
          prescribeReps('v-up', 3, 10, 60),
          prescribeSeconds('down-dog', 2, 40, 30),
        ],
        [
          prescribeReps('kip-swing', 3, 10, 60),
          prescribeReps('toes-to-bar', 10, 1, 45),
          prescribeReps('hollow-rock', 3, 20, 45),
        ],
      ],
    },
    {
      title: { es: 'Liga repeticiones', en: 'Link your reps' },
      advice: {
        es: 'Baja los pies con intención en vez de dejarlos caer.',
        en: 'Pull your feet down on purpose instead of letting them fall.',
      },
      sessions: [
        [prescribeReps('kip-swing', 2, 6, 60, 'warmup'), prescribeReps('toes-to-bar', 6, 2, 90, 'unbroken')],
        [
          prescribeReps('knees-to-elbow', 4, 6, 90),
          prescribeReps('v-up', 3, 12, 60),
          prescribeSeconds('dead-hang', 3, 45, 60),
        ],
        [prescribeReps('kip-swing', 2, 6, 60, 'warmup'), prescribeReps('toes-to-bar', 5, 3, 90, 'unbroken')],
      ],
    },
    {
      title: { es: 'Cinco seguidos', en: 'Five in a row' },
      advice: {
        es: 'Lima tus callos y cuida las manos esta semana.',
        en: 'File your calluses and look after your hands this week.',
      },
      sessions: [
        [prescribeReps('kip-swing', 2, 6, 60, 'warmup'), prescribeReps('toes-to-bar', 3, 4, 120, 'unbroken')],
        [
          prescribeReps('hanging-knee-raise', 2, 6, 60, 'withKip'),
          prescribeSeconds('hollow-hold', 2, 20, 45),
        ],
        [prescribeReps('kip-swing', 2, 5, 60, 'warmup'), prescribeReps('toes-to-bar', 3, 5, 180, 'attempts')],
      ],
    },
  ],
};
