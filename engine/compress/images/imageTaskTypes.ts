import type { Rect } from '@/domain/geometry';
import type { EncodedImage } from '@/engine/images/encodedImage';
import type { ImageSource } from '@/engine/images/pdf/imageSource';
import type { ImagePlacement } from './imageSettings';

/**
 * What must stay as it is, each value including those before it. `colorSpace`: blending, overprinting or PDF/A
 * depends on it. `direct`: also no palette, as in a soft mask. `samples`: a colour-key mask names their exact values.
 */
export type ColorConstraint = 'none' | 'colorSpace' | 'direct' | 'samples';

export interface StreamInput<Source = ImageSource> {
  source: Source;
  /** The length of the stream in the input file. */
  sourceBytes: number;
  constraint: ColorConstraint;
  /** It has a /Mask or /SMask, which the layers of a scan could not also have. */
  isMasked: boolean;
}

export interface ImageInput<Source = ImageSource> {
  image: StreamInput<Source>;
  /** Only a soft mask that no other image uses. */
  softMask: StreamInput<Source> | null;
  /** The colours are premultiplied by the soft mask, so both must keep one size. */
  hasMatte: boolean;
  /** Null if it is unknown: the image then loses nothing. */
  placement: ImagePlacement | null;
  /** The worker keeps the decoded image for a later task with the same key. */
  retentionKey?: string;
}

export interface Encoding {
  /** Painted in order. There are several only in mixed raster content. */
  layers: EncodedImage[];
  /** If false, the layers are in the device colour spaces that they name. */
  keepsColorSpace: boolean;
}

/** A null encoding keeps the original stream. */
export interface CompressedImage {
  image: Encoding | null;
  softMask: Encoding | 'opaque' | null;
  /** The part of the unit square, from the top left, that the encodings cover. Null if they cover all of it. */
  cropRegion: Rect | null;
  /** Of the stream data of the image and its soft mask. */
  sizeBytes: number;
  isLossy: boolean;
}

export interface ImageEstimate {
  losslessBytes: number;
  /** One for each of the settings asked for. */
  lossyBytes: number[];
}
