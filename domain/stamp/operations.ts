import type { Rect, Size } from '@/domain/geometry';
import type { PdfSource } from '@/domain/pdf';
import type { Annotation, TextBoxContent } from './annotations';
import type { PageStamp } from './pageStamps';

export type StampErrorCode = 'unsupportedStampText';

export interface RenderStampRequest {
  stamp: PageStamp | { type: 'textBox'; content: TextBoxContent };
  /** In points: the page as displayed, or the upright text box. */
  size: Size;
  pixelsPerPoint: number;
}

export interface StampImage {
  /** A data URI of a transparent PNG. */
  imageUri: string;
  /** Where the image lies within the request's `size`. */
  rect: Rect;
}

/** Stamps are saved by `pages.applyEdits`. These operations serve the screens. */
export type StampOperations = {
  'stamp.renderStamp': { request: RenderStampRequest; result: StampImage };
  'stamp.checkText': { request: { text: string }; result: { hasMissingGlyphs: boolean } };
  /** Writes an upright copy that is small enough for a watermark. */
  'stamp.prepareImage': { request: { imageUri: string; outputUri: string }; result: Size };
  /** The editable annotations of each page, in source space. */
  'stamp.listAnnotations': { request: { source: PdfSource }; result: { annotationsByPage: Annotation[][] } };
};
