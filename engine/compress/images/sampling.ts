// Size estimates encode evenly spaced strips of an image instead of all of it.
import type { Rect, Size } from '@/domain/geometry';
import type { PlanarImage, Plane } from '@/engine/codecs/planes';
import { getSamplePosition } from '@/engine/codecs/samplePosition';
import { getEncodedLength, type EncodedImage } from '@/engine/images/encodedImage';
import { concatBytes } from '@/engine/runtime/bytes';
import type { Encoding } from './imageTaskTypes';

/** Roughly the headers and tables of a JPEG, which do not grow with the image. */
const JPEG_OVERHEAD_BYTES = 400;
/** Whole rows of JPEG blocks, so that no block spans two strips. */
const STRIP_HEIGHT = 16;
const SAMPLED_FRACTION = 1 / 22;
const MIN_STRIP_COUNT = 5;
/** Flate finds fewer matches in strips than in the whole image, and a sample is not refined. */
export const FLATE_SAMPLE_CORRECTION = 0.9;

/** Returns the first row of each strip, or null if the image is too small to sample. */
function getStripRows(height: number): number[] | null {
  const rowCount = Math.floor(height / STRIP_HEIGHT);
  const stripCount = Math.max(MIN_STRIP_COUNT, Math.round(rowCount * SAMPLED_FRACTION));
  if (stripCount >= rowCount) return null;
  return Array.from(
    { length: stripCount },
    (_, index) => STRIP_HEIGHT * Math.floor(getSamplePosition(index, stripCount) * rowCount),
  );
}

export function getSampledHeight(height: number): number {
  return STRIP_HEIGHT * (getStripRows(height)?.length ?? height / STRIP_HEIGHT);
}

/** `data` has `height` rows of equal length. */
export function sampleRows(data: Uint8Array, height: number): { data: Uint8Array; height: number } {
  const rowLength = data.length / height;
  const strips = getStripRows(height)?.map((row) => data.subarray(row * rowLength, (row + STRIP_HEIGHT) * rowLength));
  return { data: strips ? concatBytes(strips) : data, height: getSampledHeight(height) };
}

/** Reading the result at `getSampledHeight(height)` gives strips of what reading `image` at `height` would give. */
export function sampleStrips(image: PlanarImage, height: number): PlanarImage {
  const rows = getStripRows(height);
  if (!rows) return image;
  const readPlanes = (planeIndexes: number[], size: Size, region: Rect): Plane[] => {
    const stripSize = { width: size.width, height: size.height / rows.length };
    const scale = region.height / height;
    const strips = rows.map((row) =>
      image.readPlanes(planeIndexes, stripSize, { ...region, y: region.y + row * scale, height: STRIP_HEIGHT * scale }),
    );
    return planeIndexes.map((_, index) => ({
      width: size.width,
      height: size.height,
      channelCount: 1,
      data: concatBytes(strips.map((planes) => planes[index].data)),
    }));
  };
  return { ...image, readPlanes };
}

/** Returns the bytes of the whole image, of which `sample` encodes `fraction` of the rows. */
export function extrapolateSampleBytes(sample: EncodedImage, fraction: number): number {
  const { filter, data } = sample;
  const variableBytes =
    filter === 'DCTDecode' ? Math.max(0, data.length - JPEG_OVERHEAD_BYTES) : data.length * FLATE_SAMPLE_CORRECTION;
  return getEncodedLength(sample) + variableBytes * (1 / fraction - 1);
}

/** Estimates the bytes of `encodeImage(image, size)`. */
export async function estimateFromStrips(
  image: PlanarImage,
  size: Size,
  encodeImage: (image: PlanarImage, size: Size) => Promise<Encoding | null>,
): Promise<number> {
  const height = getSampledHeight(size.height);
  const encoding = await encodeImage(sampleStrips(image, size.height), { width: size.width, height });
  return encoding ? extrapolateSampleBytes(encoding.layers[0], height / size.height) : Infinity;
}
