import { assertPageCount } from '@/domain/limits';
import { createDataView } from '@/engine/codecs/integers';
import { hasAsciiAt } from '@/engine/runtime/bytes';
import type { FrameMetadata } from './storedFrame';

export const TIFF_TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  planarConfiguration: 284,
  t4Options: 292,
  resolutionUnit: 296,
  predictor: 317,
  colorMap: 320,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  extraSamples: 338,
  jpegTables: 347,
  iccProfile: 34675,
};

export type TiffTagName = keyof typeof TIFF_TAGS;

export const CENTIMETRES_PER_INCH = 2.54;
export const EXIF_PREFIX = 'Exif\0\0';
/** By field type: BYTE, SHORT, LONG, RATIONAL and UNDEFINED. */
const VALUE_LENGTHS: Partial<Record<number, number>> = { 1: 1, 3: 2, 4: 4, 5: 8, 7: 1 };
const UNIT_INCH = 2;
const UNITS_PER_INCH: Partial<Record<number, number>> = { [UNIT_INCH]: 1, 3: CENTIMETRES_PER_INCH };
const FIRST_LINK_OFFSET = 4;
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;

/** An image file directory of a TIFF file or EXIF block. utif2's own reader does not terminate on a cyclic chain. */
export class TiffDirectory {
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;
  /** Zero past the last directory. */
  readonly offset: number;

  constructor(
    private readonly bytes: Uint8Array,
    linkOffset = FIRST_LINK_OFFSET,
  ) {
    this.view = createDataView(bytes);
    this.isLittleEndian = hasAsciiAt(bytes, 'II', 0);
    this.offset = this.readValue(linkOffset, 4);
  }

  getNextDirectory(): TiffDirectory {
    return new TiffDirectory(this.bytes, this.getEndOffset());
  }

  /** Returns an empty array if the tag is absent. */
  getValues(tagName: TiffTagName): number[] {
    for (let entry = this.offset + 2; entry < this.getEndOffset(); entry += ENTRY_LENGTH) {
      const valueLength = VALUE_LENGTHS[this.readValue(entry + 2, 2)];
      if (this.readValue(entry, 2) !== TIFF_TAGS[tagName] || !valueLength) continue;
      const count = this.readValue(entry + 4, 4);
      const start = count * valueLength > INLINE_VALUE_LENGTH ? this.readValue(entry + 8, 4) : entry + 8;
      if (start + count * valueLength > this.bytes.length) throw new Error(`tag ${tagName} ends past the data`);
      return Array.from({ length: count }, (_, index) => this.readValue(start + index * valueLength, valueLength));
    }
    return [];
  }

  getValue(tagName: TiffTagName, defaultValue = 0): number {
    return this.getValues(tagName)[0] ?? defaultValue;
  }

  getMetadata(): FrameMetadata {
    const scale = UNITS_PER_INCH[this.getValue('resolutionUnit', UNIT_INCH)] ?? 0;
    const dpi = { x: this.getValue('xResolution') * scale, y: this.getValue('yResolution') * scale };
    return { orientation: this.getValue('orientation'), dpi: dpi.x > 0 ? dpi : undefined };
  }

  private getEndOffset(): number {
    return this.offset + 2 + this.readValue(this.offset, 2) * ENTRY_LENGTH;
  }

  private readValue(offset: number, length: number): number {
    if (length === 1) return this.view.getUint8(offset);
    if (length === 2) return this.view.getUint16(offset, this.isLittleEndian);
    if (length === 4) return this.view.getUint32(offset, this.isLittleEndian);
    return this.readValue(offset, 4) / this.readValue(offset + 4, 4);
  }
}

export function readTiffDirectories(bytes: Uint8Array): TiffDirectory[] {
  const directories = new Map<number, TiffDirectory>();
  let directory = new TiffDirectory(bytes);
  while (directory.offset !== 0 && !directories.has(directory.offset)) {
    directories.set(directory.offset, directory);
    assertPageCount(directories.size);
    directory = directory.getNextDirectory();
  }
  return [...directories.values()];
}

export function readExif(exif: Uint8Array | undefined): FrameMetadata {
  if (!exif) return {};
  try {
    return new TiffDirectory(hasAsciiAt(exif, EXIF_PREFIX, 0) ? exif.subarray(EXIF_PREFIX.length) : exif).getMetadata();
  } catch {
    // Viewers show a picture whose EXIF block is corrupt as it is stored.
    return {};
  }
}
