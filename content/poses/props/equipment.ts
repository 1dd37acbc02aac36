import type { Anchor, AnchoredPoint, Point, Prop, PropLayer, Scene, Shape } from '@/lib/drawings/types';

import { createCapsule, createDisc, createPolyline, createRectangle, createRing } from '../shapes';

export const PLATE_RADIUS = 22.5;
export const DUMBBELL_RADIUS = 7.5;
export const KETTLEBELL_HEIGHT = 30;
export const BOX_HEIGHT = 50;
export const BENCH_HEIGHT = 42;

export function createProp(layer: PropLayer, anchor: Anchor, ...shapes: Shape[]): Prop {
  return { kind: 'rigid', layer, anchor, shapes };
}

export function createLink(layer: PropLayer, from: AnchoredPoint, to: AnchoredPoint, radius = 1.2): Prop {
  return { kind: 'link', layer, from, to, radius };
}

/** Light scenery that the view box may crop. */
export function createBackdrop(...shapes: Shape[]): Prop {
  return { ...createProp('far', 'world', ...shapes), isCroppable: true };
}

/** Seen from its end. Only the far plate is drawn, behind the figure, so that it hides nothing. */
export function createBarbell(anchor: Anchor, center: Point): Prop[] {
  return [
    createProp('far', anchor, createDisc(center, PLATE_RADIUS - 1)),
    createProp('back', anchor, createRing(center, PLATE_RADIUS, 4.5)),
    createProp('front', anchor, createDisc(center, 4.4)),
  ];
}

/** Seen along its length. */
export function createWideBarbell(layer: PropLayer, anchor: Anchor, [x, y]: Point): Prop {
  const createPlates = (distance: number, radius: number) =>
    [x - distance, x + distance].map((plateX) =>
      createRectangle([plateX - 4, y - radius], [plateX + 4, y + radius]),
    );
  return createProp(
    layer,
    anchor,
    createCapsule([x - 84, y], [x + 84, y], 2),
    ...createPlates(64, PLATE_RADIUS),
    ...createPlates(73, 17),
  );
}

export const BARBELL = createBarbell('nearHand', [0, 0]);

function createDumbbellShapes([x, y]: Point): Shape[] {
  const createHead = (left: number) =>
    createRectangle([left, y - DUMBBELL_RADIUS], [left + 10.5, y + DUMBBELL_RADIUS]);
  return [createCapsule([x - 10, y], [x + 10, y], 2), createHead(x - 17), createHead(x + 6.5)];
}

/** Hangs by a chain from a belt at the waist. */
export const BELT_DUMBBELL = createProp(
  'held',
  'hip',
  ...createPolyline(1.8, [-12, 14], [9, 4], [12, -36]),
  ...createDumbbellShapes([12, -36]),
);

const DUMBBELL_SHAPES = createDumbbellShapes([0, 0]);
export const DUMBBELL = createProp('front', 'nearHand', ...DUMBBELL_SHAPES);
export const DUMBBELLS = [createProp('far', 'farHand', ...DUMBBELL_SHAPES), DUMBBELL];

const KETTLEBELL_SHAPES = [createRing([0, -6.5], 8.5, 3), createDisc([0, 11.5 - KETTLEBELL_HEIGHT], 11.5)];
export const KETTLEBELL = createProp('front', 'nearHand', ...KETTLEBELL_SHAPES);
export const KETTLEBELLS = [createProp('far', 'farHand', ...KETTLEBELL_SHAPES), KETTLEBELL];

export function createBox(left: number, height = BOX_HEIGHT, width = 55): Prop {
  return createProp('back', 'world', createRectangle([left, 0], [left + width, height], 4));
}

export function createBench(left: number, right: number): Prop {
  const legs = [left + 10, right - 10].map((x) =>
    createRectangle([x - 2.5, 0], [x + 2.5, BENCH_HEIGHT - 2], 1),
  );
  return createProp(
    'back',
    'world',
    createRectangle([left, BENCH_HEIGHT - 8], [right, BENCH_HEIGHT]),
    ...legs,
  );
}

/** A wall whose face is at `x`; `direction` is 1 when it is on the right of the figure. */
export function createWall(x: number, direction: 1 | -1): Prop {
  const centerX = x + 4 * direction;
  return createBackdrop(createRectangle([centerX - 4, 0], [centerX + 4, 400], 0));
}

export const FRONT_BARBELL_SCENE: Scene = {
  view: 'front',
  props: [createWideBarbell('held', 'hands', [0, 0])],
};
export const FRONT_DUMBBELL_SCENE: Scene = {
  view: 'front',
  props: [DUMBBELL, createProp('front', 'farHand', ...DUMBBELL_SHAPES)],
};
