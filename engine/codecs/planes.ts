import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from './bitmap';
import { createBitmap } from './channels';
import { RANGE_LENGTH, processRanges } from './kernels';
import { convertFromYcc } from './ycc';

/** A bitmap of one channel. */
export type Plane = Bitmap;

/** An image whose planes are decoded on demand, so that only the region and resolution in use are paid for. */
export interface PlanarImage extends Size {
  planeCount: number;
  /** True if the first three planes hold the luma and chroma of the first three components, as JPEG defines them. */
  isYcc: boolean;
  /** Resamples `region`, in pixels of the image and possibly fractional, to `size`. The result may be shared. */
  readPlanes(planeIndexes: number[], size: Size, region: Rect): Plane[];
}

const MAX_PLANE_COUNT = 4;
/** One range of pixels, and a table to look its samples up in. */
const planeSamples = new Uint8Array(RANGE_LENGTH);
const interleavedSamples = new Uint8Array(MAX_PLANE_COUNT * RANGE_LENGTH);
const sampleTable = new Uint8Array(256);

export function getBounds({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function listIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function lookUpRange(start: number, end: number, samples: Uint8Array): void {
  planeSamples.set(samples.subarray(start, end));
  for (let index = 0; index < end - start; index++) planeSamples[index] = sampleTable[planeSamples[index]];
  samples.set(planeSamples.subarray(0, end - start), start);
}

function gatherRange(start: number, end: number, samples: Uint8Array, stride: number, output: Uint8Array): void {
  interleavedSamples.set(samples.subarray(start * stride, end * stride));
  for (let index = 0; index < end - start; index++) planeSamples[index] = interleavedSamples[Math.imul(index, stride)];
  output.set(planeSamples.subarray(0, end - start), start);
}

function interleaveRange(start: number, end: number, planes: Uint8Array[], output: Uint8Array): void {
  const stride = planes.length;
  for (let planeIndex = 0; planeIndex < stride; planeIndex++) {
    planeSamples.set(planes[planeIndex].subarray(start, end));
    for (let index = 0, offset = planeIndex; index < end - start; index++, offset += stride) {
      interleavedSamples[offset] = planeSamples[index];
    }
  }
  output.set(interleavedSamples.subarray(0, (end - start) * stride), start * stride);
}

/** Calls `mapValue` once for each of the 256 values, not for each sample. */
export function mapSamples(samples: Uint8Array, mapValue: (value: number) => number): Uint8Array {
  for (let value = 0; value < sampleTable.length; value++) sampleTable[value] = mapValue(value);
  const output = new Uint8Array(samples);
  processRanges(output.length, lookUpRange, output);
  return output;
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
  processRanges(plane.data.length, gatherRange, samples.subarray(planeIndex), planeCount, plane.data);
  return plane;
}

export function splitPlanes(samples: Uint8Array, size: Size, planeCount: number): Plane[] {
  return listIndexes(planeCount).map((planeIndex) => extractPlane(samples, size, planeCount, planeIndex));
}

export function interleavePlanes(planes: Plane[]): Bitmap {
  if (planes.length === 1) return planes[0];
  const bitmap = createBitmap(planes[0], planes.length as Bitmap['channelCount']);
  const planeData = planes.map(({ data }) => data);
  processRanges(bitmap.width * bitmap.height, interleaveRange, planeData, bitmap.data);
  return bitmap;
}

export function readAllPlanes(image: PlanarImage, size: Size, region: Rect): Plane[] {
  return image.readPlanes(listIndexes(image.planeCount), size, region);
}

/** Returns one plane for each colour component, never luma and chroma. */
export function readComponents(image: PlanarImage, size: Size = image, region = getBounds(image)): Plane[] {
  const planes = readAllPlanes(image, size, region);
  return image.isYcc ? convertFromYcc(planes) : planes;
}
