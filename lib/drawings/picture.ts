import { createCapsule } from '@/content/poses/shapes';

import { getHeadShapes, getLimbShapes, getTorsoShape } from './figure-shapes';
import { getPropShapes } from './prop-shapes';
import { formatShape, type Bounds } from './shape-geometry';
import type { TimelineSample } from './timeline';
import type { Drawing, LimbName, PropLayer, Shape } from './types';
import { formatViewBox } from './view-box';

/** Theme colour names; `inset` is the background. */
type Paint = 'figureGround' | 'figureFar' | 'figureNear' | 'equipmentFar' | 'equipmentNear' | 'inset';

/** Filled SVG paths, from back to front. */
export type Picture = { viewBox: string; opacity: number; paths: { paint: Paint; data: string }[] };

export type Detail = 'thumbnail' | 'full';

type Layer = readonly [Paint, Shape[]];

/** Width of the background-coloured gap around near limbs. A thumbnail omits the legs' gap to save two paths. */
const SEPARATION: Record<Detail, { arm: number; leg: number }> = {
  thumbnail: { arm: 2.4, leg: 0 },
  full: { arm: 1.4, leg: 1.2 },
};

const GROUND = { radius: 1.4, marginRatio: 0.04, markSpacing: 45 };

/** The ground line, with marks that scroll when the camera follows the figure. */
function getGroundShapes(viewBox: Bounds, cameraX: number, travel = 0): Shape[] {
  if (viewBox.bottom > -2 * GROUND.radius) return [];
  const margin = (viewBox.right - viewBox.left) * GROUND.marginRatio;
  const left = viewBox.left + margin + cameraX;
  const right = viewBox.right - margin + cameraX;
  const shapes = [createCapsule([left, -GROUND.radius], [right, -GROUND.radius], GROUND.radius)];
  if (travel === 0) return shapes;
  const spacing = Math.abs(travel) / Math.ceil(Math.abs(travel) / GROUND.markSpacing);
  for (let x = Math.ceil((left + 5) / spacing) * spacing; x < right; x += spacing)
    shapes.push(createCapsule([x, -2], [x - 5, -7], 1));
  return shapes;
}

function getSceneLayers({ props = [] }: Drawing, { skeleton }: TimelineSample, detail: Detail): Layer[] {
  const isSideView = skeleton.view === 'side';
  const farLimbs: LimbName[] = isSideView ? ['farLeg', 'farArm'] : [];
  const legs: LimbName[] = isSideView ? ['nearLeg'] : ['nearLeg', 'farLeg'];
  const arms: LimbName[] = isSideView ? ['nearArm'] : ['nearArm', 'farArm'];
  const getLimbs = (names: LimbName[], outline = 0) =>
    names.flatMap((name) => getLimbShapes(skeleton, name, outline));
  const getProps = (layer: PropLayer) =>
    props.flatMap((prop) => (prop.layer === layer ? getPropShapes(skeleton, prop) : []));
  const separation = SEPARATION[detail];
  return [
    ['equipmentFar', getProps('far')],
    ['figureFar', getLimbs(farLimbs)],
    ['equipmentNear', getProps('back')],
    ['figureNear', [getTorsoShape(skeleton), ...getHeadShapes(skeleton)]],
    ['inset', isSideView && separation.leg > 0 ? getLimbs(legs, separation.leg) : []],
    ['figureNear', getLimbs(legs)],
    ['equipmentNear', getProps('held')],
    ['inset', getLimbs(arms, separation.arm)],
    ['figureNear', getLimbs(arms)],
    ['equipmentNear', getProps('front')],
  ];
}

/** Renders one sample, with consecutive layers of the same colour merged into one path. */
export function renderPicture(
  drawing: Drawing,
  sample: TimelineSample,
  viewBox: Bounds,
  detail: Detail,
): Picture {
  const { cameraX, opacity } = sample;
  const layers: Layer[] = [
    ...getSceneLayers(drawing, sample, detail),
    ['figureGround', getGroundShapes(viewBox, cameraX, drawing.travel)],
  ];
  const paths: Picture['paths'] = [];
  for (const [paint, shapes] of layers) {
    const data = shapes.map(formatShape).join('');
    const previousPath = paths.at(-1);
    if (previousPath?.paint === paint) previousPath.data += data;
    else if (data) paths.push({ paint, data });
  }
  return {
    viewBox: formatViewBox({ ...viewBox, left: viewBox.left + cameraX, right: viewBox.right + cameraX }),
    opacity,
    paths,
  };
}
