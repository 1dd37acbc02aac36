import type { Anchor, Point, Prop, Shape } from '@/lib/drawings/types';

import { createCapsule, createDisc, createPolyline, createRectangle, createRing } from '../shapes';
import { createLink, createProp } from './equipment';

/** The rail and the flywheel of a rower whose footplate is near `x` + 35. */
export function createRowerShapes(x: number): Shape[] {
  return [
    ...createPolyline(3, [x - 78, 3], [x - 72, 26], [x + 36, 22], [x + 78, 44], [x + 92, 3]),
    createCapsule([x + 36, 22], [x + 46, 3], 3),
    createRing([x + 82, 46], 22, 6),
    createDisc([x + 82, 46], 7),
  ];
}

export const ROWER = [
  createProp(
    'far',
    'world',
    createDisc([82, 46], 20),
    createCapsule([84, 66], [80, 96], 1.8),
    createRectangle([75, 90], [83, 106]),
  ),
  createProp('back', 'world', ...createRowerShapes(0)),
  createProp('back', 'hip', createRectangle([-15, -19], [13, -11])),
  createLink('back', ['nearHand', [0, 0]], ['world', [78, 66]], 1),
  createProp('front', 'nearHand', createDisc([0, 0], 3)),
];

export const BIKE_CRANK: Point = [0, 30];

export const AIR_BIKE = [
  createProp('far', 'world', createDisc([60, 38], 30)),
  createLink('far', ['farHand', [0, 6]], ['world', [48, 56]], 2.2),
  createLink('far', ['farToe', [0, -3]], ['world', BIKE_CRANK], 2),
  createProp(
    'back',
    'world',
    createRing([60, 38], 33, 5),
    createDisc(BIKE_CRANK, 8),
    createDisc([60, 38], 6),
    ...createPolyline(3, [-25, 82], BIKE_CRANK, [60, 38], [76, 3], [-42, 3], BIKE_CRANK),
    createCapsule([-38, 85], [-14, 84], 4, 2.5),
  ),
  createLink('held', ['nearHand', [0, 6]], ['world', [48, 56]], 2.2),
  createLink('back', ['nearToe', [0, -3]], ['world', BIKE_CRANK], 2),
];

export const SKI_ERG = [
  createProp('far', 'world', createDisc([82, 30], 20)),
  createProp(
    'back',
    'world',
    ...createPolyline(4, [82, 4], [82, 206], [68, 210]),
    createRing([82, 30], 22, 5),
    createCapsule([56, 3], [104, 3], 3),
  ),
  createLink('back', ['nearHand', [0, 0]], ['world', [68, 208]], 1),
  createProp('front', 'nearHand', createCapsule([0, -6], [0, 6], 2.4)),
];

/** A glute-ham developer with its pad at x = 0 and its foot rollers at `rollerX`. */
export function createGhd(rollerX: number): Prop[] {
  return [
    createProp(
      'far',
      'world',
      ...createPolyline(3, [0, 80], [0, 3], [rollerX, 3], [rollerX, 112]),
      createCapsule([0, 62], [rollerX, 62], 3),
    ),
    createProp(
      'back',
      'world',
      createDisc([0, 80], 16),
      createDisc([rollerX, 92], 6.5),
      createDisc([rollerX, 114], 6.5),
    ),
  ];
}

/** A sled on the ground whose rear post passes through the anchor, `anchorHeight` above the ground. */
export function createSled(anchor: Anchor, anchorHeight: number): Prop {
  const ground = -anchorHeight;
  return createProp(
    'back',
    anchor,
    ...createPolyline(3, [-8, ground + 3], [58, ground + 3], [66, ground + 11]),
    createCapsule([0, ground + 3], [0, ground + 102], 2.6),
    createCapsule([31, ground + 3], [31, ground + 48], 2.2),
    ...[8, 18, 28].map((height) => createRectangle([9, ground + height], [53, ground + height + 8.5])),
  );
}
