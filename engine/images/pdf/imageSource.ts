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

/** An object as PDF syntax, with the indirect objects that it refers to, numbered from FIRST_DEPENDENCY_NUMBER. */
export interface StandaloneObject {
  text: string;
  dependencies: Uint8Array[];
}

/** The dictionary of an image XObject. A stencil has the grey model. */
export interface ImageDescription extends Size {
  colorSpace: SourceColorSpace;
  bitsPerComponent: number;
  isStencil: boolean;
  /** The /Decode array, unless it is the default. */
  decodeRanges: number[] | undefined;
  /** The last filter, if it is one of IMAGE_FILTERS. */
  filter: ImageFilter | null;
  predictor: PredictorParameters;
  colorTransform: number | undefined;
}

/** An image XObject as plain data, which a worker can decode without the document. */
export interface ImageSource extends ImageDescription {
  /** Encoded with only `filter`. */
  data: Uint8Array;
  /** The filter parameters of a CCITT or JBIG2 image. For any other, its colour space or the base of its palette. */
  pdfiumEntry: StandaloneObject;
}
