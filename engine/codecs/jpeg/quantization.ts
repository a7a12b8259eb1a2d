import type { Plane } from '@/engine/codecs/planes';
import { BlockGrid, INDEX_BITS } from './BlockGrid';
import { BlockStatistics } from './BlockStatistics';
import { getButterflyGain, transformBlock } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS, type JpegComponent } from './frame';
import { createQuantizationSteps, getQualityScale, type PlaneKind } from './quantizationSteps';

/** The squared error of one step, in a block where it shows fully, is worth this many bits. */
const BITS_PER_SQUARED_STEP = 65;
const SENSITIVITY_EXPONENT = 0.8;
/** At quality 80 and above. The larger errors of a lower quality need more contrast to mask them. */
const MASKING_VARIANCE = 45;
const MASKING_EXPONENT = 1.5;
const MAX_DEAD_ZONE = 0.7;
/** A block whose AC coefficients together are under this many steps is coded as flat, with no transform. */
const MIN_AC_NORM = 0.9;
const MAX_OVERSHOOT = 30;
const LEVEL_SHIFT = 128;
/** Roughly the bits that a coefficient of magnitude 1 takes after each number of zeros. */
const RUN_BITS = Float64Array.from({ length: BLOCK_LENGTH }, (_, zeroRun) => 3 + 1.8 * Math.log2(1 + zeroRun));

class PlaneQuantizer {
  private readonly block = new Float64Array(BLOCK_LENGTH);
  private readonly factors: Float64Array;
  private readonly minVariance: number;

  constructor(
    private readonly plane: Plane,
    private readonly statistics: BlockStatistics,
    steps: Uint16Array,
    private readonly blocks: BlockGrid,
  ) {
    this.factors = Float64Array.from(
      ZIGZAG_POSITIONS,
      (position, index) =>
        1 / (BLOCK_SIZE * getButterflyGain(position >> 3) * getButterflyGain(position & 7) * steps[index]),
    );
    this.minVariance = (MIN_AC_NORM * steps[1]) ** 2 / BLOCK_LENGTH;
  }

  quantizeRow(row: number): void {
    for (let column = 0; column < this.blocks.columnCount; column++) this.quantizeBlock(column, row);
  }

  private quantizeBlock(column: number, row: number): void {
    const { blocks, statistics, factors } = this;
    const blockIndex = row * blocks.columnCount + column;
    const mean = statistics.getMean(column, row);
    if (statistics.getVariance(column, row) < this.minVariance) {
      blocks.endBlock(blockIndex, roundFlatBlock(mean, factors[0]), blocks.acEntryCount);
      return;
    }
    this.loadBlock(column * BLOCK_SIZE, row * BLOCK_SIZE, mean);
    transformBlock(this.block);
    const acEnd = this.quantizeAcValues(statistics.getSensitivity(column, row));
    blocks.endBlock(blockIndex, Math.round(this.block[0] * factors[0]) | 0, acEnd);
  }

  /**
   * Repeats the last row and column of the plane to fill a block. White and black samples are pushed past their
   * limit: the decoder clips them back, and with them the ringing around text.
   */
  private loadBlock(left: number, top: number, mean: number): void {
    const { block } = this;
    const { width, height, data } = this.plane;
    const white = 255 + Math.min(MAX_OVERSHOOT, (255 - mean) | 0);
    const black = 0 - Math.min(MAX_OVERSHOOT, mean | 0);
    const lastX = width - left - 1;
    for (let y = 0; y < BLOCK_SIZE; y++) {
      const offset = (Math.min(top + y, height - 1) * width + left) | 0;
      for (let x = 0, sample = 0; x < BLOCK_SIZE; x++) {
        if (x <= lastX) sample = data[offset + x];
        if (sample >= 254) sample = white;
        else if (sample === 0) sample = black;
        block[BLOCK_SIZE * y + x] = sample - LEVEL_SHIFT;
      }
    }
  }

  /** Ends the block where the error removed by its coefficients most exceeds the bits that they take. */
  private quantizeAcValues(sensitivity: number): number {
    const { block, blocks, factors } = this;
    const bitsPerError = BITS_PER_SQUARED_STEP * sensitivity ** SENSITIVITY_EXPONENT;
    const deadZone = Math.min(MAX_DEAD_ZONE, 0.5 + 1 / bitsPerError);
    const entries = blocks.beginBlock();
    let end = blocks.acEntryCount;
    let bestEnd = end;
    for (let index = 1, previousIndex = 0, gain = 0; index < BLOCK_LENGTH; index++) {
      const value = block[ZIGZAG_POSITIONS[index]] * factors[index];
      const magnitude = Math.abs(value);
      if (magnitude < deadZone) continue;
      const rounded = (magnitude + 0.5) | 0;
      entries[end++] = ((value < 0 ? -rounded : rounded) << INDEX_BITS) | index;
      gain += bitsPerError * rounded * (2 * magnitude - rounded) - RUN_BITS[index - previousIndex - 1];
      previousIndex = index;
      if (gain < 0 && rounded === 1) continue;
      bestEnd = end;
      gain = 0;
    }
    return bestEnd;
  }
}

/** Rounds white and black outward, so that they stay exact: an image's background must match the page around it. */
function roundFlatBlock(mean: number, dcFactor: number): number {
  const value = (mean - LEVEL_SHIFT) * BLOCK_LENGTH * dcFactor;
  const rounding = 0.5 + 0.499 * (Number(mean === 255) - Number(mean === 0));
  return Math.floor(value + rounding) | 0;
}

export function quantizePlane(
  plane: Plane,
  kind: PlaneKind,
  quality: number,
): Pick<JpegComponent, 'blocks' | 'quantizationSteps'> {
  const sizeInBlocks = { width: Math.ceil(plane.width / BLOCK_SIZE), height: Math.ceil(plane.height / BLOCK_SIZE) };
  const maskingVariance = MASKING_VARIANCE * Math.max(1, getQualityScale(quality)) ** MASKING_EXPONENT;
  const statistics = new BlockStatistics(plane, sizeInBlocks, maskingVariance);
  const quantizationSteps = createQuantizationSteps(kind, quality);
  const blocks = new BlockGrid(sizeInBlocks);
  const quantizer = new PlaneQuantizer(plane, statistics, quantizationSteps, blocks);
  for (let row = 0; row < blocks.rowCount; row++) quantizer.quantizeRow(row);
  return { blocks, quantizationSteps };
}
