import type { Anchor, Prop } from '@/lib/drawings/types';

import { createCapsule, createDisc, createPolyline, createRectangle, createRing } from '../shapes';
import { createBackdrop, createLink, createProp } from './equipment';

/** Height of the pull-up bar and of high rings, which are at x = 0. */
export const BAR_HEIGHT = 225;

const CEILING_HEIGHT = 420;

/** The bar seen from its end, on a bracket. */
export function createPullUpBar(height: number): Prop[] {
  return [
    createBackdrop(
      createRectangle([62, 0], [68, height + 10], 1),
      ...createPolyline(2.2, [65, height], [0, height]),
      createCapsule([65, height - 30], [32, height], 1.8),
    ),
    createProp('front', 'world', createDisc([0, height], 5)),
  ];
}

export const PULL_UP_BAR = createPullUpBar(BAR_HEIGHT);

export const WIDE_PULL_UP_BAR = [
  createBackdrop(...[-66, 66].map((x) => createRectangle([x - 3, 0], [x + 3, BAR_HEIGHT + 10], 1))),
  createProp('held', 'world', createCapsule([-66, BAR_HEIGHT], [66, BAR_HEIGHT], 2.8)),
];

/** Rings whose straps hang from `x`. */
export function createRings(x = 0, hand: Anchor = 'nearHand'): Prop[] {
  return [
    { ...createLink('far', [hand, [0, 18]], ['world', [x, CEILING_HEIGHT]], 1.8), isCroppable: true },
    createProp('front', hand, createRing([0, 8], 11.5, 3.6)),
  ];
}

export const CLIMBING_ROPE: Prop = {
  ...createLink('back', ['world', [0, 6]], ['world', [0, CEILING_HEIGHT]], 2.4),
  isCroppable: true,
};

/** Parallel bars for hands at x = 0 and `height`. */
export function createDipBars(height: number, halfLength: number): Prop[] {
  const railHeight = height - 3;
  return [
    createProp(
      'far',
      'world',
      ...[6 - halfLength, halfLength - 6].map((x) => createRectangle([x - 2.5, 0], [x + 2.5, railHeight], 1)),
    ),
    createProp('held', 'world', createCapsule([-halfLength, railHeight], [halfLength, railHeight], 2.8)),
  ];
}
