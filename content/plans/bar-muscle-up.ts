import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const BAR_MUSCLE_UP_PLAN: PlanDefinition = {
  id: 'bar-muscle-up',
  movementId: 'bar-muscle-up',
  baseMovementId: 'muscle-up',
  name: { es: 'Bar muscle-up', en: 'Bar muscle-up' },
  summary: {
    es: 'Convierte tu chest-to-bar en un jalón que te deje arriba de la barra.',
    en: 'Turn your chest-to-bar into a pull that puts you on top of the bar.',
  },
  prerequisites: [
    { movementId: 'strict-pull-up', es: 'Haces 5 seguidos.', en: 'You can do 5 in a row.' },
    { movementId: 'chest-to-bar-pull-up', es: 'Ligas 5 con kipping.', en: 'You can link 5 with a kip.' },
    { movementId: 'dip', es: 'Haces 5 profundos sin ayuda.', en: 'You can do 5 deep reps unassisted.' },
  ],
  finalTest: {
    es: 'Pasas con un bar muscle-up sin liga, con los dos codos girando a la vez. Si no sale en cinco intentos, repite las semanas 5 a 7.',
    en: 'You pass with one bar muscle-up with no band and both elbows turning over together. If five attempts do not get it, repeat weeks 5 to 7.',
  },
  schedule: [
    {
      title: { es: 'Un kip potente', en: 'A powerful kip' },
      advice: {
        es: 'Piernas juntas y rectas: la tensión es lo que te sube.',
        en: 'Legs together and straight: tension is what lifts you.',
      },
      sessions: [
        [
          prescribeReps('kip-swing', 4, 6, 60),
          prescribeReps('strict-pull-up', 4, 3, 120),
          prescribeReps('hollow-rock', 3, 12, 45),
        ],
        [
          prescribeReps('chest-to-bar-pull-up', 4, 3, 120),
          prescribeReps('dip', 4, 4, 90),
          prescribeSeconds('superman', 3, 20, 45),
        ],
      ],
    },
    {
      title: { es: 'Conoce el giro', en: 'Meet the turnover' },
      advice: {
        es: 'Deja que las manos roten sobre la barra al pasar.',
        en: 'Let your hands rotate over the bar as you go through.',
      },
      sessions: [
        [
          prescribeReps('kip-swing', 4, 8, 60),
          prescribeReps('jumping-bar-muscle-up', 4, 3, 90, 'barAtShoulders'),
          prescribeReps('strict-pull-up', 4, 4, 120),
        ],
        [
          prescribeReps('chest-to-bar-pull-up', 4, 4, 120),
          prescribeReps('dip', 4, 5, 90),
          prescribeReps('hollow-rock', 3, 15, 45),
        ],
      ],
    },
    {
      title: { es: 'Cadera arriba', en: 'Hips up' },
      advice: {
        es: 'Todavía no importa tocar la barra, sino subir con los brazos largos.',
        en: 'Touching the bar does not matter yet; rising on long arms does.',
      },
      sessions: [
        [
          prescribeReps('hip-to-bar', 5, 2, 90),
          prescribeReps('jumping-bar-muscle-up', 4, 5, 90, 'barAtShoulders'),
          prescribeReps('strict-pull-up', 4, 5, 120),
        ],
        [
          prescribeReps('hip-to-bar', 5, 2, 90),
          prescribeReps('chest-to-bar-pull-up', 4, 5, 120),
          prescribeReps('dip', 4, 6, 90),
        ],
      ],
    },
    {
      title: { es: 'Menos salto', en: 'Less jump' },
      advice: {
        es: 'Con el cajón más bajo, la espalda hace lo que hacían las piernas.',
        en: 'With a lower box, your back does what your legs were doing.',
      },
      sessions: [
        [
          prescribeReps('hip-to-bar', 5, 3, 90),
          prescribeReps('jumping-bar-muscle-up', 5, 2, 90, 'barAboveHead'),
          prescribeReps('weighted-pull-up', 4, 2, 150, 'twoInReserve'),
        ],
        [
          prescribeReps('jumping-bar-muscle-up', 5, 3, 90, 'barAboveHead'),
          prescribeReps('chest-to-bar-pull-up', 4, 6, 120),
          prescribeReps('dip', 4, 7, 90),
        ],
      ],
    },
    {
      title: { es: 'El movimiento completo', en: 'The whole movement' },
      advice: {
        es: 'Usa el mismo kip con liga que usarás sin ella.',
        en: 'Use the same kip with the band that you will use without it.',
      },
      sessions: [
        [
          prescribeReps('bar-muscle-up', 5, 2, 120, 'thickBand'),
          prescribeReps('hip-to-bar', 4, 3, 90),
          prescribeReps('weighted-pull-up', 4, 3, 150, 'twoInReserve'),
        ],
        [
          prescribeReps('bar-muscle-up', 4, 3, 120, 'thickBand'),
          prescribeReps('dip', 4, 8, 90),
          prescribeReps('hollow-rock', 3, 20, 45),
        ],
      ],
    },
    {
      title: { es: 'Liga más delgada', en: 'A thinner band' },
      advice: {
        es: 'Si un codo pasa antes que el otro, vuelve a la liga anterior.',
        en: 'If one elbow goes over before the other, return to the previous band.',
      },
      sessions: [
        [
          prescribeReps('bar-muscle-up', 5, 2, 150, 'mediumBand'),
          prescribeReps('hip-to-bar', 4, 4, 90),
          prescribeReps('weighted-pull-up', 4, 4, 150, 'twoInReserve'),
        ],
        [
          prescribeReps('bar-muscle-up', 6, 1, 120, 'thinBand'),
          prescribeReps('chest-to-bar-pull-up', 3, 8, 120),
          prescribeReps('dip', 3, 10, 90),
        ],
      ],
    },
    {
      title: { es: 'Sin liga', en: 'No band' },
      advice: {
        es: 'Espera a que suba la cadera y entonces mete la cabeza rápido.',
        en: 'Wait for your hips to rise, and then get your head through fast.',
      },
      sessions: [
        [
          prescribeReps('hip-to-bar', 2, 2, 90, 'warmup'),
          prescribeReps('bar-muscle-up', 4, 1, 180, 'withSpotter'),
          prescribeReps('bar-muscle-up', 3, 2, 150, 'thinBand'),
        ],
        [
          prescribeReps('kip-swing', 2, 5, 60, 'warmup'),
          prescribeReps('bar-muscle-up', 5, 1, 180, 'attempts'),
          prescribeReps('jumping-bar-muscle-up', 3, 4, 90, 'barAboveHead'),
        ],
      ],
    },
    {
      title: { es: 'Arriba de la barra', en: 'On top of the bar' },
      advice: {
        es: 'Llega con las manos sanas y dos días sin colgarte.',
        en: 'Arrive with healthy hands and two days off the bar.',
      },
      sessions: [
        [prescribeReps('hip-to-bar', 3, 2, 90), prescribeReps('bar-muscle-up', 3, 1, 120, 'thinBand')],
        [
          prescribeReps('kip-swing', 2, 5, 60, 'warmup'),
          prescribeReps('jumping-bar-muscle-up', 2, 2, 90, 'warmup'),
          prescribeReps('bar-muscle-up', 5, 1, 180, 'attempts'),
        ],
      ],
    },
  ],
};
