import { createCapsule, createPolyline } from '@/content/poses/shapes';

import { transformShape } from './shape-geometry';
import type { Skeleton } from './skeleton';
import { getSpineTransform } from './spine';
import type { Anchor, AnchoredPoint, Point, Prop, Shape } from './types';
import { interpolatePoint, toRadians, transformPoint, type Transform } from './vector';

const JUMP_ROPE = { radius: 2, reach: 107, bulge: 0.55, segmentCount: 24 };

function getAnchorTransform(skeleton: Skeleton, anchor: Anchor): Transform {
  const { pose, nearArm, farArm, nearLeg, farLeg } = skeleton;
  const rotation = pose.spin ?? 0;
  switch (anchor) {
    case 'world':
      return { origin: [0, 0], rotation: 0 };
    case 'nearHand':
      return { origin: nearArm.tip, rotation };
    case 'farHand':
      return { origin: farArm.tip, rotation };
    case 'hands':
      return { origin: interpolatePoint(nearArm.tip, farArm.tip, 0.5), rotation };
    case 'implement':
      return { origin: pose.implement ?? nearArm.tip, rotation };
    case 'chest':
      return getSpineTransform(pose, 1);
    case 'hip':
      return { origin: pose.hip, rotation: 0 };

    case 'nearToe':
      return { origin: nearLeg.tip, rotation: 0 };
    case 'farToe':
      return { origin: farLeg.tip, rotation: 0 };
  }
}

function getAnchoredPoint(skeleton: Skeleton, [anchor, offset]: AnchoredPoint): Point {
  return transformPoint(getAnchorTransform(skeleton, anchor), offset);
}

/** An arch between the hands, foreshortened as it turns around the axis through them. */
function getJumpRopeShapes(skeleton: Skeleton, lag: number): Shape[] {
  const { origin, rotation } = getAnchorTransform(skeleton, 'hands');
  const halfWidth = skeleton.nearArm.tip[0] - origin[0];
  const height = JUMP_ROPE.reach * Math.cos(toRadians(rotation - lag));
  const points = Array.from({ length: JUMP_ROPE.segmentCount + 1 }, (_, index): Point => {
    const angle = (Math.PI * index) / JUMP_ROPE.segmentCount;
    const sine = Math.sin(angle);
    return [
      origin[0] + halfWidth * Math.cos(angle) * (1 + JUMP_ROPE.bulge * sine),
      Math.max(JUMP_ROPE.radius, origin[1] + height * sine),
    ];
  });
  return createPolyline(JUMP_ROPE.radius, ...points);
}

export function getPropShapes(skeleton: Skeleton, prop: Prop): Shape[] {
  switch (prop.kind) {
    case 'rigid': {
      const transform = getAnchorTransform(skeleton, prop.anchor);
      return prop.shapes.map((shape) => transformShape(transform, shape));
    }
    case 'link':
      return [
        createCapsule(
          getAnchoredPoint(skeleton, prop.from),
          getAnchoredPoint(skeleton, prop.to),
          prop.radius,
        ),
      ];
    case 'jumpRope':
      return getJumpRopeShapes(skeleton, prop.lag);
  }
}
