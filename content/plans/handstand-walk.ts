import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeMeters, prescribeReps, prescribeSeconds } from './prescribe';

export const HANDSTAND_WALK_PLAN: PlanDefinition = {
  id: 'handstand-walk',
  movementId: 'handstand-walk',
  name: { es: 'Handstand walk', en: 'Handstand walk' },
  summary: {
    es: 'Despégate de la pared y camina tus primeros cinco metros de manos.',
    en: 'Leave the wall and walk your first five meters on your hands.',
  },
  prerequisites: [
    {
      movementId: 'handstand-hold',
      es: 'Aguantas 30 segundos en la pared con los codos bloqueados.',
      en: 'You can hold for 30 seconds on the wall with locked elbows.',
    },
    {
      movementId: 'wall-walk',
      es: 'Haces 2 completos y bajas con control.',
      en: 'You can do 2 full reps and come down under control.',
    },
  ],
  finalTest: {
    es: 'Pasas si caminas 5 metros sin bajar los pies. Si no llegas, repite las semanas 6 y 7: el equilibrio mejora con la frecuencia.',
    en: 'You pass by walking 5 meters without putting your feet down. If you do not get there, repeat weeks 6 and 7: balance improves with frequency.',
  },
  schedule: [
    {
      title: { es: 'Una línea recta', en: 'A straight line' },
      advice: {
        es: 'Grábate de lado para revisar que manos, hombros y pies se alineen.',
        en: 'Film yourself from the side to check that your hands, shoulders and feet line up.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 10, 30),
          prescribeSeconds('handstand-hold', 4, 20, 60, 'chestToWall'),
          prescribeSeconds('hollow-hold', 3, 20, 45),
        ],
        [
          prescribeReps('wall-walk', 3, 2, 90),
          prescribeReps('shoulder-tap', 3, 12, 45),
          prescribeMeters('bear-crawl', 3, 10, 60),
        ],
        [
          prescribeReps('wrist-rock', 2, 10, 30),
          prescribeSeconds('handstand-hold', 4, 25, 60, 'chestToWall'),
          prescribeReps('shoulder-tap', 3, 16, 45),
        ],
      ],
    },
    {
      title: { es: 'Aprende a salir', en: 'Learn to bail' },
      advice: {
        es: 'Saber caer de lado quita el miedo; practícalo sobre colchonetas.',
        en: 'Knowing how to fall sideways removes the fear; practice it on mats.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 12, 30),
          prescribeSeconds('handstand-hold', 4, 30, 60, 'chestToWall'),
          prescribeSeconds('hollow-hold', 3, 30, 45),
        ],
        [
          prescribeReps('wall-walk', 5, 1, 60, 'cartwheelExit'),
          prescribeReps('shoulder-tap', 3, 20, 45),
          prescribeMeters('bear-crawl', 3, 15, 60),
        ],
        [
          prescribeReps('wall-walk', 6, 1, 60, 'cartwheelExit'),
          prescribeSeconds('handstand-hold', 3, 40, 90, 'chestToWall'),
        ],
      ],
    },
    {
      title: { es: 'Cambio de peso', en: 'Weight shift' },
      advice: {
        es: 'Primero se mueve la cadera y después se despega la mano.',
        en: 'Your hips move first and your hand lifts second.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 12, 30),
          prescribeReps('handstand-shoulder-tap', 4, 8, 90, 'handLiftOnly'),
          prescribeSeconds('hollow-hold', 3, 35, 45),
        ],
        [prescribeReps('wall-walk', 3, 3, 90), prescribeSeconds('handstand-hold', 3, 45, 90, 'chestToWall')],
        [
          prescribeReps('handstand-shoulder-tap', 4, 12, 90, 'handLiftOnly'),
          prescribeMeters('bear-crawl', 3, 20, 60),
        ],
      ],
    },
    {
      title: { es: 'En una mano', en: 'On one hand' },
      advice: {
        es: 'Mantén el brazo de apoyo largo, empujando el piso.',
        en: 'Keep your supporting arm long and pushing the floor.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 15, 30),
          prescribeReps('handstand-shoulder-tap', 4, 6, 90),
          prescribeSeconds('hollow-hold', 3, 40, 45),
        ],
        [prescribeSeconds('handstand-hold', 6, 5, 60, 'heelsOffWall'), prescribeReps('wall-walk', 3, 4, 90)],
        [
          prescribeReps('handstand-shoulder-tap', 4, 10, 90),
          prescribeSeconds('handstand-hold', 6, 8, 60, 'heelsOffWall'),
        ],
      ],
    },
    {
      title: { es: 'Hacia la pared', en: 'Toward the wall' },
      advice: {
        es: 'La pared te frena si te pasas, así que patea con decisión.',
        en: 'The wall stops you if you overshoot, so kick up with conviction.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 15, 30),
          prescribeMeters('handstand-walk', 6, 1, 60, 'towardWall'),
          prescribeReps('handstand-shoulder-tap', 3, 12, 90),
        ],
        [
          prescribeSeconds('handstand-hold', 6, 10, 60, 'heelsOffWall'),
          prescribeSeconds('handstand-hold', 2, 60, 90, 'chestToWall'),
        ],
        [
          prescribeMeters('handstand-walk', 10, 1, 60, 'towardWall'),
          prescribeReps('handstand-shoulder-tap', 3, 14, 90),
        ],
      ],
    },
    {
      title: { es: 'Primeros pasos libres', en: 'First free steps' },
      advice: {
        es: 'Busca un espacio despejado y sal de lado en cuanto pierdas la línea.',
        en: 'Find a clear space and bail sideways as soon as you lose the line.',
      },
      sessions: [
        [
          prescribeReps('wrist-rock', 2, 15, 30),
          prescribeMeters('handstand-walk', 5, 3, 90, 'withSpotter'),
          prescribeReps('handstand-shoulder-tap', 3, 16, 90),
        ],
        [
          prescribeMeters('handstand-walk', 8, 1, 60, 'attempts'),
          prescribeSeconds('handstand-hold', 4, 12, 60, 'heelsOffWall'),
        ],
        [prescribeMeters('handstand-walk', 8, 2, 75, 'attempts'), prescribeSeconds('hollow-hold', 3, 45, 45)],
      ],
    },
    {
      title: { es: 'Suma metros', en: 'Add meters' },
      advice: {
        es: 'Marca tu mejor distancia con gis e intenta pasarla por una mano.',
        en: 'Chalk your best distance and try to beat it by one hand.',
      },
      sessions: [
        [prescribeReps('wrist-rock', 2, 15, 30), prescribeMeters('handstand-walk', 8, 3, 90, 'attempts')],
        [
          prescribeMeters('handstand-walk', 4, 5, 90, 'withSpotter'),
          prescribeReps('handstand-shoulder-tap', 3, 20, 90),
        ],
        [prescribeReps('wrist-rock', 2, 15, 30), prescribeMeters('handstand-walk', 6, 4, 90, 'attempts')],
      ],
    },
    {
      title: { es: 'Cinco metros', en: 'Five meters' },
      advice: {
        es: 'Pocos intentos y buenos: para antes de que se cansen las muñecas.',
        en: 'Few attempts, and good ones: stop before your wrists tire.',
      },
      sessions: [
        [prescribeReps('wrist-rock', 2, 10, 30), prescribeMeters('handstand-walk', 4, 4, 120, 'attempts')],
        [
          prescribeSeconds('handstand-hold', 2, 20, 60, 'chestToWall'),
          prescribeReps('handstand-shoulder-tap', 2, 8, 90),
        ],
        [
          prescribeReps('wrist-rock', 2, 10, 30, 'warmup'),
          prescribeSeconds('handstand-hold', 2, 15, 60, 'warmup'),
          prescribeMeters('handstand-walk', 5, 5, 120, 'attempts'),
        ],
      ],
    },
  ],
};
