import type { Rect } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import type { Plane } from '@/engine/codecs/planes';
import { INDEX_BITS, INDEX_MASK } from './BlockGrid';
import { getButterflyGain } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS, type JpegComponent } from './frame';

/** Samples per block edge. Below 8, the transform uses only the lowest frequencies, which downsamples the block. */
export const OUTPUT_BLOCK_SIZES = [1, 2, 4, 8];

/** The Arai-Agui-Nakajima inverse DCT, in place. */
function invertEightValues(block: Float64Array, offset: number, stride: number): void {
  const sum04 = block[offset] + block[offset + 4 * stride];
  const difference04 = block[offset] - block[offset + 4 * stride];
  const sum26 = block[offset + 2 * stride] + block[offset + 6 * stride];
  const rotation26 = (block[offset + 2 * stride] - block[offset + 6 * stride]) * Math.SQRT2 - sum26;
  const sum53 = block[offset + 5 * stride] + block[offset + 3 * stride];
  const difference53 = block[offset + 5 * stride] - block[offset + 3 * stride];
  const sum17 = block[offset + stride] + block[offset + 7 * stride];
  const difference17 = block[offset + stride] - block[offset + 7 * stride];
  const shared = (difference53 + difference17) * 1.847759065;
  const odd0 = sum17 + sum53;
  const odd1 = shared - difference53 * 2.61312593 - odd0;
  const odd2 = (sum17 - sum53) * Math.SQRT2 - odd1;
  const odd3 = shared - difference17 * 1.0823922 - odd2;
  block[offset] = sum04 + sum26 + odd0;
  block[offset + 7 * stride] = sum04 + sum26 - odd0;
  block[offset + stride] = difference04 + rotation26 + odd1;
  block[offset + 6 * stride] = difference04 + rotation26 - odd1;
  block[offset + 2 * stride] = difference04 - rotation26 + odd2;
  block[offset + 5 * stride] = difference04 - rotation26 - odd2;
  block[offset + 3 * stride] = sum04 - sum26 + odd3;
  block[offset + 4 * stride] = sum04 - sum26 - odd3;
}

/** The even half of `invertEightValues`. */
function invertFourValues(block: Float64Array, offset: number, stride: number): void {
  const evenSum = block[offset] + block[offset + 2 * stride];
  const evenDifference = block[offset] - block[offset + 2 * stride];
  const oddSum = block[offset + stride] + block[offset + 3 * stride];
  const oddRotation = (block[offset + stride] - block[offset + 3 * stride]) * Math.SQRT2 - oddSum;
  block[offset] = evenSum + oddSum;
  block[offset + stride] = evenDifference + oddRotation;
  block[offset + 2 * stride] = evenDifference - oddRotation;
  block[offset + 3 * stride] = evenSum - oddSum;
}

function invertTwoValues(block: Float64Array, offset: number, stride: number): void {
  const odd = block[offset + stride];
  block[offset + stride] = block[offset] - odd;
  block[offset] += odd;
}

function invertBlock(block: Float64Array, size: number): void {
  if (size === 8) {
    for (let x = 0; x < 8; x++) invertEightValues(block, x, 8);
    for (let y = 0; y < 8; y++) invertEightValues(block, 8 * y, 1);
  } else if (size === 4) {
    for (let x = 0; x < 4; x++) invertFourValues(block, x, 8);
    for (let y = 0; y < 4; y++) invertFourValues(block, 8 * y, 1);
  } else if (size === 2) {
    for (let x = 0; x < 2; x++) invertTwoValues(block, x, 8);
    for (let y = 0; y < 2; y++) invertTwoValues(block, 8 * y, 1);
  }
}

/** Writes the blocks of one component to `plane`, at `size` samples per block edge. */
class BlockPainter {
  private readonly block = new Float64Array(BLOCK_LENGTH);
  private readonly factors: Float64Array;
  private readonly samples: Uint8ClampedArray;

  constructor(
    private readonly component: JpegComponent,
    private readonly size: number,
    private readonly plane: Plane,
  ) {
    const getGain = (frequency: number): number => getButterflyGain((frequency * BLOCK_SIZE) / size);
    this.factors = Float64Array.from(ZIGZAG_POSITIONS, (position, index) => {
      return (component.quantizationSteps[index] * getGain(position >> 3) * getGain(position & 7)) / BLOCK_SIZE;
    });
    this.samples = new Uint8ClampedArray(plane.data.buffer);
  }

  paintRow(firstBlockIndex: number, blockCount: number, outputOffset: number): void {
    for (let column = 0; column < blockCount; column++) {
      this.paintBlock(firstBlockIndex + column, outputOffset + column * this.size);
    }
  }

  private paintBlock(blockIndex: number, outputOffset: number): void {
    const { block, factors, samples, size } = this;
    const { dcValues, acStarts, acCounts, acEntries } = this.component.blocks;
    const width = this.plane.width | 0;
    const mean = dcValues[blockIndex] * factors[0] + 128;
    if (acCounts[blockIndex] === 0 || size === 1) {
      const value = (mean + 0.5) | 0;
      for (let y = 0, offset = outputOffset; y < size; y++, offset += width) {
        for (let x = 0; x < size; x++) samples[offset + x] = value;
      }
      return;
    }
    block[0] = mean + 0.5;
    for (let offset = acStarts[blockIndex], end = offset + acCounts[blockIndex]; offset < end; offset++) {
      const index = acEntries[offset] & INDEX_MASK;
      block[ZIGZAG_POSITIONS[index]] = (acEntries[offset] >> INDEX_BITS) * factors[index];
    }
    invertBlock(block, size);
    for (let y = 0, offset = outputOffset; y < size; y++, offset += width) {
      for (let x = 0; x < size; x++) {
        samples[offset + x] = block[8 * y + x] | 0;
        block[8 * y + x] = 0;
      }
    }
  }
}

/** `blockRect` is in blocks, and `size` is one of OUTPUT_BLOCK_SIZES. */
export function decodeBlocks(component: JpegComponent, blockRect: Rect, size: number): Plane {
  const plane = createBitmap({ width: blockRect.width * size, height: blockRect.height * size }, 1);
  const painter = new BlockPainter(component, size, plane);
  for (let row = 0; row < blockRect.height; row++) {
    const firstBlockIndex = ((blockRect.y + row) * component.blocks.columnCount + blockRect.x) | 0;
    painter.paintRow(firstBlockIndex, blockRect.width | 0, (row * plane.width * size) | 0);
  }
  return plane;
}
