import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { interleavePlanes, readComponents, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { resamplePlane } from '@/engine/codecs/resample';
import { BLOCK_SIZE, getComponentScale, hasYccTransform, type JpegFrame } from './frame';
import { OUTPUT_BLOCK_SIZES, decodeBlocks } from './inverseDct';
import { readJpeg } from './readJpeg';

/**
 * Resampling by a ratio near 1 blurs unevenly, so the scaled transform leaves the filter something to reduce. That
 * blur does not show in chroma, whose value only allows for rounded sizes.
 */
const MIN_OVERSAMPLING = { chroma: 0.98, other: 1.15 };

/** An encoder may pad the last blocks with anything, which must not reach the resampling filter. */
function repeatEdges({ width, height, data }: Plane, unpaddedWidth: number, unpaddedHeight: number): void {
  for (let offset = 0; offset < data.length && unpaddedWidth < width; offset += width) {
    data.fill(data[offset + unpaddedWidth - 1], offset + unpaddedWidth, offset + width);
  }
  for (let y = unpaddedHeight; y < height; y++) data.copyWithin(y * width, (y - 1) * width, y * width);
}

/** `sampleCounts` is the output's samples per block along each axis. An exact match needs no resampling. */
function selectBlockSize(sampleCounts: number[], isChroma: boolean): number {
  const oversampling = MIN_OVERSAMPLING[isChroma ? 'chroma' : 'other'];
  const isSufficient = (size: number): boolean =>
    sampleCounts.every((count) => size === count || size >= count * oversampling);
  return OUTPUT_BLOCK_SIZES.find(isSufficient) ?? BLOCK_SIZE;
}

function decodeComponent(frame: JpegFrame, index: number, size: Size, region: Rect): Plane {
  const component = frame.components[index];
  const isChroma = hasYccTransform(frame) && (index === 1 || index === 2);
  const scale = getComponentScale(frame, component);
  const [blocksPerColumn, blocksPerRow] = [scale.width / BLOCK_SIZE, scale.height / BLOCK_SIZE];
  const [left, top] = [region.x * blocksPerColumn, region.y * blocksPerRow];
  const [width, height] = [region.width * blocksPerColumn, region.height * blocksPerRow];
  const blockSize = selectBlockSize([size.width / width, size.height / height], isChroma);
  const [x, y] = [Math.floor(left), Math.floor(top)];
  const right = Math.min(Math.ceil(left + width), frame.width * blocksPerColumn);
  const bottom = Math.min(Math.ceil(top + height), frame.height * blocksPerRow);
  const plane = decodeBlocks(
    component,
    { x, y, width: Math.ceil(right - x), height: Math.ceil(bottom - y) },
    blockSize,
  );
  repeatEdges(plane, Math.ceil((right - x) * blockSize), Math.ceil((bottom - y) * blockSize));
  return resamplePlane(plane, size, {
    x: (left - x) * blockSize,
    y: (top - y) * blockSize,
    width: width * blockSize,
    height: height * blockSize,
  });
}

export function openJpegFrame(frame: JpegFrame): PlanarImage {
  return {
    width: frame.width,
    height: frame.height,
    planeCount: frame.components.length,
    isYcc: hasYccTransform(frame),
    readPlanes: (indexes, size, region) => indexes.map((index) => decodeComponent(frame, index, size, region)),
  };
}

/** A JPEG file stores CMYK inverted, so a product approximates RGB without a colour profile. */
function convertInvertedCmyk(planes: Plane[]): Plane[] {
  const black = planes[3].data;
  return planes
    .slice(0, 3)
    .map((plane) => ({ ...plane, data: plane.data.map((value, index) => (value * black[index]) / 255) }));
}

/**
 * Returns grey or RGB pixels, and ignores the EXIF orientation. Throws on invalid data.
 * A `size` smaller than the image's own is faster to decode.
 */
export function decodeJpeg(bytes: Uint8Array, size?: Size): Bitmap {
  const planes = readComponents(openJpegFrame(readJpeg(bytes)), size);
  if (planes.length === 2) throw new Error('a JPEG of 2 components has no defined colours');
  return interleavePlanes(planes.length === 4 ? convertInvertedCmyk(planes) : planes);
}
