import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const RING_MUSCLE_UP_PLAN: PlanDefinition = {
  id: 'ring-muscle-up',
  movementId: 'ring-muscle-up',
  baseMovementId: 'muscle-up',
  name: { es: 'Ring muscle-up', en: 'Ring muscle-up' },
  summary: {
    es: 'False grip, jalón, transición y fondo: pieza por pieza hasta unirlas.',
    en: 'False grip, pull, transition and dip: piece by piece until they join.',
  },
  prerequisites: [
    {
      movementId: 'strict-pull-up',
      es: 'Haces 6 seguidos con recorrido completo.',
      en: 'You can do 6 in a row with full range.',
    },
    {
      movementId: 'ring-dip',
      es: 'Haces 4 estrictos sin dolor de hombro.',
      en: 'You can do 4 strict reps with no shoulder pain.',
    },
  ],
  finalTest: {
    es: 'Pasas con un muscle-up desde colgado hasta bloquear los codos sobre las anillas. Si se atora la transición, repite las semanas 5 a 7.',
    en: 'You pass with one muscle-up from a hang to locked elbows above the rings. If the transition sticks, repeat weeks 5 to 7.',
  },
  schedule: [
    {
      title: { es: 'Agarre y soporte', en: 'Grip and support' },
      advice: {
        es: 'El false grip incomoda al principio; véndate las muñecas.',
        en: 'The false grip is uncomfortable at first; tape your wrists.',
      },
      sessions: [
        [
          prescribeSeconds('false-grip-hang', 4, 8, 60),
          prescribeReps('ring-row', 3, 6, 90, 'falseGrip'),
          prescribeSeconds('hollow-hold', 3, 20, 45),
        ],
        [
          prescribeSeconds('ring-support-hold', 4, 15, 60),
          prescribeReps('ring-dip', 4, 2, 120),
          prescribeReps('ring-push-up', 3, 6, 90),
        ],
        [prescribeReps('low-ring-transition', 4, 3, 90), prescribeReps('strict-pull-up', 4, 4, 120)],
      ],
    },
    {
      title: { es: 'El camino de las anillas', en: 'The path of the rings' },
      advice: { es: 'Llévalas siempre rozando el cuerpo.', en: 'Always keep them brushing your body.' },
      sessions: [
        [
          prescribeSeconds('false-grip-hang', 4, 12, 60),
          prescribeReps('ring-row', 4, 8, 90, 'falseGrip'),
          prescribeSeconds('hollow-hold', 3, 30, 45),
        ],
        [
          prescribeSeconds('ring-support-hold', 4, 20, 60),
          prescribeReps('ring-dip', 4, 3, 120),
          prescribeReps('ring-push-up', 3, 8, 90),
        ],
        [prescribeReps('low-ring-transition', 4, 5, 90), prescribeReps('strict-pull-up', 4, 5, 120)],
      ],
    },
    {
      title: { es: 'Jalón al esternón', en: 'Pull to the breastbone' },
      advice: {
        es: 'Cada centímetro extra de jalón facilita la transición.',
        en: 'Every extra inch of pull makes the transition easier.',
      },
      sessions: [
        [
          prescribeReps('strict-pull-up', 5, 2, 120, 'ringsToChest'),
          prescribeSeconds('false-grip-hang', 3, 15, 60),
          prescribeReps('ring-row', 3, 10, 90, 'falseGrip'),
        ],
        [
          prescribeReps('ring-dip', 4, 4, 120),
          prescribeSeconds('ring-support-hold', 3, 25, 60),
          prescribeReps('kip-swing', 4, 5, 60, 'onRings'),
        ],
        [
          prescribeReps('low-ring-transition', 5, 3, 90, 'minimalLegs'),
          prescribeReps('strict-pull-up', 4, 6, 120),
        ],
      ],
    },
    {
      title: { es: 'Fuerte en el fondo', en: 'Strong at the bottom' },
      advice: {
        es: 'Vas a recibir más abajo que en un dip normal: gana ese rango poco a poco.',
        en: 'You will catch lower than in a normal dip: earn that range gradually.',
      },
      sessions: [
        [
          prescribeReps('strict-pull-up', 5, 3, 120, 'ringsToChest'),
          prescribeSeconds('false-grip-hang', 3, 20, 60),
          prescribeReps('hollow-rock', 3, 15, 45),
        ],
        [
          prescribeReps('ring-dip', 4, 3, 120, 'pauseAtBottom'),
          prescribeSeconds('ring-support-hold', 3, 30, 60),
          prescribeReps('kip-swing', 4, 8, 60, 'onRings'),
        ],
        [
          prescribeReps('low-ring-transition', 5, 4, 90, 'minimalLegs'),
          prescribeReps('ring-push-up', 3, 10, 90),
        ],
      ],
    },
    {
      title: { es: 'Cadera y velocidad', en: 'Hips and speed' },
      advice: {
        es: 'El orden es pies, cadera, jalón y cabeza.',
        en: 'The order is feet, hips, pull and head.',
      },
      sessions: [
        [
          prescribeReps('hip-to-bar', 5, 2, 90, 'onRings'),
          prescribeReps('strict-pull-up', 4, 4, 120, 'ringsToChest'),
        ],
        [
          prescribeReps('ring-dip', 4, 4, 120, 'pauseAtBottom'),
          prescribeReps('low-ring-transition', 4, 3, 90, 'jumpToSupport'),
          prescribeReps('hollow-rock', 3, 20, 45),
        ],
        [
          prescribeReps('hip-to-bar', 5, 3, 90, 'onRings'),
          prescribeReps('low-ring-transition', 4, 5, 90, 'minimalLegs'),
        ],
      ],
    },
    {
      title: { es: 'De arriba hacia abajo', en: 'From the top down' },
      advice: {
        es: 'Haz las negativas en anillas que te dejen poner los pies si pierdes el control.',
        en: 'Do the negatives on rings low enough to put your feet down if you lose control.',
      },
      sessions: [
        [
          prescribeReps('muscle-up', 4, 1, 150, 'reverseFromSupport'),
          prescribeReps('strict-pull-up', 4, 5, 120, 'ringsToChest'),
        ],
        [
          prescribeReps('hip-to-bar', 4, 4, 90, 'onRings'),
          prescribeReps('low-ring-transition', 4, 4, 90, 'jumpToSupport'),
          prescribeReps('ring-dip', 3, 6, 120),
        ],
        [
          prescribeReps('muscle-up', 3, 2, 150, 'reverseFromSupport'),
          prescribeSeconds('false-grip-hang', 3, 25, 60),
        ],
      ],
    },
    {
      title: { es: 'Une las piezas', en: 'Join the pieces' },
      advice: {
        es: 'Pide a tu coach un empujón en la espalda, cada vez más ligero.',
        en: 'Ask your coach for a push on your back, a little lighter each time.',
      },
      sessions: [
        [
          prescribeReps('kip-swing', 2, 5, 60, 'warmup'),
          prescribeReps('ring-muscle-up', 5, 1, 150, 'withSpotter'),
          prescribeReps('ring-dip', 3, 7, 120),
        ],
        [
          prescribeReps('low-ring-transition', 3, 5, 90, 'jumpToSupport'),
          prescribeReps('strict-pull-up', 3, 5, 120, 'ringsToChest'),
        ],
        [
          prescribeReps('hip-to-bar', 2, 4, 90, 'onRings'),
          prescribeReps('ring-muscle-up', 5, 1, 180, 'attempts'),
        ],
      ],
    },
    {
      title: { es: 'Arriba de las anillas', en: 'On top of the rings' },
      advice: {
        es: 'Baja el volumen para que codos y muñecas lleguen recuperados.',
        en: 'Cut the volume so that your elbows and wrists arrive recovered.',
      },
      sessions: [
        [prescribeReps('ring-muscle-up', 3, 1, 180, 'withSpotter'), prescribeReps('ring-dip', 2, 4, 120)],
        [prescribeReps('low-ring-transition', 2, 3, 90), prescribeReps('kip-swing', 2, 5, 60, 'onRings')],
        [
          prescribeSeconds('false-grip-hang', 2, 8, 60, 'warmup'),
          prescribeReps('low-ring-transition', 2, 2, 90, 'warmup'),
          prescribeReps('ring-muscle-up', 5, 1, 180, 'attempts'),
        ],
      ],
    },
  ],
};
