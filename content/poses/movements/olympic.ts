import type { Drawing, DrawingTable, Keyframe, Pose } from '@/lib/drawings/types';

import { createPose, mapPoses, offsetHand, plantFoot, setArms, setLegs, shiftPose, swapLegs } from '../builders';
import { BARBELL } from '../props/equipment';
import { BACK_RACK, BACK_RACK_STAND, BACK_SQUAT, CLEAN_PULL, createPress, createSilhouette, FRONT_SQUAT, JERK_CATCH, LOWER_TO_RACK, OVERHEAD_SQUAT, OVERHEAD_STAND, PRESS_DIP, PRESS_DRIVE, PUSH_JERK, PUSH_PRESS, RACK_STAND, rackBar, raiseArms, raiseWideArms, setFrontStill, SNATCH_ARM_ANGLE, SNATCH_PULL, THRUSTER_DRIVE, WIDE_OVERHEAD_STAND, type PullPoses } from '../shared/lifting';
import { DIP, FLAT_FOOT, PARALLEL_SQUAT, QUARTER_SQUAT, RELAXED_ARM, STAND, TIPTOE } from '../shared/standing';

const CLEAN_TURNOVER = createPose(
  [-7, 84],
  4,
  offsetHand(18, -5, { depth: 16, swivel: 15 }),
  plantFoot(0, 8),
);
const SNATCH_TURNOVER = createPose(
  [-7, 82],
  4,
  offsetHand(20, 20, { depth: 28, swivel: 85 }),
  plantFoot(0, 8),
  { nod: -8 },
);
const STANDING_SNATCH_TURNOVER = setArms(STAND, SNATCH_TURNOVER.nearArm, { nod: -8 });
const STANDING_CLEAN_TURNOVER = setArms(STAND, CLEAN_TURNOVER.nearArm);

const POWER_CLEAN_CATCH = rackBar(QUARTER_SQUAT);
const PARALLEL_CLEAN_CATCH = rackBar(PARALLEL_SQUAT);
const POWER_SNATCH_CATCH = raiseWideArms({ ...QUARTER_SQUAT, hip: [-16, 72], lean: 26 });
const PARALLEL_SNATCH_CATCH = raiseWideArms({ ...PARALLEL_SQUAT, lean: 33 });
const SPLIT = raiseArms(createPose([0, 72], 2, RELAXED_ARM, [plantFoot(40), plantFoot(-66, 52)]));

/** Each ending runs from the high pull to standing with the bar. */
const POWER_CLEAN: Keyframe[] = [
  [CLEAN_TURNOVER, 0.1],
  [POWER_CLEAN_CATCH, 0.16, 0.25],
  [RACK_STAND, 0.45, 0.4],
];
const SQUAT_CLEAN_CATCH: Keyframe[] = [
  [CLEAN_TURNOVER, 0.1],
  [PARALLEL_CLEAN_CATCH, 0.14],
  [FRONT_SQUAT, 0.18, 0.25],
];
const SQUAT_CLEAN: Keyframe[] = [...SQUAT_CLEAN_CATCH, [RACK_STAND, 0.8, 0.4]];
const PARALLEL_CLEAN: Keyframe[] = [
  [CLEAN_TURNOVER, 0.1],
  [PARALLEL_CLEAN_CATCH, 0.22, 0.1],
  [FRONT_SQUAT, 0.35, 0],
  [RACK_STAND, 0.75, 0.4],
];
const POWER_SNATCH: Keyframe[] = [
  [SNATCH_TURNOVER, 0.12],
  [POWER_SNATCH_CATCH, 0.16, 0.25],
  [WIDE_OVERHEAD_STAND, 0.5, 0.5],
];
const SQUAT_SNATCH: Keyframe[] = [
  [SNATCH_TURNOVER, 0.12],
  [PARALLEL_SNATCH_CATCH, 0.14],
  [OVERHEAD_SQUAT, 0.18, 0.35],
  [WIDE_OVERHEAD_STAND, 0.85, 0.5],
];
const PARALLEL_SNATCH: Keyframe[] = [
  [SNATCH_TURNOVER, 0.12],
  [PARALLEL_SNATCH_CATCH, 0.22, 0.1],
  [OVERHEAD_SQUAT, 0.35, 0],
  [WIDE_OVERHEAD_STAND, 0.8, 0.5],
];

