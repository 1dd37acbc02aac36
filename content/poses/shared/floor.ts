import type { Keyframe, Point, Pose, WorldTarget } from '@/lib/drawings/types';

import { BODY, LEG_LENGTH } from '../body';
import {
  aimArm,
  aimLeg,
  createPose,
  getArcsine,
  getCosine,
  getSine,
  liftFoot,
  lockLimb,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
  shiftKeyframes,
  shiftPose,
  type Limbs,
} from '../builders';
import { LANDING, STAND } from './standing';

const PLANK_PITCH = 75;
const PLANK_ANKLE_HEIGHT = 18.7;

/** A straight prone body from toes at `toeX` to shoulders at `shoulderHeight`. */
export function createPlank(
  toeX: number,
  shoulderHeight: number,
  arms: Limbs,
  changes?: Partial<Pose>,
): Pose {
  const incline = getArcsine((shoulderHeight - PLANK_ANKLE_HEIGHT) / (LEG_LENGTH + BODY.spine));
  const hip: Point = [
    toeX + LEG_LENGTH * getCosine(incline),
    PLANK_ANKLE_HEIGHT + LEG_LENGTH * getSine(incline),
  ];
  return createPose(hip, 90 - incline, arms, lockLimb(plantToe(toeX, PLANK_PITCH)), { nod: -10, ...changes });
}

/** The contacts of a plank that an athlete standing at x = 0 drops into. */
export const PLANK_TOE_X = -80;
export const PLANK_HAND_X = 42;

export const PLANK_PALM = plantPalm(PLANK_HAND_X);
export const HIGH_PLANK = createPlank(PLANK_TOE_X, 64.5, lockLimb(PLANK_PALM));
export const LOW_PLANK = createPlank(PLANK_TOE_X, 19, PLANK_PALM);
export const PRONE = createPose([5, 12], 88, PLANK_PALM, plantToe(PLANK_TOE_X, PLANK_PITCH), { nod: -18 });

/** Where the athlete takes off after a burpee: far enough ahead that an obstacle clears the head. */
export const BURPEE_TAKEOFF_X = 48;

/** From standing at x = 0 to the floor, and back to a crouch with the feet at `landingX`. */
export function createBurpeePhases(hand: WorldTarget = PLANK_PALM, landingX = 0) {
  const createCrouch = (x: number) =>
    createPose([x * 0.7 - 14, 50], 74, hand, plantFoot(x, 12), { curve: 25, nod: -35 });
  const kick = createPose([-8, 80], 104, lockLimb(hand), liftFoot(-74, 65, 14), { curve: 15, nod: -30 });
  const kickBack: Keyframe[] = [
    [createCrouch(0), 0.45],
    [kick, 0.18],
    [setArms(HIGH_PLANK, lockLimb(hand)), 0.18],
  ];
  const jumpIn: Keyframe[] = [
    [kick, 0.2],
    [createCrouch(landingX), 0.2],
  ];
  const pressUp = createPose([1, 26], 52, hand, PRONE.nearLeg, { curve: -30 });
  const keyframes: Keyframe[] = [...kickBack, [setArms(PRONE, hand), 0.3, 0.1], [pressUp, 0.3], ...jumpIn];
  return { crouch: createCrouch(0), kickBack, jumpIn, keyframes };
}

/** A burpee and a step forwards, then `keyframes`, which are written from x = 0. */
export function prependBurpee(keyframes: readonly Keyframe[]): Keyframe[] {
  const landingX = BURPEE_TAKEOFF_X / 3;
  return [
    [STAND, 0.5, 0.2],
    ...createBurpeePhases(PLANK_PALM, landingX).keyframes,
    [{ ...shiftPose(LANDING, landingX), hip: [20, 80], nearLeg: plantFoot(BURPEE_TAKEOFF_X) }, 0.35],
    ...shiftKeyframes(keyframes, BURPEE_TAKEOFF_X),
  ];
}

/** The shin of a knee that rests at x = 0. */
export const KNEELING_LEG = plantToe(-57, 158);
const QUADRUPED_ARM = lockLimb(plantPalm(48));
export const QUADRUPED = createPose([0, 49], 71, QUADRUPED_ARM, KNEELING_LEG);

export const SUPINE = createPose([0, 11], -90, aimArm(84), aimLeg(87, 0, 25));
export const HOLLOW = createPose([0, 13], -73, aimArm(244), aimLeg(108), { curve: 38, nod: 22 });

export const BURPEE_SILHOUETTE = shiftPose(HIGH_PLANK, -42);
