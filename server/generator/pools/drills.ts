import {
  ALTERNATING,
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
  INTERMEDIATE,
  NOT_ADVANCED,
  TRAINED,
} from './exercise';

export const SKILL_POOL = {
  upper: [
    defineExercise('kip-swing', prescribeReps, [8], BEGINNER, CROSSFIT),
    defineExercise('scapular-pull-up', prescribeReps, [6], BEGINNER),
    defineExercise('bear-crawl', prescribeMeters, [10], NOT_ADVANCED),
    defineExercise('chest-to-bar-pull-up', prescribeReps, [3], INTERMEDIATE, CROSSFIT),
    defineExercise('hip-to-bar', prescribeReps, [3], TRAINED, CROSSFIT),
    defineExercise('handstand-hold', prescribeSeconds, [20], INTERMEDIATE, CROSSFIT),
    defineExercise('negative-handstand-push-up', prescribeReps, [2], INTERMEDIATE, CROSSFIT),
    defineExercise('bar-muscle-up', prescribeReps, [3], ADVANCED, CROSSFIT),
    defineExercise('handstand-walk', prescribeMeters, [10], ADVANCED, CROSSFIT),
    defineExercise('handstand-shoulder-tap', prescribeReps, [10], ADVANCED, CROSSFIT),
  ],
  lower: [
    defineExercise('single-under', prescribeReps, [40], BEGINNER),
    defineExercise('penguin-jump', prescribeReps, [10], BEGINNER),
    defineExercise('squat-hold', prescribeSeconds, [20], BEGINNER),
    defineExercise('double-under', prescribeSeconds, [30], TRAINED),
    defineExercise('box-pistol', prescribeReps, [6], ALTERNATING, INTERMEDIATE),
    defineExercise('cossack-squat', prescribeReps, [8], ALTERNATING, TRAINED),
    defineExercise('pistol', prescribeReps, [8], ALTERNATING, ADVANCED),
  ],
  running: [
    defineExercise('a-skip', prescribeSeconds, [30]),
    defineExercise('high-knee', prescribeSeconds, [20]),
    defineExercise('butt-kick', prescribeSeconds, [30]),
    defineExercise('pogo-jump', prescribeSeconds, [20]),
  ],
};

export const CORE_POOL = {
  dynamic: [
    defineExercise('dead-bug', prescribeSeconds, [30], NOT_ADVANCED),
    defineExercise('bird-dog', prescribeSeconds, [30], BEGINNER),
    defineExercise('russian-twist', prescribeSeconds, [30]),
    defineExercise('leg-raise', prescribeSeconds, [30], TRAINED),
    defineExercise('v-up', prescribeSeconds, [30], ADVANCED),
  ],
  isometric: [
    defineExercise('plank', prescribeSeconds, [30]),
    defineExercise('side-plank', prescribeSeconds, [30], HALF_PER_SIDE),
    defineExercise('hollow-hold', prescribeSeconds, [30], TRAINED),
  ],
};

export const COOLDOWN_EXERCISES = [
  'cat-cow',
  'down-dog',
  'samson-stretch',
  'lat-stretch',
  'lunge-with-rotation',
  'ankle-rock',
].map((movementId) => defineExercise(movementId, prescribeSeconds, [50]));
