import type { Bitmap } from '@/engine/codecs/bitmap';
import { computeLuma } from '@/engine/codecs/channels';

const MAX_SAMPLE_COUNT = 200_000;
const PEAK_QUANTILE = 0.995;

/** Counts evenly spaced pixels of a grey or RGB bitmap by their luma. */
export function computeLumaHistogram({ width, height, channelCount, data }: Bitmap): Uint32Array {
  const histogram = new Uint32Array(256);
  const stride = Math.ceil((width * height) / MAX_SAMPLE_COUNT) * channelCount;
  for (let offset = 0; offset < data.length; offset += stride) {
    histogram[channelCount === 1 ? data[offset] : computeLuma(data[offset], data[offset + 1], data[offset + 2])]++;
  }
  return histogram;
}

/** Returns the first index at which the running count reaches `fraction` of the total. */
export function getHistogramQuantile(histogram: Uint32Array, fraction: number): number {
  let remainingCount = fraction * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

/** The lightest luma, ignoring specks of glare. */
export function getPeakLuma(bitmap: Bitmap): number {
  return getHistogramQuantile(computeLumaHistogram(bitmap), PEAK_QUANTILE);
}
