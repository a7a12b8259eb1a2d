import type { Point } from '@/domain/geometry';
import type { Quad } from '@/domain/scan/quad';

/** Maps (u, v) to ((a u + b v + c) / w, (d u + e v + f) / w), where w = g u + h v + 1. */
export type Homography = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** Returns the projection of the unit square onto a convex quadrilateral (Heckbert, 1989, section 2.2.3). */
export function createHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Homography {
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x - bottom.x;
  const skewY = topLeft.y - topRight.y - bottom.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const h = (right.x * skewY - skewX * right.y) / determinant;
  return {
    a: topRight.x * (1 + g) - topLeft.x,
    b: bottomLeft.x * (1 + h) - topLeft.x,
    c: topLeft.x,
    d: topRight.y * (1 + g) - topLeft.y,
    e: bottomLeft.y * (1 + h) - topLeft.y,
    f: topLeft.y,
    g,
    h,
  };
}

export function projectPoint({ a, b, c, d, e, f, g, h }: Homography, u: number, v: number): Point {
  const scale = 1 / (g * u + h * v + 1);
  return { x: (a * u + b * v + c) * scale, y: (d * u + e * v + f) * scale };
}
