import type { CountProgress } from '@/domain/operations';
import type { PdfSource } from '@/domain/pdf';
import type { ExportFormat } from './formats';

export type ExportErrorCode = 'exportTooLarge' | 'noImagesFound' | 'noTextFound';

export interface ExportRequest {
  source: PdfSource;
  format: ExportFormat;
  /** Typed page numbers, such as "2,5-". */
  pageList: string;
  /** The resolution of page images. */
  dpi: number;
  /** Starts the name of each file. */
  stem: string;
  /** `oneFile` makes a ZIP archive only if the export has several files. */
  packaging: 'files' | 'oneFile' | 'archive';
  outputDirectoryUri: string;
}

export interface ExportedFile {
  uri: string;
  /** The name to give the file when it leaves the app. It is not part of `uri`. */
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface ExportResult {
  files: ExportedFile[];
  /** The pages without a text layer in a text export, or the images that are blank or cannot be decoded. */
  skippedCount: number;
}

export interface ExportableContent {
  hasText: boolean;
  /** Equal images count once. */
  imageCount: number;
}

export type ExportOperations = {
  'export.inspectContent': { request: { source: PdfSource }; result: ExportableContent };
  'export.exportPdf': { request: ExportRequest; result: ExportResult; progress: CountProgress };
};
