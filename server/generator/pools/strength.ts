import { ALTERNATING, doubleKg, HALF_PER_SIDE, kg, meters, reps, seconds } from '@/content/workouts/notation';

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
    defineExercise('power-clean', reps, [3], kg(80, 55), CROSSFIT),
    defineExercise('squat-clean', reps, [2], kg(85, 57.5), CROSSFIT),
    defineExercise('clean-and-jerk', reps, [2], kg(80, 55), CROSSFIT, HIGH_FREQUENCY),
    defineExercise('power-snatch', reps, [3], kg(55, 37.5), CROSSFIT, HIGH_FREQUENCY),
    defineExercise('squat-snatch', reps, [2], kg(60, 42.5), ADVANCED, CROSSFIT),
  ],
  lower: [
    defineExercise('back-squat', reps, [5], kg(100, 70)),
    defineExercise('front-squat', reps, [4], kg(85, 60)),
    defineExercise('deadlift', reps, [5], kg(125, 85)),
  ],
  upper: [
    defineExercise('strict-press', reps, [5], kg(47.5, 30)),
    defineExercise('push-press', reps, [4], kg(65, 42.5)),
    defineExercise('bent-over-row', reps, [6], kg(65, 42.5)),
  ],
};

export const MODERATE_BARBELL_POOL = {
  lower: [
    defineExercise('back-squat', reps, [8], kg(80, 55)),
    defineExercise('front-squat', reps, [6], kg(70, 45)),
    defineExercise('deadlift', reps, [6], kg(100, 70)),
    defineExercise('romanian-deadlift', reps, [8], kg(70, 50)),
    defineExercise('back-rack-lunge', reps, [12], kg(50, 35), ALTERNATING, TRAINED),
  ],
  upper: [
    defineExercise('strict-press', reps, [6], kg(40, 30)),
    defineExercise('push-press', reps, [8], kg(50, 35)),
    defineExercise('bent-over-row', reps, [10], kg(50, 35)),
  ],
};

/** Strength work without a barbell. */
export const SUPERSET_POOL = {
  knee: [
    defineExercise('goblet-squat', reps, [12], kg(24, 16), HIGH_FREQUENCY),
    defineExercise('dumbbell-squat', reps, [10], doubleKg(22.5, 15), HIGH_FREQUENCY),
    defineExercise('dumbbell-lunge', reps, [12], doubleKg(22.5, 15), ALTERNATING, HIGH_FREQUENCY),
    defineExercise('bulgarian-split-squat', reps, [16], HALF_PER_SIDE, TRAINED),
    defineExercise('box-step-up', reps, [12], ALTERNATING, BEGINNER),
    defineExercise('pistol', reps, [10], ALTERNATING, ADVANCED, CROSSFIT),
    defineExercise('cossack-squat', reps, [12], ALTERNATING, TRAINED),
    defineExercise('air-squat', reps, [12], SLOW_DESCENT, BEGINNER),
    defineExercise('reverse-lunge', reps, [12], SLOW_DESCENT),
    defineExercise('wall-sit', seconds, [40], LOW_FREQUENCY),
  ],
  hip: [
    defineExercise('dumbbell-deadlift', reps, [12], doubleKg(22.5, 15), SLOW_DESCENT, HIGH_FREQUENCY),
    defineExercise('kettlebell-deadlift', reps, [12], kg(32, 24), SLOW_DESCENT, HIGH_FREQUENCY),
    defineExercise('glute-bridge', reps, [15], BEGINNER),
    defineExercise('glute-bridge', reps, [20], SINGLE_LEG, TRAINED),
  ],
  push: [
    defineExercise('dumbbell-push-press', reps, [8], doubleKg(22.5, 15)),
    defineExercise('push-up', reps, [6], KNEES_ALLOWED, BEGINNER, HIGH_FREQUENCY),
    defineExercise('push-up', reps, [10], SLOW_DESCENT, TRAINED),
    defineExercise('pike-push-up', reps, [8], TRAINED),
    defineExercise('strict-handstand-push-up', reps, [6], ADVANCED, CROSSFIT),
    defineExercise('shoulder-tap', reps, [16], BEGINNER, LOW_FREQUENCY),
  ],
  pull: [
    defineExercise('dumbbell-row', reps, [16], kg(22.5, 15), HALF_PER_SIDE, HIGH_FREQUENCY),
    defineExercise('negative-pull-up', reps, [3], BEGINNER),
    defineExercise('strict-pull-up', reps, [4], INTERMEDIATE),
    defineExercise('strict-pull-up', reps, [8], ADVANCED),
    defineExercise('chin-up', reps, [5], TRAINED),
    defineExercise('superman', reps, [12], LOW_FREQUENCY),
  ],
  stability: [
    defineExercise('farmers-carry', meters, [40], doubleKg(32, 24), ONE_BELL_ALLOWED, HYROX),
    defineExercise('overhead-carry', meters, [30], kg(22.5, 15), HALF_PER_SIDE, TRAINED),
    defineExercise('turkish-get-up', reps, [2], kg(16, 12), ALTERNATING, TRAINED),
    defineExercise('calf-raise', reps, [15], HYROX),
    defineExercise('bird-dog', reps, [12], ALTERNATING),
    defineExercise('bear-crawl', meters, [15]),
  ],
};
