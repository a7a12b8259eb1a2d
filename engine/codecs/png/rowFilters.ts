import { encodeFlate } from '@/engine/codecs/flate';
import { predictPaeth } from '@/engine/codecs/predictorDecoder';
import { sampleRowBands } from '@/engine/codecs/rowBands';

export const FILTER_TYPES = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

const SAMPLE_BAND_ROW_COUNT = 8;
const SAMPLE_FLATE_LEVEL = 2;

export interface Raster {
  data: Uint8Array;
  height: number;
  /** 1 if a pixel is smaller than a byte. */
  bytesPerPixel: number;
}

/** `row` and `above` start with `step` zeros, which stand for the pixel left of the first. */
type RowFilter = (row: Uint8Array, above: Uint8Array, step: number, output: Uint8Array) => void;

/** By filter type. */
const ROW_FILTERS: RowFilter[] = [
  (row, _above, step, output) => output.set(row.subarray(step)),
  (row, _above, step, output) => {
    for (let x = 0; x < output.length; x++) output[x] = row[x + step] - row[x];
  },
  (row, above, step, output) => {
    for (let x = 0; x < output.length; x++) output[x] = row[x + step] - above[x + step];
  },
  (row, above, step, output) => {
    for (let x = 0; x < output.length; x++) output[x] = row[x + step] - ((row[x] + above[x + step]) >> 1);
  },
  (row, above, step, output) => {
    for (let x = 0; x < output.length; x++) output[x] = row[x + step] - predictPaeth(row[x], above[x + step], above[x]);
  },
];

/** Returns the rows filtered, each after a byte that holds `filterType`. */
export function filterRows({ data, height, bytesPerPixel }: Raster, filterType: number): Uint8Array {
  const rowLength = data.length / height;
  const output = new Uint8Array(data.length + height);
  const paddedRows = [0, 1].map(() => new Uint8Array(bytesPerPixel + rowLength));
  for (let y = 0; y < height; y++) {
    const row = paddedRows[y % 2];
    row.set(data.subarray(y * rowLength, (y + 1) * rowLength), bytesPerPixel);
    const offset = y * (rowLength + 1);
    output[offset] = filterType;
    ROW_FILTERS[filterType](
      row,
      paddedRows[1 - (y % 2)],
      bytesPerPixel,
      output.subarray(offset + 1, offset + 1 + rowLength),
    );
  }
  return output;
}

/**
 * Compresses a sample of the rows with each filter. The usual heuristic, the least sum of residuals, never selects
 * "none", which is best for screenshots because it keeps repeated glyphs identical.
 */
export function selectFilterType(raster: Raster): number {
  const sample = sampleRowBands(raster, SAMPLE_BAND_ROW_COUNT);
  const filterTypes = Object.values(FILTER_TYPES);
  const lengths = filterTypes.map((type) => encodeFlate(filterRows(sample, type), SAMPLE_FLATE_LEVEL).length);
  return filterTypes[lengths.indexOf(Math.min(...lengths))];
}
