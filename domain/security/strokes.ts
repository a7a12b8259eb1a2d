import { getDistance, uniteRects, type Point, type Rect } from '@/domain/geometry';

interface StrokePoint extends Point {
  /** Milliseconds. */
  t: number;
}

/** The points from one touch to its release, in the pad's coordinates: y points down. */
export type Stroke = StrokePoint[];

/** A cubic Bézier curve that starts where the previous one ends. */
type StrokeCurve = [firstControl: Point, secondControl: Point, end: Point];

export const STROKE_WIDTH = 3;
/** A pad drops a point this close to the previous one: less keeps a mouse's pixel steps, more flattens small loops. */
export const MIN_POINT_DISTANCE = 3;
/** PDFium draws nothing for a curve of zero length. */
const DOT_LENGTH = 0.5;

/**
 * Returns the control point beside `point` on its curve toward `next`. Its length is proportional to that curve's,
 * because the samples of a quick stroke are unevenly spaced and a uniform spline would loop between close ones.
 */
function getControlPoint(previous: Point, point: Point, next: Point): Point {
  const nextDistance = getDistance(point, next);
  const weight = nextDistance === 0 ? 0 : nextDistance / (getDistance(previous, point) + nextDistance) / 3;
  return { x: point.x + (next.x - previous.x) * weight, y: point.y + (next.y - previous.y) * weight };
}

/** Returns a smooth path from `stroke[0]` through every point. One point gives a dot. */
export function getStrokeCurves(stroke: Stroke): StrokeCurve[] {
  const points = stroke.length === 1 ? [stroke[0], { ...stroke[0], x: stroke[0].x + DOT_LENGTH }] : stroke;
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return [
      getControlPoint(points[index - 1] ?? start, start, end),
      getControlPoint(points[index + 2] ?? end, end, start),
      end,
    ];
  });
}

/** Returns a box that contains all the ink. `strokes` must hold at least one point. */
export function getStrokeBounds(strokes: Stroke[]): Rect {
  return strokes
    .flatMap((stroke) => [stroke[0], ...getStrokeCurves(stroke).flat()])
    .map(({ x, y }) => ({
      x: x - STROKE_WIDTH,
      y: y - STROKE_WIDTH,
      width: 2 * STROKE_WIDTH,
      height: 2 * STROKE_WIDTH,
    }))
    .reduce(uniteRects);
}
