import { createCapsule } from '@/content/poses/shapes';

import { getForearmShapes, getHeadShapes, getLimbShapes, getTorsoShape } from './figure-shapes';
import type { Layer } from './picture';
import { getPropShapes } from './prop-shapes';
import type { Bounds } from './shape-geometry';
import type { Skeleton } from './skeleton';
import type { LimbName, Prop, PropLayer } from './types';

/** Widths of the background-coloured gap around a near limb. */
const SEPARATION = { full: 1.3, thumbnail: 2.4 };

export type Detail = keyof typeof SEPARATION;

const GROUND = { radius: 1.4, marginRatio: 0.04, markSpacing: 45 };

/** The ground line, with marks that scroll when the camera follows the figure by `travel` in each loop. */
export function getGroundLayer(viewBox: Bounds, travel = 0): Layer {
  const { radius, marginRatio, markSpacing } = GROUND;
  if (viewBox.bottom > -2 * radius) return ['figureGround', []];
  const margin = (viewBox.right - viewBox.left) * marginRatio;
  const left = viewBox.left + margin;
  const right = viewBox.right - margin;
  const shapes = [createCapsule([left, -radius], [right, -radius], radius)];
  if (travel > 0) {
    const spacing = travel / Math.ceil(travel / markSpacing);
    for (let x = Math.ceil((left + 5) / spacing) * spacing; x < right; x += spacing)
      shapes.push(createCapsule([x, -2], [x - 5, -7], 1));
  }
  return ['figureGround', shapes];
}

/** Returns the figure and its props from back to front. A thumbnail has one gap, between arm and body. */
export function getFigureLayers(skeleton: Skeleton, detail: Detail, props: readonly Prop[] = []): Layer[] {
  const isSideView = skeleton.view === 'side';
  const isThumbnail = detail === 'thumbnail';
  const areHandsBehind = skeleton.nearArm.endDepth < 0;
  const farLimbs: LimbName[] = isSideView ? ['farLeg', 'farArm'] : [];
  const legs: LimbName[] = isSideView ? ['nearLeg'] : ['nearLeg', 'farLeg'];
  const arms: LimbName[] = isSideView ? ['nearArm'] : ['nearArm', 'farArm'];
  const head = getHeadShapes(skeleton);
  const getLimbs = (names: LimbName[], outline = 0) =>
    names.flatMap((name) => getLimbShapes(skeleton, name, outline));
  const getForearms = (outline = 0) =>
    isThumbnail ? [] : arms.flatMap((name) => getForearmShapes(skeleton, name, outline));
  const getProps = (layer: PropLayer) =>
    props.flatMap((prop) => (prop.layer === layer ? getPropShapes(skeleton, prop) : []));
  return [
    ['equipmentFar', getProps('far')],
    ['figureFar', getLimbs(farLimbs)],
    ['equipmentNear', getProps('back')],
    ['equipmentNear', areHandsBehind ? getProps('held') : []],
    ['figureNear', [getTorsoShape(skeleton)]],
    ['figureNear', isThumbnail ? [] : head],
    ['inset', isSideView && !isThumbnail ? getLimbs(legs, SEPARATION[detail]) : []],
    ['figureNear', getLimbs(legs)],
    ['equipmentNear', areHandsBehind ? [] : getProps('held')],
    ['inset', getLimbs(arms, SEPARATION[detail])],
    ['figureNear', isThumbnail ? head : []],
    ['figureNear', getLimbs(arms)],
    ['inset', getForearms(SEPARATION.full)],
    ['figureNear', getForearms()],
    ['equipmentNear', getProps('front')],
  ];
}
