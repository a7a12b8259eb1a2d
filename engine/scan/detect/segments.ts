import type { EdgeMap } from './edgeMap';
import { getLineCosine, getLinePosition, getSignedDistance, type Line } from './lines';

const MAX_LINE_COUNT = 64;
const MAX_SEGMENT_COUNT = 300;
const MIN_SEGMENT_PIXEL_COUNT = 8;
/** A pixel joins a segment when their normals are within 18 degrees. */
const MIN_GROWTH_COSINE = 0.95;
/** A segment joins a line when their normals are within 8 degrees and it lies on the line. */
const MIN_MERGE_COSINE = 0.99;
const MAX_MERGE_DISTANCE = 1.5;
/** The direction of a short segment is uncertain, so the allowed distance grows along the line. */
const MERGE_DISTANCE_SLOPE = 0.02;

export interface Segment extends Line {
  pixelIndexes: number[];
  weight: number;
}

/** Total least squares fit through the centres of the pixels. */
function fitSegment({ width, strength }: EdgeMap, pixelIndexes: number[]): Segment {
  let [weight, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const index of pixelIndexes) {
    const x = (index % width) + 0.5;
    const y = Math.floor(index / width) + 0.5;
    const pixelWeight = strength[index];
    weight += pixelWeight;
    sumX += pixelWeight * x;
    sumY += pixelWeight * y;
    sumXX += pixelWeight * x * x;
    sumXY += pixelWeight * x * y;
    sumYY += pixelWeight * y * y;
  }
  const origin = { x: sumX / weight, y: sumY / weight };
  const angle = Math.atan2(2 * (sumXY - sumX * origin.y), sumXX - sumX * origin.x - (sumYY - sumY * origin.y)) / 2;
  return { origin, normal: { x: -Math.sin(angle), y: Math.cos(angle) }, pixelIndexes, weight };
}

/** Collects the connected edge pixels that share the direction of the seed, and clears them in `remaining`. */
function growRegion({ width, normalX, normalY }: EdgeMap, remaining: Float32Array, seedIndex: number): number[] {
  const neighbourSteps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const region = [seedIndex];
  let sumX = normalX[seedIndex];
  let sumY = normalY[seedIndex];
  remaining[seedIndex] = 0;
  for (let position = 0; position < region.length; position++) {
    for (const step of neighbourSteps) {
      const index = region[position] + step;
      if (remaining[index] === 0) continue;
      const cosine = (normalX[index] * sumX + normalY[index] * sumY) / Math.sqrt(sumX * sumX + sumY * sumY);
      if (Math.abs(cosine) < MIN_GROWTH_COSINE) continue;
      sumX += Math.sign(cosine) * normalX[index];
      sumY += Math.sign(cosine) * normalY[index];
      remaining[index] = 0;
      region.push(index);
    }
  }
  return region;
}

function selectStrongest(segments: Segment[], count: number): Segment[] {
  return segments.sort((first, second) => second.weight - first.weight).slice(0, count);
}

/** Returns the straight pieces of the edges, strongest first. */
export function findSegments(edges: EdgeMap): Segment[] {
  const remaining = edges.strength.slice();
  const segments: Segment[] = [];
  for (let index = 0; index < remaining.length; index++) {
    if (remaining[index] === 0) continue;
    const region = growRegion(edges, remaining, index);
    if (region.length >= MIN_SEGMENT_PIXEL_COUNT) segments.push(fitSegment(edges, region));
  }
  return selectStrongest(segments, MAX_SEGMENT_COUNT);
}

function isCollinear(line: Line, segment: Line): boolean {
  if (getLineCosine(line, segment) < MIN_MERGE_COSINE) return false;
  const maxDistance = MAX_MERGE_DISTANCE + MERGE_DISTANCE_SLOPE * Math.abs(getLinePosition(line, segment.origin));
  return Math.abs(getSignedDistance(line, segment.origin)) <= maxDistance;
}

/** Finds the most prominent straight edges, joining the parts of one that something covers. */
export function mergeSegments(edges: EdgeMap, segments: Segment[]): Line[] {
  const lines: Segment[] = [];
  for (const segment of segments) {
    const index = lines.findIndex((line) => isCollinear(line, segment));
    if (index < 0) lines.push(segment);
    else lines[index] = fitSegment(edges, lines[index].pixelIndexes.concat(segment.pixelIndexes));
  }
  return selectStrongest(lines, MAX_LINE_COUNT).map(({ origin, normal }) => ({ origin, normal }));
}
