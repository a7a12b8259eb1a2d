import { LANE_MASK, createDataView } from '@/engine/codecs/integers';
import { processIndexes, processRanges } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SIZE, getBlockStart } from './blocks';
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
const CONTRAST_SAMPLE_PERIOD = 31;
const MIN_BANNER_COVERAGE_SUM = 0.45 * FULL_COVERAGE * BLOCK_SIZE ** 2;
const HOLE_SAMPLE_WEIGHT = 64;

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

interface BlockColors {
  ink: Uint8Array;
  paper: Uint8Array;
}

function sumBytes(word: number): number {
  const sums = (word & LANE_MASK) + ((word >> 8) & LANE_MASK);
  return (sums & 0xffff) + (sums >> 16);
}

function collectPaperRow(
  row: number,
  source: DataView,
  membership: DataView,
  width: number,
  height: number,
  { sums, weights }: WeightedGrid,
): void {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const rowOffset = getBlockStart(row, height) * width;
  for (let column = 0, block = row * columnCount; column < columnCount; column++, block++) {
    let sum = 0;
    let counts = 0;
    for (let y = 0, offset = rowOffset + getBlockStart(column, width); y < BLOCK_SIZE; y++, offset += width) {
      const paperFlags = membership.getInt32(offset, true) ^ 0x01010101;
      sum += sumBytes(source.getInt32(offset, true) & Math.imul(paperFlags, 255));
      counts += paperFlags;
    }
    sums[block] = sum;
    weights[block] = sumBytes(counts);
  }
}

function collectPaper({ width, height, data }: Plane, { gridSize, membership }: InkRegion): WeightedGrid {
  const grid = new WeightedGrid(gridSize);
  const [source, flags] = [data, membership].map(createDataView);
  processIndexes(gridSize.height, collectPaperRow, source, flags, width | 0, height | 0, grid);
  return grid;
}

/**
 * Light text on a dark banner is a hole in the mask, through which the background shows. No plain paper is near it, so
 * the holes themselves must give the colour.
 */
function addHoleColors(
  grid: WeightedGrid,
  { data }: Plane,
  { coverage, offsets, blocks }: InkRegion,
  ink: Uint8Array,
): void {
  const hasPaper = grid.weights.map(Math.sign);
  const coverageSums = new Uint16Array(ink.length);
  for (let index = 0; index < offsets.length; index++) coverageSums[blocks[index]] += coverage[offsets[index]];
  for (let index = 0; index < offsets.length; index++) {
    const block = blocks[index];
    if (hasPaper[block] || coverageSums[block] < MIN_BANNER_COVERAGE_SUM) continue;
    const covered = coverage[offsets[index]] / FULL_COVERAGE;
    const weight = HOLE_SAMPLE_WEIGHT * (1 - covered) ** 2;
    grid.sums[block] += weight * (data[offsets[index]] - ink[block] * covered);
    grid.weights[block] += weight * (1 - covered);
  }
}

function addInkSamples(
  start: number,
  end: number,
  data: Uint8Array,
  { coverage, offsets, blocks }: InkRegion,
  paper: Uint8Array,
  { sums, weights }: WeightedGrid,
): void {
  for (let index = start; index < end; index++) {
    const block = blocks[index];
    const covered = coverage[offsets[index]] / FULL_COVERAGE;
    const weight = covered + UNCOVERED_SAMPLE_WEIGHT * (1 - covered);
    sums[block] += weight * (data[offsets[index]] - paper[block] * (1 - covered));
    weights[block] += weight * covered;
  }
}

