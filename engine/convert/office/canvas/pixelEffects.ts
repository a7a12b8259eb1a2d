// The canvas operations that PDF lacks. Shadows, glows, soft edges and reflections are built from them.
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { blurPlane } from '@/engine/scan/filters';

const MASK_OPERATIONS = ['source-in', 'destination-in', 'destination-out'];
/** Three box blurs of radius 1 approximate a Gaussian. */
const BOX_BLUR_COUNT = 3;
const BOX_BLUR_STANDARD_DEVIATION = Math.SQRT2;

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

function subsampleBitmap(bitmap: Bitmap, step: number): Bitmap {
  const result = createBitmap({ width: Math.ceil(bitmap.width / step), height: Math.ceil(bitmap.height / step) }, 4);
  for (let y = 0, offset = 0; y < result.height; y++) {
    const rowStart = Math.floor(((y + 0.5) * bitmap.height) / result.height) * bitmap.width;
    for (let x = 0; x < result.width; x++) {
      const sourceOffset = (rowStart + Math.floor(((x + 0.5) * bitmap.width) / result.width)) * 4;
      for (let channel = 0; channel < 4; channel++) result.data[offset++] = bitmap.data[sourceOffset + channel];
    }
  }
  return result;
}

/** Blurs only the outline of an RGBA bitmap. A wider blur gives fewer pixels, since it leaves no finer detail. */
export function blurAlpha(bitmap: Bitmap, standardDeviation: number): Bitmap {
  const result = subsampleBitmap(bitmap, Math.max(1, standardDeviation / BOX_BLUR_STANDARD_DEVIATION));
  let alphas: Float32Array = new Float32Array(result.width * result.height);
  for (let index = 0; index < alphas.length; index++) alphas[index] = result.data[index * 4 + 3];
  for (let pass = 0; pass < BOX_BLUR_COUNT; pass++) alphas = blurPlane(alphas, result, 1);
  for (let index = 0; index < alphas.length; index++) result.data[index * 4 + 3] = Math.round(alphas[index]);
  return result;
}
