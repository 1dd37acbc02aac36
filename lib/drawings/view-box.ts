import { getHeadShapes, getLimbShapes, getTorsoShape } from './figure-shapes';
import { LIMB_NAMES } from './limbs';
import { getPropShapes } from './prop-shapes';
import { getBounds, type Bounds } from './shape-geometry';
import type { TimelineSample } from './timeline';
import type { Prop } from './types';

const PADDING_RATIO = 0.06;

/** Returns the bounds of the figure and its uncroppable props, relative to the camera. */
export function getSampleBounds({ skeleton, cameraX }: TimelineSample, props: readonly Prop[]): Bounds {
  const bounds = getBounds([
    getTorsoShape(skeleton),
    ...getHeadShapes(skeleton),
    ...LIMB_NAMES.flatMap((name) => getLimbShapes(skeleton, name)),
    ...props.flatMap((prop) => (prop.isCroppable ? [] : getPropShapes(skeleton, prop))),
  ]);
  return { ...bounds, left: bounds.left - cameraX, right: bounds.right - cameraX };
}

/** Returns the padded square that is centred on all `samples`. */
export function fitViewBox(samples: readonly TimelineSample[], props: readonly Prop[]): Bounds {
  const sampleBounds = samples.map((sample) => getSampleBounds(sample, props));
  const left = Math.min(...sampleBounds.map((bounds) => bounds.left));
  const right = Math.max(...sampleBounds.map((bounds) => bounds.right));
  const bottom = Math.min(...sampleBounds.map((bounds) => bounds.bottom));
  const top = Math.max(...sampleBounds.map((bounds) => bounds.top));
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

export function formatViewBox({ left, right, bottom, top }: Bounds): string {
  return [left, -top, right - left, top - bottom].map((value) => value.toFixed(1)).join(' ');
}
