import type { Point, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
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

/** Divides the page at `quad` into `gridSize` rows and columns, and returns the pixel nearest to each cell's centre. */
export function listGridPixels(quad: Quad, imageSize: Size, gridSize: number): number[] {
  const homography = createHomography(quad);
  const pixelIndexes: number[] = [];
  for (let row = 0; row < gridSize; row++) {
    for (let column = 0; column < gridSize; column++) {
      const point = projectPoint(homography, (column + 0.5) / gridSize, (row + 0.5) / gridSize);
      pixelIndexes.push(getNearestPixelIndex(point, imageSize));
    }
  }
  return pixelIndexes;
}

export function getNearestPixelIndex({ x, y }: Point, { width, height }: Size): number {
  return clampNumber(Math.floor(y), 0, height - 1) * width + clampNumber(Math.floor(x), 0, width - 1);
}
