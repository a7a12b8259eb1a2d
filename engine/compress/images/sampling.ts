// Size estimates encode evenly spaced parts of an image instead of all of it.
import type { Rect, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import { BLOCK_SIZE, MARKERS } from '@/engine/codecs/jpeg/frame';
import { readSegments } from '@/engine/codecs/jpeg/segments';
import { listIndexes, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { getSamplePosition } from '@/engine/codecs/samplePosition';
import { getEncodedLength, type EncodedImage } from '@/engine/images/encodedImage';
import { concatBytes } from '@/engine/runtime/bytes';

/** A sample has about `fraction` of the pixels, in at least `minCount` parts that are each `height` rows high. */
export interface SampleShape {
  fraction: number;
  minCount: number;
  height: number;
}

/** Reading `image` at `size` gives tiles of the sampled image, one below the other. */
interface TileSample {
  image: PlanarImage;
  size: Size;
  fraction: number;
}

/** Whole rows of JPEG blocks, so that no block spans two parts. */
const STRIPS: SampleShape = { fraction: 1 / 22, minCount: 5, height: 16 };
const TILES: SampleShape = { fraction: 1 / 24, minCount: 28, height: BLOCK_SIZE };
/** In multiples of the height of a tile. */
const TILE_WIDTH_RANGE = { min: 4, max: 32 };
/** Tiles that cover more of an image take as long as all of it. */
const MAX_TILE_FRACTION = 0.3;
/** A sample is too small to gain from being divided into many scans. */
const JPEG_SAMPLE_CORRECTION = 0.98;
/** Flate finds fewer matches in a sample than in the whole image, and a sample is not refined. */
const FLATE_SAMPLE_CORRECTION = 0.85;

/** Returns the first row of each of `count` parts. */
function selectRows(height: number, count: number, partHeight: number): number[] {
  const slotCount = Math.floor(height / partHeight);
  return listIndexes(count).map((index) => partHeight * Math.floor(getSamplePosition(index, count) * slotCount));
}

/** Multiples of an irrational number spread the tiles evenly across the width. */
function selectColumn(width: number, index: number, tileWidth: number): number {
  const slotCount = Math.round(width / tileWidth);
  const slotStart = tileWidth * Math.floor(((index * Math.SQRT2) % 1) * slotCount);
  return BLOCK_SIZE * Math.floor(Math.min(slotStart, width - tileWidth) / BLOCK_SIZE);
}

/** Returns strips of `data`, which has `height` rows of equal length. */
export function sampleRows(data: Uint8Array, height: number, shape = STRIPS): { data: Uint8Array; height: number } {
  const rowLength = data.length / height;
  const stripCount = Math.max(shape.minCount, Math.round((height * shape.fraction) / shape.height));
  if ((stripCount + 1) * shape.height > height) return { data, height };
  const rows = selectRows(height, stripCount, shape.height);
  const strips = rows.map((row) => data.subarray(row * rowLength, (row + shape.height) * rowLength));
  return { data: concatBytes(strips), height: stripCount * shape.height };
}

/** Samples `image` as it is read at `size`. Tiles reach more places than strips of the same area. */
export function sampleTiles(image: PlanarImage, size: Size, shape = TILES): TileSample {
  const rows = selectRows(size.height, shape.minCount, shape.height);
  const aspectRatio = (shape.fraction * size.width * size.height) / shape.minCount / shape.height ** 2;
  const tileWidth = shape.height * clampNumber(Math.round(aspectRatio), TILE_WIDTH_RANGE.min, TILE_WIDTH_RANGE.max);
  const sampleSize = { width: tileWidth, height: rows.length * shape.height };
  const fraction = (sampleSize.width * sampleSize.height) / (size.width * size.height);
  if (fraction > MAX_TILE_FRACTION || tileWidth > size.width || shape.height > size.height)
    return { image, size, fraction: 1 };
  const getTileRegion = (region: Rect, index: number): Rect => {
    const [scaleX, scaleY] = [region.width / size.width, region.height / size.height];
    const [width, height] = [tileWidth * scaleX, shape.height * scaleY];
    return {
      x: region.x + selectColumn(size.width, index, tileWidth) * scaleX,
      y: region.y + rows[index] * scaleY,
      width,
      height,
    };
  };
  const readPlanes = (planeIndexes: number[], { width, height }: Size, region: Rect): Plane[] => {
    const tileSize = { width, height: height / rows.length };
    const tiles = rows.map((_, index) => image.readPlanes(planeIndexes, tileSize, getTileRegion(region, index)));
    return planeIndexes.map((_, index) => {
      return { width, height, channelCount: 1, data: concatBytes(tiles.map((planes) => planes[index].data)) };
    });
  };
  return { image: { ...image, readPlanes }, size: sampleSize, fraction };
}

/** Leaves out the headers and tables, which do not grow with the image. */
function countScanBytes(jpeg: Uint8Array): number {
  let byteCount = 0;
  for (const { marker, getScanData } of readSegments(jpeg)) {
    if (marker === MARKERS.startOfScan) byteCount += getScanData().length;
  }
  return byteCount;
}

/** Returns the bytes of the whole image, of which `sample` encodes `fraction`. */
export function extrapolateSampleBytes(sample: EncodedImage, fraction: number): number {
  const { filter, data } = sample;
  const variableBytes =
    filter === 'DCTDecode' ? countScanBytes(data) * JPEG_SAMPLE_CORRECTION : data.length * FLATE_SAMPLE_CORRECTION;
  return getEncodedLength(sample) + variableBytes * (1 / fraction - 1);
}
