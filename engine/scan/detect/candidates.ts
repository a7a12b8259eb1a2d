import type { Point, Size } from '@/domain/geometry';
import { FULL_FRAME, getQuadArea, isConvexQuad, orderCorners, scaleQuad, type Quad } from '@/domain/scan/quad';
import { MAX_CORNER_COSINE, findCornerQuads } from './cornerCandidates';
import { getEdgeSupport, type EdgeMap } from './edgeMap';
import { createLine, getLineCosine, getLinePoint, getLinePosition, intersectLines, type Line } from './lines';
import { mergeSegments, type Segment } from './segments';

const MAX_CANDIDATE_COUNT = 100;
const MAX_SORTED_COUNT = 1000;
const MAX_CORNER_QUAD_COUNT = 10;
/** Opposite sides differ by at most 40 degrees. */
const MIN_OPPOSITE_COSINE = 0.77;
const SUPPORT_RADIUS = 2;
const MIN_SIDE_LENGTH = 24;
const MIN_SIDE_SUPPORT = 0.15;
const MIN_AREA_FRACTION = 0.025;
/** How far a corner may lie outside the image, as a fraction of the image's size. */
const MAX_CORNER_OVERHANG = 0.08;
/** The image's border stands in, with this support, for one side of a page that the frame cuts off. */
const BORDER_SUPPORT = 0.25;
/** Candidates whose corners are all this close, in pixels, are duplicates. */
const DUPLICATE_DISTANCE = 6;

interface Crossing {
  point: Point;
  position: number;
  /** The integral of edge support along the line, up to `position`. */
  supportSum: number;
}

/** Indexed by two lines. The crossing is measured along the first; null if they cannot form a corner. */
type CrossingTable = (Crossing | null)[][];

interface Candidate {
  quad: Quad;
  score: number;
}

function isNearImage({ x, y }: Point, { width, height }: Size): boolean {
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_CORNER_OVERHANG;
}

function findCrossings(edges: EdgeMap, line: Line, lines: Line[], isBorder: boolean): (Crossing | null)[] {
  const extent = Math.ceil(Math.hypot(edges.width, edges.height) * (1 + MAX_CORNER_OVERHANG));
  const supportSums = new Float32Array(2 * extent + 1);
  for (let index = 1; index < supportSums.length; index++) {
    const point = getLinePoint(line, index - extent);
    supportSums[index] = supportSums[index - 1];
    if (!isNearImage(point, edges)) continue;
    supportSums[index] += isBorder ? BORDER_SUPPORT : getEdgeSupport(edges, point, line.normal, SUPPORT_RADIUS);
  }
  return lines.map((other) => {
    if (getLineCosine(line, other) > MAX_CORNER_COSINE) return null;
    const point = intersectLines(line, other);
    if (!isNearImage(point, edges)) return null;
    const position = getLinePosition(line, point);
    return { point, position, supportSum: supportSums[Math.round(position) + extent] };
  });
}

interface Side {
  start: Point;
  end: Point;
  length: number;
  support: number;
}

function getSide(crossings: CrossingTable, lineIndex: number, startIndex: number, endIndex: number): Side | null {
  const start = crossings[lineIndex][startIndex];
  const end = crossings[lineIndex][endIndex];
  if (!start || !end) return null;
  const length = Math.abs(end.position - start.position);
  const support = Math.abs(end.supportSum - start.supportSum) / length;
  if (length < MIN_SIDE_LENGTH || support < MIN_SIDE_SUPPORT) return null;
  return { start: start.point, end: end.point, length, support };
}

/** Prefers outlines that are supported on all four sides and, less strongly, large. */
function scoreSides(first: Side, second: Side, third: Side, fourth: Side): number {
  const shorterLength = Math.min(first.length + third.length, second.length + fourth.length);
  return first.support * second.support * third.support * fourth.support * shorterLength;
}

/** Lists the outlines in which the lines `first` and `third` are opposite sides and `first` has the lowest index. */
function listOutlines(lines: Line[], crossings: CrossingTable, first: number, third: number): Candidate[] {
  const firstBorderIndex = lines.length - FULL_FRAME.length;
  const connectors: { index: number; side: Side }[] = [];
  const candidates: Candidate[] = [];
  for (let fourth = first + 1; fourth < lines.length; fourth++) {
    const fourthSide = getSide(crossings, fourth, third, first);
    if (!fourthSide) continue;
    for (const { index: second, side: secondSide } of connectors) {
      const hasTwoBorders = fourth >= firstBorderIndex && Math.max(second, third) >= firstBorderIndex;
      if (hasTwoBorders || getLineCosine(lines[second], lines[fourth]) < MIN_OPPOSITE_COSINE) continue;
      const firstSide = getSide(crossings, first, fourth, second);
      const thirdSide = firstSide && getSide(crossings, third, second, fourth);
      if (!firstSide || !thirdSide) continue;
      candidates.push({
        quad: [firstSide.start, firstSide.end, thirdSide.start, thirdSide.end],
        score: scoreSides(firstSide, secondSide, thirdSide, fourthSide),
      });
    }
    connectors.push({ index: fourth, side: fourthSide });
  }
  return candidates;
}

/** A patterned desk gives tens of thousands of outlines, too many to sort as objects. */
function selectBestQuads(candidates: Candidate[]): Quad[] {
  const minScore = new Float64Array(candidates.map(({ score }) => score)).sort().at(-MAX_SORTED_COUNT) ?? 0;
  const bestCandidates = candidates.filter(({ score }) => score >= minScore);
  return bestCandidates.sort((first, second) => second.score - first.score).map(({ quad }) => quad);
}

function isDuplicate(first: Quad, second: Quad): boolean {
  return first.every(
    ({ x, y }, index) => Math.max(Math.abs(x - second[index].x), Math.abs(y - second[index].y)) < DUPLICATE_DISTANCE,
  );
}

function selectDistinctQuads(candidates: Quad[], { width, height }: Size): Quad[] {
  const quads: Quad[] = [];
  for (const candidate of candidates) {
    if (Math.abs(getQuadArea(candidate)) < MIN_AREA_FRACTION * width * height) continue;
    const quad = orderCorners(candidate);
    if (isConvexQuad(quad) && !quads.some((other) => isDuplicate(quad, other))) quads.push(quad);
    if (quads.length === MAX_CANDIDATE_COUNT) break;
  }
  return quads;
}

/** Returns the convex quadrilaterals that the edges support best. */
export function findCandidates(edges: EdgeMap, segments: Segment[]): Quad[] {
  const edgeLines = mergeSegments(edges, segments);
  const frame = scaleQuad(FULL_FRAME, edges);
  const lines = [...edgeLines, ...frame.map((corner, index) => createLine(corner, frame[(index + 1) % 4]))];
  const crossings = lines.map((line, index) => findCrossings(edges, line, lines, index >= edgeLines.length));
  const candidates: Candidate[] = [];
  for (let first = 0; first < edgeLines.length; first++) {
    for (let third = first + 1; third < lines.length; third++) {
      if (getLineCosine(lines[first], lines[third]) < MIN_OPPOSITE_COSINE) continue;
      candidates.push(...listOutlines(lines, crossings, first, third));
    }
  }
  const lineQuads = selectBestQuads(candidates);
  const cornerQuads = findCornerQuads(edges, segments).slice(0, MAX_CORNER_QUAD_COUNT);
  return selectDistinctQuads([...cornerQuads, ...lineQuads], edges);
}
