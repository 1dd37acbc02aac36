import { formatShape, type Bounds } from './shape-geometry';
import type { Shape } from './types';

/** Theme colour names; `inset` is the background. */
type Paint = 'figureGround' | 'figureFar' | 'figureNear' | 'equipmentFar' | 'equipmentNear' | 'inset';

export type Layer = readonly [Paint, readonly Shape[]];

/** Filled SVG paths, from back to front. */
export type Picture = { viewBox: string; opacity: number; paths: { paint: Paint; data: string }[] };

/** Drops empty layers, and merges consecutive layers of one colour into one path. */
export function renderPicture(
  layers: readonly Layer[],
  { left, right, bottom, top }: Bounds,
  opacity = 1,
): Picture {
  const paths: Picture['paths'] = [];
  for (const [paint, shapes] of layers) {
    const data = shapes.map(formatShape).join('');
    const previousPath = paths.at(-1);
    if (previousPath?.paint === paint) previousPath.data += data;
    else if (data) paths.push({ paint, data });
  }
  const viewBox = [left, -top, right - left, top - bottom].map((value) => value.toFixed(1)).join(' ');
  return { viewBox, opacity, paths };
}
