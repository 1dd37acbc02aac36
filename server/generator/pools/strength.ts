import {
  ALTERNATING,
  createDoubleKgLoad,
  createKgLoad,
  HALF_PER_SIDE,
  prescribeMeters,
  prescribeReps,
  prescribeSeconds,
} from '@/content/workouts/notation';

import {
  ADVANCED,
  BEGINNER,
  CROSSFIT,
  defineExercise,
  HYROX,
  INTERMEDIATE,
  KNEES_ALLOWED,
  LOW_FREQUENCY,
  ONE_BELL_ALLOWED,
  HIGH_FREQUENCY,
  TRAINED,
} from './exercise';

const SLOW_DESCENT = { note: { es: 'Baja en 3 segundos', en: 'Lower for 3 seconds' } };
const SINGLE_LEG = {
  note: { es: 'A una pierna, la mitad de cada lado', en: 'On one leg, half on each side' },
};

/** Low-rep lifts for a trained athlete whose goal is strength or competition. */
export const HEAVY_BARBELL_POOL = {
  olympic: [
    defineExercise('power-clean', prescribeReps, [3], createKgLoad(80, 55), CROSSFIT),
    defineExercise('squat-clean', prescribeReps, [2], createKgLoad(85, 57.5), CROSSFIT),
    defineExercise('clean-and-jerk', prescribeReps, [2], createKgLoad(80, 55), CROSSFIT, HIGH_FREQUENCY),
    defineExercise('power-snatch', prescribeReps, [3], createKgLoad(55, 37.5), CROSSFIT, HIGH_FREQUENCY),
    defineExercise('squat-snatch', prescribeReps, [2], createKgLoad(60, 42.5), ADVANCED, CROSSFIT),
  ],
  lower: [
    defineExercise('back-squat', prescribeReps, [5], createKgLoad(100, 70)),
    defineExercise('front-squat', prescribeReps, [4], createKgLoad(85, 60)),
    defineExercise('deadlift', prescribeReps, [5], createKgLoad(125, 85)),
  ],
  upper: [
    defineExercise('strict-press', prescribeReps, [5], createKgLoad(47.5, 30)),
    defineExercise('push-press', prescribeReps, [4], createKgLoad(65, 42.5)),
    defineExercise('bent-over-row', prescribeReps, [6], createKgLoad(65, 42.5)),
  ],
};

export const MODERATE_BARBELL_POOL = {
  lower: [
    defineExercise('back-squat', prescribeReps, [8], createKgLoad(80, 55)),
    defineExercise('front-squat', prescribeReps, [6], createKgLoad(70, 45)),
    defineExercise('deadlift', prescribeReps, [6], createKgLoad(100, 70)),
    defineExercise('romanian-deadlift', prescribeReps, [8], createKgLoad(70, 50)),
    defineExercise('back-rack-lunge', prescribeReps, [12], createKgLoad(50, 35), ALTERNATING, TRAINED),
  ],
  upper: [
    defineExercise('strict-press', prescribeReps, [6], createKgLoad(40, 30)),
    defineExercise('push-press', prescribeReps, [8], createKgLoad(50, 35)),
    defineExercise('bent-over-row', prescribeReps, [10], createKgLoad(50, 35)),
  ],
};

/** Strength work without a barbell. */
export const SUPERSET_POOL = {
  knee: [
    defineExercise('goblet-squat', prescribeReps, [12], createKgLoad(24, 16), HIGH_FREQUENCY),
    defineExercise('dumbbell-squat', prescribeReps, [10], createDoubleKgLoad(22.5, 15), HIGH_FREQUENCY),
    defineExercise(
      'dumbbell-lunge',
      prescribeReps,
      [12],
      createDoubleKgLoad(22.5, 15),
      ALTERNATING,
      HIGH_FREQUENCY,
    ),
    defineExercise('bulgarian-split-squat', prescribeReps, [16], HALF_PER_SIDE, TRAINED),
    defineExercise('box-step-up', prescribeReps, [12], ALTERNATING, BEGINNER),
    defineExercise('pistol', prescribeReps, [10], ALTERNATING, ADVANCED, CROSSFIT),
    defineExercise('cossack-squat', prescribeReps, [12], ALTERNATING, TRAINED),
    defineExercise('air-squat', prescribeReps, [12], SLOW_DESCENT, BEGINNER),
    defineExercise('reverse-lunge', prescribeReps, [12], SLOW_DESCENT),
    defineExercise('wall-sit', prescribeSeconds, [40], LOW_FREQUENCY),
  ],
  hip: [
    defineExercise(
      'dumbbell-deadlift',
      prescribeReps,
      [12],
      createDoubleKgLoad(22.5, 15),
      SLOW_DESCENT,
      HIGH_FREQUENCY,
    ),
    defineExercise(
      'kettlebell-deadlift',
      prescribeReps,
      [12],
      createKgLoad(32, 24),
      SLOW_DESCENT,
      HIGH_FREQUENCY,
    ),
    defineExercise('glute-bridge', prescribeReps, [15], BEGINNER),
    defineExercise('glute-bridge', prescribeReps, [20], SINGLE_LEG, TRAINED),
  ],
  push: [
    defineExercise('dumbbell-push-press', prescribeReps, [8], createDoubleKgLoad(22.5, 15)),
    defineExercise('push-up', prescribeReps, [6], KNEES_ALLOWED, BEGINNER, HIGH_FREQUENCY),
    defineExercise('push-up', prescribeReps, [10], SLOW_DESCENT, TRAINED),
    defineExercise('pike-push-up', prescribeReps, [8], TRAINED),
    defineExercise('strict-handstand-push-up', prescribeReps, [6], ADVANCED, CROSSFIT),
    defineExercise('shoulder-tap', prescribeReps, [16], BEGINNER, LOW_FREQUENCY),
  ],
  pull: [
    defineExercise(
      'dumbbell-row',
      prescribeReps,
      [16],
      createKgLoad(22.5, 15),
      HALF_PER_SIDE,
      HIGH_FREQUENCY,
    ),
    defineExercise('negative-pull-up', prescribeReps, [3], BEGINNER),
    defineExercise('strict-pull-up', prescribeReps, [4], INTERMEDIATE),
    defineExercise('strict-pull-up', prescribeReps, [8], ADVANCED),
    defineExercise('chin-up', prescribeReps, [5], TRAINED),
    defineExercise('superman', prescribeReps, [12], LOW_FREQUENCY),
  ],
  stability: [
    defineExercise(
      'farmers-carry',
      prescribeMeters,
      [40],
      createDoubleKgLoad(32, 24),
      ONE_BELL_ALLOWED,
      HYROX,
    ),
    defineExercise('overhead-carry', prescribeMeters, [30], createKgLoad(22.5, 15), HALF_PER_SIDE, TRAINED),
    defineExercise('turkish-get-up', prescribeReps, [2], createKgLoad(16, 12), ALTERNATING, TRAINED),
    defineExercise('calf-raise', prescribeReps, [15], HYROX),
    defineExercise('bird-dog', prescribeReps, [12], ALTERNATING),
    defineExercise('bear-crawl', prescribeMeters, [15]),
  ],
};
