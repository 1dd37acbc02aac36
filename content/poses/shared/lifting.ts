import type { Drawing, Keyframe, LimbTarget, Point, Pose, Prop } from '@/lib/drawings/types';

import { ARM_LENGTH, BODY } from '../body';
import {
  aimArm,
  createPose,
  createRepetition,
  getArcsine,
  getSine,
  lockLimb,
  mirrorLimb,
  offsetHand,
  pinHand,
  plantFoot,
  plantToe,
  setArms,
  setLegs,
  shiftPose,
} from '../builders';
import { BARBELL, BENCH_HEIGHT, createBench, FRONT_BARBELL_SCENE, PLATE_RADIUS } from '../props/equipment';
import {
  DIP,
  FLAT_FOOT,
  FRONT_STAND,
  QUARTER_SQUAT,
  RELAXED_ARM,
  SQUAT,
  STAND,
  UPRIGHT_SQUAT,
} from './standing';

/** How far outside the shoulders the hands are. */
const SNATCH_GRIP_DEPTH = 28;

const FRONT_RACK = offsetHand(10, 6, { depth: 14, swivel: -66 });
export const PRESS_RACK = offsetHand(11, 5, { depth: 12, swivel: -8 });
export const BACK_RACK = offsetHand(-10, 6, { depth: 24, swivel: 168 });

/** Hangs straight arms from `pose`, with the hands at `handX`. */
export function hangArms(pose: Pose, handX: number, depth = 0): Pose {
  const shoulderX = pose.hip[0] + BODY.spine * getSine(pose.lean);
  const reach = Math.sqrt(ARM_LENGTH ** 2 - depth ** 2);
  return setArms(pose, aimArm(getArcsine((handX - shoulderX) / reach), 0, { depth, swivel: 55 }));
}

/** Locks the arms out over the middle of the foot, with the head in front of them. */
export function raiseArms(pose: Pose, depth = 0): Pose {
  return setArms(pose, aimArm(184 + pose.lean / 8, 0, { depth, swivel: 20 + depth * 2 }), {
    shrug: 2,
    protraction: -2,
    nod: 16 - pose.lean / 2,
  });
}

export const raiseWideArms = (pose: Pose) => raiseArms(pose, SNATCH_GRIP_DEPTH);
export const rackBar = (pose: Pose) => setArms(pose, FRONT_RACK);

const createHinge = (hip: Point, lean: number) =>
  createPose(hip, lean, RELAXED_ARM, FLAT_FOOT, { curve: -10, nod: -lean / 3 });

export const TRIPLE_EXTENSION = createPose([6, 100], -8, RELAXED_ARM, plantFoot(0, 32), { shrug: 4, nod: 6 });

function createPullPoses(setup: Pose, depth: number) {
  const highPullArm = offsetHand(16, -22, { depth: Math.max(depth, 18), swivel: 62 });
  return {
    floor: setArms(setup, lockLimb(pinHand(15, PLATE_RADIUS, { depth, swivel: 55 }))),
    knee: hangArms(createHinge([-32, 76], 59), 13, depth),
    hang: hangArms(createHinge([-21, 85], 38), 8, depth),
    power: hangArms(createHinge([-7, 84], 10), 10, depth),
    extension: hangArms(TRIPLE_EXTENSION, 18, depth),
    highPull: setArms(TRIPLE_EXTENSION, highPullArm),
    lowering: setArms(STAND, highPullArm),
    stand: hangArms(STAND, 13, depth),
  };
}

export type PullPoses = ReturnType<typeof createPullPoses>;

export const CLEAN_PULL = createPullPoses(createHinge([-30, 56], 58), 0);
export const SNATCH_PULL = createPullPoses(createHinge([-30, 51], 59), SNATCH_GRIP_DEPTH);
export const DEADLIFT_SETUP = setArms(createHinge([-31, 62], 65), lockLimb(pinHand(11, PLATE_RADIUS)));

