import { createBitmap } from '@/engine/codecs/channels';
import { RANGE_LENGTH, processRanges } from '@/engine/codecs/kernels';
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

/** By component count. Each length less one divides 255, so that every grid point is an 8-bit sample. */
const GRID_LENGTHS = [0, 256, 52, 52, 16];
const MAX_COMPONENT_COUNT = 4;
const WEIGHT_BITS = 8;
/** A sort key has a weight in its high bits and a stride in the others. */
const STRIDE_BITS = 20;
const STRIDE_MASK = (1 << STRIDE_BITS) - 1;

/** For each component and sample value: the offset of the grid point below it, then its sort key. */
const axisTable = new Int32Array(MAX_COMPONENT_COUNT * 256 * 2);
/** The sort keys of one pixel, followed by a zero. */
const keys = new Int32Array(MAX_COMPONENT_COUNT + 1);
/** One range of pixels, with a component in each byte, and their colours. */
const pixels = new Int32Array(RANGE_LENGTH);
const [reds, greens, blues] = [0, 1, 2].map(() => new Uint8Array(RANGE_LENGTH));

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

function fillAxisTable(gridLength: number, componentCount: number): void {
  axisTable.fill(0);
  for (let index = 0; index < componentCount * 256; index++) {
    const stride = 3 * gridLength ** (index >> 8);
    const position = ((index & 0xff) * (gridLength - 1)) / 255;
    const cell = Math.min(gridLength - 2, Math.floor(position));
    axisTable[2 * index] = cell * stride;
    axisTable[2 * index + 1] = (Math.round((position - cell) * (1 << WEIGHT_BITS)) << STRIDE_BITS) | stride;
  }
}

/** Moves the larger of two keys to `first`, without a branch. */
function sortKeyPair(keys: Int32Array, first: number, second: number): void {
  const difference = keys[first] - keys[second];
  const deficit = difference & (difference >> 31);
  keys[first] -= deficit;
  keys[second] += deficit;
}

/** Simplex interpolation: from the grid point below a colour, steps along the axes in order of decreasing weight. */
function interpolateColors(pixelCount: number, colors: Uint8Array): void {
  for (let index = 0, red = 0, green = 0, blue = 0; index < pixelCount; index++) {
    if (index === 0 || pixels[index] !== pixels[index - 1]) {
      let offset = 0;
      for (let component = 0; component < MAX_COMPONENT_COUNT; component++) {
        const entry = 2 * (256 * component + ((pixels[index] >> (8 * component)) & 0xff));
        offset += axisTable[entry];
        keys[component] = axisTable[entry + 1];
        for (let position = component; position > 0; position--) sortKeyPair(keys, position - 1, position);
      }
      red = green = blue = 1 << (WEIGHT_BITS - 1);
      for (let step = 0, previousWeight = 1 << WEIGHT_BITS; step <= MAX_COMPONENT_COUNT; step++) {
        const share = previousWeight - (keys[step] >> STRIDE_BITS);
        red += Math.imul(share, colors[offset]);
        green += Math.imul(share, colors[offset + 1]);
        blue += Math.imul(share, colors[offset + 2]);
        previousWeight -= share;
        offset += keys[step] & STRIDE_MASK;
      }
    }
    reds[index] = red >> WEIGHT_BITS;
    greens[index] = green >> WEIGHT_BITS;
    blues[index] = blue >> WEIGHT_BITS;
  }
}

function packComponent(samples: Uint8Array, component: number): void {
  for (let index = 0; index < samples.length; index++) pixels[index] |= samples[index] << (8 * component);
}

export function convertToRgb(planes: Plane[], { gridLength, colors }: ColorTable): Plane[] {
  const rgbPlanes = [0, 1, 2].map(() => createBitmap(planes[0], 1));
  fillAxisTable(gridLength, planes.length);
  processRanges(planes[0].data.length, (start, end) => {
    pixels.fill(0);
    planes.forEach(({ data }, component) => packComponent(data.subarray(start, end), component));
    interpolateColors(end - start, colors);
    [reds, greens, blues].forEach((samples, index) =>
      rgbPlanes[index].data.set(samples.subarray(0, end - start), start),
    );
  });
  return rgbPlanes;
}
