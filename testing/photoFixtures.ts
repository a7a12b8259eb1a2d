import type { Size } from '@/domain/geometry';
import { drawBitmap } from './drawBitmap';

/** Smooth colours with grain. Each `seed` gives another picture. */
export function drawPhoto(size: Size, { channelCount = 3, seed = 1, grain = 12 } = {}) {
  let state = seed;
  return drawBitmap(size, (x, y) => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    const noise = (grain * state) / 2 ** 31;
    const getValue = (channel: number) =>
      128 + 55 * Math.sin(x / (23 + 7 * channel) + seed) + 45 * Math.cos(y / (31 - 5 * channel) + channel) + noise;
    return [0, 1, 2, 3].slice(0, channelCount).map(getValue);
  });
}
