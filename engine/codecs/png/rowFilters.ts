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

function filterRow(filterType: number, row: Uint8Array, above: Uint8Array, step: number, output: Uint8Array): void {
  const { length } = row;
  switch (filterType) {
    case FILTER_TYPES.sub:
      for (let x = 0; x < step; x++) output[x] = row[x];
      for (let x = step; x < length; x++) output[x] = row[x] - row[x - step];
      break;
    case FILTER_TYPES.up:
      for (let x = 0; x < length; x++) output[x] = row[x] - above[x];
      break;
    case FILTER_TYPES.average:
      for (let x = 0; x < step; x++) output[x] = row[x] - (above[x] >> 1);
      for (let x = step; x < length; x++) output[x] = row[x] - ((row[x - step] + above[x]) >> 1);
      break;
    case FILTER_TYPES.paeth:
      for (let x = 0; x < step; x++) output[x] = row[x] - above[x];
      for (let x = step; x < length; x++) output[x] = row[x] - predictPaeth(row[x - step], above[x], above[x - step]);
      break;
    default:
      output.set(row);
  }
}

/** Returns the rows filtered, each after a byte that holds `filterType`. */
export function filterRows({ data, height, bytesPerPixel }: Raster, filterType: number): Uint8Array {
  const rowLength = data.length / height;
  const output = new Uint8Array(data.length + height);
  let above: Uint8Array = new Uint8Array(rowLength);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * rowLength, (y + 1) * rowLength);
    const offset = y * (rowLength + 1);
    output[offset] = filterType;
    filterRow(filterType, row, above, bytesPerPixel, output.subarray(offset + 1, offset + 1 + rowLength));
    above = row;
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
