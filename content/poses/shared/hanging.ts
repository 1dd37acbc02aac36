import type { Drawing, Keyframe, Point, Pose } from '@/lib/drawings/types';

import { ARM_LENGTH } from '../body';
import {
  aimLeg,
  createShoulderPose,
  getCosine,
  getSine,
  lockLimb,
  mirrorLimb,
  pinHand,
  setArms,
  setLegs,
  type Limbs,
} from '../builders';
import { BAR_HEIGHT, PULL_UP_BAR } from '../props/rig';

const STRAIGHT_GRIP = lockLimb(pinHand(0, BAR_HEIGHT));
export const BENT_GRIP = pinHand(0, BAR_HEIGHT, { depth: 12, swivel: 15 });

/** On straight arms, swung forwards by `swingAngle` around the bar or the rings. */
export function createHang(swingAngle: number, lean: number, legs: Limbs, changes?: Partial<Pose>): Pose {
  const shoulder: Point = [ARM_LENGTH * getSine(swingAngle), BAR_HEIGHT - ARM_LENGTH * getCosine(swingAngle)];
  return createShoulderPose(shoulder, lean, STRAIGHT_GRIP, legs, changes);
}

export const HANG = createHang(0, 0, aimLeg(4, 4), { nod: 14 });
export const KIP_ARCH = createHang(20, 10, aimLeg(-30, 28), { curve: -40, nod: 26 });
export const KIP_HOLLOW = createHang(-24, -14, aimLeg(42), { curve: 32, nod: -6 });
export const KIP_RISE = createShoulderPose([-38, 194], -42, BENT_GRIP, aimLeg(48, 8), { curve: 8, nod: 10 });
export const PULL_UP_MIDPOINT = createShoulderPose([-19, 192], -10, BENT_GRIP, aimLeg(14), { nod: -8 });
export const PULL_UP_TOP = createShoulderPose([-16, 221], -10, BENT_GRIP, aimLeg(16), { nod: -8 });
export const PUSH_AWAY = createShoulderPose([-36, 198], -20, BENT_GRIP, aimLeg(42), { curve: 24 });

export const HIP_TO_BAR = createShoulderPose([-54, 216], -76, BENT_GRIP, aimLeg(100), { curve: 16, nod: 20 });
export const BAR_TRANSITION = createShoulderPose([10, 254], 52, pinHand(0, BAR_HEIGHT), aimLeg(22), {
  curve: 30,
  nod: -30,
});
export const BAR_SUPPORT = createShoulderPose([5, 286], 20, STRAIGHT_GRIP, aimLeg(4), { nod: -12 });

/** From a hang to the support above the bar, and back down to the hollow position. */
export const BAR_MUSCLE_UP: Keyframe[] = [
  [KIP_ARCH, 0.45, 0],
  [createHang(-38, -45, aimLeg(85), { curve: 30 }), 0.35],
  [HIP_TO_BAR, 0.2],
  [BAR_TRANSITION, 0.32],
  [BAR_SUPPORT, 0.45, 0.45],
  [BAR_TRANSITION, 0.4],
  [createShoulderPose([-24, 228], -6, BENT_GRIP, aimLeg(40), { curve: 24 }), 0.22],
  [KIP_HOLLOW, 0.3],
];

/** Hands at x = 0 and `height`, on rings or parallel bars. */
export function createDipPoses(height: number, legs: Limbs) {
  const hand = pinHand(0, height);
  return {
    support: createShoulderPose([2, height + ARM_LENGTH], 5, lockLimb(hand), legs),
    bottom: createShoulderPose([15, height + 25], 32, hand, legs, { nod: -18 }),
  };
}

const FRONT_LEGS = aimLeg(-1, 0, 35);
const FRONT_GRIP = pinHand(31, BAR_HEIGHT);

export const FRONT_HANG = createShoulderPose([0, 162], 0, mirrorLimb(lockLimb(FRONT_GRIP)), FRONT_LEGS, {
  shrug: 3,
});

/** In front view, on bent arms. */
export function createFrontPull(shoulderHeight: number): Pose {
  return createShoulderPose(
    [0, shoulderHeight],
    0,
    mirrorLimb({ ...FRONT_GRIP, depth: 14, swivel: -12 }),
    FRONT_LEGS,
  );
}

/** A strict pull-up in side view; the head moves back on the way up to clear the bar. */
export function createStrictPull(legs: Limbs, grip = BENT_GRIP): Drawing {
  const midpoint = setLegs(setArms(PULL_UP_MIDPOINT, grip), legs);
  const top = setLegs(setArms(PULL_UP_TOP, grip), legs);
  return {
    props: PULL_UP_BAR,
    still: top,
    keyframes: [
      [createHang(-6, 0, legs, { nod: 10 }), 0.5, 0.3],
      [midpoint, 0.5],
      [top, 0.5, 0.25],
      [midpoint, 0.5],
    ],
  };
}
