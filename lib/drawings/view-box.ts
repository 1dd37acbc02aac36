import { getFigureShapes } from './figure-shapes';
import { getPropShapes } from './prop-shapes';
import type { Bounds } from './shape-geometry';
import type { Skeleton } from './skeleton';
import type { Prop, Shape } from './types';

const PADDING_RATIO = 0.06;
const MAX_GROUND_DISTANCE = 50;

/** Returns the shapes that the view box must contain. */
export function getFramedShapes(skeleton: Skeleton, props: readonly Prop[] = []): Shape[] {
  return [
    ...getFigureShapes(skeleton),
    ...props.flatMap((prop) => (prop.isCroppable ? [] : getPropShapes(skeleton, prop))),
  ];
}

export function shiftBounds(bounds: Bounds, offsetX: number): Bounds {
  return { ...bounds, left: bounds.left + offsetX, right: bounds.right + offsetX };
}

/** Extends `bounds` down to the ground when that is near. */
export function includeGround(bounds: Bounds): Bounds {
  return bounds.bottom < MAX_GROUND_DISTANCE ? { ...bounds, bottom: 0 } : bounds;
}

/** Returns the padded square that is centred on all of `contents`. */
export function fitViewBox(contents: readonly Bounds[]): Bounds {
  const left = Math.min(...contents.map((bounds) => bounds.left));
  const right = Math.max(...contents.map((bounds) => bounds.right));
  const bottom = Math.min(...contents.map((bounds) => bounds.bottom));
  const top = Math.max(...contents.map((bounds) => bounds.top));
  const halfSize = Math.max(right - left, top - bottom) * (0.5 + PADDING_RATIO);
  const centerX = (left + right) / 2;
  const centerY = (bottom + top) / 2;
  return {
    left: centerX - halfSize,
    right: centerX + halfSize,
    bottom: centerY - halfSize,
    top: centerY + halfSize,
  };
}
