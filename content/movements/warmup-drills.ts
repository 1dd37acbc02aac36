const SNATCH_MOBILITY = [
  'pvc-pass-through',
  'lat-stretch',
  'lunge-with-rotation',
  'arm-circle',
  'ankle-rock',
];
const CLEAN_MOBILITY = ['elbow-rotation', 'wrist-rock', 'lunge-with-rotation', 'inchworm'];
const OVERHEAD_MOBILITY = ['arm-circle', 'lat-stretch', 'down-dog'];
const SQUAT_MOBILITY = ['ankle-rock', 'lunge-with-rotation', 'leg-swing'];
const HINGE_MOBILITY = ['cat-cow', 'inchworm', 'leg-swing'];
const LUNGE_MOBILITY = ['samson-stretch', 'leg-swing', 'ankle-rock'];
const PRESS_MOBILITY = ['scapular-push-up', 'arm-circle', 'wrist-rock'];
const HANG_MOBILITY = ['lat-stretch', 'arm-circle', 'band-pull-apart'];
const HANDSTAND_MOBILITY = ['wrist-rock', 'down-dog', 'scapular-push-up'];
const JUMP_MOBILITY = ['ankle-rock', 'calf-raise', 'leg-swing'];

const SQUAT_SNATCH = [
  ...SNATCH_MOBILITY,
  'muscle-snatch',
  'overhead-squat',
  'hang-power-snatch',
  'snatch-pull',
  'snatch-balance',
];
const POWER_SNATCH = [
  ...SNATCH_MOBILITY,
  'muscle-snatch',
  'hang-power-snatch',
  'snatch-pull',
  'overhead-squat',
  'good-morning',
];
const SQUAT_CLEAN = [
  ...CLEAN_MOBILITY,
  'ankle-rock',
  'front-squat',
  'muscle-clean',
  'hang-power-clean',
  'clean-pull',
  'air-squat',
];
const POWER_CLEAN = [
  ...CLEAN_MOBILITY,
  'muscle-clean',
  'hang-power-clean',
  'clean-pull',
  'romanian-deadlift',
  'front-squat',
];
const CLEAN_TO_OVERHEAD = [
  ...CLEAN_MOBILITY,
  'lat-stretch',
  'hang-power-clean',
  'push-press',
  'front-squat',
  'muscle-clean',
  'push-jerk',
];
const JERK = [
  ...OVERHEAD_MOBILITY,
  'elbow-rotation',
  'strict-press',
  'push-press',
  'push-jerk',
  'shoulder-tap',
];
const BARBELL_PRESS = [
  ...OVERHEAD_MOBILITY,
  'elbow-rotation',
  'strict-press',
  'push-up',
  'shoulder-tap',
  'dead-bug',
];
const BARBELL_HINGE = [...HINGE_MOBILITY, 'good-morning', 'glute-bridge', 'romanian-deadlift', 'bird-dog'];
const IMPLEMENT_HINGE = [...HINGE_MOBILITY, 'glute-bridge', 'air-squat', 'bird-dog'];
const DUMBBELL_PRESS = [...OVERHEAD_MOBILITY, 'shoulder-tap', 'push-up', 'dumbbell-push-press'];
const KETTLEBELL_HINGE = [...HINGE_MOBILITY, 'kettlebell-deadlift', 'glute-bridge', 'kettlebell-swing'];
const SQUAT = [...SQUAT_MOBILITY, 'air-squat', 'squat-hold', 'glute-bridge', 'cossack-squat'];
const PISTOL = [...SQUAT_MOBILITY, 'cossack-squat', 'box-pistol', 'air-squat', 'reverse-lunge'];
const LUNGE = [...LUNGE_MOBILITY, 'reverse-lunge', 'glute-bridge', 'cossack-squat'];
const STEP_UP = [...LUNGE_MOBILITY, 'box-step-up', 'reverse-lunge', 'glute-bridge'];
const PUSH_UP = [...PRESS_MOBILITY, 'shoulder-tap', 'push-up', 'plank'];
const RING_PRESS = [...PRESS_MOBILITY, 'ring-support-hold', 'push-up', 'plank'];
const HANDSTAND = [...HANDSTAND_MOBILITY, 'shoulder-tap', 'handstand-hold', 'hollow-hold', 'bear-crawl'];
const HANDSTAND_PRESS = [...HANDSTAND_MOBILITY, 'pike-push-up', 'handstand-hold', 'hollow-hold'];
const STRICT_PULL = [...HANG_MOBILITY, 'scapular-pull-up', 'dead-hang', 'negative-pull-up', 'hollow-hold'];
const KIPPING_PULL = [...HANG_MOBILITY, 'scapular-pull-up', 'kip-swing', 'jumping-pull-up', 'hollow-rock'];
const BAR_MUSCLE_UP = [
  ...HANG_MOBILITY,
  'wrist-rock',
  'kip-swing',
  'hip-to-bar',
  'pull-up',
  'scapular-pull-up',
];
const RING_MUSCLE_UP = [
  ...HANG_MOBILITY,
  'wrist-rock',
  'low-ring-transition',
  'ring-row',
  'ring-support-hold',
  'false-grip-hang',
];
const HANGING_CORE = ['lat-stretch', 'inchworm', 'cat-cow', 'kip-swing', 'hanging-knee-raise', 'hollow-rock'];
const ROPE_CLIMB = [...HANG_MOBILITY, 'wrist-rock', 'ring-row', 'hanging-knee-raise', 'v-up', 'superman'];
const HORIZONTAL_PULL = ['cat-cow', 'arm-circle', 'band-pull-apart', 'superman', 'bird-dog'];
const BURPEE = ['jumping-jack', 'inchworm', 'wrist-rock', 'samson-stretch', 'up-down', 'push-up'];
const BOX_JUMP = [...JUMP_MOBILITY, 'box-step-up', 'pogo-jump', 'jump-squat'];
const JUMP = [...JUMP_MOBILITY, 'pogo-jump', 'air-squat', 'jump-squat'];
const JUMP_ROPE = ['single-under', 'calf-raise', 'ankle-rock', 'wrist-rock', 'pogo-jump', 'penguin-jump'];
const RUN = [
  'run',
  'butt-kick',
  'leg-swing',
  'calf-raise',
  'samson-stretch',
  'ankle-rock',
  'a-skip',
  'walking-lunge',
  'pogo-jump',
  'shuttle-run',
];
const CARRY = ['arm-circle', 'cat-cow', 'wrist-rock', 'kettlebell-deadlift', 'side-plank'];
const TRUNK_FLEXION = ['cat-cow', 'samson-stretch', 'dead-bug', 'hollow-hold'];
const TRUNK_EXTENSION = ['cat-cow', 'inchworm', 'bird-dog', 'glute-bridge'];
const PLANK = ['wrist-rock', 'cat-cow', 'scapular-push-up', 'bird-dog', 'dead-bug'];
const UPPER_BODY_STRETCH = ['jumping-jack', 'arm-circle', 'cat-cow'];
const LOWER_BODY_STRETCH = ['butt-kick', 'leg-swing', 'ankle-rock'];

