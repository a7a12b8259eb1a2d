import type { Bitmap } from '@/engine/codecs/bitmap';

/** Four times a pixel's difference from its neighbours; anything smaller is noise. */
const MIN_DETAIL = 24;

/** Unsharp mask against the softness of the lens and of resampling. Every channel gets the same change. */
export function sharpenPage(page: Bitmap, radius: number, amount: number): Bitmap {
  const { width, height, channelCount, data } = page;
  const output = new Uint8ClampedArray(data);
  const right = radius * channelCount;
  const below = width * right;
  const green = channelCount >> 1;
  for (let y = radius; y < height - radius; y++) {
    const end = (y + 1) * width * channelCount - right;
    for (let start = y * width * channelCount + right; start < end; start += channelCount) {
      const center = start + green;
      const neighbourSum = data[center - right] + data[center + right] + data[center - below] + data[center + below];
      const detail = 4 * data[center] - neighbourSum;
      if (detail < MIN_DETAIL && detail > -MIN_DETAIL) continue;
      const change = (((detail - Math.sign(detail) * MIN_DETAIL) * amount) / 4) | 0;
      for (let offset = start; offset < start + channelCount; offset++) output[offset] = data[offset] + change;
    }
  }
  return { ...page, data: new Uint8Array(output.buffer) };
}
