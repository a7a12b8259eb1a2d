import type { CountProgress } from '@/domain/operations';
import type { PdfSummary } from '@/domain/pdf';

export type ConvertErrorCode =
  | 'damagedDocument'
  | 'drmProtectedBook'
  | 'emptyDocument'
  | 'legacyOfficeFormat'
  | 'mixedConversionInputs'
  | 'protectedOfficeFile';

/** What the source has and the PDF lacks. The app translates `omissions.NAME`. */
export type Omission =
  | 'charts'
  | 'embeddedObjects'
  | 'equations'
  | 'externalResources'
  | 'formulaResults'
  | 'layout'
  | 'media'
  | 'missingGlyphs'
  | 'scripts'
  | 'unsupportedImages';

export interface ConversionInput {
  uri: string;
  /** The display name, whose extension selects the converter. */
  name: string;
}

export interface ConversionRequest {
  /** One document, or any number of images in page order. */
  inputs: ConversionInput[];
  outputUri: string;
}

export interface ConversionResult extends PdfSummary {
  omissions: Omission[];
}

export type ConvertOperations = {
  'convert.convertToPdf': { request: ConversionRequest; result: ConversionResult; progress: CountProgress };
};