/** The drills that prepare each movement, as catalog ids. Within a stage, the most useful drill comes first. */
export const WARMUP_DRILLS_BY_MOVEMENT: Record<string, readonly string[]> = {
  'clean-and-jerk': CLEAN_TO_OVERHEAD,
  'ground-to-overhead': CLEAN_TO_OVERHEAD,
  cluster: CLEAN_TO_OVERHEAD,
  'bear-complex': CLEAN_TO_OVERHEAD,
  'power-clean': POWER_CLEAN,
  'hang-power-clean': POWER_CLEAN,
  'muscle-clean': [...CLEAN_MOBILITY, 'romanian-deadlift', 'good-morning', 'clean-pull'],
  'clean-pull': [...CLEAN_MOBILITY, 'romanian-deadlift', 'good-morning', 'clean-pull'],
  clean: SQUAT_CLEAN,
  'squat-clean': SQUAT_CLEAN,
  'hang-clean': SQUAT_CLEAN,
  'hang-squat-clean': SQUAT_CLEAN,
  snatch: SQUAT_SNATCH,
  'squat-snatch': SQUAT_SNATCH,
  'hang-snatch': SQUAT_SNATCH,
  'hang-squat-snatch': SQUAT_SNATCH,
  'power-snatch': POWER_SNATCH,
  'hang-power-snatch': POWER_SNATCH,
  'muscle-snatch': [...SNATCH_MOBILITY, 'romanian-deadlift', 'good-morning', 'snatch-pull'],
  'snatch-pull': [...SNATCH_MOBILITY, 'romanian-deadlift', 'good-morning', 'snatch-pull'],
  'snatch-balance': [...SNATCH_MOBILITY, 'overhead-squat', 'push-press', 'squat-hold'],
  jerk: JERK,
  'push-jerk': JERK,
  'shoulder-to-overhead': JERK,
  'split-jerk': [...JERK, 'samson-stretch', 'reverse-lunge'],

  deadlift: BARBELL_HINGE,
  'romanian-deadlift': BARBELL_HINGE,
  'good-morning': BARBELL_HINGE,
  'hip-thrust': BARBELL_HINGE,
  'sumo-deadlift': ['cossack-squat', ...BARBELL_HINGE],
  'sumo-deadlift-high-pull': [...HINGE_MOBILITY, 'arm-circle', 'sumo-deadlift', 'clean-pull', 'glute-bridge'],
  thruster: [
    'ankle-rock',
    'elbow-rotation',
    'lunge-with-rotation',
    'lat-stretch',
    'front-squat',
    'push-press',
    'air-squat',
  ],
  'back-squat': [...SQUAT, 'good-morning'],
  'front-squat': ['elbow-rotation', ...SQUAT, 'wrist-rock'],
  'overhead-squat': [...SNATCH_MOBILITY, 'squat-hold', 'strict-press', 'back-squat', 'air-squat'],
  'push-press': BARBELL_PRESS,
  'strict-press': BARBELL_PRESS,
  'bench-press': PUSH_UP,
  'bent-over-row': ['romanian-deadlift', ...HORIZONTAL_PULL],
  'overhead-lunge': ['lat-stretch', ...LUNGE, 'strict-press'],
  'front-rack-lunge': ['elbow-rotation', ...LUNGE, 'front-squat'],
  'back-rack-lunge': [...LUNGE, 'back-squat'],

  'dumbbell-snatch': [
    'inchworm',
    'arm-circle',
    'cat-cow',
    'dumbbell-deadlift',
    'dumbbell-push-press',
    'air-squat',
  ],
  'dumbbell-clean': [...HINGE_MOBILITY, 'dumbbell-deadlift', 'dumbbell-squat'],
  'dumbbell-clean-and-jerk': ['inchworm', ...OVERHEAD_MOBILITY, 'dumbbell-clean', 'dumbbell-push-press'],
  'dumbbell-thruster': [
    'ankle-rock',
    'arm-circle',
    'lunge-with-rotation',
    'dumbbell-squat',
    'dumbbell-push-press',
  ],
  'dumbbell-deadlift': IMPLEMENT_HINGE,
  'dumbbell-push-press': DUMBBELL_PRESS,
  'dumbbell-push-jerk': DUMBBELL_PRESS,
  'overhead-carry': DUMBBELL_PRESS,
  'dumbbell-bench-press': PUSH_UP,
  'dumbbell-lunge': LUNGE,
  'dumbbell-squat': SQUAT,
  'dumbbell-row': HORIZONTAL_PULL,
  'devil-press': ['inchworm', 'arm-circle', 'cat-cow', 'up-down', 'dumbbell-deadlift', 'dumbbell-snatch'],
  'man-maker': ['inchworm', ...PRESS_MOBILITY, 'push-up', 'dumbbell-row', 'dumbbell-squat'],

  'kettlebell-swing': KETTLEBELL_HINGE,
  'kettlebell-clean': KETTLEBELL_HINGE,
  'kettlebell-snatch': ['arm-circle', ...KETTLEBELL_HINGE],
  'kettlebell-deadlift': IMPLEMENT_HINGE,
  'turkish-get-up': ['lunge-with-rotation', 'arm-circle', 'side-plank', 'glute-bridge', 'reverse-lunge'],
  'goblet-squat': SQUAT,
  'farmers-carry': CARRY,
  'front-rack-carry': CARRY,

  'pull-up': KIPPING_PULL,
  'jumping-pull-up': KIPPING_PULL,
  'kip-swing': KIPPING_PULL,
  'chest-to-bar-pull-up': [...HANG_MOBILITY, 'kip-swing', 'pull-up', 'scapular-pull-up'],
  'burpee-pull-up': ['inchworm', ...HANG_MOBILITY, 'up-down', 'jumping-pull-up'],
  'strict-pull-up': STRICT_PULL,
  'l-pull-up': STRICT_PULL,
  'weighted-pull-up': STRICT_PULL,
  'chin-up': STRICT_PULL,
  'dead-hang': [...HANG_MOBILITY, 'scapular-pull-up'],
  'bar-muscle-up': BAR_MUSCLE_UP,
  'burpee-muscle-up': [...BAR_MUSCLE_UP, 'up-down'],
  'muscle-up': RING_MUSCLE_UP,
  'ring-muscle-up': RING_MUSCLE_UP,
  'toes-to-bar': HANGING_CORE,
  'knees-to-elbow': HANGING_CORE,
  'hanging-knee-raise': HANGING_CORE,
  'rope-climb': ROPE_CLIMB,
  'legless-rope-climb': ROPE_CLIMB,
  'ring-row': HORIZONTAL_PULL,
  'ring-dip': RING_PRESS,
  'ring-push-up': RING_PRESS,
  dip: PUSH_UP,
  'l-sit': ['wrist-rock', 'inchworm', 'hollow-hold', 'v-up'],
  'handstand-push-up': HANDSTAND_PRESS,
  'strict-handstand-push-up': HANDSTAND_PRESS,
  'handstand-walk': HANDSTAND,
  'handstand-hold': HANDSTAND,
  'wall-walk': HANDSTAND,

  'air-squat': SQUAT,
  'squat-hold': SQUAT,
  'wall-sit': SQUAT,
  'cossack-squat': SQUAT,
  pistol: PISTOL,
  'push-up': PUSH_UP,
  'hand-release-push-up': PUSH_UP,
  burpee: BURPEE,
  'burpee-over-bar': BURPEE,
  'bar-facing-burpee': BURPEE,
  'burpee-over-rower': BURPEE,
  'up-down': BURPEE,
  'burpee-box-jump': ['inchworm', ...JUMP_MOBILITY, 'up-down', 'box-step-up', 'jump-squat'],
  'burpee-box-jump-over': ['inchworm', ...JUMP_MOBILITY, 'up-down', 'box-step-up', 'jump-squat'],
  'burpee-broad-jump': ['inchworm', ...JUMP_MOBILITY, 'up-down', 'jump-squat', 'push-up'],
  'inverted-burpee': [...HANDSTAND, 'hollow-rock'],
  lunge: LUNGE,
  'walking-lunge': LUNGE,
  'reverse-lunge': LUNGE,
  'bulgarian-split-squat': LUNGE,
  'jumping-lunge': [...LUNGE, 'pogo-jump'],
  'box-step-up': STEP_UP,
  'box-step-over': STEP_UP,
  'box-jump': BOX_JUMP,
  'box-jump-over': BOX_JUMP,
  'jump-squat': JUMP,
  'broad-jump': JUMP,
  'bear-crawl': PLANK,

  'sit-up': TRUNK_FLEXION,
  'ghd-sit-up': TRUNK_FLEXION,
  'v-up': TRUNK_FLEXION,
  'dead-bug': TRUNK_FLEXION,
  'hollow-hold': TRUNK_FLEXION,
  'hollow-rock': TRUNK_FLEXION,
  'leg-raise': TRUNK_FLEXION,
  'russian-twist': ['lunge-with-rotation', ...TRUNK_FLEXION],
  'back-extension': TRUNK_EXTENSION,
  'hip-extension': TRUNK_EXTENSION,
  'glute-bridge': TRUNK_EXTENSION,
  superman: TRUNK_EXTENSION,
  plank: PLANK,
  'side-plank': PLANK,
  'shoulder-tap': PLANK,
  'mountain-climber': PLANK,

  run: RUN,
  'shuttle-run': RUN,
  row: ['row', ...HINGE_MOBILITY, 'air-squat', 'superman'],
  bike: ['bike', 'leg-swing', 'samson-stretch', 'air-squat', 'reverse-lunge'],
  'ski-erg': ['ski-erg', 'lat-stretch', 'cat-cow', 'inchworm', 'plank', 'glute-bridge'],
  'single-under': JUMP_ROPE,
  'double-under': JUMP_ROPE,
  'triple-under': [...JUMP_ROPE, 'double-under'],
  swim: ['swim', ...OVERHEAD_MOBILITY, 'superman'],
  ruck: ['calf-raise', ...LUNGE],
  'high-knee': [...JUMP_MOBILITY, 'pogo-jump'],
  'jumping-jack': [...JUMP_MOBILITY, 'pogo-jump'],

  'wall-ball': [
    'ankle-rock',
    'arm-circle',
    'lunge-with-rotation',
    'air-squat',
    'medicine-ball-clean',
    'squat-hold',
  ],
  'medicine-ball-clean': ['inchworm', ...SQUAT],
  'sled-push': ['calf-raise', ...LUNGE_MOBILITY, 'walking-lunge', 'bear-crawl'],
  'sled-pull': ['lat-stretch', ...HINGE_MOBILITY, 'glute-bridge', 'superman'],
  'sandbag-carry': CARRY,
  'sandbag-clean': IMPLEMENT_HINGE,
  'tire-flip': IMPLEMENT_HINGE,
  'ball-slam': ['lat-stretch', ...IMPLEMENT_HINGE],
  'sandbag-lunge': LUNGE,

  inchworm: UPPER_BODY_STRETCH,
  'scapular-push-up': UPPER_BODY_STRETCH,
  'pvc-pass-through': UPPER_BODY_STRETCH,
  'band-pull-apart': UPPER_BODY_STRETCH,
  'arm-circle': UPPER_BODY_STRETCH,
  'wrist-rock': UPPER_BODY_STRETCH,
  'cat-cow': UPPER_BODY_STRETCH,
  'down-dog': UPPER_BODY_STRETCH,
  'lat-stretch': UPPER_BODY_STRETCH,
  'elbow-rotation': ['wrist-rock', 'lat-stretch'],
  'leg-swing': LOWER_BODY_STRETCH,
  'ankle-rock': LOWER_BODY_STRETCH,
  'lunge-with-rotation': LOWER_BODY_STRETCH,
  'samson-stretch': LOWER_BODY_STRETCH,
  'butt-kick': LOWER_BODY_STRETCH,
  'calf-raise': LOWER_BODY_STRETCH,
  'a-skip': JUMP_MOBILITY,
  'pogo-jump': JUMP_MOBILITY,
  'penguin-jump': JUMP_MOBILITY,
  'bird-dog': PLANK,
  'scapular-pull-up': [...HANG_MOBILITY, 'dead-hang'],
  'negative-pull-up': STRICT_PULL,
  'banded-pull-up': STRICT_PULL,
  'chin-over-bar-hold': STRICT_PULL,
  'ring-support-hold': PUSH_UP,
  'false-grip-hang': ['wrist-rock', ...HANG_MOBILITY, 'ring-row'],
  'low-ring-transition': ['wrist-rock', ...HANG_MOBILITY, 'ring-row'],
  'jumping-bar-muscle-up': KIPPING_PULL,
  'hip-to-bar': KIPPING_PULL,
  'pike-push-up': [...HANDSTAND_MOBILITY, 'push-up', 'shoulder-tap'],
  'negative-handstand-push-up': HANDSTAND_PRESS,
  'handstand-shoulder-tap': HANDSTAND,
  'box-pistol': PISTOL,
  'assisted-pistol': PISTOL,
};
