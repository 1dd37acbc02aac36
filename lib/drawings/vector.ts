import type { Point } from './types';

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

export const addPoints = (first: Point, second: Point): Point => [first[0] + second[0], first[1] + second[1]];
export const subtractPoints = (first: Point, second: Point): Point => [
  first[0] - second[0],
  first[1] - second[1],
];
export const scalePoint = (point: Point, factor: number): Point => [point[0] * factor, point[1] * factor];
export const getDistance = (first: Point, second: Point) =>
  Math.hypot(first[0] - second[0], first[1] - second[1]);

export const interpolateNumber = (from = 0, to = 0, progress: number) => from + (to - from) * progress;

export function interpolatePoint(from: Point, to: Point, progress: number): Point {
  return [interpolateNumber(from[0], to[0], progress), interpolateNumber(from[1], to[1], progress)];
}

/** Rotates `point` counterclockwise around the origin. */
export function rotatePoint(point: Point, degrees: number): Point {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [point[0] * cosine - point[1] * sine, point[0] * sine + point[1] * cosine];
}

/** Returns the direction from `from` to `to` in degrees: 0 is down and 90 is +x. */
export function getDirection(from: Point, to: Point): number {
  return toDegrees(Math.atan2(to[0] - from[0], from[1] - to[1]));
}

/** Returns the angle equivalent to `degrees` that is nearest to `reference`. */
export function unwrapAngle(degrees: number, reference: number): number {
  return degrees - 360 * Math.round((degrees - reference) / 360);
}

/** A local coordinate system; `rotation` is counterclockwise, in degrees. */
export type Transform = { origin: Point; rotation: number };

export function transformPoint({ origin, rotation }: Transform, point: Point): Point {
  return addPoints(origin, rotatePoint(point, rotation));
}
