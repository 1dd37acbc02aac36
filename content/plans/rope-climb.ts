import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const ROPE_CLIMB_PLAN: PlanDefinition = {
  id: 'rope-climb',
  movementId: 'rope-climb',
  name: { es: 'Rope climb', en: 'Rope climb' },
  summary: {
    es: 'Aprende el candado de pies y sube la cuerda con las piernas.',
    en: 'Learn the foot lock and climb the rope with your legs.',
  },
  prerequisites: [
    {
      movementId: 'dead-hang',
      es: 'Aguantas 30 segundos seguidos.',
      en: 'You can hold for 30 seconds unbroken.',
    },
    { movementId: 'hanging-knee-raise', es: 'Haces 8 sin soltarte.', en: 'You can do 8 without letting go.' },
  ],
  finalTest: {
    es: 'Pasas si tocas la marca y bajas mano bajo mano. Si el candado resbala, baja de inmediato y repite las semanas 2 y 3.',
    en: 'You pass by touching the mark and descending hand under hand. If the lock slips, come down at once and repeat weeks 2 and 3.',
  },
  schedule: [
    {
      title: { es: 'El candado', en: 'The foot lock' },
      advice: {
        es: 'Usa calcetas largas para no quemarte la espinilla.',
        en: 'Wear long socks so that you do not burn your shin.',
      },
      sessions: [
        [
          prescribeReps('rope-climb', 4, 3, 60, 'footLockFromBox'),
          prescribeReps('ring-row', 3, 8, 90),
          prescribeSeconds('dead-hang', 3, 25, 60),
        ],
        [
          prescribeReps('rope-climb', 4, 2, 90, 'lyingToStanding'),
          prescribeReps('rope-climb', 3, 5, 60, 'footLockFromBox'),
          prescribeReps('hanging-knee-raise', 3, 8, 60),
        ],
      ],
    },
    {
      title: { es: 'Despega del piso', en: 'Leave the floor' },
      advice: {
        es: 'Pon una colchoneta y practica la bajada tanto como la subida.',
        en: 'Put a mat down and practice the descent as much as the climb.',
      },
      sessions: [
        [
          prescribeReps('rope-climb', 5, 1, 90, 'oneFootLock'),
          prescribeReps('ring-row', 3, 10, 90),
          prescribeSeconds('dead-hang', 3, 30, 60),
        ],
        [
          prescribeReps('rope-climb', 7, 1, 90, 'oneFootLock'),
          prescribeReps('rope-climb', 3, 3, 90, 'lyingToStanding'),
          prescribeReps('hanging-knee-raise', 3, 10, 60),
        ],
      ],
    },
    {
      title: { es: 'Media cuerda', en: 'Half the rope' },
      advice: {
        es: 'Entre más subas las rodillas, menos jalones necesitas.',
        en: 'The higher you lift your knees, the fewer pulls you need.',
      },
      sessions: [
        [
          prescribeReps('rope-climb', 3, 1, 120, 'halfHeight'),
          prescribeReps('ring-row', 3, 12, 90),
          prescribeSeconds('dead-hang', 3, 40, 60),
        ],
        [
          prescribeReps('rope-climb', 5, 1, 120, 'halfHeight'),
          prescribeReps('hanging-knee-raise', 3, 12, 60),
        ],
      ],
    },
    {
      title: { es: 'Hasta la marca', en: 'Up to the mark' },
      advice: { es: 'Guarda siempre fuerza para bajar.', en: 'Always save strength for the way down.' },
      sessions: [
        [
          prescribeReps('rope-climb', 2, 3, 60, 'footLockFromBox'),
          prescribeReps('rope-climb', 2, 1, 150, 'halfHeight'),
        ],
        [
          prescribeReps('rope-climb', 2, 1, 90, 'oneFootLock'),
          prescribeReps('rope-climb', 2, 1, 240, 'attempts'),
        ],
      ],
    },
  ],
};
