import UTIF from 'utif2';
import type { Size } from '@/domain/geometry';
import { assertImageSize, createDamagedImageError } from './errors';
import { TIFF_TAGS, type TiffDirectory, type TiffTagName } from './TiffDirectory';

const NO_COMPRESSION = 1;
const SEPARATE_PLANES = 2;
const CODING_TAG_NAMES = [
  'bitsPerSample',
  'compression',
  'photometric',
  'fillOrder',
  't4Options',
  'predictor',
  'jpegTables',
] as const;

/** A strip or tile of one plane, or of all samples interleaved. */
interface Block extends Size {
  offset: number;
  byteCount: number;
  sampleCount: number;
}

function createTruncationError(): Error {
  return createDamagedImageError('the TIFF data is truncated');
}

/** utif2 gets each block as an image of one strip, because it misreads planes and logs tiles to standard output. */
function decompressBlock(file: ArrayBuffer, directory: TiffDirectory, block: Block): Uint8Array {
  if (!(block.offset + block.byteCount <= file.byteLength)) throw createTruncationError();
  const tags: [TiffTagName, number[]][] = [
    ...CODING_TAG_NAMES.map((name): [TiffTagName, number[]] => [name, directory.getValues(name)]),
    ['width', [block.width]],
    ['height', [block.height]],
    ['samplesPerPixel', [block.sampleCount]],
    ['stripOffsets', [block.offset]],
    ['stripByteCounts', [block.byteCount]],
  ];
  const entries = tags
    .filter(([, values]) => values.length > 0)
    .map(([name, values]) => [`t${TIFF_TAGS[name]}`, values]);
  const image: UTIF.IFD = Object.fromEntries(entries);
  UTIF.decodeImage(file, image);
  return image.data;
}

/** Writes one byte for each sample to every `step`th byte of `output`. utif2 returns 16 bits as little-endian. */
function unpackSamples(row: Uint8Array, bitCount: number, output: Uint8Array, step: number): void {
  if (bitCount === 8 && step === 1) return output.set(row.subarray(0, output.length));
  const mask = (1 << bitCount) - 1;
  for (let offset = 0, bitOffset = 0; offset < output.length; offset += step, bitOffset += bitCount) {
    const start = bitOffset >> 3;
    output[offset] = bitCount === 16 ? row[start + 1] : (row[start] >> (8 - bitCount - (bitOffset & 7))) & mask;
  }
}

function getBlockLayout(directory: TiffDirectory, size: Size): Size & { offsets: number[]; byteCounts: number[] } {
  const isTiled = directory.getValue('tileWidth') > 0;
  return {
    width: directory.getValue('tileWidth', size.width),
    height: directory.getValue('tileHeight', Math.min(size.height, directory.getValue('rowsPerStrip', size.height))),
    offsets: directory.getValues(isTiled ? 'tileOffsets' : 'stripOffsets'),
    byteCounts: directory.getValues(isTiled ? 'tileByteCounts' : 'stripByteCounts'),
  };
}

/** Returns one byte for each sample, interleaved. A sample of 16 bits gives its high byte; a shorter one is unscaled. */
export function readTiffSamples(file: ArrayBuffer, directory: TiffDirectory, { width, height }: Size): Uint8Array {
  const sampleCount = directory.getValue('samplesPerPixel', 1);
  const bitCount = directory.getValue('bitsPerSample', 1);
  const planeCount = directory.getValue('planarConfiguration') === SEPARATE_PLANES ? sampleCount : 1;
  const { offsets, byteCounts, ...blockSize } = getBlockLayout(directory, { width, height });
  assertImageSize(blockSize);
  const columnCount = Math.ceil(width / blockSize.width);
  const rowCount = Math.ceil(height / blockSize.height);
  const blockRowLength = Math.ceil((blockSize.width * (sampleCount / planeCount) * bitCount) / 8);
  const isUncompressed = directory.getValue('compression', NO_COMPRESSION) === NO_COMPRESSION;
  if (isUncompressed && blockRowLength * height > file.byteLength) throw createTruncationError();
  const samples = new Uint8Array(width * height * sampleCount);
  for (let index = 0; index < columnCount * rowCount * planeCount; index++) {
    const range = { offset: offsets[index], byteCount: byteCounts[index] };
    const data = decompressBlock(file, directory, { ...blockSize, ...range, sampleCount: sampleCount / planeCount });
    const left = (index % columnCount) * blockSize.width;
    const right = Math.min(width, left + blockSize.width);
    const top = (Math.floor(index / columnCount) % rowCount) * blockSize.height;
    const planeIndex = Math.floor(index / (columnCount * rowCount));
    for (let y = top; y < Math.min(height, top + blockSize.height); y++) {
      const output = samples.subarray((y * width + left) * sampleCount + planeIndex, (y * width + right) * sampleCount);
      unpackSamples(data.subarray((y - top) * blockRowLength), bitCount, output, planeCount);
    }
  }
  return samples;
}
