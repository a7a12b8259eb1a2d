import type { Point } from '@/domain/geometry';

export interface Line {
  origin: Point;
  /** A unit vector. The line runs along (-normal.y, normal.x). */
  normal: Point;
}

/** Returns the signed distance from the line's origin to the projection of `point` on the line. */
export function getLinePosition({ origin, normal }: Line, point: Point): number {
  return (point.y - origin.y) * normal.x - (point.x - origin.x) * normal.y;
}

export function getLinePoint({ origin, normal }: Line, position: number): Point {
  return { x: origin.x - normal.y * position, y: origin.y + normal.x * position };
}

export function getSignedDistance({ origin, normal }: Line, point: Point): number {
  return (point.x - origin.x) * normal.x + (point.y - origin.y) * normal.y;
}

/** Returns the cosine of the acute angle between two lines. */
export function getLineCosine(first: Line, second: Line): number {
  return Math.abs(first.normal.x * second.normal.x + first.normal.y * second.normal.y);
}

/** The normal points out of a clockwise outline. */
export function createLine(start: Point, end: Point): Line {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return { origin: start, normal: { x: (end.y - start.y) / length, y: (start.x - end.x) / length } };
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const sine = first.normal.x * second.normal.y - first.normal.y * second.normal.x;
  return getLinePoint(first, -getSignedDistance(second, first.origin) / sine);
}
