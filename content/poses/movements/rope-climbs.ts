import type { DrawingTable, Point, Pose } from '@/lib/drawings/types';

import { aimLeg, createShoulderPose, liftFoot, pinHand, plantFoot, swapLegs, type Limbs } from '../builders';
import { CLIMBING_ROPE } from '../props/rig';

const gripRope = (height: number) => pinHand(0, height, { swivel: 15 });

function createClimb(shoulder: Point, lean: number, handHeights: Point, legs: Limbs, curve = 0): Pose {
  return createShoulderPose(shoulder, lean, [gripRope(handHeights[0]), gripRope(handHeights[1])], legs, {
    curve,
    nod: -14,
  });
}

const START = createClimb([-24, 142], 0, [194, 182], plantFoot(-24));

export const ROPE_CLIMB_DRAWINGS: DrawingTable = {
  'rope-climb': () => {
    const clampFeet = (height: number): Limbs => [liftFoot(-6, 0, height + 7), liftFoot(-6, 0, height)];
    const tuck = createClimb([-30, 144], -14, [194, 182], clampFeet(70), 26);
    const secondTuck = createClimb([-32, 222], -10, [268, 256], clampFeet(134), 26);
    return {
      props: [CLIMBING_ROPE],
      still: secondTuck,
      isOneWay: true,
      keyframes: [
        [START, 0.5, 0.3],
        [tuck, 0.6, 0.2],
        [createClimb([-20, 208], 2, [194, 182], clampFeet(70)), 0.75, 0],
        [createClimb([-20, 211], 0, [194, 256], clampFeet(70)), 0.35, 0],
        [createClimb([-20, 212], 0, [268, 256], clampFeet(70)), 0.35, 0.1],
        [secondTuck, 0.6, 0.4],
      ],
    };
  },
  'legless-rope-climb': () => {
    const legs: Limbs = [aimLeg(84, 40), aimLeg(48, 50)];
    const middle = createClimb([-22, 198], -14, [246, 218], legs, 14);
    return {
      props: [CLIMBING_ROPE],
      still: middle,
      isOneWay: true,
      keyframes: [
        [START, 0.5, 0.3],
        [createClimb([-22, 166], -12, [194, 182], legs, 14), 0.5, 0],
        [swapLegs(createClimb([-22, 174], -14, [194, 218], legs, 14)), 0.4, 0.05],
        [middle, 0.5, 0.05],
        [swapLegs(createClimb([-22, 226], -14, [246, 274], legs, 14)), 0.5, 0.3],
      ],
    };
  },
};
