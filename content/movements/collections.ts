/** The movements that a beginner meets first on a board. They head the dictionary and win ties in search. */
export const COMMON_MOVEMENT_IDS: readonly string[] = [
  'pull-up',
  'deadlift',
  'air-squat',
  'push-up',
  'double-under',
  'burpee',
  'thruster',
  'wall-ball',
  'box-jump',
  'kettlebell-swing',
  'toes-to-bar',
  'power-clean',
  'snatch',
  'clean-and-jerk',
  'dumbbell-snatch',
  'back-squat',
  'front-squat',
  'handstand-push-up',
  'row',
  'run',
];

/** The run and the eight stations, in race order. */
export const HYROX_MOVEMENT_IDS: readonly string[] = [
  'run',
  'ski-erg',
  'sled-push',
  'sled-pull',
  'burpee-broad-jump',
  'row',
  'farmers-carry',
  'sandbag-lunge',
  'wall-ball',
];
