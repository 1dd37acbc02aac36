import type { Point, Shape } from '@/lib/drawings/types';

/** A line with round ends, tapered when the radii differ. */
export function createCapsule(from: Point, to: Point, fromRadius: number, toRadius = fromRadius): Shape {
  return { kind: 'capsule', from, to, fromRadius, toRadius };
}

export function createDisc(center: Point, radius: number): Shape {
  return createCapsule(center, center, radius);
}

export function createRing(center: Point, radius: number, thickness: number): Shape {
  return { kind: 'ring', center, radius, thickness };
}

/** `points` run counterclockwise. */
export function createPolygon(points: readonly Point[], cornerRadius: number): Shape {
  return { kind: 'polygon', points, cornerRadius };
}

export function createRectangle([left, bottom]: Point, [right, top]: Point, cornerRadius = 3): Shape {
  return createPolygon(
    [
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
    ],
    cornerRadius,
  );
}

export function createPolyline(radius: number, ...points: Point[]): Shape[] {
  return points.flatMap((point, index) => {
    const nextPoint = points[index + 1];
    return nextPoint ? [createCapsule(point, nextPoint, radius)] : [];
  });
}
