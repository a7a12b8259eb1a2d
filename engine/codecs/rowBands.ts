import { concatBytes } from '@/engine/runtime/bytes';

const MAX_SAMPLED_FRACTION = 1 / 8;
const MAX_BAND_COUNT = 8;

/** Returns evenly spaced bands of `bandHeight` rows, on which an encoder can compare its options cheaply. */
export function sampleRowBands<Rows extends { data: Uint8Array; height: number }>(
  rows: Rows,
  bandHeight: number,
): Rows {
  const { data, height } = rows;
  const rowLength = data.length / height;
  const bandCount = Math.min(MAX_BAND_COUNT, Math.ceil((height * MAX_SAMPLED_FRACTION) / bandHeight));
  const bands = Array.from({ length: bandCount }, (_, bandIndex) => {
    const y = Math.floor(((bandIndex + 0.5) * height) / bandCount);
    return data.subarray(y * rowLength, (y + bandHeight) * rowLength);
  });
  const sample = concatBytes(bands);
  return { ...rows, data: sample, height: sample.length / rowLength };
}
