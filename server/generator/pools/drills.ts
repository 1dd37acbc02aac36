import { ALTERNATING, HALF_PER_SIDE, meters, reps, seconds } from '@/content/workouts/notation';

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
    defineExercise('kip-swing', reps, [8], BEGINNER, CROSSFIT),
    defineExercise('scapular-pull-up', reps, [6], BEGINNER),
    defineExercise('bear-crawl', meters, [10], NOT_ADVANCED),
    defineExercise('chest-to-bar-pull-up', reps, [3], INTERMEDIATE, CROSSFIT),
    defineExercise('hip-to-bar', reps, [3], TRAINED, CROSSFIT),
    defineExercise('handstand-hold', seconds, [20], INTERMEDIATE, CROSSFIT),
    defineExercise('negative-handstand-push-up', reps, [2], INTERMEDIATE, CROSSFIT),
    defineExercise('bar-muscle-up', reps, [3], ADVANCED, CROSSFIT),
    defineExercise('handstand-walk', meters, [10], ADVANCED, CROSSFIT),
    defineExercise('handstand-shoulder-tap', reps, [10], ADVANCED, CROSSFIT),
  ],
  lower: [
    defineExercise('single-under', reps, [40], BEGINNER),
    defineExercise('penguin-jump', reps, [10], BEGINNER),
    defineExercise('squat-hold', seconds, [20], BEGINNER),
    defineExercise('double-under', seconds, [30], TRAINED),
    defineExercise('box-pistol', reps, [6], ALTERNATING, INTERMEDIATE),
    defineExercise('cossack-squat', reps, [8], ALTERNATING, TRAINED),
    defineExercise('pistol', reps, [8], ALTERNATING, ADVANCED),
  ],
  running: [
    defineExercise('a-skip', seconds, [30]),
    defineExercise('high-knee', seconds, [20]),
    defineExercise('butt-kick', seconds, [30]),
    defineExercise('pogo-jump', seconds, [20]),
  ],
};

export const CORE_POOL = {
  dynamic: [
    defineExercise('dead-bug', seconds, [30], NOT_ADVANCED),
    defineExercise('bird-dog', seconds, [30], BEGINNER),
    defineExercise('russian-twist', seconds, [30]),
    defineExercise('leg-raise', seconds, [30], TRAINED),
    defineExercise('v-up', seconds, [30], ADVANCED),
  ],
  isometric: [
    defineExercise('plank', seconds, [30]),
    defineExercise('side-plank', seconds, [30], HALF_PER_SIDE),
    defineExercise('hollow-hold', seconds, [30], TRAINED),
  ],
};

export const COOLDOWN_EXERCISES = [
  'cat-cow',
  'down-dog',
  'samson-stretch',
  'lat-stretch',
  'lunge-with-rotation',
  'ankle-rock',
].map((movementId) => defineExercise(movementId, seconds, [50]));
