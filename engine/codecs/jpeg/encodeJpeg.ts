import { clampNumber } from '@/domain/numbers';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { resampleBitmap } from '@/engine/codecs/resample';
import { COEFFICIENT_SCALE, transformPlane } from './forwardDct';
import { BLOCK_SIZE, ZIGZAG_POSITIONS, type JpegComponent } from './frame';
import { writeJpeg } from './writeJpeg';

export interface JpegOptions {
  /** From 1 to 100: at least the visual quality of libjpeg at the same value. */
  quality: number;
  /** Text gets finer high frequencies than a photo, which is the default. */
  content?: 'photo' | 'text';
}

const ROUNDING_OFFSET = 0.41;

function extractPlane(bitmap: Bitmap, red: number, green: number, blue: number, bias: number): Bitmap {
  const { width, height, channelCount, data: source } = bitmap;
  const data = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < data.length; index++, offset += channelCount) {
    data[index] =
      (red * source[offset] + green * source[offset + 1] + blue * source[offset + 2] + (bias << 16) + 32767) >> 16;
  }
  return { width, height, channelCount: 1, data };
}

function splitPlanes(bitmap: Bitmap): Bitmap[] {
  if (bitmap.channelCount === 1) return [bitmap];
  const chromaSize = { width: Math.ceil(bitmap.width / 2), height: Math.ceil(bitmap.height / 2) };
  return [
    extractPlane(bitmap, 19595, 38470, 7471, 0),
    resampleBitmap(extractPlane(bitmap, -11059, -21709, 32768, 128), chromaSize),
    resampleBitmap(extractPlane(bitmap, 32768, -27439, -5329, 128), chromaSize),
  ];
}

function createSteps({ quality, content }: JpegOptions): Uint16Array {
  const base = 16 * (quality < 50 ? 50 / quality : 2 - quality / 50);
  const slope = content === 'text' ? 1.5 : 2.5;
  return Uint16Array.from(ZIGZAG_POSITIONS, (position) => {
    const factor = position ? 1 + slope * (Math.hypot(position >> 3, position & 7) / 7) ** 1.2 : 0.75;
    return clampNumber(Math.round(base * factor), 1, 255);
  });
}

/** Alpha is ignored. */
export function encodeJpeg(bitmap: Bitmap, options: JpegOptions): Uint8Array {
  const quantizationSteps = createSteps(options);
  const components = splitPlanes(bitmap).map((plane, planeIndex): JpegComponent => {
    const coefficients = transformPlane(plane);
    for (let index = 0; index < coefficients.length; index++) {
      const value = coefficients[index] / (COEFFICIENT_SCALE * quantizationSteps[index & 63]);
      coefficients[index] = value + (value < 0 ? -ROUNDING_OFFSET : ROUNDING_OFFSET);
    }
    const sampling = planeIndex === 0 && bitmap.channelCount > 1 ? 2 : 1;
    return {
      horizontalSampling: sampling,
      verticalSampling: sampling,
      blockColumnCount: Math.ceil(plane.width / BLOCK_SIZE),
      blockRowCount: Math.ceil(plane.height / BLOCK_SIZE),
      quantizationSteps,
      coefficients,
    };
  });
  return writeJpeg({ width: bitmap.width, height: bitmap.height, components });
}
