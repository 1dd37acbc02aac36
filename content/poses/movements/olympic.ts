import type { DrawingTable } from '@/lib/drawings/types';

import { mapPoses, offsetHand, setArms, shiftPose, swapLegs } from '../builders';
import { BARBELL } from '../props/equipment';
import {
  BACK_RACK,
  BACK_RACK_STAND,
  BACK_SQUAT,
  CLEAN_PULL,
  createPress,
  createSilhouette,
  FRONT_SQUAT,
  JERK_CATCH,
  LOWER_TO_RACK,
  OVERHEAD_SQUAT,
  OVERHEAD_STAND,
  PRESS_DRIVE,
  PUSH_JERK,
  PUSH_PRESS,
  RACK_STAND,
  setFrontStill,
  SNATCH_ARM_ANGLE,
  SNATCH_PULL,
  THRUSTER_DRIVE,
  WIDE_OVERHEAD_STAND,
} from '../shared/lifting';
import {
  createEitherCatch,
  createFloorLift,
  createHangLift,
  createStraightArmPull,
  LOWER_CLEAN,
  LOWER_JERK,
  LOWER_SNATCH,
  PARALLEL_CLEAN_CATCH,
  PARALLEL_SNATCH_CATCH,
  POWER_CLEAN,
  POWER_CLEAN_CATCH,
  POWER_SNATCH,
  POWER_SNATCH_CATCH,
  SPLIT,
  SPLIT_JERK,
  SQUAT_CLEAN,
  SQUAT_CLEAN_CATCH,
  SQUAT_SNATCH,
  STANDING_CLEAN_TURNOVER,
  STANDING_SNATCH_TURNOVER,
} from '../shared/olympic-phases';
import { DIP, STAND, TIPTOE } from '../shared/standing';

const BEHIND_NECK_PRESS = setArms(STAND, offsetHand(-11, 30, { depth: 22, swivel: 120 }), {
  lean: 5,
  nod: 18,
});

export const OLYMPIC_DRAWINGS: DrawingTable = {
  clean: () =>
    createEitherCatch(
      (ending) => createFloorLift(CLEAN_PULL, PARALLEL_CLEAN_CATCH, ending, LOWER_CLEAN),
      SQUAT_CLEAN,
      POWER_CLEAN,
    ),
  'power-clean': () => createFloorLift(CLEAN_PULL, POWER_CLEAN_CATCH, POWER_CLEAN, LOWER_CLEAN),
  'squat-clean': () => ({
    ...createFloorLift(CLEAN_PULL, FRONT_SQUAT, SQUAT_CLEAN, LOWER_CLEAN),
    silhouette: createSilhouette(CLEAN_PULL.floor),
  }),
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
  'hang-clean': () =>
    createEitherCatch(
      (ending) => createHangLift(CLEAN_PULL, CLEAN_PULL.hang, ending, LOWER_CLEAN),
      SQUAT_CLEAN,
      POWER_CLEAN,
    ),
  'hang-power-clean': () => ({
    ...createHangLift(CLEAN_PULL, POWER_CLEAN_CATCH, POWER_CLEAN, LOWER_CLEAN),
    silhouette: createSilhouette(CLEAN_PULL.hang),
  }),
  'hang-squat-clean': () => ({
    ...createHangLift(CLEAN_PULL, FRONT_SQUAT, SQUAT_CLEAN, LOWER_CLEAN),
    silhouette: createSilhouette(CLEAN_PULL.hang),
  }),
  'clean-pull': () => createStraightArmPull(CLEAN_PULL),

  snatch: () =>
    setFrontStill(
      createEitherCatch(
        (ending) => createFloorLift(SNATCH_PULL, PARALLEL_SNATCH_CATCH, ending, LOWER_SNATCH),
        SQUAT_SNATCH,
        POWER_SNATCH,
      ),
      SNATCH_ARM_ANGLE,
    ),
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
  'hang-snatch': () =>
    createEitherCatch(
      (ending) => createHangLift(SNATCH_PULL, SNATCH_PULL.hang, ending, LOWER_SNATCH),
      SQUAT_SNATCH,
      POWER_SNATCH,
    ),
  'hang-power-snatch': () => ({
    ...createHangLift(SNATCH_PULL, POWER_SNATCH_CATCH, POWER_SNATCH, LOWER_SNATCH),
    silhouette: createSilhouette(SNATCH_PULL.hang),
  }),
  'hang-squat-snatch': () => ({
    ...createHangLift(SNATCH_PULL, OVERHEAD_SQUAT, SQUAT_SNATCH, LOWER_SNATCH),
    silhouette: createSilhouette(SNATCH_PULL.hang),
  }),
  'snatch-pull': () => createStraightArmPull(SNATCH_PULL),
  'snatch-balance': () => ({
    props: BARBELL,
    still: OVERHEAD_SQUAT,
    silhouette: createSilhouette(BACK_RACK_STAND),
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

  'clean-and-jerk': () => ({
    ...createFloorLift(CLEAN_PULL, SPLIT, SQUAT_CLEAN, SPLIT_JERK, LOWER_JERK),
    silhouette: shiftPose(FRONT_SQUAT, -88),
  }),
  'ground-to-overhead': () => ({
    ...createFloorLift(CLEAN_PULL, OVERHEAD_STAND, POWER_CLEAN, PUSH_PRESS, LOWER_JERK),
    silhouette: createSilhouette(CLEAN_PULL.floor),
  }),
  cluster: () => ({
    ...createFloorLift(CLEAN_PULL, PRESS_DRIVE, SQUAT_CLEAN_CATCH, THRUSTER_DRIVE, LOWER_JERK),
    silhouette: createSilhouette(CLEAN_PULL.floor),
  }),
  'bear-complex': () => ({
    silhouette: createSilhouette(RACK_STAND),
    ...createFloorLift(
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
  }),
};
