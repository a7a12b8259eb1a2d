import { getDistance, type Point } from '@/domain/geometry';
import { interpolatePoint, isConvexQuad, mapQuad, type Quad } from '@/domain/scan/quad';
import type { ColorSampler } from '@/engine/scan/rgbBitmap';
import { getQuantile, saturateValue } from '@/engine/scan/statistics';
import { getPixelIndex } from './edgeMap';
import { createLine, getLinePoint, intersectLines, type Line } from './lines';

const PROFILE_COUNT = 16;
/** Pixels averaged along the edge for each value of a profile, against sensor noise. */
const SAMPLES_PER_VALUE = 4;
/** Values compared on each side of a possible edge. */
const STEP_WIDTH = 2;
const MIN_HALF_RESPONSE = 4;

export interface RefinementSearch {
  /** The search covers this many steps on each side of the current edge. */
  stepCount: number;
  stepPixels: number;
  /** The part of each side, from the corner, that is fitted. A short part follows a curled page. */
  sideFraction: number;
  /** An edge moves only if its response grows by this factor. */
  minGain: number;
}

/** Returns the RGB difference across the line at each offset, from -stepCount to stepCount; zero at the border. */
function measureSteps(image: ColorSampler, line: Line, position: number, search: RefinementSearch): Float32Array {
  const { stepCount, stepPixels } = search;
  const steps = new Float32Array((2 * stepCount + 1) * 3);
  for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_VALUE; sampleIndex++) {
    const point = getLinePoint(line, position + (sampleIndex - (SAMPLES_PER_VALUE - 1) / 2) * stepPixels);
    const halfWidth = (sampleIndex % STEP_WIDTH) + 0.5;
    for (let offset = -stepCount; offset <= stepCount; offset++) {
      const inside = getPixelIndex(image, point, line.normal, (offset - halfWidth) * stepPixels);
      const outside = getPixelIndex(image, point, line.normal, (offset + halfWidth) * stepPixels);
      if (inside < 0 || outside < 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const difference = image.readSample(inside, channel) - image.readSample(outside, channel);
        steps[(offset + stepCount) * 3 + channel] += difference / SAMPLES_PER_VALUE;
      }
    }
  }
  return steps;
}

/** Returns the typical RGB difference between the two sides of the line, favouring the steps nearest to it. */
function getTypicalStep(profiles: Float32Array[], stepCount: number): number[] {
  return [0, 1, 2].map((channel) => {
    const totals = profiles.map((steps) => {
      let total = 0;
      for (let offset = -stepCount; offset <= stepCount; offset++) {
        total += steps[(offset + stepCount) * 3 + channel] * (1 - Math.abs(offset) / stepCount) ** 4;
      }
      return total;
    });
    return getQuantile(totals, 0.5);
  });
}

/** Scores each offset by its resemblance to the typical step, so that print near the edge does not attract it. */
function computeResponses(profiles: Float32Array[], stepCount: number): number[][] {
  const [red, green, blue] = getTypicalStep(profiles, stepCount);
  const magnitude = Math.hypot(red, green, blue) || 1;
  const halfResponse = Math.max(MIN_HALF_RESPONSE, magnitude / 2);
  return profiles.map((steps) =>
    Array.from({ length: steps.length / 3 }, (_, index) => {
      const projection =
        (steps[index * 3] * red + steps[index * 3 + 1] * green + steps[index * 3 + 2] * blue) / magnitude;
      return saturateValue(Math.max(0, projection), halfResponse);
    }),
  );
}

function sumResponses(responses: number[][], startIndex: number, endIndex: number): number {
  let sum = 0;
  for (let index = 0; index < PROFILE_COUNT; index++) {
    sum += responses[index][(startIndex + ((endIndex - startIndex) * (index + 0.5)) / PROFILE_COUNT + 0.5) | 0];
  }
  return sum;
}

/** Returns the straight edge with the highest response near the segment from `start` to `end`. */
function fitEdge(image: ColorSampler, start: Point, end: Point, search: RefinementSearch): Line {
  const { stepCount, stepPixels, minGain } = search;
  const line = createLine(start, end);
  const spacing = getDistance(start, end) / PROFILE_COUNT;
  const profiles = Array.from({ length: PROFILE_COUNT }, (_, index) =>
    measureSteps(image, line, (index + 0.5) * spacing, search),
  );
  const responses = computeResponses(profiles, stepCount);
  const currentSum = sumResponses(responses, stepCount, stepCount);
  // A side on the border of the image has no response, and stays there.
  if (currentSum === 0) return line;
  let best = { startIndex: stepCount, endIndex: stepCount, sum: currentSum * minGain };
  for (let startIndex = 0; startIndex <= 2 * stepCount; startIndex++) {
    for (let endIndex = 0; endIndex <= 2 * stepCount; endIndex++) {
      const sum = sumResponses(responses, startIndex, endIndex);
      if (sum > best.sum) best = { startIndex, endIndex, sum };
    }
  }
  const movePoint = ({ x, y }: Point, index: number): Point => ({
    x: x + line.normal.x * (index - stepCount) * stepPixels,
    y: y + line.normal.y * (index - stepCount) * stepPixels,
  });
  return createLine(movePoint(start, best.startIndex), movePoint(end, best.endIndex));
}

/** Moves each corner to where the two edges beside it meet. `quad` is in pixels of `image`. */
export function refineCorners(image: ColorSampler, quad: Quad, search: RefinementSearch): Quad {
  const refined = mapQuad(quad, (corner, index) => {
    const before = interpolatePoint(corner, quad[(index + 3) % 4], search.sideFraction);
    const after = interpolatePoint(corner, quad[(index + 1) % 4], search.sideFraction);
    return intersectLines(fitEdge(image, before, corner, search), fitEdge(image, corner, after, search));
  });
  return isConvexQuad(refined) ? refined : quad;
}
