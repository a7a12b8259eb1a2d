import type { Size } from '@/domain/geometry';
import type { CountProgress } from '@/domain/operations';
import type { PdfSummary } from '@/domain/pdf';
import type { ScanPage } from './page';
import type { Quad } from './quad';

export type ScanErrorCode = never;

/** A page seen in one frame of the live camera. */
export interface PageSighting {
  /** In fractions of the frame's width and height. */
  corners: Quad;
  /** From 0, no detail, to 1, edges one pixel wide. */
  sharpness: number;
  /** A coarse map of the page's print that does not depend on the viewpoint or the light. */
  fingerprint: number[];
}

export interface FrameAnalysis {
  frameSize: Size;
  page: PageSighting | null;
}

export interface PhotoAnalysis {
  /** Of the upright photo, in pixels. */
  imageSize: Size;
  /** In fractions of `imageSize`. Null when the photo shows no page outline. */
  corners: Quad | null;
}

export interface ScanPreview {
  /** A data URI. */
  imageUri: string;
  size: Size;
}

export interface ScanInput extends Omit<ScanPage, 'corners'> {
  /** Null detects the corners, and uses the whole photo if there are none. */
  corners: Quad | null;
}

export interface ScanResult {
  summary: PdfSummary;
  pages: PhotoAnalysis[];
}

export type ScanOperations = {
  /** A frame is small and lives for one call, so it travels in the request and is never stored. */
  'scan.analyzeFrame': { request: { jpegBase64: string }; result: FrameAnalysis };
  /** Also writes to `outputUri` an upright, screen-sized JPEG of the photo, for display and previews. */
  'scan.preparePhoto': { request: { imageUri: string; outputUri: string }; result: PhotoAnalysis };
  'scan.renderPreview': { request: { page: ScanPage; longEdgePixels: number }; result: ScanPreview };
  'scan.createPdf': { request: { pages: ScanInput[]; outputUri: string }; result: ScanResult; progress: CountProgress };
};
