export const POINTS_PER_INCH = 72;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** On a page, in points from the top left of the page as displayed, unless the field says otherwise. */
export interface Rect extends Point, Size {}

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** An affine transform in the order of PDF's `cm` operator. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Truncates `degrees` to a quarter turn, as viewers do with a page's /Rotate. */
export function normalizeRotation(degrees: number): Rotation {
  return ((((Math.trunc(degrees / 90) % 4) + 4) % 4) * 90) as Rotation;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the transform that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint({ x, y }: Point, matrix: Matrix): Point {
  return { x: matrix[0] * x + matrix[2] * y + matrix[4], y: matrix[1] * x + matrix[3] * y + matrix[5] };
}

/** Returns the bounding box of the transformed `rect`. */
export function transformRect(rect: Rect, matrix: Matrix): Rect {
  const origin = transformPoint(rect, matrix);
  const [widthX, widthY] = [matrix[0] * rect.width, matrix[1] * rect.width];
  const [heightX, heightY] = [matrix[2] * rect.height, matrix[3] * rect.height];
  return {
    x: origin.x + Math.min(0, widthX) + Math.min(0, heightX),
    y: origin.y + Math.min(0, widthY) + Math.min(0, heightY),
    width: Math.abs(widthX) + Math.abs(heightX),
    height: Math.abs(widthY) + Math.abs(heightY),
  };
}

/** Returns null when the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  const height = Math.max(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}
