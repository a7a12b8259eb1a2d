// The sides of a curled or folded page are not lines, but its corners are still corners.
import { getDistance, type Point } from '@/domain/geometry';
import type { Quad } from '@/domain/scan/quad';
import type { EdgeMap } from './edgeMap';
import { createLine, getLineCosine, getLinePosition, getSignedDistance, intersectLines } from './lines';
import type { Segment } from './segments';

const MAX_SEGMENT_COUNT = 70;
const MAX_CORNER_COUNT = 32;
/** Adjacent sides meet at 50 degrees or more. */
export const MAX_CORNER_COSINE = 0.64;
/** How far the end of a segment may be from a corner, in pixels. */
const MAX_END_GAP = 13;
/** An edge leaves a corner within 23 degrees of the direction to the next corner. */
const MIN_HEADING_COSINE = 0.92;

/** `before` and `after` lie on the edges that reach and leave the corner when its outline is followed clockwise. */
interface Corner {
  point: Point;
  before: Point;
  after: Point;
}

function getEndPositions(segment: Segment, width: number): number[] {
  const positions = segment.pixelIndexes.map((index) =>
    getLinePosition(segment, { x: index % width, y: index / width }),
  );
  return [Math.min(...positions), Math.max(...positions)];
}

/** `segments` are ordered by strength, so the corners come out ordered by their weaker edge. */
function findCorners({ width }: EdgeMap, segments: Segment[]): Corner[] {
  const endPositions = segments.map((segment) => getEndPositions(segment, width));
  const isAtEnd = (index: number, point: Point): boolean =>
    endPositions[index].some((position) => Math.abs(position - getLinePosition(segments[index], point)) <= MAX_END_GAP);
  const corners: Corner[] = [];
  segments.forEach((first, firstIndex) => {
    segments.slice(0, firstIndex).forEach((second, secondIndex) => {
      if (getLineCosine(first, second) > MAX_CORNER_COSINE) return;
      const point = intersectLines(first, second);
      if (!isAtEnd(firstIndex, point) || !isAtEnd(secondIndex, point)) return;
      const isClockwise = getSignedDistance(createLine(first.origin, point), second.origin) < 0;
      const [before, after] = isClockwise ? [first.origin, second.origin] : [second.origin, first.origin];
      corners.push({ point, before, after });
    });
  });
  return corners.slice(0, MAX_CORNER_COUNT);
}

function isOnWay(start: Point, waypoint: Point, end: Point): boolean {
  const [near, far] = [getDistance(start, waypoint), getDistance(start, end)];
  const product = (waypoint.x - start.x) * (end.x - start.x) + (waypoint.y - start.y) * (end.y - start.y);
  return near < far && product >= MIN_HEADING_COSINE * near * far;
}

function isLinked(first: Corner, second: Corner): boolean {
  return isOnWay(first.point, first.after, second.point) && isOnWay(second.point, second.before, first.point);
}

/** Returns the cycles of four corners whose edges point at each other. */
export function findCornerQuads(edges: EdgeMap, segments: Segment[]): Quad[] {
  const corners = findCorners(edges, segments.slice(0, MAX_SEGMENT_COUNT));
  return corners.flatMap((first, index) => {
    const listNextCorners = (corner: Corner): Corner[] =>
      corners.slice(0, index).filter((next) => isLinked(corner, next));
    return listNextCorners(first).flatMap((second) =>
      listNextCorners(second).flatMap((third) =>
        listNextCorners(third)
          .filter((fourth) => isLinked(fourth, first))
          .map((fourth): Quad => [first.point, second.point, third.point, fourth.point]),
      ),
    );
  });
}
