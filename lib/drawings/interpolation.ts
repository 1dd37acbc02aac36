import { getFlexion } from './inverse-kinematics';
import { LIMBS, mapLimbs } from './limbs';
import { solveSkeleton, type Skeleton } from './skeleton';
import { getSpineTransform } from './spine';
import type { AngleTarget, LimbName, LimbStyle, LimbTarget, Point, WorldTarget } from './types';
import {
  addPoints,
  getDirection,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  rotatePoint,
  subtractPoints,
  unwrapAngle,
} from './vector';

const MAX_STEP_HEIGHT = 10;
const STEP_HEIGHT_RATIO = 0.3;

function interpolateStyle(from: LimbStyle, to: LimbStyle, progress: number): LimbStyle {
  return {
    depth: interpolateNumber(from.depth, to.depth, progress),
    swivel: interpolateNumber(from.swivel, to.swivel, progress),
    pitch: interpolateNumber(from.pitch, to.pitch, progress),
    fingerLength: interpolateNumber(from.fingerLength, to.fingerLength, progress),
  };
}

/** A planted hand or foot that changes position steps there, so it never slides. */
function interpolateWorldTarget(from: WorldTarget, to: WorldTarget, progress: number): WorldTarget {
  const stepLength = from.isPlanted && to.isPlanted ? getDistance(from.point, to.point) : 0;
  const stepHeight = Math.min(MAX_STEP_HEIGHT, stepLength * STEP_HEIGHT_RATIO);
  const sharedContact = from.contact === to.contact ? from.contact : 'held';
  return {
    ...interpolateStyle(from, to, progress),
    kind: 'world',
    point: addPoints(interpolatePoint(from.point, to.point, progress), [
      0,
      stepHeight * Math.sin(Math.PI * progress),
    ]),
    contact: stepLength > 0 || from.contact === 'free' || to.contact === 'free' ? 'free' : sharedContact,
  };
}

/** Expresses a solved limb as joint angles, in the same revolution as `otherTarget`. */
function toAngleTarget(skeleton: Skeleton, name: LimbName, otherTarget: LimbTarget): AngleTarget {
  const target = skeleton.pose[name];
  if (target.kind === 'angle') return target;
  const limb = LIMBS[skeleton.view][name];
  const { root, end, endDepth, footRotation } = skeleton[name];
  const flexion = getFlexion(limb, Math.hypot(getDistance(root, end), endDepth));
  const angle = unwrapAngle(
    limb.mirrorSign * (getDirection(root, end) + (limb.bendSign * flexion) / 2),
    otherTarget.kind === 'angle' ? otherTarget.angle : 0,
  );
  const pitch = unwrapAngle(angle - flexion - limb.mirrorSign * footRotation, 0);
  return { ...target, kind: 'angle', angle, flexion, pitch };
}

function getTorsoOffset(skeleton: Skeleton, name: LimbName): Point {
  const { root, end } = skeleton[name];
  const [x, y] = rotatePoint(subtractPoints(end, root), -getSpineTransform(skeleton.pose, 1).rotation);
  return [LIMBS[skeleton.view][name].mirrorSign * x, y];
}

/** Interpolates in world space, along a line relative to the torso, or by joint angles, as the targets imply. */
function interpolateLimb(from: Skeleton, to: Skeleton, name: LimbName, progress: number): LimbTarget {
  const fromTarget = from.pose[name];
  const toTarget = to.pose[name];
  if (fromTarget.kind === 'world' && toTarget.kind === 'world')
    return interpolateWorldTarget(fromTarget, toTarget, progress);
  if (fromTarget.kind === 'torso' || toTarget.kind === 'torso') {
    const offset = interpolatePoint(getTorsoOffset(from, name), getTorsoOffset(to, name), progress);
    return { ...interpolateStyle(fromTarget, toTarget, progress), kind: 'torso', offset };
  }
  const fromAngles = toAngleTarget(from, name, toTarget);
  const toAngles = toAngleTarget(to, name, fromTarget);
  return {
    ...interpolateStyle(fromAngles, toAngles, progress),
    kind: 'angle',
    angle: interpolateNumber(fromAngles.angle, toAngles.angle, progress),
    flexion: interpolateNumber(fromAngles.flexion, toAngles.flexion, progress),
  };
}

/** Returns the skeleton at `progress` (0 to 1) between two solved key poses. */
export function interpolateSkeleton(from: Skeleton, to: Skeleton, progress: number): Skeleton {
  const isReleased = from.pose.implement !== undefined || to.pose.implement !== undefined;
  return solveSkeleton(
    {
      ...mapLimbs((name) => interpolateLimb(from, to, name, progress)),
      hip: interpolatePoint(from.pose.hip, to.pose.hip, progress),
      lean: interpolateNumber(from.pose.lean, to.pose.lean, progress),
      curve: interpolateNumber(from.pose.curve, to.pose.curve, progress),
      tilt: interpolateNumber(from.pose.tilt, to.pose.tilt, progress),
      nod: interpolateNumber(from.pose.nod, to.pose.nod, progress),
      shrug: interpolateNumber(from.pose.shrug, to.pose.shrug, progress),
      protraction: interpolateNumber(from.pose.protraction, to.pose.protraction, progress),
      spin: interpolateNumber(from.pose.spin, to.pose.spin, progress),
      implement: isReleased
        ? interpolatePoint(
            from.pose.implement ?? from.nearArm.tip,
            to.pose.implement ?? to.nearArm.tip,
            progress,
          )
        : undefined,
    },
    from.view,
  );
}
