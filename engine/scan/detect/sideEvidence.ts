import { getDistance, type Point } from '@/domain/geometry';
import { saturateValue } from '@/engine/scan/statistics';
import { getEdgeSupport, getPixelIndex, type EdgeMap } from './edgeMap';
import { createLine, getLinePoint, type Line } from './lines';

const SAMPLE_COUNT = 24;
/** Distances from the side, in pixels of the edge map. */
const COVERAGE_RADIUS = 1;
const SUPPORT_RADIUS = 3;
const COLOR_DISTANCE = 3.5;
const OUTSIDE_INK_DISTANCES = [6, 11, 16];
const OVERSHOOT_DISTANCES = [5, 8, 11, 14, 17];
/** The edge of a curled or folded page can bow away from its side by this fraction of the side's length. */
const MAX_BOW = 0.12;
const BOW_STEP = 3;
const BOW_FRACTIONS = [0.15, 0.27, 0.4, 0.6, 0.73, 0.85];
const MIN_BOW_GAIN = 1.5;
const HALF_BOW = 0.05;
const HALF_CONTRAST = 8;
const HALF_INK = 0.08;

/** Means along one side of a candidate outline. The signed ones compare the inside with the outside. */
export interface SideEvidence {
  /** The strength of the edge. */
  support: number;
  /** How far the edge curves away from the side. */
  bow: number;
  /** The fraction of the side that has an edge of any strength. */
  coverage: number;
  /** Edge support past the corners, where the edge of a real page stops. */
  overshoot: number;
  /** Signed: paper is usually lighter than its surroundings. */
  lighterInside: number;
  /** Signed: optical brighteners make paper bluer than most desks. */
  bluerInside: number;
  /** High when the colour changes in the same way all along the side. */
  stepConsistency: number;
  marginInk: number;
  outsideInk: number;
}

/** Returns the tangent at `fraction` of a side whose middle bows outwards by `depth` pixels. */
function getBowTangent(side: Line, length: number, depth: number, fraction: number): Line {
  const { x, y } = getLinePoint(side, fraction * length);
  const { normal } = side;
  if (depth === 0) return { origin: { x, y }, normal };
  const centered = 2 * fraction - 1;
  // The power 1.5 lies between the shapes of a fold (1) and of a curl (2).
  const power = Math.abs(centered) * Math.sqrt(Math.abs(centered));
  const offset = depth * (1 - power);
  const slope = (3 * depth * power) / (centered * length);
  const scale = 1 / Math.sqrt(1 + slope * slope);
  return {
    origin: { x: x + normal.x * offset, y: y + normal.y * offset },
    normal: { x: (normal.x - normal.y * slope) * scale, y: (normal.y + normal.x * slope) * scale },
  };
}

function findBowDepth(edges: EdgeMap, side: Line, length: number): number {
  const getBowSupport = (depth: number): number =>
    BOW_FRACTIONS.reduce((sum, fraction) => {
      const { origin, normal } = getBowTangent(side, length, depth, fraction);
      return sum + getEdgeSupport(edges, origin, normal, BOW_STEP - 1) / BOW_FRACTIONS.length;
    }, 0);
  let best = { depth: 0, support: MIN_BOW_GAIN * getBowSupport(0) };
  for (let distance = BOW_STEP; distance <= MAX_BOW * length && best.support < 1; distance += BOW_STEP) {
    for (const depth of [-distance, distance]) {
      const support = getBowSupport(depth);
      if (support > best.support) best = { depth, support };
    }
  }
  return best.depth;
}

function measureOvershoot(edges: EdgeMap, line: Line, length: number): number {
  let sum = 0;
  for (const distance of OVERSHOOT_DISTANCES) {
    sum += getEdgeSupport(edges, getLinePoint(line, -distance), line.normal, COVERAGE_RADIUS);
    sum += getEdgeSupport(edges, getLinePoint(line, length + distance), line.normal, COVERAGE_RADIUS);
  }
  return sum / (2 * OVERSHOOT_DISTANCES.length);
}

function measureOutsideInk(edges: EdgeMap, point: Point, normal: Point): number {
  let sum = 0;
  for (const distance of OUTSIDE_INK_DISTANCES) {
    const index = getPixelIndex(edges, point, normal, distance);
    if (index >= 0) sum += saturateValue(edges.ink[index], HALF_INK);
  }
  return sum / OUTSIDE_INK_DISTANCES.length;
}

/** `start` and `end` run clockwise around the outline. Returns null for a side on the border of the image. */
export function measureSide(edges: EdgeMap, start: Point, end: Point): SideEvidence | null {
  const line = createLine(start, end);
  const length = getDistance(start, end);
  const [lightness, redness, yellowness] = edges.channels;
  const sums = { support: 0, covered: 0, lighter: 0, redder: 0, bluer: 0, marginInk: 0, outsideInk: 0 };
  const bowDepth = findBowDepth(edges, line, length);
  let count = 0;
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
    const { origin: point, normal } = getBowTangent(line, length, bowDepth, (sampleIndex + 0.5) / SAMPLE_COUNT);
    const inside = getPixelIndex(edges, point, normal, -COLOR_DISTANCE);
    const outside = getPixelIndex(edges, point, normal, COLOR_DISTANCE);
    if (inside < 0 || outside < 0) continue;
    count++;
    sums.covered += Math.sign(getEdgeSupport(edges, point, normal, COVERAGE_RADIUS));
    sums.support += getEdgeSupport(edges, point, normal, SUPPORT_RADIUS);
    sums.lighter += saturateValue(lightness[inside] - lightness[outside], HALF_CONTRAST);
    sums.redder += saturateValue(redness[inside] - redness[outside], HALF_CONTRAST);
    sums.bluer += saturateValue(yellowness[outside] - yellowness[inside], HALF_CONTRAST);
    sums.marginInk += saturateValue(edges.ink[inside], HALF_INK);
    sums.outsideInk += measureOutsideInk(edges, point, normal);
  }
  if (count < SAMPLE_COUNT / 4) return null;
  return {
    support: sums.support / count,
    bow: saturateValue(Math.abs(bowDepth) / length, HALF_BOW),
    coverage: sums.covered / count,
    overshoot: measureOvershoot(edges, line, length),
    lighterInside: sums.lighter / count,
    bluerInside: sums.bluer / count,
    stepConsistency: Math.max(Math.abs(sums.lighter), Math.abs(sums.redder), Math.abs(sums.bluer)) / count,
    marginInk: sums.marginInk / count,
    outsideInk: sums.outsideInk / count,
  };
}
