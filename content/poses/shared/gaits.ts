import type { Drawing, Keyframe, LimbTarget, Point, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  alternateSides,
  createGait,
  createPose,
  liftFoot,
  mapPoses,
  plantFoot,
  setArms,
  swapArms,
  type Limbs,
} from '../builders';
import { HAND_ON_HIP, RELAXED_ARM, STAND } from './standing';

/** Puts a load, or a position of the arms, on a pose. */
type PoseModifier = (pose: Pose) => Pose;

export const LUNGE_LENGTH = 94;

const createLungePose = (hip: Point, lean: number, legs: Limbs) => createPose(hip, lean, HAND_ON_HIP, legs);

/** The rear foot starts at x = 0. */
export const LUNGE = createLungePose([58, 50], 2, [plantFoot(LUNGE_LENGTH), plantFoot(0, 72)]);
export const LUNGE_START = setArms(STAND, HAND_ON_HIP);
export const LUNGE_REACH = createLungePose([24, 88], 0, [liftFoot(54, -5, 10), plantFoot(0, 10)]);
export const LUNGE_STRIDE = createLungePose([54, 74], 3, [plantFoot(LUNGE_LENGTH), plantFoot(0, 48)]);
export const LUNGE_RISE = createLungePose([80, 84], 9, [plantFoot(LUNGE_LENGTH), liftFoot(36, 55, 9)]);

function createLoadedGait(
  step: readonly Keyframe[],
  stepLength: number,
  still: Pose,
  holdLoad: PoseModifier,
): Drawing {
  const { keyframes, travel } = createGait(step, stepLength);
  return { still: holdLoad(still), keyframes: mapPoses(keyframes, holdLoad), travel };
}

export function createWalkingLunge(holdLoad: PoseModifier): Drawing {
  const step: Keyframe[] = [
    [LUNGE_START, 0.3, 0.05],
    [LUNGE_REACH, 0.35],
    [LUNGE_STRIDE, 0.25],
    [LUNGE, 0.4, 0.1],
    [LUNGE_RISE, 0.5],
  ];
  return createLoadedGait(step, LUNGE_LENGTH, LUNGE, holdLoad);
}

const WALK_STRIDE = createPose(
  [0, 88],
  3,
  [aimArm(-24, 14), aimArm(18, 30)],
  [plantFoot(27), plantFoot(-33, 28)],
);

export function createWalk(holdLoad: PoseModifier): Drawing {
  const midstance = createPose([30, 93], 3, RELAXED_ARM, [plantFoot(27), liftFoot(20, 25, 6)]);
  return createLoadedGait(
    [
      [WALK_STRIDE, 0.3],
      [midstance, 0.3],
    ],
    60,
    WALK_STRIDE,
    holdLoad,
  );
}

export const RUN_STEP_LENGTH = 112;

/** The arms while the near leg is behind. */
const RUNNING_ARMS: Limbs = [aimArm(38, 95), aimArm(-58, 85)];

export const RUN_TOE_OFF = createPose([66, 91], 12, RUNNING_ARMS, [plantFoot(14, 58), aimLeg(74, 98, 15)], {
  nod: -8,
});

/** One step on the near foot. */
export const RUN_STEP: Keyframe[] = [
  [
    createPose([0, 89], 10, [aimArm(-35, 85), aimArm(15, 95)], [plantFoot(14), aimLeg(-14, 100, 30)], {
      nod: -8,
    }),
    0.1,
  ],
  [
    createPose([26, 85], 12, [aimArm(-2, 90), aimArm(-18, 90)], [plantFoot(14, 6), aimLeg(26, 120, 25)], {
      nod: -8,
    }),
    0.1,
  ],
  [RUN_TOE_OFF, 0.155],
  [
    createPose([88, 96], 10, [aimArm(34, 95), aimArm(-54, 85)], [aimLeg(-28, 48, 35), aimLeg(50, 48, 5)], {
      nod: -8,
    }),
    0.085,
  ],
];

/** Running on the spot, with each leg in turn reaching `raisedLeg`. */
export function createRunningDrill(raisedLeg: LimbTarget, durationSec: number): Drawing {
  const top = swapArms(createPose([6, 99], 3, RUNNING_ARMS, [raisedLeg, plantFoot(0, 30)]));
  const exchange = createPose([4, 93], 3, aimArm(-10, 90), plantFoot(0, 22));
  return {
    still: top,
    keyframes: alternateSides([
      [top, durationSec, 0],
      [exchange, durationSec],
    ]),
  };
}
