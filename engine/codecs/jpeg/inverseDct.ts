import type { Rect } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { INDEX_BITS, INDEX_MASK, type BlockGrid } from './BlockGrid';
import { createTransformGains, getLineOffset } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, MAX_ROW_BLOCK_COUNT, ZIGZAG_POSITIONS, type JpegComponent } from './frame';

/** Samples per block edge. Below 8, the transform uses only the lowest frequencies, which downsamples the block. */
export const OUTPUT_BLOCK_SIZES = [1, 2, 4, 8];
const TRANSFORM_GAINS = OUTPUT_BLOCK_SIZES.map(createTransformGains);

/** One row of blocks: the values of those that have AC coefficients, and the samples of all. */
const values = new Float64Array(MAX_ROW_BLOCK_COUNT * BLOCK_LENGTH);
const samples = new Uint8Array(MAX_ROW_BLOCK_COUNT * BLOCK_LENGTH);
const sampleView = new DataView(samples.buffer);
/** The column of each block in `values`. */
const blockColumns = new Int32Array(MAX_ROW_BLOCK_COUNT);
/** By zigzag index: the quantization step times the gain of the transform. */
const factors = new Float64Array(BLOCK_LENGTH);

/** The Arai-Agui-Nakajima inverse DCT of each row or each column, in place. */
function invertEightValues(blockCount: number, stride: number): void {
  for (let line = 0; line < 8 * blockCount; line++) {
    const offset = getLineOffset(line, 8, stride);
    const sum04 = values[offset] + values[offset + 4 * stride];
    const difference04 = values[offset] - values[offset + 4 * stride];
    const sum26 = values[offset + 2 * stride] + values[offset + 6 * stride];
    const rotation26 = (values[offset + 2 * stride] - values[offset + 6 * stride]) * Math.SQRT2 - sum26;
    const sum53 = values[offset + 5 * stride] + values[offset + 3 * stride];
    const difference53 = values[offset + 5 * stride] - values[offset + 3 * stride];
    const sum17 = values[offset + stride] + values[offset + 7 * stride];
    const difference17 = values[offset + stride] - values[offset + 7 * stride];
    const shared = (difference53 + difference17) * 1.847759065;
    const odd0 = sum17 + sum53;
    const odd1 = shared - difference53 * 2.61312593 - odd0;
    const odd2 = (sum17 - sum53) * Math.SQRT2 - odd1;
    const odd3 = shared - difference17 * 1.0823922 - odd2;
    values[offset] = sum04 + sum26 + odd0;
    values[offset + 7 * stride] = sum04 + sum26 - odd0;
    values[offset + stride] = difference04 + rotation26 + odd1;
    values[offset + 6 * stride] = difference04 + rotation26 - odd1;
    values[offset + 2 * stride] = difference04 - rotation26 + odd2;
    values[offset + 5 * stride] = difference04 - rotation26 - odd2;
    values[offset + 3 * stride] = sum04 - sum26 + odd3;
    values[offset + 4 * stride] = sum04 - sum26 - odd3;
  }
}

/** The even half of `invertEightValues`. */
function invertFourValues(blockCount: number, stride: number): void {
  for (let line = 0; line < 4 * blockCount; line++) {
    const offset = getLineOffset(line, 4, stride);
    const evenSum = values[offset] + values[offset + 2 * stride];
    const evenDifference = values[offset] - values[offset + 2 * stride];
    const oddSum = values[offset + stride] + values[offset + 3 * stride];
    const oddRotation = (values[offset + stride] - values[offset + 3 * stride]) * Math.SQRT2 - oddSum;
    values[offset] = evenSum + oddSum;
    values[offset + stride] = evenDifference + oddRotation;
    values[offset + 2 * stride] = evenDifference - oddRotation;
    values[offset + 3 * stride] = evenSum - oddSum;
  }
}

function invertTwoValues(blockCount: number, stride: number): void {
  for (let line = 0; line < 2 * blockCount; line++) {
    const offset = getLineOffset(line, 2, stride);
    const odd = values[offset + stride];
    values[offset + stride] = values[offset] - odd;
    values[offset] += odd;
  }
}

/** By output block size. At size 1 a block is its mean. */
const INVERSE_TRANSFORMS = new Map([
  [2, invertTwoValues],
  [4, invertFourValues],
  [8, invertEightValues],
]);
const ROUNDED_LEVEL_SHIFT = 128.5;

