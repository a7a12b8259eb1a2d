import type { Rect, Size } from '@/domain/geometry';
import type { PdfSource, PdfSummary } from '@/domain/pdf';
import type { TextOperations } from './text';

export interface PdfInfo extends PdfSummary {
  /** In points, as displayed: after /CropBox and /Rotate. */
  pageSizes: Size[];
}

interface InspectPdfRequest {
  source: PdfSource;
  /** Inspects the copy that is open for rendering, if there is one, instead of reading the file again. */
  usesCache?: boolean;
}

export interface RenderPageRequest {
  source: PdfSource;
  pageIndex: number;
  /** Width of the image. The height follows from the aspect ratio. */
  widthPixels: number;
  /** The part of the page to render; the default is the whole page. */
  region?: Rect;
  /** Indexes into the page's /Annots of the annotations to leave out. */
  hiddenAnnotationIndexes?: number[];
  /** Where to write the JPEG. Without it the result is a data URI, and nothing reaches storage. */
  outputUri?: string;
}

export type ViewOperations = TextOperations & {
  'view.inspectPdf': { request: InspectPdfRequest; result: PdfInfo };
  'view.renderPage': { request: RenderPageRequest; result: { imageUri: string } };
};
