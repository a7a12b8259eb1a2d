// The canvas operations that PDF lacks. Shadows, glows, soft edges and reflections are built from them.
import type { Bitmap } from '@/engine/codecs/bitmap';
import { resampleBitmap } from '@/engine/codecs/resample';
import { blurPlane } from '@/engine/scan/filters';

const MASK_OPERATIONS = ['source-in', 'destination-in', 'destination-out'];
/** A wider blur is computed on fewer pixels, since its result has no finer detail. */
const MAX_BLUR_RADIUS = 2;
/** Three box blurs approximate a Gaussian whose standard deviation is about their radius. */
const BOX_BLUR_COUNT = 3;

export function isMaskOperation(operation: GlobalCompositeOperation): boolean {
  return MASK_OPERATIONS.includes(operation);
}

/** Applies a Porter-Duff operator that keeps the colours of one RGBA bitmap, masked by the alpha of the other. */
export function applyMaskOperation(destination: Bitmap, source: Bitmap, operation: GlobalCompositeOperation): Bitmap {
  const [colors, mask] = operation === 'source-in' ? [source, destination] : [destination, source];
  const inversion = operation === 'destination-out' ? 0xff : 0;
  const data = colors.data.slice();
  for (let offset = 3; offset < data.length; offset += 4) {
    data[offset] = (data[offset] * (mask.data[offset] ^ inversion) + 127) / 255;
  }
  return { ...colors, data };
}

/** Blurs only the outline of an RGBA bitmap. The result may have fewer pixels. */
export function blurAlpha(bitmap: Bitmap, standardDeviation: number): Bitmap {
  const scale = Math.min(1, MAX_BLUR_RADIUS / standardDeviation);
  const size = { width: Math.ceil(bitmap.width * scale), height: Math.ceil(bitmap.height * scale) };
  const data = resampleBitmap(bitmap, size).data.slice();
  let alphas: Float32Array = new Float32Array(size.width * size.height).map((_, index) => data[index * 4 + 3]);
  for (let pass = 0; pass < BOX_BLUR_COUNT; pass++) {
    alphas = blurPlane(alphas, size, Math.round(standardDeviation * scale));
  }
  alphas.forEach((alpha, index) => (data[index * 4 + 3] = Math.round(alpha)));
  return { ...size, channelCount: 4, data };
}
