import type { PlanDefinition } from '@/lib/plans/types';

import { prescribeReps, prescribeSeconds } from './prescribe';

export const PISTOL_PLAN: PlanDefinition = {
  id: 'pistol',
  movementId: 'pistol',
  name: { es: 'Pistol', en: 'Pistol' },
  summary: {
    es: 'Fuerza, equilibrio y tobillos para la sentadilla a una pierna.',
    en: 'Strength, balance and ankles for the single-leg squat.',
  },
  prerequisites: [
    {
      movementId: 'air-squat',
      es: 'Haces 20 profundas con los talones en el piso.',
      en: 'You can do 20 deep reps with your heels down.',
    },
    {
      movementId: 'reverse-lunge',
      es: 'Haces 8 por pierna sin dolor de rodilla.',
      en: 'You can do 8 per leg with no knee pain.',
    },
  ],
  finalTest: {
    es: 'Pasas con 3 pistols por pierna, bajo la paralela y sin apoyo. Si un lado se queda atrás, repite las semanas 4 y 5 empezando por él.',
    en: 'You pass with 3 pistols per leg, below parallel and unassisted. If one side lags, repeat weeks 4 and 5 and start with that side.',
  },
  schedule: [
    {
      title: { es: 'Una pierna a la vez', en: 'One leg at a time' },
      advice: {
        es: 'Empieza cada ejercicio con tu pierna más débil.',
        en: 'Start each exercise with your weaker leg.',
      },
      sessions: [
        [
          prescribeReps('ankle-rock', 2, 10, 30, 'perSide'),
          prescribeReps('box-step-up', 3, 6, 60, 'perSide'),
          prescribeSeconds('squat-hold', 3, 20, 45),
        ],
        [
          prescribeReps('bulgarian-split-squat', 3, 6, 90, 'perSide'),
          prescribeReps('cossack-squat', 3, 4, 60, 'perSide'),
          prescribeReps('leg-raise', 3, 8, 45),
        ],
        [
          prescribeReps('ankle-rock', 2, 10, 30, 'perSide'),
          prescribeReps('box-pistol', 3, 5, 90, 'highBoxPerSide'),
          prescribeReps('calf-raise', 3, 12, 45),
        ],
      ],
    },
    {
      title: { es: 'Control al cajón', en: 'Control to the box' },
      advice: {
        es: 'Vigila que la rodilla siga la línea del pie.',
        en: 'Watch that your knee follows the line of your foot.',
      },
      sessions: [
        [
          prescribeReps('ankle-rock', 2, 12, 30, 'perSide'),
          prescribeReps('box-step-up', 3, 8, 60, 'perSide'),
          prescribeSeconds('squat-hold', 3, 30, 45),
        ],
        [
          prescribeReps('bulgarian-split-squat', 3, 8, 90, 'perSide'),
          prescribeReps('cossack-squat', 3, 6, 60, 'perSide'),
          prescribeReps('leg-raise', 3, 10, 45),
        ],
        [
          prescribeReps('box-pistol', 4, 6, 90, 'highBoxPerSide'),
          prescribeReps('assisted-pistol', 3, 3, 90, 'perSide'),
        ],
      ],
    },
    {
      title: { es: 'Más profundidad', en: 'More depth' },
      advice: {
        es: 'Baja el cajón solo hasta donde llegues sin dejarte caer.',
        en: 'Lower the box only as far as you can reach without dropping.',
      },
      sessions: [
        [
          prescribeReps('ankle-rock', 2, 15, 30, 'perSide'),
          prescribeReps('box-pistol', 4, 4, 90, 'lowBoxPerSide'),
          prescribeSeconds('squat-hold', 3, 40, 45),
        ],
        [
          prescribeReps('bulgarian-split-squat', 3, 10, 90, 'perSide'),
          prescribeReps('cossack-squat', 3, 8, 60, 'perSide'),
          prescribeReps('leg-raise', 3, 12, 45),
        ],
        [
          prescribeReps('assisted-pistol', 4, 5, 90, 'perSide'),
          prescribeReps('box-pistol', 3, 5, 90, 'lowBoxPerSide'),
        ],
      ],
    },
    {
      title: { es: 'Domina el fondo', en: 'Own the bottom' },
      advice: {
        es: 'Usa cada vez menos los brazos: de la mano entera a dos dedos.',
        en: 'Use your arms less and less: from a full grip to two fingers.',
      },
      sessions: [
        [
          prescribeReps('ankle-rock', 2, 15, 30, 'perSide'),
          prescribeReps('pistol', 3, 2, 120, 'descentOnlyPerSide'),
          prescribeReps('assisted-pistol', 3, 6, 90, 'perSide'),
        ],
        [
          prescribeReps('box-pistol', 4, 6, 90, 'lowBoxPerSide'),
          prescribeReps('leg-raise', 3, 15, 45),
          prescribeSeconds('squat-hold', 3, 45, 45),
        ],
        [
          prescribeReps('pistol', 4, 3, 120, 'descentOnlyPerSide'),
          prescribeReps('bulgarian-split-squat', 3, 12, 90, 'perSide'),
        ],
      ],
    },
    {
      title: { es: 'Sin apoyo', en: 'Unassisted' },
      advice: {
        es: 'Un contrapeso ligero hace más fácil no irte de espaldas.',
        en: 'A light counterweight makes it easier not to fall backward.',
      },
      sessions: [
        [
          prescribeReps('ankle-rock', 2, 15, 30, 'perSide'),
          prescribeReps('pistol', 4, 2, 120, 'counterweightPerSide'),
          prescribeReps('assisted-pistol', 2, 8, 90, 'perSide'),
        ],
        [
          prescribeReps('pistol', 4, 3, 120, 'counterweightPerSide'),
          prescribeReps('cossack-squat', 3, 8, 60, 'perSide'),
        ],
        [prescribeReps('assisted-pistol', 2, 3, 60, 'warmup'), prescribeReps('pistol', 5, 1, 90, 'perSide')],
      ],
    },
    {
      title: { es: 'Tres por pierna', en: 'Three per leg' },
      advice: {
        es: 'Evita las sentadillas pesadas los dos días antes de la prueba.',
        en: 'Avoid heavy squats for two days before the test.',
      },
      sessions: [
        [prescribeReps('ankle-rock', 2, 10, 30, 'perSide'), prescribeReps('pistol', 4, 2, 120, 'perSide')],
        [prescribeReps('assisted-pistol', 2, 4, 60, 'perSide'), prescribeSeconds('squat-hold', 2, 30, 45)],
        [
          prescribeReps('ankle-rock', 2, 10, 30, 'warmup'),
          prescribeReps('assisted-pistol', 2, 3, 60, 'warmup'),
          prescribeReps('pistol', 2, 3, 180, 'perSide'),
        ],
      ],
    },
  ],
};
