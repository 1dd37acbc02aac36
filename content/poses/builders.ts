import type {
  AngleTarget,
  Drawing,
  Keyframe,
  LimbStyle,
  LimbTarget,
  Point,
  Pose,
  TorsoTarget,
  WorldTarget,
} from '@/lib/drawings/types';

import { BODY, HAND_HEIGHT, TOE_HEIGHT } from './body';

/** One target for both sides, or one for each. */
export type Limbs = LimbTarget | readonly [near: LimbTarget, far: LimbTarget];

export const getSine = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
export const getCosine = (degrees: number) => getSine(degrees + 90);
export const getArcsine = (ratio: number) => (Math.asin(ratio) * 180) / Math.PI;

/** A toe at `x` on a surface at `height`, with the heel raised by `pitch`. */
export function plantToe(x: number, pitch = 0, height = 0, style?: LimbStyle): WorldTarget {
  return {
    kind: 'world',
    point: [x, height + TOE_HEIGHT],
    contact: 'held',
    isPlanted: true,
    pitch,
    ...style,
  };
}

/** A foot in side view whose ankle is at `x` while it is flat. */
export function plantFoot(x: number, pitch = 0, height = 0, style?: LimbStyle): WorldTarget {
  return plantToe(x + BODY.foot, pitch, height, style);
}

/** A foot in the air, positioned as by `plantFoot`. */
export function liftFoot(x: number, pitch: number, height: number): WorldTarget {
  return { ...plantFoot(x, pitch, height), contact: 'free', isPlanted: false };
}

export function plantPalm(x: number, height = 0, style?: LimbStyle): WorldTarget {
  return { ...pinHand(x, height + HAND_HEIGHT), isPlanted: true, fingerLength: 10, ...style };
}

export function pinHand(x: number, y: number, style?: LimbStyle): WorldTarget {
  return { kind: 'world', point: [x, y], contact: 'held', ...style };
}

export function lockLimb(target: WorldTarget): WorldTarget {
  return { ...target, contact: 'locked' };
}

/** A hand that moves with the torso, `forward` of and `up` from the shoulder. */
export function offsetHand(forward: number, up: number, style?: LimbStyle): TorsoTarget {
  return { kind: 'torso', offset: [forward, up], ...style };
}

export function aimArm(angle: number, flexion = 0, style?: LimbStyle): AngleTarget {
  return { kind: 'angle', angle, flexion, ...style };
}

export function aimLeg(angle: number, flexion = 0, pitch = 45): AngleTarget {
  return { kind: 'angle', angle, flexion, pitch };
}

/** `target` and its reflection in x = 0, for a front view. */
export function mirrorLimb(target: WorldTarget): Limbs {
  return [target, { ...target, point: [-target.point[0], target.point[1]] }];
}

const toPair = (limbs: Limbs) => ('kind' in limbs ? ([limbs, limbs] as const) : limbs);

export function createPose(
  hip: Point,
  lean: number,
  arms: Limbs,
  legs: Limbs,
  changes?: Partial<Pose>,
): Pose {
  const [nearArm, farArm] = toPair(arms);
  const [nearLeg, farLeg] = toPair(legs);
  return { hip, lean, nearArm, farArm, nearLeg, farLeg, ...changes };
}

/** Like `createPose`, positioned by the shoulder instead of the hip. */
export function createShoulderPose(
  [x, y]: Point,
  lean: number,
  arms: Limbs,
  legs: Limbs,
  changes?: Partial<Pose>,
): Pose {
  return createPose(
    [x - BODY.spine * getSine(lean), y - BODY.spine * getCosine(lean)],
    lean,
    arms,
    legs,
    changes,
  );
}

export function setArms(pose: Pose, arms: Limbs, changes?: Partial<Pose>): Pose {
  const [nearArm, farArm] = toPair(arms);
  return { ...pose, nearArm, farArm, ...changes };
}

export function setLegs(pose: Pose, legs: Limbs, changes?: Partial<Pose>): Pose {
  const [nearLeg, farLeg] = toPair(legs);
  return { ...pose, nearLeg, farLeg, ...changes };
}

export const swapArms = (pose: Pose) => setArms(pose, [pose.farArm, pose.nearArm]);
export const swapLegs = (pose: Pose) => setLegs(pose, [pose.farLeg, pose.nearLeg]);
export const swapSides = (pose: Pose) => swapArms(swapLegs(pose));

export function shiftPose(pose: Pose, offsetX: number, offsetY = 0): Pose {
  const shiftPoint = ([x, y]: Point): Point => [x + offsetX, y + offsetY];
  const shiftLimb = (target: LimbTarget) =>
    target.kind === 'world' ? { ...target, point: shiftPoint(target.point) } : target;
  return {
    ...pose,
    hip: shiftPoint(pose.hip),
    nearArm: shiftLimb(pose.nearArm),
    farArm: shiftLimb(pose.farArm),
    nearLeg: shiftLimb(pose.nearLeg),
    farLeg: shiftLimb(pose.farLeg),
    implement: pose.implement && shiftPoint(pose.implement),
  };
}

export function mapPoses(keyframes: readonly Keyframe[], mapPose: (pose: Pose) => Pose): Keyframe[] {
  return keyframes.map(([pose, durationSec, holdSec]) => [mapPose(pose), durationSec, holdSec]);
}

export function shiftKeyframes(keyframes: readonly Keyframe[], offsetX: number, offsetY = 0): Keyframe[] {
  return mapPoses(keyframes, (pose) => shiftPose(pose, offsetX, offsetY));
}

/** `keyframes`, then the same on the other side. */
export function alternateSides(keyframes: readonly Keyframe[], swapPose = swapSides): Keyframe[] {
  return [...keyframes, ...mapPoses(keyframes, swapPose)];
}

/** Moves from `start` to `end`, which is the still, and back. */
export function createRepetition(start: Pose, end: Pose, durationSec = 0.8, holdSec = 0.25): Drawing {
  return {
    still: end,
    keyframes: [
      [start, durationSec, 0.3],
      [end, durationSec, holdSec],
    ],
  };
}

/** A loop that ends in its first pose, `travel` further on. */
export function createTravelLoop(
  keyframes: readonly Keyframe[],
  travel: number,
): Pick<Drawing, 'keyframes' | 'travel'> {
  const firstKeyframes = keyframes.slice(0, 1);
  return {
    travel,
    keyframes: [
      ...firstKeyframes.map(([pose, , holdSec]): Keyframe => [
        pose,
        0,
        holdSec === undefined ? undefined : 0,
      ]),
      ...keyframes.slice(1),
      ...shiftKeyframes(firstKeyframes, travel),
    ],
  };
}

/** A gait: `step`, then the same step on the other side, `stepLength` further on. */
export function createGait(step: readonly Keyframe[], stepLength: number, swapPose = swapSides) {
  return createTravelLoop([...step, ...shiftKeyframes(mapPoses(step, swapPose), stepLength)], 2 * stepLength);
}
