import { getProjectedLength } from './inverse-kinematics';
import { getContactEnd, getLimbRoot, LIMBS, mapLimbs, solveLimb, type Limb, type LimbJoints } from './limbs';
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

const MAX_ITERATIONS = 30;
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

function setTorso(pose: Pose, hip: Point, shoulder: Point): Pose {
  return { ...pose, hip, lean: unwrapAngle(180 - getDirection(hip, shoulder), pose.lean) };
}

/** The hip trails the shoulder. */
function displaceShoulder(pose: Pose, displacement: Point): Pose {
  const previousShoulder = getSpineTransform(pose, 1).origin;
  const shoulder = addPoints(previousShoulder, displacement);
  const ratio = getDistance(previousShoulder, pose.hip) / getDistance(shoulder, pose.hip);
  return setTorso(pose, interpolatePoint(shoulder, pose.hip, ratio), shoulder);
}

/** The shoulder trails the hip. */
function displaceHip(pose: Pose, displacement: Point): Pose {
  return setTorso(pose, addPoints(pose.hip, displacement), getSpineTransform(pose, 1).origin);
}

/** Averages both sides, so that a symmetric pose stays symmetric. */
function getPairCorrection(pose: Pose, view: View, ...names: LimbName[]): Point | undefined {
  const [near, far] = names.map((name) => getContactCorrection(pose, LIMBS[view][name], pose[name]));
  return near && far ? interpolatePoint(near, far, 0.5) : (near ?? far);
}

/** Moves the torso by iterative relaxation, so a pose only needs an approximate hip and lean. */
function satisfyContacts(initialPose: Pose, view: View): Pose {
  let pose = initialPose;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const armCorrection = getPairCorrection(pose, view, 'nearArm', 'farArm');
    if (armCorrection) pose = displaceShoulder(pose, armCorrection);
    const legCorrection = getPairCorrection(pose, view, 'nearLeg', 'farLeg');
    if (legCorrection) pose = displaceHip(pose, legCorrection);
    if (!armCorrection && !legCorrection) break;
  }
  return pose;
}

export function solveSkeleton(approximatePose: Pose, view: View = 'side'): Skeleton {
  const pose = satisfyContacts(approximatePose, view);
  return { pose, view, ...mapLimbs((name) => solveLimb(pose, LIMBS[view][name], pose[name])) };
}
