import { TONE_RANGE, type ScanAppearance } from '@/domain/scan/page';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { getRow } from '@/engine/scan/rows';
import { createField, createRowSampler, type Field } from './field';
import { PAPER_LEVEL } from './illumination';
import { sharpenPage } from './sharpen';
import { removeSpeckles } from './speckles';
import type { Levels } from './tone';

/** Makes a block about 0.7 mm wide on A4. */
const BLOCKS_PER_LONG_EDGE = 440;
/** Where the threshold lies between the darkest ink nearby (0) and the paper (1). Brightness moves it. */
const THRESHOLD_POSITION = 0.54;
const THRESHOLD_POSITION_RANGE = 0.3;
/** How far below the white level ink reaches, in widths of the paper's noise. Full contrast divides it by the range. */
const MIN_INK_DEPTH = 0.8;
const INK_DEPTH_RANGE = 5;
/** Keeps the threshold of a blank block clear of the noise that sharpening amplifies. */
const BLANK_THRESHOLD_SHARE = 0.8;
/** A threshold closes the counters of small letters unless their contrast is restored first. */
const SHARPEN_AMOUNT_PER_RADIUS = 0.5;

/** Returns the darkest value of each block. */
function findBlockMinimums({ width, height, data }: Bitmap): Field {
  const blockSize = Math.ceil(Math.max(width, height) / BLOCKS_PER_LONG_EDGE);
  const blocks = createField({ width: Math.ceil(width / blockSize), height: Math.ceil(height / blockSize) }, 255);
  const { values } = blocks;
  const columns = Int32Array.from({ length: width }, (_, x) => ((x + 0.5) * blocks.width) / width);
  for (let y = 0; y < height; y++) {
    const blockRow = Math.floor(((y + 0.5) * blocks.height) / height) * blocks.width;
    for (let x = 0, index = y * width; x < width; x++, index++) {
      if (data[index] < values[blockRow + columns[x]]) values[blockRow + columns[x]] = data[index];
    }
  }
  return blocks;
}

function getNeighbourhoodMinimum({ width, height, values }: Field, x: number, y: number): number {
  let minimum = 255;
  for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
    for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
      minimum = Math.min(minimum, values[row * width + column]);
    }
  }
  return minimum;
}

function computeThresholds(page: Bitmap, { white }: Levels, { contrast, brightness }: ScanAppearance): Field {
  const position = THRESHOLD_POSITION - (THRESHOLD_POSITION_RANGE * brightness) / TONE_RANGE.max;
  const maxInk = white - (PAPER_LEVEL - white) * MIN_INK_DEPTH * INK_DEPTH_RANGE ** (-contrast / TONE_RANGE.max);
  const maxThreshold = (maxInk + white) / 2;
  const minimums = findBlockMinimums(page);
  removeSpeckles(minimums, maxInk);
  const thresholds = createField(minimums);
  for (let y = 0, index = 0; y < minimums.height; y++) {
    for (let x = 0; x < minimums.width; x++, index++) {
      const ink = getNeighbourhoodMinimum(minimums, x, y);
      thresholds.values[index] =
        ink < maxInk ? Math.min(maxThreshold, ink + position * (PAPER_LEVEL - ink)) : ink * BLANK_THRESHOLD_SHARE;
    }
  }
  return thresholds;
}

function thresholdRow(row: Uint8Array, thresholds: Float32Array): void {
  for (let x = 0; x < row.length; x++) row[x] = row[x] < thresholds[x] ? 0 : 255;
}

/**
 * Reduces an evenly lit grey page, in place, to the values 0 and 255.
 * The threshold follows the ink nearby, so pencil survives without black print becoming bold.
 */
export function binarizePage(page: Bitmap, levels: Levels, appearance: ScanAppearance, sharpenRadius: number): void {
  const sampleThresholds = createRowSampler(computeThresholds(page, levels, appearance), page);
  sharpenPage(page, sharpenRadius, SHARPEN_AMOUNT_PER_RADIUS * sharpenRadius);
  for (let y = 0; y < page.height; y++) thresholdRow(getRow(page, y), sampleThresholds(y));
}