/** Has no branch, because the ringing around text would make one unpredictable. */
function clampSample(value: number): number {
  const sample = value | 0;
  return ((sample & ~(sample >> 31)) | ((255 - sample) >> 31)) & 0xff;
}

/** Fills each block of the row with its mean. */
function paintMeans(dcValues: Int16Array, size: number): void {
  const width = dcValues.length * size;
  for (let column = 0, offset = 0; column < dcValues.length; column++, offset += size) {
    // Below a size of 8, the next block overwrites the excess.
    const word = Math.imul(clampSample(dcValues[column] * factors[0] + ROUNDED_LEVEL_SHIFT), 0x01010101);
    sampleView.setInt32(offset, word, true);
    sampleView.setInt32(offset + 4, word, true);
  }
  for (let y = 0; y < size; y++) samples.copyWithin(y * width, 0, width);
}

/** Dequantizes the blocks from `start` to before `end` that have AC coefficients up to `lastIndex`, and counts them. */
function loadBlocks(blocks: BlockGrid, start: number, end: number, lastIndex: number): number {
  const { dcValues, acStarts, acCounts, acEntries } = blocks;
  let count = 0;
  for (let blockIndex = start; blockIndex < end; blockIndex++) {
    if (acCounts[blockIndex] === 0) continue;
    const base = count * BLOCK_LENGTH;
    const acStart = acStarts[blockIndex];
    let offset = acStart;
    for (const acEnd = acStart + acCounts[blockIndex]; offset < acEnd; offset++) {
      const index = acEntries[offset] & INDEX_MASK;
      if (index > lastIndex) break;
      values[base + ZIGZAG_POSITIONS[index]] = (acEntries[offset] >> INDEX_BITS) * factors[index];
    }
    if (offset === acStart) continue;
    values[base] = dcValues[blockIndex] * factors[0] + ROUNDED_LEVEL_SHIFT;
    blockColumns[count++] = blockIndex - start;
  }
  return count;
}

/** Writes line `y` of the `blockCount` blocks that `loadBlocks` selected. `size` is even. */
function paintLine(y: number, blockCount: number, size: number, width: number): void {
  for (let x = 0; x < size; x += 2) {
    const lineOffset = y * width + x;
    for (let position = 0, index = y * BLOCK_SIZE + x; position < blockCount; position++, index += BLOCK_LENGTH) {
      const pair = clampSample(values[index]) | (clampSample(values[index + 1]) << 8);
      sampleView.setUint16(lineOffset + Math.imul(blockColumns[position], size), pair, true);
    }
  }
}

/** `blockRect` is in blocks, and `size` is one of OUTPUT_BLOCK_SIZES. */
export function decodeBlocks({ blocks, quantizationSteps }: JpegComponent, blockRect: Rect, size: number): Plane {
  const plane = createBitmap({ width: blockRect.width * size, height: blockRect.height * size }, 1);
  const gains = TRANSFORM_GAINS[OUTPUT_BLOCK_SIZES.indexOf(size)];
  for (let index = 0; index < BLOCK_LENGTH; index++)
    factors[index] = (quantizationSteps[index] * gains[index]) / BLOCK_SIZE;
  const invertLines = INVERSE_TRANSFORMS.get(size);
  const lastIndex = ZIGZAG_POSITIONS.indexOf((size - 1) * (BLOCK_SIZE + 1));
  const rowSamples = samples.subarray(0, size * plane.width);
  for (let row = 0; row < blockRect.height; row++) {
    const rowStart = ((blockRect.y + row) * blocks.columnCount + blockRect.x) | 0;
    const rowEnd = (rowStart + blockRect.width) | 0;
    paintMeans(blocks.dcValues.subarray(rowStart, rowEnd), size);
    if (invertLines) {
      const blockCount = loadBlocks(blocks, rowStart, rowEnd, lastIndex);
      invertLines(blockCount, BLOCK_SIZE);
      invertLines(blockCount, 1);
      processIndexes(size, paintLine, blockCount, size, plane.width | 0);
      values.fill(0, 0, blockCount * BLOCK_LENGTH);
    }
    plane.data.set(rowSamples, row * rowSamples.length);
  }
  return plane;
}
