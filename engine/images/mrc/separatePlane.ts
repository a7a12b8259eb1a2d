import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SHIFT } from './blocks';
import { FULL_COVERAGE, type InkRegion } from './inkRegion';
import { WeightedGrid } from './WeightedGrid';

/** In samples: how much a block's estimate relies on its surroundings. */
const PAPER_PRIOR_WEIGHT = 16;
const INK_PRIOR_WEIGHT = 2;
/** Ink that blur has spread outside the mask darkens the stroke by this share, so that text keeps its weight. */
const UNCOVERED_SAMPLE_WEIGHT = 0.3;
/** A block fits if no mean residual of 3 x 3 samples exceeds the base plus the share of its ink's contrast. */
const BASE_TOLERANCE = 10;
const CONTRAST_TOLERANCE_SHARE = 0.12;

/** Luma or one chroma plane, modelled as smooth ink over paper. */
export interface SeparatedPlane {
  source: Plane;
  /** The source with its ink removed. */
  background: Plane;
  /** One value for each block. */
  ink: Plane;
  /** For each block, 1 if the model does not reproduce the source. */
  misfits: Plane;
  /** The difference between ink and paper, as a share of the lighter. Zero if there is no ink. */
  meanContrast: number;
}

function estimatePaper({ width, height, data }: Plane, { gridSize, membership }: InkRegion): Uint8Array {
  const grid = new WeightedGrid(gridSize);
  const { sums, weights } = grid;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset++) {
      if (membership[offset] !== 0) continue;
      const block = (y >> BLOCK_SHIFT) * gridSize.width + (x >> BLOCK_SHIFT);
      sums[block] += data[offset];
      weights[block]++;
    }
  }
  return grid.interpolateMeans(PAPER_PRIOR_WEIGHT).data;
}

function estimateInk({ data }: Plane, { gridSize, coverage, offsets, blocks }: InkRegion, paper: Uint8Array): Plane {
  const grid = new WeightedGrid(gridSize);
  for (let index = 0; index < offsets.length; index++) {
    const block = blocks[index];
    const covered = coverage[offsets[index]] / FULL_COVERAGE;
    const weight = covered + UNCOVERED_SAMPLE_WEIGHT * (1 - covered);
    grid.sums[block] += weight * (data[offsets[index]] - paper[block] * (1 - covered));
    grid.weights[block] += weight * covered;
  }
  return grid.interpolateMeans(INK_PRIOR_WEIGHT);
}

/** Sums 3 x 3 values. The first and last rows count as zero. */
function sumNeighbourhood(values: Int16Array, offset: number, width: number): number {
  if (offset <= width || offset + width + 1 >= values.length) return 0;
  let sum = 0;
  for (let row = offset - width; row <= offset + width; row += width)
    sum += values[row - 1] + values[row] + values[row + 1];
  return sum;
}

function findMisfits(residuals: Int16Array, width: number, region: InkRegion, contrasts: Int16Array): Uint8Array {
  const { coverage, offsets, blocks } = region;
  const hasEdge = new Uint8Array(contrasts.length);
  for (let index = 0; index < offsets.length; index++) {
    if (coverage[offsets[index]] < FULL_COVERAGE) hasEdge[blocks[index]] = 1;
  }
  const misfits = new Uint8Array(contrasts.length);
  for (let index = 0; index < offsets.length; index++) {
    const block = blocks[index];
    // An edge hides errors that would show inside a solid shape.
    const tolerance = BASE_TOLERANCE + hasEdge[block] * CONTRAST_TOLERANCE_SHARE * Math.abs(contrasts[block]);
    if (Math.abs(residuals[offsets[index]]) <= tolerance) continue;
    if (Math.abs(sumNeighbourhood(residuals, offsets[index], width)) > 9 * tolerance) misfits[block] = 1;
  }
  return misfits;
}

export function separatePlane(source: Plane, region: InkRegion): SeparatedPlane {
  const { coverage, offsets, blocks } = region;
  const paper = estimatePaper(source, region);
  const ink = estimateInk(source, region, paper);
  const contrasts = new Int16Array(ink.data).map((value, block) => value - paper[block]);
  const residuals = new Int16Array(source.data.length);
  let contrastSum = 0;
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index];
    const block = blocks[index];
    residuals[offset] = source.data[offset] - paper[block] - (contrasts[block] * coverage[offset]) / FULL_COVERAGE;
    contrastSum += Math.abs(contrasts[block]) / Math.max(1, paper[block], ink.data[block]);
  }
  const misfits = findMisfits(residuals, source.width, region, contrasts);
  // In a misfit block the background keeps the residual, such as a faint stroke that touches a dark one.
  const background = new Uint8ClampedArray(source.data);
  for (let index = 0; index < offsets.length; index++) {
    background[offsets[index]] = paper[blocks[index]] + misfits[blocks[index]] * residuals[offsets[index]];
  }
  return {
    source,
    background: { ...source, data: new Uint8Array(background.buffer) },
    ink,
    misfits: { ...ink, data: misfits },
    meanContrast: contrastSum / Math.max(1, offsets.length),
  };
}
