import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const HANDSTAND_PUSH_UP_PLAN: PlanDefinition = {
  id: 'handstand-push-up',
  movementId: 'handstand-push-up',
  name: { es: 'Handstand push-up', en: 'Handstand push-up' },
  summary: {
    es: 'Primero la fuerza estricta que cuida tu cuello, después el kipping.',
    en: 'First the strict strength that protects your neck, then the kip.',
  },
  prerequisites: [
    {
      movementId: 'push-up',
      es: 'Haces 10 seguidas con el pecho al piso.',
      en: 'You can do 10 in a row, chest to floor.',
    },
    {
      movementId: 'handstand-hold',
      es: 'Aguantas 20 segundos en la pared, sin lesiones de cuello ni hombro.',
      en: 'You can hold for 20 seconds on the wall, with no neck or shoulder injury.',
    },
  ],
  finalTest: {
    es: 'Pasas con uno estricto y 3 seguidos con kipping, tocando suave con la cabeza. Si el estricto no sale, omite el kipping y repite las semanas 4 a 6.',
    en: 'You pass with one strict rep and 3 kipping reps in a row, touching your head softly. If the strict rep is not there, skip the kipping and repeat weeks 4 to 6.',
  },
  schedule: [
    {
      title: { es: 'Firme de cabeza', en: 'Solid upside down' },
      advice: {
        es: 'Calienta las muñecas antes de cada sesión.',
        en: 'Warm up your wrists before every session.',
      },
      sessions: [
        [
          prescribeSeconds('handstand-hold', 4, 20, 60),
          prescribeReps('pike-push-up', 3, 5, 90),
          prescribeSeconds('hollow-hold', 3, 20, 45),
        ],
        [
          prescribeReps('strict-press', 4, 6, 120, 'twoInReserve'),
          prescribeReps('pike-push-up', 3, 6, 90),
          prescribeReps('push-up', 3, 8, 60),
        ],
      ],
    },
    {
      title: { es: 'El trípode', en: 'The tripod' },
      advice: {
        es: 'Cabeza y manos forman siempre un triángulo.',
        en: 'Your head and hands always form a triangle.',
      },
      sessions: [
        [
          prescribeSeconds('handstand-hold', 4, 30, 60),
          prescribeReps('pike-push-up', 4, 8, 90),
          prescribeSeconds('hollow-hold', 3, 25, 45),
        ],
        [
          prescribeReps('strict-press', 4, 7, 120, 'twoInReserve'),
          prescribeReps('wall-walk', 3, 2, 90),
          prescribeReps('push-up', 3, 10, 60),
        ],
      ],
    },
    {
      title: { es: 'Pies al cajón', en: 'Feet on the box' },
      advice: {
        es: 'Entre más encimes la cadera sobre las manos, más fuerza ganas.',
        en: 'The more you stack your hips over your hands, the more strength you gain.',
      },
      sessions: [
        [
          prescribeSeconds('handstand-hold', 4, 35, 60),
          prescribeReps('pike-push-up', 4, 4, 120, 'feetOnBox'),
          prescribeSeconds('hollow-hold', 3, 30, 45),
        ],
        [
          prescribeReps('strict-press', 4, 8, 120, 'twoInReserve'),
          prescribeReps('pike-push-up', 4, 6, 120, 'feetOnBox'),
          prescribeReps('wall-walk', 3, 3, 90),
        ],
      ],
    },
    {
      title: { es: 'Bajadas en la pared', en: 'Descents on the wall' },
      advice: {
        es: 'Usa cojín y termina la sesión si sientes molestia en el cuello.',
        en: 'Use a pad, and end the session if your neck feels uncomfortable.',
      },
      sessions: [
        [
          prescribeReps('negative-handstand-push-up', 4, 2, 120, 'lowerInThree'),
          prescribeReps('pike-push-up', 3, 8, 120, 'feetOnBox'),
          prescribeSeconds('handstand-hold', 3, 40, 60),
        ],
        [
          prescribeReps('negative-handstand-push-up', 4, 3, 120, 'lowerInThree'),
          prescribeReps('strict-press', 5, 4, 150, 'heavier'),
          prescribeReps('push-up', 3, 12, 60),
        ],
      ],
    },
    {
      title: { es: 'Recorrido corto', en: 'Short range' },
      advice: {
        es: 'Empuja desde una altura en la que no tengas que arquearte.',
        en: 'Press from a height at which you do not need to arch.',
      },
      sessions: [
        [
          prescribeReps('strict-handstand-push-up', 5, 2, 150, 'twoPads'),
          prescribeReps('negative-handstand-push-up', 3, 2, 120, 'lowerInFive'),
          prescribeSeconds('hollow-hold', 3, 40, 45),
        ],
        [
          prescribeReps('strict-handstand-push-up', 4, 4, 150, 'twoPads'),
          prescribeReps('strict-press', 5, 5, 150, 'heavier'),
          prescribeReps('pike-push-up', 2, 10, 120, 'feetOnBox'),
        ],
      ],
    },
    {
      title: { es: 'Casi hasta el piso', en: 'Almost to the floor' },
      advice: {
        es: 'Quita altura solo si la bajada sigue siendo silenciosa.',
        en: 'Remove height only if the descent stays silent.',
      },
      sessions: [
        [
          prescribeReps('strict-handstand-push-up', 5, 2, 150, 'onePad'),
          prescribeReps('negative-handstand-push-up', 3, 3, 120, 'lowerInFive'),
          prescribeSeconds('handstand-hold', 3, 45, 60),
        ],
        [
          prescribeReps('strict-handstand-push-up', 5, 3, 150, 'onePad'),
          prescribeReps('strict-press', 4, 6, 150, 'heavier'),
        ],
      ],
    },
    {
      title: { es: 'Agrega la patada', en: 'Add the kick' },
      advice: {
        es: 'Baja igual de lento que en el estricto y patea antes de empujar.',
        en: 'Lower as slowly as in the strict rep, and kick before you press.',
      },
      sessions: [
        [
          prescribeReps('strict-handstand-push-up', 4, 1, 180, 'attempts'),
          prescribeReps('handstand-push-up', 5, 1, 90, 'withKip'),
          prescribeSeconds('hollow-hold', 3, 45, 45),
        ],
        [
          prescribeReps('strict-handstand-push-up', 3, 4, 150, 'onePad'),
          prescribeReps('handstand-push-up', 4, 2, 120, 'withKip'),
        ],
      ],
    },
    {
      title: { es: 'Hombros frescos', en: 'Fresh shoulders' },
      advice: {
        es: 'No hagas press pesado en los tres días previos a la prueba.',
        en: 'Do no heavy pressing in the three days before the test.',
      },
      sessions: [
        [
          prescribeReps('strict-handstand-push-up', 2, 2, 150, 'onePad'),
          prescribeReps('handstand-push-up', 2, 2, 120, 'withKip'),
        ],
        [
          prescribeReps('pike-push-up', 2, 4, 90, 'warmup'),
          prescribeReps('strict-handstand-push-up', 3, 1, 180, 'attempts'),
          prescribeReps('handstand-push-up', 2, 3, 180, 'withKip'),
        ],
      ],
    },
  ],
};
