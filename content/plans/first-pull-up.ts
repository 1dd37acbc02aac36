import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const FIRST_PULL_UP_PLAN: PlanDefinition = {
  id: 'first-pull-up',
  movementId: 'strict-pull-up',
  baseMovementId: 'pull-up',
  name: { es: 'Tu primer pull-up', en: 'First pull-up' },
  summary: {
    es: 'De colgarte de la barra a subir sin liga y sin impulso.',
    en: 'From hanging on the bar to pulling up with no band and no swing.',
  },
  prerequisites: [
    { movementId: 'dead-hang', es: 'Aguantas 15 segundos.', en: 'You can hold for 15 seconds.' },
    {
      movementId: 'ring-row',
      es: 'Haces 6 seguidos con el cuerpo inclinado.',
      en: 'You can do 6 in a row on an incline.',
    },
  ],
  finalTest: {
    es: 'Pasas con un pull-up estricto, de brazos estirados a barbilla sobre la barra. Si aún no sale, repite las semanas 5 a 7: es normal necesitar otra vuelta.',
    en: 'You pass with one strict pull-up, from straight arms to chin over the bar. If it is not there yet, repeat weeks 5 to 7: needing another pass is normal.',
  },
  schedule: [
    {
      title: { es: 'Agarre y escápulas', en: 'Grip and shoulder blades' },
      advice: {
        es: 'Aprende a bajar los hombros antes de doblar los codos.',
        en: 'Learn to pull your shoulders down before you bend your elbows.',
      },
      sessions: [
        [
          prescribeSeconds('dead-hang', 3, 15, 60),
          prescribeReps('scapular-pull-up', 3, 5, 60),
          prescribeReps('ring-row', 3, 6, 90),
        ],
        [
          prescribeReps('banded-pull-up', 3, 4, 120, 'thickBand'),
          prescribeReps('dumbbell-row', 3, 8, 60, 'perSide'),
          prescribeSeconds('hollow-hold', 3, 15, 45),
        ],
        [
          prescribeReps('scapular-pull-up', 3, 6, 60),
          prescribeReps('ring-row', 3, 8, 90),
          prescribeSeconds('dead-hang', 3, 20, 60),
        ],
      ],
    },
    {
      title: { es: 'Base de jalón', en: 'Pulling base' },
      advice: {
        es: 'Termina cada serie sintiendo que te quedaban dos repeticiones.',
        en: 'Finish each set feeling that you had two reps left.',
      },
      sessions: [
        [
          prescribeSeconds('dead-hang', 3, 25, 60),
          prescribeReps('scapular-pull-up', 3, 7, 60),
          prescribeReps('ring-row', 4, 8, 90),
        ],
        [
          prescribeReps('banded-pull-up', 3, 6, 120, 'thickBand'),
          prescribeReps('dumbbell-row', 3, 10, 60, 'perSide'),
          prescribeSeconds('hollow-hold', 3, 20, 45),
        ],
        [
          prescribeSeconds('chin-over-bar-hold', 4, 5, 90),
          prescribeReps('ring-row', 3, 10, 90),
          prescribeSeconds('dead-hang', 3, 30, 60),
        ],
      ],
    },
    {
      title: { es: 'Primeras negativas', en: 'First negatives' },
      advice: {
        es: 'Las bajadas lentas dejan adoloridos los brazos: no agregues repeticiones.',
        en: 'Slow descents leave your arms sore: do not add reps.',
      },
      sessions: [
        [
          prescribeReps('negative-pull-up', 3, 2, 120, 'lowerInThree'),
          prescribeReps('scapular-pull-up', 3, 8, 60),
          prescribeReps('ring-row', 4, 10, 90),
        ],
        [
          prescribeReps('banded-pull-up', 3, 8, 120, 'thickBand'),
          prescribeReps('dumbbell-row', 3, 12, 60, 'perSide'),
          prescribeSeconds('hollow-hold', 3, 25, 45),
        ],
        [
          prescribeSeconds('chin-over-bar-hold', 4, 8, 90),
          prescribeReps('negative-pull-up', 3, 2, 120, 'lowerInThree'),
          prescribeSeconds('dead-hang', 3, 35, 60),
        ],
      ],
    },
    {
      title: { es: 'Menos ayuda', en: 'Less assistance' },
      advice: {
        es: 'Cambias de liga y bajas las repeticiones; el recorrido sigue completo.',
        en: 'The band changes and the reps drop; the range stays full.',
      },
      sessions: [
        [
          prescribeReps('negative-pull-up', 3, 3, 120, 'lowerInThree'),
          prescribeReps('ring-row', 3, 5, 90, 'horizontalBody'),
          prescribeSeconds('hollow-hold', 3, 30, 45),
        ],
        [
          prescribeReps('banded-pull-up', 4, 4, 120, 'mediumBand'),
          prescribeReps('dumbbell-row', 4, 6, 90, 'heavierPerSide'),
          prescribeReps('scapular-pull-up', 3, 10, 60),
        ],
        [
          prescribeSeconds('chin-over-bar-hold', 4, 10, 90),
          prescribeReps('banded-pull-up', 3, 5, 120, 'mediumBand'),
          prescribeSeconds('dead-hang', 3, 40, 60),
        ],
      ],
    },
    {
      title: { es: 'Control en la bajada', en: 'Control on the way down' },
      advice: {
        es: 'Frena más justo en el tramo donde sueles caerte.',
        en: 'Brake hardest in the stretch where you tend to drop.',
      },
      sessions: [
        [
          prescribeReps('negative-pull-up', 4, 2, 120, 'lowerInFive'),
          prescribeReps('ring-row', 3, 7, 90, 'horizontalBody'),
          prescribeSeconds('hollow-hold', 3, 35, 45),
        ],
        [
          prescribeReps('banded-pull-up', 4, 6, 120, 'mediumBand'),
          prescribeReps('dumbbell-row', 4, 8, 90, 'heavierPerSide'),
          prescribeReps('scapular-pull-up', 3, 10, 60),
        ],
        [
          prescribeSeconds('chin-over-bar-hold', 4, 12, 90),
          prescribeReps('banded-pull-up', 3, 7, 120, 'mediumBand'),
          prescribeSeconds('dead-hang', 3, 45, 60),
        ],
      ],
    },
    {
      title: { es: 'Casi todo tu peso', en: 'Almost all your weight' },
      advice: {
        es: 'Descansa el tiempo completo para que cada serie salga fuerte.',
        en: 'Take the full rest so that every set is strong.',
      },
      sessions: [
        [
          prescribeReps('negative-pull-up', 4, 3, 150, 'lowerInFive'),
          prescribeReps('ring-row', 4, 8, 90, 'horizontalBody'),
          prescribeSeconds('hollow-hold', 3, 40, 45),
        ],
        [
          prescribeReps('banded-pull-up', 5, 2, 150, 'thinBand'),
          prescribeReps('dumbbell-row', 4, 10, 90, 'heavierPerSide'),
          prescribeReps('scapular-pull-up', 3, 12, 60),
        ],
        [
          prescribeReps('banded-pull-up', 4, 3, 150, 'thinBand'),
          prescribeSeconds('chin-over-bar-hold', 4, 15, 90),
        ],
      ],
    },
    {
      title: { es: 'Primeros intentos', en: 'First attempts' },
      advice: {
        es: 'Con las palmas hacia ti suele salir antes; inténtalo siempre en fresco.',
        en: 'It usually comes sooner with your palms facing you; always try it fresh.',
      },
      sessions: [
        [
          prescribeReps('chin-up', 4, 1, 150, 'attempts'),
          prescribeReps('negative-pull-up', 3, 2, 150, 'lowerInEight'),
          prescribeReps('ring-row', 3, 10, 90, 'horizontalBody'),
        ],
        [
          prescribeReps('banded-pull-up', 4, 5, 150, 'thinBand'),
          prescribeSeconds('chin-over-bar-hold', 3, 20, 90),
          prescribeSeconds('hollow-hold', 3, 45, 45),
        ],
        [
          prescribeReps('strict-pull-up', 4, 1, 180, 'attempts'),
          prescribeReps('negative-pull-up', 3, 2, 150, 'lowerInEight'),
        ],
      ],
    },
    {
      title: { es: 'Descarga y prueba', en: 'Taper and test' },
      advice: {
        es: 'Entrena ligero y deja dos días sin jalones antes de la prueba.',
        en: 'Train light and leave two days without pulling before the test.',
      },
      sessions: [
        [
          prescribeReps('chin-up', 3, 1, 150, 'attempts'),
          prescribeReps('banded-pull-up', 3, 3, 120, 'thinBand'),
        ],
        [
          prescribeReps('scapular-pull-up', 2, 6, 60),
          prescribeReps('ring-row', 2, 8, 90),
          prescribeSeconds('hollow-hold', 2, 20, 45),
        ],
        [
          prescribeReps('scapular-pull-up', 2, 5, 60, 'warmup'),
          prescribeReps('banded-pull-up', 2, 2, 120, 'warmup'),
          prescribeReps('strict-pull-up', 3, 1, 180, 'attempts'),
        ],
      ],
    },
  ],
};