export const RACK_STAND = rackBar(STAND);
export const FRONT_SQUAT = rackBar(UPRIGHT_SQUAT);
export const BACK_RACK_STAND = setArms(STAND, BACK_RACK, { lean: 6 });
export const BACK_SQUAT = setArms(SQUAT, BACK_RACK, { lean: 38 });
export const OVERHEAD_STAND = raiseArms(STAND);
export const WIDE_OVERHEAD_STAND = raiseWideArms(STAND);
export const OVERHEAD_SQUAT = raiseWideArms({ ...UPRIGHT_SQUAT, lean: 29 });

export const PRESS_START = setArms(STAND, PRESS_RACK);
export const PRESS_DIP = setArms(DIP, PRESS_RACK);
/** The head moves back to let the bar pass. */
export const PRESS_MIDPOINT = setArms(STAND, offsetHand(14, 28, { depth: 10, swivel: 15 }), {
  lean: -5,
  nod: -14,
});
export const PRESS_DRIVE = setLegs(PRESS_MIDPOINT, plantFoot(0, 22), { hip: [4, 98] });
export const JERK_CATCH = raiseArms({ ...QUARTER_SQUAT, hip: [-11, 76], lean: 16 });

export const PUSH_PRESS: Keyframe[] = [
  [PRESS_DIP, 0.4, 0],
  [PRESS_DRIVE, 0.22],
  [OVERHEAD_STAND, 0.3, 0.5],
];
export const PUSH_JERK: Keyframe[] = [
  [PRESS_DIP, 0.4, 0],
  [PRESS_DRIVE, 0.2],
  [JERK_CATCH, 0.2, 0.25],
  [OVERHEAD_STAND, 0.45, 0.5],
];
export const LOWER_TO_RACK: Keyframe[] = [
  [PRESS_MIDPOINT, 0.4],
  [PRESS_START, 0.3, 0.25],
];
/** From the bottom of a front squat to the lockout. */
export const THRUSTER_DRIVE: Keyframe[] = [
  [rackBar({ ...STAND, hip: [-2, 89] }), 0.5],
  [PRESS_MIDPOINT, 0.14],
  [OVERHEAD_STAND, 0.28, 0.4],
];

/** A loop of `phases` that starts with the bar on the shoulders; the last phase ends overhead. */
export function createPress(still: Pose, ...phases: Keyframe[][]): Drawing {
  return {
    props: BARBELL,
    still,
    keyframes: [[PRESS_START, 0.3, 0.3], ...phases.flat(), [PRESS_MIDPOINT, 0.4]],
  };
}

/** Holds the far arm out for balance in a one-arm lift. */
export const freeFarArm = (pose: Pose): Pose => ({ ...pose, farArm: aimArm(-32 - pose.lean, 14) });

/** A press on a bench, from `bottomHand` at the chest to straight arms over the shoulders. */
export function createBenchPress(load: readonly Prop[], bottomHand: LimbTarget): Drawing {
  const top = createPose(
    [0, BENCH_HEIGHT + 10],
    -90,
    offsetHand(60, -2, { depth: 12, swivel: 40 }),
    plantFoot(42),
    { curve: -14, nod: 8 },
  );
  return {
    ...createRepetition(top, setArms(top, bottomHand), 0.9, 0.1),
    still: top,
    props: [createBench(-88, 16), ...load],
  };
}

/** In front view, with the hip at `hipHeight` and the arms `armAngle` from hanging. */
function createFrontLockout(hipHeight: number, armAngle: number): Pose {
  const depth = FRONT_STAND.hip[1] - hipHeight;
  return createPose(
    [0, hipHeight],
    0,
    aimArm(armAngle),
    mirrorLimb(plantToe(25 + depth / 5, 0, 0, { swivel: 48 })),
    { tilt: depth / 3 },
  );
}

export const SNATCH_ARM_ANGLE = 150;
export const PRESS_ARM_ANGLE = 171;

/** Moves an earlier phase clear of a lifter at x = 0. */
export const createSilhouette = (pose: Pose) => shiftPose(pose, -72);

/** Shows the overhead still of `drawing` from the front, where the width of the grip is visible. */
export function setFrontStill(drawing: Drawing, armAngle: number): Drawing {
  return {
    ...drawing,
    still: createFrontLockout(drawing.still.hip[1], armAngle),
    stillScene: FRONT_BARBELL_SCENE,
  };
}
