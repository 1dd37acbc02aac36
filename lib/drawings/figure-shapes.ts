import { HAND_HEIGHT, TOE_HEIGHT } from '@/content/poses/body';
import { createCapsule, createPolygon } from '@/content/poses/shapes';

import { LIMB_NAMES, LIMBS } from './limbs';
import type { Skeleton } from './skeleton';
import { getSpineTransform } from './spine';
import type { LimbName, Point, Shape, View } from './types';
import { addPoints, interpolatePoint, transformPoint } from './vector';

type TorsoSection = readonly [spineFraction: number, frontExtent: number, backExtent: number];

/** Control points of the outline, from the pelvis to the base of the neck. */
const TORSO_SECTIONS: Record<View, readonly TorsoSection[]> = {
  side: [
    [-0.2, 6, 8],
    [0.04, 10.5, 13],
    [0.38, 9.5, 8],
    [0.62, 11.5, 10],
    [0.84, 14, 12],
    [1.06, 8.5, 10.5],
    [1.22, 2, 5],
  ],
  front: [
    [-0.2, 11, 11],
    [0.04, 17.5, 17.5],
    [0.34, 12.8, 12.8],
    [0.7, 17, 17],
    [0.95, 20, 20],
    [1.11, 21, 21],
    [1.16, 12, 12],
    [1.26, 3, 3],
  ],
};

/** The cranium and the jaw, from the base of the neck. */
const HEAD_POINTS: Record<View, readonly [cranium: Point, jaw: Point]> = {
  side: [
    [1.5, 17],
    [5, 11],
  ],
  front: [
    [0, 17.5],
    [0, 12],
  ],
};

const NECK_BASE: Point = [0, 6];
const UPPER_SEGMENT_SHAPE_COUNT = 2;

export function getTorsoShape({ pose, view }: Skeleton): Shape {
  const frontPoints: Point[] = [];
  const backPoints: Point[] = [];
  for (const [spineFraction, frontExtent, backExtent] of TORSO_SECTIONS[view]) {
    const transform = getSpineTransform(pose, spineFraction);
    frontPoints.push(transformPoint(transform, [frontExtent, 0]));
    backPoints.unshift(transformPoint(transform, [-backExtent, 0]));
  }
  return createPolygon([...frontPoints, ...backPoints], Infinity);
}

export function getHeadShapes({ pose, view }: Skeleton): Shape[] {
  const chest = getSpineTransform(pose, 1);
  const neck = { origin: transformPoint(chest, NECK_BASE), rotation: chest.rotation - (pose.nod ?? 0) };
  const [cranium, jaw] = HEAD_POINTS[view];
  return [
    createCapsule(chest.origin, transformPoint(neck, [0, 12]), 5.2, 4.2),
    createCapsule(transformPoint(neck, cranium), transformPoint(neck, jaw), 10, 6.4),
  ];
}

/** Returns the shapes from root to tip. `outline` widens the limb, except at its root, where it stays joined to the torso. */
export function getLimbShapes(skeleton: Skeleton, name: LimbName, outline = 0): Shape[] {
  const { root, middle, end, tip, footRotation } = skeleton[name];
  const { isArm, mirrorSign } = LIMBS[skeleton.view][name];
  const createSegment = (from: Point, to: Point, fromRadius: number, toRadius: number) =>
    createCapsule(from, to, fromRadius + outline, toRadius + outline);
  const upperMuscle = interpolatePoint(root, middle, 0.45);
  const lowerMuscle = interpolatePoint(middle, end, 0.3);

  if (isArm) {
    const fingerLength = skeleton.pose[name].fingerLength ?? 0;
    return [
      createCapsule(root, upperMuscle, 6.4 - outline, 5.5 + outline),
      createSegment(upperMuscle, middle, 5.5, 4.1),
      createCapsule(middle, lowerMuscle, 4.1 - outline, 4.4 + outline),
      createSegment(lowerMuscle, end, 4.4, 2.6),
      createSegment(end, addPoints(end, [fingerLength, -Math.abs(fingerLength) / 5]), HAND_HEIGHT, 2),
    ];
  }
  const heel = transformPoint({ origin: end, rotation: footRotation }, [-1.5 * mirrorSign, -3.7]);
  return [
    createCapsule(root, upperMuscle, 9.6 - outline, 8.6 + outline),
    createSegment(upperMuscle, middle, 8.6, 5.7),
    createSegment(middle, lowerMuscle, 5.7, 6),
    createSegment(lowerMuscle, end, 6, 3.3),
    createSegment(end, tip, 3.8, TOE_HEIGHT),
    createSegment(heel, tip, 3.8, TOE_HEIGHT),
  ];
}

export function getForearmShapes(skeleton: Skeleton, name: LimbName, outline = 0): Shape[] {
  return getLimbShapes(skeleton, name, outline).slice(UPPER_SEGMENT_SHAPE_COUNT);
}

export function getFigureShapes(skeleton: Skeleton): Shape[] {
  return [
    getTorsoShape(skeleton),
    ...getHeadShapes(skeleton),
    ...LIMB_NAMES.flatMap((name) => getLimbShapes(skeleton, name)),
  ];
}
