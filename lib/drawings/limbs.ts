import { ANKLE_HEIGHT, BODY, HAND_HEIGHT, SHOULDER_OFFSET, TOE_HEIGHT } from '@/content/poses/body';

import { getProjectedLength, getSpan, solveChain, type Chain, type ChainJoints } from './inverse-kinematics';
import { getSpineTransform } from './spine';
import type { LimbName, LimbTarget, Point, Pose, View, WorldTarget } from './types';
import { addPoints, rotatePoint, subtractPoints, transformPoint } from './vector';

export const LIMB_NAMES = ['nearArm', 'farArm', 'nearLeg', 'farLeg'] as const;

export type Limb = Chain & {
  isArm: boolean;
  /** -1 for the mirrored side of a front view. */
  mirrorSign: number;
  /** Distance of the shoulder or hip joint from the spine. */
  rootOffset: number;
  /** From the ankle to the toe of a flat foot; zero for an arm. */
  tipOffset: Point;
};

/** `tip` is the point that makes contact: the hand or the toe. */
export type LimbJoints = ChainJoints & { tip: Point; footRotation: number };

function createArm(mirrorSign: number, rootOffset: number): Limb {
  const chain = { upperLength: BODY.upperArm, lowerLength: BODY.forearm, bendSign: -mirrorSign };
  return { ...chain, isArm: true, mirrorSign, rootOffset, tipOffset: [0, 0] };
}

function createLeg(mirrorSign: number, rootOffset: number, toeOffset: number): Limb {
  const chain = { upperLength: BODY.thigh, lowerLength: BODY.shin, bendSign: mirrorSign };
  return {
    ...chain,
    isArm: false,
    mirrorSign,
    rootOffset,
    tipOffset: [toeOffset, TOE_HEIGHT - ANKLE_HEIGHT],
  };
}

export const LIMBS: Record<View, Record<LimbName, Limb>> = {
  side: {
    nearArm: createArm(1, 0),
    farArm: createArm(1, 0),
    nearLeg: createLeg(1, 0, BODY.foot),
    farLeg: createLeg(1, 0, BODY.foot),
  },
  front: {
    nearArm: createArm(1, SHOULDER_OFFSET),
    farArm: createArm(-1, -SHOULDER_OFFSET),
    nearLeg: createLeg(1, 8, 8),
    farLeg: createLeg(-1, -8, -8),
  },
};

export function mapLimbs<Value>(getValue: (name: LimbName) => Value): Record<LimbName, Value> {
  return {
    nearArm: getValue('nearArm'),
    farArm: getValue('farArm'),
    nearLeg: getValue('nearLeg'),
    farLeg: getValue('farLeg'),
  };
}

/** Returns the shoulder or hip joint of `limb`. */
export function getLimbRoot(pose: Pose, limb: Limb): Point {
  const { protraction = 0, shrug = 0 } = pose;
  return limb.isArm
    ? transformPoint(getSpineTransform(pose, 1), [limb.rootOffset + protraction, shrug])
    : transformPoint(getSpineTransform(pose, 0), [limb.rootOffset, 0]);
}

function getFootRotation(limb: Limb, target: LimbTarget): number {
  const shinAngle = target.kind === 'angle' ? target.angle - target.flexion : 0;
  return limb.mirrorSign * (shinAngle - (target.pitch ?? 0));
}

/** Returns the hand or ankle position that puts the limb's tip on `target`. */
export function getContactEnd(limb: Limb, target: WorldTarget): Point {
  return subtractPoints(target.point, rotatePoint(limb.tipOffset, getFootRotation(limb, target)));
}

function getTargetEnd(pose: Pose, limb: Limb, target: LimbTarget, root: Point): Point {
  switch (target.kind) {
    case 'world':
      return getContactEnd(limb, target);
    case 'torso': {
      const { rotation } = getSpineTransform(pose, 1);
      return transformPoint({ origin: root, rotation }, [
        limb.mirrorSign * target.offset[0],
        target.offset[1],
      ]);
    }
    case 'angle': {
      const rotation = limb.mirrorSign * target.angle - (limb.bendSign * target.flexion) / 2;
      return transformPoint({ origin: root, rotation }, [
        0,
        -getProjectedLength(getSpan(limb, target.flexion), target.depth),
      ]);
    }
  }
}

/** Solves one limb of `pose`. A hand or foot that would go below the ground is raised onto it. */
export function solveLimb(pose: Pose, limb: Limb, target: LimbTarget): LimbJoints {
  const root = getLimbRoot(pose, limb);
  const footRotation = getFootRotation(limb, target);
  const tipOffset = rotatePoint(limb.tipOffset, footRotation);
  const [x, y] = getTargetEnd(pose, limb, target, root);
  const minimumY = limb.isArm ? HAND_HEIGHT : TOE_HEIGHT - tipOffset[1];
  const joints = solveChain(limb, root, [x, Math.max(y, minimumY)], target);
  return { ...joints, tip: addPoints(joints.end, tipOffset), footRotation };
}
