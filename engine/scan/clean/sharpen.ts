import type { Bitmap } from '@/engine/codecs/bitmap';
import { getClampedRow, getRow } from '@/engine/scan/rows';

/** Four times a pixel's difference from its neighbours; anything smaller is noise. */
const MIN_DETAIL = 24;

/** `row` and `output` start at the same pixel; `above` and `below` are the rows `radius` away. */
interface SharpenedRow {
  above: Uint8Array;
  row: Uint8Array;
  below: Uint8Array;
  output: Uint8ClampedArray;
}

function sharpenRow(rows: SharpenedRow, channelCount: number, radius: number, amount: number): void {
  const { above, row, below, output } = rows;
  const right = (radius * channelCount) | 0;
  const green = channelCount >> 1;
  for (let center = right + green, end = row.length - right; center < end; center += channelCount) {
    const detail = 4 * row[center] - row[center - right] - row[center + right] - above[center] - below[center];
    if (detail < MIN_DETAIL && detail > -MIN_DETAIL) continue;
    const change = (((detail - Math.sign(detail) * MIN_DETAIL) * amount) / 4) | 0;
    for (let offset = center - green; offset <= center + green; offset++) output[offset] = row[offset] + change;
  }
}

/** Unsharp mask, in place, against the softness of the lens and of resampling. Every channel gets the same change. */
export function sharpenPage(page: Bitmap, radius: number, amount: number): void {
  const { width, height, channelCount } = page;
  // A ring buffer of the rows that are still needed as they were before sharpening.
  const originalRows = Array.from({ length: radius + 1 }, () => new Uint8Array(width * channelCount));
  for (let y = 0; y < height - radius; y++) {
    const row = originalRows[y % originalRows.length];
    row.set(getRow(page, y));
    if (y < radius) continue;
    const above = originalRows[(y - radius) % originalRows.length];
    const output = getClampedRow(page, y);
    sharpenRow({ above, row, below: getRow(page, y + radius), output }, channelCount, radius, amount);
  }
}
