import type { Point, Size } from '@/domain/geometry';
import { scaleQuad, type Quad } from '@/domain/scan/quad';
import { createBitmap } from '@/engine/codecs/channels';
import type { Plane } from '@/engine/codecs/planes';
import { createHomography, projectPoint, type Homography } from '@/engine/scan/homography';
import { getRow } from '@/engine/scan/rows';

/** Positions are fixed-point numbers. This many bits leave room for the product of two fractions and a sample. */
const FRACTION_BITS = 11;
const FRACTION_ONE = 1 << FRACTION_BITS;
const ROUNDING = 1 << (2 * FRACTION_BITS - 1);
/** Over this many pixels, perspective is linear to within a small fraction of a pixel. */
const SPAN_LENGTH = 32;

/** Keeps the position short of the last pixel, so that the pixel after it exists. */
function toFixedPosition(position: number, pixelCount: number): number {
  return Math.max(0, Math.min((pixelCount - 1) * FRACTION_ONE - 1, (position - 0.5) * FRACTION_ONE)) | 0;
}

/** Fills `row` from `startX` up to `endX` with the samples along the straight line between their sources. */
function warpSpan(source: Plane, start: Point, end: Point, row: Uint8Array, startX: number, endX: number): void {
  const { width, height, data } = source;
  // `| 0` keeps the offsets in integer arithmetic, although a size may be stored as a double.
  const right = width > 1 ? 1 : 0;
  const below = height > 1 ? width | 0 : 0;
  let fixedX = toFixedPosition(start.x, width);
  let fixedY = toFixedPosition(start.y, height);
  const stepX = ((toFixedPosition(end.x, width) - fixedX) / (endX - startX)) | 0;
  const stepY = ((toFixedPosition(end.y, height) - fixedY) / (endX - startX)) | 0;
  for (let x = startX; x < endX; x++, fixedX = (fixedX + stepX) | 0, fixedY = (fixedY + stepY) | 0) {
    const fractionX = fixedX & (FRACTION_ONE - 1);
    const offset = (Math.imul(fixedY >> FRACTION_BITS, below) + (fixedX >> FRACTION_BITS)) | 0;
    const topLeft = data[offset];
    const bottomLeft = data[offset + below];
    const top = (topLeft << FRACTION_BITS) + Math.imul(data[offset + right] - topLeft, fractionX);
    const bottom = (bottomLeft << FRACTION_BITS) + Math.imul(data[offset + below + right] - bottomLeft, fractionX);
    const value = (top << FRACTION_BITS) + Math.imul(bottom - top, fixedY & (FRACTION_ONE - 1));
    row[x] = (value + ROUNDING) >> (2 * FRACTION_BITS);
  }
}

/** `v` is the row's position, as a fraction of the page's height. */
function warpRow(source: Plane, homography: Homography, v: number, row: Uint8Array): void {
  let start = projectPoint(homography, 0.5 / row.length, v);
  for (let startX = 0; startX < row.length; startX += SPAN_LENGTH) {
    const endX = Math.min(row.length, startX + SPAN_LENGTH);
    const end = projectPoint(homography, (endX + 0.5) / row.length, v);
    warpSpan(source, start, end, row, startX, endX);
    start = end;
  }
}

/** Corrects perspective with bilinear sampling. `corners` are in fractions of the size of `source`. */
export function warpPlane(source: Plane, corners: Quad, { width, height }: Size): Plane {
  const homography = createHomography(scaleQuad(corners, source));
  const output = createBitmap({ width, height }, 1);
  for (let y = 0; y < height; y++) {
    warpRow(source, homography, (y + 0.5) / height, getRow(output, y));
  }
  return output;
}
