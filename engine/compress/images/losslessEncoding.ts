import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeFlate } from '@/engine/codecs/flate';
import { estimateJpegLength, writeJpeg } from '@/engine/codecs/jpeg/writeJpeg';
import { MAX_PALETTE_COLOR_COUNT, indexColors } from '@/engine/codecs/png/palette';
import { createJpegImage, getDeviceColorSpace, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeDirectImage, encodeFlateImage, encodeIndexedImage } from '@/engine/images/flateImage';
import { unpackSamples, type ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { extrapolateSampleBytes, sampleRows } from './sampling';

function findMaxValue(values: Uint8Array): number {
  let max = 0;
  for (let index = 0; index < values.length; index++) max = Math.max(max, values[index]);
  return max;
}

function encodeSamples(samples: Uint8Array, { source, constraint }: StreamInput): EncodedImage {
  const { width, height, bitsPerComponent, decodeRanges } = source;
  const { componentCount, palette, isDevice } = source.colorSpace;
  const channelCount = componentCount as Bitmap['channelCount'];
  const canRemap = !decodeRanges && (constraint === 'none' || constraint === 'colorSpace');
  if (palette && canRemap) {
    const indices = unpackSamples(samples, source);
    const colorCount = palette.length / componentCount;
    if (findMaxValue(indices) < colorCount)
      return encodeIndexedImage({ width, height, channelCount, palette, indices });
  }
  if (palette || bitsPerComponent !== 8) {
    const colorSpace = getDeviceColorSpace(componentCount);
    const data = encodeFlate(samples);
    return { width, height, colorSpace, palette: palette ?? undefined, bitsPerComponent, filter: 'FlateDecode', data };
  }
  const bitmap = { width, height, channelCount, data: samples };
  if (!canRemap || !['grey', 'rgb'].includes(source.colorSpace.model)) return encodeDirectImage(bitmap);
  if (componentCount === 1 || (isDevice && constraint === 'none')) return encodeFlateImage(bitmap);
  const indexed = indexColors(bitmap, MAX_PALETTE_COLOR_COUNT);
  return indexed ? encodeIndexedImage(indexed) : encodeDirectImage(bitmap);
}

/** Returns null if the original stream is the only lossless form. */
export function encodeLosslessly(image: ContinuousImage, input: StreamInput): Encoding | null {
  const { source } = input;
  const { componentCount } = source.colorSpace;
  if (image.kind === 'pixels') return null;
  const encoded =
    image.kind === 'jpeg'
      ? createJpegImage(writeJpeg(image.frame), source, componentCount)
      : encodeSamples(image.samples, input);
  const keepsColorSpace = encoded.colorSpace === getDeviceColorSpace(componentCount);
  return { layers: [{ ...encoded, decodeRanges: source.decodeRanges }], keepsColorSpace };
}

export function estimateLosslessBytes(image: ContinuousImage, input: StreamInput): number {
  if (image.kind === 'pixels') return input.sourceBytes;
  if (image.kind === 'jpeg') return estimateJpegLength(image.frame);
  const { data, height } = sampleRows(image.samples, input.source.height);
  const encoded = encodeSamples(data, { ...input, source: { ...input.source, height } });
  return extrapolateSampleBytes(encoded, height / input.source.height);
}
