import type { Point, Shape } from './types';
import { getDirection, getDistance, interpolatePoint, transformPoint, type Transform } from './vector';

export type Bounds = { left: number; right: number; bottom: number; top: number };

type ShapeOf<Kind> = Extract<Shape, { kind: Kind }>;

const roundLength = (length: number) => Math.round(length * 100) / 100;

/** SVG's y axis points down. */
const formatPoint = (point: Point) => `${roundLength(point[0])} ${roundLength(-point[1])}`;

function formatArc(radius: number, end: Point, isClockwise = false): string {
  return `A${roundLength(radius)} ${roundLength(radius)} 0 0 ${Number(isClockwise)} ${formatPoint(end)}`;
}

function formatCircle([x, y]: Point, radius: number, isClockwise = false): string {
  const start: Point = [x - radius, y];
  return `M${formatPoint(start)}${formatArc(radius, [x + radius, y], isClockwise)}${formatArc(radius, start, isClockwise)}Z`;
}

/** Two circles joined by their outer tangents. Each cap is two arcs, since rounding distorts a half circle. */
function formatCapsule({ from, to, fromRadius, toRadius }: ShapeOf<'capsule'>): string {
  const length = getDistance(from, to);
  if (length <= Math.abs(fromRadius - toRadius)) return formatCircle(from, Math.max(fromRadius, toRadius));
  const sine = (fromRadius - toRadius) / length;
  const cosine = Math.sqrt(1 - sine ** 2);
  const rotation = getDirection(from, to);
  const formatCap = (origin: Point, radius: number, sign: number) => {
    const getPoint = (x: number, y: number) => transformPoint({ origin, rotation }, [x * radius, y * radius]);
    return (
      formatPoint(getPoint(sign * cosine, -sine)) +
      formatArc(radius, getPoint(0, sign)) +
      formatArc(radius, getPoint(-sign * cosine, -sine))
    );
  };
  return `M${formatCap(from, fromRadius, 1)}L${formatCap(to, toRadius, -1)}Z`;
}

/** Rounds each corner over at most half of its edges, so an infinite radius gives a smooth outline. */
function formatPolygon({ points, cornerRadius }: ShapeOf<'polygon'>): string {
  const corners = points.map((point, index) => {
    const formatEdgePoint = (indexOffset: number) => {
      const neighbor = points.at((index + indexOffset) % points.length) ?? point;
      return formatPoint(
        interpolatePoint(point, neighbor, Math.min(0.5, cornerRadius / getDistance(point, neighbor))),
      );
    };
    return `${formatEdgePoint(-1)}Q${formatPoint(point)} ${formatEdgePoint(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** Returns SVG path data. Outlines run counterclockwise, so concatenated shapes fill as their union. */
export function formatShape(shape: Shape): string {
  switch (shape.kind) {
    case 'capsule':
      return formatCapsule(shape);
    case 'ring':
      return (
        formatCircle(shape.center, shape.radius) +
        formatCircle(shape.center, shape.radius - shape.thickness, true)
      );
    case 'polygon':
      return formatPolygon(shape);
  }
}

export function transformShape(transform: Transform, shape: Shape): Shape {
  switch (shape.kind) {
    case 'capsule':
      return {
        ...shape,
        from: transformPoint(transform, shape.from),
        to: transformPoint(transform, shape.to),
      };
    case 'ring':
      return { ...shape, center: transformPoint(transform, shape.center) };
    case 'polygon':
      return { ...shape, points: shape.points.map((point) => transformPoint(transform, point)) };
  }
}

export function getBounds(shapes: readonly Shape[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  const includeCircle = (center: Point, radius: number) => {
    bounds.left = Math.min(bounds.left, center[0] - radius);
    bounds.right = Math.max(bounds.right, center[0] + radius);
    bounds.bottom = Math.min(bounds.bottom, center[1] - radius);
    bounds.top = Math.max(bounds.top, center[1] + radius);
  };
  for (const shape of shapes) {
    if (shape.kind === 'capsule') {
      includeCircle(shape.from, shape.fromRadius);
      includeCircle(shape.to, shape.toRadius);
    } else if (shape.kind === 'ring') includeCircle(shape.center, shape.radius);
    else shape.points.forEach((point) => includeCircle(point, 0));
  }
  return bounds;
}
