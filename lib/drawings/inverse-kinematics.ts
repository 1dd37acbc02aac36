import type { LimbStyle, Point } from './types';
import { getDirection, getDistance, toDegrees, toRadians, transformPoint } from './vector';

/** Two segments; `bendSign` is 1 where the middle joint of a hanging limb bends towards +x. */
export type Chain = { upperLength: number; lowerLength: number; bendSign: number };

/** Projected joints, with the distances of the middle and end joints from the picture plane. */
export type ChainJoints = { root: Point; middle: Point; end: Point; middleDepth: number; endDepth: number };

const MIN_SPAN = 2;

/** Returns the remaining side of a right triangle, or 0 when `side` exceeds `hypotenuse`. */
export function getProjectedLength(hypotenuse: number, side = 0): number {
  return Math.sqrt(Math.max(0, hypotenuse ** 2 - side ** 2));
}

/** Returns the root-to-end distance of a chain that is bent by `flexion` degrees. */
export function getSpan({ upperLength, lowerLength }: Chain, flexion: number): number {
  return Math.sqrt(
    upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * Math.cos(toRadians(flexion)),
  );
}

/** The inverse of `getSpan`. */
export function getFlexion({ upperLength, lowerLength }: Chain, span: number): number {
  const cosine = (span ** 2 - upperLength ** 2 - lowerLength ** 2) / (2 * upperLength * lowerLength);
  return toDegrees(Math.acos(Math.min(1, cosine)));
}

/** Solves the chain in three dimensions, so that its lengths are exact. An unreachable `target` is approached. */
export function solveChain(
  chain: Chain,
  root: Point,
  target: Point,
  { depth = 0, swivel = 0 }: LimbStyle,
): ChainJoints {
  const { upperLength, lowerLength, bendSign } = chain;
  const reach = getProjectedLength(upperLength + lowerLength, depth);
  const projectedSpan = Math.max(MIN_SPAN, Math.min(reach, getDistance(root, target)));
  const span = Math.hypot(projectedSpan, depth);

  // The middle joint lies on a circle around the root-to-end axis; `swivel` selects the point.
  const axialDistance = (span ** 2 + upperLength ** 2 - lowerLength ** 2) / (2 * span);
  const radius = getProjectedLength(upperLength, axialDistance);
  const inPlane = radius * Math.cos(toRadians(swivel));
  const outOfPlane = radius * Math.sin(toRadians(swivel));

  const transform = { origin: root, rotation: getDirection(root, target) };
  return {
    root,
    middle: transformPoint(transform, [
      bendSign * inPlane,
      (outOfPlane * depth - axialDistance * projectedSpan) / span,
    ]),
    end: transformPoint(transform, [0, -projectedSpan]),
    middleDepth: (axialDistance * depth + outOfPlane * projectedSpan) / span,
    endDepth: depth,
  };
}