function estimateInk({ data }: Plane, region: InkRegion, paper: Uint8Array): Plane {
  const grid = new WeightedGrid(region.gridSize);
  processRanges(region.offsets.length, addInkSamples, data, region, paper, grid);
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

function markMisfits(
  start: number,
  end: number,
  residuals: Int16Array,
  width: number,
  { offsets, blocks }: InkRegion,
  { ink, paper }: BlockColors,
  hasEdge: Uint8Array,
  misfits: Uint8Array,
): void {
  for (let index = start; index < end; index++) {
    const block = blocks[index];
    // An edge hides errors that would show inside a solid shape.
    const tolerance = BASE_TOLERANCE + hasEdge[block] * CONTRAST_TOLERANCE_SHARE * Math.abs(ink[block] - paper[block]);
    if (Math.abs(residuals[offsets[index]]) <= tolerance) continue;
    misfits[block] |= Math.abs(sumNeighbourhood(residuals, offsets[index], width)) > 9 * tolerance ? 1 : 0;
  }
}

/** Also sets `hasEdge` for each block that the mask does not cover whole. */
function computeResiduals(
  start: number,
  end: number,
  data: Uint8Array,
  { coverage, offsets, blocks }: InkRegion,
  { ink, paper }: BlockColors,
  residuals: Int16Array,
  hasEdge: Uint8Array,
): void {
  for (let index = start; index < end; index++) {
    const offset = offsets[index];
    const block = blocks[index];
    residuals[offset] = data[offset] - paper[block] - ((ink[block] - paper[block]) * coverage[offset]) / FULL_COVERAGE;
    if (coverage[offset] < FULL_COVERAGE) hasEdge[block] = 1;
  }
}

function measureMeanContrast({ blocks }: InkRegion, { ink, paper }: BlockColors): number {
  let differenceSum = 0;
  let lighterSum = 1;
  for (let index = 0; index < blocks.length; index += CONTRAST_SAMPLE_PERIOD) {
    differenceSum += Math.abs(ink[blocks[index]] - paper[blocks[index]]);
    lighterSum += Math.max(ink[blocks[index]], paper[blocks[index]]);
  }
  return differenceSum / lighterSum;
}

/** In a misfit block the background keeps the residual, such as a faint stroke that touches a dark one. */
function removeInk(
  start: number,
  end: number,
  { offsets, blocks }: InkRegion,
  paper: Uint8Array,
  residuals: Int16Array,
  misfits: Uint8Array,
  samples: Uint8ClampedArray,
): void {
  for (let index = start; index < end; index++) {
    samples[offsets[index]] = paper[blocks[index]] + misfits[blocks[index]] * residuals[offsets[index]];
  }
}

function fitLayers(source: Plane, region: InkRegion, paperGrid: WeightedGrid): SeparatedPlane {
  const paper = paperGrid.interpolateMeans(PAPER_PRIOR_WEIGHT).data;
  const ink = estimateInk(source, region, paper);
  const colors = { ink: ink.data, paper };
  const memberCount = region.offsets.length;
  const residuals = new Int16Array(source.data.length);
  const [hasEdge, misfits] = [new Uint8Array(paper.length), new Uint8Array(paper.length)];
  const background = { ...source, data: source.data.slice() };
  processRanges(memberCount, computeResiduals, source.data, region, colors, residuals, hasEdge);
  processRanges(memberCount, markMisfits, residuals, source.width | 0, region, colors, hasEdge, misfits);
  processRanges(
    memberCount,
    removeInk,
    region,
    paper,
    residuals,
    misfits,
    new Uint8ClampedArray(background.data.buffer),
  );
  return {
    source,
    background,
    ink,
    misfits: { ...ink, data: misfits },
    meanContrast: measureMeanContrast(region, colors),
  };
}

export function separatePlane(source: Plane, region: InkRegion, isLowResolution: boolean): SeparatedPlane {
  const paperGrid = collectPaper(source, region);
  const layers = fitLayers(source, region, paperGrid);
  // A background of a higher resolution shows the colour of a hole through its residual.
  if (!isLowResolution) return layers;
  addHoleColors(paperGrid, source, region, layers.ink.data);
  // With colours of their own in the holes, foliage and other textures would fit too, and not be found as pictures.
  return { ...fitLayers(source, region, paperGrid), misfits: layers.misfits };
}
