import { BODY } from '@/content/poses/body';

import type { Pose } from './types';
import { addPoints, rotatePoint, toRadians, type Transform } from './vector';

/**
 * Returns the coordinate system at `fraction` of the spine (0 is the hip, 1 the shoulder), with x out of
 * the chest and y towards the head. The spine is a circular arc of constant length.
 */
export function getSpineTransform({ hip, lean, curve = 0, tilt = 0 }: Pose, fraction: number): Transform {
  const halfAngle = toRadians(curve * fraction) / 2;
  const arcLength = BODY.spine * fraction * Math.cos(toRadians(tilt));
  const chordLength = arcLength * (halfAngle === 0 ? 1 : Math.sin(halfAngle) / halfAngle);
  const chordLean = lean + (curve * (fraction - 1)) / 2;
  return {
    origin: addPoints(hip, rotatePoint([0, chordLength], -chordLean)),
    rotation: -(lean + curve * (fraction - 0.5)),
  };
}
