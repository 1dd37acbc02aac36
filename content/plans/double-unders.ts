import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const DOUBLE_UNDERS_PLAN: PlanDefinition = {
  id: 'double-unders',
  movementId: 'double-under',
  name: { es: 'Double unders', en: 'Double unders' },
  summary: {
    es: 'Del salto sencillo a ligar veinte dobles, en sesiones de quince minutos.',
    en: 'From singles to twenty doubles in a row, in fifteen-minute sessions.',
  },
  prerequisites: [
    { movementId: 'single-under', es: 'Ligas 30 sin tropezar.', en: 'You can link 30 without tripping.' },
    {
      movementId: 'pogo-jump',
      es: 'Rebotas 20 segundos sin dolor en tobillos ni espinillas.',
      en: 'You can bounce for 20 seconds with no ankle or shin pain.',
    },
  ],
  finalTest: {
    es: 'Pasas con 20 dobles seguidos en cualquiera de los intentos. Si te quedas corto, repite las semanas 4 y 5.',
    en: 'You pass with 20 unbroken doubles on any attempt. If you fall short, repeat weeks 4 and 5.',
  },
  schedule: [
    {
      title: { es: 'Rebote parejo', en: 'An even bounce' },
      advice: {
        es: 'Ajusta el largo de tu cuerda y usa siempre la misma.',
        en: 'Set the length of your rope and always use the same one.',
      },
      sessions: [
        [
          prescribeSeconds('pogo-jump', 3, 15, 45),
          prescribeReps('single-under', 4, 30, 45),
          prescribeReps('calf-raise', 2, 12, 45),
        ],
        [prescribeReps('single-under', 4, 40, 45), prescribeReps('penguin-jump', 3, 8, 45)],
        [
          prescribeReps('single-under', 4, 50, 60),
          prescribeReps('penguin-jump', 3, 10, 45),
          prescribeReps('calf-raise', 2, 15, 45),
        ],
      ],
    },
    {
      title: { es: 'Salto alto y lento', en: 'A high, slow jump' },
      advice: {
        es: 'El doble necesita tiempo en el aire más que velocidad.',
        en: 'A double needs time in the air more than it needs speed.',
      },
      sessions: [
        [
          prescribeReps('single-under', 4, 15, 60, 'highJump'),
          prescribeReps('penguin-jump', 4, 10, 45),
          prescribeReps('calf-raise', 3, 15, 45),
        ],
        [
          prescribeReps('single-under', 3, 60, 60),
          prescribeReps('single-under', 4, 20, 60, 'highJump'),
          prescribeReps('penguin-jump', 3, 12, 45),
        ],
        [prescribeReps('penguin-jump', 3, 15, 45), prescribeReps('double-under', 8, 1, 30, 'attempts')],
      ],
    },
    {
      title: { es: 'Un doble a la vez', en: 'One double at a time' },
      advice: {
        es: 'Lo importante es seguir saltando después del doble.',
        en: 'What matters is to keep jumping after the double.',
      },
      sessions: [
        [
          prescribeReps('single-under', 3, 25, 60, 'highJump'),
          prescribeReps('double-under', 12, 1, 30, 'attempts'),
          prescribeReps('calf-raise', 3, 18, 45),
        ],
        [
          prescribeReps('penguin-jump', 3, 15, 45),
          prescribeReps('double-under', 5, 3, 60, 'threeSinglesBetween'),
        ],
        [
          prescribeReps('single-under', 2, 30, 60, 'highJump'),
          prescribeReps('double-under', 5, 5, 60, 'threeSinglesBetween'),
        ],
      ],
    },
    {
      title: { es: 'Empieza a ligar', en: 'Start linking' },
      advice: {
        es: 'Si tropiezas tres veces seguidas, suelta los hombros y descansa.',
        en: 'If you trip three times in a row, shake out your shoulders and rest.',
      },
      sessions: [
        [
          prescribeReps('penguin-jump', 2, 20, 45),
          prescribeReps('double-under', 5, 6, 60, 'oneSingleBetween'),
          prescribeReps('calf-raise', 3, 20, 45),
        ],
        [
          prescribeReps('double-under', 3, 8, 60, 'oneSingleBetween'),
          prescribeReps('double-under', 8, 2, 45, 'unbroken'),
        ],
        [
          prescribeReps('single-under', 2, 30, 45, 'warmup'),
          prescribeReps('double-under', 8, 4, 45, 'unbroken'),
        ],
      ],
    },
    {
      title: { es: 'Series más largas', en: 'Longer sets' },
      advice: {
        es: 'Respira con calma y fija la vista en un punto al frente.',
        en: 'Breathe calmly and fix your eyes on a point ahead.',
      },
      sessions: [
        [
          prescribeReps('double-under', 2, 10, 60, 'oneSingleBetween'),
          prescribeReps('double-under', 6, 6, 60, 'unbroken'),
        ],
        [
          prescribeReps('single-under', 2, 30, 45, 'warmup'),
          prescribeReps('double-under', 6, 9, 60, 'unbroken'),
        ],
        [
          prescribeReps('single-under', 2, 30, 45, 'warmup'),
          prescribeReps('double-under', 5, 12, 75, 'unbroken'),
        ],
      ],
    },
    {
      title: { es: 'Rumbo a los veinte', en: 'On to twenty' },
      advice: {
        es: 'Llega a la prueba con las pantorrillas descansadas.',
        en: 'Come to the test with rested calves.',
      },
      sessions: [
        [
          prescribeReps('single-under', 2, 30, 45, 'warmup'),
          prescribeReps('double-under', 4, 15, 90, 'unbroken'),
        ],
        [prescribeReps('penguin-jump', 2, 10, 45), prescribeReps('double-under', 3, 8, 60, 'unbroken')],
        [
          prescribeReps('single-under', 2, 20, 45, 'warmup'),
          prescribeReps('double-under', 5, 20, 120, 'attempts'),
        ],
      ],
    },
  ],
};
