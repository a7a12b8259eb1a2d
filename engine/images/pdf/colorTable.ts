import { createBitmap } from '@/engine/codecs/channels';
import type { Plane } from '@/engine/codecs/planes';
import { areBytesEqual, concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import type { ImageSource } from './imageSource';
import { decodeWithPdfium } from './pdfiumDecoder';

/** The RGB colours of a regular grid of samples. The first component varies fastest. */
export interface ColorTable {
  gridLength: number;
  colors: Uint8Array;
}

/** One component's samples and, for each sample value, the offset of the grid point below it and its sort key. */
interface Axis {
  data: Uint8Array;
  offsets: Int32Array;
  keys: Int32Array;
}

/** By component count. Each length less one divides 255, so that every grid point is an 8-bit sample. */
const GRID_LENGTHS = [0, 256, 52, 52, 16];
const WEIGHT_BITS = 8;
/** A sort key has a weight in its high bits and a stride in the others. */
const STRIDE_BITS = 20;
const STRIDE_MASK = (1 << STRIDE_BITS) - 1;

/** The images of a document mostly share one colour space. */
let cachedTable: { key: Uint8Array; table: ColorTable } | null = null;

function createGridSamples(gridLength: number, componentCount: number): Uint8Array {
  const samples = new Uint8Array(gridLength ** componentCount * componentCount);
  for (let offset = 0, point = 0; offset < samples.length; point++) {
    for (
      let component = 0, rest = point;
      component < componentCount;
      component++, rest = Math.floor(rest / gridLength)
    ) {
      samples[offset++] = ((rest % gridLength) * 255) / (gridLength - 1);
    }
  }
  return samples;
}

/** Has PDFium convert the grid, so that converted images keep the colours that it displays. */
export async function loadColorTable(source: ImageSource, assets: AssetLoader): Promise<ColorTable> {
  const { componentCount, palette } = source.colorSpace;
  const { text: colorSpace, dependencies } = source.pdfiumEntry;
  const decodeEntry = source.decodeRanges && !palette ? `/Decode[${source.decodeRanges.join(' ')}]` : '';
  const entries = `/BitsPerComponent 8/ColorSpace ${colorSpace}${decodeEntry}`;
  const key = concatBytes([encodeLatin1(entries), ...dependencies]);
  if (cachedTable && areBytesEqual(cachedTable.key, key)) return cachedTable.table;

  const gridLength = GRID_LENGTHS[componentCount];
  const data = createGridSamples(gridLength, componentCount);
  const size = { width: gridLength, height: gridLength ** (componentCount - 1) };
  const bitmap = await decodeWithPdfium({ ...size, entries, data, dependencies }, assets);
  const colors =
    bitmap.channelCount === 3 ? bitmap.data : Uint8Array.from([...bitmap.data].flatMap((grey) => [grey, grey, grey]));
  cachedTable = { key, table: { gridLength, colors } };
  return cachedTable.table;
}

function createAxis(data: Uint8Array, gridLength: number, stride: number): Axis {
  const offsets = new Int32Array(256);
  const keys = new Int32Array(256);
  for (let value = 0; value < 256; value++) {
    const position = (value * (gridLength - 1)) / 255;
    const cell = Math.min(gridLength - 2, Math.floor(position));
    offsets[value] = cell * stride;
    keys[value] = (Math.round((position - cell) * (1 << WEIGHT_BITS)) << STRIDE_BITS) | stride;
  }
  return { data, offsets, keys };
}

/** Simplex interpolation: from the grid point below a colour, steps along the axes in order of decreasing weight. */
function interpolateColors(axes: Axis[], colors: Uint8Array, [reds, greens, blues]: Uint8Array[]): void {
  const sortedKeys = new Int32Array(axes.length + 1);
  for (let index = 0; index < reds.length; index++) {
    let offset = 0;
    for (let component = 0; component < axes.length; component++) {
      const { data, offsets, keys } = axes[component];
      const key = keys[data[index]];
      offset += offsets[data[index]];
      let position = component;
      for (; position > 0 && sortedKeys[position - 1] < key; position--)
        sortedKeys[position] = sortedKeys[position - 1];
      sortedKeys[position] = key;
    }
    let red = 1 << (WEIGHT_BITS - 1);
    let green = red;
    let blue = red;
    for (let step = 0, previousWeight = 1 << WEIGHT_BITS; step < sortedKeys.length; step++) {
      const share = previousWeight - (sortedKeys[step] >> STRIDE_BITS);
      red += share * colors[offset];
      green += share * colors[offset + 1];
      blue += share * colors[offset + 2];
      previousWeight -= share;
      offset += sortedKeys[step] & STRIDE_MASK;
    }
    reds[index] = red >> WEIGHT_BITS;
    greens[index] = green >> WEIGHT_BITS;
    blues[index] = blue >> WEIGHT_BITS;
  }
}

export function convertToRgb(planes: Plane[], { gridLength, colors }: ColorTable): Plane[] {
  const axes = planes.map(({ data }, component) => createAxis(data, gridLength, 3 * gridLength ** component));
  const converted = [0, 1, 2].map(() => createBitmap(planes[0], 1));
  const outputs = converted.map(({ data }) => data);
  interpolateColors(axes, colors, outputs);
  return converted;
}
