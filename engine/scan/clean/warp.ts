import type { Size } from '@/domain/geometry';
import { scaleQuad, type Quad } from '@/domain/scan/quad';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { createHomography, type Homography } from '@/engine/scan/homography';

const FRACTION_BITS = 8;
const FRACTION_ONE = 1 << FRACTION_BITS;
const ROUNDING = 1 << (2 * FRACTION_BITS - 1);

function warpRow(source: Bitmap, { a, b, c, d, e, f, g, h }: Homography, output: Bitmap, y: number): void {
  const { width, height, channelCount, data } = source;
  const outputData = output.data;
  // `| 0` keeps the offsets in integer arithmetic, although a size may be stored as a double.
  const right = width > 1 ? channelCount : 0;
  const below = height > 1 ? (width * channelCount) | 0 : 0;
  const maxX = Math.max(0, (width - 1) * FRACTION_ONE - 1) | 0;
  const maxY = Math.max(0, (height - 1) * FRACTION_ONE - 1) | 0;
  const v = (y + 0.5) / output.height;
  const uStep = 1 / output.width;
  let outputOffset = (y * output.width * channelCount) | 0;
  for (let u = uStep / 2; u < 1; u += uStep) {
    const scale = FRACTION_ONE / (g * u + h * v + 1);
    const fixedX = Math.min(maxX, Math.max(0, ((a * u + b * v + c) * scale - FRACTION_ONE / 2) | 0));
    const fixedY = Math.min(maxY, Math.max(0, ((d * u + e * v + f) * scale - FRACTION_ONE / 2) | 0));
    const fractionX = fixedX & (FRACTION_ONE - 1);
    const fractionY = fixedY & (FRACTION_ONE - 1);
    const start = (fixedY >> FRACTION_BITS) * below + (fixedX >> FRACTION_BITS) * right;
    for (let offset = start; offset < start + channelCount; offset++) {
      const topLeft = data[offset];
      const bottomLeft = data[offset + below];
      const top = (topLeft << FRACTION_BITS) + Math.imul(data[offset + right] - topLeft, fractionX);
      const bottom = (bottomLeft << FRACTION_BITS) + Math.imul(data[offset + below + right] - bottomLeft, fractionX);
      const value = (top << FRACTION_BITS) + Math.imul(bottom - top, fractionY);
      outputData[outputOffset++] = (value + ROUNDING) >> (2 * FRACTION_BITS);
    }
  }
}

/** Corrects perspective with bilinear sampling. `corners` are in fractions of the size of `source`. */
export function warpPage<Source extends Bitmap>(source: Source, corners: Quad, size: Size): Source {
  const homography = createHomography(scaleQuad(corners, source));
  const output = createBitmap(size, source.channelCount);
  for (let y = 0; y < size.height; y++) warpRow(source, homography, output, y);
  return { ...source, ...output };
}
