import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeFlate } from '@/engine/codecs/flate';
import { estimateJpegLength, writeJpeg } from '@/engine/codecs/jpeg/writeJpeg';
import { MAX_PALETTE_COLOR_COUNT, indexColors } from '@/engine/codecs/png/palette';
import {
  createJpegImage,
  getDeviceColorSpace,
  getEncodedLength,
  type EncodedImage,
} from '@/engine/images/encodedImage';
import { encodeDirectImage, encodeFlateImage, encodeIndexedImage } from '@/engine/images/flateImage';
import { unpackSamples, type ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { sampleRows } from './sampling';

/** libdeflate's best level takes about five times as long as level 9, which a large image cannot afford. */
const FLATE_LEVELS = { best: 12, fast: 9, sample: 6 };
const MAX_BEST_LEVEL_BYTES = 1_000_000;

export function getFlateLevel(uncompressedBytes: number): number {
  return uncompressedBytes <= MAX_BEST_LEVEL_BYTES ? FLATE_LEVELS.best : FLATE_LEVELS.fast;
}

function encodeSamples(samples: Uint8Array, { source, constraint }: StreamInput, level: number): EncodedImage {
  const { width, height, bitsPerComponent, decodeRanges } = source;
  const { componentCount, palette, isDevice } = source.colorSpace;
  const channelCount = componentCount as Bitmap['channelCount'];
  const canRemap = !decodeRanges && (constraint === 'none' || constraint === 'colorSpace');
  if (palette && canRemap) {
    const indices = unpackSamples(samples, source);
    const colorCount = palette.length / componentCount;
    if (indices.every((index) => index < colorCount))
      return encodeIndexedImage({ width, height, channelCount, palette, indices }, level);
  }
  if (palette || bitsPerComponent !== 8) {
    const colorSpace = getDeviceColorSpace(componentCount);
    const data = encodeFlate(samples, level);
    return { width, height, colorSpace, palette: palette ?? undefined, bitsPerComponent, filter: 'FlateDecode', data };
  }
  const bitmap = { width, height, channelCount, data: samples };
  if (!canRemap || !['grey', 'rgb'].includes(source.colorSpace.model)) return encodeDirectImage(bitmap, level);
  if (componentCount === 1 || (isDevice && constraint === 'none')) return encodeFlateImage(bitmap, level);
  const indexed = indexColors(bitmap, MAX_PALETTE_COLOR_COUNT);
  return indexed ? encodeIndexedImage(indexed, level) : encodeDirectImage(bitmap, level);
}

/** An EncodedImage cannot describe a palette of two components. */
function isEncodable({ source }: StreamInput): boolean {
  return !(source.colorSpace.palette && source.colorSpace.componentCount === 2);
}

/** Returns null if the original stream is the only lossless form. */
export function encodeLosslessly(image: ContinuousImage, input: StreamInput, isThorough: boolean): Encoding | null {
  const { source } = input;
  const { componentCount } = source.colorSpace;
  if (image.kind === 'pixels' || !isEncodable(input)) return null;
  const encoded =
    image.kind === 'jpeg'
      ? createJpegImage(writeJpeg(image.frame), source, componentCount)
      : encodeSamples(image.samples, input, isThorough ? FLATE_LEVELS.best : getFlateLevel(image.samples.length));
  const keepsColorSpace = encoded.colorSpace === getDeviceColorSpace(componentCount);
  return { layers: [{ ...encoded, decodeRanges: source.decodeRanges }], keepsColorSpace };
}

export function estimateLosslessBytes(image: ContinuousImage, input: StreamInput): number {
  if (image.kind === 'pixels' || !isEncodable(input)) return input.sourceBytes;
  if (image.kind === 'jpeg') return estimateJpegLength(image.frame);
  const { data, height } = sampleRows(image.samples, input.source.height);
  const encoded = encodeSamples(data, { ...input, source: { ...input.source, height } }, FLATE_LEVELS.sample);
  return getEncodedLength(encoded) + encoded.data.length * (input.source.height / height - 1);
}
