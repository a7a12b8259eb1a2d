import type { Size } from '@/domain/geometry';

export type DeviceColorSpace = 'DeviceGray' | 'DeviceRGB' | 'DeviceCMYK';

/** A PDF image XObject as plain data, so that a worker task can return it. */
export interface EncodedImage extends Size {
  /** The colour space of the samples or of `palette`. Null: a stencil, whose black pixels take the fill colour. */
  colorSpace: DeviceColorSpace | null;
  /** An uncompressed ICC profile with as many components as `colorSpace`. */
  iccProfile?: Uint8Array;
  /** Interleaved colours in `colorSpace`. The samples are indices into it. */
  palette?: Uint8Array;
  bitsPerComponent: number;
  filter: 'DCTDecode' | 'FlateDecode' | 'JBIG2Decode';
  /** The /DecodeParms dictionary. */
  filterParameters?: Record<string, number>;
  /** The /Decode array. */
  decodeRanges?: number[];
  data: Uint8Array;
  /** Greyscale opacity, of any size. */
  softMask?: EncodedImage;
  /** A stencil of any size: the image shows where the stencil is black. */
  stencilMask?: EncodedImage;
}

export function getDeviceColorSpace(componentCount: number): DeviceColorSpace {
  if (componentCount === 1) return 'DeviceGray';
  return componentCount === 3 ? 'DeviceRGB' : 'DeviceCMYK';
}

/** Describes `data`, a JPEG stream with the given size and `componentCount`. */
export function createJpegImage(data: Uint8Array, { width, height }: Size, componentCount: number): EncodedImage {
  const colorSpace = getDeviceColorSpace(componentCount);
  return { width, height, colorSpace, bitsPerComponent: 8, filter: 'DCTDecode', data };
}

/** Counts the stream data, palette and masks, without dictionaries. */
export function getEncodedLength({ data, palette, softMask, stencilMask }: EncodedImage): number {
  const mask = softMask ?? stencilMask;
  return data.length + (palette?.length ?? 0) + (mask ? getEncodedLength(mask) : 0);
}
