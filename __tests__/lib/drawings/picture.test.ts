import { createCapsule, createDisc, createRectangle, createRing } from '@/content/poses/shapes';
import { renderPicture } from '@/lib/drawings/picture';
import { formatShape, getBounds } from '@/lib/drawings/shape-geometry';
import { findThumbnail } from '@/lib/drawings/still';

describe('shape geometry', () => {
  it('outlines a capsule in SVG coordinates', () => {
    expect(formatShape(createCapsule([0, 10], [0, 0], 2))).toBe(
      'M2 -10A2 2 0 0 0 0 -12A2 2 0 0 0 -2 -10L-2 0A2 2 0 0 0 0 2A2 2 0 0 0 2 0Z',
    );
  });

  it('bounds every kind of shape', () => {
    const shapes = [
      createCapsule([0, 0], [10, 0], 3, 1),
      createRing([0, 20], 2, 1),
      createRectangle([0, -9], [4, 0]),
    ];
    expect(getBounds(shapes)).toEqual({ left: -3, right: 11, bottom: -9, top: 22 });
  });
});

it('renderPicture merges layers of one colour across an empty layer', () => {
  const disc = createDisc([0, 0], 1);
  const picture = renderPicture(
    [
      ['figureNear', [disc]],
      ['inset', []],
      ['figureNear', [disc]],
    ],
    { left: -5, right: 5, bottom: 0, top: 10 },
  );
  expect(picture).toEqual({
    viewBox: '-5.0 -10.0 10.0 10.0',
    opacity: 1,
    paths: [{ paint: 'figureNear', data: formatShape(disc).repeat(2) }],
  });
});

describe('findThumbnail', () => {
  it('computes a thumbnail once', () => {
    expect(findThumbnail('thruster').paths).toBe(findThumbnail('thruster').paths);
  });

  it.each(['unknown', 'constructor'])('returns undefined for the id %s', (movementId) => {
    expect(findThumbnail(movementId)).toBeUndefined();
  });
});