/** The front foot recovers first. */
const SPLIT_JERK: Keyframe[] = [
  [PRESS_DIP, 0.4, 0],
  [PRESS_DRIVE, 0.2],
  [SPLIT, 0.22, 0.45],
  [setLegs(SPLIT, [FLAT_FOOT, SPLIT.farLeg], { hip: [-16, 85] }), 0.45, 0],
  [OVERHEAD_STAND, 0.45, 0.45],
];

const LOWER_CLEAN: Keyframe[] = [
  [STANDING_CLEAN_TURNOVER, 0.25],
  [CLEAN_PULL.lowering, 0.12],
  [CLEAN_PULL.stand, 0.3, 0.1],
];
const LOWER_SNATCH: Keyframe[] = [
  [STANDING_SNATCH_TURNOVER, 0.4],
  [SNATCH_PULL.lowering, 0.22],
  [SNATCH_PULL.stand, 0.3, 0.1],
];
const LOWER_JERK = [...LOWER_TO_RACK, ...LOWER_CLEAN];

function createFloorPull(pull: PullPoses, still: Pose, ending: readonly Keyframe[]): Drawing {
  return {
    props: BARBELL,
    still,
    keyframes: [[pull.floor, 0.35, 0.4], [pull.knee, 0.45], [pull.power, 0.16], ...ending, [pull.knee, 0.45]],
  };
}

function createFloorLift(pull: PullPoses, still: Pose, ...phases: Keyframe[][]): Drawing {
  return createFloorPull(pull, still, [[pull.extension, 0.1], [pull.highPull, 0.1], ...phases.flat()]);
}

