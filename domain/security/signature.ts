import type { HandwritingFontFamily } from '@/domain/fonts';
import type { Stroke } from './strokes';

export const MAX_SAVED_SIGNATURE_COUNT = 5;
export const MAX_SIGNATURE_TEXT_LENGTH = 80;
export const SIGNATURE_INK_COLOR = '#1E2A78';

export interface DrawnGraphic {
  kind: 'drawn';
  strokes: Stroke[];
}

export interface TypedGraphic {
  kind: 'typed';
  text: string;
  font: HandwritingFontFamily;
}

export interface ImageGraphic {
  kind: 'image';
  imageUri: string;
}

/** What a signature shows on the page. */
export type SignatureGraphic = DrawnGraphic | TypedGraphic | ImageGraphic;

/** Identifies the first `sizeBytes` of a file, which a later signature leaves unchanged. */
export interface RevisionDigest {
  sizeBytes: number;
  sha256Base64: string;
}
