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

/** The record of one signing. The library stores it with the version of the document that it produced. */
export interface SignatureApplication {
  documentId: string;
  signatureId: string | null;
  certificateId: string | null;
  /** Starts at 1. */
  page: number;
  /** In points from the top left of the page as displayed. */
  rect: { x: number; y: number; w: number; h: number };
  /** ISO 8601: the time server's time if `timeVerified`, and otherwise the device's. */
  signedAt: string;
  timeVerified: boolean;
  tsaTokenBase64: string | null;
  /** The name in the time server's certificate. */
  tsaName: string | null;
  /** The certificate's subject or the typed text. Null for any other signature. */
  signerName: string | null;
  /** The size of the signed file. */
  sizeBytes: number;
  /** Of the signed file. Null for a certificate signature, which holds its own digest. */
  sha256Base64: string | null;
}

/** True if rewriting the file would invalidate a timestamp that is stored beside it. */
export function hasDetachedTimestamp({ certificateId, timeVerified }: SignatureApplication): boolean {
  return timeVerified && certificateId === null;
}
