import type { Size } from '@/domain/geometry';
import { createBilevelBitmap, findRunEdges, getBilevelRowLength } from './bilevel';
import type { BilevelBitmap } from './bitmap';

const HALF_COVERAGE = 0.5;
/** Coverage this close to one half is a tie, which every other edge is when the resolution is halved. */
const TIE_MARGIN = 0.01;
const DITHER_SAMPLE_ROW_STEP = 7;
const MAX_DITHER_PERIOD = 5;
const MIN_DITHER_RUN_FRACTION = 0.3;

/** Returns the black fraction of each pixel of output row `y`, from index 1, with a white pixel at each end. */
function measureRowCoverage(bitmap: BilevelBitmap, size: Size, y: number, edges: Int32Array): Float32Array {
  const coverage = new Float32Array(size.width + 2);
  const scaleX = size.width / bitmap.width;
  const scaleY = size.height / bitmap.height;
  for (let sourceY = Math.floor(y / scaleY); sourceY * scaleY < y + 1 && sourceY < bitmap.height; sourceY++) {
    const weight = Math.min(y + 1, (sourceY + 1) * scaleY) - Math.max(y, sourceY * scaleY);
    const edgeCount = findRunEdges(bitmap, sourceY, edges);
    for (let index = 0; index < edgeCount; index += 2) {
      const start = edges[index] * scaleX;
      const end = edges[index + 1] * scaleX;
      for (let x = start | 0; x < end; x++) coverage[x + 1] += weight * (Math.min(x + 1, end) - Math.max(x, start));
    }
  }
  return coverage;
}

/** True at the centre of a stroke that is too thin to fill half of any pixel across it. */
function isThinStroke(before: number, center: number, after: number, minWidth: number): boolean {
  return center > before && center >= after && before + center + after >= minWidth;
}

/** True between a black pixel and a white one, where a peak in coverage is only a rough edge. */
function isEdge(before: number, after: number): boolean {
  return Math.min(before, after) === 0 && Math.max(before, after) > 1 - TIE_MARGIN;
}

function isDithered(bitmap: BilevelBitmap, edges: Int32Array): boolean {
  let runCount = 0;
  let closeRunCount = 0;
  for (let y = 0; y < bitmap.height; y += DITHER_SAMPLE_ROW_STEP) {
    const edgeCount = findRunEdges(bitmap, y, edges);
    runCount += edgeCount / 2;
    for (let index = 2; index < edgeCount; index += 2) {
      if (edges[index] - edges[index - 2] <= MAX_DITHER_PERIOD) closeRunCount++;
    }
  }
  return closeRunCount > runCount * MIN_DITHER_RUN_FRACTION;
}

function resolveTie(left: number, right: number, above: number, below: number): boolean {
  const isGap = Math.max(Math.min(left, right), Math.min(above, below)) > HALF_COVERAGE + TIE_MARGIN;
  // Of a stroke's two tied edges, only the first becomes black, so the stroke keeps its weight.
  return !isGap && right + below >= left + above;
}

/**
 * Reduces `bitmap` to `size` by area coverage. Hairlines and dots stay, one pixel wide.
 * A dithered picture would lose its tones, so it is returned at its own size.
 */
export function downsampleBilevel(bitmap: BilevelBitmap, size: Size): BilevelBitmap {
  const edges = new Int32Array(bitmap.width + 1);
  if ((size.width === bitmap.width && size.height === bitmap.height) || isDithered(bitmap, edges)) return bitmap;
  const output = createBilevelBitmap(size);
  const rowLength = getBilevelRowLength(size.width);
  const hairlineWidth = Math.min(size.width / bitmap.width, size.height / bitmap.height) - TIE_MARGIN;
  let aboveRow: Float32Array = new Float32Array(size.width + 2);
  let row = measureRowCoverage(bitmap, size, 0, edges);
  for (let y = 0; y < size.height; y++) {
    const belowRow = measureRowCoverage(bitmap, size, y + 1, edges);
    for (let x = 0; x < size.width; x++) {
      const center = row[x + 1];
      if (center === 0) continue;
      const left = row[x];
      const right = row[x + 2];
      const above = aboveRow[x + 1];
      const below = belowRow[x + 1];
      const isBlack =
        center > HALF_COVERAGE + TIE_MARGIN ||
        (isThinStroke(left, center, right, hairlineWidth) && !isEdge(above, below)) ||
        (isThinStroke(above, center, below, hairlineWidth) && !isEdge(left, right)) ||
        (center > HALF_COVERAGE - TIE_MARGIN && resolveTie(left, right, above, below));
      if (isBlack) output.data[y * rowLength + (x >> 3)] |= 0x80 >> (x & 7);
    }
    [aboveRow, row] = [row, belowRow];
  }
  return output;
}
