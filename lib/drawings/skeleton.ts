import { getProjectedLength } from './inverse-kinematics';
import {
  getContactEnd,
  getLimbRoot,
  LIMB_NAMES,
  LIMBS,
  mapLimbs,
  solveLimb,
  type Limb,
  type LimbJoints,
} from './limbs';
import { getSpineTransform } from './spine';
import type { LimbName, LimbTarget, Point, Pose, View } from './types';
import {
  addPoints,
  getDirection,
  getDistance,
  interpolatePoint,
  scalePoint,
  subtractPoints,
  unwrapAngle,
} from './vector';

/** `pose` has the hip and lean that satisfy its contacts. */
export type Skeleton = Record<LimbName, LimbJoints> & { pose: Pose; view: View };

const MAXIMUM_ITERATIONS = 30;
const CONTACT_TOLERANCE = 0.01;

/** Returns the displacement of the limb's root that satisfies its contact, if it needs one. */
function getContactCorrection(pose: Pose, limb: Limb, target: LimbTarget): Point | undefined {
  if (target.kind !== 'world' || target.contact === 'free') return undefined;
  const root = getLimbRoot(pose, limb);
  const end = getContactEnd(limb, target);
  const distance = getDistance(root, end);
  const excess = distance - getProjectedLength(limb.upperLength + limb.lowerLength, target.depth);
  const error = target.contact === 'locked' ? Math.abs(excess) : excess;
  return error > CONTACT_TOLERANCE ? scalePoint(subtractPoints(end, root), excess / distance) : undefined;
}

/** Displaces the end of the torso that `limb` is attached to; the other end trails it. */
function displaceTorso(pose: Pose, limb: Limb, displacement: Point): Pose {
  const previousShoulder = getSpineTransform(pose, 1).origin;
  const shoulder = limb.isArm ? addPoints(previousShoulder, displacement) : previousShoulder;
  const hip = limb.isArm
    ? interpolatePoint(
        shoulder,
        pose.hip,
        getDistance(previousShoulder, pose.hip) / getDistance(shoulder, pose.hip),
      )
    : addPoints(pose.hip, displacement);
  return { ...pose, hip, lean: unwrapAngle(180 - getDirection(hip, shoulder), pose.lean) };
}

/** Moves the torso by iterative relaxation, so a pose only needs an approximate hip and lean. */
function satisfyContacts(initialPose: Pose, view: View): Pose {
  let pose = initialPose;
  for (let iteration = 0; iteration < MAXIMUM_ITERATIONS; iteration++) {
    const previousPose = pose;
    for (const name of LIMB_NAMES) {
      const correction = getContactCorrection(pose, LIMBS[view][name], pose[name]);
      if (correction) pose = displaceTorso(pose, LIMBS[view][name], correction);
    }
    if (pose === previousPose) break;
  }
  return pose;
}

export function solveSkeleton(approximatePose: Pose, view: View = 'side'): Skeleton {
  const pose = satisfyContacts(approximatePose, view);
  return { pose, view, ...mapLimbs((name) => solveLimb(pose, LIMBS[view][name], pose[name])) };
}
