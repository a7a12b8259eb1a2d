// These functions take the planes of a Photo: luma, then blue and red chroma at the same size or at half of it.
import type { Plane } from '@/engine/codecs/planes';
import { createRgbBitmap, type ColorSampler, type RgbBitmap } from './rgbBitmap';
import { getClampedRow, getRow } from './rows';

const FRACTION_BITS = 16;
const ROUNDING = 1 << (FRACTION_BITS - 1);
const NEUTRAL_CHROMA = 128;

/** These three return the difference between a channel and luma, as JPEG defines it. */
function getRedOffset(redChroma: number): number {
  return (91881 * (redChroma - NEUTRAL_CHROMA) + ROUNDING) >> FRACTION_BITS;
}

function getGreenOffset(blueChroma: number, redChroma: number): number {
  return (ROUNDING - 22554 * (blueChroma - NEUTRAL_CHROMA) - 46802 * (redChroma - NEUTRAL_CHROMA)) >> FRACTION_BITS;
}

function getBlueOffset(blueChroma: number): number {
  return (116130 * (blueChroma - NEUTRAL_CHROMA) + ROUNDING) >> FRACTION_BITS;
}

function getChromaShift([luma, chroma]: Plane[]): number {
  return chroma.data.length < luma.data.length ? 1 : 0;
}

function mergeRow(planes: Plane[], y: number, chromaShift: number, output: Uint8ClampedArray): void {
  const luma = getRow(planes[0], y);
  const blueChroma = getRow(planes[1], y >> chromaShift);
  const redChroma = getRow(planes[2], y >> chromaShift);
  for (let x = 0, offset = 0, red = 0, green = 0, blue = 0; x < luma.length; x++, offset += 3) {
    if ((x & chromaShift) === 0) {
      red = getRedOffset(redChroma[x >> chromaShift]);
      green = getGreenOffset(blueChroma[x >> chromaShift], redChroma[x >> chromaShift]);
      blue = getBlueOffset(blueChroma[x >> chromaShift]);
    }
    const value = luma[x];
    output[offset] = value + red;
    output[offset + 1] = value + green;
    output[offset + 2] = value + blue;
  }
}

export function mergeYccPlanes(planes: Plane[]): RgbBitmap {
  const bitmap = createRgbBitmap(planes[0]);
  const chromaShift = getChromaShift(planes);
  for (let y = 0; y < bitmap.height; y++) mergeRow(planes, y, chromaShift, getClampedRow(bitmap, y));
  return bitmap;
}

export function createYccSampler(planes: Plane[]): ColorSampler {
  const [{ width, height, data }, blueChroma, redChroma] = planes;
  const chromaShift = getChromaShift(planes);
  const readSample = (pixelIndex: number, channel: number): number => {
    const index = ((pixelIndex / width) >> chromaShift) * blueChroma.width + ((pixelIndex % width) >> chromaShift);
    if (channel === 0) return data[pixelIndex] + getRedOffset(redChroma.data[index]);
    if (channel === 2) return data[pixelIndex] + getBlueOffset(blueChroma.data[index]);
    return data[pixelIndex] + getGreenOffset(blueChroma.data[index], redChroma.data[index]);
  };
  return { width, height, readSample };
}
