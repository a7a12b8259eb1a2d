import type { Size } from '@/domain/geometry';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { downsampleBilevel } from '@/engine/codecs/downsampleBilevel';
import { mapSamples } from '@/engine/codecs/planes';
import { encodeBilevelImage } from '@/engine/images/bilevelImage';
import { getDeviceColorSpace } from '@/engine/images/encodedImage';
import type { ImageSource } from '@/engine/images/pdf/imageSource';
import type { Encoding } from './imageTaskTypes';

const POLARITY_SAMPLE_PERIOD = 31;

function isMostlySet({ data }: BilevelBitmap): boolean {
  let balance = 0;
  for (let offset = 0; offset < data.length; offset += POLARITY_SAMPLE_PERIOD) balance += data[offset] & 0x80 ? 1 : -1;
  return balance > 0;
}

/** Encodes as JBIG2, which loses nothing if `size` is the bitmap's own. */
export function encodeBilevel(bitmap: BilevelBitmap, source: ImageSource, size: Size): Encoding {
  // Downsampling protects thin strokes of set bits, and the encoder is fastest on clear ones.
  const isInverted = isMostlySet(bitmap);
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
