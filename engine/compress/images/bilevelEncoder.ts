import type { Size } from '@/domain/geometry';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { downsampleBilevel } from '@/engine/codecs/downsampleBilevel';
import { mapSamples } from '@/engine/codecs/planes';
import { encodeBilevelImage } from '@/engine/images/bilevelImage';
import { getDeviceColorSpace } from '@/engine/images/encodedImage';
import type { ImageSource } from '@/engine/images/pdf/imageSource';
import type { ImageGeometry } from './imageSettings';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { sampleRows, type SampleShape } from './sampling';
import { getEncodingBytes, type StreamEncoder } from './streamEncoder';

const POLARITY_SAMPLE_PERIOD = 31;
/** The coder mispredicts the first rows of each strip, so the strips are high. */
const STRIPS: SampleShape = { fraction: 1 / 14, minCount: 10, height: 32 };
/** It also has less data to adapt to. */
const SAMPLE_CORRECTION = 0.82;

function isMostlySet({ data }: BilevelBitmap): boolean {
  let balance = 0;
  for (let offset = 0; offset < data.length; offset += POLARITY_SAMPLE_PERIOD) balance += data[offset] & 0x80 ? 1 : -1;
  return balance > 0;
}

/** Encodes as JBIG2, which loses nothing if `size` is the bitmap's own. */
function encodeBilevel(bitmap: BilevelBitmap, source: ImageSource, size: Size): Encoding {
  // Downsampling protects thin strokes only of set bits.
  const isInverted = size.width * size.height < bitmap.width * bitmap.height && isMostlySet(bitmap);
  const strokes = isInverted ? { ...bitmap, data: mapSamples(bitmap.data, (byte) => ~byte) } : bitmap;
  const decodeRanges = isInverted ? [...(source.decodeRanges ?? [0, 1])].reverse() : source.decodeRanges;
  const layer = {
    ...encodeBilevelImage(downsampleBilevel(strokes, size)),
    colorSpace: source.isStencil ? null : getDeviceColorSpace(source.colorSpace.componentCount),
    palette: source.colorSpace.palette ?? undefined,
    decodeRanges,
  };
  return { layers: [layer], keepsColorSpace: true };
}

export function createBilevelEncoder(bitmap: BilevelBitmap, input: StreamInput): StreamEncoder {
  const { source } = input;
  const isResampled = ({ size }: ImageGeometry): boolean => size.width < bitmap.width || size.height < bitmap.height;
  const estimateBytes = ({ width, height }: Size): number => {
    const sample = { width: bitmap.width, ...sampleRows(bitmap.data, bitmap.height, STRIPS) };
    const fraction = sample.height / bitmap.height;
    const size = { width, height: Math.max(1, Math.round(height * fraction)) };
    return getEncodingBytes(encodeBilevel(sample, source, size)) * (1 + SAMPLE_CORRECTION * (1 / fraction - 1));
  };
  return {
    input,
    kind: 'bilevel',
    encodeLosslessly: () => (input.constraint === 'samples' ? null : encodeBilevel(bitmap, source, bitmap)),
    estimateLosslessBytes: () => estimateBytes(bitmap),
    encodeLossily: async (geometry) => (isResampled(geometry) ? encodeBilevel(bitmap, source, geometry.size) : null),
    estimateLossyBytes: async (geometry) => (isResampled(geometry) ? estimateBytes(geometry.size) : Infinity),
  };
}
