import { getDistance, type Point, type Rotation, type Size } from '@/domain/geometry';

/** The corners of a page in an image, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

/** The whole image, in fractions of its width and height. */
export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  return [mapCorner(quad[0], 0), mapCorner(quad[1], 1), mapCorner(quad[2], 2), mapCorner(quad[3], 3)];
}

/** Converts fractions of `size` to its own unit. */
export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Converts to fractions of `size`. */
export function normalizeQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x / width, y: y / height }));
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the lengths of the top, right, bottom and left sides. */
export function getSideLengths(quad: Quad): number[] {
  return quad.map((corner, index) => getDistance(corner, quad[(index + 1) % 4]));
}

/** Positive when the path through the three points turns clockwise on screen. */
function getCrossProduct(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - second.y) - (second.y - first.y) * (third.x - second.x);
}

/** Negative when the corners run anticlockwise. */
export function getQuadArea([first, second, third, fourth]: Quad): number {
  return (getCrossProduct(first, second, third) + getCrossProduct(third, fourth, first)) / 2;
}

/** False for crossed, concave and mirrored corners. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every((corner, index) => getCrossProduct(corner, quad[(index + 1) % 4], quad[(index + 2) % 4]) > 0);
}

/** `quad` must be convex. */
export function containsPoint(quad: Quad, point: Point): boolean {
  return quad.every((corner, index) => getCrossProduct(corner, quad[(index + 1) % 4], point) > 0);
}

function shiftCorners(quad: Quad, firstIndex: number): Quad {
  return mapQuad(quad, (_, index) => quad[(firstIndex + index) % 4]);
}

/** Reorders the corners so that the page they select comes out turned by `rotation`. */
export function rotateCornerOrder(quad: Quad, rotation: Rotation): Quad {
  return shiftCorners(quad, 4 - rotation / 90);
}

/** Orders the corners of a convex outline clockwise, starting with the side that points most nearly to the right. */
export function orderCorners(quad: Quad): Quad {
  const clockwise: Quad = getQuadArea(quad) > 0 ? quad : [quad[3], quad[2], quad[1], quad[0]];
  const cosines = getSideLengths(clockwise).map(
    (length, index) => (clockwise[(index + 1) % 4].x - clockwise[index].x) / length,
  );
  return shiftCorners(clockwise, cosines.indexOf(Math.max(...cosines)));
}

/** The largest distance from a corner of `first` to the nearest corner of `second`. Corner order has no effect. */
export function getQuadDistance(first: Quad, second: Quad): number {
  return Math.max(...first.map((corner) => Math.min(...second.map((other) => getDistance(corner, other)))));
}

/** Converts fractions of an image to points of a view that shows the image's centre, scaled to cover the view. */
export function mapToCoveredView(quad: Quad, imageSize: Size, viewSize: Size): Quad {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return mapQuad(quad, ({ x, y }) => ({
    x: viewSize.width / 2 + (x - 0.5) * imageSize.width * scale,
    y: viewSize.height / 2 + (y - 0.5) * imageSize.height * scale,
  }));
}

export function isFullFrame(quad: Quad): boolean {
  return getQuadDistance(quad, FULL_FRAME) === 0;
}
