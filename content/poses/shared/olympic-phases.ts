import type { Drawing, Keyframe, Pose } from '@/lib/drawings/types';

import { createPose, offsetHand, plantFoot, setArms, setLegs } from '../builders';
import { BARBELL } from '../props/equipment';
import {
  CLEAN_PULL,
  createSilhouette,
  FRONT_SQUAT,
  LOWER_TO_RACK,
  OVERHEAD_SQUAT,
  OVERHEAD_STAND,
  PRESS_DIP,
  PRESS_DRIVE,
  RACK_STAND,
  rackBar,
  raiseArms,
  raiseWideArms,
  SNATCH_PULL,
  WIDE_OVERHEAD_STAND,
  type PullPoses,
} from './lifting';
import { FLAT_FOOT, PARALLEL_SQUAT, QUARTER_SQUAT, RELAXED_ARM, STAND } from './standing';

const CLEAN_TURNOVER = createPose(
  [-7, 84],
  4,
  offsetHand(18, -5, { depth: 16, swivel: 15 }),
  plantFoot(0, 8),
);
const SNATCH_TURNOVER = createPose(
  [-7, 82],
  4,
  offsetHand(19, 31, { depth: 28, swivel: 85 }),
  plantFoot(0, 8),
  { nod: -8 },
);
export const STANDING_SNATCH_TURNOVER = setArms(STAND, SNATCH_TURNOVER.nearArm, { nod: -8 });
export const STANDING_CLEAN_TURNOVER = setArms(STAND, CLEAN_TURNOVER.nearArm);

export const POWER_CLEAN_CATCH = rackBar(QUARTER_SQUAT);
export const PARALLEL_CLEAN_CATCH = rackBar(PARALLEL_SQUAT);
export const POWER_SNATCH_CATCH = raiseWideArms({ ...QUARTER_SQUAT, hip: [-16, 72], lean: 26 });
export const PARALLEL_SNATCH_CATCH = raiseWideArms({ ...PARALLEL_SQUAT, lean: 33 });
export const SPLIT = raiseArms(createPose([8, 72], 2, RELAXED_ARM, [plantFoot(48), plantFoot(-58, 52)]));

/** Each ending runs from the high pull to standing with the bar. */
export const POWER_CLEAN: Keyframe[] = [
  [CLEAN_TURNOVER, 0.1],
  [POWER_CLEAN_CATCH, 0.16, 0.25],
  [RACK_STAND, 0.45, 0.4],
];
export const SQUAT_CLEAN_CATCH: Keyframe[] = [
  [CLEAN_TURNOVER, 0.1],
  [PARALLEL_CLEAN_CATCH, 0.14],
  [FRONT_SQUAT, 0.18, 0.25],
];
export const SQUAT_CLEAN: Keyframe[] = [...SQUAT_CLEAN_CATCH, [RACK_STAND, 0.8, 0.4]];

export const POWER_SNATCH: Keyframe[] = [
  [SNATCH_TURNOVER, 0.12],
  [POWER_SNATCH_CATCH, 0.16, 0.25],
  [WIDE_OVERHEAD_STAND, 0.5, 0.5],
];
export const SQUAT_SNATCH: Keyframe[] = [
  [SNATCH_TURNOVER, 0.12],
  [PARALLEL_SNATCH_CATCH, 0.14],
  [OVERHEAD_SQUAT, 0.18, 0.35],
  [WIDE_OVERHEAD_STAND, 0.85, 0.5],
];

/** The front foot recovers first. */
export const SPLIT_JERK: Keyframe[] = [
  [PRESS_DIP, 0.4, 0],
  [PRESS_DRIVE, 0.2],
  [SPLIT, 0.22, 0.45],
  [setLegs(SPLIT, [FLAT_FOOT, SPLIT.farLeg], { hip: [-8, 86] }), 0.45, 0],
  [OVERHEAD_STAND, 0.45, 0.45],
];

export const LOWER_CLEAN: Keyframe[] = [
  [STANDING_CLEAN_TURNOVER, 0.25],
  [CLEAN_PULL.lowering, 0.12],
  [CLEAN_PULL.stand, 0.3, 0.1],
];
export const LOWER_SNATCH: Keyframe[] = [
  [STANDING_SNATCH_TURNOVER, 0.4],
  [SNATCH_PULL.lowering, 0.22],
  [SNATCH_PULL.stand, 0.3, 0.1],
];
export const LOWER_JERK = [...LOWER_TO_RACK, ...LOWER_CLEAN];

function createFloorPull(pull: PullPoses, still: Pose, ending: readonly Keyframe[]): Drawing {
  return {
    props: BARBELL,
    still,
    keyframes: [[pull.floor, 0.35, 0.4], [pull.knee, 0.45], [pull.power, 0.16], ...ending, [pull.knee, 0.45]],
  };
}

export function createFloorLift(pull: PullPoses, still: Pose, ...phases: Keyframe[][]): Drawing {
  return createFloorPull(pull, still, [[pull.extension, 0.1], [pull.highPull, 0.1], ...phases.flat()]);
}

export function createHangLift(pull: PullPoses, still: Pose, ...phases: Keyframe[][]): Drawing {
  return {
    props: BARBELL,
    still,
    keyframes: [
      [pull.hang, 0.55, 0.25],
      [pull.power, 0.24],
      [pull.extension, 0.1],
      [pull.highPull, 0.1],
      ...phases.flat(),
    ],
  };
}

/** A lift whose name allows either catch: one repetition into a squat, then one caught high. */
export function createEitherCatch(
  createLift: (ending: Keyframe[]) => Drawing,
  squatEnding: Keyframe[],
  powerEnding: Keyframe[],
): Drawing {
  const squatLift = createLift(squatEnding);
  return { ...squatLift, keyframes: [...squatLift.keyframes, ...createLift(powerEnding).keyframes] };
}

export function createStraightArmPull(pull: PullPoses): Drawing {
  const drawing = createFloorPull(pull, pull.extension, [
    [pull.extension, 0.18, 0.2],
    [pull.stand, 0.3, 0],
  ]);
  return { ...drawing, silhouette: createSilhouette(pull.floor) };
}
