import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from './bitmap';
import { createBitmap } from './channels';

/** A bitmap of one channel. */
export type Plane = Bitmap;

/** An image whose planes are decoded on demand, so that only the region and resolution in use are paid for. */
export interface PlanarImage extends Size {
  planeCount: number;
  /** True if the first three planes hold the luma and chroma of the first three components, as JPEG defines them. */
  isYcc: boolean;
  /** Resamples `region`, in pixels of the image and possibly fractional, to `size`. The result may be shared. */
  readPlane(planeIndex: number, size: Size, region: Rect): Plane;
}

const FRACTION_BITS = 16;
const HALF = 1 << (FRACTION_BITS - 1);

export function getBounds({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function lookUpSamples(samples: Uint8Array | Uint16Array, table: Uint8Array, output: Uint8Array): Uint8Array {
  for (let index = 0; index < samples.length; index++) output[index] = table[samples[index]];
  return output;
}

function gatherSamples(samples: Uint8Array, start: number, stride: number, output: Uint8Array): void {
  for (let index = 0, offset = start; index < output.length; index++, offset += stride) output[index] = samples[offset];
}

function scatterSamples(samples: Uint8Array, start: number, stride: number, output: Uint8Array): void {
  for (let index = 0, offset = start; index < samples.length; index++, offset += stride)
    output[offset] = samples[index];
}

/** Calls `mapValue` once for each of the 256 values, not for each sample. */
export function mapSamples(samples: Uint8Array, mapValue: (value: number) => number): Uint8Array {
  const table = Uint8Array.from({ length: 256 }, (_, value) => mapValue(value));
  return lookUpSamples(samples, table, new Uint8Array(samples.length));
}

/** `samples` holds `planeCount` interleaved bytes for each pixel. */
export function extractPlane(
  samples: Uint8Array,
  { width, height }: Size,
  planeCount: number,
  planeIndex: number,
): Plane {
  if (planeCount === 1) return { width, height, channelCount: 1, data: samples };
  const plane = createBitmap({ width, height }, 1);
  gatherSamples(samples, planeIndex, planeCount, plane.data);
  return plane;
}

export function splitPlanes(samples: Uint8Array, size: Size, planeCount: number): Plane[] {
  return Array.from({ length: planeCount }, (_, planeIndex) => extractPlane(samples, size, planeCount, planeIndex));
}

export function interleavePlanes(planes: Plane[]): Bitmap {
  if (planes.length === 1) return planes[0];
  const bitmap = createBitmap(planes[0], planes.length as Bitmap['channelCount']);
  planes.forEach(({ data }, planeIndex) => scatterSamples(data, planeIndex, planes.length, bitmap.data));
  return bitmap;
}

function writeYcc(
  red: Uint8Array,
  green: Uint8Array,
  blue: Uint8Array,
  luma: Uint8ClampedArray,
  blueChroma: Uint8ClampedArray,
  redChroma: Uint8ClampedArray,
  inversion: number,
): void {
  for (let index = 0; index < luma.length; index++) {
    const r = red[index] ^ inversion;
    const g = green[index] ^ inversion;
    const b = blue[index] ^ inversion;
    luma[index] = (19595 * r + 38470 * g + 7471 * b + HALF) >> FRACTION_BITS;
    blueChroma[index] = 128 + ((32768 * b - 11059 * r - 21709 * g + HALF) >> FRACTION_BITS);
    redChroma[index] = 128 + ((32768 * r - 27439 * g - 5329 * b + HALF) >> FRACTION_BITS);
  }
}

function writeRgb(
  luma: Uint8Array,
  blueChroma: Uint8Array,
  redChroma: Uint8Array,
  red: Uint8ClampedArray,
  green: Uint8ClampedArray,
  blue: Uint8ClampedArray,
  inversion: number,
): void {
  const sign = inversion ? -1 : 1;
  for (let index = 0; index < luma.length; index++) {
    const y = ((luma[index] ^ inversion) << FRACTION_BITS) + HALF;
    const cb = Math.imul(blueChroma[index] - 128, sign);
    const cr = Math.imul(redChroma[index] - 128, sign);
    red[index] = (y + 91881 * cr) >> FRACTION_BITS;
    green[index] = (y - 22554 * cb - 46802 * cr) >> FRACTION_BITS;
    blue[index] = (y + 116130 * cb) >> FRACTION_BITS;
  }
}

/** With four planes, YCCK inverts the first three components and keeps the fourth. */
function convertPlanes(planes: Plane[], writeSamples: typeof writeYcc): Plane[] {
  const converted = planes.slice(0, 3).map((plane) => createBitmap(plane, 1));
  const [first, second, third] = converted.map(({ data }) => new Uint8ClampedArray(data.buffer));
  writeSamples(planes[0].data, planes[1].data, planes[2].data, first, second, third, planes.length === 4 ? 0xff : 0);
  return [...converted, ...planes.slice(3)];
}

/** Converts RGB to YCbCr, or CMYK to YCCK. */
export function convertToYcc(planes: Plane[]): Plane[] {
  return convertPlanes(planes, writeYcc);
}

function convertFromYcc(planes: Plane[]): Plane[] {
  return convertPlanes(planes, writeRgb);
}

export function readPlanes(image: PlanarImage, size: Size, region: Rect): Plane[] {
  return Array.from({ length: image.planeCount }, (_, index) => image.readPlane(index, size, region));
}

/** Returns one plane for each colour component, never luma and chroma. */
export function readComponents(image: PlanarImage, size: Size = image, region = getBounds(image)): Plane[] {
  const planes = readPlanes(image, size, region);
  return image.isYcc ? convertFromYcc(planes) : planes;
}