function createHangLift(pull: PullPoses, still: Pose, ...phases: Keyframe[][]): Drawing {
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

function createStraightArmPull(pull: PullPoses): Drawing { const drawing = createFloorPull(pull, pull.extension, [
    [pull.extension, 0.18, 0.2],
    [pull.stand, 0.3, 0]]); return { ...drawing, silhouette: createSilhouette(pull.floor) };
}

const BEHIND_NECK_PRESS = setArms(STAND, offsetHand(-11, 30, { depth: 22, swivel: 120 }), {
  lean: 5,
  nod: 18,
});

export const OLYMPIC_DRAWINGS: DrawingTable = {
  clean: () => createFloorLift(CLEAN_PULL, PARALLEL_CLEAN_CATCH, PARALLEL_CLEAN, LOWER_CLEAN),
  'power-clean': () => createFloorLift(CLEAN_PULL, POWER_CLEAN_CATCH, POWER_CLEAN, LOWER_CLEAN),
  'squat-clean': () => createFloorLift(CLEAN_PULL, FRONT_SQUAT, SQUAT_CLEAN, LOWER_CLEAN),
  'muscle-clean': () =>
    createFloorLift(
      CLEAN_PULL,
      CLEAN_PULL.highPull,
      [
        [STANDING_CLEAN_TURNOVER, 0.16],
        [RACK_STAND, 0.25, 0.5],
      ],
      LOWER_CLEAN,
    ),
  'hang-clean': () => createHangLift(CLEAN_PULL, CLEAN_PULL.hang, PARALLEL_CLEAN, LOWER_CLEAN),
  'hang-power-clean': () => ({ ...createHangLift(CLEAN_PULL, POWER_CLEAN_CATCH, POWER_CLEAN, LOWER_CLEAN), silhouette: createSilhouette(CLEAN_PULL.hang) }),
  'hang-squat-clean': () => ({ ...createHangLift(CLEAN_PULL, FRONT_SQUAT, SQUAT_CLEAN, LOWER_CLEAN), silhouette: createSilhouette(CLEAN_PULL.hang) }),
  'clean-pull': () => createStraightArmPull(CLEAN_PULL),

  snatch: () => setFrontStill(createFloorLift(SNATCH_PULL, PARALLEL_SNATCH_CATCH, PARALLEL_SNATCH, LOWER_SNATCH), SNATCH_ARM_ANGLE),
  'power-snatch': () => createFloorLift(SNATCH_PULL, POWER_SNATCH_CATCH, POWER_SNATCH, LOWER_SNATCH),
  'squat-snatch': () => createFloorLift(SNATCH_PULL, OVERHEAD_SQUAT, SQUAT_SNATCH, LOWER_SNATCH),
  'muscle-snatch': () =>
    createFloorLift(
      SNATCH_PULL,
      STANDING_SNATCH_TURNOVER,
      [
        [STANDING_SNATCH_TURNOVER, 0.22],
        [WIDE_OVERHEAD_STAND, 0.35, 0.5],
      ],
      LOWER_SNATCH,
    ),
  'hang-snatch': () => createHangLift(SNATCH_PULL, SNATCH_PULL.hang, PARALLEL_SNATCH, LOWER_SNATCH),
  'hang-power-snatch': () => ({ ...createHangLift(SNATCH_PULL, POWER_SNATCH_CATCH, POWER_SNATCH, LOWER_SNATCH), silhouette: createSilhouette(SNATCH_PULL.hang) }),
  'hang-squat-snatch': () => ({ ...createHangLift(SNATCH_PULL, OVERHEAD_SQUAT, SQUAT_SNATCH, LOWER_SNATCH), silhouette: createSilhouette(SNATCH_PULL.hang) }),
  'snatch-pull': () => createStraightArmPull(SNATCH_PULL),
  'snatch-balance': () => ({
    props: BARBELL,
    still: OVERHEAD_SQUAT, silhouette: createSilhouette(BACK_RACK_STAND),
    keyframes: [
      [BACK_RACK_STAND, 0.3, 0.4],
      [setArms(DIP, BACK_RACK, { lean: 6 }), 0.4, 0],
      [setArms(TIPTOE, BACK_RACK, { lean: 4 }), 0.18],
      [{ ...BEHIND_NECK_PRESS, hip: [-10, 72], lean: 20 }, 0.14],
      [OVERHEAD_SQUAT, 0.22, 0.45],
      [WIDE_OVERHEAD_STAND, 0.85, 0.4],
      [BEHIND_NECK_PRESS, 0.4],
    ],
  }),

  'push-jerk': () => createPress(JERK_CATCH, PUSH_JERK),
  'split-jerk': () => createPress(SPLIT, SPLIT_JERK),
  jerk: () => createPress(swapLegs(SPLIT), mapPoses(SPLIT_JERK, swapLegs), LOWER_TO_RACK, PUSH_JERK),

  'clean-and-jerk': () => ({ ...createFloorLift(CLEAN_PULL, SPLIT, SQUAT_CLEAN, SPLIT_JERK, LOWER_JERK), silhouette: shiftPose(FRONT_SQUAT, -88) }),
  'ground-to-overhead': () =>
    ({ ...createFloorLift(CLEAN_PULL, OVERHEAD_STAND, POWER_CLEAN, PUSH_PRESS, LOWER_JERK), silhouette: createSilhouette(CLEAN_PULL.floor) }),
  cluster: () => ({ ...createFloorLift(CLEAN_PULL, FRONT_SQUAT, SQUAT_CLEAN_CATCH, THRUSTER_DRIVE, LOWER_JERK), silhouette: createSilhouette(CLEAN_PULL.floor) }),
  'bear-complex': () =>
    createFloorLift(
      CLEAN_PULL,
      BACK_SQUAT,
      POWER_CLEAN,
      [[FRONT_SQUAT, 0.7, 0]],
      THRUSTER_DRIVE,
      [
        [BEHIND_NECK_PRESS, 0.35],
        [BACK_RACK_STAND, 0.25, 0],
        [BACK_SQUAT, 0.7, 0],
        [BACK_RACK_STAND, 0.5],
        [BEHIND_NECK_PRESS, 0.14],
        [OVERHEAD_STAND, 0.28, 0.4],
      ],
      LOWER_JERK,
    ),
};
