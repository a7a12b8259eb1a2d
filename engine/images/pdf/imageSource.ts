import type { Size } from '@/domain/geometry';
import type { PredictorParameters } from '@/engine/codecs/predictorDecoder';

/** Lab, Separation and DeviceN are "other": only a conversion tells what their components look like. */
export type ColorModel = 'grey' | 'rgb' | 'cmyk' | 'other';

/** For an Indexed colour space, the fields other than `palette` describe its base. */
export interface SourceColorSpace {
  model: ColorModel;
  componentCount: number;
  isDevice: boolean;
  palette: Uint8Array | null;
}

export const IMAGE_FILTERS = ['FlateDecode', 'DCTDecode', 'JPXDecode', 'CCITTFaxDecode', 'JBIG2Decode'] as const;
export type ImageFilter = (typeof IMAGE_FILTERS)[number];

/** Object numbers below this one are for the document that holds the image. */
export const FIRST_DEPENDENCY_NUMBER = 6;

/** Entries of the image's dictionary as PDF syntax, for PDFium. */
export interface ImageSyntax {
  /** The base, if the colour space is Indexed. */
  colorSpace: string;
  filterParameters: string;
  /** The indirect objects that these refer to, numbered from FIRST_DEPENDENCY_NUMBER. */
  dependencies: Uint8Array[];
}

/** An image XObject as plain data, which a worker can decode without the document. A stencil has the grey model. */
export interface ImageSource extends Size {
  colorSpace: SourceColorSpace;
  bitsPerComponent: number;
  isStencil: boolean;
  /** The /Decode array, unless it is the default. */
  decodeRanges: number[] | undefined;
  /** The one filter that `data` is still encoded with. */
  filter: ImageFilter | null;
  predictor: PredictorParameters;
  data: Uint8Array;
  syntax: ImageSyntax;
}
