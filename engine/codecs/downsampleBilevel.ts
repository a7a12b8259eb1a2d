import type { Size } from '@/domain/geometry';
import { createBilevelBitmap, findRunEdges, getBilevelRowLength, isDithered } from './bilevel';
import type { BilevelBitmap } from './bitmap';

const HALF_COVERAGE = 0.5;
/** Coverage this close to one half is a tie, which every other edge is when the resolution is halved. */
const TIE_MARGIN = 0.01;
const MIN_HAIRLINE_SOURCE_PIXELS = 0.75;
const MIN_SOLID_SIDE_COVERAGE = 2.5;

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

/** True beside a solid stroke, where a peak in coverage is only a rough edge. `x` is the left of three columns. */
function isBesideStroke(aboveRow: Float32Array, row: Float32Array, belowRow: Float32Array, x: number): boolean {
  const maxSideCoverage = Math.max(
    aboveRow[x] + aboveRow[x + 1] + aboveRow[x + 2],
    belowRow[x] + belowRow[x + 1] + belowRow[x + 2],
    aboveRow[x] + row[x] + belowRow[x],
    aboveRow[x + 2] + row[x + 2] + belowRow[x + 2],
  );
  return maxSideCoverage > MIN_SOLID_SIDE_COVERAGE;
}

function resolveTie(left: number, right: number, above: number, below: number): boolean {
  const isGap = Math.max(Math.min(left, right), Math.min(above, below)) > HALF_COVERAGE + TIE_MARGIN;
  // Of a stroke's two tied edges, only the first becomes black, so the stroke keeps its weight.
  return !isGap && right + below >= left + above;
}

function isPixelBlack(
  aboveRow: Float32Array,
  row: Float32Array,
  belowRow: Float32Array,
  x: number,
  hairlineWidth: number,
): boolean {
  const center = row[x + 1];
  if (center > HALF_COVERAGE + TIE_MARGIN) return true;
  const left = row[x];
  const right = row[x + 2];
  const above = aboveRow[x + 1];
  const below = belowRow[x + 1];
  const isVerticalStroke = isThinStroke(left, center, right, hairlineWidth);
  const isHorizontalStroke = isThinStroke(above, center, below, hairlineWidth);
  if (isVerticalStroke || isHorizontalStroke) {
    const isContinued = (isVerticalStroke && above * below > 0) || (isHorizontalStroke && left * right > 0);
    if (isContinued || !isBesideStroke(aboveRow, row, belowRow, x)) return true;
  }
  return center > HALF_COVERAGE - TIE_MARGIN && resolveTie(left, right, above, below);
}

/**
 * Reduces `bitmap` to `size` by area coverage. Hairlines and dots stay, one pixel wide.
 * A dithered picture would lose its tones, so it is returned at its own size.
 */
export function downsampleBilevel(bitmap: BilevelBitmap, size: Size): BilevelBitmap {
  const edges = new Int32Array(bitmap.width + 1);
  if ((size.width === bitmap.width && size.height === bitmap.height) || isDithered(bitmap)) return bitmap;
  const output = createBilevelBitmap(size);
  const rowLength = getBilevelRowLength(size.width);
  const hairlineWidth = Math.min(size.width / bitmap.width, size.height / bitmap.height) * MIN_HAIRLINE_SOURCE_PIXELS;
  let aboveRow: Float32Array = new Float32Array(size.width + 2);
  let row = measureRowCoverage(bitmap, size, 0, edges);
  for (let y = 0; y < size.height; y++) {
    const belowRow = measureRowCoverage(bitmap, size, y + 1, edges);
    for (let x = 0; x < size.width; x++) {
      if (row[x + 1] === 0 || !isPixelBlack(aboveRow, row, belowRow, x, hairlineWidth)) continue;
      output.data[y * rowLength + (x >> 3)] |= 0x80 >> (x & 7);
    }
    [aboveRow, row] = [row, belowRow];
  }
  return output;
}
